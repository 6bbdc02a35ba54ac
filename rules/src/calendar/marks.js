// Changes to one occurrence, and which other horses they reach.
import {withoutException} from './changes.js';
import {defined, omit, pick} from './objects.js';
import {DETAILS, exceptionAt, isOpen, occurrenceAt} from './occurrences.js';
import {daysApartInZone, isScheduledAt} from './repeats.js';

/**
 * Marks one occurrence done or skipped, or not; moves it; or gives it its own
 * notes. A done one takes a copy of the details, which are its record's.
 */
export function changeOccurrence(event, scheduledAt, changes, offsetAt) {
  const old = exceptionAt(event, scheduledAt) ?? {};
  const done = changes.done ?? (Boolean(old.doneAt) && !changes.skipped);
  const skipped = !done && (changes.skipped ?? old.skipped);
  const isMarkedAnew = done ? !old.doneAt : !old.skipped;
  // A visit done in spite of a skip remembers it, for Undo.
  const earlierSkip = old.skipped
    ? defined({markId: old.markId})
    : old.earlierSkip;
  const mark = (skipped && earlierSkip) || (isMarkedAnew ? changes : old);
  const notes = changes.notes ?? old.notes;
  // Done on another day is not a move, so undoing it restores the planned day.
  const plannedAt = (!done && changes.startAt) || old.movedTo || scheduledAt;
  const exception = defined({
    scheduledAt,
    movedTo: plannedAt === scheduledAt ? undefined : plannedAt,
    skipped: skipped || undefined,
    notes: notes === event.notes ? undefined : notes,
    ...((done || skipped) && {markId: mark.markId}),
    ...(done && {
      ...pick({...event, ...old, ...defined(changes)}, DETAILS),
      earlierSkip,
      recordId: old.recordId,
      madeById: old.madeById,
      addedNotes: old.addedNotes,
      attachments: old.attachments,
      doneAt: changes.startAt ?? old.doneAt ?? plannedAt,
    }),
  });

  const others = withoutException(event, scheduledAt);
  const isRegular =
    Object.keys(exception).length === 1 &&
    isScheduledAt(event, scheduledAt, offsetAt);
  return isRegular
    ? others
    : {...others, exceptions: [...others.exceptions, exception]};
}

/** An exception as a plan stores it: without what belongs to a record. */
export const planOf = exception =>
  exception.doneAt && exception.kind
    ? omit(exception, [
        ...DETAILS,
        'madeById',
        'addedNotes',
        'attachments',
        'attachmentUrls',
      ])
    : exception;

/**
 * Whether another horse's event shares this occurrence: both are open on one
 * day, or they were marked together. A sold or deceased horse shares none.
 */
export function sharesOccurrence(event, other, scheduledAt, offsetAt) {
  const [own, theirs] = [event, other].map(each =>
    occurrenceAt(each, scheduledAt, offsetAt),
  );
  if (!own || !theirs || other.stoppedAt) {
    return false;
  }
  const markOf = each => exceptionAt(each, scheduledAt).markId;
  const isSameDay = () =>
    daysApartInZone(own.startAt, theirs.startAt, event.timeZone, offsetAt) ===
    0;
  return (
    own.done === theirs.done &&
    own.skipped === theirs.skipped &&
    (isOpen(own) || markOf(event) === markOf(other)) &&
    isSameDay()
  );
}

/** The changes that turn an occurrence back into `before`. A deleted record cannot be restored. */
export function undoOf(before, after) {
  const fields = ['done', 'skipped', 'startAt', 'notes'].filter(
    field => before[field] !== after[field],
  );
  return fields.length === 0 || (before.done && !after.done)
    ? undefined
    : pick(before, fields);
}

/** The changes that take back a tick: the visit is open or skipped, as it was. */
export const untickChanges = (event, scheduledAt) => ({
  done: false,
  ...(exceptionAt(event, scheduledAt)?.earlierSkip && {skipped: true}),
});
