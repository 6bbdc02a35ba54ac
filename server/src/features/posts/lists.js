import {sql} from '../../db/sql.js';
import {PAGE_ROWS, olderThan} from '../../http/paging.js';
import {found} from '../../errors.js';
import {listRelated} from '../people/lists.js';
import {canSeeHorseId, requireVisibleHorse} from '../visibility/horses.js';
import {
  canSeePost,
  isMember,
  isOwnHiddenPost,
  isPublicPost,
  notBlocked,
  requireVisibleUser,
} from '../visibility/policy.js';
import {pageOfPosts, requireVisiblePost} from './read.js';

const newestWhere = (condition, cursor) => sql`
  select id from posts p where ${condition} and ${olderThan(cursor, 'created_at, id')}
  order by created_at desc, id desc limit ${PAGE_ROWS}`;

// Each kind has an index of its own. The page is the newest of the two together.
function newestBy(viewerId, authorId, cursor) {
  const shown = newestWhere(
    sql`author_id = ${authorId} and ${isPublicPost('p')}`,
    cursor,
  );
  return viewerId === authorId
    ? sql`(${shown}) union all (${newestWhere(isOwnHiddenPost(viewerId, 'p'), cursor)})`
    : shown;
}

const newestWithHorse = (viewerId, horseId, byAuthor, cursor) => sql`
  select post_id from post_horses tag
  where horse_id = ${horseId} and ${canSeeHorseId(viewerId, horseId)} and ${olderThan(cursor, 'created_at, post_id')}
    and (select ${byAuthor} and (${isPublicPost('p')} or ${isOwnHiddenPost(viewerId, 'p')})
      from posts p where p.id = tag.post_id)
  order by created_at desc, post_id desc limit ${PAGE_ROWS}`;

export async function listUserPosts(db, viewerId, userId, {horseId, cursor}) {
  await requireVisibleUser(db, viewerId, userId);
  return pageOfPosts(
    db,
    viewerId,
    horseId
      ? newestWithHorse(viewerId, horseId, sql`p.author_id = ${userId}`, cursor)
      : newestBy(viewerId, userId, cursor),
  );
}

export async function listHorsePosts(db, viewerId, horseId, {cursor}) {
  await requireVisibleHorse(db, viewerId, horseId);
  return pageOfPosts(
    db,
    viewerId,
    newestWithHorse(
      viewerId,
      horseId,
      notBlocked(viewerId, 'p.author_id'),
      cursor,
    ),
  );
}

export async function listGroupPosts(db, viewerId, groupId, {cursor}) {
  found(
    await db.one(
      sql`select id from groups g where id = ${groupId} and ${isMember(viewerId, 'g.id')}`,
    ),
    'group',
  );
  return pageOfPosts(
    db,
    viewerId,
    newestWhere(
      sql`group_id = ${groupId} and ${canSeePost(viewerId, 'p')}`,
      cursor,
    ),
  );
}

export async function listLikers(db, viewerId, postId, {cursor}) {
  await requireVisiblePost(db, viewerId, postId);
  const likes = sql`likes where post_id = ${postId} and ${notBlocked(viewerId, 'user_id')}`;
  return listRelated(db, viewerId, likes, 'user_id', cursor);
}
