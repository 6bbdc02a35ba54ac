export const horsesRoutes = [
  {
    name: 'Horses',
    getComponent: () =>
      require('../../screens/horses/HorsesScreen').HorsesScreen,
  },
  {
    name: 'Pedigree',
    getComponent: () =>
      require('../../screens/pedigree/PedigreeScreen').PedigreeScreen,
  },
];
