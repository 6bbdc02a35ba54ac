import {once} from 'node:events';
import WebSocket from 'ws';

/** Opens `/ws` and waits for its first event, or its close. `closed` gives the close code. */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const events = [];
  socket.on('message', frame => events.push(JSON.parse(frame)));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({token}));
  await Promise.race([once(socket, 'message'), closed]);
  return {events, closed, close: () => socket.close()};
}
