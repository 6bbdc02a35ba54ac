import {sql} from '../../db/sql.js';
import {jsonFile, jsonList} from '../export/parts.js';
import {listNotices} from './read.js';

async function* noticesOf(db, userId) {
  let cursor;
  for (;;) {
    const {items, nextCursor} = await listNotices(db, userId, cursor);
    yield items;
    if (!nextCursor) {
      return;
    }
    cursor = [items.at(-1).id];
  }
}

export const inExport = [
  {
    name: 'activity.json',
    about: 'Your Activity list',
    files: ({db, userId}) => [
      {name: 'activity.json', content: jsonList(noticesOf(db, userId))},
    ],
  },
  jsonFile({
    name: 'muted-notices.json',
    about: 'The notifications that you switched off',
    rows: userId =>
      sql`select kind from muted_notices where user_id = ${userId}`,
    by: ['kind'],
  }),
];
