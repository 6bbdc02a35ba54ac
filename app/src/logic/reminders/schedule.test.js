import fc from 'fast-check';
import {MOST_PENDING, REMINDER_KINDS, reminderSchedule} from './schedule';

/** A time on the phone's own clock, in March 2027. Days run on into later months. */
const march = (day, hour = 0, minute = 0) =>
  new Date(2027, 2, day, hour, minute).getTime();
const iso = time => new Date(time).toISOString();
const NOW = march(1, 12);

let lastId = 0;
const event = (kind, start, fields) => ({
  id: String(++lastId),
  kind,
  title: kind,
  startAt: iso(start),
  timeZone: 'UTC',
  repeatWeeks: null,
  exceptions: [],
  ...fields,
});
const horse = (...events) => ({events, zones: {}});
const lesson = (start, status = 'open') => ({
  id: String(++lastId),
  startAt: iso(start),
  status,
});

const times = (diary, options) =>
  reminderSchedule({calendars: [], ...diary}, {now: NOW, ...options}).map(
    ({kind, at}) => [kind, at],
  );

const ONE_OF_EACH = {
  calendars: [
    horse(
      event('training', march(2, 7, 30)),
      event('vet', march(10, 12), {
        repeatWeeks: 52,
        repeatUntil: iso(march(99)),
      }),
    ),
  ],
  classes: [lesson(march(5, 18))],
};

test('each kind comes at its own time', () => {
  expect(times(ONE_OF_EACH)).toEqual([
    ['training', march(2, 6, 30)],
    ['yearly', march(3, 9)],
    ['class', march(5, 17)],
    ['visit', march(9, 18)],
    ['overdue', march(11, 9)],
  ]);
});

test.each(REMINDER_KINDS)('%s can be switched off alone', kind => {
  expect(times(ONE_OF_EACH, {off: [kind]})).toEqual(
    times(ONE_OF_EACH).filter(([each]) => each !== kind),
  );
});

test('the evening before is 18:00 also when the clocks change that night', () => {
  const days = [14, 28];
  const calendars = days.map(day => horse(event('farrier', march(day, 9))));
  expect(times({calendars}, {off: ['overdue']})).toEqual(
    days.map(day => ['visit', march(day - 1, 18)]),
  );
});

test('what is done, skipped or cancelled has none, and a moved visit takes its own along', () => {
  const marked = mark =>
    event('vet', march(4, 10), {
      exceptions: [{scheduledAt: iso(march(4, 10)), ...mark}],
    });
  const calendar = horse(
    marked({doneAt: iso(march(1, 9))}),
    marked({skipped: true}),
    marked({movedTo: iso(march(8, 10))}),
  );
  const classes = [lesson(march(5, 18), 'cancelled')];
  expect(times({calendars: [calendar], classes})).toEqual([
    ['visit', march(7, 18)],
    ['overdue', march(9, 9)],
  ]);
});

test('a series is overdue once, however many of its dates pass', () => {
  const calendars = [horse(event('farrier', march(3, 12), {repeatWeeks: 6}))];
  const overdueAfter = now =>
    times({calendars}, {now}).filter(([kind]) => kind === 'overdue');
  expect(overdueAfter(NOW)).toEqual([['overdue', march(4, 9)]]);
  expect(overdueAfter(march(4, 9))).toEqual([]);
});

test('a shared visit is one reminder, and so are many separate visits on one day', () => {
  const sizes = fields =>
    reminderSchedule(
      {
        calendars: [1, 2, 3, 4].map(() =>
          horse(event('vet', march(3, 9), fields)),
        ),
      },
      {now: NOW, off: ['overdue']},
    ).map(({entries}) => entries.map(entry => entry.occurrences.length));
  expect(sizes({visitId: 'shared'})).toEqual([[4]]);
  expect(sizes()).toEqual([[1, 1, 1, 1]]);
});

test('any diary gives its soonest reminders, within the limit, and says when there are more', () => {
  const series = fc.record({
    minute: fc.integer({min: -50_000, max: 200_000}),
    weeks: fc.constantFrom(null, 1, 6, 52),
  });
  const diaries = fc.uniqueArray(series, {
    maxLength: 90,
    size: 'max',
    selector: ({minute}) => ((minute % 10_080) + 10_080) % 10_080,
  });
  fc.assert(
    fc.property(diaries, all => {
      const events = all.map(({minute, weeks}) =>
        event('training', NOW + minute * 60_000, {repeatWeeks: weeks}),
      );
      const expected = events
        .flatMap(({startAt, repeatWeeks}) =>
          Array.from(
            {length: repeatWeeks ? 70 : 1},
            (_, n) => Date.parse(startAt) + n * repeatWeeks * 7 * 864e5 - 36e5,
          ),
        )
        .filter(at => at > NOW && at < march(401, 12))
        .sort((a, b) => a - b);
      const schedule = times({calendars: [horse(...events)]});
      expect(schedule.map(([, at]) => at)).toEqual(
        expected.slice(0, MOST_PENDING),
      );
      expect(schedule.at(-1)?.[0] === 'more').toBe(
        expected.length > MOST_PENDING,
      );
    }),
    {seed: 17, numRuns: 40},
  );
});
