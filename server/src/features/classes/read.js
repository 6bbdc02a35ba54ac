import {isoTime, raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {classStatus} from '../../rules.js';
import {visiblePersonJson} from '../accounts/person.js';
import {isFollowing} from '../people/relations.js';
import {canSeeClass} from '../visibility/classes.js';
import {notBlocked, requireVisibleUser} from '../visibility/policy.js';

/** SQL: the registration `r` has had its credits back. */
export const IS_REFUNDED = sql`
  exists (select from credit_txns where registration_id = r.id and reason = 'refund')`;

/** SQL: the registration `r` can be cancelled with a refund, since its class changed. */
export const IS_RELEASED = sql`(r.status = 'registered' and coalesce(r.refund_until >= now(), false))`;

export const REFUND_UNTIL = sql`case when ${IS_RELEASED} then ${isoTime('r.refund_until')} end`;

const selectClasses = viewerId => sql`
  select c.id, c.trainer_id, c.title, c.description, c.start_at, c.duration_min, c.location, c.capacity,
    c.price_credits, c.cancelled, c.capacity - c.seats_taken as seats_left,
    ${visiblePersonJson(viewerId, 'c.trainer_id')} as trainer,
    ${isFollowing(viewerId, 'c.trainer_id')} as following,
    coalesce((select balance from wallets
      where user_id = ${viewerId} and trainer_id = c.trainer_id), 0) as balance,
    (select json_build_object('status', r.status, 'creditsPaid', r.credits_paid, 'refunded', ${IS_REFUNDED},
        'refundUntil', ${REFUND_UNTIL})
      from registrations r where r.user_id = ${viewerId} and r.class_id = c.id
      order by r.id desc limit 1) as registration,
    (select coalesce(sum(credits_paid), 0)::int from registrations
      where user_id = ${viewerId} and class_id = c.id and refunded_by_call_off) as credits_returned
  from classes c join users u on u.id = c.trainer_id`;

const NAMELESS = {
  handle: '',
  displayName: '',
  type: 'trainer',
  avatarUrl: null,
  demo: false,
};

function toClass(row) {
  const {cancelled: _, ...lesson} = row;
  return {
    ...lesson,
    trainer: row.trainer ?? {id: row.trainerId, ...NAMELESS},
    status: classStatus(row),
  };
}

export const loadClass = async (db, viewerId, id) =>
  toClass(
    found(
      await db.one(
        sql`${selectClasses(viewerId)} where c.id = ${id} and ${canSeeClass(viewerId)}`,
      ),
      'class',
    ),
  );

const ownSeats = (viewerId, condition) => sql`
  select c.id, c.start_at from registrations r
  join classes c on c.id = r.class_id join users u on u.id = c.trainer_id
  where r.user_id = ${viewerId} and ${condition}
    and (r.status <> 'cancelled' or c.cancelled) and ${canSeeClass(viewerId)}`;

/**
 * One page in time order, of the classes of some trainers and those that the
 * viewer holds a seat in. As in the feed, a first pass finds the trainers with
 * the nearest classes, so that the cost does not grow with the timetable.
 */
async function pageOfClasses(
  db,
  viewerId,
  {trainers, withOwnSeats, isPast, cursor},
) {
  const [startAt, id] = cursor ?? [isPast ? 'infinity' : '-infinity', '0'];
  const [beyond, direction] = isPast ? ['<', 'desc'] : ['>', 'asc'];
  const isInRange = sql`
    c.start_at ${raw(isPast ? '<=' : '>')} now()
    and (c.start_at, c.id) ${raw(beyond)} (${startAt}::text::timestamptz, ${id}::bigint)`;
  const order = raw(`order by start_at ${direction}, id ${direction}`);
  const nextOfTrainer = sql`
    select c.id, c.start_at from classes c
    where c.trainer_id = trainers.trainer_id and ${isInRange} ${order}`;
  const rows = await db.all(sql`
    ${selectClasses(viewerId)}
    where c.id in (
      select id from (
        select taught.* from (
          select trainer_id from (${trainers}) trainers (trainer_id), lateral (${nextOfTrainer} limit 1) nearest
          where ${notBlocked(viewerId, 'trainer_id')} ${order} limit ${PAGE_ROWS}
        ) trainers, lateral (${nextOfTrainer} limit ${PAGE_ROWS}) taught
        union ${ownSeats(viewerId, sql`${withOwnSeats} and ${isInRange}`)}
      ) candidates ${order} limit ${PAGE_ROWS})
    ${order}`);
  return toPage(rows.map(toClass), row => [row.startAt, row.id]);
}

export function listClasses(db, viewerId, {when, cursor}) {
  const isPast = when === 'past';
  const self = sql`select ${viewerId}::bigint`;
  const trainers = isPast
    ? self
    : sql`${self} union all select followee_id from follows where follower_id = ${viewerId}`;
  return pageOfClasses(db, viewerId, {
    trainers,
    withOwnSeats: true,
    isPast,
    cursor,
  });
}

const DIARY_PAGE = 200;

/** The classes that the viewer teaches or holds a seat in, from five weeks ago on. */
export async function listDiaryClasses(db, viewerId, cursor) {
  const [startAt, id] = cursor ?? ['-infinity', '0'];
  const isInRange = sql`
    c.start_at > now() - interval '5 weeks'
    and (c.start_at, c.id) > (${startAt}::text::timestamptz, ${id}::bigint)`;
  const rows = await db.all(sql`
    ${selectClasses(viewerId)}
    where c.id in (
      select id from (
        select c.id, c.start_at from classes c where c.trainer_id = ${viewerId} and ${isInRange}
        union ${ownSeats(viewerId, isInRange)}
      ) candidates order by start_at, id limit ${raw(String(DIARY_PAGE + 1))})
    order by start_at, id`);
  return toPage(rows.map(toClass), row => [row.startAt, row.id], DIARY_PAGE);
}

export async function listTrainerClasses(db, viewerId, trainerId, cursor) {
  await requireVisibleUser(db, viewerId, trainerId);
  const trainers = sql`select ${trainerId}::bigint`;
  return pageOfClasses(db, viewerId, {trainers, withOwnSeats: false, cursor});
}
