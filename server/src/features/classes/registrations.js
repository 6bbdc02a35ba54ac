import {sql} from '../../db/sql.js';
import {conflict, forbidden, found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {isRefundable, takesAttendance} from '../../rules.js';
import {visiblePersonJson} from '../accounts/person.js';
import {chargeRegistration, refundRegistrations} from '../credits/ledger.js';
import {holdClass, refuseWhen, requireTrainer} from './classes.js';
import {IS_REFUNDED, loadClass} from './read.js';

const selectRegistrations = viewerId => sql`
  select r.id, r.class_id, r.user_id, r.status, r.credits_paid, r.created_at,
    ${IS_REFUNDED} as refunded, ${visiblePersonJson(viewerId, 'r.user_id')} as "user"
  from registrations r`;

export const loadRegistration = (db, viewerId, id) =>
  db.one(sql`${selectRegistrations(viewerId)} where r.id = ${id}`);

const holdsSeat = ({registration}) =>
  registration !== null && registration.status !== 'cancelled';

export async function register(db, userId, classId) {
  // Held first, so that a block or the trainer's leaving waits and then finds this seat.
  const isFollower = await db.run(sql`
    select from follows f join classes c on c.trainer_id = f.followee_id
    where c.id = ${classId} and f.follower_id = ${userId} for key share of f`);
  const lesson = await holdClass(db, userId, classId);
  if (lesson.trainerId === userId) {
    throw forbidden('You cannot register for your own class.');
  }
  if (holdsSeat(lesson)) {
    throw conflict('You are already registered for this class.', {
      code: 'already_registered',
    });
  }
  if (!isFollower) {
    throw forbidden('Follow this trainer to register.', {
      code: 'follow_needed',
    });
  }
  refuseWhen(lesson, ['full', 'cancelled', 'past']);

  await db.run(
    sql`update classes set seats_taken = seats_taken + 1 where id = ${classId}`,
  );
  const registration = await db.one(sql`
    insert into registrations (class_id, user_id, credits_paid)
    values (${classId}, ${userId}, ${lesson.priceCredits}) returning id, user_id, credits_paid`);
  await chargeRegistration(db, registration, lesson.trainerId);
  return loadRegistration(db, userId, registration.id);
}

/** Frees a rider's seats in the future classes `c` that `which` picks; gives the registrations. */
async function freeSeats(db, userId, which, refunds = isRefundable) {
  const seats = sql`r.class_id = c.id and r.user_id = ${userId} and r.status <> 'cancelled'
    and c.start_at > now() and ${which}`;
  await db.run(
    sql`select from classes c, registrations r where ${seats} order by c.id for no key update of c`,
  );
  const freed = await db.all(sql`
    update registrations r set status = 'cancelled' from classes c where ${seats}
    returning r.id, r.class_id, c.start_at`);
  if (freed.length > 0) {
    await db.run(sql`
      update classes set seats_taken = seats_taken - 1
      where id = any (${freed.map(seat => seat.classId)}::bigint[])`);
    await refundRegistrations(
      db,
      freed.filter(seat => refunds(seat)).map(seat => seat.id),
    );
  }
  return freed;
}

export async function cancelRegistration(db, userId, classId, {onlyIf}) {
  const [freed] = await freeSeats(db, userId, sql`c.id = ${classId}`);
  if (!freed) {
    refuseWhen(await loadClass(db, userId, classId), ['cancelled', 'past']);
  }
  const registration = await loadRegistration(
    db,
    userId,
    found(freed, 'registration').id,
  );
  // Throwing rolls the cancellation back.
  if (onlyIf === 'refunded' && !registration.refunded) {
    throw conflict('Cancelling now would give no credits back.', {
      code: 'no_refund',
    });
  }
  return registration;
}

export const cancelRegistrationsOf = (db, userId) =>
  freeSeats(db, userId, sql`true`);

/** Whoever is blocked did not choose to cancel, so gets the credits back however late it is. */
export async function separateRiderAndTrainer(db, blockerId, blockedId) {
  await freeSeats(db, blockerId, sql`c.trainer_id = ${blockedId}`);
  await freeSeats(db, blockedId, sql`c.trainer_id = ${blockerId}`, () => true);
}

export async function listRegistrations(
  db,
  viewerId,
  classId,
  [after] = ['0'],
) {
  requireTrainer(await loadClass(db, viewerId, classId), viewerId);
  const rows = await db.all(sql`
    ${selectRegistrations(viewerId)}
    where r.class_id = ${classId} and r.status <> 'cancelled' and r.id > ${after}
    order by r.id limit ${PAGE_ROWS}`);
  return toPage(rows, row => [row.id]);
}

export async function markAttendance(
  db,
  viewerId,
  {id, registrationId},
  attended,
) {
  const lesson = await holdClass(db, viewerId, id);
  requireTrainer(lesson, viewerId);
  refuseWhen(lesson, ['cancelled']);
  if (!takesAttendance(lesson)) {
    throw conflict('Attendance opens an hour before the class.', {
      code: 'too_early',
    });
  }
  found(
    await db.run(sql`
      update registrations set status = ${attended ? 'attended' : 'registered'}
      where id = ${registrationId} and class_id = ${id} and status <> 'cancelled'`),
    'registration',
  );
  return loadRegistration(db, viewerId, registrationId);
}
