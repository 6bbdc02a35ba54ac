import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../testing/expect.js';
import {ROUTE_TABLE, requestOf} from '../../testing/routeTable.js';
import {routeFor, startTestServer} from '../../testing/server.js';
import {MARKS, createCast, recordsOf} from '../../testing/world.js';
import {sql} from '../db/sql.js';

const server = await startTestServer();
after(server.stop);

test('every creating route answers a repeat with the record that it made', async () => {
  const cast = await createCast(server);
  for (const row of ROUTE_TABLE.filter(([line]) => line.startsWith('POST'))) {
    const [line, expected] = row;
    const role = ['owner', 'follower'].find(each => expected[each] === 'ok');
    const {path, body} = await requestOf(row, recordsOf(cast, server));
    const route = routeFor('POST', path);
    if (role && route.creates) {
      const send = () => cast[role].post(path, body, {'idempotency-key': line});
      const [first, second] = [await send(), await send()];
      // A question's reply may have come in between.
      assert.deepEqual({...second, status: 0}, {...first, status: 0}, line);
    }
  }
});

test('a repeat shows the record as it is now, and nothing once it is deleted', async () => {
  const owner = await server.signUp();
  const post = await owner.post('/posts', {text: 'Hello'});
  const cases = [
    ['/posts', {text: MARKS.owner}, '/posts'],
    [`/posts/${post.id}/comments`, {text: MARKS.owner}, '/comments'],
    ['/horses', {name: MARKS.owner, sex: 'mare'}, '/horses'],
    ['/ai/threads', {adviser: 'vet'}, '/ai/threads'],
  ];
  for (const [path, body, home] of cases) {
    const send = () =>
      owner.request('POST', path, body, {'idempotency-key': path});
    const {id} = (await send()).body;
    if (path === '/posts') {
      await owner.patch(`/posts/${id}`, {text: 'Reworded'});
      assert.equal((await send()).body.text, 'Reworded');
    }
    await owner.delete(`${home}/${id}`);
    await assertRefused(send(), 404);
  }
  assert.deepEqual(
    await server.db.all(
      sql`select key from idempotency_keys k where strpos(k::text, ${MARKS.owner}) > 0`,
    ),
    [],
  );
});
