// A horse's calendar as the advisers read it.
import {sql} from '../../db/sql.js';
import {LAST_PLAN_DAY, daysApartInZone} from '../../rules.js';
import {listOccurrences} from '../calendar/reading.js';
import {offsetAt} from '../calendar/zones.js';
import {planTime} from './plans.js';

const DAYS_BACK = 28;
const PROPOSED_FIELDS = ['startAt', 'title', 'notes', 'durationMin'];

/** Today is day 0. */
export const dayOf = (time, {now, timeZone}) =>
  daysApartInZone(now, time, timeZone, offsetAt);

const isAsProposed = (occurrence, proposed) =>
  occurrence.kind === 'training' &&
  !occurrence.done &&
  !occurrence.repeatWeeks &&
  PROPOSED_FIELDS.every(field => occurrence[field] === proposed[field]);

/**
 * The occurrences four weeks either side of today, each with its `day`. One is
 * `replaceable` if a plan (`planId`) added it, it is still ahead, and nobody
 * has moved it or written on it.
 */
export async function loadCalendar(db, horseId, clock) {
  const occurrences = await listOccurrences(db, null, horseId, {
    from: planTime(clock, -DAYS_BACK),
    to: planTime(clock, LAST_PLAN_DAY + 2),
  });
  const rows = await db.all(sql`
    select event_id, message_id, proposed from coach_sessions
    where event_id = any(${occurrences.map(({id}) => id)}::bigint[])`);
  const sessions = new Map(rows.map(row => [row.eventId, row]));
  return occurrences
    .filter(({skipped}) => !skipped)
    .map(occurrence => {
      const session = sessions.get(occurrence.id);
      return {
        ...occurrence,
        day: dayOf(occurrence.startAt, clock),
        planId: session?.messageId,
        replaceable:
          Boolean(session) &&
          occurrence.startAt > clock.now &&
          isAsProposed(occurrence, session.proposed),
      };
    });
}
