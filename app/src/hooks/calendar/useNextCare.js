import {useQuery} from '@tanstack/react-query';
import {api} from '../../api';
import {calendarKeys} from './keys';

const NO_CARE = {};

/** `{horseId, revision, due}` for each of your horses. */
export const careQuery = {
  queryKey: calendarKeys.care,
  queryFn: async ({signal}) =>
    (await api.get('/calendars/care', {signal})).items,
  meta: {persist: true},
};

const byHorse = items =>
  Object.fromEntries(items.map(({horseId, due}) => [horseId, due]));

/** By horse id, the next due or overdue vet or farrier visit, for a CareRow. */
export const useNextCare = () =>
  useQuery({...careQuery, select: byHorse}).data ?? NO_CARE;
