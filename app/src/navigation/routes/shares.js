export const sharesRoutes = [
  {
    name: 'OpenLink',
    getComponent: () =>
      require('../../screens/shares/OpenLinkScreen').OpenLinkScreen,
  },
  {
    name: 'SharedLinks',
    getComponent: () =>
      require('../../screens/shares/SharedLinksScreen').SharedLinksScreen,
  },
];
