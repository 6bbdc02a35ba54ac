// The originals that a seller keeps. They are in no calendar, so nothing that
// happens to the horse reaches them.
import {sql} from '../../db/sql.js';

export const isKeptBy = (userId, horseId) => sql`
  past_owner_id = any (array(select id from past_owners where user_id = ${userId} and horse_id = ${horseId}))`;

export const onceOwned = (db, userId, horseId) =>
  db.run(
    sql`select from past_owners where user_id = ${userId} and horse_id = ${horseId}`,
  );

const keptBy = userId =>
  sql`past_owner_id in (select id from past_owners where user_id = ${userId})`;

/** Whether there was one to delete. */
export const deleteKeptRecord = (db, userId, id) =>
  db.run(sql`delete from horse_records where id = ${id} and ${keptBy(userId)}`);

export const deleteKeptRecordsOf = (db, userId) =>
  db.run(sql`delete from horse_records where ${keptBy(userId)}`);
