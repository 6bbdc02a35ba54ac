import {sql} from '../db/sql.js';
import {SetupError} from '../errors.js';
import {handleSchema} from '../rules.js';
import {withDatabase} from './withDatabase.js';

async function setModerator(typed, moderator) {
  const {data: handle = typed} = handleSchema.safeParse(typed);
  const changed = await withDatabase(db =>
    db.run(
      sql`update users set moderator = ${moderator} where handle = ${handle} and not deleted`,
    ),
  );
  if (!changed) {
    throw new SetupError(`no account has the handle @${handle}.`);
  }
  console.log(`@${handle} is ${moderator ? 'now' : 'no longer'} a moderator.`);
}

export const addModerator = handle => setModerator(handle, true);

export const removeModerator = handle => setModerator(handle, false);
