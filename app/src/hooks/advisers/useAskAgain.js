import {useMutation, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {receiveMessage} from './useThread';

export function useAskAgain(question) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post(`/ai/messages/${question.id}/retry`),
    onSuccess: message => receiveMessage(queryClient, message),
  });
}
