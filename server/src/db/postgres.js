import pg from 'pg';
import {unavailable} from '../errors.js';
import {startListener} from './postgresListener.js';
import {inTransaction, runStatement} from './statements.js';

// SQLSTATE: connection lost, a read-only standby, out of resources, a lock that
// stayed taken, shutting down or starting.
const OUTAGE = /^(08|25006|53|55P03|57)/;

// Set after connecting, since PgBouncer refuses them as start-up parameters.
const SESSION_SETTINGS = `
  -- Compiling a plan takes longer than any of our queries takes to run.
  set jit = off;
  -- Writes stuck behind an import would otherwise take the whole pool.
  set lock_timeout = '10s';
  -- The driver reads no other style of date.
  set datestyle = 'ISO';
  -- A statement that follows a lock must see what the lock's last holder wrote.
  set default_transaction_isolation = 'read committed';
  -- Hosted databases often keep extensions in a schema of their own.
  select set_config('search_path', current_setting('search_path') || ', ' || extnamespace::regnamespace, false)
  from pg_extension where extname = 'pg_trgm'`;

const isOutage = error =>
  !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code);

function reportOutage(error) {
  throw unavailable('The database', error);
}

export function openPostgres(connectionString, log) {
  const options = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  };
  const noteLostConnection = error =>
    log.warn({err: error}, 'database connection lost');
  const connections = new Set();
  const pool = new pg.Pool({
    ...options,
    idleTimeoutMillis: 300_000,
    onConnect(client) {
      connections.add(client);
      client.on('error', noteLostConnection);
      client.once('end', () => connections.delete(client));
      return client.query(SESSION_SETTINGS);
    },
  });
  // The client's own listener, above, has already logged it.
  pool.on('error', () => {});

  // Never reused: after a failover, one may lead to what is now a standby.
  const hasFailed = new WeakSet();
  const queryOn = client => statement =>
    runStatement(client, statement).catch(error => {
      if (isOutage(error)) {
        hasFailed.add(client);
        reportOutage(error);
      }
      throw error;
    });

  async function withClient(work) {
    const client = await pool.connect().catch(reportOutage);
    try {
      return await work(client);
    } finally {
      client.release(hasFailed.has(client));
    }
  }

  // Waiting queries then fail, and later ones start on new connections.
  const dropConnections = () =>
    connections.forEach(({connection}) =>
      connection.stream.destroy(new Error('The database stopped answering')),
    );

  const stopListening = [];
  async function listen(channels, onGap) {
    stopListening.push(
      await startListener(options, {
        channels,
        onGap,
        onSilence: dropConnections,
        onError: noteLostConnection,
      }),
    );
  }

  // Migrations wait for one another for as long as it takes.
  async function withMigrationClient(work) {
    const client = await pool.connect();
    try {
      await client.query('set lock_timeout = 0');
      return await work(client);
    } finally {
      client.release(true);
    }
  }

  return {
    query: statement => withClient(client => queryOn(client)(statement)),
    transaction: work =>
      withClient(client => inTransaction(queryOn(client), work)),
    withMigrationClient,
    listen,
    close: () =>
      Promise.all([pool.end(), ...stopListening.map(stop => stop())]),
  };
}
