import {columnsAndValues, empty, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {requireVisibleEntry} from '../pedigree/pedigrees.js';
import {requireOwnHorse, requireVisibleHorse} from '../visibility/horses.js';
import {canSeeEntry, canSeeHorse} from '../visibility/policy.js';
import {listMessages} from './messages.js';

// A block hides a chat about the other's horse, as it hides the horse.
const isOpenTo = userId => sql`
  t.user_id = ${userId}
  and (t.horse_id is null or exists (
    select from horses h where h.id = t.horse_id and ${canSeeHorse(userId, 'h')}))
  and (t.pedigree_id is null or exists (
    select from pedigree_entries e where e.id = t.pedigree_id and ${canSeeEntry(userId, 'e')}))`;

const selectThreads = userId => sql`
  select t.id, t.user_id, t.adviser, t.horse_id, t.pedigree_id, t.created_at, t.updated_at,
    coalesce((select name from horses where id = t.horse_id),
      (select name from pedigree_entries where id = t.pedigree_id)) as subject,
    (select regexp_replace(left(text, 70), '\\s+', ' ', 'g') || case when length(text) > 70 then '…' else '' end
      from ai_messages where thread_id = t.id order by thread_id, id limit 1) as title
  from ai_threads t where ${isOpenTo(userId)}`;

export async function loadThread(db, userId, id) {
  const thread = found(
    await db.one(sql`${selectThreads(userId)} and t.id = ${id}`),
    'chat',
  );
  const messages = await listMessages(db, id);
  const pending = messages.some(({status}) => status === 'pending');
  return {...thread, messages, pending};
}

export async function listThreads(db, userId, {adviser, cursor}) {
  const after = cursor
    ? sql`and (t.updated_at, t.id) < (${cursor[0]}::timestamptz, ${cursor[1]}::bigint)`
    : empty;
  const rows = await db.all(sql`
    ${selectThreads(userId)} and t.adviser = any(${adviser}::text[]) ${after}
    order by t.updated_at desc, t.id desc limit ${PAGE_ROWS}`);
  return toPage(rows, ({updatedAt, id}) => [updatedAt, id]);
}

export async function createThread(db, userId, {adviser, horseId, pedigreeId}) {
  if (horseId) {
    const requireHorse =
      adviser === 'pedigree' ? requireVisibleHorse : requireOwnHorse;
    await requireHorse(db, userId, horseId, {hold: 'use'});
  } else if (pedigreeId) {
    await requireVisibleEntry(db, userId, pedigreeId);
  }
  const {id} = await db.one(
    sql`insert into ai_threads ${columnsAndValues({userId, adviser, horseId, pedigreeId: horseId ? null : pedigreeId})} returning id`,
  );
  return loadThread(db, userId, id);
}

/** Moves a chat to the top of its list, and gives its `adviser`. */
export const touchThread = async (db, userId, id) =>
  found(
    await db.one(sql`
      update ai_threads t set updated_at = now()
      where t.id = ${id} and ${isOpenTo(userId)} returning adviser`),
    'chat',
  );

export async function deleteThread(db, userId, id) {
  found(
    await db.run(
      sql`delete from ai_threads where id = ${id} and user_id = ${userId}`,
    ),
    'chat',
  );
}

/** The seller keeps her chats, which no longer read the horse's record. Nothing that the buyer does then hides or deletes them. */
export const detachThreads = (db, {horseId, sellerId}) =>
  db.run(
    sql`update ai_threads set horse_id = null where horse_id = ${horseId} and user_id = ${sellerId}`,
  );
