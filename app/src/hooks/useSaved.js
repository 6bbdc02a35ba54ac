import {
  hashKey,
  matchQuery,
  notifyManager,
  useQueryClient,
} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {shallow} from 'zustand/shallow';

function watch(cache, filter) {
  let saved = [];
  let isBehind = true;
  const listeners = new Set();
  cache.subscribe(({type, action, query}) => {
    const hasChanged =
      type === 'removed' || ['success', 'setState'].includes(action?.type);
    if (hasChanged && !isBehind && matchQuery(filter, query)) {
      isBehind = true;
      listeners.forEach(notify => notifyManager.schedule(notify));
    }
  });
  return {
    subscribe(notify) {
      listeners.add(notify);
      return () => listeners.delete(notify);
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

// A search of the cache reads every query, so all who ask for a key share one.
const watches = new WeakMap();

function sharedWatch(cache, queryKey) {
  if (!watches.has(cache)) {
    watches.set(cache, {});
  }
  return (watches.get(cache)[hashKey(queryKey)] ??= watch(cache, {queryKey}));
}

/**
 * The data of every loaded query under a key, for what something else keeps
 * fresh. It makes no request, and one subscription serves any number of queries.
 */
export function useSaved(queryKey) {
  const cache = useQueryClient().getQueryCache();
  const {subscribe, read} = sharedWatch(cache, queryKey);
  return useSyncExternalStore(subscribe, read);
}
