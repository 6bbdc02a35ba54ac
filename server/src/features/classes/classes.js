// Seats change only under the lock of their class's row, taken after any
// account's and before any wallet's.
import {sql} from '../../db/sql.js';
import {conflict, forbidden, invalid} from '../../errors.js';
import {UNKNOWN_TIME_ZONE, addDaysInZone} from '../../rules.js';
import {offsetAt, requireTimeZone} from '../calendar/zones.js';
import {refundRegistrations} from '../credits/ledger.js';
import {holdTrainer} from '../credits/trainers.js';
import {tellOfCallOff} from './notices.js';
import {IS_REFUNDED, loadClass} from './read.js';

/** The class as it is once every earlier change to it has committed. */
export async function holdClass(db, viewerId, id) {
  await db.run(sql`select from classes where id = ${id} for no key update`);
  return loadClass(db, viewerId, id);
}

export function requireTrainer(lesson, viewerId) {
  if (lesson.trainerId !== viewerId) {
    throw forbidden('Only the class’s trainer can do this.');
  }
}

const REFUSALS = {
  full: 'This class is full.',
  cancelled: 'This class has been cancelled.',
  past: 'This class has already started.',
};

export function refuseWhen({status}, statuses) {
  if (statuses.includes(status)) {
    throw conflict(REFUSALS[status], {code: `class_${status}`});
  }
}

function weeklyStarts({startAt, weeks = 1, timeZone}) {
  if (timeZone) {
    requireTimeZone(timeZone);
  } else if (weeks > 1) {
    throw invalid('timeZone', UNKNOWN_TIME_ZONE);
  }
  return Array.from({length: weeks}, (_, week) =>
    addDaysInZone(startAt, week * 7, timeZone, offsetAt),
  );
}

/** Announces a class for each of its `weeks`, and gives the first. */
export async function createClass(db, viewer, fields) {
  await holdTrainer(
    db,
    viewer.id,
    'Only trainers and centres can announce a class.',
  );
  const {
    title,
    description = '',
    durationMin,
    location,
    capacity,
    priceCredits,
  } = fields;
  const {id} = await db.one(sql`
    with made as (
      insert into classes (trainer_id, title, description, start_at, duration_min, location, capacity, price_credits)
      select ${viewer.id}, ${title}, ${description}, start_at, ${durationMin}, ${location}, ${capacity}, ${priceCredits}
      from unnest(${weeklyStarts(fields)}::timestamptz[]) start_at returning id, start_at)
    select id from made order by start_at limit 1`);
  return loadClass(db, viewer.id, id);
}

/** Refunds every payment not yet refunded, those of late cancellations too. */
async function callOff(db, which) {
  const lessons = await db.all(
    sql`
    update classes set cancelled = true, seats_taken = 0
    where id in (select id from classes where ${which} and not cancelled order by id for no key update)
    returning id`,
  );
  const classIds = lessons.map(({id}) => id);
  const registrations = await db.all(sql`
    update registrations r set status = 'cancelled',
      seated_at_call_off = status <> 'cancelled', refunded_by_call_off = not ${IS_REFUNDED}
    where class_id = any (${classIds}::bigint[]) returning id`);
  await refundRegistrations(
    db,
    registrations.map(({id}) => id),
  );
  await tellOfCallOff(db, classIds);
}

export async function cancelClass(db, viewerId, id) {
  const lesson = await holdClass(db, viewerId, id);
  requireTrainer(lesson, viewerId);
  refuseWhen(lesson, ['past']);
  await callOff(db, sql`id = ${id}`);
  return loadClass(db, viewerId, id);
}

export const callOffClassesOf = (db, trainerId) =>
  callOff(db, sql`trainer_id = ${trainerId} and start_at > now()`);

/** The rows stay for the ledger's sake. A booked one keeps its title, by which its riders know it. */
export async function removeClassesOf(db, trainerId) {
  await callOffClassesOf(db, trainerId);
  await db.run(sql`
    update classes c set location = '', description = '',
      title = case when exists (select from registrations where class_id = c.id) then title else '' end
    where trainer_id = ${trainerId}`);
}
