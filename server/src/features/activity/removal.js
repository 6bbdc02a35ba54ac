import {sql} from '../../db/sql.js';
import {OLDEST_KEPT} from './read.js';
import {deleteNotices, recount, recountReaders, withdrawActs} from './write.js';

export async function removeBetween(db, oneId, otherId) {
  const isBetween = sql`(actor_id, user_id) in ((${oneId}, ${otherId}), (${otherId}, ${oneId}))`;
  await withdrawActs(db, isBetween);
  await deleteNotices(db, isBetween);
  // A block also takes each out of the other's groups.
  await recount(db, oneId);
  await recount(db, otherId);
}

export async function withdrawActsOf(db, actorId) {
  await withdrawActs(db, sql`actor_id = ${actorId}`);
  await recountReaders(db, {actorId});
}

export async function removeAccount(db, userId) {
  await withdrawActsOf(db, userId);
  await db.run(
    sql`delete from notice_actors where ${userId} in (user_id, actor_id)`,
  );
  await db.run(sql`delete from notices where user_id = ${userId}`);
  await db.run(sql`delete from muted_notices where user_id = ${userId}`);
}

export const removeOldNotices = ({db: database}) =>
  database.transaction(async db => {
    const isOld = sql`created_at <= ${OLDEST_KEPT}`;
    await withdrawActs(db, isOld);
    await db.run(sql`delete from notice_actors where ${isOld}`);
    await db.run(sql`delete from notices where ${isOld}`);
  });
