import {empty, sql} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {personJson} from '../accounts/person.js';
import {notify, retractAll} from '../activity/write.js';
import {holdOwnAccount} from '../people/hold.js';
import {canSeeComment, canSeePost} from '../visibility/policy.js';
import {refuseIfHidden, requireVisiblePost} from './read.js';

const commentColumns = sql`
  c.id, c.post_id, c.author_id, c.text, c.created_at,
  (select ${personJson('u')} from users u where u.id = c.author_id) as author`;

export async function listComments(db, viewerId, postId, {cursor}) {
  await requireVisiblePost(db, viewerId, postId);
  const afterCursor = cursor
    ? sql`and (c.created_at, c.id) > (${cursor[0]}, ${cursor[1]})`
    : empty;
  return toPage(
    await db.all(sql`
      select ${commentColumns} from comments c
      where c.post_id = ${postId} and ${canSeeComment(viewerId, 'c')} ${afterCursor}
      order by c.created_at, c.id limit ${PAGE_ROWS}`),
  );
}

// Holding the post makes its comments commit in their order, so paging skips none.
// Holding the writer's account makes a block wait, and then find this comment.
export async function addComment(db, viewerId, postId, {text}) {
  await holdOwnAccount(db, viewerId);
  const post = await requireVisiblePost(db, viewerId, postId, {hold: true});
  refuseIfHidden(post);
  const comment = await db.one(sql`
    insert into comments as c (post_id, author_id, text) values (${postId}, ${viewerId}, ${text})
    returning ${commentColumns}`);
  await notify(db, 'comment', {
    userId: post.authorId,
    actorId: viewerId,
    postId,
    commentId: comment.id,
  });
  return comment;
}

export const findComment = (db, viewerId, id) =>
  db.one(sql`
    select ${commentColumns} from comments c join posts p on p.id = c.post_id
    where c.id = ${id} and ${canSeeComment(viewerId, 'c')} and ${canSeePost(viewerId, 'p')}`);

export async function deleteComment(db, viewerId, id) {
  const {isAllowed} = found(
    await db.one(sql`
      select ${viewerId} in (c.author_id, p.author_id) as is_allowed
      from comments c join posts p on p.id = c.post_id
      where c.id = ${id} and ${canSeeComment(viewerId, 'c')} and ${canSeePost(viewerId, 'p')}`),
    'comment',
  );
  if (!isAllowed) {
    throw forbidden(
      'Only its writer or the post’s author can remove a comment.',
    );
  }
  await db.run(sql`delete from comments where id = ${id}`);
  await retractAll(db, {commentId: id});
}
