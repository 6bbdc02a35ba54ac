import {sql} from '../../db/sql.js';

/**
 * These entries and all their recorded ancestors, each once, as the
 * `{id, sireId, damId}` list that the ancestry and inbreeding rules take.
 */
export async function loadAncestry(db, ids) {
  // `offset 0` keeps each step an index lookup, whatever the planner guesses.
  // One JSON value is read several times faster than thousands of rows.
  const {lines} = await db.one(sql`
    with recursive line as (
      select id, sire_id, dam_id from pedigree_entries where id = any(${ids}::bigint[])
      union
      select parent.* from line, lateral (
        select id, sire_id, dam_id from pedigree_entries
        where id = any(array[line.sire_id, line.dam_id]) offset 0) parent)
    select json_agg(array[id, sire_id, dam_id]::text[]) as lines from line`);
  return (lines ?? []).map(([id, sireId, damId]) => ({id, sireId, damId}));
}

/** The length of the longest line of descendants among users' entries. */
export async function countGenerationsBelow(db, id) {
  const {generations} = await db.one(sql`
    with recursive line (id, generation) as (
      select ${id}::bigint, 0
      union
      select foal.id, generation + 1 from line, lateral (
        select id from pedigree_entries
        where (sire_id = line.id or dam_id = line.id) and source = 'user' offset 0) foal)
    select max(generation) as generations from line`);
  return generations;
}
