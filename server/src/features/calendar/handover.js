// A handover empties the calendar. The seller keeps every record and plan, and the
// buyer starts with copies of what was packed when the offer was made.
import {isoTime, sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {CALENDAR_LIMITS, dueOccurrence} from '../../rules.js';
import {
  attachmentsJson,
  copyAttachments,
  withAttachments,
} from './attachments.js';
import {keepPlans} from './keptRecords.js';
import {
  MB,
  loadEvents,
  lockCalendars,
  mapInTurns,
  saveEvents,
} from './store.js';
import {offsetAt} from './zones.js';

// About what a copy's own event adds to its calendar.
const EVENT_BYTES = 700;

async function listCareRecords(db, horseId, includeAttachments) {
  const ownerId = sql`(select owner_id from horses where id = ${horseId})`;
  const rows = await db.all(sql`
    select kind, title, notes, duration_min, ${isoTime('done_at')} as done_at, made_by,
      ${includeAttachments ? attachmentsJson(ownerId, 'r') : sql`null`} as attached
    from horse_records r where horse_id = ${horseId} and kind <> 'training'
    order by r.done_at desc, id desc`);
  return rows.map(withAttachments);
}

// As if never stopped, since a horse is often marked sold before it is offered.
function dueCareOf(event) {
  const due = dueOccurrence({...event, stoppedAt: null}, offsetAt);
  if (!due) {
    return [];
  }
  const {kind, title, durationMin, startAt, timeZone, repeatUntil} = due;
  const repeats = due.repeatWeeks && !(repeatUntil && repeatUntil <= startAt);
  return {
    kind,
    title,
    notes: repeats ? event.notes : due.notes,
    durationMin,
    startAt,
    timeZone,
    repeatWeeks: repeats ? due.repeatWeeks : null,
    repeatUntil: repeats ? repeatUntil : null,
  };
}

async function list(db, horseId, includeAttachments = true) {
  const events = await loadEvents(
    db,
    sql`e.horse_id = ${horseId} and e.due_at is not null`,
    {plansOnly: true},
  );
  return {
    records: await listCareRecords(db, horseId, includeAttachments),
    dueCare: (await mapInTurns(events, dueCareOf))
      .flat()
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt)),
  };
}

async function pack(db, {horseId, includeRecords, includeAttachments}) {
  if (!includeRecords) {
    return {records: [], dueCare: []};
  }
  const care = await list(db, horseId, includeAttachments);
  const count = care.records.length + care.dueCare.length;
  const bytes = Buffer.byteLength(JSON.stringify(care)) + count * EVENT_BYTES;
  const {eventsPerHorse, calendarMb} = CALENDAR_LIMITS;
  if (count > eventsPerHorse || bytes > calendarMb * MB) {
    throw conflict(
      'These records are more than a new calendar can take. Delete some old ones, or keep them all.',
      {field: 'includeRecords'},
    );
  }
  return care;
}

export const goesWithHorse = {list, pack};

/** Adds the records, and gives for each the event that points at it. */
async function copyRecords(db, {horseId, pastOwnerId, contents}) {
  const records = contents.records.toReversed();
  const copies = await db.all(sql`
    insert into horse_records (horse_id, kind, title, notes, duration_min, done_at, made_by)
    select ${horseId}, kind, title, notes, "durationMin", "doneAt",
      (select id from users where id = "madeBy" and not deleted)
    from json_to_recordset(${JSON.stringify(records)}::text::json) as record (
      kind text, title text, notes text, "durationMin" int, "doneAt" timestamptz, "madeBy" bigint)
    returning id, kind, title, duration_min, ${isoTime('done_at')} as done_at`);
  await copyAttachments(
    db,
    pastOwnerId,
    copies.map(({id}, index) => ({...records[index], id})),
  );
  return copies.map(({id, doneAt, ...details}) => ({
    ...details,
    notes: '',
    startAt: doneAt,
    timeZone: 'UTC',
    exceptions: [{scheduledAt: doneAt, doneAt, recordId: id}],
  }));
}

export async function handOverCalendar(db, handover) {
  const {horseId, sellerId, buyerId, pastOwnerId, contents} = handover;
  // The calendars of the seller's other horses name this one in shared visits.
  const companions = await db.all(sql`
    select distinct horse_id from horse_events
    where visit_id in (select visit_id from horse_events where horse_id = ${horseId})`);
  await lockCalendars(
    db,
    sellerId,
    companions.map(each => each.horseId),
  );
  await lockCalendars(db, buyerId, [horseId]);
  await db.run(sql`
    update horse_records set horse_id = null, past_owner_id = ${pastOwnerId} where horse_id = ${horseId}`);
  await keepPlans(db, handover);
  await db.run(sql`delete from horse_events where horse_id = ${horseId}`);
  await db.run(sql`update calendars set bytes = 0 where horse_id = ${horseId}`);

  const done = await copyRecords(db, handover);
  await saveEvents(
    db,
    [...done, ...contents.dueCare].map(event => ({
      exceptions: [],
      ...event,
      horseId,
      createdBy: 'user',
      addedById: buyerId,
    })),
  );
}
