// Changes to a plan. Each takes an event and returns a new one, in which every
// done occurrence still points at its record.
import {DETAILS, exceptionAt, nextOpenOccurrence} from './occurrences.js';
import {defined, omit, pick} from './objects.js';
import {
  addDaysInZone,
  addMs,
  daysApartInZone,
  isScheduledAt,
  scheduledAfter,
  scheduledNear,
  timeOfVisit,
  visitsBefore,
} from './repeats.js';

const SCHEDULE = ['startAt', 'repeatWeeks', 'timeZone'];
const HALF_DAY_MS = 43_200_000;

export const isRescheduled = (before, after) =>
  SCHEDULE.some(field => before[field] !== after[field]);

/** Cuts a series at a scheduled time: `earlier` ends there, and `later` starts there. */
export function splitSeries(event, from) {
  const isEarlier = ({scheduledAt}) => scheduledAt < from;
  return {
    earlier: {
      ...event,
      repeatUntil: from,
      exceptions: event.exceptions.filter(isEarlier),
    },
    later: {
      ...event,
      startAt: from,
      exceptions: event.exceptions.filter(each => !isEarlier(each)),
    },
  };
}

/** Ends a series before a scheduled time. What was done after it stays. */
export const endSeries = (event, from) => ({
  ...event,
  repeatUntil: from,
  exceptions: event.exceptions.filter(
    ({scheduledAt, doneAt}) => doneAt || scheduledAt < from,
  ),
});

export const withoutException = (event, scheduledAt) => ({
  ...event,
  exceptions: event.exceptions.filter(each => each.scheduledAt !== scheduledAt),
});

/** What is left of a deleted event: its done visits, with no date planned. */
export function doneVisitsOf(event) {
  const exceptions = event.exceptions.filter(({doneAt}) => doneAt);
  return event.repeatWeeks
    ? {...event, exceptions, repeatUntil: event.startAt}
    : {...event, exceptions, startAt: exceptions[0]?.scheduledAt};
}

export const isEmptyEvent = ({startAt, repeatUntil, exceptions}) =>
  exceptions.length === 0 &&
  (!startAt || Boolean(repeatUntil && repeatUntil <= startAt));

// Skips and notes go to the visit of the same number. A move lasts only while
// the date that it was moved from stays within 12 hours.
function renumbered(exception, before, after, offsetAt) {
  const {scheduledAt} = exception;
  const number = visitsBefore(before, scheduledAt, offsetAt);
  const time = timeOfVisit(after, number, offsetAt);
  if (!time || (after.repeatUntil && time >= after.repeatUntil)) {
    // The visit is no more, but its note can still be read.
    return exception.notes ? {...exception, skipped: true} : [];
  }
  const isNear =
    Math.abs(Date.parse(time) - Date.parse(scheduledAt)) < HALF_DAY_MS;
  const kept = isNear ? exception : omit(exception, ['movedTo']);
  return {...kept, scheduledAt: time};
}

function fitExceptions(before, after, offsetAt) {
  const hasNumber = ({doneAt, scheduledAt}) =>
    !(doneAt && before.repeatWeeks) &&
    isScheduledAt(before, scheduledAt, offsetAt);
  const numbered = before.exceptions
    .filter(hasNumber)
    .flatMap(each => renumbered(each, before, after, offsetAt))
    .filter(each => Object.keys(each).length > 1);
  const others = before.exceptions.filter(each => !hasNumber(each));

  // A done visit stands in for the nearest date, which is not asked for again.
  const reach = ((after.repeatWeeks ?? 0) * 7) / 2 || 0.5;
  const names = new Set([...numbered, ...others].map(e => e.scheduledAt));
  const placed = others.map(each => {
    const near =
      each.doneAt && scheduledNear(after, each.scheduledAt, reach, offsetAt);
    const isFree = near && !names.has(near);
    names.add(near);
    return isFree ? {...each, scheduledAt: near} : each;
  });

  const taken = new Set();
  return [...numbered, ...placed].map(each => {
    let {scheduledAt} = each;
    while (taken.has(scheduledAt)) {
      scheduledAt = addMs(scheduledAt, 1);
    }
    taken.add(scheduledAt);
    return {...each, scheduledAt};
  });
}

// A series with an end keeps its number of visits, or at a new interval its length.
function endOf(before, after, offsetAt) {
  const {repeatUntil, repeatWeeks, startAt} = before;
  if (!repeatUntil || !after.repeatWeeks) {
    return null;
  }
  return repeatWeeks === after.repeatWeeks
    ? timeOfVisit(after, visitsBefore(before, repeatUntil, offsetAt), offsetAt)
    : addMs(repeatUntil, Date.parse(after.startAt) - Date.parse(startAt));
}

/** Changes a whole event's details or schedule. */
export function editEvent(event, fields, offsetAt) {
  const next = {...event, ...defined(pick(fields, [...DETAILS, ...SCHEDULE]))};
  if (!isRescheduled(event, next)) {
    return next;
  }
  next.repeatUntil = endOf(event, next, offsetAt);
  return {...next, exceptions: fitExceptions(event, next, offsetAt)};
}

function withoutFirstMove(event) {
  const first = exceptionAt(event, event.startAt);
  if (!first?.movedTo) {
    return event;
  }
  const kept = omit(first, ['movedTo']);
  const {exceptions} = withoutException(event, event.startAt);
  return {
    ...event,
    exceptions: exceptions.concat(Object.keys(kept).length > 1 ? kept : []),
  };
}

/**
 * Edits an event from the occurrence `from` on, giving `edited` and perhaps an
 * `earlier` part. A new `startAt` is that occurrence's, even if it was moved.
 */
export function editFrom(event, {from, ...fields}, offsetAt) {
  const {earlier, later = event} =
    from > event.startAt ? splitSeries(event, from) : {};
  const isRedated = fields.startAt && (from || !event.repeatWeeks);
  const open = isRedated ? withoutFirstMove(later) : later;
  return {earlier, edited: editEvent(open, fields, offsetAt)};
}

const movedDates = (...events) =>
  events
    .flatMap(event => event?.exceptions ?? [])
    .flatMap(({movedTo, doneAt, skipped}) =>
      movedTo && !doneAt && !skipped ? movedTo : [],
    );

/** The dates of moved visits that `editFrom` would put back on the schedule. */
export function movesReplacedBy(event, changes, offsetAt) {
  const {earlier, edited} = editFrom(event, changes, offsetAt);
  const kept = new Set([changes.startAt, ...movedDates(earlier, edited)]);
  return movedDates(event)
    .filter(time => !kept.has(time))
    .sort();
}

/**
 * For the latest visit of a series, when it took place on another day than
 * planned: the change that restores a full interval, as `{from, startAt}`.
 * Without it, the next visit would be at `insteadOf`.
 */
export function shiftAfter(event, scheduledAt, offsetAt) {
  const {repeatWeeks, timeZone, stoppedAt, exceptions} = event;
  const doneAt = exceptionAt(event, scheduledAt)?.doneAt;
  const isLatest = doneAt && !exceptions.some(each => each.doneAt > doneAt);
  if (!repeatWeeks || stoppedAt || !isLatest) {
    return undefined;
  }
  const from = scheduledAfter(event, scheduledAt, offsetAt);
  const late = daysApartInZone(scheduledAt, doneAt, timeZone, offsetAt);
  if (!from || late % (repeatWeeks * 7) === 0) {
    return undefined;
  }
  const {later} = splitSeries(event, from);
  const next = nextOpenOccurrence(later, addMs(doneAt, 1), offsetAt);
  const startAt = addDaysInZone(from, late, timeZone, offsetAt);
  return next && {from, startAt, insteadOf: next.startAt};
}

/** What a shift would do: the next visit goes from `insteadOf` to `nextAt`, and moved dates are `replaced`. */
export function previewShift(event, scheduledAt, offsetAt) {
  const shift = shiftAfter(event, scheduledAt, offsetAt);
  if (!shift) {
    return undefined;
  }
  const {edited} = editFrom(event, shift, offsetAt);
  const next = nextOpenOccurrence(edited, shift.startAt, offsetAt);
  return (
    next && {
      insteadOf: shift.insteadOf,
      nextAt: next.startAt,
      replaced: movesReplacedBy(event, shift, offsetAt),
    }
  );
}
