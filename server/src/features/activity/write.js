// What other features call, inside the transaction of the cause. A notice is
// `{userId, actorId, postId, commentId, horseId, classId, groupId, details}`.
import {columnsEqual, sql} from '../../db/sql.js';
import {announcement} from '../../sockets.js';
import {KINDS} from './kinds.js';

const newCountFor = readers => announcement('activity', readers);

/** The readers of some `notices` rows. */
const readersOf = rows => sql`
  select user_id from ${rows} n
  union all
  select m.user_id from ${rows} n join group_members m using (group_id) where n.user_id is null`;

/** Sends an account's sockets its count, once `db` commits. */
export const recount = (db, userId) =>
  db.run(newCountFor(sql`select ${userId}::bigint`));

/** The same for the readers of the notices with these fields, when who may see those has changed. */
export const recountReaders = (db, fields) =>
  db.run(sql`
    with changed as (select distinct user_id, group_id from notices where ${columnsEqual(fields)})
    ${newCountFor(readersOf(sql`changed`))}`);

const topicOf = (kind, {postId, horseId}) =>
  [kind, postId ?? horseId].filter(Boolean).join(':');

export const isMuted = (userId, kind) =>
  sql`exists (select from muted_notices where user_id = ${userId} and kind = ${kind})`;

// One who comes back is counted again, but never makes the row unread.
function joinRow(db, kind, notice) {
  const {userId, actorId, postId = null, horseId = null} = notice;
  return db.run(sql`
    with act as (
      insert into notice_actors as a (user_id, topic, actor_id)
      select ${userId}, ${topicOf(kind, notice)}, id from users
      where id = ${actorId} and not hidden and not ${isMuted(userId, kind)}
      on conflict (actor_id, user_id, topic) do update set standing = true, repeated = true where not a.standing
      returning *
    ), joined as (
      insert into notices as n (id, user_id, kind, created_at, read_id, post_id, horse_id, topic, actor_count)
      select id, user_id, ${kind}, created_at, case when repeated then id else 0 end, ${postId}, ${horseId}, topic, 1
      from act
      on conflict (user_id, topic) where topic is not null do update set
        actor_count = n.actor_count + 1,
        id = greatest(excluded.id, case when n.actor_count > 0 then n.id end),
        created_at = greatest(excluded.created_at, case when n.actor_count > 0 then n.created_at end),
        read_id = greatest(n.read_id, case when n.actor_count = 0 or n.id <= n.read_id then excluded.read_id end)
      returning user_id)
    ${newCountFor(sql`select user_id from joined`)}`);
}

const addRows = (db, kind, notices) =>
  db.run(sql`
    with added as (
      insert into notices (kind, user_id, actor_id, post_id, comment_id, horse_id, class_id, group_id, details)
      select ${kind}, "userId", "actorId", "postId", "commentId", "horseId", "classId", "groupId", coalesce(details, '{}')
      from jsonb_to_recordset(${JSON.stringify(notices)}::text::jsonb) given (
        "userId" bigint, "actorId" bigint, "postId" bigint, "commentId" bigint,
        "horseId" bigint, "classId" bigint, "groupId" bigint, details jsonb)
      where not ${isMuted(sql`"userId"`, kind)}
      returning user_id, group_id)
    ${newCountFor(readersOf(sql`added`))}`);

/** Gives one notice or many. One with a `groupId` and no `userId` is for all the group's members. */
export async function notify(db, kind, given) {
  const notices = [given]
    .flat()
    .filter(({userId, actorId}) => userId !== actorId);
  if (KINDS[kind].grouped) {
    for (const notice of notices) {
      await joinRow(db, kind, notice);
    }
  } else if (notices.length > 0) {
    await addRows(db, kind, notices);
  }
}

/** Takes the `notice_actors` that `which` picks out of their rows. */
export async function withdrawActs(db, which) {
  const rows = await db.all(sql`
    with gone as (update notice_actors set standing = false where standing and ${which} returning user_id, topic)
    update notices n set actor_count = actor_count - acts
    from (select user_id, topic, count(*) as acts from gone group by 1, 2) tally
    where n.user_id = tally.user_id and n.topic = tally.topic returning n.id`);
  if (rows.length > 0) {
    // A statement of its own, to see every act that committed before the rows were held.
    await db.run(sql`
      with changed as (
        update notices n set (id, created_at) = (
          select coalesce(max(id), n.id), coalesce(max(created_at), n.created_at) from (
            select id, created_at from notice_actors a
            where a.user_id = n.user_id and a.topic = n.topic and standing order by id desc limit 1) newest)
        where id = any (${rows.map(({id}) => id)}::bigint[]) returning user_id)
      ${newCountFor(sql`select user_id from changed`)}`);
  }
}

export const deleteNotices = (db, which) =>
  db.run(sql`
    with gone as (delete from notices where ${which} returning user_id, group_id)
    ${newCountFor(readersOf(sql`gone`))}`);

/** Deletes the notices of every kind with these fields, as when their subject is deleted. */
export const retractAll = (db, fields) =>
  deleteNotices(db, columnsEqual(fields));

/** Undoes `notify`: takes back the notices of this kind that have these fields. */
export function retract(db, kind, fields) {
  const {userId, actorId} = fields;
  return KINDS[kind].grouped
    ? withdrawActs(
        db,
        columnsEqual({userId, actorId, topic: topicOf(kind, fields)}),
      )
    : retractAll(db, {kind, ...fields});
}
