import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

async function signUp(displayName, profile = {}, follows = []) {
  const account = await server.signUp({displayName});
  await account.patch('/users/me', profile);
  for (const {id} of follows) {
    await account.put(`/users/${id}/follow`);
  }
  return account;
}

const suggested = async viewer =>
  (await viewer.all('/users/suggested')).map(({displayName, reason}) => [
    displayName,
    reason,
  ]);
const hide = ({id}) =>
  server.db.run(sql`update users set hidden = true where id = ${id}`);

test('suggestions run from shared follows to likeness to activity, each with its reason', async () => {
  const twice = await signUp('Twice');
  const once = await signUp('Once');
  await signUp('Both', {region: 'north yorkshire', disciplines: ['driving']});
  await signUp('Neighbour', {region: 'Leyburn, North Yorkshire'});
  const posting = await signUp('Posting driver', {disciplines: ['driving']});
  await signUp('Quiet driver', {disciplines: ['polo', 'driving']});
  const [later, earlier] = [await signUp('Later'), await signUp('Earlier')];
  const quiet = await signUp('Quiet', {
    region: 'York',
    bio: 'Driving in North Yorkshire',
  });
  const post = async author =>
    (await author.post('/posts', {text: 'Hello'})).createdAt;
  await post(posting);
  const [earlierAt, laterAt] = [await post(earlier), await post(later)];
  const viewer = await signUp(
    'Viewer',
    {region: 'Ripon, North Yorkshire', disciplines: ['driving']},
    [await signUp('Ann', {}, [twice, once]), await signUp('Bo', {}, [twice])],
  );

  assert.deepEqual(await suggested(viewer), [
    ['Twice', {kind: 'followed', by: ['Ann', 'Bo']}],
    ['Once', {kind: 'followed', by: ['Ann']}],
    ['Both', {kind: 'region', place: 'north yorkshire'}],
    ['Neighbour', {kind: 'region', place: 'North Yorkshire'}],
    ['Posting driver', {kind: 'discipline', discipline: 'driving'}],
    ['Quiet driver', {kind: 'discipline', discipline: 'driving'}],
    ['Later', {kind: 'active', at: laterAt}],
    ['Earlier', {kind: 'active', at: earlierAt}],
    ['Quiet', {kind: 'joined', at: (await quiet.get('/users/me')).createdAt}],
  ]);
});

test('nobody blocked, hidden, deleted or followed is suggested, or given as a reason', async () => {
  const kent = {region: 'Kent'};
  const barred = await Promise.all(
    [1, 2, 3, 4, 5].map(() => signUp('Barred', kent)),
  );
  const [blocked, blocker, hidden, deleted, followed] = barred;
  await Promise.all(barred.map(each => each.post('/posts', {text: 'Hello'})));
  const stranger = await signUp('Stranger', kent);
  await hidden.put(`/users/${stranger.id}/follow`);
  const friend = await signUp('Barred', kent, barred);
  const viewer = await signUp('Barred', kent, [friend, followed, hidden]);
  await friend.put(`/users/${viewer.id}/follow`);
  await viewer.put(`/users/${blocked.id}/block`);
  await blocker.put(`/users/${viewer.id}/block`);
  await hide(hidden);
  await deleted.delete('/users/me');

  const rows = await suggested(viewer);
  assert.deepEqual(rows[0], ['Stranger', {kind: 'region', place: 'Kent'}]);
  assert.deepEqual(
    rows.filter(([name]) => ['Barred', ''].includes(name)),
    [],
  );
});

test('a crowd fills one page, and does not push out a neighbour', async () => {
  await signUp('Islander', {region: 'Orkney'});
  await server.db.run(sql`
    with crowd as (
      insert into users (handle, display_name, search_name, type)
      select 'crowd' || n, 'Crowd', 'crowd', 'rider' from generate_series(1, 1500) n returning id)
    insert into posts (author_id) select id from crowd`);
  const rows = await suggested(await signUp('Viewer', {region: 'ORKNEY'}));
  assert.deepEqual([rows.length, rows[0][0]], [20, 'Islander']);
});
