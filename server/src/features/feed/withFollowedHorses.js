import {raw, sql} from '../../db/sql.js';
import {PAGE_ROWS, PAGE_SIZE, olderThan} from '../../http/paging.js';
import {canSeeHorseId} from '../visibility/horses.js';
import {isPublicPost, notBlocked} from '../visibility/policy.js';

/** The time of the last of a page of `posts`, before which no post can reach it. */
const floorOf = (posts, ifShort) => sql`
  coalesce((select created_at from ${posts} order by created_at desc offset ${raw(String(PAGE_SIZE))} limit 1),
    ${ifShort}::text::timestamptz)`;

/**
 * The ids of the page, given the `(id, created_at)` of the followed accounts'
 * page. Each followed horse is asked for its newest post within that page's
 * span, and only those that have one are read on. If the accounts' page is short
 * and not `isComplete`, it was given up on, and no horse adds to it.
 */
export function withFollowedHorses(viewerId, cursor, byAuthors, isComplete) {
  const newestTagging = (horse, floor, limit) => sql`
    select post_id as id, created_at from post_horses tag
    where horse_id = ${horse} and created_at >= ${floor} and ${olderThan(cursor, 'created_at, post_id')}
      and (select ${isPublicPost('p')} and p.author_id <> ${viewerId} and ${notBlocked(viewerId, 'p.author_id')}
        from posts p where p.id = tag.post_id)
    order by created_at desc, post_id desc limit ${limit}`;
  const authorsFloor = floorOf(
    sql`by_authors`,
    isComplete ? '-infinity' : 'infinity',
  );
  const floor = sql`(select created_at from page_floor)`;

  // `materialized` keeps the check of a horse until it is known to have a post.
  return sql`
    with by_authors as (${byAuthors}),
    horse_heads as materialized (
      select f.horse_id, head.* from horse_follows f,
        lateral (${newestTagging(sql`f.horse_id`, authorsFloor, sql`1`)}) head
      where follower_id = ${viewerId}),
    seen as (select * from horse_heads where ${canSeeHorseId(viewerId, sql`horse_id`)}),
    page_floor as (select ${floorOf(sql`(table by_authors union select id, created_at from seen) known`, '-infinity')} as created_at)
    select id from (
      table by_authors
      union
      select recent.* from seen, lateral (${newestTagging(sql`seen.horse_id`, floor, PAGE_ROWS)}) recent
      where seen.created_at >= ${floor}) page
    order by created_at desc, id desc limit ${PAGE_ROWS}`;
}
