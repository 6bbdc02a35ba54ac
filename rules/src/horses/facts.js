export const SEXES = ['mare', 'stallion', 'gelding'];

export const HORSE_STATUSES = ['active', 'retired', 'sold', 'deceased'];

/** These move to "Past horses" and stop repeating events. */
export const PAST_STATUSES = ['sold', 'deceased'];

export const isPastHorse = ({status}) => PAST_STATUSES.includes(status);

/** The Henneke scale, on which 5 is ideal; on the 0–5 scale that would be 3. */
export const CONDITION_LABELS = {
  1: 'Poor',
  2: 'Very thin',
  3: 'Thin',
  4: 'Moderately thin',
  5: 'Moderate',
  6: 'Moderately fleshy',
  7: 'Fleshy',
  8: 'Fat',
  9: 'Extremely fat',
};

const ADULT_AGE = 4;

/** Every horse turns a year older on 1 January. Null without a birth year. */
export const horseAge = (birthYear, today = new Date()) =>
  birthYear ? Math.max(0, today.getFullYear() - birthYear) : null;

/** The sex as it is spoken of: under four, a filly or a colt. */
export function sexTerm({sex, birthYear}, today) {
  const isYoung = (horseAge(birthYear, today) ?? ADULT_AGE) < ADULT_AGE;
  return (isYoung && {mare: 'filly', stallion: 'colt'}[sex]) || sex;
}

const YOUNGEST_PARENT = 2;

export const canHaveFoals = ({sex, birthYear}) =>
  sex !== 'gelding' &&
  (horseAge(birthYear) ?? YOUNGEST_PARENT) >= YOUNGEST_PARENT;
