export const MAX_PLAN_SESSIONS = 14;

/** Day 1 is tomorrow, so the last session is under four weeks away. */
export const LAST_PLAN_DAY = 27;

export const INTENSITIES = ['light', 'moderate', 'hard'];

export const MIN_SESSION_MINUTES = 10;

export const MAX_SESSION_MINUTES = {light: 30, moderate: 60, hard: 90};

// A coach chooses among these, so it can never call a gallop light work.
export const ACTIVITIES = {
  walk: {
    intensity: 'light',
    title: 'Walk in hand',
    notes: 'Level ground and an easy pace. Stop at any sign of tiredness.',
  },
  groundwork: {
    intensity: 'light',
    title: 'Groundwork',
    notes: 'Halts, turns and backing up at a walk, with breaks.',
  },
  hack: {
    intensity: 'moderate',
    title: 'Steady hack',
    notes: 'Mostly walk, with short trots where the going is good.',
  },
  flatwork: {
    intensity: 'moderate',
    title: 'Flatwork',
    notes: 'Ten minutes of walk first, then transitions on both reins.',
  },
  poles: {
    intensity: 'moderate',
    title: 'Pole work',
    notes: 'Walk and trot poles, for rhythm and straightness.',
  },
  hills: {
    intensity: 'hard',
    title: 'Hill work',
    notes: 'Trot up and walk down. Let the breathing settle between climbs.',
  },
  jumping: {
    intensity: 'hard',
    title: 'Jumping',
    notes: 'Warm up fully, keep the fences small and finish on a good one.',
  },
  intervals: {
    intensity: 'hard',
    title: 'Canter intervals',
    notes: 'Short canters with walk between them, then a long cool-down.',
  },
};

const ageWithin = (age, from, to) => age !== null && age >= from && age <= to;

// The first that applies. Scores are on the Henneke scale, 1 to 9.
const WORK_LIMITS = [
  ['light', 'returning', ({fitness}) => fitness === 'returning'],
  ['light', 'unscored', ({conditionScore}) => !conditionScore],
  ['light', 'thin', ({conditionScore}) => conditionScore <= 3],
  ['light', 'retired', ({status}) => status !== 'active'],
  ['light', 'young', ({age}) => ageWithin(age, -Infinity, 2)],
  ['moderate', 'lean', ({conditionScore}) => conditionScore === 4],
  ['moderate', 'heavy', ({conditionScore}) => conditionScore >= 8],
  ['moderate', 'growing', ({age}) => ageWithin(age, 3, 4)],
  ['moderate', 'veteran', ({age}) => ageWithin(age, 20, Infinity)],
];

/** The hardest work that a horse may be given, and why. `age` may be null. */
export function workLimit(horse) {
  const [intensity = 'hard', reason = null] =
    WORK_LIMITS.find(([, , applies]) => applies(horse)) ?? [];
  return {intensity, reason};
}

export const isWithin = (intensity, limit) =>
  INTENSITIES.indexOf(intensity) <= INTENSITIES.indexOf(limit);

export const activitiesWithin = limit =>
  Object.keys(ACTIVITIES).filter(name =>
    isWithin(ACTIVITIES[name].intensity, limit),
  );

const PLAN_DAYS = Array.from({length: LAST_PLAN_DAY}, (_, index) => index + 1);

// Six days when any weekday will do.
const FEWEST_OPEN_SHARE = 0.2;

/** Monday is 1 and Sunday 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const USUAL_SESSION_TIME = '10:00';

/** The days of a plan that fall on these weekdays, when today is `weekdayToday`. */
export const planDaysOn = (weekdays, weekdayToday) =>
  PLAN_DAYS.filter(day => weekdays.includes((weekdayToday + day) % 7 || 7));

/**
 * Those of the `wanted` days on which a plan may put work, given the calendar's
 * `{day, kind}`s. When too few are free the plan is `crowded`: it then shares
 * days with the training already booked, and saving it reports the clashes.
 */
export function openDays(calendar, limit, wanted = PLAN_DAYS) {
  const restDays = limit === 'light' ? 1 : 0;
  const clearOf = entries =>
    wanted.filter(day =>
      entries.every(
        entry =>
          Math.abs(entry.day - day) >
          (entry.kind === 'training' ? restDays : 0),
      ),
    );
  const free = clearOf(calendar);
  if (free.length >= wanted.length * FEWEST_OPEN_SHARE) {
    return {days: free, crowded: false};
  }
  const withoutVisits = clearOf(
    calendar.filter(entry => entry.kind !== 'training'),
  );
  return {
    days: withoutVisits.length > 0 ? withoutVisits : wanted,
    crowded: true,
  };
}

/**
 * What is left of `{day, activity, durationMin}`s once the rules are applied:
 * open days only, one session a day, and a day's rest after hard work or, for a
 * horse in light work, after any.
 */
export function fitPlan(sessions, limit, days) {
  const allowed = activitiesWithin(limit);
  const plan = [];
  let nextDay = 1;
  for (const session of [...sessions].sort((a, b) => a.day - b.day)) {
    const {day, activity, durationMin} = session;
    if (day >= nextDay && days.includes(day) && allowed.includes(activity)) {
      const work = ACTIVITIES[activity];
      plan.push({
        ...work,
        day,
        durationMin: Math.min(durationMin, MAX_SESSION_MINUTES[work.intensity]),
      });
      nextDay = day + (limit === 'light' || work.intensity === 'hard' ? 2 : 1);
    }
  }
  return plan.slice(0, MAX_PLAN_SESSIONS);
}
