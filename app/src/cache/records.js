// How a record is found, changed or removed in every query that holds it.
import {hashKey} from '@tanstack/react-query';
import {isGone} from '../api/errors';
import {mapRecords, recordsIn} from './shapes';
import {SHOWS} from './types';

// For each running fetch, the updates made to its query since it began.
const laterUpdates = new WeakMap();

const queryAt = (queryClient, queryKey) =>
  queryClient.getQueryCache().get(hashKey(queryKey));

const queriesUnder = (queryClient, queryKey) =>
  queryClient.getQueryCache().findAll({queryKey});

const typesShowing = type =>
  Object.keys(SHOWS).filter(other => SHOWS[other][type]);

/** The records of the queries under a key, the most recently loaded first. */
export const recordsUnder = (queryClient, queryKey) =>
  queriesUnder(queryClient, queryKey)
    .filter(({state}) => !isGone(state.error))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({state}) => recordsIn(state.data));

export const findRecord = (queryClient, type, id) =>
  recordsUnder(queryClient, [type]).find(record => record.id === id);

/** The little that another type's record shows of it: a post's author, or its tag. */
export const findShown = (queryClient, type, id) =>
  typesShowing(type)
    .flatMap(other =>
      recordsUnder(queryClient, [other]).flatMap(SHOWS[other][type]),
    )
    .find(record => record?.id === id);

/** Rewrites a query's data without making it look any fresher or sounder than it was. */
export function rewrite(queryClient, queryKey, update) {
  const query = queryAt(queryClient, queryKey);
  const {data, dataUpdatedAt, isInvalidated, status, error} =
    query?.state ?? {};
  const updated = data && update(data);
  if (updated !== data) {
    queryClient.setQueryData(queryKey, updated, {updatedAt: dataUpdatedAt});
    query.setState({isInvalidated, status, error});
  }
}

/**
 * Rewrites a query's data, and also an answer that is on its way, which would
 * otherwise undo the change. So `update` must be safe to repeat.
 */
export function changeQuery(queryClient, queryKey, update) {
  const fetch = queryAt(queryClient, queryKey)?.promise;
  if (fetch) {
    laterUpdates.set(fetch, [...(laterUpdates.get(fetch) ?? []), update]);
  }
  rewrite(queryClient, queryKey, update);
}

/** Resolves to `read`'s answer with the changes made since the query's fetch began. */
export async function withLaterChanges({client, queryKey}, read) {
  const fetch = queryAt(client, queryKey)?.promise;
  const answer = await read();
  const updates = laterUpdates.get(fetch) ?? [];
  return updates.reduce((data, update) => update(data), answer);
}

/** `change(record, queryKey)` gives the record, a new one, or null to take it out of a list. */
export function changeRecords(queryClient, under, change) {
  for (const {queryKey} of queriesUnder(queryClient, under)) {
    changeQuery(queryClient, queryKey, data =>
      mapRecords(data, record => change(record, queryKey)),
    );
  }
}

export const changeRecord = (queryClient, type, id, change) =>
  changeRecords(queryClient, [type], (record, queryKey) =>
    record.id === id ? change(record, queryKey) : record,
  );

/** Takes records out of every list. A screen that is open on one asks the server again. */
export function removeRecords(queryClient, type, matches) {
  changeRecords(queryClient, [type], record =>
    matches(record) ? null : record,
  );
  const stillHeld = {
    queryKey: [type],
    predicate: ({state}) => recordsIn(state.data).some(matches),
  };
  queryClient.removeQueries({...stillHeld, type: 'inactive'});
  queryClient.invalidateQueries(stillHeld);
}

export const removeRecord = (queryClient, type, id) =>
  removeRecords(queryClient, type, record => record.id === id);

/** Reloads the queries under these keys. One that reloads in parts is told by `meta.markStale`. */
export function refresh(queryClient, ...keys) {
  for (const under of keys) {
    for (const {queryKey, meta} of queriesUnder(queryClient, under)) {
      if (meta?.markStale) {
        rewrite(queryClient, queryKey, meta.markStale);
      }
    }
  }
  return Promise.all(
    keys.map(queryKey => queryClient.invalidateQueries({queryKey})),
  );
}

/** Leaves the queries under a key as they are until they are next opened. */
export const refreshLater = (queryClient, queryKey) =>
  queryClient.invalidateQueries({queryKey, refetchType: 'none'});

/** Reloads the records of these types, and of every type that shows one. */
export function refreshWhereShown(queryClient, ...types) {
  const showing = new Set([...types, ...types.flatMap(typesShowing)]);
  return refresh(queryClient, ...[...showing].map(type => [type]));
}
