import {sql} from '../../db/sql.js';
import {visiblePersonJson} from '../accounts/person.js';
import {jsonFile} from '../export/parts.js';
import {ownsHorse} from '../visibility/keepers.js';

export const inExport = [
  jsonFile({
    name: 'sharers.json',
    about: 'Who shares your horses, and the horses that you share',
    rows: userId => sql`
      select s.horse_id, s.user_id, ${visiblePersonJson(userId, 's.user_id')} as person, s.status, s.since
      from horse_sharers s
      where s.user_id = ${userId}
        or s.status <> 'ended' and s.horse_id in (select id from horses h where ${ownsHorse(userId, 'h')})`,
    by: ['horse_id', 'user_id'],
  }),
];
