import {pick} from './objects.js';
import {
  DETAILS,
  dueOccurrence,
  eventSpan,
  nextOpenOccurrence,
  occurrenceAt,
} from './occurrences.js';

/**
 * All that is written in an event and in none of its records: the plan itself,
 * at its due or next date or else a missed one, and each date with a note of its own.
 */
export function plansLeftIn(plan, now, offsetAt) {
  // A horse is often marked sold first, which only hides its repeats.
  const event = {...plan, stoppedAt: null};
  const undone = event.exceptions.filter(({doneAt}) => !doneAt);
  const occurrenceOf = ({scheduledAt}) =>
    occurrenceAt(event, scheduledAt, offsetAt);
  const next =
    dueOccurrence(event, offsetAt) ??
    nextOpenOccurrence(event, now, offsetAt) ??
    nextOpenOccurrence(event, eventSpan(event).firstAt, offsetAt) ??
    undone.map(occurrenceOf)[0];
  const noted = undone.filter(({notes}) => notes).map(occurrenceOf);
  const isListed = ({scheduledAt}) => scheduledAt === next.scheduledAt;
  const needsOwnEntry = next && (event.notes || !noted.some(isListed));
  return [
    ...(needsOwnEntry ? [{...next, notes: event.notes}] : []),
    ...noted,
  ].map(each => pick(each, [...DETAILS, 'startAt', 'addedById']));
}
