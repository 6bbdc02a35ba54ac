// Every change of a balance is a row of `credit_txns`. The database applies it,
// and refuses an overdraft, a second credit for a payment and a second refund.
import {sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';

export const ENTRY_COLUMNS = sql`t.id, t.wallet_id, t.delta, t.reason, t.payment_ref, t.undoes_id, t.created_at,
  (select price_minor from purchases where payment_id = t.payment_ref) as price_minor,
  (select currency from purchases where payment_id = t.payment_ref) as currency`;

/** Adds a pack and gives the ledger entry, unless this payment has one already. */
export async function creditPack(
  db,
  {userId, trainerId, credits, paymentId = null},
) {
  await db.run(sql`
    insert into wallets (user_id, trainer_id) values (${userId}, ${trainerId})
    on conflict do nothing`);
  return db.one(sql`
    insert into credit_txns as t (wallet_id, delta, reason, payment_ref)
    select id, ${credits}, 'purchase', ${paymentId} from wallets
    where user_id = ${userId} and trainer_id = ${trainerId}
    on conflict do nothing returning ${ENTRY_COLUMNS}`);
}

/** Whether `insert` added its row. After an overdraft the transaction can only be abandoned. */
const debit = (db, insert) =>
  db
    .run(insert)
    .catch(error =>
      error.constraint === 'wallets_never_negative'
        ? false
        : Promise.reject(error),
    );

/** Takes a sale's credits back, if the wallet still holds them. */
export const reverseSale = (db, {id, walletId, delta}) =>
  debit(
    db,
    sql`
    insert into credit_txns (wallet_id, delta, reason, undoes_id)
    values (${walletId}, ${-delta}, 'purchase', ${id})`,
  );

export async function chargeRegistration(db, registration, trainerId) {
  const {id, userId, creditsPaid} = registration;
  if (creditsPaid === 0) {
    return;
  }
  const isCharged = await debit(
    db,
    sql`
    insert into credit_txns (wallet_id, delta, reason, registration_id)
    select id, ${-creditsPaid}, 'registration', ${id} from wallets
    where user_id = ${userId} and trainer_id = ${trainerId}`,
  );
  if (!isCharged) {
    throw conflict(
      'You have too few credits with this trainer. Buy a pack first.',
      {code: 'too_few_credits'},
    );
  }
}

/** Gives back whatever these registrations paid and have not yet had back. */
export const refundRegistrations = (db, registrationIds) =>
  // In wallet order, so that two refunds of many riders cannot deadlock.
  db.run(sql`
    insert into credit_txns (wallet_id, delta, reason, registration_id)
    select wallet_id, -delta, 'refund', registration_id from credit_txns
    where registration_id = any (${registrationIds}::bigint[]) and reason = 'registration'
    order by wallet_id on conflict do nothing`);
