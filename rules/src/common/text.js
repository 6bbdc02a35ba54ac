import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {z} from 'zod';

export const TEXT_LIMITS = {
  name: 60,
  bio: 500,
  comment: 500,
  post: 2000,
  adviserMessage: 4000,
};

// One character can carry any number of combining marks.
const BYTES_PER_CHARACTER = 32;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/u;

// Anything but spaces, controls, joiners, fillers and blank glyphs.
const VISIBLE =
  /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffb\u{1d159}]/u;

// Latin, common punctuation and Han: none of these joins its neighbour.
const MAY_JOIN = /[^\n -\u02ff\u2010-\u2027\u4e00-\u9fff]/;

/** Counts characters as a reader sees them, and stops counting at `stopAt`. */
export function countCharacters(text, stopAt = Infinity) {
  if (!MAY_JOIN.test(text)) {
    return Math.min(text.length, stopAt);
  }
  const characters = graphemeSegments(text);
  let count = 0;
  while (count < stopAt && !characters.next().done) {
    count += 1;
  }
  return count;
}

export function fitsLimit(text, limit) {
  if (text.length <= limit) {
    return true;
  }
  const maxBytes = limit * BYTES_PER_CHARACTER;
  return (
    text.length <= maxBytes &&
    new TextEncoder().encode(text).length <= maxBytes &&
    countCharacters(text, limit + 1) <= limit
  );
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

// These reach past the text that holds them, into the sentence around it.
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** One line, which cannot turn the words that follow it. */
export const tidyLine = value =>
  value
    .replace(DIRECTION_CONTROLS, '')
    .replace(/[\s\p{Cc}]+/gu, gap => (/^\p{Zs}$/u.test(gap) ? gap : ' '))
    .trim();

/** At most one blank line in a row, and none at either end. */
export const tidyParagraphs = value =>
  value
    .split(LINE_BREAK)
    .map(each => (VISIBLE.test(each) ? each : ''))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

function textSchemas(tidy) {
  const plain = (limit, error = 'Enter text.') =>
    z
      .string({error})
      .refine(
        value => !UNSTORABLE.test(value),
        'Remove the unreadable character.',
      )
      .overwrite(value => (VISIBLE.test(value) ? tidy(value) : ''))
      .refine(
        value => fitsLimit(value, limit),
        `Use at most ${limit.toLocaleString('en')} characters.`,
      );
  const required = (limit, error) => plain(limit, error).min(1, error);
  const optional = limit =>
    plain(limit)
      .transform(value => value || null)
      .nullish();
  return [plain, required, optional];
}

/**
 * Tidied text, which is empty when nothing in it can be seen. The optional
 * kind may be left out, and blank becomes null.
 */
export const [text, requiredText, optionalText] = textSchemas(tidyParagraphs);

/** The same for names and titles. */
export const [line, requiredLine, optionalLine] = textSchemas(tidyLine);

const FILE_NAME_LENGTH = 40;

/** A name's letters and digits, joined by hyphens: safe on any disk. */
export const asFileName = name =>
  [...(name.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['_']).join('-')]
    .slice(0, FILE_NAME_LENGTH)
    .join('');
