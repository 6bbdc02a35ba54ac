import {useQuery} from '@tanstack/react-query';
import {api} from '../../api';
import {calendarKeys} from './keys';

export const emptyCalendar = horseId => ({
  horseId,
  revision: 0,
  events: [],
  zones: {},
});

export const fetchCalendars = async (horseIds, signal) =>
  (await api.get('/calendars', {params: {horseIds: horseIds.join()}, signal}))
    .items;

/** A horse's whole calendar, from which the phone works out any week, also offline. */
export const useCalendar = horseId =>
  useQuery({
    queryKey: calendarKeys.horse(horseId),
    queryFn: async ({signal}) =>
      (await fetchCalendars([horseId], signal))[0] ?? emptyCalendar(horseId),
    meta: {persist: true},
  });
