import {empty, sql} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {personJson} from '../accounts/person.js';
import {notify, retractAll} from '../activity/write.js';
import {holdOwnAccount} from '../people/hold.js';
import {canSeeComment, canSeePost} from '../visibility/policy.js';
import {
  readersAmong,
  resolveMentions,
  visibleMentions,
  whomToTell,
} from './mentions.js';
import {refuseIfHidden, requireVisiblePost} from './read.js';

export const commentColumns = viewerId => sql`
  c.id, c.post_id, c.author_id, c.text, c.created_at, c.reply_to_id, c.root_id,
  ${visibleMentions(viewerId, 'c')} as mentions,
  (select ${personJson('u')} from users u where u.id = c.author_id) as author`;

export async function listComments(db, viewerId, postId, {cursor}) {
  await requireVisiblePost(db, viewerId, postId);
  const afterCursor = cursor
    ? sql`and (c.created_at, c.id) > (${cursor[0]}, ${cursor[1]})`
    : empty;
  return toPage(
    await db.all(sql`
      select ${commentColumns(viewerId)} from comments c
      where c.post_id = ${postId} and ${canSeeComment(viewerId, 'c')} ${afterCursor}
      order by c.created_at, c.id limit ${PAGE_ROWS}`),
  );
}

const requireParent = async (db, viewerId, postId, id) =>
  found(
    await db.one(sql`
      select c.id, c.author_id, coalesce(c.root_id, c.id) as root_id from comments c
      where c.id = ${id} and c.post_id = ${postId} and ${canSeeComment(viewerId, 'c')}`),
    'comment',
  );

/** Each person gets one notice: of the first of these kinds that fits. */
async function tellOfComment(db, comment, postAuthorId, parent) {
  const {id: commentId, postId, authorId: writerId, mentions} = comment;
  const source = {writerId, postId};
  const readersByKind = {
    reply: await readersAmong(db, source, parent ? [parent.authorId] : []),
    mention: await whomToTell(db, source, mentions),
    comment: [postAuthorId],
  };
  const told = [];
  for (const [kind, readers] of Object.entries(readersByKind)) {
    const userIds = readers.filter(id => !told.includes(id));
    told.push(...userIds);
    await notify(
      db,
      kind,
      userIds.map(userId => ({userId, actorId: writerId, postId, commentId})),
    );
  }
}

// Holding the post makes its comments commit in their order, so paging skips none.
// Holding the writer's account makes a block wait, and then find this comment.
export async function addComment(db, viewerId, postId, {text, replyToId}) {
  await holdOwnAccount(db, viewerId);
  const post = await requireVisiblePost(db, viewerId, postId, {hold: true});
  refuseIfHidden(post);
  const parent =
    replyToId && (await requireParent(db, viewerId, postId, replyToId));
  const mentions = await resolveMentions(db, viewerId, text);
  const comment = await db.one(sql`
    insert into comments as c (post_id, author_id, text, mentions, reply_to_id, root_id)
    values (${postId}, ${viewerId}, ${text}, ${JSON.stringify(mentions)}::text::jsonb,
      ${parent?.id ?? null}, ${parent?.rootId ?? null})
    returning ${commentColumns(viewerId)}`);
  await tellOfComment(db, comment, post.authorId, parent);
  return comment;
}

export const findComment = (db, viewerId, id) =>
  db.one(sql`
    select ${commentColumns(viewerId)} from comments c join posts p on p.id = c.post_id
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
