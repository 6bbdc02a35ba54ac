import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {excerptOf, isOlder, newPostSchema, readLink} from './index.js';

const seeded = {seed: 4, numRuns: 500};

test('a link is taken as people paste it', () => {
  const cases = [
    ['https://example.com/@rider', 'example.com'],
    ['https://a.example/?x=@b.example', 'a.example'],
    ['https://a.example#@b.example', 'a.example'],
    ['https://example.com', 'example.com'],
    [
      ' <HTTPS://Example.COM./Entries>\u200e',
      'example.com',
      'https://example.com/Entries',
    ],
    ['www.example.com/a', 'www.example.com', 'https://www.example.com/a'],
    ['example.com:8443/a', 'example.com', 'https://example.com:8443/a'],
    ['https://exаmple.com', 'xn--exmple-4nf.com', 'https://xn--exmple-4nf.com'],
    ['https://ｅxample。com', 'example.com', 'https://example.com'],
    [
      'https://gestüt.de/fü%20r\\',
      'xn--gestt-nva.de',
      'https://xn--gestt-nva.de/f%C3%BC%20r%5C',
    ],
  ];
  for (const [input, domain, url = input] of cases) {
    assert.deepEqual(readLink(input), {url, domain});
  }
});

test('a link that could mislead, or is none, is refused with the reason', () => {
  const cases = [
    [
      /user name/,
      'https://a.example@b.example',
      'https://a:b@c.example',
      'a.example\\@b.example',
    ],
    [
      /starts with https/,
      'http://example.com',
      'data:text/html,Hi',
      'https:example.com',
      'mailto:a@b.example',
    ],
    [
      /such as/,
      'https://',
      'https:///example.com',
      '//example.com',
      'not a link',
      'https://localhost',
      'https://127.0.0.1',
      'https://0x7f.1',
      'https://[::1]',
      'https://a.example\\.b.example',
      'https://a.example＠b.example',
      'https://a%2eexample.com',
      'https://example.com:70000',
      'https://example.com/a\nb',
      'https://example.com/\ud83c',
    ],
    [
      /at most/,
      `https://example.com/${'a'.repeat(2048)}`,
      `https://example.com/${'ü'.repeat(400)}`,
    ],
  ];
  for (const [reason, ...inputs] of cases) {
    for (const input of inputs) {
      assert.match(readLink(input).problem ?? 'accepted', reason, input);
    }
  }
});

test('the longest label and domain are taken, in any script, and no longer', () => {
  const longest = `${`${'a'.repeat(63)}.`.repeat(3)}${'b'.repeat(58)}.ie`;
  assert.equal(readLink(longest).domain, longest);
  assert.equal(readLink(longest.replaceAll('.', '。')).domain, longest);
  assert.match(readLink(`${'馬'.repeat(50)}.cn`).domain, /^xn--/);
  for (const input of [
    longest.replace('b', 'bb'),
    `${'a'.repeat(64)}.ie`,
    `${'馬'.repeat(2000)}.cn`,
    `a${' '.repeat(2000)}b.ie`,
  ]) {
    assert.match(readLink(input).problem, /Enter a link/);
  }
});

test('the domain that is shown is the one that a browser opens', () => {
  const piece = fc.constantFrom(
    ...'@/\\?#:.%ü。＠ ',
    'a',
    'b.example',
    '.com',
    '443',
    '0x1',
  );
  const link = fc
    .array(piece, {maxLength: 5})
    .map(pieces => `https://a.example${pieces.join('')}`);
  fc.assert(
    fc.property(
      fc.oneof(link, fc.webUrl(), fc.string({unit: 'binary'})),
      input => {
        const {url, domain} = readLink(input);
        if (url) {
          assert.deepEqual(
            [new URL(url).protocol, new URL(url).hostname],
            ['https:', domain],
          );
          assert.deepEqual(readLink(url), {url, domain});
        }
      },
    ),
    {...seeded, numRuns: 3000},
  );
});

test('a post needs text, a photo or a link', () => {
  for (const post of [
    {text: 'Hi'},
    {mediaUrls: ['/media/a']},
    {externalLink: 'example.com'},
  ]) {
    assert.equal(newPostSchema.safeParse(post).success, true);
  }
  const blank = {text: ' ', externalLink: ' ', mediaUrls: [], horseIds: ['1']};
  assert.deepEqual(newPostSchema.safeParse(blank).error.issues[0].path, [
    'text',
  ]);
});

test('posts of the same moment are ordered by id as a number', () => {
  const post = id => ({createdAt: '2027-03-02T09:00:00.000Z', id: String(id)});
  const id = fc.bigInt(1n, 10n ** 17n);
  fc.assert(
    fc.property(id, id, (a, b) => isOlder(post(a), post(b)) === a < b),
    seeded,
  );
});

test('an excerpt is about six lines, and ends on a whole word or character', () => {
  assert.equal(excerptOf('word '.repeat(55)), null);
  assert.match(excerptOf('canter '.repeat(100)), /^(canter ){30,40}canter$/);
  assert.equal(excerptOf('1\n2\n3\n4\n5\n6\n7'), null);
  assert.equal(excerptOf('1\n2\n3\n4\n5\n6\n7\n8'), '1\n2\n3\n4\n5\n6');
  assert.match(excerptOf('🏇🏽'.repeat(2000)), /^(🏇🏽){200,260}$/u);
});
