import {sql} from '../../db/sql.js';
import {conflict, forbidden, found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {TIME_AND_PLACE, isRefundable, takesAttendance} from '../../rules.js';
import {visiblePersonJson} from '../accounts/person.js';
import {notify, retract} from '../activity/write.js';
import {chargeRegistration, refundRegistrations} from '../credits/ledger.js';
import {holdBoth} from '../people/hold.js';
import {holdClass, refuseWhen, requireTrainer} from './classes.js';
import {IS_REFUNDED, IS_RELEASED, REFUND_UNTIL, loadClass} from './read.js';

const selectRegistrations = viewerId => sql`
  select r.id, r.class_id, r.user_id, r.status, r.credits_paid, r.created_at,
    ${IS_REFUNDED} as refunded, ${REFUND_UNTIL} as refund_until,
    ${visiblePersonJson(viewerId, 'r.user_id')} as "user"
  from registrations r`;

export const loadRegistration = (db, viewerId, id) =>
  db.one(sql`${selectRegistrations(viewerId)} where r.id = ${id}`);

const holdsSeat = ({registration}) =>
  registration !== null && registration.status !== 'cancelled';

function refuseUnlessAsShown(lesson, shown) {
  const actual = {...lesson, startAt: lesson.startAt.toISOString()};
  const differs = field => field in shown && shown[field] !== actual[field];
  if (differs('priceCredits')) {
    throw conflict(
      'The price of this class has changed, so nothing was booked. Check it, and register again.',
      {code: 'price_changed'},
    );
  }
  if (TIME_AND_PLACE.some(differs)) {
    throw conflict(
      'The time or place of this class has changed, so nothing was booked. Check it, and register again.',
      {code: 'class_changed'},
    );
  }
}

export async function register(db, userId, classId, shown) {
  const {trainerId} = found(
    await db.one(sql`select trainer_id from classes where id = ${classId}`),
    'class',
  );
  await holdBoth(db, userId, trainerId);
  const lesson = await holdClass(db, userId, classId);
  if (trainerId === userId) {
    throw forbidden('You cannot register for your own class.');
  }
  if (holdsSeat(lesson)) {
    throw conflict('You are already registered for this class.', {
      code: 'already_registered',
    });
  }
  refuseWhen(lesson, ['cancelled']);
  if (!lesson.following) {
    throw forbidden('Follow this trainer to register.', {
      code: 'follow_needed',
    });
  }
  refuseWhen(lesson, ['full', 'past']);
  refuseUnlessAsShown(lesson, shown);

  await db.run(
    sql`update classes set seats_taken = seats_taken + 1 where id = ${classId}`,
  );
  const registration = await db.one(sql`
    insert into registrations (class_id, user_id, credits_paid)
    values (${classId}, ${userId}, ${lesson.priceCredits}) returning id, user_id, credits_paid`);
  await chargeRegistration(db, registration, trainerId);
  await notify(db, 'registration', {
    userId: trainerId,
    actorId: userId,
    classId,
  });
  return loadRegistration(db, userId, registration.id);
}

/**
 * Frees a rider's seats in the classes `c` that `which` picks, future or changed;
 * gives the registrations. One who `isTurnedAway` did not choose it, so is refunded however late.
 */
async function freeSeats(db, userId, which, {isTurnedAway = false} = {}) {
  const seats = sql`r.class_id = c.id and r.user_id = ${userId}
    and (r.status = 'registered' or r.status = 'attended' and ${isTurnedAway})
    and (c.start_at > now() or ${IS_RELEASED}) and ${which}`;
  await db.run(
    sql`select from classes c, registrations r where ${seats} order by c.id for no key update of c`,
  );
  const freed = await db.all(sql`
    update registrations r set status = 'cancelled' from classes c where ${seats}
    returning r.id, r.class_id, r.refund_until, c.start_at`);
  if (freed.length > 0) {
    await db.run(sql`
      update classes set seats_taken = seats_taken - 1
      where id = any (${freed.map(seat => seat.classId)}::bigint[])`);
    await refundRegistrations(
      db,
      freed
        .filter(seat => isTurnedAway || seat.refundUntil || isRefundable(seat))
        .map(seat => seat.id),
    );
  }
  for (const {classId} of freed) {
    await retract(db, 'registration', {actorId: userId, classId});
  }
  return freed;
}

export async function cancelRegistration(db, userId, classId, {onlyIf}) {
  const [freed] = await freeSeats(db, userId, sql`c.id = ${classId}`);
  if (!freed) {
    const lesson = await loadClass(db, userId, classId);
    refuseWhen(lesson, ['cancelled', 'past']);
    if (lesson.registration?.status === 'attended') {
      throw conflict(
        'You are marked as having attended, so you cannot cancel.',
        {code: 'already_attended'},
      );
    }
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

export async function separateRiderAndTrainer(db, blockerId, blockedId) {
  await freeSeats(db, blockerId, sql`c.trainer_id = ${blockedId}`);
  await freeSeats(db, blockedId, sql`c.trainer_id = ${blockerId}`, {
    isTurnedAway: true,
  });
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
    where r.class_id = ${classId} and (r.status <> 'cancelled' or r.seated_at_call_off) and r.id > ${after}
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
