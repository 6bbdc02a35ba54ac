import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'offers.json',
    about: 'Handovers from you or to you that wait for an answer',
    rows: userId => sql`
      select id, horse_id, seller_id, buyer_id, created_at, expires_at,
        case when seller_id = ${userId} then choices end as choices
      from horse_offers where ${userId} in (seller_id, buyer_id)`,
  }),
  jsonFile({
    name: 'past-horses.json',
    about: 'The horses that you handed over',
    rows: userId => sql`select * from past_owners where user_id = ${userId}`,
  }),
];
