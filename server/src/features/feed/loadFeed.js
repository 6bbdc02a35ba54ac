import {raw, sql} from '../../db/sql.js';
import {PAGE_ROWS, olderThan} from '../../http/paging.js';
import {pageOfPosts} from '../posts/read.js';
import {isPublicPost, notBlocked} from '../visibility/policy.js';

// Passing over this many posts in time order costs under half of what it costs
// to look up one account's newest post.
const SCANNED_FOR_EACH_FOLLOW = raw('12');

const NEWEST_FIRST = raw('order by created_at desc, id desc');

/**
 * Finds a page at once when the followed accounts write often. `id > 0` opts in
 * to the index by time; `is true` prevents a join, which would lose its order.
 */
const scanNewest = isCandidate => sql`
  select id from (
    select id, created_at, author_id from posts p where id > 0 and ${isCandidate} ${NEWEST_FIRST}
    limit (select count(*) * ${SCANNED_FOR_EACH_FOLLOW} from followed)) newest
  where (author_id in (select followee_id from followed)) is true
  ${NEWEST_FIRST} limit ${PAGE_ROWS}`;

/**
 * Finds a page however rarely they write. Only the accounts with the newest
 * posts can reach it, and no post older than the last of those can, so the
 * second pass reads little more than the page itself.
 */
const askEachAuthor = isCandidate => sql`
  with heads as (
    select followee_id, created_at from followed, lateral (
      select created_at, id from posts p
      where author_id = followee_id and ${isCandidate} ${NEWEST_FIRST} limit 1) head
    ${NEWEST_FIRST} limit ${PAGE_ROWS})
  select id from (select followee_id from heads) authors, lateral (
    select created_at, id from posts p
    where author_id = followee_id and ${isCandidate} and created_at >= (
      select case when count(*) = ${PAGE_ROWS} then min(created_at) else '-infinity' end from heads)
    ${NEWEST_FIRST} limit ${PAGE_ROWS}) recent
  ${NEWEST_FIRST} limit ${PAGE_ROWS}`;

/**
 * One statement over the posts themselves, with nothing stored that could go
 * stale. Both ways give the same page; the second runs only if the first,
 * whose work is bounded, came up short.
 */
export function loadFeed(db, viewerId, {cursor}) {
  const isCandidate = sql`${isPublicPost('p')} and ${olderThan(cursor, 'p.created_at, p.id')}`;
  const scanFilledPage = sql`(select count(*) from scanned) = ${PAGE_ROWS}`;
  return pageOfPosts(
    db,
    viewerId,
    sql`
      with followed as (
        select followee_id from follows
        where follower_id = ${viewerId} and ${notBlocked(viewerId, 'followee_id')}),
      scanned as (${scanNewest(isCandidate)})
      select id from scanned where ${scanFilledPage}
      union all
      select id from (${askEachAuthor(isCandidate)}) asked where not ${scanFilledPage}`,
  );
}
