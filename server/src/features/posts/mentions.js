import {raw, sql} from '../../db/sql.js';
import {searchByRank} from '../../http/searchByRank.js';
import {MAX_MENTIONS, handlesIn, readSearch} from '../../rules.js';
import {personColumns} from '../accounts/person.js';
import {isMuted, notify} from '../activity/write.js';
import {isFollowing} from '../people/relations.js';
import {canSeePost, canSeeUser, notBlocked} from '../visibility/policy.js';

/** SQL: the mentions of a post or comment, less those whose profile the viewer could not open. */
export const visibleMentions = (viewerId, row) => sql`
  case when ${raw(row)}.mentions = '[]' then ${raw(row)}.mentions else to_jsonb(array(
    select mention from jsonb_array_elements(${raw(row)}.mentions) mention
    where (select ${canSeeUser(viewerId, 'u')} from users u where u.id = (mention->>'userId')::bigint))) end`;

/** The first ten people that a text names. A handle among `earlier` keeps its person. */
export async function resolveMentions(db, authorId, text, earlier = []) {
  const handles = handlesIn(text);
  if (handles.length === 0) {
    return [];
  }
  const known = earlier.concat(
    await db.all(sql`
      select id as user_id, handle from users u
      where handle = any (${handles}::text[]) and ${canSeeUser(authorId, 'u')}`),
  );
  return handles
    .flatMap(handle => known.find(each => each.handle === handle) ?? [])
    .slice(0, MAX_MENTIONS);
}

/** Those of `userIds` who can read what the writer puts in or under this post, and meet `condition`. */
export async function readersAmong(
  db,
  {writerId, postId},
  userIds,
  condition = sql`true`,
) {
  if (userIds.length === 0) {
    return [];
  }
  const reader = sql`u.id`;
  const rows = await db.all(sql`
    select u.id from users u, users writer, posts p
    where u.id = any (${userIds}::bigint[]) and writer.id = ${writerId} and p.id = ${postId}
      and u.id <> writer.id and not u.deleted and ${condition}
      and ${canSeePost(reader, 'p')} and ${notBlocked(reader, 'writer.id')}
    order by array_position(${userIds}::bigint[], u.id)`);
  return rows.map(({id}) => id);
}

/** The ids of the mentioned who are to be told. */
export const whomToTell = (db, source, mentions) =>
  readersAmong(
    db,
    source,
    mentions.map(({userId}) => userId),
    sql`(not ${isMuted(sql`u.id`, 'mentionByAnyone')} or ${isFollowing(sql`u.id`, 'writer.id')})`,
  );

/** After a post's text is written. However often it is edited, it tells each person once, and ten in all. */
export async function updateMentions(db, writerId, postId) {
  const post = await db.one(
    sql`select text, mentions, told_ids::text[] from posts where id = ${postId}`,
  );
  const mentions = await resolveMentions(
    db,
    writerId,
    post.text,
    post.mentions,
  );
  const added = mentions.filter(
    ({userId}) =>
      !post.toldIds.includes(userId) &&
      !post.mentions.some(earlier => earlier.userId === userId),
  );
  const userIds = (await whomToTell(db, {writerId, postId}, added)).slice(
    0,
    MAX_MENTIONS - post.toldIds.length,
  );
  await db.run(sql`
    update posts set mentions = ${JSON.stringify(mentions)}::text::jsonb, told_ids = told_ids || ${userIds}::bigint[]
    where id = ${postId}`);
  await notify(
    db,
    'mention',
    userIds.map(userId => ({userId, actorId: writerId, postId})),
  );
}

/** People with a word of name or handle that starts with `typed`: those whom the viewer follows first. */
export async function suggestMentions(db, viewerId, typed = '') {
  const {phrase} = readSearch(typed);
  const isFollowed = isFollowing(viewerId, 'u.id');
  const hasHandle = sql`handle = ${typed.toLowerCase()}`;
  const hasWord = sql`search_words like ${`% ${phrase}%`}`;
  const {ids} = await searchByRank(
    db,
    sql`select id from users u where id <> ${viewerId} and ${canSeeUser(viewerId, 'u')}`,
    phrase
      ? [sql`${isFollowed} and ${hasWord}`, hasHandle, hasWord]
      : [isFollowed],
  );
  const items = await db.all(sql`
    select ${personColumns('u')} from users u where u.id = any (${ids}::bigint[])
    order by array_position(${ids}::bigint[], u.id)`);
  return {items};
}
