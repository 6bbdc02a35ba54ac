import {z} from 'zod';
import {hasEveryWord} from '../../db/hasEveryWord.js';
import {sql} from '../../db/sql.js';
import {hasEveryTerm} from '../../db/terms.js';
import {searchByRank, searchCursor} from '../../http/searchByRank.js';
import {readSearch} from '../../rules.js';
import {searchTextSchema} from '../pedigree/search.js';
import {canSeeHorse} from '../visibility/policy.js';
import {loadHorses} from './read.js';

export const horseSearchQuery = z.object({
  q: searchTextSchema,
  cursor: searchCursor,
});

/** Best first. Folding leaves no wildcard in `name`. */
const matchesFor = ({phrase: name, words}) => [
  sql`search_name = ${name} or search_name like ${`${name} %`}`,
  sql`search_name like ${`${name}%`}`,
  sql`search_name like ${`% ${name}%`}`,
  hasEveryWord('search_name', words),
  hasEveryTerm('horses.search_facts', words),
];

/** Horses whose name or registered name matches `q`, then those whose breed does. */
export async function searchHorses(db, viewerId, {q, cursor}) {
  const search = readSearch(q);
  const {ids, nextCursor} = await searchByRank(
    db,
    sql`select id from horses h where ${canSeeHorse(viewerId, 'h')}`,
    search.phrase ? matchesFor(search) : [],
    cursor,
  );
  return {items: await loadHorses(db, viewerId, ids), nextCursor};
}
