import {NO_TAB_BAR} from '../options';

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
    // The system's swipe back would take the swipe to the previous photo.
    options: {...NO_TAB_BAR, animation: 'fade', gestureEnabled: false},
  },
];
