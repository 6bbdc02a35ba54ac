import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {occurrencePath, yardOn} from '../../../testing/calendar.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {share} from '../../../testing/sharers.js';

const server = await startTestServer();
after(server.stop);

const FIRST = '2024-01-09T09:00:00.000Z';
const DONE_AT = '2024-01-09T10:00:00.000Z';

async function visitFor(fields, ...others) {
  const {owner, horse, horses, mark} = await yardOn(server, ...others);
  const withHorseIds = horses.slice(1).map(({id}) => id);
  const visit = await horse.add({startAt: FIRST, withHorseIds, ...fields});
  const firsts = await Promise.all(
    horses.map(async each => (await each.list(FIRST, '2024-01-10'))[0]),
  );
  const body = {
    ...visit,
    events: firsts.map(({id, horseId}) => ({horseId, eventId: id})),
    doneAt: DONE_AT,
  };
  const send = (more, key = randomUUID()) =>
    owner.request(
      'POST',
      '/ticks',
      {...body, ...more},
      {'Idempotency-Key': key},
    );
  const horseIds = horses.map(({id}) => id).join();
  return {
    owner,
    horse,
    horses,
    mark,
    visit,
    send,
    tick: async (...args) => assert.equal((await send(...args)).status, 201),
    untick: key => owner.delete(`/ticks?key=${key}&horseIds=${horseIds}`),
    agenda: () => horse.agenda('2024-01-01', '2024-03-01'),
  };
}

const notesOf = async horse => (await horse.records()).map(({notes}) => notes);
const DONE = '01-09 10:00 Front shoes done';
const NEXT = '02-20 09:00 Front shoes';

const CHANGES = {
  unchanged: [() => {}, [DONE, NEXT]],
  skipped: [({mark, visit}) => mark(visit, {skipped: true}), [DONE, NEXT]],
  'shifted by two days': [
    ({owner, visit}) =>
      owner.patch(`/events/${visit.id}`, {startAt: '2024-01-11T09:00:00Z'}),
    [DONE, '02-22 09:00 Front shoes'],
  ],
  'put off for a month': [
    ({owner, visit}) =>
      owner.patch(`/events/${visit.id}`, {startAt: '2024-02-09T09:00:00Z'}),
    [DONE, '02-09 09:00 Front shoes'],
  ],
  'cut off from its series': [
    ({owner, visit}) =>
      owner.patch(`/events/${visit.id}`, {
        from: '2024-02-20T09:00:00Z',
        title: 'Full set',
      }),
    [DONE, '02-20 09:00 Full set'],
  ],
  deleted: [({owner, visit}) => owner.delete(`/events/${visit.id}`), [DONE]],
};

for (const [name, [change, expected]] of Object.entries(CHANGES)) {
  test(`two ticks of a visit since ${name} make one record with both notes`, async () => {
    const yard = await visitFor();
    await change(yard);
    await yard.tick({note: 'Lost a shoe'});
    await yard.tick({note: 'Paid £80', doneAt: '2024-01-10T10:00:00Z'});
    await yard.tick({note: 'Lost a shoe'});
    assert.deepEqual(await yard.agenda(), expected);
    assert.deepEqual(await notesOf(yard.horse), ['Lost a shoe\n\nPaid £80']);
  });

  if (name !== 'skipped') {
    test(`taking back the tick of a visit since ${name} leaves the plan as it was`, async () => {
      const yard = await visitFor();
      await change(yard);
      const before = await yard.agenda();
      await yard.tick({}, 'one');
      await yard.untick('one');
      await yard.untick('one');
      assert.deepEqual(await yard.agenda(), before);
      assert.deepEqual(await yard.horse.records(), []);
    });
  }
}

test('a tick joins a record whose series was deleted after it was made', async () => {
  const {owner, horse, visit, mark, tick} = await visitFor();
  await mark(visit, {done: true, notes: 'Thrush'});
  await owner.delete(`/events/${visit.id}`);
  await tick({note: 'Paid'});
  assert.deepEqual(await notesOf(horse), ['Thrush\n\nPaid']);
});

test('ticks that arrive together make one record for each horse that is left', async () => {
  const {owner, horses, tick} = await visitFor({}, 'Pip', 'Conker');
  await owner.delete(`/horses/${horses[2].id}`);
  await Promise.all([tick({note: 'A'}), tick({note: 'B'})]);
  for (const horse of horses.slice(0, 2)) {
    const notes = await notesOf(horse);
    assert.deepEqual(notes.join().split('\n\n').sort(), ['A', 'B']);
  }
});

test('taking back a second tick, or one still on its way, removes and makes nothing', async () => {
  const {horse, send, tick, untick} = await visitFor();
  await untick('late');
  await assertRefused(send({}, 'late'), 404);
  assert.deepEqual(await horse.records(), []);

  await tick({}, 'first');
  await tick({}, 'second');
  await untick('second');
  assert.equal((await horse.records()).length, 1);
});

test('taking back a tick of a visit that was skipped meanwhile leaves it skipped', async () => {
  const {owner, horses, mark, visit, tick, untick} = await visitFor({}, 'Pip');
  await mark(visit, {skipped: true, allHorses: true});
  const plans = async () =>
    (
      await owner.get(`/calendars?horseIds=${horses.map(({id}) => id)}`)
    ).items.map(({events}) => events);
  const before = await plans();
  await tick({}, 'late');
  await untick('late');
  assert.deepEqual(await plans(), before);
});

test('taking back a tick leaves the record that another keeper has ticked too', async () => {
  const {owner, horse, visit, tick, untick} = await visitFor();
  const sharer = await server.signUp();
  await share(owner, sharer, horse);
  await tick({}, 'first');
  await sharer.post('/ticks', {
    ...visit,
    events: [{horseId: horse.id, eventId: visit.id}],
    doneAt: DONE_AT,
    note: 'I held him',
  });
  await untick('first');
  assert.deepEqual(await notesOf(horse), ['I held him']);
});

test('a note on another’s record stays its author’s until it is reworded or she is deleted', async () => {
  const {owner, horse, visit, tick} = await visitFor();
  const sharer = await server.signUp();
  await share(owner, sharer, horse);
  await tick({note: 'Shod'});
  await sharer.post('/ticks', {
    ...visit,
    events: [{horseId: horse.id, eventId: visit.id}],
    doneAt: DONE_AT,
    note: 'I held him\n\nHe was good',
  });
  const read = async () => (await horse.list(FIRST, '2024-01-10'))[0];
  const {recordId, addedNotes} = await read();
  assert.deepEqual(
    addedNotes,
    [1, 2].map(paragraph => ({paragraph, authorId: sharer.id})),
  );
  await owner.patch(`/records/${recordId}`, {
    notes: 'I held him\n\nHe was bad',
  });
  await sharer.delete('/users/me');
  assert.deepEqual((await read()).addedNotes, [{paragraph: 0, authorId: null}]);
});

test('marking a coming visit done dates it now, and a future date is refused', async () => {
  const {owner, horse, mark} = await yardOn(server);
  const visit = await horse.add({startAt: '2099-01-06T09:00:00Z'});
  await assertRefused(
    owner.request('PATCH', occurrencePath(visit), {
      done: true,
      startAt: visit.startAt,
    }),
    400,
    {field: 'startAt'},
  );
  const {startAt, undo} = await mark(visit, {done: true});
  assert.ok(Math.abs(Date.parse(startAt) - Date.now()) < 60_000);
  assert.equal((await mark(visit, undo[0].changes)).startAt, visit.startAt);
});

test('a tick from a clock that is ahead is dated now', async () => {
  const {horse, tick} = await visitFor();
  await tick({doneAt: '2099-01-01T00:00:00Z'});
  const [{doneAt}] = await horse.records();
  assert.ok(Math.abs(Date.parse(doneAt) - Date.now()) < 60_000);
});

test('a visit’s notes stop growing at their limit', async () => {
  const {horse, send, tick} = await visitFor();
  for (const letter of 'abcd') {
    await tick({note: letter.repeat(2000)});
  }
  await assertRefused(send({note: 'e'.repeat(2000)}), 409);
  assert.equal((await notesOf(horse))[0].length, 8006);
});

test('a tick leaves out a companion that had died by then', async () => {
  const {owner, horses, tick} = await visitFor({}, 'Pip');
  await owner.patch(`/horses/${horses[1].id}`, {status: 'deceased'});
  const counts = () =>
    Promise.all(horses.map(async each => (await each.records()).length));

  await tick();
  assert.deepEqual(await counts(), [1, 1]);
  await tick({
    scheduledAt: '2024-02-20T09:00:00.000Z',
    doneAt: new Date(Date.now() + 60_000).toISOString(),
  });
  assert.deepEqual(await counts(), [2, 1]);
});
