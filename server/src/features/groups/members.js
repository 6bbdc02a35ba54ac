import {sql} from '../../db/sql.js';
import {conflict, forbidden, found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {personColumns} from '../accounts/person.js';
import {recount} from '../activity/write.js';
import {notBlocked} from '../visibility/policy.js';
import {holdGroup, requireRole} from './groups.js';

const START = ['-infinity', '0'];

export async function listMembers(db, viewerId, groupId, cursor = START) {
  await requireRole(db, viewerId, groupId);
  const [joinedAt, userId] = cursor;
  const rows = await db.all(sql`
    select ${personColumns('u')}, page.*
    from (
      select group_id, user_id, role, joined_at from group_members
      where group_id = ${groupId} and ${notBlocked(viewerId, 'user_id')}
        and (joined_at, user_id) > (${joinedAt}::text::timestamptz, ${userId}::bigint)
      order by joined_at, user_id limit ${PAGE_ROWS}) page
    join users u on u.id = page.user_id
    order by page.joined_at, page.user_id`);
  return toPage(rows, row => [row.joinedAt, row.userId]);
}

export const findMember = (db, viewerId, groupId, userId) =>
  db.one(sql`
    select ${personColumns('u')}, m.group_id, m.user_id, m.role, m.joined_at
    from group_members m join users u on u.id = m.user_id
    where m.group_id = ${groupId} and m.user_id = ${userId} and ${notBlocked(viewerId, 'm.user_id')}`);

export async function removeMember(db, viewerId, groupId, userId) {
  await holdGroup(db, groupId);
  const isAdmin = (await requireRole(db, viewerId, groupId)) === 'admin';
  const isLeaving = userId === viewerId;
  if (isAdmin && isLeaving) {
    throw conflict('A group’s admin cannot leave it.');
  }
  if (!isAdmin && !isLeaving) {
    throw forbidden('Only the group’s admin can remove members.');
  }
  found(
    await db.run(
      sql`delete from group_members where group_id = ${groupId} and user_id = ${userId}`,
    ),
    'member',
  );
  if (isLeaving) {
    await db.run(
      sql`insert into group_leavers (group_id, user_id) values (${groupId}, ${userId})`,
    );
  }
  await recount(db, userId);
}

/** A block takes each of the two out of the other's groups. The blocker has thereby left. */
export async function separateMembers(db, blockerId, blockedId) {
  const isBetween = sql`g.id = m.group_id
    and (g.centre_id, m.user_id) in ((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`;
  await db.run(
    sql`update group_leavers m set asked_at = null from groups g where ${isBetween}`,
  );
  await db.run(sql`
    with ended as (delete from group_members m using groups g where ${isBetween} returning m.group_id, m.user_id)
    insert into group_leavers (group_id, user_id) select * from ended where user_id = ${blockerId}`);
}
