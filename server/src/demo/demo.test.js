import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {fillEmptyDatabase} from './index.js';

const fill = services => fillEmptyDatabase(services, () => {});
const server = await startTestServer({beforeListening: fill});
after(server.stop);

const demoAccounts = async () =>
  (await server.anonymous.get('/auth/options')).local.demoAccounts;

test('the demo has a dozen marked accounts of every type, and is made once', async () => {
  await fill(server.services);
  const accounts = await demoAccounts();
  assert.equal(accounts.length, 12);
  assert.ok(accounts.every(({handle}) => handle.startsWith('demo_')));
  assert.equal(new Set(accounts.map(({type}) => type)).size, 3);
  assert.equal(accounts.filter(({moderator}) => moderator).length, 1);
});

test('its first account has something on every screen', async () => {
  const [{credential}] = await demoAccounts();
  const {accessToken, user} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential,
  });
  const rider = server.clientFor(accessToken);
  const feed = await rider.all('/feed');
  assert.ok(feed.length > 20 && feed.every(({author}) => author.demo));
  assert.ok((await rider.get(feed[0].mediaUrls[0])).length > 0);
  for (const list of [
    `/users/${user.id}/horses`,
    '/calendars/care',
    '/diary/classes',
    '/rides',
    '/classes',
    '/wallets',
    '/groups',
  ]) {
    assert.ok((await rider.get(list)).items.length > 0, list);
  }
  const notices = await rider.all('/activity');
  const times = notices.map(({createdAt}) => createdAt);
  assert.deepEqual(times, times.toSorted().toReversed());
  assert.deepEqual(
    new Set(notices.filter(({read}) => !read).map(({kind}) => kind)),
    new Set([
      'groupNews',
      'classCancelled',
      'like',
      'comment',
      'mention',
      'reply',
    ]),
  );
  const horses = await rider.all(`/users/${user.id}/horses`);
  assert.ok(horses.some(horse => horse.private));
  const {pedigreeId} = horses.find(({name}) => name === 'Sterling');
  assert.ok((await rider.get(`/pedigree/${pedigreeId}`)).sire.sire.generated);
  const [{id}] = await rider.all('/ai/threads?adviser=coach');
  const [, reply] = (await rider.get(`/ai/threads/${id}`)).messages;
  assert.ok(reply.standIn && reply.proposedEvents.length > 0);
  assert.ok(
    (await rider.get('/pedigree?q=star')).items.some(
      ({generated}) => generated,
    ),
  );
});

test('its first account has a sharer, and shares another’s horse', async () => {
  const {accessToken} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential: 'demo_lena',
  });
  const lena = server.clientFor(accessToken);
  const [shared] = await lena.all('/users/me/shared-horses');
  assert.equal(shared.name, 'Zahra');
  const {horseId} = (await lena.all('/rides'))[0];
  const [sharer] = await lena.all(`/horses/${horseId}/sharers`);
  const records = await lena.all(`/horses/${horseId}/records`);
  const rides = await lena.all(`/horses/${horseId}/rides`);
  assert.ok(records.some(({madeBy}) => madeBy.id === sharer.id));
  assert.ok(rides.some(({rider}) => rider?.id === sharer.id));
});

test('a foal has changed hands, and its breeder follows it', async () => {
  const {credential} = (await demoAccounts()).find(
    ({handle}) => handle === 'demo_fernhollow',
  );
  const {accessToken, user} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential,
  });
  const breeder = server.clientFor(accessToken);
  const [{horse}] = await breeder.all(`/users/${user.id}/former-horses`);
  assert.deepEqual(
    [horse.bredBy.id, horse.owner.handle, horse.following],
    [user.id, 'demo_priya', true],
  );
  assert.ok(
    (await breeder.all('/feed')).some(({followed}) =>
      followed?.horseIds.includes(horse.id),
    ),
  );
});
