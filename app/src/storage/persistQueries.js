import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

const PREFIX = 'query:';
// Room for 500 horses with a calendar each; the longest unrefreshed go first.
const MAX_QUERIES = 1500;
const THROTTLE_MS = 50;

const unchanged = value => value;

async function restore(queryClient, cache) {
  const stored = (await cache.entries(PREFIX)).sort(
    ([, a], [, b]) => b.timestamp - a.timestamp,
  );
  stored.splice(MAX_QUERIES).forEach(([name]) => cache.remove(name));
  await Promise.allSettled(
    stored.map(([name, client]) =>
      persistQueryClientRestore({
        queryClient,
        maxAge: Infinity,
        hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
        persister: {
          restoreClient: () => client,
          removeClient: () => cache.remove(name),
        },
      }),
    ),
  );
  await queryClient.invalidateQueries({refetchType: 'none'});
}

/**
 * Restores, then keeps on the phone, each query with `meta: {persist: true}`,
 * under a key of its own. `meta.trim(data)` may shorten what is stored.
 * Resolves to a function that stops it.
 */
export async function persistQueries(queryClient, cache) {
  // An unreadable cache is no reason not to open.
  await restore(queryClient, cache).catch(() => {});

  let stopped = false;
  const queryCache = queryClient.getQueryCache();
  const savedData = new WeakMap(
    queryCache.getAll().map(query => [query, query.state.data]),
  );
  const persisters = new WeakMap();

  const createPersister = query =>
    createAsyncStoragePersister({
      key: PREFIX + query.queryHash,
      throttleTime: THROTTLE_MS,
      serialize: unchanged,
      storage: {
        // A throttled write must not bring back what has since been removed.
        setItem: (name, client) =>
          !stopped && savedData.has(query) && cache.set(name, client),
      },
    });

  const forget = query => {
    savedData.delete(query);
    cache.remove(PREFIX + query.queryHash).catch(() => {});
  };

  const save = query => {
    if (!persisters.has(query)) {
      persisters.set(query, createPersister(query));
      // What is on the phone must stay in memory to be read offline.
      query.setOptions({...query.options, gcTime: Infinity});
    }
    savedData.set(query, query.state.data);
    persistQueryClientSave({
      queryClient,
      persister: persisters.get(query),
      dehydrateOptions: {
        shouldDehydrateQuery: candidate => candidate === query,
        shouldDehydrateMutation: () => false,
        serializeData: query.meta.trim,
      },
    });
  };

  const unsubscribe = queryCache.subscribe(({type, query}) => {
    const {data, status} = query.state;
    const isLive =
      type !== 'removed' && queryCache.get(query.queryHash) === query;
    if (!isLive || data === undefined) {
      if (savedData.has(query)) {
        forget(query);
      }
    } else if (
      query.meta?.persist &&
      status === 'success' &&
      data !== savedData.get(query)
    ) {
      save(query);
    }
  });

  return () => {
    stopped = true;
    unsubscribe();
  };
}
