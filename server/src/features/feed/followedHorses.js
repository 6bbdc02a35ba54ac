// Each way takes the `(id, created_at)` of the followed accounts' page, adds
// the posts of followed horses that belong among them, and gives the page's ids.
import {raw, sql} from '../../db/sql.js';
import {PAGE_ROWS, PAGE_SIZE, olderThan} from '../../http/paging.js';
import {canSeeHorseId} from '../visibility/horses.js';
import {isPublicPost, notBlocked} from '../visibility/policy.js';

const followedHorses = viewerId =>
  sql`select horse_id from horse_follows where follower_id = ${viewerId}`;

const tagsWhere = (viewerId, cursor, condition) => sql`
  select post_id as id, created_at from post_horses tag
  where ${condition} and ${olderThan(cursor, 'created_at, post_id')}
    and (select ${isPublicPost('p')} and p.author_id <> ${viewerId} and ${notBlocked(viewerId, 'p.author_id')}
      from posts p where p.id = tag.post_id)`;

const pageWith = byHorses => sql`
  select id from (table by_authors union ${byHorses}) page
  order by created_at desc, id desc limit ${PAGE_ROWS}`;

/** For a page that spans few posts: reads every tag within it. An empty page stays empty. */
export function addTagsWithin(viewerId, cursor, byAuthors) {
  const isWanted = sql`horse_id in (${followedHorses(viewerId)})
    and created_at >= (select min(created_at) from by_authors) and ${canSeeHorseId(viewerId, sql`horse_id`)}`;
  return sql`with by_authors as (${byAuthors}) ${pageWith(tagsWhere(viewerId, cursor, isWanted))}`;
}

/** The time before which no post can reach a page that `posts` are candidates for. */
const floorOf = posts => sql`coalesce(
  (select created_at from ${posts} order by created_at desc offset ${raw(String(PAGE_SIZE))} limit 1), '-infinity')`;

/** For any page: asks each horse for its newest post, and reads on only in those that can reach it. */
export function askEachHorse(viewerId, cursor, byAuthors) {
  const newestOf = (horses, floor, limit) => sql`
    ${tagsWhere(viewerId, cursor, sql`horse_id = ${horses}.horse_id and created_at >= ${floor}`)}
    order by created_at desc, post_id desc limit ${limit}`;
  const floor = sql`(table page_floor)`;
  // `materialized` keeps the check of a horse until it is known to have a post.
  return sql`
    with by_authors as (${byAuthors}),
    unchecked as materialized (
      select horse_id, head.* from (${followedHorses(viewerId)}) horse,
        lateral (${newestOf(sql`horse`, floorOf(sql`by_authors`), sql`1`)}) head),
    horse_heads as (select * from unchecked where ${canSeeHorseId(viewerId, sql`horse_id`)}),
    page_floor as (select ${floorOf(sql`(table by_authors union select id, created_at from horse_heads) known`)})
    ${pageWith(sql`
      select recent.* from horse_heads, lateral (${newestOf(sql`horse_heads`, floor, PAGE_ROWS)}) recent
      where horse_heads.created_at >= ${floor}`)}`;
}
