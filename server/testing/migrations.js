import {readFileSync} from 'node:fs';
import {raw} from '../src/db/sql.js';

export const migration = name =>
  readFileSync(new URL(`../migrations/${name}.sql`, import.meta.url), 'utf8');

/** Runs several statements at once, which a prepared query cannot. */
export const runScript = (db, script) =>
  db.run(raw(`do $do$ begin execute $script$ ${script} $script$; end $do$`));
