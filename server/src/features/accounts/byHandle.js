import {sql} from '../../db/sql.js';
import {AppError} from '../../errors.js';
import {canSeeUser} from '../visibility/policy.js';
import {personColumns} from './person.js';

/** The Person with this handle, whose deletion then waits for this transaction. */
export async function holdPersonByHandle(db, viewerId, handle) {
  const person = await db.one(sql`
    select ${personColumns('u')} from users u
    where handle = ${handle} and ${canSeeUser(viewerId, 'u')} for share of u`);
  if (!person) {
    throw new AppError('not_found', `Nobody here is called @${handle}.`, {
      field: 'handle',
    });
  }
  return person;
}
