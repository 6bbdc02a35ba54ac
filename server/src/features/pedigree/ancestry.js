import {sql} from '../../db/sql.js';

/**
 * These entries and all their recorded ancestors, each once, as the
 * `{id, sireId, damId, birthYear}` list that the pedigree rules take.
 */
export const loadAncestry = (db, ids) =>
  db.all(sql`
    with recursive line as (
      select id, sire_id, dam_id, birth_year from pedigree_entries where id = any(${ids}::bigint[])
      union
      select parent.id, parent.sire_id, parent.dam_id, parent.birth_year
      from line join pedigree_entries parent on parent.id in (line.sire_id, line.dam_id))
    select * from line`);

/** An entry's descendants among users' entries, each once. */
const loadDescendants = (db, id) =>
  db.all(sql`
    with recursive line as (
      select id, sire_id, dam_id, birth_year, creator_id from pedigree_entries
      where ${id} in (sire_id, dam_id) and source = 'user'
      union
      select foal.id, foal.sire_id, foal.dam_id, foal.birth_year, foal.creator_id
      from line join pedigree_entries foal on line.id in (foal.sire_id, foal.dam_id) and foal.source = 'user')
    select * from line`);

/** The line, as the rules take it, of an entry that need not be stored yet. */
export const loadLine = async (db, entry) => ({
  entry,
  ancestry: await loadAncestry(db, [entry.sireId, entry.damId]),
  descendants: entry.id ? await loadDescendants(db, entry.id) : [],
});
