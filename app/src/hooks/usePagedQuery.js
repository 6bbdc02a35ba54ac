import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../api';
import {readIfChanged} from '../cache/readIfChanged';
import {pagesOf, recordsIn} from '../cache/shapes';
import {useRefreshOnReturn} from './useRefreshOnReturn';

export const pagedQuery = ({path, params, ...options}) => ({
  queryFn(context) {
    const {client, queryKey, meta, pageParam: cursor, signal} = context;
    const [held] = pagesOf(client.getQueryData(queryKey));
    return meta?.persist && !cursor
      ? readIfChanged(context, path, {params, held})
      : api.get(path, {params: {...params, cursor}, signal});
  },
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  ...options,
});

/**
 * An infinite query over a route that answers `{items, nextCursor}`. Takes
 * `path`, `params` and any query option; adds the flat `items`, and the
 * `firstPage` for whatever else the route answers.
 */
export function usePagedQuery(options) {
  const query = useInfiniteQuery(pagedQuery(options));
  const items = useMemo(() => recordsIn(query.data), [query.data]);
  const [firstPage, secondPage] = pagesOf(query.data);
  // Reloading costs a request for each page, which only a list that is never fresh is worth.
  useRefreshOnReturn(query, !secondPage || options.staleTime === 0);
  return {...query, items, firstPage};
}
