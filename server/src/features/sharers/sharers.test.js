import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {handOver} from '../../../testing/handovers.js';
import {reportProfile} from '../../../testing/moderators.js';
import {overlap} from '../../../testing/overlap.js';
import {jpeg} from '../../../testing/pictures.js';
import {rideOf, trotNorth} from '../../../testing/rides.js';
import {startTestServer} from '../../../testing/server.js';
import {invite, share, sharedYard} from '../../../testing/sharers.js';
import {inDays} from '../../../testing/world.js';
import {sql} from '../../db/sql.js';
import {MAX_SHARED_HORSES, MAX_SHARERS} from '../../rules.js';

const server = await startTestServer();
after(server.stop);

const statusOf = async (who, ...request) =>
  (await who.request(...request)).status;
const sharedIds = async who =>
  (await who.all('/users/me/shared-horses')).map(({id}) => id);
const kindsFor = async who =>
  (await who.all('/activity')).map(({kind}) => kind);
const HACK = {
  kind: 'training',
  title: 'Hack',
  startAt: inDays(-1),
  durationMin: 60,
};

test('an invitation gives nothing until it is accepted', async () => {
  const {owner, horse} = await sharedYard(server);
  const groom = await server.signUp();
  const path = `/horses/${horse.id}`;
  assert.equal((await invite(owner, groom, horse)).status, 'invited');
  assert.deepEqual(await sharedIds(groom), []);
  assert.deepEqual(await kindsFor(groom), ['sharerInvited']);

  await groom.put(`${path}/sharers/me`);
  const seen = await groom.put(`${path}/sharers/me`);
  assert.deepEqual([seen.canKeep, seen.canEdit], [true, false]);
  for (const field of ['conditionScore', 'passportNumber', 'microchipNumber']) {
    assert.ok(!(field in seen), field);
  }
  assert.deepEqual(await sharedIds(groom), [horse.id]);
  assert.deepEqual(await kindsFor(groom), []);
  assert.deepEqual(await kindsFor(owner), ['sharerAccepted', 'sharerAccepted']);
  assert.deepEqual(
    (await groom.get('/calendars/care')).items.map(({horseId}) => horseId),
    [horse.id],
  );
});

test('only the owner learns of open invitations', async () => {
  const {owner, sharer, horse} = await sharedYard(server);
  await invite(owner, await server.signUp(), horse);
  const statuses = async who =>
    (await who.all(`/horses/${horse.id}/sharers`)).map(({status}) => status);
  assert.deepEqual(await statuses(owner), ['accepted', 'invited']);
  assert.deepEqual(await statuses(sharer), ['accepted']);
});

test('an invitation is refused for oneself, a sharer, and past the limit', async () => {
  const {owner, sharer, horse} = await sharedYard(server);
  const inviting = ({handle}) =>
    owner.request('POST', `/horses/${horse.id}/sharers`, {handle});
  assert.equal((await inviting(owner)).status, 400);
  assert.equal((await inviting(sharer)).status, 409);
  assert.equal((await inviting({handle: 'nobody_here'})).status, 404);

  const people = [];
  while (people.length < MAX_SHARERS + 1) {
    people.push(await server.signUp());
  }
  const answers = await Promise.all(people.map(inviting));
  assert.equal(
    answers.filter(({status}) => status === 201).length,
    MAX_SHARERS - 1,
  );
  assert.match(
    JSON.stringify(answers.find(({status}) => status === 409).body),
    /20 sharers/,
  );
});

test('a declined invitation waits 30 days; a withdrawn one does not', async () => {
  const {owner, horse} = await sharedYard(server);
  const groom = await server.signUp();
  const path = `/horses/${horse.id}/sharers`;
  await invite(owner, groom, horse);
  await owner.delete(`${path}/${groom.id}`);
  assert.deepEqual(await kindsFor(groom), []);
  assert.equal(await statusOf(groom, 'PUT', `${path}/me`), 404);

  await invite(owner, groom, horse);
  await groom.delete(`${path}/${groom.id}`);
  assert.equal((await kindsFor(owner))[0], 'sharerDeclined');
  assert.equal(
    await statusOf(owner, 'POST', path, {handle: groom.handle}),
    409,
  );
  await server.db.run(
    sql`update declined_requests set declined_at = now() - interval '30 days' where to_id = ${groom.id}`,
  );
  await share(owner, groom, horse);
});

test('an invitation to a private horse shows its name and photo, and nothing else', async () => {
  const [owner, groom] = [await server.signUp(), await server.signUp()];
  const {url} = await owner.upload(await jpeg({width: 64, height: 48}));
  const horse = await owner.post('/horses', {
    name: 'Secret',
    sex: 'mare',
    private: true,
    photoUrl: url,
  });
  const sees = async () => [
    await statusOf(groom, 'GET', url),
    await statusOf(groom, 'GET', `/horses/${horse.id}`),
    JSON.stringify(await groom.all('/activity')).includes('Secret'),
  ];
  assert.deepEqual(await sees(), [404, 404, false]);
  await invite(owner, groom, horse);
  assert.deepEqual(await sees(), [200, 404, true]);
  await groom.put(`/horses/${horse.id}/sharers/me`);
  assert.deepEqual(await sees(), [200, 200, false]);
  const ride = await groom.post(
    '/rides',
    rideOf(trotNorth(3), {horseId: horse.id}),
  );

  await owner.delete(`/horses/${horse.id}/sharers/${groom.id}`);
  assert.deepEqual(await sees(), [404, 404, false]);
  assert.deepEqual(await kindsFor(groom), ['sharerRemoved']);
  const {horseId, horseName} = await groom.get(`/rides/${ride.id}`);
  assert.deepEqual([horseId, horseName], [null, null]);
});

test('the owner sees when and how far a sharer rode, never where', async () => {
  const {owner, sharer, horse} = await sharedYard(server);
  const ride = rideOf(trotNorth(30), {horseId: horse.id});
  await owner.post('/rides', ride);
  const theirs = await sharer.post('/rides', ride);

  const {items, totals} = await owner.get(`/horses/${horse.id}/rides`);
  assert.equal(totals.count, 2);
  const [seen, own] = items;
  assert.deepEqual(
    [seen.rider.id, seen.startedAt, seen.distanceM, seen.outline],
    [sharer.id, theirs.startedAt, theirs.distanceM, []],
  );
  assert.deepEqual([own.rider, own.outline.length], [null, 1]);
  assert.equal((await owner.all('/rides')).length, 1);
  assert.equal((await sharer.get(`/horses/${horse.id}/rides`)).totals.count, 1);
});

const ENDINGS = {
  'the owner removes': ({owner, sharer, horse}) =>
    owner.delete(`/horses/${horse.id}/sharers/${sharer.id}`),
  'the sharer leaves': ({sharer, horse}) =>
    sharer.delete(`/horses/${horse.id}/sharers/${sharer.id}`),
  'the owner blocks': ({owner, sharer}) =>
    owner.put(`/users/${sharer.id}/block`),
  'the sharer blocks': ({owner, sharer}) =>
    sharer.put(`/users/${owner.id}/block`),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`when ${ending}, records stay with the horse and rides with the rider`, async () => {
    const yard = await sharedYard(server);
    const {owner, sharer, horse} = yard;
    const ride = rideOf(trotNorth(3), {horseId: horse.id});
    const add = [
      'POST',
      `/horses/${horse.id}/events`,
      {...HACK, done: true},
      {'Idempotency-Key': 'hack'},
    ];
    const {recordId} = (await sharer.request(...add)).body;
    await sharer.post('/rides', ride);
    await end(yard);

    const [record] = await owner.all(`/horses/${horse.id}/records`);
    assert.equal(
      record.madeBy?.id,
      ending.endsWith('blocks') ? undefined : sharer.id,
    );
    assert.equal(await statusOf(sharer, 'DELETE', `/records/${recordId}`), 404);
    assert.ok(
      (await statusOf(sharer, ...add)) >= 403,
      'a repeat reads nothing back',
    );
    assert.deepEqual(await sharedIds(sharer), []);
    assert.deepEqual(
      (await sharer.get(`/calendars?horseIds=${horse.id}`)).items,
      [],
    );

    // One that was still waiting on the phone.
    assert.equal((await sharer.post('/rides', ride)).horseId, null);
    assert.equal((await sharer.all('/rides')).length, 2);
    assert.deepEqual(await owner.all(`/horses/${horse.id}/rides`), []);
  });
}

test('a deleted sharer’s records stay, without a name', async () => {
  const {owner, sharer, horse, calendarFor} = await sharedYard(server);
  await sharer.post(`/horses/${horse.id}/events`, {...HACK, done: true});
  const before = await calendarFor(owner);
  assert.deepEqual(
    before.people.map(({id}) => id),
    [sharer.id],
  );
  await sharer.delete('/users/me');

  const {revision, people, events} = await calendarFor(owner);
  assert.ok(revision > before.revision);
  assert.deepEqual(
    [people, events[0].addedById, events[0].exceptions[0].madeById],
    [[], null, null],
  );
  const [{title, madeBy}] = await owner.all(`/horses/${horse.id}/records`);
  assert.deepEqual([title, madeBy], ['Hack', null]);
  assert.deepEqual(await owner.all(`/horses/${horse.id}/sharers`), []);
});

test('hiding either profile ends a share', async () => {
  for (const role of ['owner', 'sharer']) {
    const yard = await sharedYard(server);
    await (
      await reportProfile(server, yard[role])
    )(true);
    assert.deepEqual(
      (await yard.sharer.get('/calendars/care')).items,
      [],
      role,
    );
  }
});

test('someone who shares 500 horses is told why, and the invitation stands', async () => {
  const {owner, sharer, horse} = await sharedYard(server);
  await server.db.run(sql`
    with entries as (
      insert into pedigree_entries (name, search_name, sex, source, creator_id)
      select 'More', 'more', 'mare', 'user', ${owner.id} from generate_series(2, ${MAX_SHARED_HORSES}::int) returning id
    ), more as (
      insert into horses (owner_id, pedigree_id, name, search_name, sex)
      select ${owner.id}, id, 'More', 'more', 'mare' from entries returning id)
    insert into horse_sharers (horse_id, user_id, status) select id, ${sharer.id}, 'accepted' from more`);
  const other = await sharedYard(server);
  await invite(other.owner, sharer, other.horse);
  const path = `/horses/${other.horse.id}/sharers/me`;
  await assert.rejects(sharer.put(path), /409.*500 horses/);
  await sharer.delete(`/horses/${horse.id}/sharers/${sharer.id}`);
  await sharer.put(path);
});

test('a handover ends every share and invitation', async () => {
  const {owner, sharer, horse} = await sharedYard(server);
  const [buyer, invited] = [await server.signUp(), await server.signUp()];
  await share(owner, buyer, horse);
  await invite(owner, invited, horse);
  await handOver(owner, buyer, horse);

  assert.deepEqual(await buyer.all(`/horses/${horse.id}/sharers`), []);
  assert.deepEqual([await sharedIds(sharer), await sharedIds(buyer)], [[], []]);
  assert.deepEqual(
    [await kindsFor(sharer), await kindsFor(invited)],
    [['sharerRemoved'], []],
  );
  assert.equal(
    await statusOf(invited, 'PUT', `/horses/${horse.id}/sharers/me`),
    404,
  );
});

test('a past owner who hides her name is not named by the records that went', async () => {
  const {owner, sharer: buyer, horse, calendarFor} = await sharedYard(server);
  await owner.post(`/horses/${horse.id}/events`, {
    ...HACK,
    kind: 'vet',
    done: true,
  });
  await handOver(owner, buyer, horse, true);
  const names = async () => [
    (await buyer.all(`/horses/${horse.id}/records`))[0].madeBy?.id,
    (await calendarFor(buyer)).events[0].exceptions[0].madeById,
  ];
  assert.deepEqual(await names(), [owner.id, owner.id]);
  await owner.patch(`/horses/${horse.id}/owners/me`, {nameHidden: true});
  assert.deepEqual(await names(), [undefined, null]);
});

const needsPostgres = {
  skip: !process.env.TEST_DATABASE_URL && 'needs two connections',
};

test('a write that waits for a removal is refused', needsPostgres, async () => {
  const {owner, sharer, horse} = await sharedYard(server);
  const [, added] = await overlap(
    server,
    'rides',
    () => owner.delete(`/horses/${horse.id}/sharers/${sharer.id}`),
    () => sharer.request('POST', `/horses/${horse.id}/events`, HACK),
  );
  assert.equal(added.status, 404);
});

test(
  'a block that waits for an acceptance ends the share',
  needsPostgres,
  async () => {
    const {owner, horse} = await sharedYard(server);
    const groom = await server.signUp();
    await invite(owner, groom, horse);
    await overlap(
      server,
      'horse_sharers',
      () => groom.put(`/horses/${horse.id}/sharers/me`),
      () => owner.put(`/users/${groom.id}/block`),
    );
    assert.deepEqual((await groom.get('/calendars/care')).items, []);
  },
);
