import assert from 'node:assert/strict';
import fs from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {createInstallation} from '../../testing/database.js';
import {openEmbedded} from './embedded.js';

test('a commit syncs the log before it returns, and a checkpoint the table', async t => {
  const {env, remove} = await createInstallation({embedded: true});
  const db = await openEmbedded(env.DATA_DIR);
  t.after(() => db.close().then(remove));
  const run = text => db.query({text});
  const inodeOf = path => fs.statSync(join(env.DATA_DIR, 'database', path)).ino;
  const fileOf = async expression =>
    (await run(`select ${expression}`)).rows[0][0];
  await run('create table notes (n int)');

  const synced = [];
  t.mock.method(fs, 'fsyncSync', file => synced.push(fs.fstatSync(file).ino));
  for (let n = 0; n < 5; n += 1) {
    synced.length = 0;
    await run(`insert into notes values (${n})`);
    const log = await fileOf('pg_walfile_name(pg_current_wal_lsn())');
    assert.ok(synced.includes(inodeOf(`pg_wal/${log}`)));
  }
  await run('checkpoint');
  assert.ok(
    synced.includes(inodeOf(await fileOf("pg_relation_filepath('notes')"))),
  );
});
