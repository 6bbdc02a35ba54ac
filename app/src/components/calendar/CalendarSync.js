import {useQuery} from '@tanstack/react-query';
import {useCalendarSync} from '../../hooks/calendar/useCalendarSync';
import {diaryClassesQuery} from '../../hooks/calendar/useDiary';
import {useForgetPrivatePhotos} from '../../hooks/horses/useForgetPrivatePhotos';
import {keptCardsQuery} from '../../hooks/records/useCareCard';
import {useRides} from '../../hooks/rides/useRides';

/**
 * Keeps the care cards and all that the diary shows on the phone. A component
 * of its own, so that each refresh draws nothing else again.
 */
export const CalendarSync = () => {
  useCalendarSync();
  useQuery(diaryClassesQuery);
  useQuery(keptCardsQuery);
  useRides();
  useForgetPrivatePhotos();
  return null;
};
