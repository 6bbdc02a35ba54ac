// What moderators read. Blocks and group membership do not apply here: a report
// shows its one piece of content, and nothing around it.
import {join, raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {PAGE_ROWS, olderThan, toPage} from '../../http/paging.js';
import {personJson} from '../accounts/person.js';
import {photoJson} from '../media/photos.js';
import {CONTENT_COLUMNS, CONTENT_COPY, TARGETS} from './targets.js';

export const reportColumns = sql`
  r.id, r.reporter_id, r.post_id, r.comment_id, r.user_id, r.ai_message_id,
  r.reason, r.details, r.status, r.created_at`;

const person = id =>
  sql`(select ${personJson('u')} from users u where u.id = ${raw(id)})`;

const presentContent = join(
  Object.values(TARGETS).map(({column, content}) =>
    content(raw(`r.${column}`)),
  ),
  ' union all ',
);

const shownFields = copy => sql`
  'name', ${copy} -> 'name', 'text', coalesce(${copy} ->> 'text', ''), 'link', ${copy} -> 'link',
  'photos', array(
    select ${photoJson('kept.key::uuid')}
    from jsonb_array_elements_text(${copy} -> 'photoKeys') with ordinality kept (key, position)
    order by position)`;

const withContent = reports => sql`
  select ${reportColumns}, r.listed_at, ${person('r.reporter_id')} as reporter,
    case when r.reported is not null then json_build_object(${shownFields(sql`r.reported`)}) end as reported,
    json_build_object(${shownFields(sql`present.copy`)},
      'author', ${person('case when r.ai_message_id is null then r.owner_id end')},
      'hidden', coalesce(present.hidden, false),
      'edited', coalesce(present.copy <> r.reported, false),
      'deleted', present.copy is null) as content
  from (${reports}) r
  left join lateral (
    select hidden, ${CONTENT_COPY} as copy from (${presentContent}) content (${CONTENT_COLUMNS})) present on true
  order by r.listed_at desc, r.id desc`;

export const loadQueued = async (db, id) =>
  found(
    await db.one(withContent(sql`select * from reports where id = ${id}`)),
    'report',
  );

export async function listQueue(db, {status, cursor}) {
  const isPastCursor = olderThan(cursor, 'listed_at, id');
  const rows = await db.all(
    withContent(sql`
      select * from reports where status = ${status} and ${isPastCursor}
      order by listed_at desc, id desc limit ${PAGE_ROWS}`),
  );
  return toPage(rows, row => [row.listedAt, row.id]);
}
