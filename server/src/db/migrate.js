import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';

/** Applies what is new. Servers that start together take turns on a lock. */
export const migrate = (engine, log) =>
  engine.withClient(dbClient =>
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
