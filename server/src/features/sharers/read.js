import {sql} from '../../db/sql.js';
import {personColumns} from '../accounts/person.js';
import {loadHorses} from '../horses/read.js';
import {ownsHorse, requireKeptHorse} from '../visibility/horses.js';
import {sharesHorse} from '../visibility/keepers.js';
import {canSeeUser} from '../visibility/policy.js';

/** Only the owner learns of open invitations. */
const sharersOf = (viewerId, horseId) => sql`
  select ${personColumns('u')}, s.status, s.since
  from horse_sharers s join users u on u.id = s.user_id join horses h on h.id = s.horse_id
  where s.horse_id = ${horseId} and ${canSeeUser(viewerId, 'u')}
    and (s.status = 'accepted' or s.status = 'invited' and ${ownsHorse(viewerId, 'h')})`;

export async function listSharers(db, viewerId, horseId) {
  await requireKeptHorse(db, viewerId, horseId);
  const items = await db.all(
    sql`${sharersOf(viewerId, horseId)} order by s.status, s.since, u.id`,
  );
  return {items, nextCursor: null};
}

export async function findSharer(db, viewerId, horseId, userId) {
  await requireKeptHorse(db, viewerId, horseId);
  return db.one(sql`${sharersOf(viewerId, horseId)} and u.id = ${userId}`);
}

export async function listSharedHorses(db, viewerId) {
  const horses = await db.all(
    sql`select id from horses h where ${sharesHorse(viewerId, 'h')} order by search_name, id`,
  );
  const ids = horses.map(({id}) => id);
  return {items: await loadHorses(db, viewerId, ids), nextCursor: null};
}
