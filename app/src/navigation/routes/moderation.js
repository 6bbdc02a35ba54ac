export const moderationRoutes = [
  {
    name: 'Reports',
    getComponent: () =>
      require('../../screens/moderation/ReportsScreen').ReportsScreen,
  },
];
