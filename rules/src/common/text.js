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

/** Counts characters as a reader sees them, and stops counting at `stopAt`. */
export function countCharacters(text, stopAt = Infinity) {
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

/** Trimmed text, which may be empty, as it is when nothing in it can be seen. */
export const text = (limit, error = 'Enter text.') =>
  z
    .string({error})
    .trim()
    .refine(
      value => !UNSTORABLE.test(value),
      'Remove the unreadable character.',
    )
    .overwrite(value => (VISIBLE.test(value) ? value : ''))
    .refine(
      value => fitsLimit(value, limit),
      `Use at most ${limit.toLocaleString('en')} characters.`,
    );

export const requiredText = (limit, error) => text(limit, error).min(1, error);

/** Text that may be left out; blank becomes null. */
export const optionalText = limit =>
  text(limit)
    .transform(value => value || null)
    .nullish();

const LETTERS_WITHOUT_ACCENT = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  þ: 'th',
};

/** The form in which names are searched: no case, accents or punctuation. */
export const foldForSearch = name =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`ʼ.]/g, '')
    .replace(/[æðđıłœøßþ]/g, letter => LETTERS_WITHOUT_ACCENT[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
