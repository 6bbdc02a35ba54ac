import {useEffect, useMemo} from 'react';
import {useRides} from '../rides/useRides';
import {useOutbox} from '../useOutbox';

/**
 * Your rides, or those on `horseId`, unsent ones too. Older pages are loaded
 * until they reach `since`. It reads the list that the phone keeps fresh, unless
 * `ofHorse` asks for the horse's own, which also has its other riders'.
 */
export function useDiaryRides({horseId, ofHorse = false, since}) {
  const all = useRides(null, {enabled: false});
  const own = useRides(ofHorse ? horseId : null, {enabled: ofHorse});
  const queued = useOutbox('ride').items;
  const {items, hasNextPage, fetchStatus, isError, fetchNextPage} = own.data
    ? own
    : all;

  const needsMore =
    hasNextPage &&
    fetchStatus === 'idle' &&
    !isError &&
    Date.parse(items.at(-1)?.startedAt) > since;
  useEffect(() => {
    if (needsMore) {
      fetchNextPage();
    }
  }, [needsMore, fetchNextPage, items]);

  return useMemo(
    () =>
      queued
        .map(({id, payload}) => ({...payload, id, isQueued: true}))
        .concat(items)
        .filter(ride => !horseId || ride.horseId === horseId),
    [queued, items, horseId],
  );
}
