import {bulk, lock, sql} from '../../db/sql.js';
import {forbidden, invalid} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {UNKNOWN_CURRENCY, canTeach} from '../../rules.js';
import {holdPersonByHandle} from '../accounts/byHandle.js';
import {visiblePersonJson} from '../accounts/person.js';
import {notify} from '../activity/write.js';
import {ENTRY_COLUMNS, creditPack} from './ledger.js';
import {holdTrainer} from './trainers.js';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const NOT_A_SELLER = 'Only trainers and centres sell credits.';

/** What a trainer has on sale. One who has become a rider sells nothing. */
export async function loadPacks(db, trainer) {
  const rows = canTeach(trainer)
    ? await db.all(sql`
        select credits, price_minor, currency from credit_packs
        where trainer_id = ${trainer.id} order by credits`)
    : [];
  return {
    currency: rows[0]?.currency ?? null,
    packs: rows.map(({credits, priceMinor}) => ({credits, priceMinor})),
  };
}

export const removePacks = (db, trainerId) =>
  db.run(sql`delete from credit_packs where trainer_id = ${trainerId}`);

/** Why the processor, if there is one, could not charge for these packs. */
export const cardRefusalOf = (payments, {currency, packs}) =>
  packs.map(pack => payments?.refusalOf({...pack, currency})).find(Boolean);

export async function pricePacks(db, payments, viewer, {currency, packs}) {
  await holdTrainer(db, viewer.id, NOT_A_SELLER);
  if (!CURRENCIES.has(currency)) {
    throw invalid('currency', UNKNOWN_CURRENCY);
  }
  const refusal = cardRefusalOf(payments, {currency, packs});
  if (refusal) {
    throw invalid('currency', refusal);
  }
  await lock(db, `packs:${viewer.id}`);
  await removePacks(db, viewer.id);
  const rows = packs.map(pack => [
    viewer.id,
    pack.credits,
    pack.priceMinor,
    currency,
  ]);
  if (rows.length > 0) {
    await db.run(
      sql`insert into credit_packs (trainer_id, credits, price_minor, currency) values ${bulk(rows)}`,
    );
  }
  return loadPacks(db, viewer);
}

export async function recordSale(db, viewer, {handle, credits}) {
  const buyer = await holdPersonByHandle(db, viewer.id, handle);
  await holdTrainer(db, viewer.id, NOT_A_SELLER);
  if (buyer.id === viewer.id) {
    throw invalid('handle', 'You cannot sell credits to yourself.');
  }
  const entry = await creditPack(db, {
    userId: buyer.id,
    trainerId: viewer.id,
    credits,
  });
  await notify(db, 'credits', {
    userId: buyer.id,
    actorId: viewer.id,
    details: {credits},
  });
  return {...entry, buyer};
}

export const loadSale = (db, trainerId, id) =>
  db.one(sql`
    select ${ENTRY_COLUMNS}, ${visiblePersonJson(trainerId, 'w.user_id')} as buyer
    from credit_txns t join wallets w on w.id = t.wallet_id where t.id = ${id}`);

export async function listSales(db, viewer, cursor) {
  if (!canTeach(viewer)) {
    throw forbidden(NOT_A_SELLER);
  }
  const rows = await db.all(sql`
    select ${ENTRY_COLUMNS}, ${visiblePersonJson(viewer.id, 't.user_id')} as buyer
    from (
      select t.*, w.user_id from wallets w join credit_txns t on t.wallet_id = w.id
      where w.trainer_id = ${viewer.id} and t.reason = 'purchase' and ${idBelow(cursor, 't.id')}
      order by t.id desc limit ${PAGE_ROWS}) t
    order by t.id desc`);
  return toPage(rows, row => [row.id]);
}
