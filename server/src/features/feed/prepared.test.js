// On a server of its own, as a connection's earlier plans sway its choice.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';
import {loadFeed} from './loadFeed.js';

const server = await startTestServer();
after(server.stop);

// A connection plans a statement five times before it may settle on one plan.
const TRIALS = 5;

test('the feed of a reader who follows fewer than most is not planned anew for each page', async () => {
  const [owner, fan, reader] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const {pedigreeId} = await owner.post('/horses', {name: 'Herd', sex: 'mare'});
  await server.db.run(sql`
    with herd as (
      insert into horses (owner_id, pedigree_id, name, search_name, sex)
      select ${owner.id}, ${pedigreeId}, 'Herd', 'herd', 'mare' from generate_series(1, 200) returning id)
    insert into horse_follows (follower_id, horse_id) select ${fan.id}, id from herd`);
  await server.db.run(sql`analyze`);

  const plans = await server.db.transaction(async db => {
    for (let page = 0; page < 2 * TRIALS; page += 1) {
      await loadFeed(db, reader.id, {});
    }
    return db.all(
      sql`select custom_plans::int as made from pg_prepared_statements where statement like ${'%by_authors%'}`,
    );
  });
  assert.deepEqual(plans, [{made: TRIALS}, {made: TRIALS}]);
});
