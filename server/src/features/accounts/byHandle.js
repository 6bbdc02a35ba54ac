import {sql} from '../../db/sql.js';
import {AppError} from '../../errors.js';
import {holdBoth} from '../people/hold.js';
import {findVisiblePerson} from './person.js';

/** The Person with this handle, who stays visible until the transaction ends. */
export async function holdPersonByHandle(db, viewerId, handle) {
  const {id = null} =
    (await db.one(sql`select id from users where handle = ${handle}`)) ?? {};
  await holdBoth(db, viewerId, id);
  const person = await findVisiblePerson(db, viewerId, id);
  if (!person) {
    throw new AppError('not_found', `Nobody here is called @${handle}.`, {
      field: 'handle',
    });
  }
  return person;
}
