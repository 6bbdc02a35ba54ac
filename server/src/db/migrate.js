import {fileURLToPath} from 'node:url';

// The migrator's loader would leave a cache folder behind, even under `--memory`.
process.env.JITI_FS_CACHE = 'false';
const {runner} = await import('node-pg-migrate');

/** Applies what is new. Servers that start together take turns on a lock. */
export const migrate = (engine, log) =>
  engine.withMigrationClient(dbClient =>
    runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: message => log.debug(message),
    }),
  );
