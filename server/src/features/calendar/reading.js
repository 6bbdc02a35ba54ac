import {isoTime, sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {JsonText, jsonObject} from '../../http/JsonText.js';
import {CALENDAR_LIMITS, inTimeOrder, occurrencesBetween} from '../../rules.js';
import {givingWay} from '../../turns.js';
import {keepsHorse} from '../visibility/horses.js';
import {makersJson} from './makers.js';
import {MB, eventsJson, loadEvents} from './store.js';
import {clockChanges, offsetAt} from './zones.js';

const {answerMb, occurrences: mostOccurrences} = CALENDAR_LIMITS;

const tooLong = size =>
  invalid('to', `This range holds more than ${size}. Ask for a shorter one.`);

/**
 * A horse's occurrences from `from` until just before `to` (ISO strings in UTC),
 * in time order, skipped ones included. The caller checks who keeps the horse.
 */
export async function listOccurrences(db, viewerId, horseId, {from, to}) {
  const events = await loadEvents(
    db,
    sql`e.horse_id = ${horseId} and e.first_at < ${to} and (e.last_at is null or e.last_at >= ${from})`,
    {viewerId},
  );
  const giveWay = givingWay();
  const occurrences = [];
  let bytes = 0;
  for (const event of events) {
    for (const occurrence of occurrencesBetween(event, from, to, offsetAt)) {
      bytes += Buffer.byteLength(JSON.stringify(occurrence)) + 1;
      if (bytes > answerMb * MB) {
        throw tooLong(`${answerMb} MB`);
      }
      if (occurrences.push(occurrence) > mostOccurrences) {
        throw tooLong(`${mostOccurrences.toLocaleString('en')} occurrences`);
      }
    }
    await giveWay();
  }
  return occurrences.sort(inTimeOrder);
}

/** Whole calendars, as the phone keeps them. Others' horses are left out. */
export async function listCalendars(db, viewerId, horseIds) {
  const asked = sql`calendars c join horses h on h.id = c.horse_id
    where ${keepsHorse(viewerId, 'h')} and c.horse_id = any(${horseIds}::bigint[])`;
  const sizes = await db.all(sql`select c.bytes from ${asked}`);
  let bytes = 0;
  const count = more => {
    bytes += more;
    if (sizes.length > 1 && bytes > answerMb * MB) {
      throw invalid(
        'horseIds',
        `These calendars hold more than ${answerMb} MB. Ask for fewer at a time.`,
      );
    }
  };
  sizes.forEach(size => count(size.bytes));

  const calendars = await db.all(sql`
    select c.horse_id, c.revision, ${eventsJson(viewerId, sql`e.horse_id = c.horse_id`)}::text as events,
      ${makersJson(viewerId, 'c.horse_id')} as people,
      (select json_object_agg(time_zone, year) from (
        select time_zone, extract(year from min(start_at) at time zone 'UTC') as year from horse_events
        where horse_id = c.horse_id and (repeat_weeks is not null or visit_id is not null)
        group by time_zone) zones) as first_years
    from ${asked}
    order by c.horse_id`);
  const giveWay = givingWay();
  const items = [];
  for (const {events, firstYears, ...calendar} of calendars) {
    const zones = {};
    for (const [zone, year] of Object.entries(firstYears ?? {})) {
      zones[zone] = new JsonText(
        JSON.stringify(await clockChanges(zone, year, giveWay)),
      );
      count(zones[zone].text.length);
    }
    items.push(
      jsonObject({
        ...calendar,
        events: new JsonText(events),
        zones: jsonObject(zones),
      }),
    );
  }
  return jsonObject({items});
}

/** For each horse that the viewer keeps, its calendar's revision and the care it needs first. */
export async function listCare(db, viewerId) {
  const {items} = await db.one(sql`
    select coalesce(json_agg(item), '[]')::text as items from (
      select c.horse_id::text as "horseId", c.revision, (
        select json_build_object('id', e.id::text, 'kind', e.kind, 'title', e.title,
          'startAt', ${isoTime('e.due_at')})
        from horse_events e
        where e.horse_id = c.horse_id and e.due_at is not null and c.stopped_at is null
        order by e.due_at, e.id limit 1) as due
      from horses h join calendars c on c.horse_id = h.id
      where ${keepsHorse(viewerId, 'h')}
      order by c.horse_id) item`);
  return jsonObject({items: new JsonText(items)});
}
