import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {runCommand} from '../../testing/command.js';
import {createInstallation} from '../../testing/database.js';

test('a second import must name its studbook, and a mistaken one can be removed', async t => {
  const {env, remove} = await createInstallation();
  t.after(remove);
  const file = join(env.DATA_DIR, 'export.csv');
  await writeFile(file, 'name,sire,dam\nAda,Rebel,Okänd\nBea,,Okänd');
  const run = (...words) => runCommand(words, env);

  assert.match(
    (await run('import-pedigree', file)).stdout,
    /most foals: "Okänd" \(2\)/,
  );
  const unnamed = await run('import-pedigree', file);
  assert.equal(unnamed.code, 1);
  assert.match(unnamed.stderr, /Give --source.*holds: "export.csv"/);
  assert.equal(
    (
      await run(
        'import-pedigree',
        file,
        '--source',
        'Export.csv',
        '--unknown',
        'okänd',
      )
    ).stdout,
    'Imported "export.csv": 0 added, 2 updated, 0 unchanged.\n',
  );

  assert.match(
    (await run('remove-pedigree', 'export.csv')).stdout,
    /4 removed, 0 kept/,
  );
  const again = await run('remove-pedigree', 'export.csv');
  assert.equal(again.code, 1);
  assert.match(again.stderr, /no studbook is called "export.csv"/);
});
