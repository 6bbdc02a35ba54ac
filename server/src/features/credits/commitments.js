import {raw, sql} from '../../db/sql.js';
import {refundsFrom} from '../../rules.js';

/**
 * What an account would leave behind with one other account, or with everyone
 * (`otherId` null). Credits tied up in future bookings count as unspent.
 */
export async function countCommitments(db, viewerId, otherId = null) {
  const between = (own, other) => sql`
    ${raw(own)} = ${viewerId} and (${otherId}::bigint is null or ${raw(other)} = ${otherId})
    and not (select deleted from users where id = ${raw(other)})`;
  const inWallets = which =>
    sql`(select coalesce(sum(balance), 0)::int from wallets where ${which})`;
  const inBookings = which => sql`
    (select coalesce(sum(credits_paid), 0)::int from registrations r join classes c on c.id = r.class_id
      where ${which} and r.status <> 'cancelled' and c.start_at > now())`;
  const asRider = between('user_id', 'trainer_id');
  const asTrainer = between('trainer_id', 'user_id');
  const ownSeats = sql`${asRider} and r.status = 'registered'`;
  return db.one(sql`
    select
      ${inWallets(asRider)} + ${inBookings(ownSeats)} as held,
      ${inBookings(sql`${ownSeats} and c.start_at < ${refundsFrom()}`)} as forfeited,
      ${inWallets(asTrainer)} + ${inBookings(asTrainer)} as owed,
      (select count(*)::int from classes
        where trainer_id = ${viewerId} and start_at > now() and not cancelled) as classes`);
}
