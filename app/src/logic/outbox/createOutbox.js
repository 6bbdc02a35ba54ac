import {focusManager, onlineManager} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {backoff} from '../../api/backoff';
import {
  ApiError,
  NetworkError,
  SignedOutError,
  isRefusal,
} from '../../api/errors';

const PREFIX = 'outbox:';
const LONGEST_WAIT_MS = 5 * 60 * 1000;

const mayPass = error =>
  error instanceof NetworkError ||
  error instanceof SignedOutError ||
  (error instanceof ApiError && !isRefusal(error));

const asListed = item => ({
  ...item,
  status: item.error ? 'refused' : 'waiting',
  progress: 0,
});

/**
 * One account's writes that must not be lost. An item is stored before it is
 * sent, and leaves only when the server has it or the user discards it.
 * `kinds/index.js` says what a kind provides.
 */
export async function createOutbox({kinds, api, storage, queryClient}) {
  // If storage cannot be read the app still opens; the items wait for next time.
  const stored = await storage.kept.entries(PREFIX).catch(() => []);
  const state = createStore(() => ({
    items: stored
      .map(([, item]) => asListed(item))
      .sort((a, b) => a.position - b.position),
    lastSent: {},
  }));
  let lastPosition = state.getState().items.at(-1)?.position ?? 0;
  let draining = null;
  let failures = 0;
  let timer;
  let stopped = false;
  // Kinds whose oldest item has just failed: the rest keep their order behind it.
  const heldKinds = new Set();

  const find = id => state.getState().items.find(item => item.id === id);
  const setItems = change =>
    state.setState(({items}) => ({items: change(items)}));
  const show = (id, changes) =>
    setItems(items =>
      items.map(item => (item.id === id ? {...item, ...changes} : item)),
    );
  const store = ({id, kind, position, payload, error}) =>
    storage.kept.set(PREFIX + id, {id, kind, position, payload, error});

  async function update(id, changes) {
    if (stopped || !find(id)) {
      throw new Error('This item is no longer being sent.');
    }
    show(id, changes);
    await store(find(id));
  }

  async function remove({id, kind, payload}) {
    setItems(items => items.filter(item => item.id !== id));
    await storage.kept.remove(PREFIX + id);
    await kinds[kind].cleanUp?.(payload, {id, storage});
  }

  async function deliver(item) {
    const {id, kind, payload} = item;
    show(id, {status: 'sending', progress: 0});
    let result;
    try {
      result = await kinds[kind].send(payload, {
        id,
        api,
        storage,
        saveProgress: next => update(id, {payload: next}),
        showProgress: progress => show(id, {progress}),
      });
    } catch (cause) {
      if (cause.code === 'earlier_try_gone') {
        // It did arrive, and was then deleted from another phone.
        await remove(item);
      } else if (mayPass(cause)) {
        heldKinds.add(kind);
        show(id, {status: 'waiting', delay: cause.message});
      } else {
        const {message, code, field} = cause;
        await update(id, {status: 'refused', error: {message, code, field}});
      }
      return;
    }
    failures = 0;
    // Discarded while its answer was on the way.
    if (!find(id)) {
      return;
    }
    state.setState(({lastSent}) => ({
      lastSent: {...lastSent, [kind]: {id, result}},
    }));
    await Promise.all([
      remove(item),
      kinds[kind].onSent?.(result, {queryClient}),
    ]);
  }

  const nextItem = () =>
    state
      .getState()
      .items.find(
        item => item.status === 'waiting' && !heldKinds.has(item.kind),
      );

  async function drain() {
    for (let item = nextItem(); item && !stopped; item = nextItem()) {
      // Only the phone's storage can fail here. The stored item is then sent
      // again at the next start, under the same key.
      await deliver(item).catch(() => {});
    }
    draining = null;
    if (heldKinds.size > 0 && !stopped) {
      timer = setTimeout(sendIfOnline, backoff(failures, LONGEST_WAIT_MS));
      failures += 1;
    }
  }

  function sendNow() {
    clearTimeout(timer);
    heldKinds.clear();
    draining ??= Promise.resolve().then(drain);
    return draining;
  }

  function sendIfOnline() {
    if (onlineManager.isOnline()) {
      sendNow();
    }
  }

  const subscriptions = [
    onlineManager.subscribe(sendIfOnline),
    focusManager.subscribe(focused => focused && sendIfOnline()),
  ];
  sendIfOnline();

  /**
   * Resolves to the item's id once it is safely stored. Giving the id of a
   * refused item replaces it; that of any other listed item changes nothing.
   */
  async function add(kind, payload, id = uuid()) {
    if (find(id) && find(id).status !== 'refused') {
      return id;
    }
    lastPosition += 1;
    const item = {id, kind, position: lastPosition, payload, error: null};
    await store(item);
    setItems(items => [
      ...items.filter(other => other.id !== id),
      asListed(item),
    ]);
    sendIfOnline();
    return id;
  }

  const dismissSent = kind =>
    state.setState(({lastSent}) => ({lastSent: {...lastSent, [kind]: null}}));

  return {
    state,
    add,
    dismissSent,

    /** Tries at once, even if the server seemed out of reach. */
    async retry(id) {
      if (find(id)?.status === 'refused') {
        await update(id, {status: 'waiting', error: null});
      }
      await sendNow();
    },

    /**
     * An item being sent stops at its next `saveProgress`. Since any try may have
     * arrived, even while the user was deciding, its withdrawal is queued.
     */
    async discard(id, kind) {
      const {withdrawnBy} = kinds[kind];
      if (withdrawnBy) {
        await add(withdrawnBy, {key: id});
      }
      if (state.getState().lastSent[kind]?.id === id) {
        dismissSent(kind);
      }
      if (find(id)) {
        await remove(find(id));
      }
    },

    stop() {
      stopped = true;
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
