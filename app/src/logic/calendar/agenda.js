// What the screens ask of a saved calendar. Days are the phone's own.
import {
  dueOccurrence,
  entriesAmong,
  eventSpan,
  inTimeOrder,
  isScheduledAt,
  nextOpenOccurrence,
  occurrenceAt,
  occurrencesBetween,
  occurrencesOfCalendar,
  offsetFrom,
} from '@equestrian/rules';

const iso = time => new Date(time).toISOString();

// A calendar that is about to be refreshed may lack an event's zone.
const UTC = [[0, 0]];

export const offsetsOf =
  ({zones}) =>
  (timeZone, ms) =>
    offsetFrom(zones[timeZone] ?? UTC, ms);

const collect = (calendar, find) =>
  calendar.events
    .flatMap(event => find(event, offsetsOf(calendar)) ?? [])
    .sort(inTimeOrder);

// A calendar is replaced, never changed, so what is worked out from one holds.
// One tick then costs one horse's work, and not the yard's.
const knownRanges = new WeakMap();
const knownCare = new WeakMap();
// The diary's, the horse's own and the reminders'.
const RANGES_KEPT = 3;

function occurrencesCovering(calendar, range) {
  const known = knownRanges.get(calendar) ?? [];
  const wider = known.find(
    ({from, to}) => from <= range.from && to >= range.to,
  );
  if (wider) {
    return wider.occurrences;
  }
  const occurrences = occurrencesOfCalendar(
    calendar,
    range,
    offsetsOf(calendar),
  );
  knownRanges.set(
    calendar,
    [{...range, occurrences}, ...known].slice(0, RANGES_KEPT),
  );
  return occurrences;
}

/** The entries of `{calendars, classes, rides}` from `from` until just before `to`. */
export function entriesIn({calendars, ...others}, from, to) {
  const range = {from: iso(from), to: iso(to)};
  const occurrences = calendars.flatMap(each =>
    occurrencesCovering(each, range),
  );
  return entriesAmong({...others, occurrences}, range);
}

/** Each event's next open occurrence, soonest first. */
export function upcoming(calendar, from) {
  const start = iso(from);
  return collect(calendar, (event, offsetAt) =>
    nextOpenOccurrence(event, start, offsetAt),
  );
}

/** The vet and farrier visits that the horse is waiting for, oldest first. */
export function dueCare(calendar) {
  if (!knownCare.has(calendar)) {
    const due = collect(calendar, (event, offsetAt) =>
      event.stoppedAt ? null : dueOccurrence(event, offsetAt),
    );
    knownCare.set(calendar, due);
  }
  return knownCare.get(calendar);
}

/** Those whose day has passed. */
export const overdueCare = (calendar, today) =>
  dueCare(calendar).filter(({startAt}) => Date.parse(startAt) < today);

/** Whatever was done, or was planned before today, newest first. */
export const history = (calendar, today) =>
  collect(calendar, (event, offsetAt) => [
    ...occurrencesBetween(
      event,
      eventSpan(event).firstAt,
      iso(today),
      offsetAt,
    ),
    ...event.exceptions
      .filter(({doneAt}) => Date.parse(doneAt) >= today)
      .map(({scheduledAt}) => occurrenceAt(event, scheduledAt, offsetAt)),
  ]).reverse();

export const findEvent = (calendar, id) =>
  calendar.events.find(event => event.id === id);

export function findOccurrence(calendar, {id, scheduledAt}) {
  const event = findEvent(calendar, id);
  return event && occurrenceAt(event, scheduledAt, offsetsOf(calendar));
}

/** False for a date that outlived the schedule it came from. */
export function isOnSchedule(calendar, {id, scheduledAt}) {
  const event = findEvent(calendar, id);
  return !event || isScheduledAt(event, scheduledAt, offsetsOf(calendar));
}
