import {raw, sql} from '../../db/sql.js';
import {PAGE_ROWS, olderThan} from '../../http/paging.js';
import {selectPostRows, toPostPage} from '../posts/read.js';
import {isPublicPost, notBlocked} from '../visibility/policy.js';
import {addTagsWithin, askEachHorse} from './followedHorses.js';

// Passing over this many posts in time order costs under half of what it costs
// to look up one account's newest post.
const SCANNED_FOR_EACH_FOLLOW = raw('12');

const NEWEST_FIRST = raw('order by created_at desc, id desc');

/**
 * A full page, found at once when the followed accounts write often, or else
 * nothing. `id > 0` opts in to the index by time; `is true` prevents a join,
 * which would lose its order.
 */
const scanNewest = (followed, isCandidate) => sql`
  with followed as (${followed}),
  scanned as (
    select id, created_at from (
      select id, created_at, author_id from posts p where id > 0 and ${isCandidate} ${NEWEST_FIRST}
      limit (select count(*) * ${SCANNED_FOR_EACH_FOLLOW} from followed)) newest
    where (author_id in (select followee_id from followed)) is true
    ${NEWEST_FIRST} limit ${PAGE_ROWS})
  select id, created_at from scanned where (select count(*) from scanned) = ${PAGE_ROWS}`;

/**
 * The page, however rarely they write. Only the accounts with the newest posts
 * can reach it, and no post older than the last of those can, so the second
 * pass reads little more than the page itself.
 */
const askEachAuthor = (followed, isCandidate) => sql`
  with heads as (
    select followee_id, created_at from (${followed}) followed, lateral (
      select created_at, id from posts p
      where author_id = followee_id and ${isCandidate} ${NEWEST_FIRST} limit 1) head
    ${NEWEST_FIRST} limit ${PAGE_ROWS})
  select id, created_at from (select followee_id from heads) authors, lateral (
    select created_at, id from posts p
    where author_id = followee_id and ${isCandidate} and created_at >= (
      select case when count(*) = ${PAGE_ROWS} then min(created_at) else '-infinity' end from heads)
    ${NEWEST_FIRST} limit ${PAGE_ROWS}) recent
  ${NEWEST_FIRST} limit ${PAGE_ROWS}`;

/** Reads the posts themselves, with nothing stored that could go stale. Both ways give the same page. */
export async function loadFeed(db, viewerId, {cursor}) {
  // Shown a reader who follows fewer than most, the planner would plan every page anew.
  const reader = sql`(select ${viewerId}::bigint)`;
  const followed = sql`
    select followee_id from follows
    where follower_id = ${reader} and ${notBlocked(reader, 'followee_id')}`;
  const isCandidate = sql`${isPublicPost('p')} and ${olderThan(cursor, 'p.created_at, p.id')}`;
  const read = (findAuthors, addHorses) =>
    selectPostRows(
      db,
      reader,
      addHorses(reader, cursor, findAuthors(followed, isCandidate)),
    );

  const scanned = await read(scanNewest, addTagsWithin);
  return toPostPage(
    scanned.length > 0 ? scanned : await read(askEachAuthor, askEachHorse),
  );
}
