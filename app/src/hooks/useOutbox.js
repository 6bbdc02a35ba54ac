import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useSession} from '../contexts/SessionContext';

/**
 * The signed-in account's unsent items of one kind, oldest first. Each is
 * `{id, payload, status, progress, error, delay}`. `status` is 'waiting',
 * 'sending' or 'refused'; `error` is `{message, code, field}` when refused, and
 * `delay` says why the last try failed. `lastSent` is `{id, result}`.
 */
export function useOutbox(kind) {
  const {outbox} = useSession();
  const items = useStore(
    outbox.state,
    useShallow(state => state.items.filter(item => item.kind === kind)),
  );
  const lastSent = useStore(outbox.state, state => state.lastSent[kind]);

  return {
    items,
    lastSent,
    add: (payload, id) => outbox.add(kind, payload, id),
    retry: outbox.retry,
    discard: id => outbox.discard(id, kind),
    dismissSent: () => outbox.dismissSent(kind),
  };
}
