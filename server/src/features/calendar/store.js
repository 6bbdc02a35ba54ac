import {isoTime, sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {
  CALENDAR_LIMITS,
  dueOccurrence,
  eventSpan,
  planOf,
} from '../../rules.js';
import {givingWay} from '../../turns.js';
import {holdHorses, keepsHorse} from '../visibility/horses.js';
import {attachmentsJson} from './attachments.js';
import {makerId} from './makers.js';
import {addedNotesJson} from './noteAuthors.js';
import {offsetAt} from './zones.js';

const otherHorsesKeptBy = viewerId => sql`
  case when e.visit_id is null then '{}' else array(
    select horse_id::text from horse_events other
    where visit_id = e.visit_id and other.id <> e.id
      and (select ${keepsHorse(viewerId, 'companion')} from horses companion where companion.id = other.horse_id)
    order by other.id) end`;

export const MB = 1_000_000;
const BATCH_LENGTH = MB / 4;

const withRecords = viewerId => sql`
  case when e.exceptions = '[]' then e.exceptions else (
    select jsonb_agg(exception || coalesce((
      select jsonb_build_object('kind', r.kind, 'title', r.title, 'durationMin', r.duration_min, 'notes', r.notes,
        'madeById', ${makerId(viewerId, 'r')}::text)
        || coalesce(${attachmentsJson(viewerId, 'r')}, '{}')
        || coalesce(${addedNotesJson('r')}, '{}')
      from horse_records r where r.id = (exception ->> 'recordId')::bigint), '{}'))
    from jsonb_array_elements(e.exceptions) exception) end`;

/**
 * The events `e` that meet the condition, in the rules' shape, as `viewerId` reads them.
 * A write needs `plansOnly`: neither the other horses nor the records' details.
 */
const eventRows = (condition, {viewerId, plansOnly}) => sql`(
    select e.id::text, e.horse_id::text as "horseId", e.visit_id as "visitId", e.kind, e.title, e.notes,
      e.duration_min as "durationMin", e.created_by as "createdBy", e.time_zone as "timeZone",
      e.added_by::text as "addedById", e.repeat_weeks as "repeatWeeks",
      ${plansOnly ? sql`e.exceptions` : withRecords(viewerId)} as exceptions,
      ${isoTime('e.start_at')} as "startAt",
      ${isoTime('e.repeat_until')} as "repeatUntil",
      ${isoTime('calendars.stopped_at')} as "stoppedAt",
      ${plansOnly ? sql`null` : otherHorsesKeptBy(viewerId)} as "withHorseIds"
    from horse_events e join calendars using (horse_id)
    where ${condition}
    order by e.id) event`;

export const eventsJson = (viewerId, condition) =>
  sql`(select coalesce(json_agg(event), '[]') from ${eventRows(condition, {viewerId})})`;

// A row each, so that a large answer is parsed piece by piece.
export const loadEvents = async (db, condition, options) =>
  (
    await db.all(
      sql`select to_json(event) as event from ${eventRows(condition, options)}`,
    )
  ).map(({event}) => event);

/** Begins a write to those of the horses that the user keeps, and gives their calendars. */
export async function lockCalendars(db, userId, horseIds) {
  await holdHorses(db, horseIds, keepsHorse(userId, 'h'), 'use');
  return db.all(sql`
    update calendars set revision = revision + 1
    where horse_id in (
      select horse_id from calendars join horses h on h.id = horse_id
      where ${keepsHorse(userId, 'h')} and horse_id = any(${horseIds}::bigint[])
      order by horse_id for no key update of calendars)
    returning horse_id, stopped_at, bytes`);
}

/** Ends a write. A calendar past a limit may only shrink. */
export async function checkRoom(db, horseIds) {
  const {eventsPerHorse, calendarMb} = CALENDAR_LIMITS;
  const calendars = await db.all(sql`
    update calendars c set bytes = events.bytes + records.bytes
    from calendars was,
      lateral (select count(*)::int, coalesce(sum(bytes), 0) as bytes
        from horse_events where horse_id = was.horse_id) events,
      lateral (select coalesce(sum(bytes), 0) as bytes
        from horse_records where horse_id = was.horse_id) records
    where was.horse_id = any(${horseIds}::bigint[]) and c.horse_id = was.horse_id
    returning events.count, c.bytes > greatest(was.bytes, ${calendarMb * MB}) as is_too_large`);
  if (calendars.some(({count}) => count > eventsPerHorse)) {
    throw conflict(
      `A horse’s calendar holds ${eventsPerHorse.toLocaleString('en')} events. Delete some old ones first.`,
    );
  }
  if (calendars.some(({isTooLarge}) => isTooLarge)) {
    throw conflict(
      `A horse’s calendar holds ${calendarMb} MB of events and records. Delete some old ones first.`,
    );
  }
}

function toRow(event) {
  if (event.exceptions.length > CALENDAR_LIMITS.exceptionsPerEvent) {
    throw conflict(
      'This series holds all the records it can. Start a new one.',
    );
  }
  return JSON.stringify({
    ...event,
    ...eventSpan(event),
    exceptions: event.exceptions.map(planOf),
    // As if never stopped, since the horse's status can change back.
    dueAt: dueOccurrence({...event, stoppedAt: null}, offsetAt)?.startAt,
  });
}

/** `items.map(work)`, letting other requests run between the items. */
export async function mapInTurns(items, work) {
  const giveWay = givingWay();
  const results = [];
  for (const item of items) {
    results.push(work(item));
    await giveWay();
  }
  return results;
}

async function writeRows(db, rows) {
  const saved = await db.all(sql`
    insert into horse_events (id, horse_id, visit_id, kind, title, notes, duration_min, created_by,
      added_by, start_at, time_zone, repeat_weeks, repeat_until, exceptions, first_at, last_at, due_at)
    select coalesce(id, nextval('horse_events_id_seq')), "horseId", "visitId", kind, title, notes,
      "durationMin", "createdBy", "addedById", "startAt", "timeZone", "repeatWeeks", "repeatUntil", exceptions,
      "firstAt", "lastAt", "dueAt"
    from jsonb_to_recordset(${`[${rows}]`}::text::jsonb) as event (
      id bigint, "horseId" bigint, "visitId" uuid, kind text, title text, notes text, "durationMin" int,
      "createdBy" text, "addedById" bigint,
      "startAt" timestamptz, "timeZone" text, "repeatWeeks" int, "repeatUntil" timestamptz,
      exceptions jsonb, "firstAt" timestamptz, "lastAt" timestamptz, "dueAt" timestamptz)
    on conflict (id) do update set
      (visit_id, kind, title, notes, duration_min, start_at, time_zone, repeat_weeks, repeat_until,
        exceptions, first_at, last_at, due_at) =
      (excluded.visit_id, excluded.kind, excluded.title, excluded.notes, excluded.duration_min,
        excluded.start_at, excluded.time_zone, excluded.repeat_weeks, excluded.repeat_until,
        excluded.exceptions, excluded.first_at, excluded.last_at, excluded.due_at)
    returning id`);
  return saved.map(({id}) => id);
}

/** Updates the plans that have an id and adds the others. Gives their ids, in order. */
export async function saveEvents(db, events) {
  const ids = [];
  const batch = [];
  let length = 0;
  for (const row of await mapInTurns(events, toRow)) {
    batch.push(row);
    length += row.length;
    if (length > BATCH_LENGTH || ids.length + batch.length === events.length) {
      ids.push(...(await writeRows(db, batch.splice(0))));
      length = 0;
    }
  }
  await checkRoom(
    db,
    events.map(({horseId}) => horseId),
  );
  return ids;
}

/** The event, if the viewer keeps its horse. */
export const findEvent = async (db, viewerId, id) =>
  (
    await loadEvents(
      db,
      sql`e.id = ${id} and (select ${keepsHorse(viewerId, 'h')} from horses h where h.id = e.horse_id)`,
      {viewerId},
    )
  )[0];

export async function deleteEvents(db, events) {
  await db.run(
    sql`delete from horse_events where id = any(${events.map(({id}) => id)}::bigint[])`,
  );
}
