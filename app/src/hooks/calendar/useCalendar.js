import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {api} from '../../api';
import {calendarKeys} from '../../cache/calendar';
import {withTicks} from '../../logic/calendar/ticks';
import {useOutbox} from '../useOutbox';
import {useSaved} from '../useSaved';

export const emptyCalendar = horseId => ({
  horseId,
  revision: 0,
  events: [],
  zones: {},
});

/** Calendars too large for one answer are asked for in halves. */
export async function fetchCalendars(horseIds, signal) {
  try {
    const params = {horseIds: horseIds.join()};
    return (await api.get('/calendars', {params, signal})).items;
  } catch (error) {
    if (error.field !== 'horseIds' || horseIds.length === 1) {
      throw error;
    }
    const half = Math.ceil(horseIds.length / 2);
    return [
      ...(await fetchCalendars(horseIds.slice(0, half), signal)),
      ...(await fetchCalendars(horseIds.slice(half), signal)),
    ];
  }
}

const calendarQuery = horseId => ({
  queryKey: calendarKeys.horse(horseId),
  queryFn: async ({signal}) =>
    (await fetchCalendars([horseId], signal))[0] ?? emptyCalendar(horseId),
  meta: {persist: true},
});

/** The ticks in the outbox that have not been refused, oldest first. */
function useQueuedTicks() {
  const {items} = useOutbox('tick');
  return useMemo(
    () => items.filter(item => !item.error).map(item => item.payload),
    [items],
  );
}

/** A horse's whole calendar, from which the phone works out any week, also offline. */
export function useCalendar(horseId) {
  const ticks = useQueuedTicks();
  const select = useCallback(calendar => withTicks(calendar, ticks), [ticks]);
  return useQuery({...calendarQuery(horseId), select});
}

/** A Map by horse id of the calendars on the phone. It makes no request. */
export function useSavedCalendars() {
  const saved = useSaved(calendarKeys.horses);
  const ticks = useQueuedTicks();
  return useMemo(
    () => new Map(saved.map(each => [each.horseId, withTicks(each, ticks)])),
    [saved, ticks],
  );
}
