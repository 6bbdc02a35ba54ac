import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {usePagedQuery} from '../usePagedQuery';
import {horseKeys, listedHorse, taggedHorse} from './horseCache';

/** `data` is all of an account's horses, past ones too, in its owner's order. */
export function useUserHorses(userId) {
  const {user} = useSession();
  return useQuery({
    queryKey: horseKeys.ofUser(userId),
    async queryFn({signal}) {
      const {items, owner} = await api.get(`/users/${userId}/horses`, {signal});
      return items.map(horse => ({...horse, owner}));
    },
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
    initialData: () =>
      horseId ? listedHorse(queryClient, horseId) : undefined,
    initialDataUpdatedAt: 0,
  });
}

/** The name and photo that a post's tag gave, to show while the horse loads. */
export function useHorseTag(horseId) {
  const queryClient = useQueryClient();
  return useMemo(
    () => taggedHorse(queryClient, horseId),
    [queryClient, horseId],
  );
}

/** Relatives that have a page, closest first, and their `total`. */
export function useFamily(horseId) {
  const query = usePagedQuery({
    queryKey: horseKeys.family(horseId),
    path: `/horses/${horseId}/relatives`,
  });
  return {...query, total: query.data?.pages[0].total};
}
