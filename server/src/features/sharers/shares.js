// A share is an invitation to a horse, open or accepted. It begins and ends only
// while the horse is held for `change`, which waits for its keepers' writes.
import {sql} from '../../db/sql.js';
import {holdBoth} from '../people/hold.js';

export const invitationOf = ({horseId, ownerId, userId}) => ({
  kind: 'invitation',
  horseId,
  fromId: ownerId,
  toId: userId,
});

/** Each `{horseId, userId, ownerId, status}` where the share `s` of the horse `h` meets the condition. */
export const sharesWhere = condition => sql`
  select s.horse_id, s.user_id, h.owner_id, s.status, h.private
  from horse_sharers s join horses h on h.id = s.horse_id
  where s.status <> 'ended' and ${condition}`;

export const isShare = (horseId, userId) =>
  sql`s.horse_id = ${horseId} and s.user_id = ${userId}`;

export const findShare = (db, horseId, userId) =>
  db.one(sharesWhere(isShare(horseId, userId)));

export const holdHorsesOf = (db, condition) =>
  db.run(sql`${sharesWhere(condition)} order by h.id for update of h`);

/** `findShare`, with an answer that stays true until the transaction ends. */
export async function holdShare(db, horseId, userId) {
  const share = await findShare(db, horseId, userId);
  if (!share) {
    return undefined;
  }
  await holdBoth(db, userId, share.ownerId);
  await holdHorsesOf(db, isShare(horseId, userId));
  return findShare(db, horseId, userId);
}
