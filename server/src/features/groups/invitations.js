// An invitation adds the member at once. One who has left is only asked.
import {join, sql} from '../../db/sql.js';
import {conflict, found} from '../../errors.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {searchByRank} from '../../http/searchByRank.js';
import {holdPersonByHandle} from '../accounts/byHandle.js';
import {personColumns, personJson} from '../accounts/person.js';
import {notify, retract} from '../activity/write.js';
import {holdAccounts, holdBoth} from '../people/hold.js';
import {matchesFor} from '../people/search.js';
import {canSeeUser} from '../visibility/policy.js';
import {holdGroup, loadGroup, requireAdmin} from './groups.js';
import {findMember} from './members.js';

const requireInviter = (db, viewerId, groupId) =>
  requireAdmin(db, viewerId, groupId, 'invite members');

const idsIn = (table, groupId) =>
  sql`select user_id from ${table} where group_id = ${groupId}`;
const membersOf = groupId => idsIn(sql`group_members`, groupId);
const leaversOf = groupId => idsIn(sql`group_leavers`, groupId);

/** The centre's followers who are not members; with `q`, anyone whom it finds, followers first. */
export async function listCandidates(db, viewerId, groupId, {q, cursor}) {
  await requireInviter(db, viewerId, groupId);
  const follows = sql`exists (select from follows where followee_id = ${viewerId} and follower_id = u.id)`;
  const byName = q && matchesFor(q);
  const {ids, nextCursor} = await searchByRank(
    db,
    sql`select id from users u where ${canSeeUser(viewerId, 'u')}
      and not exists (${membersOf(groupId)} and user_id = u.id)`,
    q ? [sql`${follows} and (${join(byName, ' or ')})`, ...byName] : [follows],
    cursor,
  );
  const items = await db.all(sql`
    select ${personColumns('u')},
      (select case when asked_at is null then 'left' else 'asked' end from group_leavers
        where group_id = ${groupId} and user_id = u.id) as standing
    from users u where u.id = any (${ids}::bigint[]) order by array_position(${ids}::bigint[], u.id)`);
  return {items, nextCursor};
}

const tell = (db, kind, centreId, groupId, rows) =>
  notify(
    db,
    kind,
    rows.map(({userId}) => ({userId, actorId: centreId, groupId})),
  );

/** Adds those of `userIds` who are not members and have not left; gives how many. */
async function admit(db, centreId, groupId, userIds) {
  const added = await db.all(sql`
    insert into group_members (group_id, user_id, role)
    select ${groupId}, id, 'member' from unnest(${userIds}::bigint[]) id where id not in (${leaversOf(groupId)})
    on conflict do nothing returning user_id`);
  await tell(db, 'groupAdded', centreId, groupId, added);
  return added.length;
}

export async function addMember(db, viewerId, groupId, handle) {
  await requireInviter(db, viewerId, groupId);
  const {id} = await holdPersonByHandle(db, viewerId, handle);
  found(await holdGroup(db, groupId), 'group');
  const isAdded = await admit(db, viewerId, groupId, [id]);
  const member = await findMember(db, viewerId, groupId, id);
  if (!member) {
    throw conflict(
      `@${handle} left this group. Send an invitation, which they can accept.`,
      {code: 'agreement_needed', field: 'handle'},
    );
  }
  if (!isAdded) {
    throw conflict(`@${handle} is already a member.`, {
      code: 'already_member',
      field: 'handle',
    });
  }
  return member;
}

/** Says how each now stands, so a repeat gets the same answer and tells nobody twice. */
export async function invite(db, viewerId, groupId, userIds) {
  await holdAccounts(db, [viewerId, ...userIds]);
  await holdGroup(db, groupId);
  await requireInviter(db, viewerId, groupId);
  const visible = await db.all(sql`
    select id, id in (${leaversOf(groupId)}) as has_left from users u
    where id = any (${userIds}::bigint[]) and ${canSeeUser(viewerId, 'u')}`);
  const ids = visible.map(({id}) => id);
  await admit(db, viewerId, groupId, ids);
  const asked = await db.all(sql`
    update group_leavers set asked_at = clock_timestamp()
    where group_id = ${groupId} and user_id = any (${ids}::bigint[]) and asked_at is null returning user_id`);
  await tell(db, 'groupInvited', viewerId, groupId, asked);

  const statuses = new Map(
    visible.map(({id, hasLeft}) => [id, hasLeft ? 'asked' : 'member']),
  );
  return {
    items: [...new Set(userIds)].map(userId => ({
      userId,
      status: statuses.get(userId) ?? 'unavailable',
    })),
  };
}

const selectInvitations = viewerId => sql`
  select g.id, g.name, ${personJson('centre')} as centre, l.asked_at
  from group_leavers l join groups g on g.id = l.group_id join users centre on centre.id = g.centre_id
  where l.user_id = ${viewerId} and l.asked_at is not null and ${canSeeUser(viewerId, 'centre')}`;

export async function listInvitations(db, viewerId, cursor) {
  const rows = await db.all(sql`
    ${selectInvitations(viewerId)} and ${olderThan(cursor, 'l.asked_at, g.id')}
    order by l.asked_at desc, g.id desc limit ${PAGE_ROWS}`);
  return toPage(rows, row => [row.askedAt, row.id]);
}

export async function declineInvitation(db, userId, groupId) {
  await db.run(
    sql`update group_leavers set asked_at = null where group_id = ${groupId} and user_id = ${userId}`,
  );
  await retract(db, 'groupInvited', {userId, groupId});
}

/** Gives the group, also to one who has already accepted. */
export async function acceptInvitation(db, userId, groupId) {
  const invitation = await db.one(
    sql`${selectInvitations(userId)} and g.id = ${groupId}`,
  );
  if (invitation) {
    await holdBoth(db, userId, invitation.centre.id);
    await holdGroup(db, groupId);
    await db.run(sql`
      with agreed as (
        delete from group_leavers where group_id = ${groupId} and user_id = ${userId} and asked_at is not null
        returning group_id, user_id)
      insert into group_members (group_id, user_id, role) select *, 'member' from agreed`);
    await retract(db, 'groupInvited', {userId, groupId});
  }
  return loadGroup(db, userId, groupId);
}
