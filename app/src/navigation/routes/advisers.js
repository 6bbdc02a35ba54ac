export const advisersRoutes = [
  {
    name: 'Advisers',
    getComponent: () =>
      require('../../screens/advisers/AdvisersScreen').AdvisersScreen,
  },
];
