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

// Most cells, which are much quicker to recognise than to tidy.
const TIDY = /^([!-~]+( [!-~]+)*)?$/;

// The parser keeps the quotes of a cell that has a stray space after them.
const unquoted = cell => cell.replace(/^"(.*)"\s+$/, '$1');

export const tidy = cell =>
  TIDY.test(cell)
    ? cell
    : tidyLine(
        unquoted(cell)
          .normalize()
          .replace(/[\s\u200b]/g, ' '),
      );

export const readText = cell => (isNotKnown(cell) ? null : cell);

// A column of whole numbers with gaps is often saved as 12.0.
const withoutDecimals = cell =>
  /^\d+\.0$/.test(cell) ? cell.slice(0, -2) : cell;

/** What identifies a horse in its studbook: its id or name, whatever the case or apostrophe. */
export const keyOf = text =>
  withoutDecimals(text)
    .toLowerCase()
    .replace(/[’‘ʼ`]/g, "'");

/** The keys of all that `records` name in these parent `fields`. */
export const parentKeys = (records, fields = PARENT_FIELDS) =>
  new Set(
    records.flatMap(foal => fields.map(field => keyOf(foal[field] ?? ''))),
  );

/** `items` by the key of each one's `field`. */
export function groupByKey(items, field) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item[field]);
    groups.get(key)?.push(item) ?? groups.set(key, [item]);
  }
  return groups;
}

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
