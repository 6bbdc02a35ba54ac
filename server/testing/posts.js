import {sql} from '../src/db/sql.js';

export const idsOf = records => records.map(record => record.id);

/**
 * Inserts posts "Post 1" to "Post `count`" in one statement, `step` apart and
 * ending at `at`: quicker than the route, which also cannot choose their time.
 */
export const insertPosts = (
  db,
  authorId,
  count,
  {at = new Date().toISOString(), step = '1 hour', label = 'Post'} = {},
) =>
  db.all(sql`
    insert into posts (author_id, text, created_at)
    select ${authorId}, ${label} || ' ' || n, ${at}::timestamptz - (${count} - n) * ${step}::text::interval
    from generate_series(1, ${count}::int) n
    returning id, text`);

/** Tags each of these inserted posts with all of these horses. */
export const tagPosts = (db, posts, horseIds) =>
  db.run(sql`
    insert into post_horses (post_id, created_at, horse_id, position)
    select id, created_at, horse_id, position
    from posts, unnest(${horseIds}::bigint[]) with ordinality tag (horse_id, position)
    where id = any (${idsOf(posts)}::bigint[])`);

export async function signUpModerator(server) {
  const moderator = await server.signUp();
  await server.db.run(
    sql`update users set moderator = true where id = ${moderator.id}`,
  );
  return moderator;
}

/** Reports and hides a `{postId}` or `{commentId}`; resolves to a function that restores it. */
export async function hide(moderator, target) {
  const {id} = await moderator.post('/reports', {...target, reason: 'spam'});
  await moderator.post(`/reports/${id}/resolve`, {hide: true});
  return () => moderator.post(`/reports/${id}/resolve`, {hide: false});
}

/** Inserts "Comment 1" to "Comment `count`" by the post's author, or as many replies to `rootId`. */
export const insertComments = (db, post, count, rootId = null) =>
  db.all(sql`
    insert into comments (post_id, author_id, text, reply_to_id, root_id)
    select ${post.id}, ${post.authorId}, ${rootId ? 'Reply ' : 'Comment '} || n, ${rootId}, ${rootId}
    from generate_series(1, ${count}::int) n
    returning id`);
