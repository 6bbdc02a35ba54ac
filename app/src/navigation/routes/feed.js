import {NO_TAB_BAR, VIEWER} from '../options';

export const feedRoutes = [
  {
    name: 'Feed',
    getComponent: () => require('../../screens/feed/FeedScreen').FeedScreen,
  },
  {
    name: 'Post',
    getComponent: () => require('../../screens/feed/PostScreen').PostScreen,
    options: NO_TAB_BAR,
  },
  {
    name: 'Likes',
    getComponent: () => require('../../screens/feed/LikesScreen').LikesScreen,
  },
  {
    name: 'PhotoViewer',
    getComponent: () =>
      require('../../screens/feed/PhotoViewerScreen').PhotoViewerScreen,
    options: VIEWER,
  },
];
