import assert from 'node:assert/strict';
import {raw, sql} from '../src/db/sql.js';
import {eventually} from './expect.js';

const untilWaiting = (server, count) =>
  eventually(async () =>
    assert.equal(
      await server.db.run(sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
      count,
    ),
  );

/** On PostgreSQL: stalls `first` at its write to `table`, and lets it go on once `second` is waiting too. */
export async function overlap(server, table, first, second) {
  const answers = await server.db.transaction(async db => {
    await db.run(sql`lock table ${raw(table)} in share mode`);
    const stalled = first();
    await untilWaiting(server, 1);
    const waiting = second();
    await untilWaiting(server, 2);
    return [stalled, waiting];
  });
  return Promise.all(answers);
}
