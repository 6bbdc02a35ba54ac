import {useQueryClient} from '@tanstack/react-query';
import {api} from '../api';
import {changeRecord, refreshLater} from '../cache/records';
import {haptics, useToast} from '../components/base';
import {useOptimisticToggle} from './useOptimisticToggle';

function withFollowing(record, following) {
  if (record.following === following) {
    return record;
  }
  const {followerCount} = record;
  return {
    ...record,
    following,
    ...(followerCount !== undefined && {
      followerCount: followerCount + (following ? 1 : -1),
    }),
  };
}

/** Returns the function that follows or unfollows a record of the cache's `type`, through `path`. */
export function useFollowToggle({
  type,
  id,
  following,
  path,
  listsKey,
  onShown,
  onSettled,
}) {
  const queryClient = useQueryClient();
  const toast = useToast();

  const toggle = useOptimisticToggle({
    key: path,
    value: following,
    show: on => {
      changeRecord(queryClient, type, id, record => withFollowing(record, on));
      onShown?.(on);
    },
    send: on => api[on ? 'put' : 'delete'](path),
    onSettled: on => {
      onSettled(on);
      // An open list keeps its rows, so that a slip of the thumb can be undone.
      refreshLater(queryClient, listsKey);
    },
    onError: toast.error,
  });

  return () => {
    haptics.tap();
    toggle();
  };
}
