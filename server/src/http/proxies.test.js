import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import express from 'express';
import {createClient} from '../../testing/client.js';
import {networkOf, trustProxies} from './proxies.js';

async function behind(t, TRUSTED_PROXIES) {
  const app = express();
  const warn = t.mock.fn();
  trustProxies(app, {settings: {mode: 'serve', TRUSTED_PROXIES}, log: {warn}});
  const server = app
    .use((request, response) => response.json(request.ip))
    .listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const client = createClient(`http://127.0.0.1:${server.address().port}`);
  const callerOf = forwarded =>
    client.get('/', undefined, {'x-forwarded-for': forwarded});
  return {callerOf, warnings: () => warn.mock.callCount()};
}

test('a forwarded port is no part of the caller’s address', async t => {
  const {callerOf, warnings} = await behind(t, 'loopback');
  for (const [forwarded, caller] of [
    ['192.0.2.1:5001', '192.0.2.1'],
    ['[2001:db8::1]:5001', '2001:db8::1'],
    ['2001:db8::1', '2001:db8::1'],
    ['192.0.2.9, 192.0.2.1:5001, 127.0.0.1:80', '192.0.2.1'],
  ]) {
    assert.equal(await callerOf(forwarded), caller);
  }
  assert.equal(warnings(), 0);
});

test('the addresses of one IPv6 subscriber count as one', () =>
  assert.deepEqual(
    [
      '2001:db8::1',
      '2001:db8:0:0:a::',
      '2001::7:1:2:3:4',
      '::ffff:192.0.2.1',
      '192.0.2.1',
    ].map(networkOf),
    [
      '2001:db8:0:0',
      '2001:db8:0:0',
      '2001:0:0:7',
      '::ffff:192.0.2.1',
      '192.0.2.1',
    ],
  ));

test('a count of proxies believes that many addresses', async t => {
  const {callerOf} = await behind(t, 2);
  assert.equal(await callerOf('192.0.2.9, 192.0.2.1, 192.0.2.2'), '192.0.2.1');
});

test('a proxy that is not trusted is not believed, and is logged once', async t => {
  const {callerOf, warnings} = await behind(t, '192.0.2.0/24');
  assert.equal(await callerOf('192.0.2.1'), '127.0.0.1');
  await callerOf('192.0.2.2');
  assert.equal(warnings(), 1);
});
