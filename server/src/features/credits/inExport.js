import {sql} from '../../db/sql.js';
import {visiblePersonJson} from '../accounts/person.js';
import {jsonFile} from '../export/parts.js';

const ENTRY = sql`t.id, t.created_at, t.delta, t.reason, t.undoes_id`;
const LEDGER = sql`credit_txns t join wallets w on w.id = t.wallet_id`;

export const inExport = [
  jsonFile({
    name: 'wallets.json',
    about: 'Your credits with each teacher',
    rows: userId => sql`
      select id, balance, ${visiblePersonJson(userId, 'w.trainer_id')} as trainer
      from wallets w where user_id = ${userId}`,
  }),
  jsonFile({
    name: 'credits.json',
    about: 'Every change to those credits',
    rows: userId => sql`
      select ${ENTRY}, t.wallet_id, t.registration_id as booking_id from ${LEDGER} where w.user_id = ${userId}`,
  }),
  jsonFile({
    name: 'purchases.json',
    about: 'Your card payments for credits',
    rows: userId => sql`
      select id, created_at, trainer_id, credits, price_minor, currency, payment_id, status
      from purchases where user_id = ${userId}`,
  }),
  jsonFile({
    name: 'credit-packs.json',
    about: 'The packs that you sell',
    rows: userId => sql`
      select credits, price_minor, currency from credit_packs where trainer_id = ${userId}`,
    by: ['credits'],
  }),
  jsonFile({
    name: 'credit-sales.json',
    about: 'The packs that you sold',
    rows: userId => sql`
      select ${ENTRY}, ${visiblePersonJson(userId, 'w.user_id')} as buyer
      from ${LEDGER} where w.trainer_id = ${userId} and t.reason = 'purchase'`,
  }),
];
