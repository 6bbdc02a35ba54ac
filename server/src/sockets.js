import {randomUUID} from 'node:crypto';
import {WebSocketServer} from 'ws';
import {lock, sql} from './db/sql.js';
import {overLimit} from './errors.js';
import {authorise} from './features/auth/access.js';
import {localRefusal} from './http/localOnly.js';
import {turnsForEach} from './turns.js';

const MAX_SOCKETS = 10;
const TOKEN_WAIT_MS = 10_000;
const HEARTBEAT_MS = 30_000;

const CLOSE = {
  restarting: 1012,
  tryLater: 1013,
  unauthenticated: 4401,
  over_limit: 4429,
};

/**
 * Tells a user's sockets, on whichever server, about a record once `db`
 * commits. Only the id travels, since a notification holds under 8 KB.
 */
export const announce = (db, userId, type, id) =>
  db.run(
    sql`select pg_notify('socket_event', ${JSON.stringify({userId, type, id})})`,
  );

/** SQL that announces each of `users` to its own sockets, if it has any. */
export const announcement = (type, users) => sql`
  select pg_notify('socket_event', json_build_object('userId', user_id::text, 'type', ${type}::text, 'id', user_id::text)::text)
  from sockets where user_id in (${users})`;

const register = (database, id, viewer) =>
  database.transaction(async db => {
    await lock(db, `sockets of ${viewer.id}`);
    // A server that was killed leaves its rows behind.
    await db.run(
      sql`delete from sockets where user_id = ${viewer.id} and seen_at < now() - interval '90 seconds'`,
    );
    const added = await db.run(sql`
      insert into sockets (id, session_id, user_id)
      select ${id}, ${viewer.sessionId}, ${viewer.id}
      where (select count(*) from sockets where user_id = ${viewer.id}) < ${MAX_SOCKETS}`);
    if (!added) {
      throw overLimit(`An account can hold ${MAX_SOCKETS} connections.`);
    }
  });

function tokenIn(frame) {
  try {
    return `Bearer ${JSON.parse(frame).token}`;
  } catch {
    return undefined;
  }
}

/** Serves `/ws`. `loaders` turn an announced id into the fields of its event, by type. */
export async function serveSockets(httpServer, services, loaders) {
  const {db, log, settings, inBackground} = services;
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: 4096,
  });
  const open = new Map();

  async function admit(socket, frame) {
    const id = randomUUID();
    const viewer = await authorise(services, 'account', tokenIn(frame));
    await register(db, id, viewer);
    const forget = () => {
      open.delete(id);
      inBackground(db.run(sql`delete from sockets where id = ${id}`));
    };
    if (socket.readyState !== socket.OPEN) {
      return forget();
    }
    const connection = {socket, userId: viewer.id, answered: true};
    open.set(id, connection);
    socket.on('close', forget).on('pong', () => (connection.answered = true));
    socket.send(JSON.stringify({type: 'ready'}));
  }

  function greet(socket) {
    const timer = setTimeout(
      () => socket.close(CLOSE.unauthenticated),
      TOKEN_WAIT_MS,
    );
    socket.on('error', error => log.debug({err: error}, 'socket failed'));
    socket.on('close', () => clearTimeout(timer));
    socket.once('message', frame => {
      clearTimeout(timer);
      admit(socket, frame).catch(error =>
        socket.close(CLOSE[error.kind] ?? CLOSE.tryLater),
      );
    });
  }

  async function deliver({userId, type, id}) {
    const connections = [...open.values()].filter(
      connection => connection.userId === userId,
    );
    const fields = connections.length > 0 && (await loaders[type](db, id));
    if (fields) {
      connections.forEach(({socket}) =>
        socket.send(JSON.stringify({type, ...fields})),
      );
    }
  }

  // One at a time for each type: counts then arrive in order, and news for
  // thousands takes one database connection. An event still waiting covers its repeats.
  const waiting = new Set();
  const inTurn = turnsForEach(1);
  function enqueue(payload) {
    const event = JSON.parse(payload);
    if (!waiting.has(payload)) {
      waiting.add(payload);
      inBackground(
        inTurn(event.type, () => {
          waiting.delete(payload);
          return deliver(event);
        }),
      );
    }
  }

  const heartbeat = setInterval(() => {
    for (const connection of open.values()) {
      connection.answered
        ? connection.socket.ping()
        : connection.socket.terminate();
      connection.answered = false;
    }
    inBackground(
      db.run(
        sql`update sockets set seen_at = now() where id = any(${[...open.keys()]})`,
      ),
    );
  }, HEARTBEAT_MS).unref();

  // Callers reconnect and read what they missed.
  const closeAll = () =>
    server.clients.forEach(socket => socket.close(CLOSE.restarting));

  await db.listen(
    {
      socket_event: enqueue,
      socket_ended: id => open.get(id)?.socket.close(CLOSE.unauthenticated),
    },
    closeAll,
  );

  httpServer.on('upgrade', (request, socket, head) =>
    localRefusal(settings, request)
      ? socket.destroy()
      : server.handleUpgrade(request, socket, head, greet),
  );

  return async () => {
    clearInterval(heartbeat);
    server.clients.forEach(socket => socket.terminate());
    await new Promise(resolve => server.close(resolve));
  };
}
