import {empty, raw, sql} from '../../db/sql.js';
import {refundsFrom} from '../../rules.js';
import {IS_RELEASED} from '../classes/read.js';

/** SQL: the registration `r` in the class `c` holds credits that are not yet spent. */
export const IS_UNSPENT = sql`r.status <> 'cancelled' and (c.start_at > now() or ${IS_RELEASED})`;

// The columns of the viewer and of the other side.
const AS_RIDER = ['user_id', 'trainer_id'];
const AS_TRAINER = ['trainer_id', 'user_id'];

/**
 * What an account would leave behind with `otherId`, or without one with
 * everyone. Credits tied up in future bookings count as unspent.
 */
export async function countCommitments(db, viewerId, otherId) {
  const between = (own, other) => sql`
    ${raw(own)} = ${viewerId} ${otherId ? sql`and ${raw(other)} = ${otherId}` : empty}`;
  const inWallets = (own, other) => sql`
    (select coalesce(sum(balance), 0)::int from wallets join users u on u.id = ${raw(other)}
      where ${between(own, other)} and not u.deleted)`;
  const inBookings = which => sql`
    (select coalesce(sum(credits_paid), 0)::int from registrations r join classes c on c.id = r.class_id
      where ${which} and ${IS_UNSPENT})`;
  const ownSeats = sql`${between(...AS_RIDER)} and r.status = 'registered'`;
  return db.one(sql`
    select
      ${inWallets(...AS_RIDER)} + ${inBookings(ownSeats)} as held,
      ${inBookings(sql`${ownSeats} and not ${IS_RELEASED} and c.start_at < ${refundsFrom()}`)} as forfeited,
      ${inWallets(...AS_TRAINER)} + ${inBookings(between(...AS_TRAINER))} as owed,
      (select count(*)::int from classes
        where trainer_id = ${viewerId} and start_at > now() and not cancelled) as classes`);
}
