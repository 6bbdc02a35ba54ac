import {useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../api';
import {findRecord} from '../cache/records';
import {useRefreshOnReturn} from './useRefreshOnReturn';

/**
 * One record, under the key `[type, 'one', id]`. It starts as a loaded list has
 * it. Takes `path`, `params` and any query option.
 */
export function useRecordQuery({path, params, ...options}) {
  const queryClient = useQueryClient();
  const [type, , id] = options.queryKey;
  const query = useQuery({
    queryFn: ({signal}) => api.get(path, {params, signal}),
    enabled: Boolean(id),
    initialData: () => findRecord(queryClient, type, id),
    initialDataUpdatedAt: 0,
    ...options,
  });
  useRefreshOnReturn(query);
  return query;
}
