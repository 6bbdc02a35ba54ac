// The originals that a seller keeps. They are in no calendar, so nothing that
// happens to the horse reaches them.
import {columnsAndValues, sql, updateRow} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {CALENDAR_LIMITS, plansLeftIn} from '../../rules.js';
import {addAttachments} from './attachments.js';
import {loadEvents, mapInTurns} from './store.js';
import {changesByTick} from './tickChanges.js';
import {offsetAt} from './zones.js';

export const isKeptBy = (userId, horseId) => sql`
  past_owner_id = any (array(select id from past_owners where user_id = ${userId} and horse_id = ${horseId}))`;

const keptBy = userId =>
  sql`past_owner_id in (select id from past_owners where user_id = ${userId})`;

/** Whether there was one to delete. */
export const deleteKeptRecord = (db, userId, id) =>
  db.run(sql`delete from horse_records where id = ${id} and ${keptBy(userId)}`);

export const deleteKeptRecordsOf = (db, userId) =>
  db.run(sql`delete from horse_records where ${keptBy(userId)}`);

/** Copies out what was written in the calendar and never done, before it is cleared. */
export async function keepPlans(db, {horseId, pastOwnerId}) {
  const now = new Date().toISOString();
  const events = await loadEvents(db, sql`e.horse_id = ${horseId}`, {
    plansOnly: true,
  });
  const plans = await mapInTurns(events, event =>
    plansLeftIn(event, now, offsetAt),
  );
  await db.run(sql`
    insert into horse_records (past_owner_id, planned, kind, title, notes, duration_min, done_at, made_by)
    select ${pastOwnerId}::bigint, true, kind, title, notes, "durationMin", "startAt", "addedById"
    from json_to_recordset(${JSON.stringify(plans.flat())}::text::json) as plan (
      kind text, title text, notes text, "durationMin" int, "startAt" timestamptz, "addedById" bigint)`);
}

/** Keeps any other text of the seller's among her plans. */
export const keepNote = (db, {pastOwnerId, sellerId}, {title, notes}) =>
  db.run(sql`
    insert into horse_records (past_owner_id, planned, kind, title, notes, duration_min, done_at, made_by)
    values (${pastOwnerId}, true, 'vet', ${title}, ${notes}, 0, now(), ${sellerId})`);

async function addLateRecord(db, userId, pastOwnerId, tick) {
  const {kind, title, durationMin, doneAt, eventId, scheduledAt, markId} = tick;
  const earlier = await db.run(sql`
    select from horse_records where past_owner_id = ${pastOwnerId} and mark_id is not null`);
  if (earlier >= CALENDAR_LIMITS.lateTicks) {
    throw conflict(
      'You have handed this horse over, and can add no more to its records.',
    );
  }
  return db.one(sql`
    insert into horse_records ${columnsAndValues({pastOwnerId, kind, title, durationMin, doneAt, eventId, scheduledAt, markId, notes: '', madeBy: userId})}
    returning id, notes`);
}

/**
 * A tick can wait on a phone while its horse is handed over, and then joins the
 * seller's originals. Gives how many of these `{horseId, eventId}` were such.
 */
export async function keepLateTick(db, userId, tick, names) {
  const past = await db.all(sql`
    select id, horse_id from past_owners
    where user_id = ${userId} and horse_id = any(${names.map(({horseId}) => horseId)}::bigint[])
    order by id for no key update`);
  const latest = new Map(past.map(({id, horseId}) => [horseId, id]));
  for (const [horseId, pastOwnerId] of latest) {
    const {eventId} = names.find(each => each.horseId === horseId);
    const record =
      (await db.one(sql`
        select id, notes from horse_records
        where past_owner_id = ${pastOwnerId} and event_id = ${eventId} and scheduled_at = ${tick.scheduledAt}`)) ??
      (await addLateRecord(db, userId, pastOwnerId, {...tick, eventId}));
    const {notes} = changesByTick(record, tick);
    await updateRow(db, 'horse_records', record.id, {notes});
    await addAttachments(db, userId, record.id, tick.attachmentUrls);
  }
  return latest.size;
}

export const takeBackLateTick = (db, userId, markId) =>
  db.run(
    sql`delete from horse_records where mark_id = ${markId} and ${keptBy(userId)}`,
  );
