import {useQuery} from '@tanstack/react-query';
import {api} from '../../api';
import {calendarKeys} from './keys';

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

export const calendarQuery = horseId => ({
  queryKey: calendarKeys.horse(horseId),
  queryFn: async ({signal}) =>
    (await fetchCalendars([horseId], signal))[0] ?? emptyCalendar(horseId),
  meta: {persist: true},
});

/** A horse's whole calendar, from which the phone works out any week, also offline. */
export const useCalendar = horseId => useQuery(calendarQuery(horseId));
