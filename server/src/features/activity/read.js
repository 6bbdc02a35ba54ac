import {sql} from '../../db/sql.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {NOTICE_DAYS} from '../../rules.js';
import {personColumns} from '../accounts/person.js';
import {isFollowing} from '../people/relations.js';
import {canSeeUser} from '../visibility/policy.js';
import {SUBJECT_COLUMNS, byKind, seesSubjects} from './subjects.js';
import {recount} from './write.js';

export const OLDEST_KEPT = sql`now() - make_interval(days => ${NOTICE_DAYS})`;

const PLACE = byKind(kind => kind.place, sql`null`);

const newestActors = viewerId => sql`
  select a.actor_id from notice_actors a
  where a.user_id = n.user_id and a.topic = n.topic and a.standing
    and (select ${canSeeUser(viewerId, 'u')} from users u where u.id = a.actor_id)
  order by a.id desc`;

const isShown = viewerId => sql`
  n.created_at > ${OLDEST_KEPT} and ${seesSubjects(viewerId)}
  and (n.topic is null or (${newestActors(viewerId)} limit 1) is not null)`;

const groupNotices = viewerId => sql`
  group_members m join notices n on n.group_id = m.group_id and n.user_id is null
  where m.user_id = ${viewerId} and n.id > m.notices_from and n.actor_id <> m.user_id`;

const actors = viewerId => sql`array(
  select to_json(person)
  from unnest(array(${newestActors(viewerId)} limit 3) || n.actor_id) with ordinality actor (id, position),
    lateral (
      select ${personColumns('u')}, ${isFollowing(viewerId, 'u.id')} as following
      from users u where u.id = actor.id and ${canSeeUser(viewerId, 'u')}) person
  order by position)`;

export async function listNotices(db, viewerId, cursor) {
  const newest = sql`${idBelow(cursor, 'n.id')} and ${isShown(viewerId)} order by n.id desc limit ${PAGE_ROWS}`;
  const rows = await db.all(sql`
    select n.id, n.kind, n.created_at, n.read, n.details, n.actor_count,
      ${actors(viewerId)} as actors, ${SUBJECT_COLUMNS}
    from (
      (select n.*, n.id <= n.read_id as read from notices n where n.user_id = ${viewerId} and ${newest})
      union all
      (select n.*, n.id <= m.read_id from ${groupNotices(viewerId)} and ${newest})
      order by id desc limit ${PAGE_ROWS}) n
    order by n.id desc`);
  return toPage(
    rows.map(({details, ...row}) => ({
      ...details,
      ...row,
      actorCount: row.actorCount ?? row.actors.length,
    })),
    row => [row.id],
  );
}

/** `{count, places}`: the unread rows, and the newest of them in each place. */
export async function findUnread(db, viewerId) {
  const tallies = await db.all(sql`
    select ${PLACE} as place, count(*)::int, max(n.id) as newest
    from (
      select n.* from notices n where n.user_id = ${viewerId} and n.id > n.read_id
      union all
      select n.* from ${groupNotices(viewerId)} and n.id > m.read_id) n
    where ${isShown(viewerId)} group by 1`);
  return {
    count: tallies.reduce((sum, {count}) => sum + count, 0),
    places: Object.fromEntries(
      tallies
        .filter(({place}) => place)
        .map(({place, newest}) => [place, newest]),
    ),
  };
}

export const countUnread = async (db, viewerId) => ({
  count: (await findUnread(db, viewerId)).count,
});

export async function markRead(db, viewerId, {upTo, place = null}) {
  const isChosen = sql`n.id <= ${upTo} and (${place}::text is null or ${PLACE} = ${place})`;
  await db.run(sql`
    update notices n set read_id = id where user_id = ${viewerId} and id > read_id and ${isChosen}`);
  await db.run(sql`
    update group_members member set read_id = greatest(read_id, newest)
    from (
      select n.group_id, max(n.id) as newest
      from ${groupNotices(viewerId)} and n.id > m.read_id and ${isChosen} group by 1) news
    where member.user_id = ${viewerId} and member.group_id = news.group_id`);
  await recount(db, viewerId);
}
