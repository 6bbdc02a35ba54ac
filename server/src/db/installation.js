import {randomBytes} from 'node:crypto';
import {SetupError} from '../errors.js';
import {sql} from './sql.js';

/**
 * Marks a new database as belonging to `local` or `serve`, and refuses the
 * other: the stand-in sign-in and payments must never meet real accounts.
 */
export async function claimDatabase(db, mode) {
  await db.run(sql`
    insert into installation (mode, local_token_secret)
    values (${mode}, ${randomBytes(32).toString('hex')})
    on conflict do nothing`);
  const installation = await db.one(
    sql`select mode, local_token_secret from installation`,
  );
  if (installation.mode !== mode) {
    throw new SetupError(
      `this database belongs to \`equestrian ${installation.mode}\`. Give \`equestrian ${mode}\` a database of its own.`,
    );
  }
  return installation;
}
