// Card purchases. The processor is never called inside a transaction.
import {randomBytes} from 'node:crypto';
import pLimit from 'p-limit';
import {columnsAndValues, sql} from '../../db/sql.js';
import {conflict, found, invalid} from '../../errors.js';
import {findVisiblePerson} from '../accounts/person.js';
import {holdVisibleUser} from '../people/hold.js';
import {requireVisibleUser} from '../visibility/policy.js';
import {creditPack} from './ledger.js';
import {cardRefusalOf, loadPacks} from './packs.js';

export const RETURN_PATH = '/checkout/done';

const GIVE_UP_MS = 2 * 3_600_000;
const WATCH_MS = 7 * 24 * 3_600_000;
const CHECKS_PER_ROUND = 50;
const CHECKS_AT_ONCE = 10;

const COLUMNS = sql`id, trainer_id, credits, price_minor, currency, status, created_at,
  mispaid, payment_id as payment_ref,
  case when status = 'pending' then checkout_url end as checkout_url`;

export const loadPurchase = (db, id) =>
  db.one(sql`select ${COLUMNS} from purchases where id = ${id}`);

/** Only the latest counts: offering an older checkout again would invite paying twice. */
export const pendingPurchase = (db, userId, trainerId) =>
  db.one(sql`
    select ${COLUMNS} from purchases
    where status = 'pending' and id = (
      select max(id) from purchases where user_id = ${userId} and trainer_id = ${trainerId})`);

/** The latest of the past month, so that a buyer who had left the app still hears of it. */
export const mispaidPurchase = (db, userId, trainerId) =>
  db.one(sql`
    select ${COLUMNS} from purchases
    where user_id = ${userId} and trainer_id = ${trainerId} and mispaid
      and created_at > now() - interval '30 days'
    order by id desc limit 1`);

/** The pack's `{credits, priceMinor, currency}`, if it is still as the buyer saw it. */
function offerFor({currency, packs}, asked) {
  const pack = packs.find(({credits}) => credits === asked.credits);
  if (!pack) {
    throw conflict(`This account has no pack of ${asked.credits} on sale.`, {
      code: 'not_on_sale',
      field: 'credits',
    });
  }
  const offer = {...pack, currency};
  if (Object.entries(asked).some(([field, value]) => value !== offer[field])) {
    throw conflict('The price of this pack has changed. Nothing was charged.', {
      code: 'price_changed',
    });
  }
  return offer;
}

const noCardPayment = reason =>
  conflict(`${reason} Buy a pack from your trainer in person.`, {
    code: 'no_card_payment',
  });

/** Opens a payment for a pack. Its link reaches the buyer only once `recordPurchase` commits. */
export async function startPayment(services, userId, trainerId, asked) {
  const {db, payments, settings} = services;
  const trainer = await requireVisibleUser(db, userId, trainerId);
  if (trainerId === userId) {
    throw invalid(undefined, 'You cannot buy your own credits.');
  }
  if (!payments) {
    throw noCardPayment('Card payment is not set up here.');
  }
  const prices = await loadPacks(db, trainer);
  const offer = offerFor(prices, asked);
  const refusal = cardRefusalOf(payments, prices);
  if (refusal) {
    throw noCardPayment(refusal);
  }
  // Hyperswitch takes an id of exactly 30 characters.
  const order = {
    ...offer,
    paymentId: `eq_${randomBytes(14).toString('hex').slice(1)}`,
  };
  const origin = settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`;
  const payment = await payments.start({
    ...order,
    description: `${order.credits} riding class credits`,
    returnUrl: origin.replace(/\/$/, '') + RETURN_PATH,
  });
  return {order: {...order, userId, trainerId}, payment};
}

function judge(purchase, {outcome, priceMinor, currency}) {
  if (outcome === 'paid' || outcome === 'mispaid') {
    const isAsOrdered =
      outcome === 'paid' &&
      priceMinor === purchase.priceMinor &&
      currency === purchase.currency;
    return {
      status: isAsOrdered ? 'paid' : 'failed',
      isFinal: true,
      isMispaid: !isAsOrdered,
    };
  }
  if (outcome === 'processing') {
    return {status: 'pending', isFinal: false};
  }
  // A failure is watched too: another card may pay it, or a bank confirm it days later.
  const age = Date.now() - purchase.createdAt;
  return {
    status: outcome === 'failed' || age > GIVE_UP_MS ? 'failed' : 'pending',
    isFinal: age > WATCH_MS,
  };
}

/** Acts on the processor's word. Hearing it twice, even at once, credits once. */
async function settle(db, log, purchase, payment) {
  const {status, isFinal, isMispaid = false} = judge(purchase, payment);
  const isOpen = await db.run(sql`
    update purchases set status = ${status}, mispaid = ${isMispaid},
      check_at = case when not ${isFinal} then check_at end
    where id = ${purchase.id} and check_at is not null`);
  if (isOpen && status === 'paid') {
    await creditPack(db, purchase);
    if (!(await findVisiblePerson(db, purchase.userId, purchase.trainerId))) {
      log.error(
        {paymentId: purchase.paymentId},
        'a payment bought credits that can no longer be spent, and may need refunding',
      );
    }
  } else if (isOpen && isMispaid) {
    log.error(
      {paymentId: purchase.paymentId},
      'a payment does not match its purchase and was not credited',
    );
  }
}

export async function recordPurchase(db, log, {order, payment}) {
  await holdVisibleUser(db, order.userId, order.trainerId);
  const purchase = await db.one(
    sql`insert into purchases ${columnsAndValues({...order, checkoutUrl: payment.checkoutUrl})} returning *`,
  );
  await settle(db, log, purchase, payment);
  return loadPurchase(db, purchase.id);
}

async function askProcessor({db, log, payments}, purchase) {
  const payment = await payments.check(purchase.paymentId);
  await db.transaction(tx => settle(tx, log, purchase, payment));
}

export async function checkPurchase(services, userId, id) {
  const {db, payments} = services;
  const purchase = found(
    await db.one(
      sql`select * from purchases where id = ${id} and user_id = ${userId}`,
    ),
    'purchase',
  );
  if (purchase.checkAt && payments?.check) {
    await askProcessor(services, purchase);
  }
  return loadPurchase(db, id);
}

/** For buyers who never come back. The older a purchase, the less often it is asked about. */
export async function checkOpenPurchases(services) {
  const {db, log, payments} = services;
  if (!payments?.check) {
    return;
  }
  const due = await db.all(sql`
    update purchases set check_at = now() + least((now() - created_at) / 10, interval '1 hour')
    where check_at is not null and id in (
      select id from purchases where check_at <= now() order by check_at limit ${CHECKS_PER_ROUND})
    returning *`);
  await pLimit(CHECKS_AT_ONCE).map(due, purchase =>
    askProcessor(services, purchase).catch(error =>
      log.warn(
        {err: error.cause ?? error, paymentId: purchase.paymentId},
        'a payment could not be checked',
      ),
    ),
  );
}
