import {useMutation, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {changeHorsesOf, horseKeys, inOrder} from '../../cache/horses';
import {peopleKeys} from '../../cache/people';
import {refresh, refreshWhereShown, removeRecord} from '../../cache/records';
import {useSession} from '../../contexts/SessionContext';
import {calendarKeys} from '../../cache/calendar';
import {deleteRecord} from '../feed/deleteRecord';

function refreshHorse(queryClient, {id, ownerId}) {
  refreshWhereShown(queryClient, 'horses');
  refresh(
    queryClient,
    calendarKeys.care,
    calendarKeys.horse(id),
    peopleKeys.one(ownerId),
  );
}

export function horseSaved(queryClient, horse) {
  queryClient.setQueryData(horseKeys.one(horse.id), horse);
  changeHorsesOf(queryClient, horse.ownerId, horses =>
    horses.some(({id}) => id === horse.id)
      ? horses.map(other => (other.id === horse.id ? horse : other))
      : [...horses, horse],
  );
  refreshHorse(queryClient, horse);
}

/** `onDeleted` closes the horse's screens before its data is taken from them. */
export function useDeleteHorse({onDeleted, onError}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: horse => deleteRecord(`/horses/${horse.id}`),
    onSuccess(_answer, horse) {
      onDeleted();
      removeRecord(queryClient, 'horses', horse.id);
      refreshHorse(queryClient, horse);
    },
    onError,
  });
}

export function useReorderHorses() {
  const queryClient = useQueryClient();
  const {user} = useSession();
  return useMutation({
    mutationFn: horseIds => api.put('/horses/order', {horseIds}),
    onSuccess(_answer, horseIds) {
      changeHorsesOf(queryClient, user.id, horses => inOrder(horses, horseIds));
    },
    // A refusal means that another phone has deleted one of them.
    onSettled: () => {
      refresh(queryClient, horseKeys.ofUser(user.id));
    },
  });
}
