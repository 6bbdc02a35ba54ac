import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {touchCalendarsOf} from '../calendar/revisions.js';
import {loadHorses} from '../horses/read.js';
import {ownsHorse} from '../visibility/horses.js';
import {canSeeHorse, requireVisibleUser} from '../visibility/policy.js';

/**
 * The horses that an account handed over, latest first. One that it can no
 * longer see stays in its own list, by its old name, while it keeps records of it.
 */
export async function listFormerHorses(db, viewerId, userId, cursor) {
  await requireVisibleUser(db, viewerId, userId);
  const isOwn = viewerId === userId;
  const rows = await db.all(sql`
    select * from (
      select distinct on (horse_id) id, horse_id, horse_name, name_hidden, owned_until,
        exists (select from horses h where h.id = past.horse_id
          and ${canSeeHorse(viewerId, 'h')} and not ${ownsHorse(userId, 'h')}) as is_shown,
        sum((select count(*) from horse_records where past_owner_id = past.id))
          over (partition by horse_id)::int as record_count
      from past_owners past where user_id = ${userId} order by horse_id, id desc) latest
    where ${isOwn ? sql`(is_shown or record_count > 0)` : sql`is_shown and not name_hidden`}
      and ${idBelow(cursor, 'id')}
    order by id desc limit ${PAGE_ROWS}`);
  const {items, nextCursor} = toPage(rows, ({id}) => [id]);
  const horses = await loadHorses(
    db,
    viewerId,
    items.filter(({isShown}) => isShown).map(({horseId}) => horseId),
  );
  return {
    items: items.map(({horseId, nameHidden, recordCount, ...past}) => {
      const horse = horses.find(({id}) => id === horseId) ?? null;
      return {
        id: horseId,
        name: horse?.name ?? past.horseName,
        handedOverAt: past.ownedUntil,
        horse,
        ...(isOwn && {nameHidden, recordCount}),
      };
    }),
    nextCursor,
  };
}

export async function setNameHidden(db, userId, horseId, nameHidden) {
  found(
    await db.run(sql`
      update past_owners set name_hidden = ${nameHidden}
      where user_id = ${userId} and horse_id = ${horseId}`),
    'horse',
  );
  await touchCalendarsOf(db, [horseId]);
}

export const forgetPastOwner = (db, userId) =>
  db.run(
    sql`update past_owners set user_id = null, horse_name = null where user_id = ${userId}`,
  );

export const sweepPastOwners = ({db}) =>
  db.run(sql`
    delete from past_owners past
    where not exists (select from horses where id = past.horse_id)
      and not exists (select from horse_records where past_owner_id = past.id)`);
