// Of a horse that the account only shares, the export holds just what the account added.
import {sql} from '../../db/sql.js';
import {writeICalendar} from '../../iCalendar.js';
import {
  addMs,
  asFileName,
  eventSpan,
  occurrenceAt,
  occurrencesBetween,
} from '../../rules.js';
import {givingWay} from '../../turns.js';
import {batchesOf, jsonFile, jsonList, pictureFile} from '../export/parts.js';
import {keepsHorse, ownsHorse} from '../visibility/keepers.js';
import {canSeeAttachment} from '../visibility/pictures.js';
import {loadEvents} from './store.js';
import {offsetAt} from './zones.js';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

const isTheirs = (userId, maker) =>
  sql`${keepsHorse(userId, 'h')} and (${ownsHorse(userId, 'h')} or ${maker} = ${userId})`;

const recordIdsOf = userId => sql`
  select own.id from horse_records own join horses h on h.id = own.horse_id
  where ${isTheirs(userId, sql`own.made_by`)}
  union all
  select own.id from horse_records own join past_owners past on past.id = own.past_owner_id
  where past.user_id = ${userId}`;

const isSeenAttachment = userId =>
  sql`a.record_id = r.id and m.key = a.media_key and ${canSeeAttachment(userId, 'r', 'm')}`;

async function* eventsOf(db, userId, horseId) {
  const ids = sql`
    select e.id from horse_events e join horses h on h.id = e.horse_id
    where h.id = ${horseId} and ${isTheirs(userId, sql`e.added_by`)}`;
  for await (const rows of batchesOf(db, ids)) {
    yield await loadEvents(
      db,
      sql`e.id = any(${rows.map(({id}) => id)}::bigint[])`,
      {viewerId: userId},
    );
  }
}

/** All that was done, moved or noted, and a series' other dates from a year ago until two ahead. */
function datesOf(event, now) {
  const {firstAt, lastAt} = eventSpan(event);
  const [from, to] = event.repeatWeeks
    ? [addMs(now, -YEAR_MS), addMs(now, 2 * YEAR_MS)]
    : [firstAt, addMs(lastAt, 1)];
  return event.exceptions
    .map(({scheduledAt}) => occurrenceAt(event, scheduledAt, offsetAt))
    .filter(({startAt}) => startAt < from || startAt >= to)
    .concat(occurrencesBetween(event, from, to, offsetAt))
    .filter(({skipped}) => !skipped);
}

async function* calendarEntries(batches) {
  const now = new Date().toISOString();
  const giveWay = givingWay();
  for await (const events of batches) {
    for (const event of events) {
      yield* datesOf(event, now).map(date => ({
        id: `event-${date.id}-${Date.parse(date.scheduledAt)}`,
        title: date.title,
        description: date.notes,
        startAt: date.startAt,
        endAt: addMs(date.startAt, date.durationMin * MINUTE_MS),
      }));
      await giveWay();
    }
  }
}

async function* calendarFiles({db, userId}) {
  const horses = await db.all(
    sql`select id, name from horses h where ${keepsHorse(userId, 'h')} order by id`,
  );
  for (const {id, name} of horses) {
    const file = `calendars/${asFileName(name)}-${id}`;
    yield {name: `${file}.json`, content: jsonList(eventsOf(db, userId, id))};
    yield {
      name: `${file}.ics`,
      content: writeICalendar(
        {name},
        calendarEntries(eventsOf(db, userId, id)),
      ),
    };
  }
}

export const inExport = [
  {
    name: 'calendars/',
    about:
      'Each horse’s calendar, as JSON and as iCalendar. In iCalendar a series runs two years ahead',
    files: calendarFiles,
  },
  jsonFile({
    name: 'records.json',
    about:
      'What was done, and what was still planned for horses that you handed over',
    rows: userId => sql`
      select r.id, coalesce(r.horse_id, (select horse_id from past_owners where id = r.past_owner_id)) as horse_id,
        r.kind, r.title, r.notes, r.planned, r.done_at, r.duration_min,
        array(select ${pictureFile('m.key')} from record_attachments a, media m
          where ${isSeenAttachment(userId)} order by a.position) as photos
      from horse_records r where r.id in (${recordIdsOf(userId)})`,
    pictures: userId => sql`
      select m.key from horse_records r, record_attachments a, media m
      where r.id in (${recordIdsOf(userId)}) and ${isSeenAttachment(userId)}`,
  }),
];
