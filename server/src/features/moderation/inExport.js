import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'reports.json',
    about: 'The reports that you sent',
    rows: userId => sql`
      select id, created_at, reason, details, post_id, comment_id, user_id, ai_message_id
      from reports where reporter_id = ${userId}`,
  }),
];
