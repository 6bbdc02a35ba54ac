import {focusManager, onlineManager} from '@tanstack/react-query';
import {API_URL} from './address';
import {backoff} from './backoff';
import {api, currentAccessToken} from './client';

const LONGEST_RETRY_MS = 30000;
const TOKEN_REFUSED = 4401;
const CLOSED = {type: 'closed'};

/** Holds `/ws` open until the returned function is called. */
function keepSocketOpen(onEvent) {
  let socket;
  let timer;
  let failures = 0;

  function reconnect({code}) {
    onEvent(CLOSED);
    if (code === TOKEN_REFUSED) {
      // Any request renews an expired token.
      api.get('/users/me').catch(() => {});
    }
    timer = setTimeout(connect, backoff(failures, LONGEST_RETRY_MS));
    failures += 1;
  }

  function connect() {
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () =>
      socket.send(JSON.stringify({token: currentAccessToken()}));
    socket.onmessage = ({data}) => {
      failures = 0;
      onEvent(JSON.parse(data));
    };
    socket.onclose = reconnect;
  }

  connect();
  return () => {
    clearTimeout(timer);
    Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
    socket.close();
  };
}

/**
 * A session's socket, open while the app is in front and online. A subscriber
 * first gets `{type: 'ready'}` or `{type: 'closed'}`, then each change of that,
 * and the server's events.
 */
export function openSocket() {
  const listeners = new Set();
  let state = CLOSED;
  let stop = null;

  function emit(event) {
    if (event.type === 'ready' || event === CLOSED) {
      state = event;
    }
    listeners.forEach(listener => listener(event));
  }

  function disconnect() {
    stop?.();
    stop = null;
    emit(CLOSED);
  }

  function followApp() {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      stop ??= keepSocketOpen(emit);
    } else {
      disconnect();
    }
  }

  const subscriptions = [focusManager, onlineManager].map(manager =>
    manager.subscribe(followApp),
  );
  followApp();

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      disconnect();
    },
  };
}
