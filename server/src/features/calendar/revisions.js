// A calendar names people and other horses. When what a keeper may know of those
// changes, its revision rises, and phones fetch it again.
import {sql} from '../../db/sql.js';
import {keepsHorse} from '../visibility/horses.js';

const touchCalendars = (db, horseIds) =>
  db.run(sql`
    update calendars set revision = revision + 1
    where horse_id in (
      select horse_id from calendars where horse_id in (${horseIds}) order by horse_id for no key update)`);

export const touchCalendarsOf = (db, horseIds) =>
  touchCalendars(db, sql`select unnest(${horseIds}::bigint[])`);

/** The calendars that share a visit with these horses. */
export const touchVisitsWith = (db, horseIds) =>
  touchCalendars(
    db,
    sql`select horse_id from horse_events where visit_id in (
      select visit_id from horse_events where horse_id = any (${horseIds}::bigint[]))`,
  );

const writtenInBy = userId => sql`
  select horse_id from horse_events where added_by = ${userId}
  union select horse_id from horse_records where made_by = ${userId}
  union select horse_id from note_authors join horse_records r on r.id = record_id where author_id = ${userId}`;

const touchKeptCalendarsNaming = (db, keeperId, makerId) =>
  touchCalendars(
    db,
    sql`select id from horses h where ${keepsHorse(keeperId, 'h')} and id in (${writtenInBy(makerId)})`,
  );

export async function touchCalendarsBetween(db, oneId, otherId) {
  await touchKeptCalendarsNaming(db, oneId, otherId);
  await touchKeptCalendarsNaming(db, otherId, oneId);
}

export const touchCalendarsNaming = (db, userId) =>
  touchCalendars(db, writtenInBy(userId));
