// Who may see what. Every query that reads accounts, horses, posts or comments
// takes its condition from here. Arguments after the viewer are SQL names.
import {raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {keepsHorse} from './keepers.js';

/** The accounts that the viewer has blocked, and those that have blocked the viewer. */
export const blockedAccounts = viewerId => sql`
  select blocked_id from blocks where blocker_id = ${viewerId}
  union all
  select blocker_id from blocks where blocked_id = ${viewerId}`;

const isReachable = (viewerId, column, isHidden) => sql`(
  ${raw(column)} not in (${blockedAccounts(viewerId)})
  and (${raw(column)} = ${viewerId} or not ${raw(isHidden)}))`;

/**
 * Neither the viewer nor the account in `column` has blocked the other. One that
 * a moderator has hidden counts as blocked by everyone else. Under its `or`, the
 * database lists hidden profiles while they are few, and else looks each row up.
 */
export const notBlocked = (viewerId, column) =>
  isReachable(
    viewerId,
    column,
    `exists (select from users moderated where moderated.id = ${column} and moderated.hidden)`,
  );

export const canSeeUser = (viewerId, user) =>
  sql`not ${raw(user)}.deleted and ${isReachable(viewerId, `${user}.id`, `${user}.hidden`)}`;

export const canSeeHorse = (viewerId, horse) => sql`(
  ${notBlocked(viewerId, `${horse}.owner_id`)}
  and (not ${raw(horse)}.private or ${keepsHorse(viewerId, horse)}))`;

/** The entry of a private horse, to all but its keepers or, once the horse is deleted, its last owner. */
export const isPrivateEntry = (viewerId, entry) => sql`
  (${raw(entry)}.private and not coalesce(
    (select ${keepsHorse(viewerId, 'h')} from horses h where h.pedigree_id = ${raw(entry)}.id),
    ${raw(entry)}.creator_id = ${viewerId}, false))`;

/** An entry's name as the viewer may know it. */
export const entryName = (viewerId, entry) =>
  sql`case when ${isPrivateEntry(viewerId, entry)} then 'Private' else ${raw(entry)}.name end`;

/** A horse's own pedigree entry is as visible as the horse. It still fills its slot in others' trees. */
export const canSeeEntry = (viewerId, entry) => sql`
  (${raw(entry)}.source = 'base' or not ${isPrivateEntry(viewerId, entry)} and not exists (
    select from horses h where h.pedigree_id = ${raw(entry)}.id and not ${canSeeHorse(viewerId, 'h')})
    and not exists (select from set_aside_entries where entry_id = ${raw(entry)}.id))`;

export const isMember = (viewerId, groupColumn) => sql`
  exists (select from group_members where group_id = ${raw(groupColumn)} and user_id = ${viewerId})`;

/** What feeds, profile grids, post counts and a horse's posts may hold: never group news. */
export const isPublicPost = post =>
  raw(`not ${post}.hidden and ${post}.group_id is null`);

/** What those lists and counts, the feed apart, also hold for the author alone. */
export const isOwnHiddenPost = (viewerId, post) =>
  sql`${raw(post)}.author_id = ${viewerId} and ${raw(post)}.hidden and ${raw(post)}.group_id is null`;

export const canSeePost = (viewerId, post) => sql`
  (not ${raw(post)}.hidden or ${raw(post)}.author_id = ${viewerId})
  and ${notBlocked(viewerId, `${post}.author_id`)}
  and (${raw(post)}.group_id is null or ${isMember(viewerId, `${post}.group_id`)})`;

// A block between its writer and its post's author withholds a comment from everyone.
const isStanding = comment =>
  raw(`not ${comment}.hidden and ${comment}.blocks = 0`);

/** Among the comments of a post that the viewer can see. */
export const canSeeComment = (viewerId, comment) =>
  sql`${isStanding(comment)} and ${notBlocked(viewerId, `${comment}.author_id`)}`;

/**
 * How many of a post's comments pass `canSeeComment`: the stored count, less
 * those that the viewer's blocks withhold, plus a hidden viewer's own.
 */
export const visibleCommentCount = (viewerId, post) => {
  const [id, stored] = [raw(`${post}.id`), raw(`${post}.comment_count`)];
  return sql`${stored}
    - case when ${stored} = 0 then 0 else coalesce(count_comments_by(
        (select array_agg(distinct id) from (${blockedAccounts(viewerId)}) blocked (id)), ${id}, ${stored}), 0) end
    + case when (select hidden from users where id = ${viewerId}) then (
        select count(*)::int from comments own
        where own.author_id = ${viewerId} and own.post_id = ${id} and ${isStanding('own')}) else 0 end`;
};

/** The account's `{id, type}`, or 404 when it is deleted, blocked or unknown. */
export const requireVisibleUser = async (db, viewerId, userId) =>
  found(
    await db.one(
      sql`select id, type from users u where id = ${userId} and ${canSeeUser(viewerId, 'u')}`,
    ),
    'profile',
  );
