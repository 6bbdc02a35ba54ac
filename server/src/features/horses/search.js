import {z} from 'zod';
import {sql} from '../../db/sql.js';
import {searchByRank, searchCursor} from '../../http/searchByRank.js';
import {foldForSearch} from '../../rules.js';
import {searchTextSchema} from '../pedigree/search.js';
import {canSeeHorse} from '../visibility/policy.js';
import {loadHorses} from './read.js';

export const horseSearchQuery = z.object({
  q: searchTextSchema,
  cursor: searchCursor,
});

/** Best first. Folding leaves no wildcard in `name`. */
const matchesFor = name => [
  sql`search_name = ${name} or search_name like ${`${name} %`}`,
  sql`search_name like ${`${name}%`}`,
  sql`search_name like ${`% ${name}%`}`,
];

/** Horses with a word of their name or registered name that starts with `q`. */
export async function searchHorses(db, viewerId, {q, cursor}) {
  const name = foldForSearch(q);
  const {ids, nextCursor} = await searchByRank(
    db,
    sql`select id from horses h where ${canSeeHorse(viewerId, 'h')}`,
    name ? matchesFor(name) : [],
    cursor,
  );
  return {items: await loadHorses(db, viewerId, ids), nextCursor};
}
