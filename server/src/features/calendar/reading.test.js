import assert from 'node:assert/strict';
import {after, mock, test} from 'node:test';
import {tzOffset} from '@date-fns/tz';
import fc from 'fast-check';
import {
  FARRIER,
  horseWithCalendar,
  occurrencePath,
  makeFixedDatesPast,
} from '../../../testing/calendar.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';
import {inTimeOrder, occurrencesBetween, offsetFrom} from '../../rules.js';
import {addCoachEvents} from './events.js';
import {offsetAt} from './zones.js';

makeFixedDatesPast(mock);
const server = await startTestServer();
after(server.stop);

async function ownerAndHorse() {
  const owner = await server.signUp();
  return [owner, await horseWithCalendar(owner)];
}

test('scanned clock changes agree with Intl, also around the change', () => {
  const zones = Intl.supportedValuesOf('timeZone');
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({min: Date.UTC(2000, 0), max: Date.UTC(2040, 0)}),
      (zone, ms) => offsetAt(zone, ms) === tzOffset(zone, new Date(ms)) * 60000,
    ),
    {seed: 3, numRuns: 200},
  );
  const change = Date.parse('2027-10-02T16:30Z');
  assert.deepEqual(
    [change - 1, change].map(ms => offsetAt('Australia/Adelaide', ms) / 36e5),
    [9.5, 10.5],
  );
  assert.equal(offsetAt('Africa/Cairo', Date.parse('2010-09-20')) / 36e5, 3);
});

test('a phone works out from a whole calendar what the server lists', async () => {
  const [owner, horse] = await ownerAndHorse();
  await owner.patch(occurrencePath(await horse.add()), {done: true});
  await horse.add({timeZone: 'Australia/Sydney', repeatWeeks: 3});
  await horse.add({repeatWeeks: null});
  const {items} = await owner.get(`/calendars?horseIds=${horse.id}`);
  const [{events, zones}] = items;
  const range = ['2027-01-01T00:00:00.000Z', '2032-01-01T00:00:00.000Z'];
  const onPhone = events.flatMap(event =>
    occurrencesBetween(event, ...range, (zone, ms) =>
      offsetFrom(zones[zone], ms),
    ),
  );
  assert.deepEqual(onPhone.sort(inTimeOrder), await horse.list(...range));
});

test('one request gives each horse’s first care, and what has changed', async () => {
  const [owner, horse] = await ownerAndHorse();
  const other = await horseWithCalendar(owner, 'Conker');
  await horse.add({kind: 'training', startAt: '2020-01-01T09:00:00Z'});
  await horse.add();
  const wormCount = await horse.add({
    kind: 'vet',
    title: 'Worm count',
    startAt: '2021-06-05T09:00:00Z',
    repeatWeeks: null,
  });
  const care = async () => (await owner.get('/calendars/care')).items;
  const [before, untouched] = await care();
  assert.equal(before.due.title, 'Worm count');
  assert.deepEqual([untouched.horseId, untouched.due], [other.id, null]);

  await owner.patch(`/events/${wormCount.id}`, {done: true});
  const [now, still] = await care();
  assert.equal(now.due.startAt, FARRIER.startAt);
  assert.ok(now.revision > before.revision);
  assert.deepEqual(still, untouched);
});

test('followers and strangers can neither read nor change a calendar', async () => {
  const [owner, horse] = await ownerAndHorse();
  const event = await horse.add();
  const before = await owner.get(`/calendars?horseIds=${horse.id}`);
  const [follower, stranger] = [await server.signUp(), await server.signUp()];
  await follower.put(`/users/${owner.id}/follow`);

  for (const other of [follower, stranger]) {
    await assertRefused(other.request('GET', horse.path), 403);
    await assertRefused(other.request('POST', horse.path, FARRIER), 403);
    for (const call of [
      ['PATCH', `/events/${event.id}`, {title: 'Mine'}],
      ['DELETE', `/events/${event.id}`],
      ['PATCH', occurrencePath(event), {done: true}],
      ['POST', `/events/${event.id}/shift`, {scheduledAt: event.scheduledAt}],
    ]) {
      await assertRefused(other.request(...call), 404);
    }
    for (const path of [`/calendars?horseIds=${horse.id}`, '/calendars/care']) {
      assert.deepEqual((await other.get(path)).items, []);
    }
    const own = await horseWithCalendar(other);
    await assert.rejects(own.add({withHorseIds: [horse.id]}), /withHorseIds/);
    assert.deepEqual(await own.list(), []);
  }
  await assertRefused(server.anonymous.request('GET', horse.path), 401);
  assert.deepEqual(await owner.get(`/calendars?horseIds=${horse.id}`), before);
});

test('bad input is refused at its field', async () => {
  const [owner, horse] = await ownerAndHorse();
  const event = await horse.add();
  for (const [field, value] of [
    ['kind', 'party'],
    ['title', '  '],
    ['title', 'x'.repeat(101)],
    ['startAt', '2027-02-30T09:00:00Z'],
    ['durationMin', 0],
    ['notes', 'a\0b'],
    ['repeatWeeks', 0],
    ['repeatWeeks', 53],
    ['repeatWeeks', 1.5],
    ['timeZone', 'Europe/Atlantis'],
    ['timeZone', 'constructor'],
  ]) {
    const body = {...FARRIER, [field]: value};
    await assertRefused(owner.request('POST', horse.path, body), 400, {field});
    await assertRefused(
      owner.request('PATCH', `/events/${event.id}`, body),
      400,
      {field},
    );
  }
  const mark = (occurrence, body) =>
    owner.request('PATCH', occurrencePath(occurrence), body);
  await assertRefused(mark(event, {done: true, skipped: true}), 400);
  await assertRefused(
    mark({...event, scheduledAt: '2027-03-03T09:00:00Z'}, {done: true}),
    409,
  );
  await assertRefused(mark({...event, scheduledAt: 'soon'}, {}), 404);
});

test('a range takes 5 years and 5,000 occurrences, and no more', async () => {
  const [owner, horse] = await ownerAndHorse();
  const refused = (range, field = 'to') =>
    assertRefused(owner.request('GET', `${horse.path}?${range}`), 400, {field});
  await refused('from=2027-03-01&to=2032-03-02');
  await refused('from=2027-03-01&to=2027-02-01');
  await refused('from=yesterday', 'from');

  for (let count = 0; count < 20; count += 1) {
    await horse.add({repeatWeeks: 1});
  }
  assert.equal((await horse.list('2027-03-01', '2031-12-15')).length, 5000);
  await refused('from=2027-03-01&to=2032-03-01');
});

test('an answer past 10 MB is refused, and a smaller one is given', async () => {
  const [owner, horse] = await ownerAndHorse();
  for (let count = 0; count < 7; count += 1) {
    await horse.add({repeatWeeks: 1, notes: '馬'.repeat(2000)});
  }
  await assertRefused(
    owner.request('GET', `${horse.path}?from=2027-03-01&to=2032-03-01`),
    400,
    {field: 'to', message: /10 MB/},
  );
  assert.equal((await horse.list('2027-03-01', '2027-03-08')).length, 7);
});

test('a calendar grows to 10 MB, and calendars past that together come one by one', async () => {
  const [owner, horse] = await ownerAndHorse();
  const other = await horseWithCalendar(owner, 'Conker');
  const long = {...FARRIER, notes: '馬'.repeat(2000)};
  await server.db.transaction(db =>
    addCoachEvents(db, owner.id, horse.id, Array(1584).fill(long)),
  );
  await assertRefused(owner.request('POST', horse.path, long), 409, {
    message: /10 MB/,
  });
  await other.add(long);
  await assertRefused(
    owner.request('GET', `/calendars?horseIds=${horse.id},${other.id}`),
    400,
    {field: 'horseIds'},
  );
  const {items} = await owner.get(`/calendars?horseIds=${horse.id}`);
  await owner.delete(`/events/${items[0].events[0].id}`);
  await horse.add(long);
});

test('events go with their horse and with their account', async () => {
  const [owner, horse] = await ownerAndHorse();
  const other = await horseWithCalendar(owner, 'Conker');
  await horse.add({withHorseIds: [other.id]});
  const remaining = () =>
    server.db.run(
      sql`select from horse_events where horse_id in (${horse.id}, ${other.id})`,
    );
  await owner.delete(`/horses/${horse.id}`);
  assert.equal(await remaining(), 1);
  assert.deepEqual((await other.list())[0].withHorseIds, []);
  await owner.delete('/users/me');
  assert.equal(await remaining(), 0);
});
