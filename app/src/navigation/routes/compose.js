import {MODAL} from '../options';

export const composeRoutes = [
  {
    name: 'Compose',
    getComponent: () =>
      require('../../screens/compose/ComposeScreen').ComposeScreen,
    options: MODAL,
  },
];
