import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {refresh} from '../cache/records';
import {useSession} from '../contexts/SessionContext';
import {createAttempt} from '../logic/attempts';

/**
 * The `attempt` option of `api.post`, with which a lost answer creates nothing
 * twice. If its own unanswered try was saved, a repeat gets that record. With
 * `match` 'body' it does so only when unchanged, and with 'none' never.
 */
export function useAttempt(match) {
  const {storage} = useSession();
  const queryClient = useQueryClient();
  const [attempt] = useState(() =>
    createAttempt(storage?.kept, {
      match,
      // The earlier try may have been another form's, so what it made is unknown.
      onEarlierTry: () => refresh(queryClient, []),
    }),
  );
  return attempt;
}
