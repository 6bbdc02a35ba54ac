import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findLinks, handlesIn, mentionAt, withMention} from './textLinks.js';

const addressesIn = text =>
  findLinks(text).flatMap(({start, end, url}) =>
    url ? text.slice(start, end) : [],
  );

test('punctuation after an address is not part of it', () => {
  for (const address of [
    'https://example.com',
    'HTTPS://example.com/a?b=c,d#e',
    'https://example.com/wiki/Bay_(horse)',
    'https://example.com/watch?v=ab-_',
    'https://example.com/@rider',
  ]) {
    for (const around of [
      '_',
      'See _.',
      '(_),',
      '“_”',
      '_?!',
      '_… so',
      '_🐴',
    ]) {
      const text = around.replace('_', address);
      assert.deepEqual(addressesIn(text), [address], text);
      assert.deepEqual(handlesIn(text), []);
    }
  }
});

test('an address follows the rules of a post’s link', () => {
  assert.equal(
    findLinks('https://exаmple.com')[0].domain,
    'xn--exmple-4nf.com',
  );
  for (const text of [
    'https://a.example@b.example',
    'http://example.com/?by=@ana',
    'https://192.0.2.1/',
    'example.com',
    'https://...',
    '://example.com',
  ]) {
    assert.deepEqual(findLinks(text), [], text);
  }
});

test('finds each handle once, and none in an e-mail address', () => {
  assert.deepEqual(handlesIn('@Ana_B, (@ben)/@cal’s and\n@ana_b. @dee.So'), [
    'ana_b',
    'ben',
    'cal',
    'dee',
  ]);
  for (const text of [
    'jo@ana.example',
    'josé@ana',
    'jo+@ana-stud.example',
    '@ana@other.example',
    'example.com/@ana',
    '@renée',
    '@ab',
    `@${'a'.repeat(21)}`,
  ]) {
    assert.deepEqual(handlesIn(text), [], text);
  }
});

test('completes the mention at the caret', () => {
  const text = 'Ask @lex about it';
  const typing = mentionAt(text, 7);
  assert.equal(typing.typed, 'le');
  assert.deepEqual(withMention(text, typing, 'lena'), {
    text: 'Ask @lena about it',
    caret: 10,
  });
  assert.equal(mentionAt('@', 1).typed, '');
  assert.equal(mentionAt('jo@le', 5), null);
  assert.equal(mentionAt('@lena ', 6), null);
});
