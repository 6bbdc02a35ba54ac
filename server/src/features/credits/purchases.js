// Card purchases. The processor is never called inside a transaction.
import {randomBytes} from 'node:crypto';
import pLimit from 'p-limit';
import {columnsAndValues, sql} from '../../db/sql.js';
import {conflict, found, invalid} from '../../errors.js';
import {requireVisibleUser} from '../visibility/policy.js';
import {creditPack} from './ledger.js';
import {loadPacks} from './packs.js';

export const RETURN_PATH = '/checkout/done';

const GIVE_UP_MS = 2 * 3_600_000;
const WATCH_MS = 7 * 24 * 3_600_000;
const CHECKS_PER_ROUND = 50;
const CHECKS_AT_ONCE = 10;

const COLUMNS = sql`id, trainer_id, credits, price_minor, currency, status, created_at,
  case when status = 'pending' then checkout_url end as checkout_url`;

export const loadPurchase = (db, id) =>
  db.one(sql`select ${COLUMNS} from purchases where id = ${id}`);

/** Only the latest counts: offering an older checkout again would invite paying twice. */
export const pendingPurchase = (db, userId, trainerId) =>
  db.one(sql`
    select ${COLUMNS} from purchases
    where status = 'pending' and id = (
      select max(id) from purchases where user_id = ${userId} and trainer_id = ${trainerId})`);

/** Opens a payment for a pack. Its link reaches the buyer only once `recordPurchase` commits. */
export async function startPayment(services, userId, trainerId, credits) {
  const {db, payments, settings} = services;
  const trainer = await requireVisibleUser(db, userId, trainerId);
  if (trainerId === userId) {
    throw invalid(undefined, 'You cannot buy your own credits.');
  }
  if (!payments) {
    throw conflict(
      'Card payment is not set up here. Buy a pack from your trainer in person.',
      {code: 'no_card_payment'},
    );
  }
  const {currency, packs} = await loadPacks(db, trainer);
  const pack = packs.find(candidate => candidate.credits === credits);
  if (!pack) {
    throw conflict(`This account has no pack of ${credits} on sale.`, {
      code: 'not_on_sale',
      field: 'credits',
    });
  }
  // Hyperswitch takes an id of exactly 30 characters.
  const order = {
    ...pack,
    currency,
    paymentId: `eq_${randomBytes(14).toString('hex').slice(1)}`,
  };
  const origin = settings.PUBLIC_URL ?? `http://127.0.0.1:${settings.PORT}`;
  const payment = await payments.start({
    ...order,
    description: `${credits} riding class credits`,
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
  const {status, isFinal, isMispaid} = judge(purchase, payment);
  const isOpen = await db.run(sql`
    update purchases set status = ${status}, check_at = case when not ${isFinal} then check_at end
    where id = ${purchase.id} and check_at is not null`);
  if (isOpen && status === 'paid') {
    await creditPack(db, purchase);
  } else if (isOpen && isMispaid) {
    log.error(
      {paymentId: purchase.paymentId},
      'a payment does not match its purchase and was not credited',
    );
  }
}

export async function recordPurchase(db, log, {order, payment}) {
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
