import assert from 'node:assert/strict';
import {after, mock, test} from 'node:test';
import {
  FARRIER,
  occurrencePath,
  yardOn,
  makeFixedDatesPast,
} from '../../../testing/calendar.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';
import {CALENDAR_LIMITS} from '../../rules.js';
import {addCoachEvents} from './events.js';
import {findEvent, saveEvents} from './store.js';

makeFixedDatesPast(mock);
const server = await startTestServer();
after(server.stop);

const yard = (...others) => yardOn(server, ...others);

test('a six-weekly farrier stays at 09:00 in London across daylight saving', async () => {
  const {horse} = await yard();
  const event = await horse.add();
  assert.deepEqual(
    [event.horseId, event.createdBy, event.done, event.notes],
    [horse.id, 'user', false, ''],
  );
  assert.deepEqual(await horse.agenda(), [
    '03-02 09:00 Front shoes',
    '04-13 08:00 Front shoes',
    '05-25 08:00 Front shoes',
  ]);
});

test('a single event is edited, marked done, corrected and deleted', async () => {
  const {owner, horse} = await yard();
  const {id} = await horse.add({kind: 'Vet', repeatWeeks: null});
  const edit = changes => owner.patch(`/events/${id}`, changes);
  assert.equal((await edit({title: ' Flu ', done: true})).done, true);
  await edit({title: 'Flu booster', startAt: '2027-03-04T15:00:00+01:00'});
  assert.deepEqual(await horse.agenda(), ['03-04 14:00 Flu booster done']);
  assert.equal((await edit({done: false})).done, false);
  await owner.delete(`/events/${id}`);
  assert.deepEqual(await horse.agenda(), []);
});

test('one occurrence is done, moved or skipped, and each can be undone', async () => {
  const {mark, horse} = await yard();
  await horse.add();
  const before = await horse.list();
  const [first, second, third] = before;
  await mark(first, {done: true, startAt: '2027-03-03T11:00:00Z'});
  await mark(second, {startAt: '2027-06-01T08:00:00Z'});
  await mark(third, {skipped: true});
  assert.deepEqual(await horse.agenda(), [
    '03-03 11:00 Front shoes done',
    '05-25 08:00 Front shoes skipped',
    '06-01 08:00 Front shoes',
  ]);
  await mark(first, {done: false});
  await mark(second, {startAt: second.scheduledAt});
  await mark(third, {skipped: false});
  assert.deepEqual(await horse.list(), before);
});

test('marks made at the same moment are all kept', async () => {
  const {mark, horse} = await yard();
  await horse.add({repeatWeeks: 2});
  await Promise.all((await horse.list()).map(each => mark(each, {done: true})));
  assert.deepEqual(
    (await horse.list()).map(({done}) => done),
    Array(9).fill(true),
  );
});

test('editing a series leaves what was done, and what came before `from`', async () => {
  const {owner, mark, horse} = await yard();
  const first = await horse.add();
  await mark(first, {done: true, notes: 'Lost a shoe'});
  await owner.patch(`/events/${first.id}`, {title: 'Full set', notes: 'Studs'});
  const from = (await horse.list())[2].scheduledAt;
  const changes = {from, title: 'Trim', startAt: '2027-05-27T13:00:00Z'};
  await owner.patch(`/events/${first.id}`, {...changes, repeatWeeks: 4});
  assert.deepEqual(await horse.agenda(), [
    '03-02 09:00 Front shoes done',
    '04-13 08:00 Full set',
    '05-27 13:00 Trim',
    '06-24 13:00 Trim',
  ]);
  assert.equal((await horse.list())[0].notes, 'Lost a shoe');
  await assertRefused(
    owner.request('PATCH', `/events/${first.id}`, changes),
    409,
  );
});

test('ending a series keeps its past and its done visits', async () => {
  const {owner, mark, horse} = await yard();
  const {id} = await horse.add({repeatWeeks: 4});
  const [first, second, third] = await horse.list();
  await mark(third, {done: true});
  await owner.delete(`/events/${id}?from=${second.scheduledAt}`);
  assert.deepEqual(await horse.agenda(), [
    '03-02 09:00 Front shoes',
    '04-27 08:00 Front shoes done',
  ]);
  await owner.delete(`/events/${id}?from=${first.scheduledAt}`);
  await owner.patch(`/events/${id}`, {title: 'Trim'});
  assert.deepEqual(await horse.agenda(), ['04-27 08:00 Front shoes done']);
});

test('a late visit shifts the series only when asked, and once', async () => {
  const {owner, mark, horse} = await yard();
  const first = await horse.add();
  const shift = () =>
    owner.request('POST', `/events/${first.id}/shift`, {
      scheduledAt: first.scheduledAt,
    });
  await assertRefused(shift(), 409);
  await mark(first, {done: true, startAt: '2027-03-09T16:00:00Z'});
  assert.equal((await horse.agenda())[1], '04-13 08:00 Front shoes');
  assert.equal((await shift()).status, 200);
  await assertRefused(shift(), 409);
  assert.deepEqual(await horse.agenda(), [
    '03-09 16:00 Front shoes done',
    '04-20 08:00 Front shoes',
    '06-01 08:00 Front shoes',
  ]);
});

test('one visit serves several horses, together or each on its own', async () => {
  const {owner, mark, horses} = await yard('Bracken', 'Conker');
  const [sterling, bracken, conker] = horses;
  const visit = await sterling.add({withHorseIds: [bracken.id, conker.id]});
  assert.deepEqual(visit.withHorseIds, [bracken.id, conker.id]);

  await mark((await conker.list())[0], {skipped: true});
  const allHorses = true;
  await mark(visit, {done: true, startAt: '2027-03-05T09:00:00Z', allHorses});
  await owner.post(`/events/${visit.id}/shift`, {
    scheduledAt: visit.scheduledAt,
    allHorses,
  });
  assert.deepEqual(await bracken.agenda(), await sterling.agenda());
  assert.deepEqual((await conker.agenda()).slice(0, 2), [
    '03-02 09:00 Front shoes skipped',
    '04-13 08:00 Front shoes',
  ]);

  const [past, next] = await bracken.list();
  assert.equal(past.withHorseIds.length, 2);
  assert.deepEqual(next.withHorseIds, [sterling.id]);
  await owner.delete(`/events/${next.id}?allHorses=true`);
  assert.deepEqual(await sterling.agenda(), ['03-05 09:00 Front shoes done']);
});

test('a horse rescheduled on its own leaves the visit', async () => {
  const {owner, horses} = await yard('Bracken');
  const [sterling, bracken] = horses;
  const {id} = await sterling.add({withHorseIds: [bracken.id]});
  const noted = await owner.patch(`/events/${id}`, {notes: 'Pads'});
  assert.deepEqual(noted.withHorseIds, [bracken.id]);
  await owner.patch(`/events/${id}`, {repeatWeeks: 5});
  const [{withHorseIds, repeatWeeks, notes}] = await bracken.list();
  assert.deepEqual([withHorseIds, repeatWeeks, notes], [[], 6, '']);
});

test('a sold horse stops repeating and keeps its history', async () => {
  const {owner, horse} = await yard();
  // PostgreSQL keeps the real time, and the embedded database this file's.
  const {now} = await server.db.one(sql`select now()`);
  const daysAway = days => new Date(Number(now) + days * 864e5).toISOString();
  await horse.add({startAt: daysAway(-10), repeatWeeks: 1, done: true});
  const doneFlags = async () =>
    (await horse.list(daysAway(-30), daysAway(15))).map(({done}) => done);
  const setStatus = status => owner.patch(`/horses/${horse.id}`, {status});

  await setStatus('sold');
  assert.deepEqual(await doneFlags(), [true, false]);
  assert.equal((await owner.get('/calendars/care')).items[0].due, null);
  await assert.rejects(horse.add(), /409.*repeatWeeks/);
  await setStatus('retired');
  assert.deepEqual(await doneFlags(), [true, false, false, false]);
});

test('the Coach’s plan becomes training events', async () => {
  const {owner, horse} = await yard();
  const startAt = '2027-03-02T10:00:00.000Z';
  await server.db.transaction(db =>
    addCoachEvents(db, owner.id, horse.id, [
      {title: 'Walk', startAt, durationMin: 20, notes: '', intensity: 'light'},
    ]),
  );
  const [{kind, createdBy}] = await horse.list();
  assert.deepEqual([kind, createdBy], ['training', 'coachAi']);
});

test('a full calendar refuses one more event, for every horse of the visit', async () => {
  const {owner, horses} = await yard('Bracken');
  const [full, other] = horses;
  const past = {
    title: 'Hack',
    startAt: '2020-05-01T09:00:00.000Z',
    durationMin: 30,
  };
  await server.db.transaction(db =>
    addCoachEvents(
      db,
      owner.id,
      full.id,
      Array(CALENDAR_LIMITS.eventsPerHorse - 1).fill(past),
    ),
  );
  const last = await full.add();
  await assertRefused(
    owner.request('POST', other.path, {...FARRIER, withHorseIds: [full.id]}),
    409,
    {message: /holds 5,000 events/},
  );
  assert.deepEqual(await other.agenda(), []);

  await owner.patch(`/events/${last.id}`, {title: 'Trim'});
  await owner.delete(`/events/${last.id}`);
  await full.add();
});

test('a series with 1,000 records takes no more, and can still undo one', async () => {
  const {owner, horse, mark} = await yard();
  const {id} = await horse.add({repeatWeeks: 1, timeZone: 'UTC'});
  const week = number => ({
    id,
    scheduledAt: new Date(
      Date.parse(FARRIER.startAt) + number * 7 * 864e5,
    ).toISOString(),
  });
  const limit = CALENDAR_LIMITS.exceptionsPerEvent;
  const event = await findEvent(server.db, owner.id, id);
  const exceptions = Array.from({length: limit - 1}, (_, number) => ({
    scheduledAt: week(number).scheduledAt,
    skipped: true,
  }));
  await saveEvents(server.db, [{...event, exceptions}]);

  await mark(week(limit - 1), {skipped: true});
  await assertRefused(
    owner.request('PATCH', occurrencePath(week(limit)), {skipped: true}),
    409,
    {message: /all the records it can/},
  );
  await mark(week(0), {skipped: false});
  await mark(week(limit), {skipped: true});
});
