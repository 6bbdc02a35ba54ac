import {fileURLToPath} from 'node:url';

// The migrator's loader would leave a cache folder behind, even under `--memory`.
process.env.JITI_FS_CACHE = 'false';
const {runner} = await import('node-pg-migrate');

async function requireUtf8(client) {
  const {rows} = await client.query('show server_encoding');
  const encoding = rows[0].server_encoding;
  if (encoding !== 'UTF8') {
    throw new Error(
      `its encoding is ${encoding}, and it must be UTF8. Create one with \`createdb --encoding=UTF8 --template=template0\`.`,
    );
  }
}

/** Applies what is new. Servers that start together take turns on a lock. */
export const migrate = (engine, log) =>
  engine.withMigrationClient(async dbClient => {
    await requireUtf8(dbClient);
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => log.debug(message),
    });
  });
