import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  ACTIVITIES,
  INTENSITIES,
  dailyLimitResetsAt,
  fitPlan,
  openDays,
  planDaysOn,
  soundsUrgent,
  workLimit,
} from './index.js';

const check = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 1, numRuns: 300});

const anyDay = fc.integer({min: -5, max: 40});
const anyLimit = fc.constantFrom(...INTENSITIES);
const anyCalendar = fc.array(
  fc.record({day: anyDay, kind: fc.constantFrom('training', 'vet', 'farrier')}),
  {maxLength: 120, size: 'max'},
);
const anySessions = fc.array(
  fc.record({
    day: anyDay,
    activity: fc.constantFrom(
      ...Object.keys(ACTIVITIES),
      'gallop',
      'constructor',
    ),
    durationMin: fc.integer({min: 10, max: 600}),
  }),
  {maxLength: 80, size: 'max'},
);

test('whatever is proposed, a plan keeps every limit', () =>
  check(anySessions, anyLimit, anyCalendar, (sessions, limit, calendar) => {
    const plan = fitPlan(sessions, limit, openDays(calendar, limit).days);
    assert.ok(plan.length <= 14);
    plan.forEach(({day, intensity, durationMin}, index) => {
      const gap = day - (plan[index - 1]?.day ?? -Infinity);
      assert.ok(day >= 1 && day < 28 && gap >= 1);
      assert.ok(INTENSITIES.indexOf(intensity) <= INTENSITIES.indexOf(limit));
      assert.ok(limit !== 'light' || (durationMin <= 30 && gap >= 2));
      assert.ok(plan[index - 1]?.intensity !== 'hard' || gap >= 2);
    });
  }));

test('some day is always open, and is free unless the calendar is crowded', () =>
  check(anyCalendar, anyLimit, (calendar, limit) => {
    const {days, crowded} = openDays(calendar, limit);
    assert.ok(days.length > 0);
    assert.ok(crowded || calendar.every(({day}) => !days.includes(day)));
  }));

test('light work is for the thin, unscored, retired and under three', () =>
  check(
    fc.record({
      conditionScore: fc.option(fc.integer({min: 1, max: 9})),
      age: fc.option(fc.nat(35)),
      status: fc.constantFrom('active', 'retired'),
    }),
    horse =>
      (workLimit(horse).intensity === 'light') ===
      ((horse.conditionScore ?? 0) <= 3 ||
        (horse.age ?? 3) < 3 ||
        horse.status === 'retired'),
  ));

test('the daily limit resets at the next midnight UTC', () =>
  check(fc.integer({min: 0, max: 2 ** 42}), now => {
    const reset = dailyLimitResetsAt(now);
    return (
      reset > now &&
      reset - now <= 86_400_000 &&
      reset.toISOString().endsWith('T00:00:00.000Z')
    );
  }));

test('signs of an emergency are caught as owners write them', () => {
  for (const message of [
    'I think she has COLIC!',
    'he’s colicky',
    'She keeps rolling and kicking at her belly',
    'He can’t get up',
    'my horse cannot stand',
    'won’t put weight on his near fore',
    'non-weight-bearing behind',
    'The cut is bleeding heavily',
    'There is a nail in her front hoof',
    'food coming out of his nose',
    'She is struggling to breathe',
    'He ate some yew',
    'The foal isn’t nursing',
    'He hasn’t passed any droppings',
    'Emergency! Help',
    'he is bleeding profusely',
    'She refuses to get up',
    'I think he fractured his pastern',
    'Her temperature is 40.5°C',
    'He’s cast in his stable',
  ]) {
    assert.ok(soundsUrgent(message), message);
  }
  for (const message of [
    'How much hay should I feed?',
    'He won’t stand for the farrier',
    'She can’t stand still',
    'He is not putting weight on',
    'A bucolic hack',
    'She was broken in at four',
    'When is the tetanus booster due?',
    'Her temperature is 37.8',
  ]) {
    assert.ok(!soundsUrgent(message), message);
  }
});

test('a plan keeps to the chosen weekdays, however full the calendar', () =>
  check(
    anyCalendar,
    anyLimit,
    fc.integer({min: 1, max: 7}),
    (calendar, limit, today) => {
      const {days} = openDays(calendar, limit, planDaysOn([7], today));
      return days.length > 0 && days.every(day => (today + day) % 7 === 0);
    },
  ));
