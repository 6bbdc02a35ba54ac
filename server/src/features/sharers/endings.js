import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {notify, recount, retract} from '../activity/write.js';
import {touchVisitsWith} from '../calendar/revisions.js';
import {recordDecline} from '../declines/declines.js';
import {detachRides} from '../rides/rides.js';
import {ownsHorse, requireOwnHorse} from '../visibility/horses.js';
import {
  holdHorsesOf,
  holdShare,
  invitationOf,
  isShare,
  sharesWhere,
} from './shares.js';

/** Ends the shares that meet the condition. Records stay with the horse, and rides with their rider. */
async function endShares(db, condition) {
  await holdHorsesOf(db, condition);
  const shares = await db.all(sharesWhere(condition));
  for (const {horseId, userId, status} of shares) {
    if (status === 'invited') {
      await db.run(
        sql`delete from horse_sharers s where ${isShare(horseId, userId)}`,
      );
      await retract(db, 'sharerInvited', {userId, horseId});
    } else {
      await db.run(
        sql`update horse_sharers s set status = 'ended', since = now() where ${isShare(horseId, userId)}`,
      );
      await detachRides(db, {horseId, userId});
      await touchVisitsWith(db, [horseId]);
      await recount(db, userId);
    }
  }
  return shares;
}

// A private horse is no longer theirs to see, so the notice cannot name it.
const tellSharers = (db, ownerId, shares) =>
  notify(
    db,
    'sharerRemoved',
    shares
      .filter(({status}) => status === 'accepted')
      .map(share => ({
        userId: share.userId,
        actorId: ownerId,
        horseId: share.private ? null : share.horseId,
      })),
  );

async function leave(db, userId, horseId) {
  const share = found(await holdShare(db, horseId, userId), 'invitation');
  await endShares(db, isShare(horseId, userId));
  const isDeclined = share.status === 'invited';
  if (isDeclined) {
    await recordDecline(db, invitationOf(share));
  }
  await notify(db, isDeclined ? 'sharerDeclined' : 'sharerLeft', {
    userId: share.ownerId,
    actorId: userId,
    horseId,
  });
}

async function remove(db, ownerId, horseId, userId) {
  await requireOwnHorse(db, ownerId, horseId);
  const share = await holdShare(db, horseId, userId);
  found(share?.ownerId === ownerId, 'sharer');
  await tellSharers(db, ownerId, await endShares(db, isShare(horseId, userId)));
}

/** The sharer declines or leaves, or the owner withdraws or removes. */
export const endShare = (db, viewerId, horseId, userId) =>
  viewerId === userId
    ? leave(db, userId, horseId)
    : remove(db, viewerId, horseId, userId);

export async function endSharesAtHandover(db, {horseId, sellerId, buyerId}) {
  const ended = await endShares(db, sql`s.horse_id = ${horseId}`);
  await tellSharers(
    db,
    sellerId,
    ended.filter(({userId}) => userId !== buyerId),
  );
  // These open the list of sharers, which is no longer hers to read.
  for (const kind of ['sharerAccepted', 'sharerDeclined', 'sharerLeft']) {
    await retract(db, kind, {horseId});
  }
}

export async function endSharesBetween(db, oneId, otherId) {
  await endShares(db, sql`s.user_id = ${oneId} and ${ownsHorse(otherId, 'h')}`);
  await endShares(db, sql`s.user_id = ${otherId} and ${ownsHorse(oneId, 'h')}`);
}

export async function endSharesOf(db, userId) {
  await endShares(db, sql`s.user_id = ${userId}`);
  await endShares(db, ownsHorse(userId, 'h'));
}

export async function forgetSharer(db, userId) {
  await endSharesOf(db, userId);
  await db.run(sql`delete from horse_sharers where user_id = ${userId}`);
}
