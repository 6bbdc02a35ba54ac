import {randomBytes} from 'node:crypto';
import {columnsAndValues, sql} from '../../db/sql.js';
import {conflict, found, notFound} from '../../errors.js';
import {PAGE_ROWS, idBelow, toPage} from '../../http/paging.js';
import {requireVisiblePost} from '../posts/read.js';
import {requireVisibleHorse} from '../visibility/horses.js';
import {requireVisibleUser} from '../visibility/policy.js';
import {
  canSeeShared,
  isLiveShare,
  ofSharedTarget,
  showsContent,
} from '../visibility/shares.js';

const TARGETS = {
  postId: {
    column: sql`post_id`,
    check: requireVisiblePost,
    refusal: 'Group news and hidden posts have no link.',
  },
  horseId: {
    column: sql`horse_id`,
    // Held, so that a link cannot slip past the handover that ends them all.
    check: (db, viewerId, id) =>
      requireVisibleHorse(db, viewerId, id, {hold: 'use'}),
    refusal: 'A private or hidden horse has no link.',
  },
  userId: {
    column: sql`user_id`,
    check: requireVisibleUser,
    refusal: 'A hidden profile has no link.',
  },
};

const TITLES = {
  post: sql`left(p.text, 100)`,
  horse: sql`h.name`,
  user: sql`u.display_name`,
};

const ownShares = (makerId, condition) => sql`
  select id, key, post_id, horse_id, user_id, created_at, ${ofSharedTarget(makerId, 's', TITLES)} as title,
    ${isLiveShare('s')} as active, ${showsContent('s')} as shows_content
  from shares s where maker_id = ${makerId} and ${condition} and ${canSeeShared(makerId, 's')}`;

export const findShare = (db, makerId, id) =>
  db.one(ownShares(makerId, sql`id = ${id}`));

export const listShares = async (db, makerId, cursor) =>
  toPage(
    await db.all(
      sql`${ownShares(makerId, idBelow(cursor, 'id'))} order by id desc limit ${PAGE_ROWS}`,
    ),
    ({id}) => [id],
  );

/** The maker's link to the target, made if there is none. */
export async function shareTarget(db, makerId, target) {
  const field = Object.keys(TARGETS).find(name => target[name]);
  const [{column, check, refusal}, id] = [TARGETS[field], target[field]];
  await check(db, makerId, id);
  const key = randomBytes(16).toString('hex');
  // The update changes nothing, but returns and holds the row that is there.
  const row = await db.one(sql`
    insert into shares ${columnsAndValues({key, makerId, [field]: id})}
    on conflict (${column}, maker_id) where ${column} is not null do update set key = shares.key
    returning id`);
  const share = await findShare(db, makerId, row.id);
  if (!share?.active) {
    throw conflict(refusal, {code: 'not_public', field});
  }
  return share;
}

export async function revokeShare(db, makerId, id) {
  const revoked = await db.run(
    sql`delete from shares where id = ${id} and maker_id = ${makerId}`,
  );
  if (!revoked) {
    throw notFound('link');
  }
}

const liveShare = key =>
  sql`from shares s where key = ${key} and ${isLiveShare('s')}`;

export const findLiveShare = (db, key) =>
  db.one(
    sql`select post_id, horse_id, user_id, ${showsContent('s')} as shows_content ${liveShare(key)}`,
  );

export const requireTarget = async (db, viewerId, key) =>
  found(
    await db.one(
      sql`select post_id, horse_id, user_id ${liveShare(key)} and ${canSeeShared(viewerId, 's')}`,
    ),
    'link',
  );

export async function endLinksToHorse(db, {horseId}) {
  await db.run(sql`delete from shares where horse_id = ${horseId}`);
}

export async function endLinksOfAccount(db, userId) {
  await db.run(
    sql`delete from shares where maker_id = ${userId} or user_id = ${userId}`,
  );
}
