import {empty, sql} from '../../db/sql.js';
import {PAGE_ROWS, toPage} from '../../http/paging.js';
import {foldForSearch, handleSchema} from '../../rules.js';
import {canSeeUser} from '../visibility/policy.js';
import {rowColumns} from './lists.js';

// One or two Latin letters occur inside half of all names, so they must start a word.
const patternFor = word =>
  /^[a-z\d]{1,2}$/.test(word) ? `% ${word}%` : `%${word}%`;

/** Folding leaves only letters, digits and spaces, so no typed character is a wildcard. */
function matching(typed) {
  const handle = handleSchema.safeParse(typed).data ?? null;
  const name = foldForSearch(typed);
  if (!name) {
    return {where: sql`handle = ${handle}`, rank: sql`0`};
  }
  const [longest, ...others] = name
    .split(' ')
    .map(patternFor)
    .sort((a, b) => b.length - a.length);
  // The index takes one pattern, and the longest finds the fewest rows. Two
  // letters of another script give it no trigram, and a plain scan is faster.
  const hasTrigram = /^% |[^%]{3}/.test(longest);
  const column = hasTrigram ? sql`search_words` : sql`search_words || ''`;
  return {
    where: sql`${column} like ${longest} and search_words like all(${others}::text[])`,
    rank: sql`case
      when handle = ${handle} then 4
      when search_name = ${name} then 3
      when search_name like ${`${name}%`} then 2
      when search_words like ${`% ${name}%`} then 1
      else 0 end`,
  };
}

/** The best matches of name or handle first; with nothing typed, the newest other accounts. */
export async function searchPeople(db, viewerId, {q, cursor}) {
  const {where, rank} = q
    ? matching(q)
    : {where: sql`id <> ${viewerId}`, rank: sql`0`};
  const after = cursor
    ? sql`and (${rank}, id) < (${cursor[0]}::int, ${cursor[1]}::bigint)`
    : empty;
  const rows = await db.all(sql`
    select ${rowColumns(viewerId)}, page.rank
    from (
      select id, ${rank} as rank from users
      where ${where} and ${canSeeUser(viewerId, 'users')} ${after}
      order by rank desc, id desc limit ${PAGE_ROWS}) page
    join users u using (id)
    order by page.rank desc, page.id desc`);
  return toPage(rows, row => [row.rank, row.id]);
}
