import {useMutation, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {recordsUnder, refresh} from '../../cache/records';
import {usePagedQuery} from '../usePagedQuery';

export const THREAD_LISTS = ['advisers', 'threads'];

/** An adviser's chats, latest first. Pedigree chats are listed under Breeding. */
export const useThreads = adviser =>
  usePagedQuery({
    queryKey: [...THREAD_LISTS, adviser],
    path: '/ai/threads',
    params: {adviser: adviser === 'breeding' ? 'breeding,pedigree' : adviser},
    staleTime: 0,
  });

/** A chat as its list has it: everything but the messages. */
export const useListedThread = threadId =>
  recordsUnder(useQueryClient(), THREAD_LISTS).find(({id}) => id === threadId);

export function useDeleteThread() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => api.delete(`/ai/threads/${id}`),
    onSuccess: () => refresh(queryClient, THREAD_LISTS),
  });
}
