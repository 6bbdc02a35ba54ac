import assert from 'node:assert/strict';
import {test} from 'node:test';
import {foldForSearch, hasEveryWord, readSearch, searchName} from './search.js';

const finds = (typed, name) =>
  hasEveryWord(searchName(name), readSearch(typed).words);

test('search ignores case, accents and apostrophes', () => {
  assert.equal(foldForSearch('  Sadler’s  WELLS '), 'sadlers wells');
  assert.equal(foldForSearch('Sóley-Þruma'), 'soley thruma');
  assert.equal(foldForSearch('100%_'), '100');
});

test('words match in any order and place, but short Latin ones start a word', () => {
  assert.equal(finds('star MIDNIGHT', 'Midnight Silver Star'), true);
  assert.equal(finds('si', 'Midnight Silver Star'), true);
  assert.equal(finds('il', 'Midnight Silver Star'), false);
  assert.equal(finds('midnight moon', 'Midnight Silver Star'), false);
});

test('text that swells when folded is bounded', () => {
  const swollen = '\ufdfa'.repeat(100);
  assert.equal(readSearch(swollen).phrase.length <= 100, true);
  assert.equal(searchName(swollen).length <= 300, true);
  assert.equal(readSearch([...'abcdefghijklmnop'].join(' ')).words.length, 10);
});
