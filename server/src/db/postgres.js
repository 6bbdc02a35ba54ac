import pg from 'pg';
import {unavailable} from '../errors.js';

const MAX_PREPARED_STATEMENTS = 1000;
const RELISTEN_MS = 1000;

// SQLSTATE classes: connection lost, out of resources, shutting down or starting.
const OUTAGE = /^(08|53|57P)/;

const isOutage = error =>
  !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code);

function rethrow(error) {
  throw isOutage(error) ? unavailable('The database', error) : error;
}

export function openPostgres(connectionString, log) {
  const options = {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Compiling a plan takes longer than any of our queries takes to run.
    options: '-c jit=off',
  };
  const pool = new pg.Pool({...options, idleTimeoutMillis: 300_000});
  const noteLostConnection = error =>
    log.warn({err: error}, 'database connection lost');
  pool.on('connect', client => client.on('error', noteLostConnection));
  // The client's own listener, above, has already logged it.
  pool.on('error', () => {});

  const statementNames = new Map();
  function nameFor(text) {
    if (
      !statementNames.has(text) &&
      statementNames.size < MAX_PREPARED_STATEMENTS
    ) {
      statementNames.set(text, `s${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  const queryOn = client => (text, values) =>
    client
      .query({name: nameFor(text), text, values, rowMode: 'array'})
      .catch(rethrow);

  async function withClient(work) {
    const client = await pool.connect().catch(rethrow);
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  const transaction = work =>
    withClient(async client => {
      try {
        await client.query('begin').catch(rethrow);
        const result = await work(queryOn(client));
        await client.query('commit').catch(rethrow);
        return result;
      } catch (error) {
        await client.query('rollback').catch(noteLostConnection);
        throw error;
      }
    });

  const stopListening = [];
  async function listen(channels, onGap) {
    let client;
    let timer;
    let stopped = false;
    async function connect() {
      client = new pg.Client(options);
      client.on('error', noteLostConnection);
      client.on('notification', ({channel, payload}) =>
        channels[channel](payload),
      );
      client.on('end', () => {
        if (!stopped) {
          timer = setTimeout(
            () => connect().then(onGap, noteLostConnection),
            RELISTEN_MS,
          );
        }
      });
      await client.connect();
      await client.query(
        Object.keys(channels)
          .map(channel => `listen ${channel};`)
          .join(''),
      );
    }
    stopListening.push(() => {
      stopped = true;
      clearTimeout(timer);
      return client.end();
    });
    await connect();
  }

  return {
    query: queryOn(pool),
    transaction,
    withClient,
    listen,
    close: () =>
      Promise.all([pool.end(), ...stopListening.map(stop => stop())]),
  };
}
