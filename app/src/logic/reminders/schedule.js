import {isOpen, visitEntries} from '@equestrian/rules';
import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {dueCare, entriesIn} from '../calendar/agenda';

export const REMINDER_KINDS = [
  'visit',
  'yearly',
  'overdue',
  'training',
  'class',
];

/** iOS keeps this many pending notifications for an app, and drops the rest. */
export const MOST_PENDING = 64;

const HOUR_MS = 3_600_000;
const MORNING = 9;
const EVENING = 18;
const WEEKS_IN_YEAR = 52;
const LONGEST_NOTICE_DAYS = 8;
const MOST_AT_ONCE = 3;
// A large yard fills the schedule within days, and need not work out its year.
const DAYS_TO_TRY = [2, 30, 400];

const atHour = (time, days, hour) =>
  addDays(Date.parse(time), days).setHours(hour, 0, 0, 0);

function remindersOf(entry) {
  const {kind, startAt, lesson, occurrences} = entry;
  if (lesson ? lesson.status === 'cancelled' : !isOpen(occurrences[0])) {
    return [];
  }
  if (kind === 'class' || kind === 'training') {
    return {kind, at: Date.parse(startAt) - HOUR_MS, entry};
  }
  const eveningBefore = {
    kind: 'visit',
    at: atHour(startAt, -1, EVENING),
    entry,
  };
  return occurrences[0].repeatWeeks === WEEKS_IN_YEAR
    ? [{kind: 'yearly', at: atHour(startAt, -7, MORNING), entry}, eveningBefore]
    : eveningBefore;
}

// A series has one due visit until that is settled, so it is overdue only once.
const overdueReminders = calendars =>
  visitEntries(calendars.flatMap(dueCare)).map(entry => ({
    kind: 'overdue',
    at: atHour(entry.startAt, 1, MORNING),
    entry,
  }));

// By whole days, so that a return to the app finds today's dates worked out.
function entriesAhead(diary, now, days) {
  const today = startOfDay(now);
  return entriesIn(
    diary,
    today,
    addDays(today, days + 1 + LONGEST_NOTICE_DAYS),
  );
}

/** Works out and remembers what `reminderSchedule` will first ask of these calendars. */
export function prepareSchedule(calendars, now) {
  calendars.forEach(dueCare);
  entriesAhead({calendars}, now, DAYS_TO_TRY[0]);
}

/** Many of one kind at one moment become a single reminder. */
function gathered(reminders) {
  const moments = new Map();
  for (const {kind, at, entry} of reminders) {
    const name = `${kind} ${at}`;
    if (!moments.has(name)) {
      moments.set(name, {kind, at, entries: []});
    }
    moments.get(name).entries.push(entry);
  }
  return [...moments.values()].flatMap(moment =>
    moment.entries.length > MOST_AT_ONCE
      ? moment
      : moment.entries.map(entry => ({...moment, entries: [entry]})),
  );
}

/**
 * The reminders that follow `now`, soonest first, each `{kind, at, entries}` with
 * entries of the diary. Days and hours are the phone's. When there are too many,
 * the last is of kind `more`, which asks for the app to be opened.
 */
export function reminderSchedule({calendars, classes}, {now, off = []}) {
  const overdue = overdueReminders(calendars);
  let reminders;
  for (const days of DAYS_TO_TRY) {
    const until = addDays(now, days).getTime();
    reminders = gathered(
      entriesAhead({calendars, classes}, now, days)
        .flatMap(remindersOf)
        .concat(overdue)
        .filter(({kind, at}) => at > now && at < until && !off.includes(kind)),
    ).sort((a, b) => a.at - b.at);
    if (reminders.length > MOST_PENDING) {
      const [{at}] = reminders.splice(MOST_PENDING - 1);
      return [...reminders, {kind: 'more', at, entries: []}];
    }
  }
  return reminders;
}
