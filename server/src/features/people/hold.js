// A write that ties two accounts together holds both of their rows. A block, a
// deletion, a moderator's hiding or a change of type then either waits and finds
// what was written, or has committed and is seen. Take this lock before any other.
import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {requireVisibleUser} from '../visibility/policy.js';

const lockAccounts = (db, ids, strength) =>
  db.all(sql`
    select id, type, hidden from users where id = any (${ids}::bigint[]) and not deleted
    order by id for ${strength}`);

/** The viewer's own `{id, type, hidden}`, which then stay as they are. */
export const holdOwnAccount = async (db, viewerId) =>
  (await lockAccounts(db, [viewerId], sql`share`))[0];

/** Holds these accounts, whatever their state. Check visibility in a later statement. */
export const holdAccounts = (db, ids) => lockAccounts(db, ids, sql`share`);

export const holdBoth = (db, viewerId, userId) =>
  holdAccounts(db, [viewerId, userId]);

/** `requireVisibleUser`, with an answer that stays true until the transaction ends. */
export async function holdVisibleUser(db, viewerId, userId) {
  await holdBoth(db, viewerId, userId);
  return requireVisibleUser(db, viewerId, userId);
}

/** For a block: waits for every write that holds either account. 404 if the other is gone. */
export async function holdBothAlone(db, viewerId, userId) {
  const held = await lockAccounts(db, [viewerId, userId], sql`no key update`);
  found(
    held.some(({id}) => id === userId),
    'profile',
  );
}
