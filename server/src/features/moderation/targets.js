// The four kinds of thing that can be reported. `visible` selects the author of
// one that the viewer can see, and makes its deletion wait for the transaction.
import {sql} from '../../db/sql.js';
import {canSeeComment, canSeePost, canSeeUser} from '../visibility/policy.js';

export const TARGETS = {
  post: {
    column: 'post_id',
    hiddenIn: 'posts',
    visible: (viewerId, id) => sql`
      select author_id from posts p
      where id = ${id} and ${canSeePost(viewerId, 'p')} for key share`,
  },
  comment: {
    column: 'comment_id',
    hiddenIn: 'comments',
    visible: (viewerId, id) => sql`
      select c.author_id from comments c join posts p on p.id = c.post_id
      where c.id = ${id} and ${canSeeComment(viewerId, 'c')}
        and ${canSeePost(viewerId, 'p')} for key share`,
  },
  profile: {
    column: 'user_id',
    hiddenIn: 'users',
    visible: (viewerId, id) => sql`
      select id as author_id from users u
      where id = ${id} and ${canSeeUser(viewerId, 'u')} for share`,
  },
  reply: {
    column: 'ai_message_id',
    visible: (viewerId, id) => sql`
      select null as author_id from ai_messages m join ai_threads t on t.id = m.thread_id
      where m.id = ${id} and m.role = 'assistant' and t.user_id = ${viewerId}
      for key share`,
  },
};
