// Seats change only under the lock of their class's row, taken after any
// account's and before any wallet's.
import {columnsAndValues, sql} from '../../db/sql.js';
import {conflict, forbidden} from '../../errors.js';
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

export async function createClass(db, viewer, fields) {
  await holdTrainer(
    db,
    viewer.id,
    'Only trainers and centres can announce a class.',
  );
  const {id} = await db.one(
    sql`insert into classes ${columnsAndValues({trainerId: viewer.id, ...fields})} returning id`,
  );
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
    update classes c set location = '',
      title = case when exists (select from registrations where class_id = c.id) then title else '' end
    where trainer_id = ${trainerId}`);
}
