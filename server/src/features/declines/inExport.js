import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'declined.json',
    about: 'The offers and invitations that you declined lately',
    rows: userId => sql`
      select horse_id, kind, from_id, declined_at from declined_requests where to_id = ${userId}`,
    by: ['horse_id', 'kind', 'from_id'],
  }),
];
