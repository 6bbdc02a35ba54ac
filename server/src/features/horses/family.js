import {z} from 'zod';
import {sql} from '../../db/sql.js';
import {PAGE_ROWS, cursorOf, toPage} from '../../http/paging.js';
import {RELATIONS, idSchema} from '../../rules.js';
import {canSeeHorse} from '../visibility/policy.js';
import {loadHorse, loadHorses} from './read.js';

export const familyQuery = z.object({
  cursor: cursorOf(z.int().min(0).max(RELATIONS.length), idSchema),
});

/** The `(id, rank)` of each relative, where `rank` is its place in `RELATIONS`. */
function relativesOf(viewerId, {pedigreeId, sireId, damId}) {
  const kin = sql`
    select id, sire_id, dam_id from pedigree_entries
    where id = any(${[sireId, damId]}::bigint[])
      or sire_id = any(${[pedigreeId, sireId]}::bigint[])
      or dam_id = any(${[pedigreeId, damId]}::bigint[])`;
  const is = relation => sql`${RELATIONS.indexOf(relation)}::int`;
  return sql`
    select h.id, case
      when e.id = ${sireId} then ${is('sire')}
      when e.id = ${damId} then ${is('dam')}
      when ${pedigreeId} in (e.sire_id, e.dam_id) then ${is('offspring')}
      when e.dam_id = ${damId} and e.sire_id = ${sireId} then ${is('fullSibling')}
      when e.dam_id = ${damId} then ${is('halfSibling')}
      else ${is('sameSire')} end as rank
    from (${kin}) e join horses h on h.pedigree_id = e.id
    where e.id <> ${pedigreeId} and ${canSeeHorse(viewerId, 'h')}`;
}

/** Parents, offspring, siblings and same-sire relatives that have a profile, closest first. */
export async function listRelatives(
  db,
  viewerId,
  horseId,
  {cursor = [0, '0']},
) {
  const horse = await loadHorse(db, viewerId, horseId);
  const rows = await db.all(sql`
    select * from (select *, count(*) over ()::int as total from (${relativesOf(viewerId, horse)}) relatives) counted
    where (rank, id) > (${cursor[0]}::int, ${cursor[1]}::bigint)
    order by rank, id limit ${PAGE_ROWS}`);
  const {items, nextCursor} = toPage(rows, row => [row.rank, row.id]);
  const relationOf = new Map(items.map(({id, rank}) => [id, RELATIONS[rank]]));
  const relatives = await loadHorses(db, viewerId, [...relationOf.keys()]);
  return {
    items: relatives.map(each => ({
      ...each,
      relation: relationOf.get(each.id),
    })),
    nextCursor,
    total: rows[0]?.total ?? 0,
  };
}
