import {STORED_BYTES, spend} from '../../allowances.js';
import {columnsAndValues, empty, sql} from '../../db/sql.js';
import {forbidden, found, notFound} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {visiblePersonJson} from '../accounts/person.js';
import {findHorseRights, requireKeptHorse} from '../visibility/horses.js';
import {onceOwnedHorse, onceSharedHorse} from '../visibility/keepers.js';
import {canSeeHorse} from '../visibility/policy.js';

// Moving time is by the satellites' clock, and may not pass the phone's.
export const FIGURES = sql`
  id, user_id, horse_id,
  (select name from horses h where h.id = coalesce(horse_id, former_horse_id)
    and ${canSeeHorse(sql`rides.user_id`, 'h')}) as horse_name,
  started_at, ended_at, duration_sec, distance_m,
  least(moving_sec, duration_sec) as moving_sec`;

/** A ride may wait on the phone for days, so a horse that has gone, or is no longer kept, is no error. */
async function linkTo(db, userId, horseId) {
  const [horse] = await findHorseRights(db, userId, [horseId], {hold: 'use'});
  if (!horse || horse.canKeep) {
    return {horseId: horse?.id};
  }
  if (
    await db.run(
      sql`select from horses h where id = ${horseId}
        and (${onceSharedHorse(userId, 'h')} or ${onceOwnedHorse(userId, horseId)})`,
    )
  ) {
    return {horseId: null, formerHorseId: horseId};
  }
  throw forbidden(
    'You can only save a ride to your own horse, or one shared with you.',
    {field: 'horseId'},
  );
}

export async function createRide(db, userId, ride, {bytes, ...measured}) {
  await spend(db, STORED_BYTES, userId, bytes);
  const link = await linkTo(db, userId, ride.horseId ?? null);
  return db.one(sql`
    insert into rides ${columnsAndValues({...ride, ...measured, ...link, userId})}
    returning ${FIGURES}`);
}

export const getRide = async (db, userId, rideId) =>
  found(
    await db.one(
      sql`select ${FIGURES} from rides where id = ${rideId} and user_id = ${userId}`,
    ),
    'ride',
  );

/** Where a ride went, with its `points` as gzipped JSON. Empty if it was deleted a moment ago. */
export const routeOf = async (db, rideId, {withPoints}) =>
  (await db.one(sql`
    select outline, trace ${withPoints ? sql`, points` : empty}
    from rides where id = ${rideId}`)) ?? {outline: [], trace: []};

/** Newest first, with the totals of the whole list. `withSharers` adds their rides, without routes. */
export async function listRides(db, {userId, horseId, withSharers, cursor}) {
  const listed = horseId ? sql`horse_id = ${horseId}` : sql`true`;
  const shown = withSharers ? listed : sql`user_id = ${userId} and ${listed}`;
  const older = cursor
    ? sql`and (started_at, id) < (${cursor[0]}, ${cursor[1]})`
    : empty;
  const rows = await db.all(sql`
    select ${FIGURES}, case when user_id = ${userId} then outline else '{}' end as outline,
      case when user_id <> ${userId} then ${visiblePersonJson(userId, 'rides.user_id')} end as rider
    from rides where ${shown} ${older}
    order by started_at desc, id desc limit ${PAGE_ROWS}`);
  const totals = await db.one(sql`
    select count(*)::int as count, coalesce(sum(distance_m), 0) as distance_m,
      coalesce(sum(duration_sec), 0) as duration_sec
    from rides where ${shown}`);
  return {...toPage(rows, ride => [ride.startedAt, ride.id]), totals};
}

export async function changeRideHorse(db, userId, rideId, horseId) {
  await getRide(db, userId, rideId);
  if (horseId) {
    await requireKeptHorse(db, userId, horseId, {hold: 'use'});
  }
  await db.run(
    sql`update rides set horse_id = ${horseId}, former_horse_id = null where id = ${rideId}`,
  );
  return getRide(db, userId, rideId);
}

export async function deleteRide(db, userId, rideId) {
  const deleted = await db.run(
    sql`delete from rides where id = ${rideId} and user_id = ${userId}`,
  );
  if (!deleted) {
    throw notFound('ride');
  }
}

/** They stay with their riders, and keep only the horse's name. `userId` limits it to one rider's. */
export const detachRides = (db, {horseId, userId}) =>
  db.run(
    sql`update rides set horse_id = null, former_horse_id = horse_id
      where horse_id = ${horseId} ${userId ? sql`and user_id = ${userId}` : empty}`,
  );

/** The buyer's own rides on it, as a sharer or an earlier owner, are the only ones that the horse then has. */
export async function handOverRides(db, {horseId, buyerId}) {
  await detachRides(db, {horseId});
  await db.run(sql`
    update rides set horse_id = former_horse_id, former_horse_id = null
    where former_horse_id = ${horseId} and user_id = ${buyerId}`);
}
