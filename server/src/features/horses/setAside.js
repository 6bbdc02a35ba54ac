// While a horse is linked to the base, its own entry waits here.
import {sql, updateRow} from '../../db/sql.js';

export async function setEntryAside(db, {id, pedigreeId, registeredName}) {
  await db.run(sql`
    insert into set_aside_entries (horse_id, entry_id, registered_name, foal_ids)
    values (${id}, ${pedigreeId}, ${registeredName},
      array(select id from pedigree_entries where ${pedigreeId} in (sire_id, dam_id)))`);
  await updateRow(db, 'pedigree_entries', pedigreeId, {creatorId: null});
}

/** `{entryId, foalIds}`, unless the horse has been linked since it was added. */
export const findSetAside = (db, horseId) =>
  db.one(
    sql`select entry_id, foal_ids from set_aside_entries where horse_id = ${horseId}`,
  );

export async function takeEntryBack(db, ownerId, entryId) {
  await db.run(sql`delete from set_aside_entries where entry_id = ${entryId}`);
  await updateRow(db, 'pedigree_entries', entryId, {creatorId: ownerId});
}

/**
 * The fields that the horse `h` would have without its link to the base entry
 * `e`. A fact that differs from that entry's is the owner's, and stays.
 */
export const unlinkedJson = sql`coalesce(
  (select json_build_object(
      'registeredName', case when h.registered_name = e.name then aside.registered_name else h.registered_name end,
      'breed', case when h.breed = e.breed then own.breed else h.breed end,
      'birthYear', case when h.birth_year = e.birth_year and h.birth_date is null
        then own.birth_year else h.birth_year end,
      'sireId', own.sire_id::text, 'damId', own.dam_id::text)
    from set_aside_entries aside join pedigree_entries own on own.id = aside.entry_id
    where aside.horse_id = h.id),
  json_build_object('registeredName', h.registered_name, 'breed', h.breed, 'birthYear', h.birth_year,
    'sireId', null, 'damId', null))`;
