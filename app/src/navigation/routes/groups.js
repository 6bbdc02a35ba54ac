import {MODAL} from '../options';

export const groupsRoutes = [
  {
    name: 'Groups',
    getComponent: () =>
      require('../../screens/groups/GroupsScreen').GroupsScreen,
  },
  {
    name: 'Group',
    getComponent: () => require('../../screens/groups/GroupScreen').GroupScreen,
  },
  {
    name: 'GroupEditor',
    getComponent: () =>
      require('../../screens/groups/GroupEditorScreen').GroupEditorScreen,
    options: MODAL,
  },
  {
    name: 'GroupInvite',
    getComponent: () =>
      require('../../screens/groups/GroupInviteScreen').GroupInviteScreen,
    options: MODAL,
  },
];
