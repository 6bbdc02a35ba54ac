import {join, plannedAnew, sql} from '../../db/sql.js';
import {PAGE_ROWS, PAGE_SIZE, idBelow, toPage} from '../../http/paging.js';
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

// Common text is found soonest by reading back from the newest account, and rare text through an index.
const newestWhere = (db, viewerId, conditions) =>
  db.all(
    plannedAnew(sql`
      select ${rowColumns(viewerId)} from (
        select * from users where ${join(conditions, ' and ')} and ${canSeeUser(viewerId, 'users')}
        order by id desc limit ${PAGE_ROWS}) u
      order by u.id desc`),
  );

/**
 * The best matches of name or handle first; with nothing typed, the newest other
 * accounts. It stops at the rank that fills the page, so it never sorts every match.
 */
export async function searchPeople(db, viewerId, {q, cursor = [0]}) {
  const matches = q ? matchesFor(q) : [sql`id <> ${viewerId}`];
  const [firstRank, lastId] = cursor;
  const rows = [];
  for (
    let rank = firstRank;
    rank < matches.length && rows.length <= PAGE_SIZE;
    rank += 1
  ) {
    const found = await newestWhere(db, viewerId, [
      matches[rank],
      ...matches.slice(0, rank).map(better => sql`not ${better}`),
      idBelow(rank === firstRank && lastId ? [lastId] : undefined, 'id'),
    ]);
    rows.push(...found.map(row => ({...row, rank})));
  }
  return toPage(rows, row => [row.rank, row.id]);
}
