import {sql} from '../../db/sql.js';
import {jsonFile, pictureFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'chats.json',
    about: 'Your chats with the advisers',
    rows: userId => sql`select * from ai_threads where user_id = ${userId}`,
  }),
  jsonFile({
    name: 'chat-messages.json',
    about: 'Every message of those chats',
    rows: userId => sql`
      select m.*, ${pictureFile('m.image_key')} as image
      from ai_messages m join ai_threads t on t.id = m.thread_id where t.user_id = ${userId}`,
    by: ['thread_id', 'id'],
    omit: ['imageKey'],
  }),
  jsonFile({
    name: 'questions-asked.json',
    about: 'How many questions you asked on each day',
    rows: userId => sql`
      select to_char(day, 'YYYY-MM-DD') as asked_on, used from ai_usage where user_id = ${userId}`,
    by: ['asked_on'],
  }),
];
