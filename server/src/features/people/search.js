import {join, sql} from '../../db/sql.js';
import {searchByRank} from '../../http/searchByRank.js';
import {foldForSearch, handleSchema} from '../../rules.js';
import {canSeeUser} from '../visibility/policy.js';
import {rowColumns} from './lists.js';

// One or two Latin letters occur inside half of all names, so they must start a
// word. As few of another script make no trigram, and are looked up one by one.
function hasWord(word) {
  if (/^[a-z\d]{1,2}$/.test(word)) {
    return sql`search_words like ${`% ${word}%`}`;
  }
  const characters = [...word];
  const isInside = sql`search_words like ${`%${word}%`}`;
  return characters.length > 2
    ? isInside
    : sql`${isInside} and string_to_array(search_words, null) @> ${characters}::text[]`;
}

/** The ways to match, best first. Folding leaves no wildcard in what was typed. */
function matchesFor(typed) {
  const handle = sql`handle = ${handleSchema.safeParse(typed).data ?? ''}`;
  const name = foldForSearch(typed);
  if (!name) {
    return [handle];
  }
  return [
    handle,
    sql`search_name = ${name}`,
    sql`search_name like ${`${name}%`}`,
    sql`search_words like ${`% ${name}%`}`,
    join(name.split(' ').map(hasWord), ' and '),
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
