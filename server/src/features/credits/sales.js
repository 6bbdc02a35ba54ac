import {raw, sql} from '../../db/sql.js';
import {conflict, found, invalid} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {UNDO_SALE_MINUTES} from '../../rules.js';
import {holdPersonByHandle} from '../accounts/byHandle.js';
import {visiblePersonJson} from '../accounts/person.js';
import {notify} from '../activity/write.js';
import {holdBoth} from '../people/hold.js';
import {ENTRY_COLUMNS, creditPack, reverseSale} from './ledger.js';
import {NOT_A_SELLER, holdTrainer, requireSeller} from './trainers.js';

const UNDO_DEADLINE = raw(
  `t.created_at + interval '${UNDO_SALE_MINUTES} minutes'`,
);

/** SQL: why the sale `t` into the wallet `w` cannot be undone, or null. */
const OBSTACLE = sql`case
  when t.undoes_id is not null or exists (select from credit_txns where undoes_id = t.id) then 'undone'
  when t.payment_ref is not null then 'paid_by_card'
  when clock_timestamp() > ${UNDO_DEADLINE} then 'too_late'
  when exists (select from registrations r join classes c on c.id = r.class_id
    where r.user_id = w.user_id and c.trainer_id = w.trainer_id and r.created_at >= t.created_at) then 'booked_since'
  end`;

const REFUSALS = {
  paid_by_card: 'A pack paid by card cannot be undone.',
  too_late: `A sale can be undone only within ${UNDO_SALE_MINUTES} minutes.`,
  booked_since: 'The rider has booked a class since, so this sale stands.',
};

const refusal = code => conflict(REFUSALS[code], {code});

const selectSales = (trainerId, sales) => sql`
  select ${ENTRY_COLUMNS}, ${visiblePersonJson(trainerId, 'w.user_id')} as buyer,
    case when ${OBSTACLE} is null then ${UNDO_DEADLINE} end as undoable_until
  from ${sales} t join wallets w on w.id = t.wallet_id`;

export const loadSale = (db, trainerId, id) =>
  db.one(sql`${selectSales(trainerId, sql`credit_txns`)} where t.id = ${id}`);

export async function listSales(db, viewer, cursor) {
  requireSeller(viewer);
  const page = sql`(
    select t.* from wallets w join credit_txns t on t.wallet_id = w.id
    where w.trainer_id = ${viewer.id} and t.reason = 'purchase' and ${idBelow(cursor, 't.id')}
    order by t.id desc limit ${PAGE_ROWS})`;
  const rows = await db.all(
    sql`${selectSales(viewer.id, page)} order by t.id desc`,
  );
  return toPage(rows, row => [row.id]);
}

const tellBuyer = (db, trainerId, userId, credits) =>
  notify(db, 'credits', {userId, actorId: trainerId, details: {credits}});

export async function recordSale(db, viewer, {handle, credits}) {
  const buyer = await holdPersonByHandle(db, viewer.id, handle);
  await holdTrainer(db, viewer.id, NOT_A_SELLER);
  if (buyer.id === viewer.id) {
    throw invalid('handle', 'You cannot sell credits to yourself.');
  }
  const {id} = await creditPack(db, {
    userId: buyer.id,
    trainerId: viewer.id,
    credits,
  });
  await tellBuyer(db, viewer.id, buyer.id, credits);
  return loadSale(db, viewer.id, id);
}

/** Undoing a sale again changes nothing. */
export async function undoSale(db, trainerId, id) {
  const ofSale = sql`
    from credit_txns t join wallets w on w.id = t.wallet_id
    where t.id = ${id} and w.trainer_id = ${trainerId} and t.reason = 'purchase' and t.undoes_id is null`;
  const {userId} = found(await db.one(sql`select w.user_id ${ofSale}`), 'sale');
  await holdBoth(db, trainerId, userId);
  // A booking's charge takes this lock too, so it is either seen below or comes after.
  await db.run(sql`select ${ofSale} for no key update of w`);
  const {obstacle, buyer, ...sale} = await db.one(sql`
    select t.id, t.wallet_id, t.delta, ${OBSTACLE} as obstacle,
      ${visiblePersonJson(trainerId, 'w.user_id')} as buyer ${ofSale}`);
  if (obstacle === 'undone') {
    return;
  }
  if (obstacle) {
    throw refusal(obstacle);
  }
  // A booking begun just before the sale may have been paid from it.
  if (!(await reverseSale(db, sale))) {
    throw refusal('booked_since');
  }
  if (buyer) {
    await tellBuyer(db, trainerId, userId, -sale.delta);
  }
}
