// A post's comments as the app shows them: oldest first, each followed by its
// replies. Comments commit in the order of their ids.
import {sql} from '../../db/sql.js';
import {PAGE_ROWS, PAGE_SIZE, toPage} from '../../http/paging.js';
import {canSeeComment} from '../visibility/policy.js';
import {commentColumns} from './comments.js';
import {requireVisiblePost} from './read.js';

const THREAD = sql`coalesce(c.root_id, c.id)`;

const placeOf = ({rootId, id}) => [rootId ?? id, id];

/**
 * The cursor of a page that holds this comment, starting with its thread if that
 * is near. None if the first page holds it, or if it has gone.
 */
async function cursorBefore(db, shown, commentId) {
  const comment = await db.one(
    sql`select c.id, c.root_id ${shown} and c.id = ${commentId}`,
  );
  if (!comment) {
    return undefined;
  }
  const [threadId] = placeOf(comment);
  const earlier = await db.all(sql`
    select c.id, c.root_id ${shown} and (${THREAD}, c.id) < (${threadId}, ${commentId})
    order by ${THREAD} desc, c.id desc limit ${PAGE_ROWS}`);
  if (earlier.length < PAGE_SIZE) {
    return undefined;
  }
  const places = earlier.slice(0, PAGE_SIZE).map(placeOf);
  return places.find(([thread]) => thread !== threadId) ?? places[0];
}

export async function listThreads(db, viewerId, postId, {cursor, at}) {
  await requireVisiblePost(db, viewerId, postId);
  const shown = sql`from comments c where c.post_id = ${postId} and ${canSeeComment(viewerId, 'c')}`;
  const start = cursor ?? (at && (await cursorBefore(db, shown, at)));
  const [threadId, id] = start ?? ['0', '0'];
  const rows = await db.all(sql`
    select ${commentColumns(viewerId)} ${shown} and (${THREAD}, c.id) > (${threadId}, ${id})
    order by ${THREAD}, c.id limit ${PAGE_ROWS}`);
  return {...toPage(rows, placeOf), hasEarlier: Boolean(start)};
}
