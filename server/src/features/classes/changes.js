import {isDeepStrictEqual} from 'node:util';
import {sql, updateRow} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {
  TIME_AND_PLACE,
  refundDeadlineAfterChange,
  takesAttendance,
} from '../../rules.js';
import {holdOwnAccount} from '../people/hold.js';
import {holdClass, refuseWhen, requireTrainer} from './classes.js';
import {tellOfChange} from './notices.js';
import {loadClass} from './read.js';

/** Those who hold a seat did not agree to this. A mark of attendance goes if it is now too early for one. */
const releaseRiders = (db, before, after) =>
  db.run(sql`
    update registrations set
      refund_until = greatest(refund_until, ${refundDeadlineAfterChange(before.startAt, after.startAt)}),
      status = case when ${takesAttendance(after)} then status else 'registered' end
    where class_id = ${before.id} and status <> 'cancelled'`);

export async function changeClass(db, viewerId, id, changes) {
  await holdOwnAccount(db, viewerId);
  const before = await holdClass(db, viewerId, id);
  requireTrainer(before, viewerId);
  refuseWhen(before, ['cancelled', 'past']);
  const booked = before.capacity - before.seatsLeft;
  if (changes.capacity < booked) {
    throw conflict(
      `${booked} riders have booked, so keep at least ${booked} seats.`,
      {
        code: 'below_booked',
        field: 'capacity',
      },
    );
  }

  await updateRow(db, 'classes', id, changes);
  const after = await loadClass(db, viewerId, id);
  const changed = Object.keys(changes).filter(
    field => !isDeepStrictEqual(before[field], after[field]),
  );
  if (changed.some(field => TIME_AND_PLACE.includes(field))) {
    await releaseRiders(db, before, after);
  }
  if (changed.length > 0) {
    await tellOfChange(db, id, changed);
  }
  return after;
}
