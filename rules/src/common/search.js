// One rule matches the names of people, horses and pedigree entries. The server
// has it in SQL (`db/hasEveryWord.js`), and a test holds the two together.

// Folding can make one character eighteen, so these count what it gives.
const MAX_STORED_LENGTH = 300;
const MAX_TYPED_LENGTH = 100;
const MAX_TYPED_WORDS = 10;

// Accents, Hebrew points and Arabic vowels, which people seldom type.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]|[\u064b-\u065f\u0670]/g;
const WITHIN_WORD =
  /['’‘`ʼ.\u05f3\u05f4\u0640\p{Default_Ignorable_Code_Point}]/gu;

const PLAIN_LETTERS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  þ: 'th',
  // The forms that end a word: the start of a name must match without them.
  ς: 'σ',
  '\u05da': '\u05db',
  '\u05dd': '\u05de',
  '\u05df': '\u05e0',
  '\u05e3': '\u05e4',
  '\u05e5': '\u05e6',
  // Letters that Arabic and Persian keyboards write differently.
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '\u0671': '\u0627',
  '\u06a9': '\u0643',
  '\u06cc': '\u064a',
};
const VARIANT_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

const HIRAGANA = /[\u3041-\u3096]/g;
const toKatakana = kana => String.fromCharCode(kana.charCodeAt(0) + 0x60);

// Most names, which are much quicker to recognise than to fold.
const PLAIN_WORDS = /^[a-zA-Z\d]+( [a-zA-Z\d]+)*$/;

/** The form in which names are compared: no case, accents or punctuation. */
export const foldForSearch = name =>
  PLAIN_WORDS.test(name)
    ? name.toLowerCase()
    : name
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(WITHIN_WORD, '')
        .replace(VARIANT_LETTER, letter => PLAIN_LETTERS[letter])
        .replace(HIRAGANA, toKatakana)
        .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
        .trim();

const cut = (folded, length) =>
  folded.length > length
    ? [...folded].slice(0, length).join('').trim()
    : folded;

/** What a `search_name` column holds for a record's names. It always fits an index. */
export const searchName = (...names) =>
  names
    .map(name => cut(foldForSearch(name ?? ''), MAX_STORED_LENGTH))
    .filter(Boolean)
    .join(' ');

/** What was typed, folded: as one `phrase`, and as its different `words`. */
export function readSearch(typed) {
  const phrase = cut(foldForSearch(typed), MAX_TYPED_LENGTH);
  const words = [...new Set(phrase.split(' '))].filter(Boolean);
  return {phrase, words: words.slice(0, MAX_TYPED_WORDS)};
}

/** One or two Latin letters occur inside half of all names. */
export const mustStartWord = word => /^[a-z\d]{1,2}$/.test(word);

/** Whether folded text holds all of `words`, in any order. */
export const hasEveryWord = (folded, words) =>
  words.every(word =>
    mustStartWord(word)
      ? ` ${folded}`.includes(` ${word}`)
      : folded.includes(word),
  );

const MAX_TERM_LENGTH = 40;
// Thai, Lao, kana and Han, which leave no space between words.
const UNSPACED = /[\u0e00-\u0eff\u30a1-\u30ff\u3400-\u9fff]+/g;

const inPairs = run =>
  ` ${[...run].map((_, at) => run.slice(at, at + 2)).join(' ')} `;

/**
 * The different folded words of a region, bio or breed, or of a search for one.
 * Each typed term must start a stored one. Unspaced text gives overlapping pairs.
 */
export function termsIn(text) {
  const words = foldForSearch(text ?? '')
    .replace(UNSPACED, inPairs)
    .split(' ')
    .filter(Boolean);
  return [...new Set(words.map(word => cut(word, MAX_TERM_LENGTH)))];
}
