import {useMutation, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {calendarKeys} from '../calendar/keys';
import {deleteRecord} from '../feed/deleteRecord';
import {refreshPosts} from '../feed/postCache';
import {pedigreeKeys} from '../pedigree/usePedigree';
import {userKeys} from '../profile/keys';
import {changeHorsesOf, horseKeys, inOrder} from './horseCache';

/** A horse is named or counted on profiles, and in pedigrees, posts, rides and chats. */
function refreshWhereShown(queryClient, horse) {
  [
    horseKeys.all,
    pedigreeKeys.all,
    calendarKeys.care,
    calendarKeys.horse(horse.id),
    userKeys.one(horse.ownerId),
    ['rides'],
    ['advisers'],
  ].forEach(queryKey => queryClient.invalidateQueries({queryKey}));
  refreshPosts(queryClient);
}

export function horseSaved(queryClient, horse) {
  queryClient.setQueryData(horseKeys.one(horse.id), horse);
  changeHorsesOf(queryClient, horse.ownerId, horses =>
    horses.some(({id}) => id === horse.id)
      ? horses.map(other => (other.id === horse.id ? horse : other))
      : [...horses, horse],
  );
  refreshWhereShown(queryClient, horse);
}

/** `onDeleted` closes the horse's screens before its data is taken from them. */
export function useDeleteHorse({onDeleted, onError}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: horse => deleteRecord(`/horses/${horse.id}`),
    onSuccess(_answer, horse) {
      onDeleted();
      changeHorsesOf(queryClient, horse.ownerId, horses =>
        horses.filter(({id}) => id !== horse.id),
      );
      refreshWhereShown(queryClient, horse);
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
      queryClient.invalidateQueries({queryKey: horseKeys.ofUser(user.id)});
    },
  });
}
