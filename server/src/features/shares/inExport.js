import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'shared-links.json',
    about: 'What you have shared a link to, and when',
    rows: userId => sql`
      select id, post_id, horse_id, user_id, created_at from shares where maker_id = ${userId}`,
  }),
];
