import {sql} from '../../db/sql.js';
import {visiblePersonJson} from '../accounts/person.js';
import {jsonFile} from '../export/parts.js';

export const inExport = [
  jsonFile({
    name: 'groups.json',
    about: 'The groups that you run or belong to',
    rows: userId => sql`
      select g.id, g.name, g.description, m.role, m.joined_at
      from group_members m join groups g on g.id = m.group_id where m.user_id = ${userId}`,
  }),
  jsonFile({
    name: 'group-members.json',
    about: 'The members of the groups that you run',
    rows: userId => sql`
      select group_id, user_id, ${visiblePersonJson(userId, 'm.user_id')} as person, role, joined_at
      from group_members m join groups g on g.id = m.group_id where g.centre_id = ${userId}`,
    by: ['group_id', 'user_id'],
  }),
  jsonFile({
    name: 'groups-left.json',
    about: 'The groups that you left',
    rows: userId => sql`
      select group_id, asked_at as asked_back_at from group_leavers where user_id = ${userId}`,
    by: ['group_id'],
  }),
];
