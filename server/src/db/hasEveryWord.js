import {mustStartWord} from '../rules.js';
import {join, raw, sql} from './sql.js';

const TRIGRAM = 3;

function hasWord(column, word) {
  if (mustStartWord(word)) {
    return sql`(${column} like ${`${word}%`} or ${column} like ${`% ${word}%`})`;
  }
  const characters = [...word];
  const isInside = sql`${column} like ${`%${word}%`}`;
  // Too short for a trigram, so it is looked up in the index of other scripts' characters.
  return characters.length >= TRIGRAM
    ? isInside
    : sql`${isInside} and octet_length(${column}) > length(${column})
        and string_to_array(${column}, null) @> ${characters}::text[]`;
}

/** The rules' `hasEveryWord` for a folded column. Folding leaves no wildcard in `words`. */
export const hasEveryWord = (column, words) =>
  join(
    words.map(word => hasWord(raw(column), word)),
    ' and ',
  );
