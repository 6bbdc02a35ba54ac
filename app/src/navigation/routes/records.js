import {MODAL, VIEWER} from '../options';

export const recordsRoutes = [
  {
    name: 'CareCardEditor',
    getComponent: () =>
      require('../../screens/records/CareCardEditorScreen')
        .CareCardEditorScreen,
    options: MODAL,
  },
  {
    name: 'RecordPhotos',
    getComponent: () =>
      require('../../screens/records/RecordPhotosScreen').RecordPhotosScreen,
    options: VIEWER,
  },
];
