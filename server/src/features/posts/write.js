import {isDeepStrictEqual} from 'node:util';
import {bulk, columnsAndValues, sql, updateRow} from '../../db/sql.js';
import {forbidden, found, invalid} from '../../errors.js';
import {withdrawKey} from '../../http/idempotency.js';
import {EMPTY_POST, handlesIn, hasContent, readLink} from '../../rules.js';
import {notify, retract, retractAll} from '../activity/write.js';
import {attachPicture} from '../media/photos.js';
import {ownsHorse} from '../visibility/horses.js';
import {updateMentions} from './mentions.js';
import {loadPost, refuseIfHidden, requireVisiblePost} from './read.js';
import {removeTagsOfFormerHorses} from './tags.js';

const columnsOf = ({text, externalLink}) => ({
  text: text === null ? '' : text,
  externalLink,
  linkDomain: externalLink && readLink(externalLink).domain,
});

async function addPhotos(db, authorId, postId, urls = [], alts = []) {
  if (alts.slice(urls.length).some(Boolean)) {
    throw invalid('mediaAlts', 'There are more descriptions than photos.');
  }
  const rows = [];
  for (const [position, url] of urls.entries()) {
    const key = await attachPicture(db, authorId, url, {field: 'mediaUrls'});
    rows.push([postId, position, key, alts[position] ?? null]);
  }
  if (rows.length > 0) {
    await db.run(
      sql`insert into post_photos (post_id, position, media_key, alt) values ${bulk(rows)}`,
    );
  }
}

async function addTags(db, authorId, postId, horseIds = []) {
  const tagged =
    horseIds.length &&
    (await db.run(sql`
      insert into post_horses (post_id, created_at, horse_id, position)
      select p.id, p.created_at, h.id, array_position(${horseIds}::bigint[], h.id)
      from posts p, horses h
      where p.id = ${postId} and h.id = any (${horseIds}::bigint[]) and ${ownsHorse(authorId, 'h')}
      for key share of h`));
  if (tagged < horseIds.length) {
    throw forbidden(
      'You can tag only your own horses. One of these is not yours, or has been deleted.',
      {field: 'horseIds'},
    );
  }
}

async function requireGroupAdmin(db, userId, groupId) {
  const {role} = found(
    await db.one(sql`
      select role from groups g join group_members on group_id = g.id
      where g.id = ${groupId} and user_id = ${userId} for key share of g`),
    'group',
  );
  if (role !== 'admin') {
    throw forbidden('Only the group’s admin can post its news.', {
      field: 'groupId',
    });
  }
}

async function holdOwnPost(db, viewerId, postId) {
  const post = await requireVisiblePost(db, viewerId, postId, {hold: true});
  if (post.authorId !== viewerId) {
    throw forbidden('Only its author can change or delete a post.');
  }
}

export async function createPost(db, authorId, fields) {
  const {groupId, mediaUrls, mediaAlts, horseIds} = fields;
  if (groupId) {
    await requireGroupAdmin(db, authorId, groupId);
  }
  const {id} = await db.one(
    sql`insert into posts ${columnsAndValues({authorId, groupId, ...columnsOf(fields)})} returning id`,
  );
  await addPhotos(db, authorId, id, mediaUrls, mediaAlts);
  await addTags(db, authorId, id, horseIds);
  if (groupId) {
    await notify(db, 'groupNews', {groupId, actorId: authorId, postId: id});
  }
  if (handlesIn(fields.text ?? '').length > 0) {
    await updateMentions(db, authorId, id);
  }
  return loadPost(db, authorId, id);
}

const contentOf = post => [
  post.text,
  post.photos,
  post.horseIds,
  post.externalLink,
];

export async function editPost(db, authorId, id, changes) {
  await holdOwnPost(db, authorId, id);
  const before = await loadPost(db, authorId, id);
  refuseIfHidden(before);
  const {groupId = before.groupId, mediaUrls, mediaAlts, horseIds} = changes;
  if (groupId !== before.groupId) {
    throw invalid('groupId', 'A post cannot move into or out of a group.');
  }
  if (!hasContent({...before, ...changes})) {
    throw invalid('text', EMPTY_POST);
  }

  await updateRow(db, 'posts', id, columnsOf(changes));
  if (changes.text !== undefined && changes.text !== before.text) {
    await updateMentions(db, authorId, id);
  }
  if (mediaUrls || mediaAlts) {
    const urls = mediaUrls ?? before.mediaUrls;
    const keptAlt = url => before.photos.find(photo => photo.url === url)?.alt;
    await db.run(sql`delete from post_photos where post_id = ${id}`);
    await addPhotos(db, authorId, id, urls, mediaAlts ?? urls.map(keptAlt));
  }
  const formerIds = await removeTagsOfFormerHorses(db, authorId, id);
  if (horseIds) {
    await db.run(sql`delete from post_horses where post_id = ${id}`);
    await addTags(
      db,
      authorId,
      id,
      horseIds.filter(each => !formerIds.includes(each)),
    );
  }

  const after = await loadPost(db, authorId, id);
  if (isDeepStrictEqual(contentOf(after), contentOf(before))) {
    return after;
  }
  return {
    ...after,
    ...(await db.one(
      sql`update posts set edited_at = clock_timestamp() where id = ${id} returning edited_at`,
    )),
  };
}

async function removePost(db, id) {
  await db.run(sql`delete from posts where id = ${id}`);
  await retractAll(db, {postId: id});
}

export async function deletePost(db, authorId, id) {
  await holdOwnPost(db, authorId, id);
  await removePost(db, id);
}

export async function withdrawPost(db, viewer, key) {
  const id = await withdrawKey(db, viewer, '/posts', key);
  await removePost(db, id);
  return {id};
}

export const sweepDeletedPosts = ({db}) =>
  db.run(sql`
    with gone as (delete from deleted_posts returning id),
      unliked as (delete from likes where post_id = any (array(select id from gone)))
    delete from comments where post_id = any (array(select id from gone))`);

export async function setLiked(db, viewerId, postId, liked) {
  const post = await requireVisiblePost(db, viewerId, postId, {hold: true});
  refuseIfHidden(post);
  const changed = await db.run(
    liked
      ? sql`insert into likes (user_id, post_id) values (${viewerId}, ${postId}) on conflict do nothing`
      : sql`delete from likes where user_id = ${viewerId} and post_id = ${postId}`,
  );
  if (changed) {
    const notice = {userId: post.authorId, actorId: viewerId, postId};
    await (liked ? notify : retract)(db, 'like', notice);
  }
  return {liked, likeCount: post.likeCount + (liked ? changed : -changed)};
}

export async function removeAllBy(db, userId) {
  await db.run(sql`delete from likes where user_id = ${userId}`);
  await db.run(sql`delete from comments where author_id = ${userId}`);
  // The two halves of an author's posts have an index each.
  await db.run(
    sql`delete from posts where author_id = ${userId} and not hidden and group_id is null`,
  );
  await db.run(
    sql`delete from posts where author_id = ${userId} and (hidden or group_id is not null)`,
  );
}
