import assert from 'node:assert/strict';
import {after, mock, test} from 'node:test';
import {
  occurrencePath,
  yardOn,
  makeFixedDatesPast,
} from '../../../testing/calendar.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';

makeFixedDatesPast(mock);
const server = await startTestServer();
after(server.stop);

const yard = (...others) => yardOn(server, ...others);
const allHorses = true;
const PAST = '2024-03-05T09:00:00.000Z';
const nextWeek = () => new Date(Date.now() + 7 * 864e5).toISOString();
const notesOf = async horse => (await horse.list()).map(({notes}) => notes);

async function sharedVisit(fields) {
  const {horses, ...rest} = await yard('Pip');
  const [sterling, pip] = horses;
  const visit = await sterling.add({withHorseIds: [pip.id], ...fields});
  const [pips] = await pip.list(visit.startAt.slice(0, 10));
  return {...rest, sterling, pip, visit, pips};
}

test('records list newest first, in pages, and outlast their series', async () => {
  const {owner, horse, mark} = await yard();
  const {id} = await horse.add({repeatWeeks: 1, notes: 'Studs'});
  const visits = (await horse.list('2027-01-01', '2028-01-01')).slice(0, 21);
  for (const visit of visits) {
    await mark(visit, {done: true});
  }
  const page = await owner.get(`/horses/${horse.id}/records`);
  assert.deepEqual(page.items[0], {
    id: page.items[0].id,
    horseId: horse.id,
    kind: 'farrier',
    title: 'Front shoes',
    doneAt: visits[20].startAt,
    durationMin: 60,
    notes: 'Studs',
    kept: false,
    attachments: [],
    attachmentUrls: [],
    madeBy: (await owner.get(`/horses/${horse.id}`)).owner,
  });

  await owner.patch(`/events/${id}`, {title: 'Trim', repeatWeeks: 3});
  await owner.delete(`/events/${id}`);
  await assertRefused(owner.request('DELETE', `/events/${id}`), 404);
  assert.deepEqual(await horse.records(), page.items);
  const {items} = await owner.get(
    `/horses/${horse.id}/records?cursor=${page.nextCursor}`,
  );
  assert.deepEqual(
    items.map(({doneAt}) => doneAt),
    [visits[0].startAt],
  );
  const left = await horse.list('2027-01-01', '2030-01-01');
  assert.deepEqual(
    left.map(({done}) => done),
    Array(21).fill(true),
  );
});

test('correcting or deleting a record reaches that one alone', async () => {
  const {owner, sterling, pip, visit} = await sharedVisit({
    startAt: PAST,
    done: true,
  });
  const pipsRecords = await pip.records();
  const path = `/records/${visit.recordId}`;
  const due = async () => (await owner.get('/calendars/care')).items[0].due;

  await owner.patch(path, {title: 'Trim', doneAt: '2024-04-20T09:00:00Z'});
  assert.deepEqual(await sterling.agenda('2024-04-17', '2024-06-01'), [
    '04-20 09:00 Trim done',
    '05-28 08:00 Front shoes',
  ]);
  assert.equal((await due()).startAt, '2024-05-28T08:00:00.000Z');

  await owner.delete(path);
  await assertRefused(owner.request('DELETE', path), 404);
  assert.deepEqual(await sterling.records(), []);
  assert.equal((await due()).startAt, PAST);
  assert.deepEqual(await pip.records(), pipsRecords);
});

test('a done event that happened once goes with its record, and leaves the other horse’s', async () => {
  for (const pathOf of [
    visit => `/records/${visit.recordId}`,
    visit => `/events/${visit.id}?allHorses=true`,
  ]) {
    const {owner, sterling, pip, visit} = await sharedVisit({
      repeatWeeks: null,
      done: true,
    });
    await owner.delete(pathOf(visit));
    assert.deepEqual(
      [await sterling.list(), await sterling.records()],
      [[], []],
    );
    assert.deepEqual(await pip.agenda(), ['03-02 09:00 Front shoes done']);
  }
});

test('no route edits a done visit into the future', async () => {
  const {owner, horse} = await yard();
  const visit = await horse.add({startAt: PAST, repeatWeeks: null, done: true});
  for (const [path, field] of [
    [`/records/${visit.recordId}`, 'doneAt'],
    [`/events/${visit.id}`, 'startAt'],
    [occurrencePath(visit), 'startAt'],
  ]) {
    const body = {[field]: nextWeek()};
    await assertRefused(owner.request('PATCH', path, body), 400, {field});
  }
  assert.equal((await horse.records())[0].doneAt, PAST);
});

test('skips and notes follow their visit through a shift and a new interval', async () => {
  const {owner, horse, mark} = await yard();
  await horse.add();
  const year = ['2027-01-01', '2027-09-01'];
  const [first, second, third, fourth] = await horse.list(...year);
  await mark(second, {startAt: '2027-04-15T08:00:00Z'});
  await mark(third, {skipped: true});
  await mark(fourth, {notes: 'Studs'});
  await mark(first, {done: true, startAt: '2027-03-09T09:00:00Z'});
  await owner.post(`/events/${first.id}/shift`, {
    scheduledAt: first.scheduledAt,
  });
  const noted = async () =>
    (await horse.list(...year)).find(({notes}) => notes).startAt.slice(5, 10);
  assert.deepEqual((await horse.agenda()).slice(1), [
    '04-20 08:00 Front shoes',
    '06-01 08:00 Front shoes skipped',
  ]);
  assert.equal(await noted(), '07-13');

  await owner.patch(`/events/${first.id}`, {repeatWeeks: 8});
  assert.equal((await horse.agenda())[2], '06-15 08:00 Front shoes skipped');
  assert.equal(await noted(), '08-10');
});

test('a new date from a moved visit on is that visit’s too', async () => {
  const {owner, horse, mark} = await yard();
  await horse.add();
  const second = (await horse.list())[1];
  await mark(second, {startAt: '2027-04-15T08:00:00Z'});
  await owner.patch(`/events/${second.id}`, {
    from: second.scheduledAt,
    startAt: '2027-04-13T10:00:00Z',
  });
  assert.deepEqual((await horse.agenda()).slice(1), [
    '04-13 10:00 Front shoes',
    '05-25 10:00 Front shoes',
  ]);
});

test('a shared tick reaches a horse at another time that day, and keeps its note', async () => {
  const {mark, sterling, pip, visit, pips} = await sharedVisit();
  await mark(pips, {startAt: '2027-03-02T14:00:00Z', notes: 'Pads'});
  const {undo} = await mark(visit, {done: true, notes: 'Fine', allHorses});
  assert.deepEqual(
    undo.map(({horseId}) => horseId),
    [sterling.id, pip.id],
  );
  assert.equal((await pip.agenda())[0], '03-02 14:00 Front shoes done');
  assert.equal((await notesOf(pip))[0], 'Pads');
});

test('a shared tick leaves out a horse that is deceased, or seen another day', async () => {
  for (const leave of [
    ({owner, pip}) => owner.patch(`/horses/${pip.id}`, {status: 'deceased'}),
    ({mark, pips}) => mark(pips, {startAt: '2024-03-06T09:00:00Z'}),
  ]) {
    const shared = await sharedVisit({startAt: PAST});
    await leave(shared);
    await shared.mark(shared.visit, {done: true, allHorses});
    assert.deepEqual(await shared.pip.records(), []);
  }
});

test('taking back a shared mark leaves a horse that was marked separately', async () => {
  for (const state of ['done', 'skipped']) {
    const {mark, pip, visit, pips} = await sharedVisit();
    await mark(pips, {[state]: true});
    await mark(visit, {[state]: true, allHorses});
    await mark(visit, {[state]: false, allHorses});
    assert.equal((await pip.list())[0][state], true);
  }
});
