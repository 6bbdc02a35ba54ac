export const sharersRoutes = [
  {
    name: 'Sharers',
    getComponent: () =>
      require('../../screens/sharers/SharersScreen').SharersScreen,
  },
  {
    name: 'InviteSharer',
    getComponent: () =>
      require('../../screens/sharers/InviteSharerScreen').InviteSharerScreen,
  },
];
