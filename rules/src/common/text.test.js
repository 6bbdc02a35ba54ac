import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  countCharacters,
  line,
  optionalText,
  requiredText,
  text,
} from './text.js';

test('a limit counts what the reader sees, not code points', () => {
  assert.equal(text(2000).safeParse('🏇🏽'.repeat(2000)).success, true);
  assert.equal(
    text(2000).safeParse('🏇🏽'.repeat(2001)).error.issues[0].message,
    'Use at most 2,000 characters.',
  );
});

test('one character cannot smuggle in unbounded bytes', () => {
  assert.equal(text(10).safeParse(`e${'\u0301'.repeat(160)}`).success, false);
});

test('text that the database cannot store is refused', () => {
  assert.equal(text(10).safeParse('a\0b').success, false);
  assert.equal(text(10).safeParse('a\ud83c').success, false);
});

test('blank text is no text', () => {
  assert.equal(optionalText(10).parse(' \n '), null);
  assert.equal(
    requiredText(10, 'Name it.').safeParse('  ').error.issues[0].message,
    'Name it.',
  );
});

test('invisible text is blank, and joiners in real text stay', () => {
  for (const blank of [
    '\u200b',
    '\u200d \u2060\ufe0f',
    '\u200e\u00ad',
    '\u3164\u2800',
    '\u0007\u{e0067}',
  ]) {
    assert.equal(optionalText(10).parse(blank), null);
    assert.equal(requiredText(10).safeParse(blank).success, false);
  }
  for (const real of ['👩‍👩‍👧', '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'می\u200cروم', 'അവന്\u200d', '⠓']) {
    assert.equal(requiredText(10).parse(real), real);
  }
});

test('counting agrees with the platform segmenter', () => {
  const pieces = fc.constantFrom(
    'a',
    'é',
    'e\u0301',
    '🏇🏽',
    '👩‍👩‍👧',
    '🇮🇸',
    '\r\n',
    '馬',
  );
  const segmenter = new Intl.Segmenter();
  fc.assert(
    fc.property(
      fc.string({unit: pieces}),
      value => countCharacters(value) === [...segmenter.segment(value)].length,
    ),
    {seed: 1},
  );
});

test('a name is one line, and cannot turn the words after it', () => {
  for (const [typed, stored] of [
    ['Tess\u202e', 'Tess'],
    ['\u2067Tess\u200f ', 'Tess'],
    ['Tess\r\n\n of\u2028the\tMoor', 'Tess of the Moor'],
    ['山田\u3000花子', '山田\u3000花子'],
    ['می\u200cروم 👩‍👩‍👧', 'می\u200cروم 👩‍👩‍👧'],
  ]) {
    assert.equal(line(60).parse(typed), stored);
  }
});

test('a run of blank lines becomes one', () => {
  assert.equal(text(20).parse(`a${'\n'.repeat(300)}b`), 'a\n\nb');
  assert.equal(
    text(20).parse('\u200b\na\r\n  b\n \n\u2800\u2029\u200b\nc'),
    'a\n  b\n\nc',
  );
});

test('the shortcut for plain text counts each character as the segmenter does', () => {
  const segmenter = new Intl.Segmenter();
  for (let code = 0; code < 0x2100; code += 1) {
    const value = `\n${String.fromCharCode(code)}a馬${String.fromCharCode(code, code)}\n`;
    // The two may know different versions of Unicode, but not for these.
    if (code < 0x370 || code >= 0x2000) {
      assert.equal(
        countCharacters(value),
        [...segmenter.segment(value)].length,
        value,
      );
    }
  }
  assert.equal(countCharacters('a'.repeat(50), 11), 11);
});
