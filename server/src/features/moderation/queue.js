// What moderators read. Blocks and group membership do not apply here: a report
// shows its one piece of content, and nothing around it.
import {lookUp, raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {personJson} from '../accounts/person.js';
import {photoJson} from '../media/photos.js';

export const reportColumns = sql`
  r.id, r.reporter_id, r.post_id, r.comment_id, r.user_id, r.ai_message_id,
  r.reason, r.details, r.status, r.created_at`;

const person = id =>
  sql`(select ${personJson('u')} from users u where u.id = ${raw(id)})`;

const photos = sql`
  select coalesce(json_agg(${photoJson('pp.media_key')} order by pp.position), '[]')
  from post_photos pp where pp.post_id = p.id`;

// A deleted post's comments, and the reports of them, wait a while to be swept up.
const standingReports = sql`
  select * from reports where (comment_id is null
    or (select post_id from comments where id = comment_id) not in (select id from deleted_posts))`;

const withContent = reports => sql`
  select ${reportColumns}, r.listed_at, ${person('r.reporter_id')} as reporter,
    json_build_object(
      'author', ${person('coalesce(p.author_id, c.author_id, r.user_id)')},
      'text', coalesce(p.text, c.text, profile.bio, m.text),
      'photos', (${photos}),
      'link', p.external_link,
      'hidden', coalesce(p.hidden, c.hidden, profile.hidden, false)) as content
  from (${reports}) r
  left join ${lookUp('posts', 'id = r.post_id')} p on true
  left join ${lookUp('comments', 'id = r.comment_id')} c on true
  left join ${lookUp('users', 'id = r.user_id')} profile on true
  left join ${lookUp('ai_messages', 'id = r.ai_message_id')} m on true
  order by r.listed_at desc, r.id desc`;

export const loadQueued = async (db, id) =>
  found(
    await db.one(withContent(sql`${standingReports} and id = ${id}`)),
    'report',
  );

export async function listQueue(db, {status, cursor}) {
  const isPastCursor = olderThan(cursor, 'listed_at, id');
  const rows = await db.all(
    withContent(sql`
      ${standingReports} and status = ${status} and ${isPastCursor}
      order by listed_at desc, id desc limit ${PAGE_ROWS}`),
  );
  return toPage(rows, row => [row.listedAt, row.id]);
}
