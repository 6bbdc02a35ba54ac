import {conflict} from '../../errors.js';
import {CALENDAR_LIMITS, fitsLimit, tickChanges} from '../../rules.js';

/** `tickChanges`, unless the visit has no room for the note. */
export function changesByTick(visit, tick) {
  const changes = tickChanges(visit, tick);
  if (!fitsLimit(changes.notes, CALENDAR_LIMITS.joinedNotes)) {
    throw conflict('This visit holds all the notes it can.', {field: 'note'});
  }
  return changes;
}
