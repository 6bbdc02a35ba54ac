import {horseAge} from '../../rules.js';

/** Years lived, where the date of birth is known: on 1 January a horse is called older than it is. */
export function yearsLived({birthDate, birthYear}) {
  const monthAndDay = new Date().toISOString().slice(5, 10);
  return birthDate?.slice(5) > monthAndDay
    ? Math.max(0, horseAge(birthYear) - 1)
    : horseAge(birthYear);
}
