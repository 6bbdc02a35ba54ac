import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {calendarKeys} from '../../cache/calendar';
import {readIfChanged} from '../../cache/readIfChanged';
import {dueCare} from '../../logic/calendar/agenda';
import {isTickedHere} from '../../logic/calendar/ticks';
import {useSavedCalendars} from './useCalendar';
import {useToday} from './useToday';

/** `{horseId, revision, due}` for each of your horses. */
export const careQuery = {
  queryKey: calendarKeys.care,
  queryFn: context =>
    readIfChanged(context, '/calendars/care', {keep: ({items}) => items}),
  meta: {persist: true},
};

/** By horse id, the next due or overdue vet or farrier visit, for a CareRow. */
export function useNextCare() {
  const care = useQuery(careQuery).data;
  const calendars = useSavedCalendars();
  return useMemo(() => {
    const dueOf = ({horseId, due}) => {
      const calendar = calendars.get(horseId);
      return [horseId, isTickedHere(calendar) ? dueCare(calendar)[0] : due];
    };
    return Object.fromEntries(care?.map(dueOf) ?? []);
  }, [care, calendars]);
}

export function useHasOverdueCare() {
  const today = useToday();
  return Object.values(useNextCare()).some(
    due => Date.parse(due?.startAt) < today,
  );
}
