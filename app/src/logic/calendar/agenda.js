// What the screens ask of a saved calendar. Days are the phone's own.
import {
  diaryEntries,
  dueOccurrence,
  eventSpan,
  inTimeOrder,
  isScheduledAt,
  nextOpenOccurrence,
  occurrenceAt,
  occurrencesBetween,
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

/** The entries of `{calendars, classes, rides}` from `from` until just before `to`. */
export const entriesIn = (sources, from, to) =>
  diaryEntries(sources, {from: iso(from), to: iso(to)}, offsetsOf);

/** Each event's next open occurrence, soonest first. */
export function upcoming(calendar, from) {
  const start = iso(from);
  return collect(calendar, (event, offsetAt) =>
    nextOpenOccurrence(event, start, offsetAt),
  );
}

// One tick must not make a whole yard's care be worked out again.
const knownCare = new WeakMap();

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
