// Who added an event, or made a record. Both stay with the horse whatever becomes of their maker.
import {raw, sql} from '../../db/sql.js';
import {personJson, visiblePersonJson} from '../accounts/person.js';
import {canSeeUser} from '../visibility/policy.js';
import {touchCalendarsNaming} from './revisions.js';

/** Of the record named `record`. A past owner who hides her name on the horse's page hides it here too. */
export const makerId = (viewerId, record) => sql`
  case when ${raw(record)}.made_by = ${viewerId} or not exists (
    select from past_owners past
    where past.user_id = ${raw(record)}.made_by and past.name_hidden and past.horse_id = coalesce(
      ${raw(record)}.horse_id, (select horse_id from past_owners where id = ${raw(record)}.past_owner_id)))
  then ${raw(record)}.made_by end`;

export const makerJson = (viewerId, record) => sql`
  (select ${visiblePersonJson(viewerId, 'maker.id')} from (select ${makerId(viewerId, record)} as id) maker)`;

/** The Persons, of those that the viewer can see, who made something in the calendar of the horse in `column`. */
export const makersJson = (viewerId, column) => sql`
  (select coalesce(json_agg(${personJson('maker')} order by maker.id), '[]') from users maker
    where ${canSeeUser(viewerId, 'maker')} and maker.id in (
      select added_by from horse_events where horse_id = ${raw(column)}
      union select ${makerId(viewerId, 'r')} from horse_records r where horse_id = ${raw(column)}
      union select author_id from horse_records r join note_authors on record_id = r.id
        where horse_id = ${raw(column)} and r.seconded))`;

export async function forgetMaker(db, userId) {
  await touchCalendarsNaming(db, userId);
  await db.run(
    sql`update horse_events set added_by = null where added_by = ${userId}`,
  );
  await db.run(
    sql`update horse_records set made_by = null where made_by = ${userId}`,
  );
  await db.run(
    sql`update note_authors set author_id = null where author_id = ${userId}`,
  );
}
