import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {createClient, signUp} from '../../testing/client.js';
import {BIN, runCommand, startCommand} from '../../testing/command.js';
import {createInstallation} from '../../testing/database.js';
import {jpeg} from '../../testing/pictures.js';

const BARE = ['local', '--bare'];

async function embeddedInstallation(t) {
  const {env, remove} = await createInstallation({embedded: true});
  const servers = [];
  t.after(() =>
    Promise.all(servers.map(server => server.stop('SIGKILL'))).then(remove),
  );
  const start = async (args, extra) =>
    servers[servers.push(await startCommand(args, {...env, ...extra})) - 1];
  return {env, start};
}

test('everything acknowledged before a kill -9 is there after the restart', async t => {
  const {start} = await embeddedInstallation(t);
  const first = await start(BARE);
  const rider = await signUp(first.url);
  const photo = await rider.upload(await jpeg());
  const horse = await rider.post('/horses', {
    name: 'Conker',
    sex: 'gelding',
    photoUrl: photo.url,
  });

  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;) {
      acknowledged.push(
        (await rider.post('/posts', {text: 'Still here', horseIds: [horse.id]}))
          .id,
      );
      if (acknowledged.length === 30) {
        first.stop('SIGKILL');
      }
    }
  }
  await Promise.allSettled([
    writeUntilKilled(),
    writeUntilKilled(),
    writeUntilKilled(),
  ]);
  await first.stop('SIGKILL');

  const again = createClient((await start(BARE)).url, {
    token: rider.accessToken,
  });
  const kept = (await again.all(`/horses/${horse.id}/posts`)).map(({id}) => id);
  assert.ok(acknowledged.length >= 30);
  assert.deepEqual(
    acknowledged.filter(id => !kept.includes(id)),
    [],
  );
  assert.ok((await again.get(photo.url)).length > 0);
});

test('a second process is refused; the first logs no token and stops cleanly', async t => {
  const {env, start} = await embeddedInstallation(t);
  const server = await start(BARE, {LOG_LEVEL: 'info'});
  const second = await runCommand(BARE, env);
  assert.equal(second.code, 1);
  assert.match(second.stderr, /in use by another equestrian process/);

  const rider = await signUp(server.url);
  await rider.post('/auth/refresh', {refreshToken: rider.refreshToken});
  await rider.get('/users?q=private+words');
  assert.equal(await server.stop(), 0);
  const logged = server
    .output()
    .split('\n')
    .filter(line => line.startsWith('{'))
    .map(line => JSON.parse(line));
  assert.ok(
    logged.some(
      ({route, status}) => route === '/auth/refresh' && status === 200,
    ),
  );
  assert.doesNotMatch(
    server.output(),
    new RegExp(`eyJ|private|${rider.credential}`),
  );
});

test('it stops when the shell that npm ran it in is ended', async t => {
  const {env} = await embeddedInstallation(t);
  // The second command keeps any shell from replacing itself with the server.
  const script = `"${process.execPath}" "${BIN}" local --bare; exit`;
  const shell = spawn('/bin/sh', ['-c', script], {
    env: {...env, PORT: '0', npm_lifecycle_script: script},
  });
  await once(shell.stdout, 'readable');
  shell.kill();
  assert.match(await text(shell.stdout), /"msg":"stopping"/);
});

test('settings meant for another PostgreSQL do not reach the embedded one', async t => {
  const {start} = await embeddedInstallation(t);
  const server = await start(BARE, {
    PGDATABASE: 'mine',
    PGUSER: 'me',
    PGOPTIONS: '-c default_transaction_read_only=on',
    PGSSLMODE: 'require',
    PGSSLNEGOTIATION: 'direct',
    PGREPLICATION: 'database',
    PGCLIENTENCODING: 'LATIN1',
    PGBINARY: '1',
  });
  const rider = await signUp(server.url, {displayName: 'Sóley 馬'});
  assert.equal((await rider.get('/users/me')).displayName, 'Sóley 馬');
});

test('--memory leaves nothing behind', async t => {
  const {env, start} = await embeddedInstallation(t);
  const scratch = mkdtempSync(join(env.DATA_DIR, 'scratch-'));
  const server = await start([...BARE, '--memory'], {
    DATA_DIR: join(scratch, 'data'),
    TMPDIR: scratch,
  });
  const rider = await signUp(server.url);
  assert.ok(
    (await rider.get((await rider.upload(await jpeg())).url)).length > 0,
  );
  await server.stop();
  assert.deepEqual(readdirSync(scratch), []);
});

test('serve without its settings exits, naming each', async () => {
  const {code, stderr} = await runCommand(['serve']);
  assert.equal(code, 1);
  assert.match(
    stderr,
    /DATABASE_URL[^]*PUBLIC_URL[^]*TOKEN_SECRET[^]*OIDC_ISSUER[^]*OIDC_CLIENT_ID/,
  );
});
