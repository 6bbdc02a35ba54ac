import {bulk, lock, sql} from '../../db/sql.js';
import {forbidden, invalid} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {UNKNOWN_CURRENCY, canTeach} from '../../rules.js';
import {holdPersonByHandle} from '../accounts/byHandle.js';
import {visiblePersonJson} from '../accounts/person.js';
import {ENTRY_COLUMNS, creditPack} from './ledger.js';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

function requireSeller(viewer) {
  if (!canTeach(viewer)) {
    throw forbidden('Only trainers and centres sell credits.');
  }
}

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

export async function pricePacks(db, viewer, {currency, packs}) {
  requireSeller(viewer);
  if (!CURRENCIES.has(currency)) {
    throw invalid('currency', UNKNOWN_CURRENCY);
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
  requireSeller(viewer);
  const buyer = await holdPersonByHandle(db, viewer.id, handle);
  if (buyer.id === viewer.id) {
    throw invalid('handle', 'You cannot sell credits to yourself.');
  }
  const entry = await creditPack(db, {
    userId: buyer.id,
    trainerId: viewer.id,
    credits,
  });
  return {...entry, buyer};
}

export const loadSale = (db, trainerId, id) =>
  db.one(sql`
    select ${ENTRY_COLUMNS}, ${visiblePersonJson(trainerId, 'w.user_id')} as buyer
    from credit_txns t join wallets w on w.id = t.wallet_id where t.id = ${id}`);

export async function listSales(db, viewer, cursor) {
  requireSeller(viewer);
  const rows = await db.all(sql`
    select page.id, page.wallet_id, page.delta, page.reason, page.payment_ref, page.created_at,
      ${visiblePersonJson(viewer.id, 'page.user_id')} as buyer
    from (
      select ${ENTRY_COLUMNS}, w.user_id from wallets w join credit_txns t on t.wallet_id = w.id
      where w.trainer_id = ${viewer.id} and t.reason = 'purchase' and ${idBelow(cursor, 't.id')}
      order by t.id desc limit ${PAGE_ROWS}) page
    order by page.id desc`);
  return toPage(rows, row => [row.id]);
}
