export const horsesRoutes = [
  {
    name: 'Horses',
    getComponent: () =>
      require('../../screens/horses/HorsesScreen').HorsesScreen,
  },
];
