import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createInstallation} from '../testing/database.js';
import {startTestServer} from '../testing/server.js';
import {runDueChores} from './chores.js';
import {sql} from './db/sql.js';

test('the embedded database gets statistics, and checkpoints so that its log does not grow for ever', async t => {
  const {env, remove} = await createInstallation({embedded: true});
  const server = await startTestServer({env});
  t.after(() => server.stop().then(remove));
  await server.signUp();
  const {written} = await server.db.one(
    sql`select pg_current_wal_lsn()::text as written`,
  );

  await server.db.run(sql`delete from chores`);
  await runDueChores(server.services);

  const {isCovered} = await server.db.one(
    sql`select redo_lsn >= ${written}::text::pg_lsn as is_covered from pg_control_checkpoint()`,
  );
  assert.ok(isCovered);
  assert.deepEqual(
    await server.db.one(
      sql`select reltuples from pg_class where relname = 'users'`,
    ),
    {reltuples: 1},
  );
});
