// `equestrian serve` as it is deployed: two processes behind a load balancer, on
// one PostgreSQL, one object store and a real sign-in provider.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request as httpRequest} from 'node:http';
import {after, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {runDueChores} from '../src/chores.js';
import {sql} from '../src/db/sql.js';
import {openServices} from '../src/services.js';
import {readSettings} from '../src/settings.js';
import {createClient, formWith} from '../testing/client.js';
import {runCommand, startCommand} from '../testing/command.js';
import {assertRefused, eventually} from '../testing/expect.js';
import {startOidcProvider} from '../testing/oidcProvider.js';
import {jpeg} from '../testing/pictures.js';
import {openSocket} from '../testing/socket.js';
import {startBalancer} from './lib/balancer.js';
import {startObjectStore, startPostgres} from './lib/processes.js';

const [postgres, store, provider] = await Promise.all([
  startPostgres(),
  startObjectStore(),
  startOidcProvider(),
]);
const env = {
  ...provider.env,
  ...store.env,
  DATABASE_URL: postgres.createDatabase('live'),
  // Not all of loopback, whose other addresses stand for callers here.
  TRUSTED_PROXIES: '127.0.0.1',
};
const serve = extra => startCommand(['serve'], {...env, ...extra});

// Together, on an empty database: both must come through the migrations.
const servers = await Promise.all([serve(), serve()]);
const balancer = await startBalancer(servers);
const anonymous = createClient(balancer.url);

after(async () => {
  balancer.stop();
  provider.stop();
  await Promise.all([
    store.stop(),
    ...servers.map(server => server.stop('SIGKILL')),
  ]);
  postgres.remove();
});

async function join(handle, type = 'rider') {
  const {nonce} = await anonymous.post('/auth/nonce');
  const credential = await provider.idTokenFor(handle, nonce);
  const {accessToken: token} = await anonymous.post('/auth/session', {
    provider: 'oidc',
    credential,
  });
  const client = createClient(balancer.url, {token});
  const {id} = await client.post('/users', {displayName: handle, handle, type});
  return {
    id,
    token,
    ...client,
    on: server => createClient(server.url, {token}),
  };
}

test('no stand-in sign-in, stand-in payment, demo content or preview is reachable', async () => {
  assert.equal((await anonymous.get('/auth/options')).local, null);
  await assertRefused(
    anonymous.request('POST', '/auth/session', {provider: 'local'}),
    400,
    {field: 'provider'},
  );
  await assertRefused(anonymous.request('GET', '/'), 404);

  const [trainer, rider] = [
    await join('trainer', 'trainer'),
    await join('rider'),
  ];
  assert.deepEqual(
    [await rider.all('/users?q=demo'), await rider.all('/pedigree?q=a')],
    [[], []],
  );
  await trainer.put('/credit-packs', {
    currency: 'EUR',
    packs: [{credits: 5, priceMinor: 10_000}],
  });
  await assertRefused(
    rider.request('POST', `/wallets/${trainer.id}/purchases`, {credits: 5}),
    409,
  );
  assert.equal((await rider.get(`/wallets/${trainer.id}`)).balance, 0);
});

test('local and serve refuse each other’s database', async () => {
  const asLocal = await runCommand(['local', '--bare'], {
    DATABASE_URL: env.DATABASE_URL,
  });
  assert.deepEqual(
    [asLocal.code, /belongs to `equestrian serve`/.test(asLocal.stderr)],
    [1, true],
  );

  const DATABASE_URL = postgres.createDatabase('trial');
  await (await startCommand(['local', '--bare'], {DATABASE_URL})).stop();
  const asServe = await runCommand(['serve'], {...env, DATABASE_URL});
  assert.deepEqual(
    [asServe.code, /belongs to `equestrian local`/.test(asServe.stderr)],
    [1, true],
  );
});

test('a server whose bucket refuses it does not start', async () => {
  const {code, stderr} = await runCommand(['serve'], {
    ...env,
    S3_SECRET_ACCESS_KEY: 'mistyped',
  });
  assert.equal(code, 1);
  assert.match(
    stderr,
    /bucket pictures cannot be used \(SignatureDoesNotMatch/,
  );
});

test('a reply reaches a socket held by the other server', async () => {
  const rider = await join('asker');
  const socket = await openSocket(servers[0].url, rider.token);
  const elsewhere = rider.on(servers[1]);
  const horse = await elsewhere.post('/horses', {
    name: 'Conker',
    sex: 'gelding',
  });
  const thread = await elsewhere.post('/ai/threads', {
    adviser: 'coach',
    horseId: horse.id,
  });
  await elsewhere.post(`/ai/threads/${thread.id}/messages`, {
    text: 'Plan his month.',
  });
  await eventually(() =>
    assert.equal(socket.events.at(-1).message?.threadId, thread.id),
  );
  socket.close();
});

test('deleting an account on one server ends it on the other, and empties the store', async () => {
  const rider = await join('leaver');
  const {url} = await rider.on(servers[0]).upload(await jpeg());
  await rider.post('/posts', {mediaUrls: [url]});
  assert.equal((await rider.on(servers[1]).request('GET', url)).status, 200);
  assert.equal((await store.names()).length, 3);

  const socket = await openSocket(servers[0].url, rider.token);
  await rider.on(servers[1]).delete('/users/me');
  await assertRefused(rider.on(servers[0]).request('GET', '/feed'), 401);
  assert.equal(await socket.closed, 4401);
  await eventually(async () => assert.deepEqual(await store.names(), []));
});

test('limits hold across servers', async () => {
  const rider = await join('busy');
  const sockets = await Promise.all(
    Array.from({length: 11}, (_, i) =>
      openSocket(servers[i % 2].url, rider.token),
    ),
  );
  assert.equal(sockets.filter(({events}) => events.length > 0).length, 10);
  sockets.forEach(socket => socket.close());

  let accepted = 1;
  while (
    (await rider.request('PUT', '/posts/999999/like')).status !== 429 &&
    accepted <= 600
  ) {
    accepted += 1;
  }
  assert.equal(accepted, 600);
});

test('the sign-in limit counts the caller’s own address, whatever the caller claims', async () => {
  async function signInFrom(localAddress, claimed) {
    const headers = {
      'content-type': 'application/json',
      'x-forwarded-for': claimed,
    };
    const request = httpRequest(`${balancer.url}/auth/session`, {
      method: 'POST',
      localAddress,
      headers,
    });
    const [response] = await once(
      request.end('{"provider": "oidc", "credential": "guess"}'),
      'response',
    );
    return response.resume().statusCode;
  }
  for (let attempt = 1; attempt <= 60; attempt += 1) {
    assert.equal(await signInFrom('127.0.0.2', `127.0.1.${attempt}`), 401);
  }
  assert.equal(await signInFrom('127.0.0.2', '127.0.1.61'), 429);
  assert.equal(await signInFrom('127.0.0.3', '127.0.0.2'), 401);
});

test('a chore that is due on two servers runs on one', async () => {
  const settings = readSettings('serve', {
    ...env,
    DATABASE_URL: postgres.createDatabase('chores'),
  });
  const both = await Promise.all([
    openServices(settings),
    openServices(settings),
  ]);
  const done = [];
  const log = {
    debug: ({chore}) => done.push(chore),
    error: ({err}) => assert.fail(err),
  };
  await Promise.all(both.map(services => runDueChores({...services, log})));
  const known = await both[0].db.all(sql`select name from chores`);
  await Promise.all(both.map(services => services.close()));
  assert.ok(done.includes('unused uploads'));
  assert.deepEqual(done.sort(), known.map(({name}) => name).sort());
});

test('a killed server and a crashed database lose no write and duplicate none', async () => {
  const writers = [
    await join('writer_a'),
    await join('writer_b'),
    await join('writer_c'),
  ];
  const acknowledged = [];
  const statuses = [];
  let writing = true;

  // As the phone's outbox does: the same key until the server confirms it.
  async function write(writer) {
    for (let key = randomUUID(); writing || key; await setTimeout(100)) {
      key ??= randomUUID();
      const {status} = await writer.request(
        'POST',
        '/posts',
        {text: key},
        {'idempotency-key': key},
      );
      statuses.push(status);
      if (status === 201) {
        acknowledged.push(key);
        key = undefined;
      }
    }
  }
  async function until(status, times) {
    const from = statuses.length;
    await eventually(() =>
      assert.ok(
        statuses.slice(from).filter(seen => seen === status).length >= times,
      ),
    );
  }

  const loops = writers.map(write);
  try {
    await until(201, 15);
    await servers[0].stop('SIGKILL');
    await until(201, 15);
    servers[0] = await serve();
    await until(201, 15);
    postgres.crash();
    await until(503, 15);
    await assertRefused(writers[0].request('GET', '/feed'), 503, {
      message: /database/,
    });
    postgres.start();
    await until(201, 15);
  } finally {
    writing = false;
  }
  await Promise.all(loops);

  const stored = await Promise.all(
    writers.map(writer => writer.all(`/users/${writer.id}/posts`)),
  );
  assert.deepEqual(
    stored
      .flat()
      .map(({text}) => text)
      .sort(),
    acknowledged.sort(),
  );
  assert.deepEqual([...new Set(statuses)].sort(), [201, 503]);

  // The server that was never restarted hears notifications again.
  await eventually(async () => {
    const rider = await join(`after_${randomUUID().slice(0, 8)}`);
    const socket = await openSocket(servers[1].url, rider.token);
    await rider.delete('/auth/session');
    assert.equal(await socket.closed, 4401);
  }, 3);
});

test('a backup restores into a new database that serves the same account', async t => {
  const rider = await join('careful');
  const {url} = await rider.upload(await jpeg());
  const horse = await rider.post('/horses', {
    name: 'Sterling',
    sex: 'gelding',
    photoUrl: url,
  });

  postgres.run(
    'pg_dump',
    '--format=custom',
    '--file=backup.dump',
    env.DATABASE_URL,
  );
  const DATABASE_URL = postgres.createDatabase('restored');
  postgres.run(
    'pg_restore',
    '--no-owner',
    '--exit-on-error',
    `--dbname=${DATABASE_URL}`,
    'backup.dump',
  );
  const restored = await serve({DATABASE_URL});
  t.after(() => restored.stop());

  const client = rider.on(restored);
  assert.deepEqual(
    await client.get(`/horses/${horse.id}`),
    await rider.get(`/horses/${horse.id}`),
  );
  assert.equal((await client.request('GET', url)).status, 200);
  await client.post('/posts', {text: 'Back again', horseIds: [horse.id]});
});

test('an unreachable store fails the upload cleanly, and nothing else', async () => {
  const rider = await join('unlucky');
  await store.stop();
  await assertRefused(
    rider.request('POST', '/media', formWith(await jpeg())),
    503,
    {message: /storage/},
  );
  await rider.post('/posts', {text: 'Words still go through'});

  const restarted = await serve();
  await restarted.stop();
  assert.match(
    restarted.output(),
    /ECONNREFUSED.*picture storage is not answering/,
  );
});
