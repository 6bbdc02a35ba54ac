import {empty, isoTime, sql} from '../../db/sql.js';
import {conflict, found} from '../../errors.js';
import {JsonText, jsonObject} from '../../http/JsonText.js';
import {toPage} from '../../http/paging.js';
import {personJson} from '../accounts/person.js';
import {followsHorse} from '../horseFollows/conditions.js';
import {horsePhotoJson, mediaUrlOf, photoJson} from '../media/photos.js';
import {isFollowing} from '../people/relations.js';
import {
  canSeeHorse,
  canSeePost,
  visibleCommentCount,
} from '../visibility/policy.js';
import {visibleMentions} from './mentions.js';

const ofEachPhoto = value =>
  sql`array(select ${value} from post_photos pp where pp.post_id = p.id order by pp.position)`;

/** One row about the tags of `p` that the viewer can see, in one pass over them. */
const tagsOfPost = viewerId => sql`
  select coalesce(json_agg(horse), '[]') as horses, coalesce(json_agg(id), '[]') as ids,
    json_agg(id) filter (where is_followed) as followed_ids
  from (
    select h.id::text, ${followsHorse(viewerId, 'h.id')} as is_followed,
      json_build_object('id', h.id::text, 'name', h.name, 'photo', ${horsePhotoJson('h')}) as horse
    from post_horses ph join horses h on h.id = ph.horse_id
    where ph.post_id = p.id and ${canSeeHorse(viewerId, 'h')} order by ph.position) tag`;

/** The Post in row `p`, as JSON. */
const postJson = viewerId => sql`(
  select to_json(post) from (select
    p.id::text, p.author_id::text as "authorId", p.group_id::text as "groupId",
    p.text, p.external_link as "externalLink", p.link_domain as "linkDomain", p.hidden,
    ${visibleMentions(viewerId, 'p')} as mentions,
    ${isoTime('p.created_at')} as "createdAt", ${isoTime('p.edited_at')} as "editedAt",
    p.like_count as "likeCount", ${visibleCommentCount(viewerId, 'p')} as "commentCount",
    p.like_count > 0 and exists (select from likes where user_id = ${viewerId} and post_id = p.id) as liked,
    (select ${personJson('u')} from users u where u.id = p.author_id) as author,
    ${ofEachPhoto(photoJson('pp.media_key', "'alt', pp.alt"))} as photos,
    ${ofEachPhoto(mediaUrlOf('pp.media_key'))} as "mediaUrls",
    tags.horses, tags.ids as "horseIds", ${isFollowing(viewerId, 'p.author_id')} as "followsAuthor",
    case when followed_ids is not null and p.author_id <> ${viewerId} then json_build_object(
      'horseIds', followed_ids, 'author', ${isFollowing(viewerId, 'p.author_id')}) end as followed
    from (${tagsOfPost(viewerId)}) tags) post)`;

const visiblePost = (viewerId, postId) =>
  sql`from posts p where p.id = ${postId} and ${canSeePost(viewerId, 'p')}`;

export const loadPost = async (db, viewerId, postId) =>
  found(
    await db.one(
      sql`select ${postJson(viewerId)} as post ${visiblePost(viewerId, postId)}`,
    ),
    'post',
  ).post;

/**
 * The post's `{authorId, hidden, likeCount}`, or 404. With `hold`, other writes to
 * the post, and its deletion, wait until this transaction ends.
 */
export const requireVisiblePost = async (db, viewerId, postId, {hold} = {}) =>
  found(
    await db.one(
      sql`select p.author_id, p.hidden, p.like_count ${visiblePost(viewerId, postId)} ${hold ? sql`for no key update` : empty}`,
    ),
    'post',
  );

/** Only its author reaches a hidden post, and only to read or delete it. */
export function refuseIfHidden({hidden}) {
  if (hidden) {
    throw conflict(
      'A moderator has hidden this post. You can only delete it.',
      {code: 'post_hidden'},
    );
  }
}

/** One statement: `choice` picks up to `PAGE_ROWS` ids, and only those are filled in. */
export const selectPostRows = (db, viewerId, choice) =>
  db.all(sql`
    select p.id, ${isoTime('p.created_at')} as created_at, ${postJson(viewerId)}::text as json
    from posts p where p.id in (${choice})
    order by p.created_at desc, p.id desc`);

/** The JSON stays text: parsing it to write it again takes a quarter of the server's time. */
export function toPostPage(rows) {
  const {items, nextCursor} = toPage(rows);
  return jsonObject({
    items: items.map(({json}) => new JsonText(json)),
    nextCursor,
  });
}

export const pageOfPosts = async (db, viewerId, choice) =>
  toPostPage(await selectPostRows(db, viewerId, choice));
