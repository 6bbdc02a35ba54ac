import {hasEveryWord} from '../../db/hasEveryWord.js';
import {sql} from '../../db/sql.js';
import {searchByRank} from '../../http/searchByRank.js';
import {handleSchema, readSearch} from '../../rules.js';
import {canSeeUser} from '../visibility/policy.js';
import {rowColumns} from './lists.js';

/** The ways to match, best first. Folding leaves no wildcard in what was typed. */
export function matchesFor(typed) {
  const handle = sql`handle = ${handleSchema.safeParse(typed).data ?? ''}`;
  const {phrase: name, words} = readSearch(typed);
  if (!name) {
    return [handle];
  }
  return [
    handle,
    sql`search_name = ${name}`,
    sql`search_name like ${`${name}%`}`,
    sql`search_words like ${`% ${name}%`}`,
    hasEveryWord('search_words', words),
  ];
}

/** The best matches of name or handle first; with nothing typed, the newest other accounts. */
export async function searchPeople(db, viewerId, {q, cursor}) {
  const {ids, nextCursor} = await searchByRank(
    db,
    sql`select id from users u where ${canSeeUser(viewerId, 'u')}`,
    q ? matchesFor(q) : [sql`id <> ${viewerId}`],
    cursor,
  );
  const items = await db.all(sql`
    select ${rowColumns(viewerId)} from users u where u.id = any(${ids}::bigint[])
    order by array_position(${ids}::bigint[], u.id)`);
  return {items, nextCursor};
}
