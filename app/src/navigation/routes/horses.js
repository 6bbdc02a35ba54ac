import {MODAL} from '../options';

export const horsesRoutes = [
  {
    name: 'Horses',
    getComponent: () =>
      require('../../screens/horses/HorsesScreen').HorsesScreen,
  },
  {
    name: 'ReorderHorses',
    getComponent: () =>
      require('../../screens/horses/ReorderHorsesScreen').ReorderHorsesScreen,
    options: MODAL,
  },
  {
    name: 'HorseEditor',
    getComponent: () =>
      require('../../screens/horses/HorseEditorScreen').HorseEditorScreen,
    options: MODAL,
  },
  {
    name: 'Horse',
    getComponent: () => require('../../screens/horses/HorseScreen').HorseScreen,
  },
  {
    name: 'Pedigree',
    getComponent: () =>
      require('../../screens/pedigree/PedigreeScreen').PedigreeScreen,
  },
];
