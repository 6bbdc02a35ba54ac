import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {api} from '../../api';
import {refresh, rewrite} from '../../cache/records';
import {useSession} from '../../contexts/SessionContext';
import {THREAD_LISTS} from './useThreads';

const POLL_MS = 2000;
// A phone can lose its socket without being told.
const POLL_BESIDE_SOCKET_MS = 15000;

export const THREADS = ['advisers', 'thread'];

export const threadKey = id => [...THREADS, id];

function withMessage(messages, message) {
  const merged = messages.map(other => {
    if (other.id === message.questionId) {
      return {...other, status: 'answered'};
    }
    return other.id === message.id ? message : other;
  });
  return merged.includes(message) ? merged : [...merged, message];
}

/** Shows a message at once, then reads the thread, since events can cross. */
export function receiveMessage(queryClient, message) {
  const queryKey = threadKey(message.threadId);
  rewrite(queryClient, queryKey, thread => ({
    ...thread,
    messages: withMessage(thread.messages, message),
  }));
  refresh(queryClient, queryKey, THREAD_LISTS);
}

/** A thread, kept current by the socket or, when that fails, by polling. */
export function useThread(id) {
  const queryClient = useQueryClient();
  const {socket} = useSession();
  const [live, setLive] = useState(false);

  useEffect(() => {
    if (!id) {
      return undefined;
    }
    return socket.subscribe(({type, message}) => {
      setLive(type !== 'closed');
      if (type === 'ready') {
        refresh(queryClient, threadKey(id));
      } else if (message) {
        receiveMessage(queryClient, message);
      }
    });
  }, [id, socket, queryClient]);

  return useQuery({
    queryKey: threadKey(id),
    queryFn: ({signal}) => api.get(`/ai/threads/${id}`, {signal}),
    enabled: Boolean(id),
    refetchInterval: ({state}) =>
      state.data?.messages.some(({status}) => status === 'pending') &&
      (live ? POLL_BESIDE_SOCKET_MS : POLL_MS),
  });
}
