import {sql} from '../../db/sql.js';
import {foalInbreedingWith} from '../../rules.js';
import {givingWay} from '../../turns.js';
import {loadAncestry} from '../pedigree/ancestry.js';

// Walking up from one horse costs about as much as scanning this many rows.
const ROWS_PER_WALK = 100;

// Its ids are numbers, which a Map of this size finds far faster than strings.
async function scanParentage(db) {
  const {ids, sires, dams} = await db.one(sql`
    select json_agg(id) as ids, json_agg(sire_id) as sires, json_agg(dam_id) as dams
    from pedigree_entries`);
  return ids.map((id, row) => ({id, sireId: sires[row], damId: dams[row]}));
}

/**
 * Each stallion with the `foalInbreeding` of a mating, and how many ancestors
 * are `known` in his first `generations`. Thousands can be in the running, and
 * in a well-kept studbook their ancestors are half the base.
 */
export async function assessMatings(db, mareId, stallions, generations) {
  const ids = [mareId, ...stallions.map(({id}) => id)];
  const {size} = await db.one(
    sql`select max(id) as size from pedigree_entries`,
  );
  const [ancestry, keyOf] =
    ids.length * ROWS_PER_WALK > size
      ? [await scanParentage(db), Number]
      : [await loadAncestry(db, ids), String];

  const byId = new Map();
  ancestry.forEach(entry => byId.set(entry.id, entry));
  function countLine(id, left) {
    const entry = left >= 0 && byId.get(id);
    return entry
      ? 1 + countLine(entry.sireId, left - 1) + countLine(entry.damId, left - 1)
      : 0;
  }

  const inbreedingWith = await foalInbreedingWith(
    ancestry,
    keyOf(mareId),
    givingWay(),
  );
  return stallions.map(stallion => ({
    ...stallion,
    known: countLine(keyOf(stallion.id), generations) - 1,
    foalInbreeding: inbreedingWith(keyOf(stallion.id)),
  }));
}
