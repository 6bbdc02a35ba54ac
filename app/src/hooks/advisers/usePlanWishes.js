import {USUAL_SESSION_TIME} from '@equestrian/rules';
import {useState} from 'react';

/**
 * How the horse is, and when it can work: as the chat last had it, until the
 * owner changes it. No weekday chosen means any.
 */
export function usePlanWishes(horseId, messages = []) {
  const [changes, setChanges] = useState({});
  const asked = messages.findLast(({role}) => role === 'user');
  // A reply's fitness also follows the words of its question.
  const latest = messages.at(-1);
  // An answer holds for one horse, until the chat moves on.
  const occasion = `${horseId} ${latest?.id}`;

  return {
    values: {
      fitness:
        changes.occasion === occasion ? changes.fitness : latest?.fitness,
      weekdays: changes.weekdays ?? asked?.weekdays ?? [],
      time: changes.time ?? asked?.time ?? USUAL_SESSION_TIME,
    },
    change: next =>
      setChanges(earlier => ({
        ...earlier,
        ...next,
        ...(next.fitness && {occasion}),
      })),
  };
}
