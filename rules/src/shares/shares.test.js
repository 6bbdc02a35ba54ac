import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shareInApp, shareKeyIn} from './index.js';

const KEY = '0123456789abcdef'.repeat(2);

test('finds the key in a web address and in the app’s own', () => {
  assert.equal(shareInApp(KEY), `social.equestrian.app://s/${KEY}`);
  for (const url of [
    shareInApp(KEY),
    `https://example.com/s/${KEY}`,
    `https://example.com/s/${KEY}/?from=chat#top`,
  ]) {
    assert.equal(shareKeyIn(url), KEY, url);
  }
});

test('finds none in any other address', () => {
  for (const url of [
    null,
    `social.equestrian.app:/oauthredirect?state=/s/${KEY}`,
    `https://example.com/s/${KEY}0`,
    `https://example.com/s/${KEY}/target`,
    'https://example.com/s/../users/me',
  ]) {
    assert.equal(shareKeyIn(url), undefined, url);
  }
});
