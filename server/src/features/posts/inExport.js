import {sql} from '../../db/sql.js';
import {jsonFile, pictureFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'posts.json',
    about: 'Your posts and group news',
    rows: userId => sql`
      select id, created_at, edited_at, group_id, text, external_link, hidden, like_count,
        array(select json_build_object('file', ${pictureFile('media_key')}, 'alt', alt)
          from post_photos where post_id = p.id order by position) as photos,
        array(select horse_id::text from post_horses where post_id = p.id order by position) as horse_ids
      from posts p where author_id = ${userId}`,
    pictures: userId => sql`
      select media_key from post_photos join posts p on p.id = post_id where author_id = ${userId}`,
  }),
  jsonFile({
    name: 'comments.json',
    about: 'Your comments',
    rows: userId => sql`
      select id, created_at, post_id, reply_to_id, text, hidden from comments where author_id = ${userId}`,
  }),
  jsonFile({
    name: 'likes.json',
    about: 'The posts that you liked',
    rows: userId =>
      sql`select post_id, created_at from likes where user_id = ${userId}`,
    by: ['post_id'],
  }),
];
