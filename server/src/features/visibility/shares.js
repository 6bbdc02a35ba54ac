// When a shared link leads anywhere. Arguments after the viewer are SQL names.
import {raw, sql} from '../../db/sql.js';
import {canSeeHorse, canSeePost, canSeeUser} from './policy.js';

/** `{post, horse, user}` are SQL about `p`, `h` and `u`: gives the one for the share's target, or null if the viewer cannot see that. */
export const ofSharedTarget = (
  viewerId,
  share,
  {post, horse, user},
) => sql`coalesce(
  (select ${post} from posts p where p.id = ${raw(share)}.post_id and ${canSeePost(viewerId, 'p')}),
  (select ${horse} from horses h where h.id = ${raw(share)}.horse_id and ${canSeeHorse(viewerId, 'h')}),
  (select ${user} from users u where u.id = ${raw(share)}.user_id and ${canSeeUser(viewerId, 'u')}))`;

/** Whose the target is. */
export const sharedOwnerId = (viewerId, share) =>
  ofSharedTarget(viewerId, share, {
    post: sql`p.author_id`,
    horse: sql`h.owner_id`,
    user: sql`u.id`,
  });

export const canSeeShared = (viewerId, share) =>
  sql`${sharedOwnerId(viewerId, share)} is not null`;

/** Its target is public, and no block stands between that and its maker. */
export const isLiveShare = share =>
  sql`(${canSeeShared(null, share)} and ${canSeeShared(raw(`${share}.maker_id`), share)})`;

/** Only an author or owner can put something on the web. */
export const showsContent = share =>
  sql`coalesce(${sharedOwnerId(null, share)} = ${raw(share)}.maker_id, false)`;
