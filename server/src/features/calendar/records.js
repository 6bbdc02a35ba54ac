import {sql, updateRow} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {
  changeOccurrence,
  isEmptyEvent,
  isScheduledAt,
  mayPlan,
  withoutException,
} from '../../rules.js';
import {findHorseRights, requireKeptHorse} from '../visibility/horses.js';
import {onceOwnedHorse} from '../visibility/keepers.js';
import {
  attachmentsJson,
  removeAttachments,
  replaceAttachments,
  withAttachments,
} from './attachments.js';
import {deleteKeptRecord, isKeptBy} from './keptRecords.js';
import {makerJson} from './makers.js';
import {requireCorrectable} from './rights.js';
import {
  checkRoom,
  deleteEvents,
  loadEvents,
  lockCalendars,
  saveEvents,
} from './store.js';
import {offsetAt} from './zones.js';

const COLUMNS = sql`id, horse_id, kind, title, done_at, duration_min, notes`;

const recordsFor = viewerId => sql`
  select ${COLUMNS}, past_owner_id is not null as kept, ${makerJson(viewerId, 'r')} as made_by,
    ${attachmentsJson(viewerId, 'r')} as attached
  from horse_records r`;

export const loadRecords = async (db, ids) =>
  ids.length > 0
    ? db.all(
        sql`select ${COLUMNS}, made_by as made_by_id from horse_records where id = any(${ids}::bigint[])`,
      )
    : [];

/** Which of a horse's records the viewer reads: its calendar's, and the originals that they kept. */
async function readableRecords(db, viewerId, horseId) {
  const inCalendar = sql`horse_id = ${horseId}`;
  if (!(await db.run(sql`select where ${onceOwnedHorse(viewerId, horseId)}`))) {
    await requireKeptHorse(db, viewerId, horseId);
    return inCalendar;
  }
  const [horse] = await findHorseRights(db, viewerId, [horseId]);
  const kept = isKeptBy(viewerId, horseId);
  return horse?.canKeep ? sql`(${inCalendar} or ${kept})` : kept;
}

export async function listRecords(db, viewerId, horseId, {cursor, planned}) {
  const readable = await readableRecords(db, viewerId, horseId);
  const rows = await db.all(sql`
    ${recordsFor(viewerId)} where ${readable} and planned = ${planned} and ${olderThan(cursor, 'done_at, id')}
    order by done_at desc, id desc limit ${PAGE_ROWS}`);
  return toPage(
    rows.map(row => withAttachments({...row, horseId})),
    ({doneAt, id}) => [doneAt, id],
  );
}

/** Makes or corrects the record of each horse's done occurrence. Gives their ids by horse. */
export async function saveRecords(db, userId, occurrences) {
  const saved = await db.all(sql`
    insert into horse_records (id, horse_id, kind, title, notes, duration_min, done_at,
      made_by, event_id, scheduled_at)
    select coalesce("recordId", nextval('horse_records_id_seq')), "horseId", kind, title, notes,
      "durationMin", "startAt", ${userId}::bigint, id, "scheduledAt"
    from jsonb_to_recordset(${JSON.stringify(occurrences)}::text::jsonb) as occurrence (
      "recordId" bigint, "horseId" bigint, kind text, title text, notes text, "durationMin" int,
      "startAt" timestamptz, id bigint, "scheduledAt" timestamptz)
    on conflict (id) do update set (kind, title, notes, duration_min, done_at) =
      (excluded.kind, excluded.title, excluded.notes, excluded.duration_min, excluded.done_at)
    returning horse_id, id`);
  return new Map(saved.map(({horseId, id}) => [horseId, id]));
}

export async function deleteRecords(db, ids) {
  if (ids.length > 0) {
    await db.run(
      sql`delete from horse_records where id = any(${ids}::bigint[])`,
    );
  }
}

async function lockRecord(db, userId, recordId) {
  const [record] = await loadRecords(db, [recordId]);
  const {horseId} = found(record, 'record');
  found((await lockCalendars(db, userId, [horseId]))[0], 'record');
  return record;
}

/** Locks a record that the user may change, and gives the event and the exception that point at it. */
async function openRecord(db, userId, recordId) {
  const record = await lockRecord(db, userId, recordId);
  const {horseId} = record;
  const keeper = await requireCorrectable(db, userId, record);
  const [event] = await loadEvents(
    db,
    sql`e.horse_id = ${horseId} and e.exceptions @> ${JSON.stringify([{recordId}])}::text::jsonb`,
    {plansOnly: true},
  );
  const {exceptions} = found(event, 'record');
  return {
    keeper,
    record,
    event,
    visit: exceptions.find(each => each.recordId === recordId),
  };
}

export async function updateRecord(db, userId, id, body) {
  const {attachmentUrls, ...changes} = body;
  const {event, visit} = await openRecord(db, userId, id);
  await updateRow(db, 'horse_records', id, changes);
  if (attachmentUrls) {
    await replaceAttachments(db, userId, id, attachmentUrls);
  }
  // What is due next depends on the day.
  visit.doneAt = changes.doneAt ?? visit.doneAt;
  await saveEvents(db, [event]);
  return withAttachments(
    await db.one(sql`${recordsFor(userId)} where id = ${id}`),
  );
}

/** A sharer can take their own photo off anyone's record. */
export async function deleteAttachment(db, userId, id, key) {
  await lockRecord(db, userId, id);
  found(
    await removeAttachments(db, userId, id, sql`m.key = ${key}`),
    'picture',
  );
}

/** In a series its date is open again. An event that happened once goes with it, if the user may delete that. */
export async function deleteRecord(db, userId, id) {
  if (await deleteKeptRecord(db, userId, id)) {
    return;
  }
  const {keeper, record, event, visit} = await openRecord(db, userId, id);
  await deleteRecords(db, [id]);
  if (
    !mayPlan(keeper, event) &&
    isScheduledAt(event, visit.scheduledAt, offsetAt)
  ) {
    // Its notes began as the plan's, which are not a sharer's to delete.
    const reopening = {done: false, notes: record.notes};
    await saveEvents(db, [
      changeOccurrence(event, visit.scheduledAt, reopening, offsetAt),
    ]);
    return;
  }
  const rest = withoutException(event, visit.scheduledAt);
  const isOnlyDate = !event.repeatWeeks && visit.scheduledAt === event.startAt;
  const left = isOnlyDate
    ? {...rest, startAt: rest.exceptions[0]?.scheduledAt}
    : rest;
  if (isEmptyEvent(left)) {
    await deleteEvents(db, [event]);
    await checkRoom(db, [event.horseId]);
  } else {
    await saveEvents(db, [left]);
  }
}
