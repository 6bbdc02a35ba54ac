import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';
import {ownsHorse} from '../visibility/keepers.js';

export const inExport = [
  jsonFile({
    name: 'care-cards.json',
    about: 'Your horses’ care cards',
    rows: userId => sql`
      select c.* from care_cards c join horses h on h.id = c.horse_id where ${ownsHorse(userId, 'h')}`,
    by: ['horse_id'],
  }),
];
