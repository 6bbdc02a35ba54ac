// `formats/N` holds what release format N stored, recorded by running that release:
// its tables, its pictures, a phone's storage, and what its API answered.
import {cp, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import {openEmbedded} from '../src/db/embedded.js';
import {openPostgres} from '../src/db/postgres.js';
import {createLog} from '../src/log.js';
import {createInstallation} from './database.js';

const MIGRATIONS_IN_FORMAT = {1: 13};

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));

export const readRecorded = async (format, name) =>
  JSON.parse(await readFile(fromHere(`formats/${format}/${name}.json`)));

async function restoreTable(client, table, records) {
  const {rows} = await client.query(
    `select string_agg(column_name::text, ', ') as columns, bool_or(is_identity = 'YES') as numbered
    from information_schema.columns
    where table_schema = 'public' and table_name = $1 and is_generated = 'NEVER'`,
    [table],
  );
  const [{columns, numbered}] = rows;
  await client.query(
    `insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, $1)`,
    [JSON.stringify(records)],
  );
  if (numbered) {
    await client.query(
      `select setval('${table}_id_seq', max(id) + 100) from ${table}`,
    );
  }
}

/** An installation as the release of that format left it. */
export async function createReleasedInstallation(format) {
  const installation = await createInstallation();
  const {DATA_DIR, DATABASE_URL} = installation.env;
  await cp(fromHere(`formats/${format}/media`), join(DATA_DIR, 'media'), {
    recursive: true,
  });
  const tables = await readRecorded(format, 'database');
  const engine = await (DATABASE_URL
    ? openPostgres(DATABASE_URL, createLog({LOG_LEVEL: 'error'}))
    : openEmbedded(DATA_DIR));
  await engine.withMigrationClient(async client => {
    await runner({
      dbClient: client,
      dir: fromHere('../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      count: MIGRATIONS_IN_FORMAT[format],
      log() {},
    });
    // The rows already hold what their triggers did.
    await client.query('set session_replication_role = replica');
    for (const [table, records] of Object.entries(tables)) {
      await restoreTable(client, table, records);
    }
    // Or they would expire, thirty days after they were recorded.
    await client.query('update idempotency_keys set created_at = now()');
  });
  await engine.close();
  return installation;
}
