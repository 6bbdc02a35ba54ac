import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {formWith, signUp} from '../testing/client.js';
import {startCommand} from '../testing/command.js';
import {createInstallation} from '../testing/database.js';
import {assertRefused} from '../testing/expect.js';
import {jpeg} from '../testing/pictures.js';

const DISK_BYTES = 1024 * 1024;

for (const folder of ['media', 'incoming']) {
  test(`a full disk under ${folder} fails the upload cleanly, until there is room`, async t => {
    const {env, remove} = await createInstallation();
    const [disk, incoming] = [folder, 'incoming'].map(name =>
      join(env.DATA_DIR, name),
    );
    [disk, incoming].forEach(path => mkdirSync(path, {recursive: true}));
    const server = await startCommand(['local', '--bare'], {
      ...env,
      TMPDIR: incoming,
    });
    t.after(async () => {
      await server.stop();
      spawnSync('umount', [disk]);
      await remove();
    });
    if (
      spawnSync('mount', [
        '-t',
        'tmpfs',
        '-o',
        `size=${DISK_BYTES}`,
        'tmpfs',
        disk,
      ]).status !== 0
    ) {
      return t.skip('mounting a small disk needs root');
    }

    const filler = join(disk, 'filler');
    writeFileSync(filler, Buffer.alloc(DISK_BYTES));
    const rider = await signUp(server.url);
    await assertRefused(
      rider.request('POST', '/media', formWith(await jpeg())),
      503,
      {message: /storage/},
    );
    await rider.post('/posts', {text: 'Words still go through'});

    rmSync(filler);
    assert.ok(
      (await rider.get((await rider.upload(await jpeg())).url)).length > 0,
    );
  });
}
