import {occurrencesBetween} from './occurrences.js';

export const occurrenceKey = ({id, scheduledAt}) => `${id} ${scheduledAt}`;

const visitKey = occurrence => {
  const {visitId, scheduledAt, startAt, done, skipped, title} = occurrence;
  return visitId
    ? [visitId, scheduledAt, startAt, done, skipped, title].join()
    : occurrenceKey(occurrence);
};

/** An entry for each visit. Horses that share one are its `occurrences`, in the order given. */
export function visitEntries(occurrences) {
  const visits = new Map();
  for (const occurrence of occurrences) {
    const {kind, startAt} = occurrence;
    const name = visitKey(occurrence);
    if (!visits.has(name)) {
      const key = occurrenceKey(occurrence);
      visits.set(name, {key, kind, startAt, occurrences: []});
    }
    visits.get(name).occurrences.push(occurrence);
  }
  return [...visits.values()];
}

const classEntry = lesson => ({
  key: `class ${lesson.id}`,
  kind: 'class',
  startAt: lesson.startAt,
  lesson,
});

export const rideEntry = ride => ({
  key: `ride ${ride.id}`,
  kind: 'ride',
  startAt: ride.startedAt,
  ride,
});

export const soonestFirst = (a, b) =>
  a.startAt === b.startAt ? 0 : a.startAt < b.startAt ? -1 : 1;

/**
 * What starts from `from` until just before `to` (ISO strings in UTC), soonest
 * first. An entry is `{key, kind, startAt}` with the `occurrences` of a training,
 * vet or farrier visit, the `lesson` of a class, or the `ride`. Done, skipped
 * and cancelled ones are included. `offsetsOf(calendar)` gives its `offsetAt`.
 */
export function diaryEntries({calendars, ...others}, range, offsetsOf) {
  const occurrences = calendars.flatMap(calendar =>
    occurrencesOfCalendar(calendar, range, offsetsOf(calendar)),
  );
  return entriesAmong({...others, occurrences}, range);
}

export const occurrencesOfCalendar = ({events}, {from, to}, offsetAt) =>
  events.flatMap(event => occurrencesBetween(event, from, to, offsetAt));

/** `diaryEntries`, for occurrences that are already worked out. */
export function entriesAmong(
  {occurrences, classes = [], rides = []},
  {from, to},
) {
  const isInRange = ({startAt}) => startAt >= from && startAt < to;
  return [...classes.map(classEntry), ...rides.map(rideEntry)]
    .filter(isInRange)
    .concat(visitEntries(occurrences.filter(isInRange)))
    .sort(soonestFirst);
}
