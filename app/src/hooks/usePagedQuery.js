import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../api';

/**
 * An infinite query over a route that answers `{items, nextCursor}`. Takes
 * `path`, `params` and any query option; adds the flat `items`.
 */
export function usePagedQuery({path, params, ...options}) {
  const query = useInfiniteQuery({
    queryFn: ({pageParam, signal}) =>
      api.get(path, {params: {...params, cursor: pageParam}, signal}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return {...query, items};
}

/** A record as a loaded list under `queryKey` has it, for its own screen to start from. */
export const findListed = (queryClient, queryKey, matches) =>
  queryClient
    .getQueriesData({queryKey})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(matches);
