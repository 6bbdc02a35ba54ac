import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {runCommand} from '../../testing/command.js';
import {createInstallation} from '../../testing/database.js';
import {startTestServer} from '../../testing/server.js';

test('`equestrian moderator` grants the role and takes it away', async context => {
  const {env, remove} = await createInstallation();
  context.after(remove);
  // The embedded database takes one process at a time.
  const withServer = async work => {
    const server = await startTestServer({env});
    return work(server).finally(server.stop);
  };
  const {credential} = await withServer(server =>
    server.signUp({handle: 'steward'}),
  );
  const queueStatus = () =>
    withServer(async server => {
      const {accessToken} = await server.anonymous.post('/auth/session', {
        provider: 'local',
        credential,
      });
      return (await server.clientFor(accessToken).request('GET', '/reports'))
        .status;
    });

  const added = await runCommand(['moderator', 'add', '@Steward'], env);
  assert.deepEqual(
    [added.code, added.stdout],
    [0, '@steward is now a moderator.\n'],
  );
  assert.equal(await queueStatus(), 200);

  assert.equal(
    (await runCommand(['moderator', 'remove', 'steward'], env)).code,
    0,
  );
  assert.equal(await queueStatus(), 403);

  const unknown = await runCommand(['moderator', 'add', 'nobody_here'], env);
  assert.notEqual(unknown.code, 0);
  assert.match(unknown.stderr, /no account has the handle @nobody_here/);

  const DATA_DIR = join(env.DATA_DIR, 'elsewhere');
  const astray = await runCommand(['moderator', 'add', 'steward'], {DATA_DIR});
  assert.deepEqual([astray.code, existsSync(DATA_DIR)], [1, false]);
  assert.match(astray.stderr, /DATABASE_URL is not set/);
});
