import {MODAL} from '../options';

export const calendarRoutes = [
  {
    name: 'HorseDetail',
    getComponent: () =>
      require('../../screens/calendar/HorseDetailScreen').HorseDetailScreen,
  },
  {
    name: 'HorseHistory',
    getComponent: () =>
      require('../../screens/calendar/HorseHistoryScreen').HorseHistoryScreen,
  },
  {
    name: 'CalendarLink',
    getComponent: () =>
      require('../../screens/calendar/CalendarLinkScreen').CalendarLinkScreen,
  },
  {
    name: 'EventEditor',
    getComponent: () =>
      require('../../screens/calendar/EventEditorScreen').EventEditorScreen,
    options: MODAL,
  },
];
