import {sql} from '../../db/sql.js';
import {PAGE_ROWS, olderThan, pageOfPosts} from '../posts/read.js';
import {isPublicPost, notBlocked} from '../visibility/policy.js';

/**
 * Two passes over one index, with nothing stored that could go stale. The first
 * takes each followed account's newest post past the cursor. Only the accounts
 * with the newest of those can reach the page, and no post older than the last
 * of them can, so the second pass reads little more than the page itself.
 */
export function loadFeed(db, viewerId, {cursor}) {
  const isCandidate = sql`${isPublicPost('p')} and ${olderThan(
    cursor,
    'p.created_at, p.id',
  )}`;
  return pageOfPosts(
    db,
    viewerId,
    sql`
      with heads as (
        select followee_id, head.created_at
        from follows, lateral (
          select p.created_at, p.id from posts p
          where p.author_id = followee_id and ${isCandidate}
          order by p.created_at desc, p.id desc limit 1) head
        where follower_id = ${viewerId} and ${notBlocked(
      viewerId,
      'followee_id',
    )}
        order by head.created_at desc, head.id desc limit ${PAGE_ROWS})
      select recent.id
      from heads, lateral (
        select p.created_at, p.id from posts p
        where p.author_id = followee_id and ${isCandidate} and p.created_at >= (
          select case when count(*) = ${PAGE_ROWS} then min(created_at) else '-infinity' end from heads)
        order by p.created_at desc, p.id desc limit ${PAGE_ROWS}) recent
      order by recent.created_at desc, recent.id desc limit ${PAGE_ROWS}`,
  );
}
