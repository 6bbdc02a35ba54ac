// The four kinds of thing that can be reported. `visible` selects the author of
// one that the viewer can see, and makes changes to it wait for the transaction.
// `content` selects its `CONTENT_COLUMNS`, given the SQL of its id. `notice` is
// the columns of the notice to its author; others' notices name it in `noticeField`.
import {sql} from '../../db/sql.js';
import {canSeeComment, canSeePost, canSeeUser} from '../visibility/policy.js';

export const CONTENT_COLUMNS = sql`author_id, hidden, name, text, link, photo_keys`;

export const TARGETS = {
  post: {
    column: 'post_id',
    hiddenIn: 'posts',
    notice: 'author_id as user_id, id as post_id',
    noticeField: 'postId',
    visible: (viewerId, id) => sql`
      select author_id from posts p
      where id = ${id} and ${canSeePost(viewerId, 'p')} for share`,
    content: id => sql`
      select author_id, hidden, null::text, text, external_link,
        array(select media_key from post_photos where post_id = p.id order by position)
      from posts p where p.id = ${id}`,
  },
  comment: {
    column: 'comment_id',
    hiddenIn: 'comments',
    notice: 'author_id as user_id, post_id, id as comment_id',
    noticeField: 'commentId',
    visible: (viewerId, id) => sql`
      select c.author_id from comments c join posts p on p.id = c.post_id
      where c.id = ${id} and ${canSeeComment(viewerId, 'c')}
        and ${canSeePost(viewerId, 'p')} for key share`,
    // A deleted post's comments wait a while to be swept up.
    content: id => sql`
      select author_id, hidden, null::text, text, null::text, '{}'::uuid[] from comments c
      where c.id = ${id} and exists (select from posts where id = c.post_id)`,
  },
  profile: {
    column: 'user_id',
    hiddenIn: 'users',
    notice: 'id as user_id',
    noticeField: 'actorId',
    visible: (viewerId, id) => sql`
      select id as author_id from users u
      where id = ${id} and ${canSeeUser(viewerId, 'u')} for share`,
    content: id => sql`
      select id, hidden, display_name || ' @' || handle, concat_ws(e'\\n', nullif(bio, ''), region), website,
        array_remove(array[avatar_key], null)
      from users u where u.id = ${id}`,
  },
  reply: {
    column: 'ai_message_id',
    visible: (viewerId, id) => sql`
      select null as author_id from ai_messages m join ai_threads t on t.id = m.thread_id
      where m.id = ${id} and m.role = 'assistant' and t.user_id = ${viewerId}
      for key share`,
    content: id => sql`
      select null::bigint, false, null::text, text, null::text, '{}'::uuid[]
      from ai_messages m where m.id = ${id}`,
  },
};

/** What a report keeps, from a row of `CONTENT_COLUMNS` named `content`. */
export const CONTENT_COPY = sql`jsonb_build_object(
  'name', content.name, 'text', content.text, 'link', content.link, 'photoKeys', content.photo_keys)`;
