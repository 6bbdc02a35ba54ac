// What a studbook's cells mean. Each reader gives null for "not known" and
// undefined for what it cannot read.
import {
  EARLIEST_BIRTH_YEAR,
  PARENT_ROLES,
  latestBirthYear,
  tidyLine,
} from '../../../rules.js';

const NOT_KNOWN =
  /^(|0+(\.0+)?|-+|–|—|\?+|\.|\(?unknown\)?|unk\.?|not known|#?n\/a|na|null|none)$/i;

// As pandas and MATLAB write a gap. Nan is a mare.
const isNotKnown = cell => NOT_KNOWN.test(cell) || /^(nan|NaN)$/.test(cell);

export const PARENT_FIELDS = PARENT_ROLES.flatMap(role => [
  role,
  `${role}Id`,
  `${role}Name`,
]);

const SEX_SPELLINGS = Object.entries({
  stallion: ['m', '1', 'male', 'stallion', 'colt', 'horse', 'entire', 'hengst'],
  mare: ['f', '2', 'female', 'mare', 'filly', 'broodmare', 'stute', 'merrie'],
  gelding: ['g', 'gelding', 'wallach', 'ruin'],
}).flatMap(([sex, spellings]) => spellings.map(spelling => [spelling, sex]));
const SEXES = new Map(SEX_SPELLINGS);

export const tidy = cell =>
  tidyLine(cell.normalize().replace(/[\s\u200b]/g, ' '));

export const readText = cell => (isNotKnown(cell) ? null : cell);

// A column of whole numbers with gaps is often saved as 12.0.
const withoutDecimals = cell => cell.replace(/^(\d+)\.0$/, '$1');

/** What identifies a horse in its studbook: its id or name, whatever the case or apostrophe. */
export const keyOf = text =>
  withoutDecimals(text)
    .toLowerCase()
    .replace(/[’‘ʼ`]/g, "'");

export function readSex(cell) {
  return NOT_KNOWN.test(cell) || /^(u|nan)$/i.test(cell)
    ? null
    : SEXES.get(withoutDecimals(cell).toLowerCase().replace(/\.$/, ''));
}

/** A year, also as a spreadsheet formats a number, or the year of a date. */
export function readYear(cell) {
  if (isNotKnown(cell.toLowerCase())) {
    return null;
  }
  const plain = cell.normalize('NFKC').replace(/^([12])[,. ](\d{3})$/, '$1$2');
  const year =
    Number(plain) ||
    Number(/^\D*(?:\d{1,2}\D+){0,2}(\d{4})(?!\d)/.exec(plain)?.[1]);
  return Number.isInteger(year) &&
    year >= EARLIEST_BIRTH_YEAR &&
    year <= latestBirthYear()
    ? year
    : undefined;
}
