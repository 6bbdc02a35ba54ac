import {useState} from 'react';
import {activityKeys} from '../../cache/activity';
import {refresh} from '../../cache/records';
import {onlyFirstPage} from '../../cache/shapes';
import {pagedQuery, usePagedQuery} from '../usePagedQuery';
import {useMarkRead, useUnreadCount} from './useUnread';

const notices = {
  queryKey: activityKeys.list,
  path: '/activity',
  staleTime: 0,
  meta: {persist: true, trim: onlyFirstPage},
};

/** Reloads the list: all of it while it is open, and else the page that is kept for offline. */
export function reloadNotices(queryClient) {
  const {queryKey} = notices;
  return queryClient.getQueryCache().find({queryKey})?.isActive()
    ? refresh(queryClient, queryKey)
    : queryClient
        .cancelQueries({queryKey})
        .then(() =>
          queryClient.prefetchInfiniteQuery({...pagedQuery(notices), pages: 1}),
        );
}

/** The list, which is read by being shown. `newIds` were unread at some time in this visit. */
export function useNotices() {
  const query = usePagedQuery(notices);
  const [newIds, setNewIds] = useState([]);
  const unread = query.items.filter(({read}) => !read).map(({id}) => id);
  const arrived = unread.filter(id => !newIds.includes(id));
  if (arrived.length > 0) {
    setNewIds([...newIds, ...arrived]);
  }
  const hasUnread = useUnreadCount() > 0 || unread.length > 0;
  useMarkRead(hasUnread && query.items[0]?.id);
  return {query, newIds};
}
