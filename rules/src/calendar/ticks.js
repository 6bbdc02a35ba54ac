// A tick says that a visit was done. It may have waited on a phone while the
// plan changed, or while someone else ticked the same visit.
import {occurrenceAt} from './occurrences.js';
import {scheduledNear} from './repeats.js';

// A date that went further than this is taken for another visit, and stays due.
const SAME_VISIT_DAYS = 14;

function shiftedDate(event, scheduledAt, offsetAt) {
  const halfInterval = (event.repeatWeeks * 7) / 2 || Infinity;
  const days = Math.min(halfInterval, SAME_VISIT_DAYS);
  return scheduledNear(event, scheduledAt, days, offsetAt);
}

/**
 * Where a ticked visit is now among its horse's events, as `{event, scheduledAt}`;
 * nothing if it has left the plan. `recordId` is what an earlier tick of it made.
 */
export function findTicked(events, tick, offsetAt) {
  const {eventId, recordId, kind, title, scheduledAt} = tick;
  const at = (event, time) =>
    event && time && occurrenceAt(event, time, offsetAt)
      ? {event, scheduledAt: time}
      : undefined;
  const firstOf = find => events.map(find).find(Boolean);

  const recorded = event =>
    at(
      event,
      event.exceptions.find(each => each.recordId === recordId)?.scheduledAt,
    );
  // Editing a series from a later date gives its past a new id.
  const cutOff = event =>
    event.repeatUntil && event.kind === kind && event.title === title
      ? at(event, scheduledAt)
      : undefined;

  const named = events.find(({id}) => id === eventId);
  return (
    at(named, scheduledAt) ??
    (recordId && firstOf(recorded)) ??
    firstOf(cutOff) ??
    at(named, named && shiftedDate(named, scheduledAt, offsetAt))
  );
}

export const PARAGRAPH = '\n\n';

function joinNotes(notes, note) {
  const paragraphs = text => PARAGRAPH + text + PARAGRAPH;
  return !note || paragraphs(notes).includes(paragraphs(note))
    ? notes
    : [notes, note].filter(Boolean).join(PARAGRAPH);
}

/** What a tick changes in an occurrence. One that is done keeps its date, and gains the note. */
export const tickChanges = ({done, notes}, {doneAt, note}) => ({
  notes: joinNotes(notes, note),
  ...(!done && {done: true, startAt: doneAt}),
});

/** An occurrence's notes, with `sign(text, authorId)` for each paragraph that another keeper added to its record. */
export function signedNotes({notes, addedNotes = []}, sign) {
  const paragraphs = notes.split(PARAGRAPH);
  for (const {paragraph, authorId} of addedNotes) {
    paragraphs[paragraph] &&= sign(paragraphs[paragraph], authorId);
  }
  return paragraphs.join(PARAGRAPH);
}
