import assert from 'node:assert/strict';
import {test} from 'node:test';
import {onPostgres} from '../../testing/database.js';
import {eventually} from '../../testing/expect.js';
import {startTestServer} from '../../testing/server.js';
import {sql} from './sql.js';

test(
  'one account’s stalled reads and writes leave connections for others',
  {skip: !onPostgres},
  async t => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const [busy, other] = [await server.signUp(), await server.signUp()];
    const many = request => Array.from({length: 15}, request);

    const stalled = await server.db.transaction(async db => {
      await db.run(sql`lock table rides`);
      const requests = many(() => busy.request('DELETE', '/rides/1'));
      const waiting = async count =>
        assert.equal(
          await server.db.run(sql`
            select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`),
          count,
        );
      await eventually(() => waiting(2));
      requests.push(...many(() => busy.request('GET', '/rides')));
      await eventually(() => waiting(3));
      assert.deepEqual((await other.get('/feed')).items, []);
      await waiting(3);
      return requests;
    });

    const statuses = (await Promise.all(stalled)).map(({status}) => status);
    assert.deepEqual([...new Set(statuses)], [404, 200]);
  },
);
