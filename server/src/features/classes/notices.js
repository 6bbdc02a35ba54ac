import {sql} from '../../db/sql.js';
import {notify} from '../activity/write.js';

const selectRiders = (details, which) => sql`
  select r.user_id, c.trainer_id as actor_id, c.id as class_id, ${details} as details
  from classes c join registrations r on r.class_id = c.id
  where ${which} group by r.user_id, c.id`;

/** Tells those who lost a seat or got credits back. */
export async function tellOfCallOff(db, classIds) {
  const riders = selectRiders(
    sql`json_build_object('credits', coalesce(sum(credits_paid) filter (where refunded_by_call_off), 0))`,
    sql`c.id = any (${classIds}::bigint[]) and (seated_at_call_off or refunded_by_call_off and credits_paid > 0)`,
  );
  await notify(db, 'classCancelled', await db.all(riders));
}

/** Tells those who hold a seat. `changed` names the class's fields, such as `startAt`. */
export async function tellOfChange(db, classId, changed) {
  const riders = selectRiders(
    sql`json_build_object('changed', ${changed}::text[])`,
    sql`c.id = ${classId} and r.status <> 'cancelled'`,
  );
  await notify(db, 'classChanged', await db.all(riders));
}
