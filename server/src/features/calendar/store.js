import {isoTime, sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {CALENDAR_LIMITS, dueOccurrence, eventSpan} from '../../rules.js';
import {keepsHorse} from '../visibility/horses.js';
import {offsetAt} from './zones.js';

const OTHER_HORSES = sql`
  case when e.visit_id is null then '{}' else array(
    select horse_id::text from horse_events other
    where visit_id = e.visit_id and other.id <> e.id order by other.id) end`;

/**
 * A JSON array, in the rules' shape, of the events `e` that meet the condition.
 * A write needs no `companions`, whose cost is the square of a visit's size.
 */
export const eventsJson = (condition, {companions = true} = {}) => sql`(
  select coalesce(json_agg(event), '[]') from (
    select e.id::text, e.horse_id::text as "horseId", e.visit_id as "visitId", e.kind, e.title, e.notes,
      e.duration_min as "durationMin", e.created_by as "createdBy", e.time_zone as "timeZone",
      e.repeat_weeks as "repeatWeeks", e.exceptions,
      ${isoTime('e.start_at')} as "startAt",
      ${isoTime('e.repeat_until')} as "repeatUntil",
      ${isoTime('calendars.stopped_at')} as "stoppedAt",
      ${companions ? OTHER_HORSES : sql`null`} as "withHorseIds"
    from horse_events e join calendars using (horse_id)
    where ${condition}
    order by e.id) event)`;

export const loadEvents = async (db, condition, options) =>
  (await db.one(sql`select ${eventsJson(condition, options)} as events`))
    .events;

/** Begins a write to those of the horses that the owner has, and gives their calendars. */
export const lockCalendars = (db, ownerId, horseIds) =>
  db.all(sql`
    update calendars set revision = revision + 1
    where horse_id in (
      select horse_id from calendars join horses h on h.id = horse_id
      where ${keepsHorse(ownerId, 'h')} and horse_id = any(${horseIds}::bigint[])
      order by horse_id for key share of h for no key update of calendars)
    returning horse_id, stopped_at`);

async function checkRoom(db, events) {
  const {eventsPerHorse, exceptionsPerEvent} = CALENDAR_LIMITS;
  if (events.some(({exceptions}) => exceptions.length > exceptionsPerEvent)) {
    throw conflict(
      'This series holds all the records it can. Start a new one.',
    );
  }
  const gaining = events.filter(({id}) => !id).map(({horseId}) => horseId);
  const isFull =
    gaining.length > 0 &&
    (await db.one(sql`
      select horse_id from (
        select horse_id from horse_events where horse_id = any(${gaining}::bigint[])
        union all select unnest(${gaining}::bigint[])) events
      group by horse_id having count(*) > ${eventsPerHorse}`));
  if (isFull) {
    throw conflict(
      `A horse’s calendar holds ${eventsPerHorse.toLocaleString('en')} events. Delete some old ones first.`,
    );
  }
}

/** Updates the events that have an id and adds the others. Gives their ids, in order. */
export async function saveEvents(db, events) {
  await checkRoom(db, events);
  const rows = events.map(event => ({
    ...event,
    ...eventSpan(event),
    // As if never stopped, since the horse's status can change back.
    dueAt: dueOccurrence({...event, stoppedAt: null}, offsetAt)?.startAt,
  }));
  const saved = await db.all(sql`
    insert into horse_events (id, horse_id, visit_id, kind, title, notes, duration_min, created_by,
      start_at, time_zone, repeat_weeks, repeat_until, exceptions, first_at, last_at, due_at)
    select coalesce(id, nextval('horse_events_id_seq')), "horseId", "visitId", kind, title, notes,
      "durationMin", "createdBy", "startAt", "timeZone", "repeatWeeks", "repeatUntil", exceptions,
      "firstAt", "lastAt", "dueAt"
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as event (
      id bigint, "horseId" bigint, "visitId" uuid, kind text, title text, notes text, "durationMin" int,
      "createdBy" text, "startAt" timestamptz, "timeZone" text, "repeatWeeks" int, "repeatUntil" timestamptz,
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

export const loadEventsById = (db, ids) =>
  loadEvents(db, sql`e.id = any(${ids}::bigint[])`);
