// Only its owner tags a horse. A past owner's tags stay, until one of these removes them.
import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {ownsHorse, requireOwnHorse} from '../visibility/horses.js';
import {blockedAccounts} from '../visibility/policy.js';

/** Removes the tags of horses `h` on posts `p` that meet the condition. Gives the horses' ids. */
const removeTags = async (db, condition) =>
  (
    await db.all(sql`
      delete from post_horses tag using posts p, horses h
      where p.id = tag.post_id and h.id = tag.horse_id and ${condition} returning h.id`)
  ).map(({id}) => id);

/** For an edit: the owner never saw the new words, so they do not go on the horse's page. */
export const removeTagsOfFormerHorses = (db, authorId, postId) =>
  removeTags(db, sql`p.id = ${postId} and not ${ownsHorse(authorId, 'h')}`);

export async function untagPost(db, ownerId, horseId, postId) {
  await requireOwnHorse(db, ownerId, horseId, {hold: 'use'});
  const [removed] = await removeTags(
    db,
    sql`p.id = ${postId} and h.id = ${horseId}`,
  );
  found(removed, 'post');
}

const removeTagsBy = (db, authorId, ownerId) =>
  removeTags(
    db,
    sql`${ownsHorse(ownerId, 'h')} and h.owned_since is not null and p.author_id = ${authorId}`,
  );

export async function removeTagsBetween(db, oneId, otherId) {
  await removeTagsBy(db, oneId, otherId);
  await removeTagsBy(db, otherId, oneId);
}

export const removeTagsBlockedByBuyer = (db, {horseId, buyerId}) =>
  removeTags(
    db,
    sql`h.id = ${horseId} and p.author_id in (${blockedAccounts(buyerId)})`,
  );
