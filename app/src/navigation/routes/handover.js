import {MODAL} from '../options';

export const handoverRoutes = [
  {
    name: 'Handover',
    getComponent: () =>
      require('../../screens/handover/HandoverScreen').HandoverScreen,
    options: MODAL,
  },
  {
    name: 'FormerHorse',
    getComponent: () =>
      require('../../screens/handover/FormerHorseScreen').FormerHorseScreen,
  },
];
