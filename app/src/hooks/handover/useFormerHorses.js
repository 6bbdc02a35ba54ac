import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from '../../api';
import {horseKeys} from '../../cache/horses';
import {refresh, removeRecord} from '../../cache/records';
import {useSession} from '../../contexts/SessionContext';
import {deleteRecord} from '../feed/deleteRecord';
import {usePagedQuery} from '../usePagedQuery';
import {useRefreshOnReturn} from '../useRefreshOnReturn';

// Only whole Horses go in `items`, where the cache looks for them.
async function fetchFormerHorses(userId, signal) {
  const list = {items: [], withoutPage: []};
  let cursor = '';
  while (cursor !== null) {
    const page = await api.get(`/users/${userId}/former-horses`, {
      params: {cursor},
      signal,
    });
    for (const {horse, id, name, ...former} of page.items) {
      (horse ? list.items : list.withoutPage).push({
        id,
        name,
        ...horse,
        former,
      });
    }
    cursor = page.nextCursor;
  }
  return list;
}

/**
 * Adds `horses`: those that an account handed over, each with `former`. One of
 * which only your records are left has a name, and no `owner`.
 */
export function useFormerHorses(userId) {
  const {user} = useSession();
  const query = useQuery({
    queryKey: horseKeys.former(userId),
    queryFn: ({signal}) => fetchFormerHorses(userId, signal),
    meta: {persist: userId === user.id},
  });
  useRefreshOnReturn(query);
  const {data} = query;
  const horses = useMemo(
    () => (data ? [...data.items, ...data.withoutPage] : []),
    [data],
  );
  return {...query, horses};
}

export const useOwnFormerHorses = () => useFormerHorses(useSession().user.id);

export function useHideName(horseId, onError) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: nameHidden =>
      api.patch(`/horses/${horseId}/owners/me`, {nameHidden}),
    onSuccess: () => refresh(queryClient, horseKeys.all),
    onError,
  });
}

export const useKeptRecords = (horseId, planned) =>
  usePagedQuery({
    queryKey: ['keptRecords', horseId, planned],
    path: `/horses/${horseId}/records`,
    params: {planned},
    staleTime: 0,
  });

export function useDeleteKeptRecord(onError) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => deleteRecord(`/records/${id}`),
    onSuccess(_answer, id) {
      removeRecord(queryClient, 'keptRecords', id);
      refresh(queryClient, horseKeys.all);
    },
    onError,
  });
}
