import {MODAL} from '../options';

export const profileRoutes = [
  {
    name: 'Profile',
    getComponent: () =>
      require('../../screens/profile/ProfileScreen').ProfileScreen,
  },
  {
    name: 'EditProfile',
    getComponent: () =>
      require('../../screens/profile/EditProfileScreen').EditProfileScreen,
    options: MODAL,
  },
  {
    name: 'ProfileHorses',
    getComponent: () =>
      require('../../screens/profile/ProfileHorsesScreen').ProfileHorsesScreen,
  },
  {
    name: 'Follows',
    getComponent: () =>
      require('../../screens/profile/FollowsScreen').FollowsScreen,
  },
  {
    name: 'Search',
    getComponent: () =>
      require('../../screens/profile/SearchScreen').SearchScreen,
  },
  {
    name: 'Settings',
    getComponent: () =>
      require('../../screens/profile/SettingsScreen').SettingsScreen,
  },
  {
    name: 'Blocked',
    getComponent: () =>
      require('../../screens/profile/BlockedScreen').BlockedScreen,
  },
  {
    name: 'Terms',
    getComponent: () =>
      require('../../screens/profile/TermsScreen').TermsScreen,
  },
];
