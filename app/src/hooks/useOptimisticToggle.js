import {useQueryClient} from '@tanstack/react-query';

// Kept outside components: rows are recycled, and one post has many buttons.
const togglesByAccount = new WeakMap();

/**
 * A switch such as like or follow. It shows each tap at once, keeps one request
 * in flight for each `key`, then sends only the latest tap.
 *
 * `value` is the state on screen. `show(on)` writes a state to the cache, and
 * must change nothing if it is already there. `send(on)` tells the server.
 * `onSettled(on)` gets the state that the server ended on; `onError(error)`
 * follows a roll-back. Returns the function to call on a tap.
 */
export function useOptimisticToggle({
  key,
  value,
  show,
  send,
  onSettled,
  onError,
}) {
  const queryClient = useQueryClient();

  return async () => {
    if (!togglesByAccount.has(queryClient)) {
      togglesByAccount.set(queryClient, new Map());
    }
    const toggles = togglesByAccount.get(queryClient);
    const running = toggles.get(key);
    const toggle = running ?? {wanted: value, confirmed: value};
    toggle.wanted = !toggle.wanted;
    show(toggle.wanted);
    if (running) {
      return;
    }

    toggles.set(key, toggle);
    let failure;
    try {
      while (toggle.confirmed !== toggle.wanted) {
        const {wanted} = toggle;
        await send(wanted);
        toggle.confirmed = wanted;
      }
    } catch (error) {
      failure = error;
    }
    toggles.delete(key);
    // Also after success: a refetch may have overwritten the tap meanwhile.
    show(toggle.confirmed);
    onSettled?.(toggle.confirmed);
    if (failure) {
      onError?.(failure);
    }
  };
}
