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

const MONTHS_OF_YOUTH = 24;

// Stands in for the day, for those who are told only the month.
const MID_MONTH = 15;

/** Whole months since its birth while it is under two. Otherwise, or with only a year, null. */
export function ageInMonths(
  {birthYear, birthMonth, birthDate},
  today = new Date(),
) {
  if (!birthMonth) {
    return null;
  }
  const [year, month] = [today.getFullYear(), today.getMonth() + 1];
  const day = birthDate ? Number(birthDate.slice(8)) : MID_MONTH;
  const lastDay = new Date(year, month, 0).getDate();
  const isShort = today.getDate() < Math.min(day, lastDay);
  const months = (year - birthYear) * 12 + month - birthMonth - Number(isShort);
  return months < MONTHS_OF_YOUTH ? Math.max(0, months) : null;
}

/** The sex as it is spoken of: under four, a filly or a colt. */
export function sexTerm({sex, birthYear}, today) {
  const isYoung = (horseAge(birthYear, today) ?? ADULT_AGE) < ADULT_AGE;
  return (isYoung && {mare: 'filly', stallion: 'colt'}[sex]) || sex;
}

const YOUNGEST_PARENT = 2;

export const canHaveFoals = ({sex, birthYear}) =>
  sex !== 'gelding' &&
  (horseAge(birthYear) ?? YOUNGEST_PARENT) >= YOUNGEST_PARENT;
