import {API_URL} from './address';
import {backoff} from './backoff';
import {api, currentAccessToken} from './client';

const LONGEST_RETRY_MS = 30000;
const TOKEN_REFUSED = 4401;

/**
 * Holds `/ws` open until the returned function is called. `onEvent` gets the
 * server's events, the first being `ready`, and `{type: 'closed'}` at each loss.
 */
export function keepSocketOpen(onEvent) {
  let socket;
  let timer;
  let failures = 0;

  function reconnect({code}) {
    onEvent({type: 'closed'});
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
