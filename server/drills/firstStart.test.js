import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {openEmbedded} from '../src/db/embedded.js';
import {BIN} from '../testing/command.js';
import {eventually} from '../testing/expect.js';

test('a first start that is killed while it makes the database is made good by the next', async t => {
  const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'equestrian-drill-'));
  t.after(() => fs.rmSync(DATA_DIR, {recursive: true}));
  const first = spawn(process.execPath, [BIN, 'local', '--bare'], {
    env: {DATA_DIR, PORT: '0'},
  });
  const exited = once(first, 'exit');
  const isBegun = folder => fs.existsSync(join(DATA_DIR, folder, 'PG_VERSION'));
  await eventually(
    () => assert.ok(['database', 'database.new'].some(isBegun)),
    2400,
  ).finally(() => first.kill('SIGKILL'));
  await exited;

  const db = await openEmbedded(DATA_DIR);
  assert.deepEqual((await db.query({text: 'select 1'})).rows, [[1]]);
  await db.close();
  assert.deepEqual(fs.readdirSync(DATA_DIR).sort(), ['database', 'lock']);
});
