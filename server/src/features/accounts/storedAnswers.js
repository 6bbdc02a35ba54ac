// An answer kept under an Idempotency-Key can outlive another account that it
// shows, so that account's name and picture are looked up at each repeat.
import {findVisiblePerson} from './person.js';

function peopleIn(value) {
  if (!value || typeof value !== 'object') {
    return [];
  }
  return 'displayName' in value
    ? [value]
    : Object.values(value).flatMap(peopleIn);
}

// Without a profile yet, the only person in an answer is the caller.
const othersIn = (answer, viewerId) =>
  peopleIn(answer).filter(({id}) => viewerId && id !== viewerId);

export function withoutOthersNames(answer, viewerId) {
  const copy = structuredClone(answer);
  for (const person of othersIn(copy, viewerId)) {
    Object.assign(person, {displayName: '', avatarUrl: null});
  }
  return copy;
}

/** Fills in those whom the viewer can still see. */
export async function restoreOthersNames(db, answer, viewerId) {
  for (const person of othersIn(answer, viewerId)) {
    Object.assign(person, await findVisiblePerson(db, viewerId, person.id));
  }
  return answer;
}
