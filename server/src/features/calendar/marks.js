import {randomBytes} from 'node:crypto';
import {invalid} from '../../errors.js';
import {
  FUTURE_VISIT,
  changeOccurrence,
  exceptionAt,
  isInFuture,
  occurrenceAt,
  undoOf,
} from '../../rules.js';
import {addAttachments} from './attachments.js';
import {deleteRecords, loadRecords, saveRecords} from './records.js';
import {keepersOf, markable} from './rights.js';
import {saveEvents} from './store.js';
import {offsetAt} from './zones.js';

const extendException = (event, scheduledAt, fields) => ({
  ...event,
  exceptions: event.exceptions.map(each =>
    each.scheduledAt === scheduledAt ? {...each, ...fields} : each,
  ),
});

/** Each `{event, scheduledAt}`, with the details of its record if it is done. */
export async function withRecordsAt(db, visits) {
  const records = await loadRecords(
    db,
    visits.flatMap(
      ({event, scheduledAt}) => exceptionAt(event, scheduledAt)?.recordId ?? [],
    ),
  );
  return visits.map(({event, scheduledAt}) => {
    const record = records.find(({horseId}) => horseId === event.horseId);
    const {id, horseId, doneAt, ...details} = record ?? {};
    return {event: extendException(event, scheduledAt, details), scheduledAt};
  });
}

async function withRecords(db, events, scheduledAt) {
  const visits = events.map(event => ({event, scheduledAt}));
  return (await withRecordsAt(db, visits)).map(({event}) => event);
}

/** The event once `marked`, and its occurrence `before` and `after`. */
export function markOf(event, scheduledAt, changes) {
  const marked = changeOccurrence(event, scheduledAt, changes, offsetAt);
  const [before, after] = [event, marked].map(each =>
    occurrenceAt(each, scheduledAt, offsetAt),
  );
  return {before, marked, after};
}

/** Stores one mark for each horse, and makes, corrects or deletes its record. Gives the records' ids by horse. */
export async function saveMarks(db, userId, marks, attachmentUrls) {
  await deleteRecords(
    db,
    marks
      .filter(({before, after}) => before.done && !after.done)
      .map(({before}) => before.recordId),
  );
  const done = marks.map(({after}) => after).filter(each => each.done);
  const recordIds = await saveRecords(db, userId, done);
  for (const recordId of recordIds.values()) {
    await addAttachments(db, userId, recordId, attachmentUrls);
  }
  await saveEvents(
    db,
    marks.map(({marked, after}) =>
      extendException(marked, after.scheduledAt, {
        recordId: recordIds.get(marked.horseId),
      }),
    ),
  );
  return recordIds;
}

export const newMarkId = () => randomBytes(6).toString('base64url');

/**
 * Changes one occurrence of each horse's event, and makes, corrects or deletes
 * its record. Gives, for each that changed, what would take that back.
 */
export async function markOccurrences(db, userId, plans, scheduledAt, changes) {
  const events = await withRecords(db, plans, scheduledAt);
  const occurrenceOf = event => occurrenceAt(event, scheduledAt, offsetAt);
  const asked = occurrenceOf(events[0]);
  const {markId = newMarkId(), attachmentUrls = [], ...wanted} = changes;
  // A visit ticked ahead of its plan, with no date given, was done now.
  const isEarly = changes.done && !asked.done && isInFuture(asked.startAt);
  const startAt =
    changes.startAt ?? (isEarly ? new Date().toISOString() : undefined);

  const marks = events.map(event => {
    const before = occurrenceOf(event);
    // A note for several horses does not replace one horse's own.
    const hasOwnNote = ![asked.notes, event.notes].includes(before.notes);
    const own = {
      ...wanted,
      startAt,
      markId,
      ...(hasOwnNote && {notes: undefined}),
    };
    return markOf(event, scheduledAt, own);
  });
  const [{after: result}] = marks;
  const isNewDate = !asked.done || asked.startAt !== result.startAt;
  if (result.done && isNewDate && isInFuture(result.startAt)) {
    throw invalid('startAt', FUTURE_VISIT);
  }
  if (!result.done && attachmentUrls.length > 0) {
    throw invalid('attachmentUrls', 'Only a visit that is done holds photos.');
  }

  await saveMarks(db, userId, marks, attachmentUrls);
  return marks.flatMap(({before, after}) => {
    const undo = undoOf(before, after);
    return undo ? {id: after.id, horseId: after.horseId, changes: undo} : [];
  });
}

/** `markOccurrences`, as far as the user's rights go. */
export async function markAsKeeper(db, userId, plans, scheduledAt, changes) {
  const keeperOf = await keepersOf(db, userId, plans);
  const events = markable(
    keeperOf,
    await withRecords(db, plans, scheduledAt),
    scheduledAt,
    changes,
  );
  return markOccurrences(db, userId, events, scheduledAt, changes);
}
