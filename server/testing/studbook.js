import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {sql} from '../src/db/sql.js';
import {importStudbook} from '../src/features/pedigree/import/index.js';
import {openTable} from '../src/features/pedigree/import/table.js';

/**
 * Imports this text into a test server's base, as a studbook of its own unless
 * `studbook` names one. Gives the summary, and the studbook's `ids` by name.
 */
export async function importText(
  {db, env},
  text,
  {studbook = randomUUID(), ...options} = {},
) {
  const file = join(env.DATA_DIR, randomUUID());
  await writeFile(file, text);
  const summary = await importStudbook(db, await openTable(file, options), {
    ...options,
    studbook,
    onProgress() {},
  });
  const entries = await db.all(
    sql`select name, id from pedigree_entries where studbook = ${studbook}`,
  );
  return {
    ...summary,
    studbook,
    ids: Object.fromEntries(entries.map(({name, id}) => [name, id])),
  };
}
