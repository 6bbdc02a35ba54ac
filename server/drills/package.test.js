// The package as an operator installs it: outside the checkout, from a tarball and from git.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {PACKAGE_ROOT} from '../src/settings.js';
import {createClient, signUp} from '../testing/client.js';
import {startCommand} from '../testing/command.js';
import {jpeg} from '../testing/pictures.js';

const npm = (cwd, ...args) =>
  execFileSync('npm', args, {cwd, encoding: 'utf8', stdio: 'pipe'}).trim();

const SOURCES = {
  'npm pack': dir =>
    join(
      dir,
      npm(PACKAGE_ROOT, 'pack', '--silent', `--pack-destination=${dir}`),
    ),
  'a git URL': () => `git+${pathToFileURL(PACKAGE_ROOT)}`,
};

async function runMainJob(url) {
  const [owner, reader] = [await signUp(url), await signUp(url)];
  const horse = await owner.post('/horses', {name: 'Maple', sex: 'mare'});
  const photo = await owner.upload(await jpeg());
  const post = await owner.post('/posts', {
    mediaUrls: [photo.url],
    horseIds: [horse.id],
  });
  await reader.put(`/users/${owner.id}/follow`);
  assert.deepEqual(
    (await reader.all('/feed')).map(({id}) => id),
    [post.id],
  );
}

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it runs the main job with its preview and without React Native`, async t => {
    const dir = mkdtempSync(join(tmpdir(), 'equestrian-package-'));
    let server;
    t.after(async () => {
      await server?.stop();
      rmSync(dir, {recursive: true, force: true});
    });
    npm(dir, 'install', `--prefix=${dir}`, source(dir));
    const installed = readdirSync(join(dir, 'node_modules'));
    assert.deepEqual(
      installed.filter(library => library.includes('react')),
      [],
    );

    server = await startCommand(
      ['local'],
      {HOME: dir},
      join(dir, 'node_modules/.bin/equestrian'),
    );
    const visitor = createClient(server.url);
    const script = /src="\.?(\/[^"]+\.js)"/.exec(await visitor.get('/'))[1];
    assert.ok((await visitor.get(script)).length > 0);
    assert.ok(
      (await visitor.get('/auth/options')).local.demoAccounts.length >= 12,
    );
    await runMainJob(server.url);
    assert.ok(
      existsSync(join(dir, '.equestrian/database')),
      'its data is outside the package',
    );
  });
}
