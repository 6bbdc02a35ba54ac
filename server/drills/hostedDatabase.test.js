// PostgreSQL as others set it up: behind a pooler, and with defaults that are not ours.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from '../src/db/sql.js';
import {runCommand} from '../testing/command.js';
import {startTestServer} from '../testing/server.js';
import {openSocket} from '../testing/socket.js';
import {startPooler, startPostgres} from './lib/processes.js';

const postgres = await startPostgres();
after(postgres.remove);

async function onServer(DATABASE_URL, check) {
  const server = await startTestServer({env: {DATABASE_URL}});
  try {
    await check(server, await server.signUp({displayName: 'Sóley O’Hara'}));
  } finally {
    await server.stop();
  }
}

test('behind PgBouncer it keeps its settings, hears notifications, and restarts', async t => {
  const pooler = await startPooler(postgres.createDatabase('pooled'));
  t.after(pooler.stop);
  // The second server gets the connections that the first prepared its statements on.
  for (let start = 0; start < 2; start += 1) {
    await onServer(pooler.url, async ({db, url}, rider) => {
      assert.deepEqual(
        await db.one(
          sql`select current_setting('jit') as jit, current_setting('lock_timeout') as wait`,
        ),
        {jit: 'off', wait: '10s'},
      );
      await Promise.all(Array.from({length: 30}, () => rider.get('/feed')));
      const socket = await openSocket(url, rider.accessToken);
      await rider.delete('/auth/session');
      assert.equal(await socket.closed, 4401);
    });
  }
});

test('another date style, zone, isolation and schema for pg_trgm change nothing', async () => {
  const url = postgres.createDatabase('hosted');
  postgres.run(
    'psql',
    url,
    '--command',
    `create schema "Extensions";
    create extension pg_trgm schema "Extensions";
    alter database hosted set datestyle = 'SQL, DMY';
    alter database hosted set timezone = 'Asia/Kolkata';
    alter database hosted set default_transaction_isolation = 'serializable'`,
  );
  await onServer(url, async (_server, rider) => {
    const time = '2027-02-03T09:00:00.000Z';
    const ride = {startedAt: time, endedAt: time, points: []};
    const saved = await Promise.all(
      Array.from({length: 8}, () => rider.post('/rides', ride)),
    );
    assert.deepEqual(
      saved.map(({startedAt}) => startedAt),
      Array(8).fill(time),
    );
    assert.equal((await rider.all('/users?q=soley'))[0].id, rider.id);
  });
});

test('a database that is not UTF-8 is refused', async () => {
  const {code, stderr} = await runCommand(['local', '--bare'], {
    DATABASE_URL: postgres.createDatabase(
      'latin',
      "encoding 'LATIN1' locale 'C' template template0",
    ),
  });
  assert.equal(code, 1);
  assert.match(stderr, /encoding is LATIN1, and it must be UTF8/);
});
