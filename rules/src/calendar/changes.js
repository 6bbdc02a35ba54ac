// Each function takes an event and returns a new one. None alters an occurrence
// that is done, unless that occurrence is what it was asked to change.
import {exceptionAt} from './occurrences.js';
import {addMs, isScheduledAt, scheduledNear} from './repeats.js';

const DETAILS = ['kind', 'title', 'durationMin', 'notes'];
const SCHEDULE = ['startAt', 'repeatWeeks', 'timeZone'];

const changed = (fields, before, after) =>
  fields.filter(field => before[field] !== after[field]);

const keep = (object, test) =>
  Object.fromEntries(Object.entries(object).filter(test));
const defined = object => keep(object, ([, value]) => value !== undefined);
const pick = (object, fields) => keep(object, ([key]) => fields.includes(key));
const omit = (object, fields) => keep(object, ([key]) => !fields.includes(key));

export const isRescheduled = (before, after) =>
  changed(SCHEDULE, before, after).length > 0;

/** Marks one occurrence done or skipped, or not; moves it; or gives it its own notes. */
export function changeOccurrence(event, scheduledAt, changes, offsetAt) {
  const old = exceptionAt(event, scheduledAt) ?? {};
  const done = changes.done ?? (Boolean(old.doneAt) && !changes.skipped);
  const notes = changes.notes ?? old.notes;
  // Done on another day is not a move, so undoing it restores the planned day.
  const plannedAt = (!done && changes.startAt) || old.movedTo || scheduledAt;
  const exception = defined({
    ...(done && {...old, doneAt: changes.startAt ?? old.doneAt ?? plannedAt}),
    movedTo: plannedAt === scheduledAt ? undefined : plannedAt,
    skipped: (!done && (changes.skipped ?? old.skipped)) || undefined,
    notes: notes === event.notes ? undefined : notes,
    scheduledAt,
  });

  const others = event.exceptions.filter(each => each !== old);
  const isRegular =
    Object.keys(exception).length === 1 &&
    isScheduledAt(event, scheduledAt, offsetAt);
  return {...event, exceptions: isRegular ? others : [...others, exception]};
}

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

/** Ends a series before a scheduled time. What was done after it stays on record. */
export const endSeries = (event, from) => ({
  ...event,
  repeatUntil: from,
  exceptions: event.exceptions.filter(
    ({scheduledAt, doneAt}) => doneAt || scheduledAt < from,
  ),
});

// A visit that was done stands in for the nearest date of the new schedule, so
// that date is not asked for again. Other exceptions last if their day does.
function fitExceptions(event, offsetAt) {
  const halfInterval = ((event.repeatWeeks ?? 0) * 7) / 2;
  const taken = new Set(event.exceptions.map(each => each.scheduledAt));
  return event.exceptions.flatMap(exception => {
    const {scheduledAt, doneAt} = exception;
    const days = Math.max(doneAt ? halfInterval : 0, 0.5);
    const near = scheduledNear(event, scheduledAt, days, offsetAt);
    if (near && !taken.has(near)) {
      taken.add(near);
      return {...exception, scheduledAt: near};
    }
    return doneAt || near === scheduledAt ? exception : [];
  });
}

// An event that happens once is its own occurrence, so editing it corrects the record.
function editSingle(event, changes) {
  const next = {...event, ...changes};
  const own = exceptionAt(event, event.startAt);
  const others = event.exceptions
    .filter(each => each !== own)
    .map(each => ({...pick(event, DETAILS), ...each}));
  if (!own) {
    return {...next, exceptions: others};
  }
  const isTaken = others.some(each => each.scheduledAt === next.startAt);
  const corrected = {
    ...omit(own, [...Object.keys(changes), changes.startAt && 'movedTo']),
    ...(own.doneAt && {doneAt: changes.startAt ?? own.doneAt}),
    scheduledAt: isTaken ? own.scheduledAt : next.startAt,
  };
  return {...next, exceptions: [...others, corrected]};
}

/** Changes an event's details or schedule. Done occurrences keep their date and details. */
export function editEvent(event, fields, offsetAt) {
  const changes = defined(pick(fields, [...DETAILS, ...SCHEDULE]));
  if (!event.repeatWeeks) {
    return editSingle(event, changes);
  }
  const next = {...event, ...changes};
  const former = pick(event, changed(DETAILS, event, next));
  next.exceptions = event.exceptions.map(each =>
    each.doneAt ? {...former, ...each} : each,
  );
  if (!isRescheduled(event, next)) {
    return next;
  }
  // A series with an end keeps its length.
  const moved = Date.parse(next.startAt) - Date.parse(event.startAt);
  next.repeatUntil =
    next.repeatWeeks && event.repeatUntil && addMs(event.repeatUntil, moved);
  return {...next, exceptions: fitExceptions(next, offsetAt)};
}
