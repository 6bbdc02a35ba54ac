import {raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {visiblePersonJson} from '../accounts/person.js';
import {ENTRY_COLUMNS} from './ledger.js';
import {loadPacks} from './packs.js';
import {pendingPurchase} from './purchases.js';

const HISTORY_PAGE = 50;
const HISTORY_ROWS = raw(String(HISTORY_PAGE + 1));

export async function listWallets(db, viewerId, cursor) {
  const rows = await db.all(sql`
    select w.id, w.user_id, w.trainer_id, w.balance,
      ${visiblePersonJson(viewerId, 'w.trainer_id')} as trainer
    from wallets w where w.user_id = ${viewerId} and ${idBelow(cursor, 'w.id')}
    order by w.id desc limit ${PAGE_ROWS}`);
  return toPage(rows, row => [row.id]);
}

async function loadHistory(db, walletId, cursor) {
  const rows = await db.all(sql`
    select ${ENTRY_COLUMNS}, (
      select nullif(c.title, '') from registrations r join classes c on c.id = r.class_id
      where r.id = t.registration_id) as class_title
    from credit_txns t where t.wallet_id = ${walletId} and ${idBelow(cursor, 't.id')}
    order by t.id desc limit ${HISTORY_ROWS}`);
  const {items, nextCursor} = toPage(rows, row => [row.id], HISTORY_PAGE);
  return {history: items, nextCursor};
}

function cardPaymentOf(payments) {
  if (!payments) {
    return 'none';
  }
  return payments.isStandIn ? 'standIn' : 'processor';
}

/** A wallet outlasts its trainer's leaving or block, but then shows no name and sells nothing. */
export async function loadWallet({db, payments}, viewerId, trainerId, cursor) {
  const {id, balance, trainer} = await db.one(sql`
    select w.id, coalesce(w.balance, 0) as balance,
      ${visiblePersonJson(viewerId, 'asked.trainer_id')} as trainer
    from (select ${trainerId}::bigint as trainer_id) asked
    left join wallets w on w.user_id = ${viewerId} and w.trainer_id = asked.trainer_id`);
  found(id ?? trainer, 'wallet');
  return {
    userId: viewerId,
    trainerId,
    trainer,
    balance,
    ...(await loadHistory(db, id, cursor)),
    ...(await loadPacks(db, trainer ?? {})),
    cardPayment: cardPaymentOf(payments),
    pendingPurchase: (await pendingPurchase(db, viewerId, trainerId)) ?? null,
  };
}

export const countUnspent = (db, viewerId) =>
  db.one(sql`
    select
      (select coalesce(sum(balance), 0)::int from wallets w join users u on u.id = w.trainer_id
        where w.user_id = ${viewerId} and not u.deleted) as held,
      (select coalesce(sum(balance), 0)::int from wallets w join users u on u.id = w.user_id
        where w.trainer_id = ${viewerId} and not u.deleted) as owed`);
