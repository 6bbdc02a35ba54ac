import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {horseKeys} from '../../cache/horses';
import {readIfChanged} from '../../cache/readIfChanged';
import {findShown} from '../../cache/records';
import {useSession} from '../../contexts/SessionContext';
import {usePagedQuery} from '../usePagedQuery';
import {useRecordQuery} from '../useRecordQuery';
import {useRefreshOnReturn} from '../useRefreshOnReturn';

/** `data` is all of an account's horses, past ones too, in its owner's order. */
export function useUserHorses(userId) {
  const {user} = useSession();
  const query = useQuery({
    queryKey: horseKeys.ofUser(userId),
    queryFn: context =>
      readIfChanged(context, `/users/${userId}/horses`, {
        keep: ({items, owner}) => items.map(horse => ({...horse, owner})),
      }),
    meta: {persist: userId === user.id},
  });
  useRefreshOnReturn(query);
  return query;
}

/** Your own horses, which are kept on the phone. */
export const useOwnHorses = () => useUserHorses(useSession().user.id);

/** One horse. It starts as a list last had it, so your own open offline too. */
export const useHorse = horseId =>
  useRecordQuery({
    queryKey: horseKeys.one(horseId),
    path: `/horses/${horseId}`,
  });

/** The name and photo that a post's tag gave, to show while the horse loads. */
export function useHorseTag(horseId) {
  const queryClient = useQueryClient();
  return useMemo(
    () => findShown(queryClient, 'horses', horseId),
    [queryClient, horseId],
  );
}

export const useFollowedHorses = userId =>
  usePagedQuery({
    queryKey: horseKeys.followed(userId),
    path: `/users/${userId}/followed-horses`,
    // It is opened from a count, and must agree with it.
    staleTime: 0,
  });

/** Relatives that have a page, closest first, and their `total`. */
export function useFamily(horseId) {
  const query = usePagedQuery({
    queryKey: horseKeys.family(horseId),
    path: `/horses/${horseId}/relatives`,
  });
  return {...query, total: query.firstPage?.total};
}
