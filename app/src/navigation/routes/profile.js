export const profileRoutes = [
  {
    name: 'Profile',
    getComponent: () =>
      require('../../screens/profile/ProfileScreen').ProfileScreen,
  },
];
