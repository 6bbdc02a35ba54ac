import {calendarKeys} from './calendar';
import {careCardKeys, keepCareCard} from './careCards';
import {horseKeys} from './horses';
import {changeQuery, refreshWhereShown} from './records';
import {rideKeys} from './rides';

export const sharerKeys = {
  all: ['sharers'],
  ofHorse: horseId => ['sharers', horseId],
};

const changeShared = (queryClient, horseId, added) =>
  changeQuery(queryClient, horseKeys.shared, horses => [
    ...horses.filter(({id}) => id !== horseId),
    ...added,
  ]);

export function shareAccepted(queryClient, horse) {
  queryClient.setQueryData(horseKeys.one(horse.id), horse);
  changeShared(queryClient, horse.id, [horse]);
  refreshWhereShown(queryClient, 'horses');
}

export const shareLeft = (queryClient, horseId) =>
  changeShared(queryClient, horseId, []);

/** Takes off the phone, and off any open screen, all that only these horses' keepers may read. */
export function forgetKeptHorses(queryClient, horseIds) {
  const keys = horseIds.flatMap(id => [
    calendarKeys.horse(id),
    careCardKeys.one(id),
    rideKeys.list(id),
    sharerKeys.ofHorse(id),
  ]);
  for (const queryKey of keys) {
    queryClient.removeQueries({queryKey, type: 'inactive'});
    queryClient.resetQueries({queryKey});
  }
  for (const id of horseIds) {
    keepCareCard(queryClient, id, undefined);
    queryClient.removeQueries({queryKey: horseKeys.one(id), type: 'inactive'});
  }
  refreshWhereShown(queryClient, 'horses');
}
