import {NO_TAB_BAR} from '../options';

export const advisersRoutes = [
  {
    name: 'Advisers',
    getComponent: () =>
      require('../../screens/advisers/AdvisersScreen').AdvisersScreen,
  },
  {
    name: 'Chat',
    getComponent: () => require('../../screens/advisers/ChatScreen').ChatScreen,
    options: NO_TAB_BAR,
  },
];
