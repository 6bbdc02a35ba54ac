import {
  hashKey,
  matchQuery,
  notifyManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo, useSyncExternalStore} from 'react';
import {shallow} from 'zustand/shallow';

function watch(cache, filter) {
  let saved = [];
  let isBehind = true;
  return {
    subscribe(notify) {
      isBehind = true;
      return cache.subscribe(({type, action, query}) => {
        const hasChanged = type === 'removed' || action?.type === 'success';
        if (hasChanged && !isBehind && matchQuery(filter, query)) {
          isBehind = true;
          notifyManager.schedule(notify);
        }
      });
    },
    read() {
      if (isBehind) {
        const all = cache
          .findAll(filter)
          .map(({state}) => state.data)
          .filter(Boolean);
        saved = shallow(all, saved) ? saved : all;
        isBehind = false;
      }
      return saved;
    },
  };
}

/**
 * The data of every loaded query under a key, for what something else keeps
 * fresh. It makes no request, and one subscription serves any number of queries.
 */
export function useSaved(queryKey) {
  const cache = useQueryClient().getQueryCache();
  const hash = hashKey(queryKey);
  const {subscribe, read} = useMemo(
    () => watch(cache, {queryKey: JSON.parse(hash)}),
    [cache, hash],
  );
  return useSyncExternalStore(subscribe, read);
}
