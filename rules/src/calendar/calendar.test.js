import assert from 'node:assert/strict';
import {test} from 'node:test';
import {tzOffset} from '@date-fns/tz';
import fc from 'fast-check';
import {
  changeOccurrence,
  dueOccurrence,
  editEvent,
  endSeries,
  eventSpan,
  inTimeOrder,
  occurrencesBetween,
  scheduledTimes,
  shiftAfter,
  splitSeries,
} from './index.js';

const DAY_MS = 86_400_000;
const offsetAt = (zone, ms) => tzOffset(zone, new Date(ms)) * 60_000;
const iso = time => new Date(time).toISOString();
const check = property => fc.assert(property, {seed: 7, numRuns: 150});

const series = fields => ({
  id: '1',
  kind: 'farrier',
  title: 'Front shoes',
  notes: '',
  durationMin: 60,
  startAt: iso('2027-03-02T09:00Z'),
  timeZone: 'Europe/London',
  repeatWeeks: 6,
  repeatUntil: null,
  exceptions: [],
  ...fields,
});

const between = (event, from = '2020', to = '2034') =>
  occurrencesBetween(event, iso(from), iso(to), offsetAt).sort(inTimeOrder);
const firstTimes = (event, count) =>
  between(event)
    .slice(0, count)
    .map(({startAt}) => startAt.slice(0, 16));
const change = (event, scheduledAt, changes) =>
  changeOccurrence(event, iso(scheduledAt), changes, offsetAt);

const instants = fc
  .integer({min: 0, max: 3 * 365 * 48})
  .map(halfHours => iso(Date.UTC(2026, 0) + halfHours * 1_800_000));
const schedules = fc.record({
  startAt: instants,
  repeatWeeks: fc.integer({min: 1, max: 52}),
  timeZone: fc.constantFrom(
    'Europe/London',
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kolkata',
    'Pacific/Auckland',
  ),
});

test('09:00 in London stays 09:00 when the clocks go forward', () => {
  assert.deepEqual(firstTimes(series(), 3), [
    '2027-03-02T09:00',
    '2027-04-13T08:00',
    '2027-05-25T08:00',
  ]);
});

test('a time that the clocks skip moves with them, and a repeated one is the first', () => {
  const weekly = startAt => series({startAt: iso(startAt), repeatWeeks: 1});
  assert.deepEqual(firstTimes(weekly('2027-03-21T01:30Z'), 3), [
    '2027-03-21T01:30',
    '2027-03-28T01:30',
    '2027-04-04T00:30',
  ]);
  assert.deepEqual(firstTimes(weekly('2027-10-24T00:30Z'), 3), [
    '2027-10-24T00:30',
    '2027-10-31T00:30',
    '2027-11-07T01:30',
  ]);
});

test('repeats are whole weeks apart on the zone’s own clocks', () => {
  check(
    fc.property(schedules, schedule => {
      const {timeZone, repeatWeeks, startAt} = schedule;
      const clock = new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      const wall = time => Date.parse(`${clock.format(new Date(time))}Z`);
      between(series(schedule), startAt, '2031').forEach((each, index) => {
        const expected = wall(startAt) + index * repeatWeeks * 7 * DAY_MS;
        const jump =
          wall(each.startAt) -
          wall(Date.parse(each.startAt) - 7_200_000) -
          7_200_000;
        assert.ok(
          [0, Math.max(jump, 0)].includes(wall(each.startAt) - expected),
        );
      });
    }),
  );
});

test('two ranges that meet hold exactly what their union holds', () => {
  check(
    fc.property(schedules, instants, fc.nat(5), (schedule, cut, index) => {
      const event = series(schedule);
      const whole = between(event, '2026', '2030');
      for (const at of [cut, whole[index]?.startAt ?? cut]) {
        assert.deepEqual(
          [...between(event, '2026', at), ...between(event, at, '2030')],
          whole,
        );
      }
    }),
  );
});

function nth(event, index) {
  for (const time of scheduledTimes(event, event.startAt, offsetAt)) {
    if (index-- === 0) {
      return time;
    }
  }
}

test('undoing done, moved or skipped leaves the series as it was', () => {
  check(
    fc.property(schedules, fc.nat(4), instants, (schedule, index, startAt) => {
      const event = series(schedule);
      const at = nth(event, index);
      for (const [changes, undo] of [
        [{done: true, startAt}, {done: false}],
        [{skipped: true}, {skipped: false}],
        [{startAt}, {startAt: at}],
      ]) {
        assert.deepEqual(change(change(event, at, changes), at, undo), event);
      }
    }),
  );
});

test('no edit, split or ending alters what was done', () => {
  const visits = fc.array(fc.tuple(fc.nat(6), instants), {maxLength: 5});
  const edits = fc.record(
    {
      title: fc.constantFrom('Trim', 'Full set'),
      kind: fc.constant('vet'),
      notes: fc.constant('New farrier'),
      durationMin: fc.constant(20),
      startAt: instants,
      repeatWeeks: fc.integer({min: 1, max: 52}),
    },
    {requiredKeys: []},
  );
  const record = (...events) =>
    events
      .flatMap(event => between(event))
      .filter(({done}) => done)
      .map(each =>
        ['startAt', 'kind', 'title', 'notes', 'durationMin']
          .map(field => each[field])
          .join(),
      )
      .sort();

  check(
    fc.property(
      schedules,
      visits,
      fc.array(edits, {maxLength: 3}),
      fc.nat(6),
      (schedule, done, changes, index) => {
        const event = done.reduce(
          (each, [visit, startAt]) =>
            change(each, nth(each, visit), {done: true, startAt}),
          series(schedule),
        );
        const {earlier, later} = splitSeries(event, nth(event, index));
        const edited = changes.reduce(
          (each, edit) => editEvent(each, edit, offsetAt),
          later,
        );
        const once = editEvent(edited, {repeatWeeks: null}, offsetAt);
        const ended = endSeries(event, nth(event, index));

        assert.deepEqual(record(earlier, edited), record(event));
        assert.deepEqual(record(earlier, once), record(event));
        assert.deepEqual(record(ended), record(event));
        const names = between(edited).map(each => each.scheduledAt);
        assert.equal(new Set(names).size, names.length);
        const {firstAt, lastAt} = eventSpan(ended);
        assert.ok(
          between(ended).every(
            ({startAt}) => startAt >= firstAt && startAt <= lastAt,
          ),
        );
      },
    ),
  );
});

test('a visit that was done is not asked for again when the series moves', () => {
  const event = change(series(), '2027-03-02T09:00Z', {done: true});
  const moved = editEvent(event, {startAt: iso('2027-03-03T10:00Z')}, offsetAt);
  assert.deepEqual(firstTimes(moved, 2), [
    '2027-03-02T09:00',
    '2027-04-14T09:00',
  ]);
});

test('a skip follows its visit to another time or day', () => {
  const event = change(series(), '2027-04-13T08:00Z', {skipped: true});
  const skipsAfter = startAt =>
    between(editEvent(event, {startAt: iso(startAt)}, offsetAt))
      .filter(({skipped}) => skipped)
      .map(each => each.startAt);
  assert.deepEqual(skipsAfter('2027-03-02T14:00Z'), [iso('2027-04-13T13:00Z')]);
  assert.deepEqual(skipsAfter('2027-03-04T09:00Z'), [iso('2027-04-15T08:00Z')]);
});

test('the visit due is the first open one since the last that took place', () => {
  const due = event => dueOccurrence(event, offsetAt)?.startAt.slice(0, 10);
  const first = '2027-03-02T09:00Z';
  assert.equal(due(series()), '2027-03-02');
  assert.equal(due(change(series(), first, {skipped: true})), '2027-04-13');
  assert.equal(
    due(change(series(), first, {startAt: iso('2027-02-20')})),
    '2027-02-20',
  );
  assert.equal(
    due(change(series(), '2027-04-13T08:00Z', {done: true})),
    '2027-05-25',
  );
  assert.equal(due(series({kind: 'training'})), undefined);
  assert.equal(
    due(change(series({repeatWeeks: null}), first, {done: true})),
    undefined,
  );
});

test('a shift counts a full interval from the late day, at the usual time', () => {
  const at = iso('2027-03-02T09:00Z');
  const doneOn = startAt =>
    change(series(), at, {done: true, startAt: iso(startAt)});
  assert.deepEqual(shiftAfter(doneOn('2027-03-09T16:30Z'), at, offsetAt), {
    from: iso('2027-04-13T08:00Z'),
    insteadOf: iso('2027-04-13T08:00Z'),
    startAt: iso('2027-04-20T08:00Z'),
  });
  assert.deepEqual(shiftAfter(doneOn('2027-04-20T16:30Z'), at, offsetAt), {
    from: iso('2027-04-13T08:00Z'),
    insteadOf: iso('2027-05-25T08:00Z'),
    startAt: iso('2027-06-01T08:00Z'),
  });
  assert.equal(
    shiftAfter(doneOn('2027-03-02T17:00Z'), at, offsetAt),
    undefined,
  );
});
