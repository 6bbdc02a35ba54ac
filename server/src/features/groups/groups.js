import {sql, updateRow} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {canCreateGroups} from '../../rules.js';
import {personJson} from '../accounts/person.js';
import {deleteNotices} from '../activity/write.js';
import {notBlocked} from '../visibility/policy.js';

const visibleGroups = viewerId => sql`
  group_members m join groups g on g.id = m.group_id join users centre on centre.id = g.centre_id
  where m.user_id = ${viewerId} and ${notBlocked(viewerId, 'g.centre_id')}`;

const selectGroups = viewerId => sql`
  select g.id, g.centre_id, g.name, g.description, m.role, m.joined_at,
    ${personJson('centre')} as centre,
    (select count(*)::int from group_members
      where group_id = g.id and ${notBlocked(viewerId, 'user_id')}) as member_count
  from ${visibleGroups(viewerId)}`;

/** The viewer's role in a group. To anyone outside it, a group does not exist. */
export const requireRole = async (db, viewerId, groupId) =>
  found(
    await db.one(
      sql`select m.role from ${visibleGroups(viewerId)} and g.id = ${groupId}`,
    ),
    'group',
  ).role;

export async function requireAdmin(db, viewerId, groupId, act) {
  if ((await requireRole(db, viewerId, groupId)) !== 'admin') {
    throw forbidden(`Only the group’s admin can ${act}.`);
  }
}

/** Joining, leaving and closing take turns on this lock, taken after any account's. */
export const holdGroup = (db, groupId) =>
  db.run(sql`select from groups where id = ${groupId} for no key update`);

export const loadGroup = async (db, viewerId, groupId) =>
  found(
    await db.one(sql`${selectGroups(viewerId)} and g.id = ${groupId}`),
    'group',
  );

export async function listGroups(db, viewerId, cursor) {
  const rows = await db.all(sql`
    ${selectGroups(viewerId)} and ${olderThan(cursor, 'm.joined_at, m.group_id')}
    order by m.joined_at desc, m.group_id desc limit ${PAGE_ROWS}`);
  return toPage(rows, row => [row.joinedAt, row.id]);
}

export async function createGroup(db, viewer, {name, description}) {
  if (!canCreateGroups(viewer)) {
    throw forbidden('Only a riding centre can create a group.');
  }
  const {id} = await db.one(sql`
    insert into groups (centre_id, name, description)
    values (${viewer.id}, ${name}, ${description}) returning id`);
  await db.run(sql`
    insert into group_members (group_id, user_id, role) values (${id}, ${viewer.id}, 'admin')`);
  return loadGroup(db, viewer.id, id);
}

export async function changeGroup(db, viewerId, groupId, changes) {
  await requireAdmin(db, viewerId, groupId, 'change it');
  await updateRow(db, 'groups', groupId, changes);
  return loadGroup(db, viewerId, groupId);
}

/** Its news and members go with it. */
export async function closeGroup(db, viewerId, groupId) {
  await holdGroup(db, groupId);
  await requireAdmin(db, viewerId, groupId, 'close it');
  await deleteNotices(db, sql`group_id = ${groupId}`);
  await db.run(sql`delete from groups where id = ${groupId}`);
}

export async function closeGroupsOf(db, userId) {
  await db.run(sql`delete from groups where centre_id = ${userId}`);
  await db.run(sql`delete from group_members where user_id = ${userId}`);
  await db.run(sql`delete from group_leavers where user_id = ${userId}`);
}
