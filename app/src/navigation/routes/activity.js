export const activityRoutes = [
  {
    name: 'Activity',
    getComponent: () =>
      require('../../screens/activity/ActivityScreen').ActivityScreen,
  },
  {
    name: 'NoticeSettings',
    getComponent: () =>
      require('../../screens/activity/NoticeSettingsScreen')
        .NoticeSettingsScreen,
  },
];
