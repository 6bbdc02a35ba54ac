import {sql} from '../../db/sql.js';

/**
 * These entries and all their recorded ancestors, each once, as the
 * `{id, sireId, damId}` list that the ancestry and inbreeding rules take.
 */
export async function loadAncestry(db, ids) {
  // A generation of horses not yet seen is one index scan, and the answer one
  // string: twice as fast as a lookup and a row for each of thousands.
  const {lines} = await db.one(sql`
    with recursive walk (next, seen, lines) as (
      select ${ids}::bigint[], '{}'::bigint[], null::text
      union all
      select array(select unnest(found.parents) except select unnest(seen || next)), seen || next, found.lines
      from walk, lateral (
        select array_agg(sire_id) || array_agg(dam_id) as parents,
          string_agg(concat(id, ' ', sire_id, ' ', dam_id), ',') as lines
        from pedigree_entries where id = any(next)) found
      where next <> '{}')
    select string_agg(lines, ',') as lines from walk`);
  return (lines?.split(',') ?? []).map(line => {
    const [id, sireId, damId] = line.split(' ');
    return {id, sireId: sireId || null, damId: damId || null};
  });
}

/** The length of the longest line of descendants among users' entries. */
export async function countGenerationsBelow(db, id) {
  // `offset 0` keeps each step an index lookup, whatever the planner guesses.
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
