// Random sequences of every calendar action, on three horses that share visits.
import assert from 'node:assert/strict';
import {after, mock, test} from 'node:test';
import fc from 'fast-check';
import {
  occurrencePath,
  yardOn,
  makeFixedDatesPast,
} from '../../../testing/calendar.js';
import {startTestServer} from '../../../testing/server.js';
import {addMs} from '../../rules.js';

makeFixedDatesPast(mock);
const server = await startTestServer();
after(server.stop);

const START = '2020-03-03T09:00:00.000Z';
const RANGE = ['2019-01-01', '2024-01-01'];
const HOUR_MS = 3_600_000;

async function read(horses) {
  const all = async get => (await Promise.all(horses.map(get))).flat();
  return {
    visits: await all(horse => horse.list(...RANGE)),
    records: await all(horse => horse.records()),
  };
}

const mark = changesOf => step => [
  'PATCH',
  occurrencePath(step.visit),
  {...changesOf(step), allHorses: step.allHorses},
];
const edit = changesOf => step => [
  'PATCH',
  `/events/${step.visit.id}`,
  {
    ...changesOf(step),
    from: step.isWhole ? undefined : step.visit.scheduledAt,
    allHorses: step.allHorses,
  },
];

const MARKS = {
  tick: mark(() => ({done: true})),
  tickLate: mark(({time}) => ({done: true, startAt: time})),
  untick: mark(() => ({done: false, skipped: false})),
  skip: mark(() => ({skipped: true})),
  move: mark(({time}) => ({startAt: time})),
  note: mark(({note}) => ({notes: note})),
};
const ACTIONS = {
  ...MARKS,
  rename: edit(() => ({title: 'Trim', kind: 'vet'})),
  redate: edit(({time}) => ({startAt: time})),
  respace: edit(({weeks}) => ({repeatWeeks: weeks})),
  shift: ({visit: {id, scheduledAt}, allHorses}) => [
    'POST',
    `/events/${id}/shift`,
    {scheduledAt, allHorses},
  ],
  remove: ({visit, isWhole, allHorses}) => [
    'DELETE',
    `/events/${visit.id}?allHorses=${allHorses}&from=${isWhole ? '' : visit.scheduledAt}`,
  ],
  correct: ({visit, time}) => [
    'PATCH',
    `/records/${visit.recordId}`,
    {doneAt: time},
  ],
  erase: ({visit}) => ['DELETE', `/records/${visit.recordId}`],
};

/** Whether the step names this visit itself, so that its record or note may change or go. */
function isNamed({action, visit, allHorses, isWhole}, other) {
  const isOwn = other.id === visit.id;
  const isReached =
    isOwn || (allHorses && visit.visitId && other.visitId === visit.visitId);
  if (action in MARKS) {
    return (
      isReached &&
      other.done === visit.done &&
      other.scheduledAt === visit.scheduledAt
    );
  }
  if (['correct', 'erase'].includes(action)) {
    return other === visit;
  }
  const isOnce = isOwn && !other.repeatWeeks;
  const isRemoved =
    action === 'remove' &&
    isReached &&
    !other.done &&
    (isWhole || !other.repeatWeeks || other.scheduledAt >= visit.scheduledAt);
  return isOnce || isRemoved;
}

function assertNothingLost(step, before, now) {
  const find = ({records}, id) => records.find(record => record.id === id);
  const keepsNote = step.action in MARKS && step.action !== 'note';
  for (const visit of before.visits) {
    const mayChange = isNamed(step, visit);
    if (visit.done && !mayChange) {
      assert.deepEqual(find(now, visit.recordId), find(before, visit.recordId));
    }
    if (visit.notes && (keepsNote || !mayChange)) {
      const isSame = ({horseId, notes}) =>
        horseId === visit.horseId && notes === visit.notes;
      assert.ok(now.visits.some(isSame), `${visit.notes} is gone`);
    }
  }
  assert.deepEqual(
    now.visits
      .filter(({done}) => done)
      .map(each => [each.recordId, each.startAt, each.title, each.notes])
      .sort(),
    now.records
      .map(each => [each.id, each.doneAt, each.title, each.notes])
      .sort(),
  );
}

const steps = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'tickLate',
    'note',
    'note',
    'shift',
  ),
  horse: fc.nat(2),
  number: fc.nat(4),
  hours: fc.constantFrom(3, -48, 168, 1008, 1200),
  weeks: fc.constantFrom(3, 8, 12, null),
  allHorses: fc.boolean(),
  isWhole: fc.boolean(),
  isUndone: fc.nat(2).map(number => number === 0),
});

async function play(choices) {
  const {owner, horses} = await yardOn(server, 'Pip', 'Conker');
  const withHorseIds = horses.slice(1).map(({id}) => id);
  await horses[0].add({startAt: START, withHorseIds});
  let before = await read(horses);

  for (const [index, choice] of choices.entries()) {
    const horse = horses[choice.horse];
    const needsRecord = ['shift', 'correct', 'erase'].includes(choice.action);
    const own = before.visits.filter(({horseId}) => horseId === horse.id);
    const those = own.filter(({done}) => done || !needsRecord);
    const visit = those[choice.number % those.length];
    if (!visit) {
      await horse.add({startAt: START, done: true, repeatWeeks: choice.weeks});
      before = await read(horses);
      continue;
    }
    const time = addMs(visit.startAt, choice.hours * HOUR_MS);
    const step = {...choice, visit, time, note: `Note ${index}`};
    const {status, body} = await owner.request(...ACTIONS[step.action](step));
    assert.ok([200, 204, 409].includes(status), `${step.action}: ${status}`);
    const now = await read(horses);
    assertNothingLost(step, before, now);

    if (step.isUndone && body?.undo?.length > 0) {
      for (const {id, changes} of body.undo) {
        await owner.patch(occurrencePath({...visit, id}), changes);
      }
      assert.deepEqual(await read(horses), before);
    } else {
      before = now;
    }
  }
}

test('no record or note goes unless it was named, and Undo restores the state before', () =>
  fc.assert(
    fc.asyncProperty(fc.array(steps, {minLength: 20, maxLength: 20}), play),
    {seed: 13, numRuns: 6, endOnFailure: true},
  ));
