import {lock, raw, sql} from '../../db/sql.js';
import {conflict, invalid} from '../../errors.js';
import {notify, retract} from '../activity/write.js';
import {requireVisibleUser} from '../visibility/policy.js';
import {holdBothAlone, holdVisibleUser} from './hold.js';

export const MAX_FOLLOWS = 10_000;

/** SQL: the viewer follows the account in `column`. */
export const isFollowing = (viewerId, column) => sql`
  exists (select from follows
    where follower_id = ${viewerId} and followee_id = ${raw(column)})`;

/** Call it after adding a follow, of an account or a horse. A refusal undoes that. */
export async function refusePastFollowLimit(db, viewerId) {
  await lock(db, `follows:${viewerId}`);
  const {count} = await db.one(sql`
    select (select count(*)::int from follows where follower_id = ${viewerId})
      + (select count(*)::int from horse_follows where follower_id = ${viewerId}) as count`);
  if (count > MAX_FOLLOWS) {
    const limit = MAX_FOLLOWS.toLocaleString('en');
    throw conflict(
      `You can follow at most ${limit} accounts and horses. Unfollow one first.`,
      {code: 'follow_limit'},
    );
  }
}

export async function follow(db, viewerId, userId) {
  if (userId === viewerId) {
    throw invalid(undefined, 'You cannot follow yourself.');
  }
  await holdVisibleUser(db, viewerId, userId);
  const isNew = await db.run(sql`
    insert into follows (follower_id, followee_id) values (${viewerId}, ${userId})
    on conflict do nothing`);
  if (isNew) {
    await refusePastFollowLimit(db, viewerId);
    await notify(db, 'follow', {userId, actorId: viewerId});
  }
}

async function endFollow(db, followerId, userId) {
  await db.run(
    sql`delete from follows where follower_id = ${followerId} and followee_id = ${userId}`,
  );
  await retract(db, 'follow', {userId, actorId: followerId});
}

export async function unfollow(db, viewerId, userId) {
  await requireVisibleUser(db, viewerId, userId);
  await endFollow(db, viewerId, userId);
}

export async function removeFollower(db, viewerId, userId) {
  await requireVisibleUser(db, viewerId, userId);
  await endFollow(db, userId, viewerId);
}

/** Works on someone who has blocked you too: your block must outlast theirs. */
export async function block(db, viewerId, userId) {
  if (userId === viewerId) {
    throw invalid(undefined, 'You cannot block yourself.');
  }
  await holdBothAlone(db, viewerId, userId);
  await db.run(sql`
    insert into blocks (blocker_id, blocked_id) values (${viewerId}, ${userId})
    on conflict do nothing`);
  await db.run(sql`
    delete from follows
    where follower_id = ${viewerId} and followee_id = ${userId}
      or follower_id = ${userId} and followee_id = ${viewerId}`);
}

export async function unblock(db, viewerId, userId) {
  await holdBothAlone(db, viewerId, userId);
  await db.run(
    sql`delete from blocks where blocker_id = ${viewerId} and blocked_id = ${userId}`,
  );
}

export async function removeRelations(db, userId) {
  await db.run(
    sql`delete from follows where follower_id = ${userId} or followee_id = ${userId}`,
  );
  await db.run(
    sql`delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}`,
  );
}
