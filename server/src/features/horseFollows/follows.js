import {sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {notify} from '../activity/write.js';
import {loadHorses} from '../horses/read.js';
import {holdBoth} from '../people/hold.js';
import {listRelated} from '../people/lists.js';
import {refusePastFollowLimit} from '../people/relations.js';
import {ownsHorse, requireVisibleHorse} from '../visibility/horses.js';
import {
  blockedAccounts,
  notBlocked,
  requireVisibleUser,
} from '../visibility/policy.js';
import {visibleHorseFollows} from './conditions.js';

export async function followHorse(db, viewerId, horseId) {
  const {ownerId} = await requireVisibleHorse(db, viewerId, horseId);
  await holdBoth(db, viewerId, ownerId);
  const {canEdit} = await requireVisibleHorse(db, viewerId, horseId, {
    hold: 'use',
  });
  if (canEdit) {
    throw invalid(undefined, 'You cannot follow your own horse.');
  }
  const isNew = await db.run(sql`
    insert into horse_follows (follower_id, horse_id) values (${viewerId}, ${horseId})
    on conflict do nothing`);
  if (isNew) {
    await refusePastFollowLimit(db, viewerId);
  }
}

export async function unfollowHorse(db, viewerId, horseId) {
  await requireVisibleHorse(db, viewerId, horseId);
  await db.run(
    sql`delete from horse_follows where follower_id = ${viewerId} and horse_id = ${horseId}`,
  );
}

export async function listFollowedHorses(db, viewerId, userId, {cursor}) {
  await requireVisibleUser(db, viewerId, userId);
  const rows = await db.all(sql`
    select horse_id as id, created_at
    from ${visibleHorseFollows(viewerId, userId)} and ${olderThan(cursor, 'created_at, horse_id')}
    order by created_at desc, horse_id desc limit ${PAGE_ROWS}`);
  const {items, nextCursor} = toPage(rows);
  const ids = items.map(({id}) => id);
  return {items: await loadHorses(db, viewerId, ids), nextCursor};
}

export const listFollowedHorseIds = (db, viewerId) =>
  db.one(
    sql`select array(select horse_id::text from ${visibleHorseFollows(viewerId, viewerId)}) as horse_ids`,
  );

const isOfHorseOf = ownerId =>
  sql`horse_id in (select id from horses h where ${ownsHorse(ownerId, 'h')})`;

/** Each person once, by their latest follow. Those of a private horse too, since they would come back with it. */
export function listHorseFollowers(db, ownerId, cursor) {
  const followers = sql`
    (select follower_id, max(created_at) as created_at from horse_follows
      where ${isOfHorseOf(ownerId)} group by follower_id) followers
    where ${notBlocked(ownerId, 'follower_id')}`;
  return listRelated(db, ownerId, followers, 'follower_id', cursor);
}

export const endFollowsOfHorsesOf = (db, ownerId, followerId) =>
  db.run(
    sql`delete from horse_follows where follower_id = ${followerId} and ${isOfHorseOf(ownerId)}`,
  );

export async function endFollowsBetween(db, oneId, otherId) {
  await endFollowsOfHorsesOf(db, oneId, otherId);
  await endFollowsOfHorsesOf(db, otherId, oneId);
}

export const endFollowsBy = (db, userId) =>
  db.run(sql`delete from horse_follows where follower_id = ${userId}`);

/** Followers stay and are told, but for the buyer and those blocked with the buyer. */
export async function handOverFollowers(db, {horseId, buyerId}) {
  await db.run(sql`
    delete from horse_follows where horse_id = ${horseId}
      and (follower_id = ${buyerId} or follower_id in (${blockedAccounts(buyerId)}))`);
  const followers = await db.all(
    sql`select follower_id as user_id from horse_follows where horse_id = ${horseId}`,
  );
  await notify(
    db,
    'horseHandedOver',
    followers.map(({userId}) => ({userId, actorId: buyerId, horseId})),
  );
}
