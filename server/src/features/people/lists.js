import {empty, raw, sql} from '../../db/sql.js';
import {PAGE_SIZE, toPage} from '../../http/paging.js';
import {personColumns} from '../accounts/person.js';
import {notBlocked, requireVisibleUser} from '../visibility/policy.js';
import {isFollowing} from './relations.js';

/** A page of the accounts in the column `listed` of a table of follows or blocks, latest first. */
async function listRelated(db, viewerId, {table, listed, where}, cursor) {
  const after = cursor
    ? sql`and (created_at, ${raw(listed)}) < (${cursor[0]}::timestamptz, ${
        cursor[1]
      }::bigint)`
    : empty;
  const rows = await db.all(sql`
    select ${personColumns('u')}, ${isFollowing(
    viewerId,
    'u.id',
  )} as following, page.since
    from (
      select ${raw(listed)} as id, created_at as since from ${raw(table)}
      where ${where} ${after}
      order by since desc, id desc limit ${raw(`${PAGE_SIZE + 1}`)}) page
    join users u using (id)
    order by page.since desc, page.id desc`);
  return toPage(rows, row => [row.since, row.id]);
}

const followList = (owner, listed) => async (db, viewerId, userId, cursor) => {
  await requireVisibleUser(db, viewerId, userId);
  const where = sql`${raw(owner)} = ${userId} and ${notBlocked(
    viewerId,
    listed,
  )}`;
  return listRelated(db, viewerId, {table: 'follows', listed, where}, cursor);
};

export const listFollowers = followList('followee_id', 'follower_id');

export const listFollowing = followList('follower_id', 'followee_id');

export const listBlocked = (db, viewerId, cursor) =>
  listRelated(
    db,
    viewerId,
    {
      table: 'blocks',
      listed: 'blocked_id',
      where: sql`blocker_id = ${viewerId}`,
    },
    cursor,
  );
