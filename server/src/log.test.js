import assert from 'node:assert/strict';
import {test} from 'node:test';
import pino from 'pino';
import {createLog} from './log.js';

test('an error is logged with its causes, and without what drivers attach', () => {
  const {err} = createLog({LOG_LEVEL: 'silent'})[pino.symbols.serializersSym];
  const refused = Object.assign(new Error('connect refused'), {
    code: 'ECONNREFUSED',
    headers: {authorization: 'Bearer private'},
  });
  const logged = err(new TypeError('fetch failed', {cause: refused}));
  assert.equal(logged.cause.code, 'ECONNREFUSED');
  assert.doesNotMatch(JSON.stringify(logged), /private/);
});
