export const takeawayRoutes = [
  {
    name: 'ShareRecord',
    getComponent: () =>
      require('../../screens/takeaway/ShareRecordScreen').ShareRecordScreen,
  },
  {
    name: 'DownloadData',
    getComponent: () =>
      require('../../screens/takeaway/DownloadDataScreen').DownloadDataScreen,
  },
];
