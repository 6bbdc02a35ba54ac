// Who may see what. Every query that reads accounts, horses, posts or comments
// takes its condition from here. Arguments after the viewer are SQL names.
import {raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';

/**
 * The accounts that the viewer has blocked, and those that have blocked the
 * viewer. One that a moderator has hidden counts as blocked by everyone else.
 */
export const blockedAccounts = viewerId => sql`
  select blocked_id from blocks where blocker_id = ${viewerId}
  union all
  select blocker_id from blocks where blocked_id = ${viewerId}
  union all
  select id from users where hidden and id <> ${viewerId}`;

/** Neither the viewer nor the account in `column` has blocked the other. */
export const notBlocked = (viewerId, column) =>
  sql`${raw(column)} not in (${blockedAccounts(viewerId)})`;

export const canSeeUser = (viewerId, user) =>
  sql`not ${raw(user)}.deleted and ${notBlocked(viewerId, `${user}.id`)}`;

export const canSeeHorse = (viewerId, horse) =>
  notBlocked(viewerId, `${horse}.owner_id`);

/** A horse's own pedigree entry is as visible as the horse. It still fills its slot in others' trees. */
export const canSeeEntry = (viewerId, entry) => sql`
  (${raw(entry)}.source = 'base' or not exists (
    select from horses h where h.pedigree_id = ${raw(entry)}.id and not ${canSeeHorse(viewerId, 'h')}))`;

export const isMember = (viewerId, groupColumn) => sql`
  exists (select from group_members where group_id = ${raw(groupColumn)} and user_id = ${viewerId})`;

/** What feeds, profile grids, post counts and a horse's posts may hold: never group news. */
export const isPublicPost = post =>
  raw(`not ${post}.hidden and ${post}.group_id is null`);

export const canSeePost = (viewerId, post) => sql`
  not ${raw(post)}.hidden
  and ${notBlocked(viewerId, `${post}.author_id`)}
  and (${raw(post)}.group_id is null or ${isMember(viewerId, `${post}.group_id`)})`;

/** Among the comments of a post that the viewer can see. */
export const canSeeComment = (viewerId, comment) =>
  sql`not ${raw(comment)}.hidden and ${notBlocked(viewerId, `${comment}.author_id`)}`;

/** The account's `{id, type}`, or 404 when it is deleted, blocked or unknown. */
export const requireVisibleUser = async (db, viewerId, userId) =>
  found(
    await db.one(
      sql`select id, type from users u where id = ${userId} and ${canSeeUser(viewerId, 'u')}`,
    ),
    'profile',
  );
