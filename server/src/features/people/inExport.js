import {raw, sql} from '../../db/sql.js';
import {visiblePersonJson} from '../accounts/person.js';
import {jsonFile} from '../export/parts.js';
import {notBlocked} from '../visibility/policy.js';

const follows = (own, other) => userId => sql`
  select ${raw(other)} as id, ${visiblePersonJson(userId, `f.${other}`)} as person, created_at as since
  from follows f where ${raw(own)} = ${userId} and ${notBlocked(userId, other)}`;

export const inExport = [
  jsonFile({
    name: 'following.json',
    about: 'The people you follow',
    rows: follows('follower_id', 'followee_id'),
  }),
  jsonFile({
    name: 'followers.json',
    about: 'The people who follow you',
    rows: follows('followee_id', 'follower_id'),
  }),
  jsonFile({
    name: 'blocked.json',
    about: 'The people you have blocked',
    rows: userId => sql`
      select blocked_id as id, u.handle, b.created_at as since
      from blocks b join users u on u.id = blocked_id where blocker_id = ${userId}`,
  }),
];
