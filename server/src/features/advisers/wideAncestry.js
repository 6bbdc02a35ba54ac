import {sql} from '../../db/sql.js';
import {loadAncestry} from '../pedigree/ancestry.js';

// Walking up from one horse costs about as much as scanning this many rows.
const ROWS_PER_WALK = 100;

async function scanForAncestry(db, wanted) {
  const {ids, sires, dams} = await db.one(sql`
    select json_agg(id) as ids, json_agg(sire_id) as sires, json_agg(dam_id) as dams
    from pedigree_entries`);
  const rows = new Map();
  ids.forEach((id, row) => rows.set(id, row));

  const ancestry = [];
  const line = new Set(wanted.map(Number));
  for (const id of line) {
    const row = rows.get(id);
    if (row !== undefined) {
      const [sire, dam] = [sires[row], dams[row]];
      ancestry.push({
        id: `${id}`,
        sireId: sire && `${sire}`,
        damId: dam && `${dam}`,
      });
      line.add(sire).add(dam);
    }
  }
  return ancestry;
}

/**
 * `loadAncestry` for up to thousands of horses. In a well-kept studbook that
 * many stallions tie until inbreeding, and their ancestors are half the base.
 */
export async function loadWideAncestry(db, ids) {
  const {size} = await db.one(
    sql`select max(id) as size from pedigree_entries`,
  );
  const load =
    ids.length * ROWS_PER_WALK > size ? scanForAncestry : loadAncestry;
  return load(db, ids);
}
