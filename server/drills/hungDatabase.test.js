// A database that stops answering and closes nothing, as behind a broken network.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {test} from 'node:test';
import {signUp} from '../testing/client.js';
import {startCommand} from '../testing/command.js';
import {assertRefused, eventually} from '../testing/expect.js';
import {openSocket} from '../testing/socket.js';
import {startPostgres} from './lib/processes.js';

/** Relays to a port on loopback. Connections that a `cut` catches stay silent for good. */
async function startRelay(port) {
  const sockets = [];
  let isCut = false;
  const relay = createServer(near => {
    const far = connect(port, '127.0.0.1');
    for (const socket of [near, far]) {
      sockets.push(socket.on('error', () => {}));
    }
    if (!isCut) {
      near.pipe(far).pipe(near);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    port: relay.address().port,
    cut() {
      isCut = true;
      sockets.forEach(socket => socket.unpipe());
    },
    mend: () => (isCut = false),
    stop() {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };
}

test(
  'while the database hangs callers get 503, and service resumes unaided',
  {timeout: 120_000},
  async t => {
    const postgres = await startPostgres();
    const address = new URL(postgres.createDatabase('hung'));
    const relay = await startRelay(address.port);
    address.port = relay.port;
    const server = await startCommand(['local', '--bare'], {
      DATABASE_URL: address.href,
    });
    t.after(async () => {
      await server.stop('SIGKILL');
      relay.stop();
      postgres.remove();
    });
    const rider = await signUp(server.url);
    const many = send => Promise.all(Array.from({length: 15}, send));
    await many(() => rider.get('/feed'));
    const socket = await openSocket(server.url, rider.accessToken);

    relay.cut();
    await many(() =>
      assertRefused(rider.request('POST', '/posts', {text: 'Lost'}), 503, {
        message: /database/,
      }),
    );

    relay.mend();
    await eventually(() => many(() => rider.get('/feed')));
    assert.equal(await socket.closed, 1012, 'sockets are told to catch up');
    await rider.post('/posts', {text: 'Back again'});
    assert.equal((await rider.get('/users/me')).postCount, 1);
  },
);
