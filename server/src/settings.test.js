import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from './settings.js';

const COMPLETE = {
  DATABASE_URL: 'postgres://127.0.0.1/equestrian',
  PUBLIC_URL: 'https://equestrian.example',
  TOKEN_SECRET: '6f1c0b7e9a4d4c2fb3e85a1d7c9e0f24',
  OIDC_ISSUER: 'https://id.example',
  OIDC_CLIENT_ID: 'app',
};

function problemsWith(mode, env) {
  try {
    readSettings(mode, env);
    return [];
  } catch ({message}) {
    return message.split('\n  ').slice(1);
  }
}

const namesIn = problems =>
  problems.map(problem => problem.split(' ')[0]).sort();

test('local needs no settings, and listens on loopback', () => {
  assert.equal(readSettings('local', {}).HOST, '127.0.0.1');
});

test('serve names every setting that is missing or blank', () => {
  assert.deepEqual(problemsWith('serve', COMPLETE), []);
  assert.deepEqual(
    namesIn(problemsWith('serve', {TOKEN_SECRET: ' '})),
    Object.keys(COMPLETE).sort(),
  );
});

test('serve names every setting that is weak or malformed', () => {
  const faults = {
    TOKEN_SECRET: 'a'.repeat(64),
    PUBLIC_URL: 'http://equestrian.example',
    OIDC_ISSUER: 'id.example',
    PORT: 'eighty',
    TRUSTED_PROXIES: 'true',
    TERMS_FILE: 'no-such-file.txt',
  };
  assert.deepEqual(
    namesIn(problemsWith('serve', {...COMPLETE, ...faults})),
    Object.keys(faults).sort(),
  );
});

test('loopback is the trusted proxy unless others are named or counted', () => {
  const trusted = TRUSTED_PROXIES =>
    readSettings('serve', {...COMPLETE, TRUSTED_PROXIES}).TRUSTED_PROXIES;
  assert.deepEqual([undefined, '10.0.0.0/8', '1'].map(trusted), [
    'loopback',
    '10.0.0.0/8',
    1,
  ]);
});

test('half of a service’s settings is refused, never filled in with a default host', () => {
  assert.deepEqual(
    namesIn(
      problemsWith('local', {S3_BUCKET: 'media', HYPERSWITCH_API_KEY: 'key'}),
    ),
    [
      'HYPERSWITCH_URL',
      'S3_ACCESS_KEY_ID',
      'S3_ENDPOINT',
      'S3_SECRET_ACCESS_KEY',
    ],
  );
});
