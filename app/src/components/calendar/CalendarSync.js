import {useCalendarSync} from '../../hooks/calendar/useCalendarSync';

/** A component of its own, so that each refresh draws nothing else again. */
export const CalendarSync = () => {
  useCalendarSync();
  return null;
};
