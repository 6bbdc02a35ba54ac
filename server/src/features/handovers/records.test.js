import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ask, startChat} from '../../../testing/advisers.js';
import {occurrencePath, yardOn} from '../../../testing/calendar.js';
import {assertRefused} from '../../../testing/expect.js';
import {
  accept,
  handOver,
  offerPath,
  offerTo,
} from '../../../testing/handovers.js';
import {rideOf, trotNorth} from '../../../testing/rides.js';
import {startTestServer} from '../../../testing/server.js';
import {share} from '../../../testing/sharers.js';
import {inDays} from '../../../testing/world.js';
import {sql} from '../../db/sql.js';
import {sweepPastOwners} from './pastOwners.js';

const server = await startTestServer();
after(server.stop);

async function saleWithHistory() {
  const {
    owner: seller,
    horses: [horse, companion],
  } = await yardOn(server, 'Conker');
  const done = (kind, title, days) =>
    horse.add({
      kind,
      title,
      notes: `${title} note`,
      startAt: inDays(days),
      repeatWeeks: null,
      done: true,
    });
  const jab = await done('vet', 'Flu', -30);
  await done('training', 'Flatwork', -20);
  await horse.add({kind: 'training', title: 'Hack', startAt: inDays(1)});
  const shoeing = await horse.add({
    startAt: inDays(5),
    withHorseIds: [companion.id],
  });
  const recordsFor = account => account.all(`/horses/${horse.id}/records`);
  return {
    seller,
    buyer: await server.signUp(),
    horse,
    companion,
    jab,
    shoeing,
    done,
    recordsFor,
  };
}

const titles = items => items.map(({title}) => title);

test('the buyer gets copies of exactly what was listed at the offer', async () => {
  const {seller, buyer, horse, jab, shoeing, done, recordsFor} =
    await saleWithHistory();
  await seller.patch(`/horses/${horse.id}`, {status: 'sold'});
  const {available} = await seller.get(offerPath(horse));
  assert.deepEqual(
    [titles(available.records), titles(available.dueCare)],
    [['Flu'], ['Front shoes']],
  );
  assert.deepEqual(
    (await offerTo(seller, buyer, horse, true)).contents,
    available,
  );
  await done('vet', 'Later', -1);
  await seller.patch(`/records/${jab.recordId}`, {notes: 'Changed since'});
  await accept(buyer, horse);

  const [copy, ...rest] = await recordsFor(buyer);
  assert.deepEqual(
    [copy.title, copy.notes, copy.doneAt, rest],
    ['Flu', 'Flu note', jab.startAt, []],
  );
  const {items} = await buyer.get(
    `${horse.path}?from=${inDays(-60)}&to=${inDays(50)}`,
  );
  assert.deepEqual(titles(items), ['Flu', 'Front shoes', 'Front shoes']);
  assert.deepEqual(
    [items[0].done, items[1].startAt, items[1].withHorseIds],
    [true, shoeing.startAt, []],
  );
  await buyer.patch(`/records/${copy.id}`, {notes: 'Mine now'});
  await buyer.delete(`/records/${copy.id}`);
  assert.deepEqual(titles(await recordsFor(seller)), [
    'Later',
    'Flatwork',
    'Flu',
  ]);
});

test('without records the calendar starts empty, and her other horses’ stop naming it', async () => {
  const {seller, buyer, horse, companion, recordsFor} = await saleWithHistory();
  const calendarOf = async (account, {id}) =>
    (await account.get(`/calendars?horseIds=${id}`)).items[0];
  const before = await calendarOf(seller, companion);
  await handOver(seller, buyer, horse, false);
  assert.deepEqual(await recordsFor(buyer), []);
  assert.deepEqual((await calendarOf(buyer, horse)).events, []);
  assert.equal(await calendarOf(seller, horse), undefined);
  const {revision, events} = await calendarOf(seller, companion);
  assert.ok(revision > before.revision);
  assert.deepEqual(events[0].withHorseIds, []);
});

test('nothing that the buyer does removes her originals, which only she can delete', async () => {
  const {seller, buyer, horse, jab, recordsFor} = await saleWithHistory();
  const originals = (await recordsFor(seller)).map(each => ({
    ...each,
    kept: true,
  }));
  await handOver(seller, buyer, horse, true);
  await assertRefused(buyer.request('DELETE', `/records/${jab.recordId}`), 404);
  for (const act of [
    () => buyer.patch(`/horses/${horse.id}`, {name: 'Secret', private: true}),
    () => buyer.put(`/users/${seller.id}/block`),
    () => buyer.delete(`/horses/${horse.id}`),
    () => buyer.delete('/users/me'),
  ]) {
    await act();
    await sweepPastOwners(server);
    assert.deepEqual(await recordsFor(seller), originals);
    const [former] = await seller.all(`/users/${seller.id}/former-horses`);
    assert.deepEqual(
      [former.name, former.horse, former.recordCount],
      ['Sterling', null, 4],
    );
  }
  await seller.delete(`/records/${jab.recordId}`);
  assert.deepEqual(titles(await recordsFor(seller)), ['Flatwork']);
  await seller.delete('/users/me');
  assert.equal(
    await server.db.run(
      sql`select from horse_records where id = ${originals[0].id}`,
    ),
    0,
  );
});

test('a horse that comes back shows its calendar’s records beside her originals', async () => {
  const {seller, buyer, horse, recordsFor} = await saleWithHistory();
  await handOver(seller, buyer, horse, true);
  await handOver(buyer, seller, horse, true);
  assert.deepEqual(
    (await recordsFor(seller)).map(({title, kept}) => [title, kept]),
    [
      ['Flatwork', true],
      ['Flu', false],
      ['Flu', true],
    ],
  );
});

test('rides and chats stay hers, and no longer reach the horse', async () => {
  const {seller, buyer, horse} = await saleWithHistory();
  const ride = await seller.post(
    '/rides',
    rideOf(trotNorth(5), {horseId: horse.id}),
  );
  const chat = await startChat(seller, 'coach', horse);
  const {reply} = await ask(seller, chat, 'Plan his month.');
  const aboutPedigree = await startChat(seller, 'pedigree', horse);
  await handOver(seller, buyer, horse, true);
  assert.deepEqual(await buyer.all(`/horses/${horse.id}/rides`), []);
  const nameOnRide = async () =>
    (await seller.get(`/rides/${ride.id}`)).horseName;
  assert.equal(await nameOnRide(), 'Sterling');
  for (const method of ['GET', 'POST', 'DELETE']) {
    await assertRefused(
      seller.request(method, `/ai/messages/${reply.id}/schedule`),
      404,
    );
  }
  await buyer.patch(`/horses/${horse.id}`, {private: true});
  assert.equal(await nameOnRide(), null);
  await buyer.delete(`/horses/${horse.id}`);
  const {horseId, messages} = await seller.get(`/ai/threads/${chat.id}`);
  assert.deepEqual([horseId, messages.length], [null, 2]);
  await seller.get(`/ai/threads/${aboutPedigree.id}`);
});

test('she keeps her plans and their notes, apart from what was done', async () => {
  const {seller, buyer, horse, shoeing, recordsFor} = await saleWithHistory();
  await seller.patch(`/events/${shoeing.id}`, {notes: 'Size 2'});
  await seller.patch(occurrencePath(shoeing), {notes: 'Ask about pads'});
  const missed = await horse.add({
    title: 'Trim',
    notes: 'Cash only',
    startAt: inDays(-3),
    repeatWeeks: null,
  });
  await seller.patch(occurrencePath(missed), {skipped: true});
  await seller.patch(`/horses/${horse.id}`, {status: 'sold'});
  await handOver(seller, buyer, horse, false);

  const plansFor = async account =>
    (await account.get(`/horses/${horse.id}/records?planned=true`)).items;
  const plans = await plansFor(seller);
  assert.deepEqual(plans.map(({title, notes}) => `${title}: ${notes}`).sort(), [
    'Front shoes: Ask about pads',
    'Front shoes: Size 2',
    'Hack: ',
    'Trim: Cash only',
  ]);
  assert.deepEqual(titles(await recordsFor(seller)), ['Flatwork', 'Flu']);
  assert.deepEqual(await plansFor(buyer), []);
  await seller.delete(`/records/${plans[0].id}`);
  assert.equal((await plansFor(seller)).length, 3);
});

test('a tick that waited through the handover joins her originals, and can be taken back', async () => {
  const {seller, buyer, horse, companion, jab, shoeing, recordsFor} =
    await saleWithHistory();
  const [ofCompanion] = await companion.list(inDays(0), inDays(9));
  await handOver(seller, buyer, horse, true);
  const copies = await recordsFor(buyer);
  const tick = async (key, note, ...visits) => {
    const events = visits.map(({id, horseId}) => ({horseId, eventId: id}));
    const body = {...visits[0], events, doneAt: inDays(0), note};
    const {status} = await seller.request('POST', '/ticks', body, {
      'Idempotency-Key': key,
    });
    assert.equal(status, 201);
  };
  const notesOf = async each =>
    (await seller.all(`/horses/${each.id}/records`)).map(({notes}) => notes);

  await tick('a', 'Lost a shoe', shoeing, ofCompanion);
  await tick('b', 'Paid', shoeing);
  await tick('c', 'Sore after', jab);
  const earlier = ['Flatwork note', 'Flu note\n\nSore after'];
  assert.deepEqual(await notesOf(horse), ['Lost a shoe\n\nPaid', ...earlier]);
  assert.deepEqual(await notesOf(companion), ['Lost a shoe']);
  assert.deepEqual(await recordsFor(buyer), copies);

  await seller.delete(`/ticks?key=a&horseIds=${horse.id},${companion.id}`);
  await seller.delete(`/ticks?key=c&horseIds=${horse.id}`);
  assert.deepEqual(await notesOf(horse), earlier);
});

test('a ride that waited through the handover is saved unlinked, and a sharer who buys keeps hers', async () => {
  const {seller, buyer, horse} = await saleWithHistory();
  const ride = rideOf(trotNorth(5), {horseId: horse.id});
  await share(seller, buyer, horse);
  const hers = await buyer.post('/rides', ride);
  await handOver(seller, buyer, horse, true);
  const {horseId, horseName} = await seller.post('/rides', ride);
  assert.deepEqual([horseId, horseName], [null, 'Sterling']);
  assert.deepEqual(
    (await buyer.all(`/horses/${horse.id}/rides`)).map(({id}) => id),
    [hers.id],
  );
  const notices = await seller.all('/activity');
  assert.deepEqual(
    notices.map(({kind}) => kind),
    ['offerAccepted'],
  );
});

test('a past owner who hides her name is named by no copy, offer or later original', async () => {
  const {seller, buyer, horse, recordsFor} = await saleWithHistory();
  const third = await server.signUp();
  await handOver(seller, buyer, horse, true);
  const hide = nameHidden =>
    seller.patch(`/horses/${horse.id}/owners/me`, {nameHidden});
  const makersFor = async account =>
    (await recordsFor(account)).map(({madeBy}) => madeBy?.id);
  await hide(true);
  assert.deepEqual(await makersFor(buyer), [undefined]);
  const {available} = await buyer.get(offerPath(horse));
  const {contents} = await offerTo(buyer, third, horse, true);
  assert.doesNotMatch(JSON.stringify([available, contents]), /madeBy/);
  await accept(third, horse);
  for (const account of [buyer, third]) {
    await hide(true);
    assert.deepEqual(await makersFor(account), [undefined]);
    await hide(false);
    assert.deepEqual(await makersFor(account), [seller.id]);
  }
});
