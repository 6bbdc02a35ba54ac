import {isoTime, raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {visiblePersonJson} from '../accounts/person.js';
import {ENTRY_COLUMNS} from './ledger.js';
import {cardRefusalOf, loadPacks} from './packs.js';
import {mispaidPurchase, pendingPurchase} from './purchases.js';

const HISTORY_PAGE = 50;
const HISTORY_ROWS = raw(String(HISTORY_PAGE + 1));

/** SQL: what tells the wallet `w` from others once the other side's name is gone. */
export const WALLET_CLUES = sql`
  (select json_build_object('title', c.title, 'startAt', ${isoTime('c.start_at')})
    from registrations r join classes c on c.id = r.class_id
    where r.user_id = w.user_id and c.trainer_id = w.trainer_id and c.title <> ''
    order by r.id desc limit 1) as last_class,
  (select created_at from credit_txns where wallet_id = w.id order by id desc limit 1) as changed_at`;

/** A balance is owed once the other side is out of reach, since it can no longer be spent. */
export const owedOf = (balance, otherSide) => (otherSide ? 0 : balance);

export async function listWallets(db, viewerId, cursor) {
  const rows = await db.all(sql`
    select w.id, w.user_id, w.trainer_id, w.balance,
      ${visiblePersonJson(viewerId, 'w.trainer_id')} as trainer, ${WALLET_CLUES}
    from wallets w where w.user_id = ${viewerId} and ${idBelow(cursor, 'w.id')}
    order by w.id desc limit ${PAGE_ROWS}`);
  return toPage(
    rows.map(row => ({...row, owed: owedOf(row.balance, row.trainer)})),
    row => [row.id],
  );
}

async function loadHistory(db, walletId, cursor) {
  const rows = await db.all(sql`
    select ${ENTRY_COLUMNS}, nullif(c.title, '') as class_title, c.start_at as class_start_at
    from credit_txns t
    left join registrations r on r.id = t.registration_id
    left join classes c on c.id = r.class_id
    where t.wallet_id = ${walletId} and ${idBelow(cursor, 't.id')}
    order by t.id desc limit ${HISTORY_ROWS}`);
  const {items, nextCursor} = toPage(rows, row => [row.id], HISTORY_PAGE);
  return {history: items, nextCursor};
}

function cardPaymentOf(payments, prices) {
  if (!payments || cardRefusalOf(payments, prices)) {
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
  const prices = await loadPacks(db, trainer ?? {});
  return {
    userId: viewerId,
    trainerId,
    trainer,
    balance,
    owed: owedOf(balance, trainer),
    ...(await loadHistory(db, id, cursor)),
    ...prices,
    cardPayment: cardPaymentOf(payments, prices),
    pendingPurchase: (await pendingPurchase(db, viewerId, trainerId)) ?? null,
    mispaidPurchase: (await mispaidPurchase(db, viewerId, trainerId)) ?? null,
  };
}
