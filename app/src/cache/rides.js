import {
  changeQuery,
  changeRecord,
  findRecord,
  refresh,
  removeRecord,
} from './records';
import {withFirst} from './shapes';

export const rideKeys = {
  lists: ['rides', 'list'],
  list: horseId => ['rides', 'list', horseId ?? 'all'],
  one: rideId => ['rides', 'one', rideId],
};

export function listedRide(queryClient, rideId) {
  const ride = findRecord(queryClient, 'rides', rideId);
  return ride && {trace: ride.outline, ...ride};
}

export function rideSaved(queryClient, ride) {
  const {trace, ...summary} = ride;
  queryClient.setQueryData(rideKeys.one(ride.id), ride);
  for (const horseId of new Set([null, ride.horseId])) {
    changeQuery(queryClient, rideKeys.list(horseId), rides =>
      withFirst(rides, summary),
    );
  }
  refresh(queryClient, rideKeys.lists);
}

export function rideMoved(queryClient, {id, horseId, horseName}) {
  changeRecord(queryClient, 'rides', id, (ride, [, shape, listed]) =>
    shape === 'list' && !['all', horseId].includes(listed)
      ? null
      : {...ride, horseId, horseName},
  );
  refresh(queryClient, rideKeys.lists);
}

export function rideDeleted(queryClient, rideId) {
  removeRecord(queryClient, 'rides', rideId);
  refresh(queryClient, rideKeys.lists);
}
