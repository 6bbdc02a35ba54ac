import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';
import {canSeeHorse} from '../visibility/policy.js';

export const inExport = [
  jsonFile({
    name: 'followed-horses.json',
    about: 'The horses that you follow',
    rows: userId => sql`
      select h.id, h.name, f.created_at as since from horse_follows f join horses h on h.id = f.horse_id
      where f.follower_id = ${userId} and ${canSeeHorse(userId, 'h')}`,
  }),
];
