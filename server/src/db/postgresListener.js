import pg from 'pg';
import {subscribe} from './statements.js';

const RECONNECT_MS = 1000;
const BEAT_MS = 1000;
const SILENT_BEATS = 8;

// Beats are counted, not timed, so that a busy event loop raises no alarm.
function watchForSilence(client, onSilence) {
  let silentBeats = 0;
  const timer = setInterval(() => {
    silentBeats += 1;
    if (silentBeats === 1) {
      client.query('select', () => (silentBeats = 0));
    } else if (silentBeats > SILENT_BEATS) {
      // With a query unanswered, this drops the connection without waiting.
      client.end();
      onSilence();
    }
  }, BEAT_MS);
  client.once('end', () => clearInterval(timer));
}

/**
 * Listens on a connection of its own, which it reopens whenever it is lost.
 * That connection is also the server's watch on a database that hangs, or
 * vanishes without closing anything: it calls `onSilence`. Gives its `stop`.
 */
export async function startListener(
  options,
  {channels, onGap, onSilence, onError},
) {
  let client;
  let timer;
  let stopped = false;

  async function connect() {
    client = new pg.Client(options);
    client.on('error', onError);
    client.on('end', () => {
      if (!stopped) {
        timer = setTimeout(() => connect().then(onGap, onError), RECONNECT_MS);
      }
    });
    await client.connect();
    watchForSilence(client, onSilence);
    await subscribe(client, channels);
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
    return client.end();
  }

  try {
    await connect();
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
