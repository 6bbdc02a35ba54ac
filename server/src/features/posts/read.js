import {empty, raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {toPage} from '../../http/paging.js';
import {personJson} from '../accounts/person.js';
import {photoJson} from '../media/photos.js';
import {blockedAccounts, canSeePost, notBlocked} from '../visibility/policy.js';

const photos = sql`
  select json_agg(${photoJson('pp.media_key', "'alt', pp.alt")} order by pp.position)
  from post_photos pp where pp.post_id = p.id`;

const horsePhoto = photoJson(
  'h.photo_key',
  "'focusX', h.photo_focus_x, 'focusY', h.photo_focus_y",
);

const horses = sql`
  select json_agg((
    select json_build_object('id', h.id::text, 'name', h.name, 'photo', ${horsePhoto})
    from horses h where h.id = ph.horse_id) order by ph.position)
  from post_horses ph where ph.post_id = p.id`;

// Looking up one account's comments on a post costs about as much as reading this many.
const COMMENTS_FOR_EACH_LOOKUP = raw('4');

/**
 * The comments that blocks keep from this viewer, found from whichever side is
 * smaller: the post's comments, or the blocked accounts. `between` keeps the
 * lookup on the index by author, where `=` would let it read the whole thread.
 */
const blockedComments = viewerId => sql`
  select case when p.comment_count < cardinality(ids) * ${COMMENTS_FOR_EACH_LOOKUP}
    then (select count(*) from comments c
      where c.post_id = p.id and not c.hidden and not (${notBlocked(viewerId, 'c.author_id')}))
    else (select sum((select count(*) from comments c
      where c.author_id = blocked_id and c.post_id between p.id and p.id and not c.hidden))
      from unnest(ids) blocked_id) end
  from (select array(select distinct * from (${blockedAccounts(viewerId)}) b) as ids offset 0) blocked
  where ids <> '{}'`;

const commentCount = viewerId => sql`
  p.comment_count - case when p.comment_count > 0 then coalesce((${blockedComments(viewerId)})::int, 0) else 0 end`;

const selectPosts = viewerId => sql`
  select p.id, p.author_id, p.text, p.external_link, p.link_domain, p.group_id,
    p.created_at, p.edited_at, p.hidden, p.like_count,
    ${commentCount(viewerId)} as comment_count,
    p.like_count > 0 and (select true from likes where user_id = ${viewerId} and post_id = p.id) is true as liked,
    (select ${personJson('u')} from users u where u.id = p.author_id) as author,
    (${photos}) as photos,
    (${horses}) as horses`;

function toPost(row) {
  row.photos ??= [];
  row.horses ??= [];
  row.mediaUrls = row.photos.map(photo => photo.url);
  row.horseIds = row.horses.map(horse => horse.id);
  return row;
}

const visiblePost = (viewerId, postId) =>
  sql`from posts p where p.id = ${postId} and ${canSeePost(viewerId, 'p')}`;

export const loadPost = async (db, viewerId, postId) =>
  toPost(
    found(
      await db.one(
        sql`${selectPosts(viewerId)} ${visiblePost(viewerId, postId)}`,
      ),
      'post',
    ),
  );

/**
 * The post's `{authorId}`, or 404. With `hold`, other writes to the post, and
 * its deletion, wait until this transaction ends.
 */
export const requireVisiblePost = async (db, viewerId, postId, {hold} = {}) =>
  found(
    await db.one(
      sql`select p.author_id ${visiblePost(viewerId, postId)} ${hold ? sql`for no key update` : empty}`,
    ),
    'post',
  );

/** One statement: `choice` picks up to `PAGE_ROWS` ids, and only those are filled in. */
export async function pageOfPosts(db, viewerId, choice) {
  const rows = await db.all(sql`
    ${selectPosts(viewerId)}
    from posts p where p.id = any (array(${choice}))
    order by p.created_at desc, p.id desc`);
  return toPage(rows.map(toPost));
}
