import {useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {horseKeys, listedHorse} from './horseCache';

/** `data` is all of an account's horses, past ones too, in its owner's order. */
export function useUserHorses(userId) {
  const {user} = useSession();
  return useQuery({
    queryKey: horseKeys.ofUser(userId),
    queryFn: async ({signal}) =>
      (await api.get(`/users/${userId}/horses`, {signal})).items,
    meta: {persist: userId === user.id},
  });
}

/** Your own horses, which are kept on the phone. */
export const useOwnHorses = () => useUserHorses(useSession().user.id);

/** One horse. It starts as a list last had it, so your own open offline too. */
export function useHorse(horseId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: horseKeys.one(horseId),
    queryFn: ({signal}) => api.get(`/horses/${horseId}`, {signal}),
    enabled: Boolean(horseId),
    initialData: () => listedHorse(queryClient, horseId),
    initialDataUpdatedAt: 0,
  });
}
