import {ancestorSlots} from '@equestrian/rules';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {api} from '../../api';
import {useSession} from '../../contexts/SessionContext';
import {horseKeys} from '../../cache/horses';
import {recordsUnder} from '../../cache/records';
import {useDebounced} from '../useDebounced';
import {usePagedQuery} from '../usePagedQuery';

export const pedigreeKeys = {
  all: ['pedigree'],
  trees: ['pedigree', 'tree'],
  tree: pedigreeId => ['pedigree', 'tree', pedigreeId],
  search: params => ['pedigree', 'search', params],
};

/** An entry with four generations above it. Your own horses' are kept on the phone. */
export function usePedigree(pedigreeId) {
  const {user} = useSession();
  const ownHorses = useQueryClient().getQueryData(horseKeys.ofUser(user.id));
  return useQuery({
    queryKey: pedigreeKeys.tree(pedigreeId),
    queryFn: ({signal}) => api.get(`/pedigree/${pedigreeId}`, {signal}),
    enabled: Boolean(pedigreeId),
    meta: {persist: ownHorses?.some(horse => horse.pedigreeId === pedigreeId)},
  });
}

/** An entry's own facts; until they load, as another horse's tree has them. */
export function useEntry(pedigreeId) {
  const queryClient = useQueryClient();
  return (
    usePedigree(pedigreeId).data ??
    recordsUnder(queryClient, pedigreeKeys.trees)
      .flatMap(tree => ancestorSlots(tree))
      .find(({entry}) => entry.id === pedigreeId)?.entry
  );
}

/** Searches as you type. `sex` ('mare' or 'male') and `source` narrow it. */
export function useEntrySearch(text, {sex, source}) {
  const params = {q: useDebounced(text.trim()), sex, source};
  return usePagedQuery({
    queryKey: pedigreeKeys.search(params),
    path: '/pedigree',
    params,
    enabled: params.q !== '',
    placeholderData: keepPreviousData,
  });
}
