import {lock, sql} from '../../db/sql.js';
import {conflict, found, invalid} from '../../errors.js';
import {MAX_SHARED_HORSES, MAX_SHARERS} from '../../rules.js';
import {holdPersonByHandle} from '../accounts/byHandle.js';
import {notify, retract} from '../activity/write.js';
import {touchVisitsWith} from '../calendar/revisions.js';
import {refuseIfDeclined} from '../declines/declines.js';
import {loadHorse} from '../horses/read.js';
import {requireOwnHorse} from '../visibility/horses.js';
import {requireVisibleUser} from '../visibility/policy.js';
import {findSharer} from './read.js';
import {findShare, holdShare, invitationOf} from './shares.js';

async function refuseIfFull(db, horseId) {
  const count = await db.run(
    sql`select from horse_sharers where horse_id = ${horseId} and status <> 'ended'`,
  );
  if (count >= MAX_SHARERS) {
    throw conflict(
      `A horse can have ${MAX_SHARERS} sharers, invitations included. Remove one first.`,
      {code: 'sharer_limit'},
    );
  }
}

export async function inviteSharer(db, ownerId, horseId, handle) {
  await requireOwnHorse(db, ownerId, horseId);
  const {id: userId} = await holdPersonByHandle(db, ownerId, handle);
  await requireOwnHorse(db, ownerId, horseId, {hold: 'change'});
  if (userId === ownerId) {
    throw invalid('handle', 'This horse is already yours.');
  }
  const standing = await findShare(db, horseId, userId);
  if (standing) {
    throw conflict(
      standing.status === 'invited'
        ? `@${handle} is invited already.`
        : `@${handle} shares this horse already.`,
      {code: 'already_sharer', field: 'handle'},
    );
  }
  await refuseIfDeclined(db, invitationOf({horseId, ownerId, userId}));
  await refuseIfFull(db, horseId);
  await db.run(sql`
    insert into horse_sharers (horse_id, user_id, status) values (${horseId}, ${userId}, 'invited')
    on conflict (horse_id, user_id) do update set status = 'invited', since = now()`);
  await notify(db, 'sharerInvited', {userId, actorId: ownerId, horseId});
  return findSharer(db, ownerId, horseId, userId);
}

async function refuseIfSharingTooMany(db, userId) {
  await lock(db, `shares:${userId}`);
  const count = await db.run(
    sql`select from horse_sharers where user_id = ${userId} and status = 'accepted'`,
  );
  if (count >= MAX_SHARED_HORSES) {
    throw conflict(
      `You can share ${MAX_SHARED_HORSES} horses. Leave one first.`,
      {code: 'shared_horse_limit'},
    );
  }
}

/** Accepting again, as after a lost answer, gives the horse and changes nothing. */
export async function acceptInvitation(db, userId, horseId) {
  const {status, ownerId} = found(
    await holdShare(db, horseId, userId),
    'invitation',
  );
  if (status === 'invited') {
    await requireVisibleUser(db, userId, ownerId);
    await refuseIfSharingTooMany(db, userId);
    await db.run(sql`
      update horse_sharers set status = 'accepted', since = now()
      where horse_id = ${horseId} and user_id = ${userId}`);
    await touchVisitsWith(db, [horseId]);
    await retract(db, 'sharerInvited', {userId, horseId});
    await notify(db, 'sharerAccepted', {
      userId: ownerId,
      actorId: userId,
      horseId,
    });
  }
  return loadHorse(db, userId, horseId);
}
