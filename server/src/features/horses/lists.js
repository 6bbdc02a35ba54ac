import {z} from 'zod';
import {sql} from '../../db/sql.js';
import {PAGE_ROWS, cursorOf, toPage} from '../../http/paging.js';
import {RELATIONS, foldForSearch, idSchema} from '../../rules.js';
import {
  hasLaterWord,
  searchTextSchema,
  startsWith,
} from '../pedigree/search.js';
import {canSeeHorse} from '../visibility/policy.js';
import {loadHorses, requireVisibleHorse} from './read.js';

/** Both lists are ordered by a small rank, and then by id. */
export const rankedPageQuery = z.object({
  cursor: cursorOf(z.int().min(0).max(RELATIONS.length), idSchema),
});

export const horseSearchQuery = rankedPageQuery.extend({q: searchTextSchema});

/** A page of the horses that `ranked` gives as `(id, rank)`, with each one's rank. */
async function rankedPage(db, viewerId, ranked, [rank, id] = [0, '0']) {
  const rows = await db.all(sql`
    select * from (select *, count(*) over ()::int as total from (${ranked}) ranked) counted
    where (rank, id) > (${rank}::int, ${id}::bigint)
    order by rank, id limit ${PAGE_ROWS}`);
  const {items, nextCursor} = toPage(rows, row => [row.rank, row.id]);
  return {
    items: await loadHorses(
      db,
      viewerId,
      items.map(row => row.id),
    ),
    nextCursor,
    total: rows[0]?.total ?? 0,
    ranks: new Map(items.map(row => [row.id, row.rank])),
  };
}

/** Parents, offspring, siblings and same-sire relatives that have a profile, closest first. */
export async function listRelatives(db, viewerId, horseId, {cursor}) {
  const {pedigreeId, sireId, damId} = await requireVisibleHorse(
    db,
    viewerId,
    horseId,
  );
  // `offset 0` keeps the planner from reading the whole base in id order for the join.
  const kin = sql`
    select id, sire_id, dam_id from pedigree_entries
    where id = any(${[sireId, damId]}::bigint[])
      or sire_id = any(${[pedigreeId, sireId]}::bigint[])
      or dam_id = any(${[pedigreeId, damId]}::bigint[]) offset 0`;
  const is = relation => sql`${RELATIONS.indexOf(relation)}::int`;
  const {items, ranks, ...page} = await rankedPage(
    db,
    viewerId,
    sql`
      select h.id, case
        when e.id = ${sireId} then ${is('sire')}
        when e.id = ${damId} then ${is('dam')}
        when ${pedigreeId} in (e.sire_id, e.dam_id) then ${is('offspring')}
        when e.dam_id = ${damId} and e.sire_id = ${sireId} then ${is('fullSibling')}
        when e.dam_id = ${damId} then ${is('halfSibling')}
        else ${is('sameSire')} end as rank
      from (${kin}) e join horses h on h.pedigree_id = e.id
      where e.id <> ${pedigreeId} and ${canSeeHorse(viewerId, 'h')}`,
    cursor,
  );
  return {
    ...page,
    items: items.map(horse => ({
      ...horse,
      relation: RELATIONS[ranks.get(horse.id)],
    })),
  };
}

/** Horses with a word of their name or registered name that starts with `q`. */
export async function searchHorses(db, viewerId, {q, cursor}) {
  const typed = foldForSearch(q);
  if (!typed) {
    return {items: [], nextCursor: null};
  }
  const name = sql`h.search_name`;
  const {items, nextCursor} = await rankedPage(
    db,
    viewerId,
    sql`
      select id, case
        when ${startsWith(sql`${name} || ' '`, `${typed} `)} then 0
        when ${startsWith(name, typed)} then 1
        else 2 end as rank
      from horses h
      where (${startsWith(name, typed)} or ${hasLaterWord(name, typed)}) and ${canSeeHorse(viewerId, 'h')}`,
    cursor,
  );
  return {items, nextCursor};
}
