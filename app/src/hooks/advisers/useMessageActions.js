import {useMutation, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {calendarKeys} from '../calendar/keys';
import {receiveMessage} from './useThread';

export function useAskAgain(question) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post(`/ai/messages/${question.id}/retry`),
    onSuccess: message => receiveMessage(queryClient, message),
  });
}

export function useSavePlan(reply) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post(`/ai/messages/${reply.id}/schedule`),
    onSuccess(message) {
      receiveMessage(queryClient, message);
      queryClient.invalidateQueries({queryKey: calendarKeys.all});
    },
  });
}
