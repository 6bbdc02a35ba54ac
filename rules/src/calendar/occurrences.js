// An event is a schedule with its details, and `exceptions`: one for each
// occurrence that was moved (`movedTo`), `skipped`, given `notes` or done. A
// done one points at its record (`recordId`, `doneAt`), and is read with the
// record's details. An occurrence is named by its `scheduledAt`.
import {addMs, isScheduledAt, scheduledTimes} from './repeats.js';

export const DETAILS = ['kind', 'title', 'durationMin', 'notes'];

export const isOpen = ({done, skipped}) => !done && !skipped;

export const exceptionAt = (event, scheduledAt) =>
  event.exceptions.find(exception => exception.scheduledAt === scheduledAt);

const startOf = ({doneAt, movedTo, scheduledAt}) =>
  doneAt ?? movedTo ?? scheduledAt;

function toOccurrence({exceptions, stoppedAt, ...event}, exception) {
  const {
    doneAt,
    movedTo,
    markId,
    earlierSkip,
    skipped = false,
    ...own
  } = exception;
  return {
    ...event,
    ...own,
    startAt: startOf(exception),
    done: Boolean(doneAt),
    skipped,
  };
}

export function occurrenceAt(event, scheduledAt, offsetAt) {
  const exception = exceptionAt(event, scheduledAt);
  return exception || isScheduledAt(event, scheduledAt, offsetAt)
    ? toOccurrence(event, exception ?? {scheduledAt})
    : undefined;
}

/** A sold or deceased horse's repeats end at `stoppedAt`; what was done stays. */
const isStopped = ({repeatWeeks, stoppedAt}, {done, startAt}) =>
  Boolean(repeatWeeks && stoppedAt) && !done && startAt >= stoppedAt;

const exceptionalOccurrences = event =>
  event.exceptions
    .map(exception => toOccurrence(event, exception))
    .filter(occurrence => !isStopped(event, occurrence));

function* regularOccurrences(event, from, offsetAt, to) {
  const excepted = new Set(event.exceptions.map(each => each.scheduledAt));
  for (const scheduledAt of scheduledTimes(event, from, offsetAt, to)) {
    if (isStopped(event, {startAt: scheduledAt})) {
      return;
    }
    if (!excepted.has(scheduledAt)) {
      yield toOccurrence(event, {scheduledAt});
    }
  }
}

export const inTimeOrder = (a, b) =>
  a.startAt === b.startAt ? a.id - b.id : a.startAt < b.startAt ? -1 : 1;

/** The event's occurrences that start from `from` until just before `to`, in no order. */
export function occurrencesBetween(event, from, to, offsetAt) {
  const exceptions = event.exceptions.filter(
    each => startOf(each) >= from && startOf(each) < to,
  );
  return [
    ...exceptionalOccurrences({...event, exceptions}),
    ...regularOccurrences(event, from, offsetAt, to),
  ];
}

/** The first occurrence at or after `from` that is neither done nor skipped. */
export function nextOpenOccurrence(event, from, offsetAt) {
  const [regular] = regularOccurrences(event, from, offsetAt);
  const open = event.exceptions.filter(each => !each.doneAt && !each.skipped);
  return exceptionalOccurrences({...event, exceptions: open})
    .concat(regular ?? [])
    .filter(({startAt}) => startAt >= from)
    .sort(inTimeOrder)[0];
}

const lastDoneAt = event =>
  event.exceptions
    .flatMap(({doneAt}) => doneAt ?? [])
    .sort()
    .at(-1);

/**
 * The vet or farrier visit that the horse is waiting for, whether or not its
 * day has passed. A visit that took place settles every one missed before it.
 */
export function dueOccurrence(event, offsetAt) {
  if (event.kind === 'training') {
    return undefined;
  }
  const settled = event.repeatWeeks && lastDoneAt(event);
  const from = settled ? addMs(settled, 1) : eventSpan(event).firstAt;
  return nextOpenOccurrence(event, from, offsetAt);
}

/** Bounds on when the event's occurrences start. `lastAt` is null when it never ends. */
export function eventSpan({startAt, repeatWeeks, repeatUntil, exceptions}) {
  const times = [
    startAt,
    repeatUntil ?? startAt,
    ...exceptions.map(startOf),
  ].sort();
  return {
    firstAt: times[0],
    lastAt: repeatWeeks && !repeatUntil ? null : times.at(-1),
  };
}
