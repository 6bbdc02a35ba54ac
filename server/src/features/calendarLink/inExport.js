import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'calendar-link.json',
    about: 'When you made your calendar link',
    rows: userId =>
      sql`select created_at from calendar_links where user_id = ${userId}`,
    by: ['created_at'],
  }),
];
