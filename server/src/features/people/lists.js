import {raw, sql} from '../../db/sql.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {personColumns} from '../accounts/person.js';
import {notBlocked, requireVisibleUser} from '../visibility/policy.js';
import {isFollowing} from './relations.js';

/** The columns of the account `u` as a row of any list of people. */
export const rowColumns = viewerId =>
  sql`${personColumns('u')}, ${isFollowing(viewerId, 'u.id')} as following`;

/** A page of the accounts in the column `listed` of some follows, blocks or likes, latest first. */
export async function listRelated(db, viewerId, relations, listed, cursor) {
  const isPastCursor = olderThan(cursor, `created_at, ${listed}`);
  const rows = await db.all(sql`
    select ${rowColumns(viewerId)}, page.since
    from (
      select ${raw(listed)} as id, created_at as since
      from ${relations} and ${isPastCursor}
      order by since desc, id desc limit ${PAGE_ROWS}) page
    join users u using (id)
    order by page.since desc, page.id desc`);
  return toPage(rows, row => [row.since, row.id]);
}

const followList = (owner, listed) => async (db, viewerId, userId, cursor) => {
  await requireVisibleUser(db, viewerId, userId);
  const isVisible = notBlocked(viewerId, listed);
  const follows = sql`follows where ${raw(owner)} = ${userId} and ${isVisible}`;
  return listRelated(db, viewerId, follows, listed, cursor);
};

export const listFollowers = followList('followee_id', 'follower_id');

export const listFollowing = followList('follower_id', 'followee_id');

export function listBlocked(db, viewerId, cursor) {
  const blocks = sql`blocks where blocker_id = ${viewerId}`;
  return listRelated(db, viewerId, blocks, 'blocked_id', cursor);
}
