export const feedRoutes = [
  {
    name: 'Feed',
    getComponent: () => require('../../screens/feed/FeedScreen').FeedScreen,
  },
];
