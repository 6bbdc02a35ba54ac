import {sql} from '../../db/sql.js';
import {visiblePersonJson} from '../accounts/person.js';
import {jsonFile} from '../export/parts.js';

const BOOKING = sql`r.id, r.class_id, r.status, r.credits_paid, r.created_at`;
const BOOKINGS = sql`registrations r join classes c on c.id = r.class_id`;

export const inExport = [
  jsonFile({
    name: 'bookings.json',
    about: 'The classes that you booked',
    rows: userId => sql`
      select ${BOOKING}, c.title, c.start_at, c.duration_min,
        ${visiblePersonJson(userId, 'c.trainer_id')} as trainer
      from ${BOOKINGS} where r.user_id = ${userId}`,
  }),
  jsonFile({
    name: 'classes.json',
    about: 'The classes that you teach',
    rows: userId => sql`select * from classes where trainer_id = ${userId}`,
  }),
  jsonFile({
    name: 'class-registers.json',
    about: 'Who booked your classes, and who came',
    rows: userId => sql`
      select ${BOOKING}, ${visiblePersonJson(userId, 'r.user_id')} as rider
      from ${BOOKINGS}
      where c.trainer_id = ${userId} and (r.status <> 'cancelled' or r.seated_at_call_off)`,
  }),
];
