import {sql} from '../../db/sql.js';
import {ancestorSlots, completeness, foalInbreedingWith} from '../../rules.js';
import {loadEntries} from '../pedigree/pedigrees.js';
import {loadWideAncestry} from './wideAncestry.js';

const SHOWN = 5;
const YOUNGEST = 3;
const OLDEST = 25;
const GENERATIONS = 3;

// Steps from the mare up to the shared ancestor and down to the stallion: 2 for
// a brother, 3 for an uncle, and 4 for a first cousin, who is only flagged.
const CLOSE_KIN_STEPS = 3;

// Bounds the work when a great many stallions tie until inbreeding.
const MAX_COMPARED = 10_000;
const FIRST_COMPARED = 40;

const countParents = entry =>
  sql`num_nonnulls(${entry}.sire_id, ${entry}.dam_id)`;

/**
 * The stallions that lead on everything but inbreeding, with ties. Kin are found
 * by walking down from the mare's few ancestors, not up from every stallion.
 */
function shortlist(db, mare, line) {
  const year = new Date().getUTCFullYear();
  return db.all(sql`
    with recursive descent (id, ancestor_id, up, down) as (
      select id, id, up, 0
      from unnest(${line.map(({id}) => id)}::bigint[], ${line.map(
    ({up}) => up,
  )}::int[]) line (id, up)
      union
      select foal.id, ancestor_id, up, down + 1 from descent, lateral (
        select id from pedigree_entries where sire_id = descent.id or dam_id = descent.id offset 0) foal
      where down < ${GENERATIONS}),
    leaders as (
      select id, sire_id, dam_id, generated,
        coalesce(lower(breed) = lower(${mare.breed}), false) as same_breed,
        id in (select id from descent) as flagged
      from pedigree_entries
      where source = 'base' and sex = 'stallion' and birth_year between ${
        year - OLDEST
      } and ${year - YOUNGEST}
        and id not in (select id from descent where up = 0 or down = 0 or up + down <= ${CLOSE_KIN_STEPS})
      order by generated, same_breed desc, flagged
      fetch first (${SHOWN}::int) rows with ties),
    fullest as (
      select id, generated, same_breed, flagged, (${countParents(sql`s`)} + (
        select coalesce(sum(${countParents(sql`parent`)} + (
          select coalesce(sum(${countParents(
            sql`grandparent`,
          )}), 0) from pedigree_entries grandparent
          where id = any(array[parent.sire_id, parent.dam_id]))), 0)
        from pedigree_entries parent where id = any(array[s.sire_id, s.dam_id])))::int as known
      from leaders s
      order by generated, same_breed desc, flagged, known desc
      fetch first (${SHOWN}::int) rows with ties)
    select *, case when flagged then array(select ancestor_id::text from descent where id = fullest.id)
      else '{}' end as shared_ids
    from fullest
    order by generated, same_breed desc, flagged, known desc, hashint8(id + ${
      mare.pedigreeId
    })
    limit ${MAX_COMPARED}`);
}

const byRank = (a, b) =>
  b.sameBreed - a.sameBreed ||
  a.flagged - b.flagged ||
  b.known - a.known ||
  a.foalInbreeding - b.foalInbreeding;

async function bestOf(db, mareEntry, candidates) {
  const inbreedingWith = foalInbreedingWith(
    await loadWideAncestry(
      db,
      [mareEntry, ...candidates].map(({id}) => id),
    ),
    mareEntry.id,
  );
  return candidates
    .map(each => ({...each, foalInbreeding: inbreedingWith(each.id)}))
    .sort(byRank)
    .slice(0, SHOWN);
}

function reasonsFor({sameBreed, flagged, known}, mareLine) {
  const {possible} = mareLine;
  return [
    sameBreed && 'The same breed as your mare',
    !flagged && `No known ancestor in common within ${GENERATIONS} generations`,
    `${known} of ${possible} ancestors known`,
    mareLine.known < possible &&
      `Your mare has ${mareLine.known} of ${possible} ancestors known, so kinship may be hidden`,
  ].filter(Boolean);
}

/** The best stallions of the base for a Horse, whose four-generation `tree` is given. */
export async function rankStallions(db, mare, tree) {
  const line = [{entry: tree, path: []}, ...ancestorSlots(tree, GENERATIONS)]
    .map(({entry: {id, name}, path}) => ({id, name, up: path.length}))
    .sort((a, b) => a.up - b.up);
  const leaders = await shortlist(
    db,
    {...mare, breed: mare.breed ?? tree.breed},
    line,
  );
  const candidates = leaders.filter(
    ({generated}) => generated === leaders[0].generated,
  );
  // Nothing beats no inbreeding, so the first few often settle it.
  let best = await bestOf(db, tree, candidates.slice(0, FIRST_COMPARED));
  if (candidates.length > FIRST_COMPARED && best.at(-1).foalInbreeding > 0) {
    best = await bestOf(db, tree, candidates);
  }
  const entries = await loadEntries(
    db,
    mare.ownerId,
    best.map(({id}) => id),
  );
  const names = new Map(line.map(({id, name}) => [id, name]));

  return best.map((stallion, place) => ({
    ...entries[place],
    flagged: stallion.flagged,
    sharedAncestors: [...names]
      .filter(([id]) => stallion.sharedIds.includes(id))
      .map(([id, name]) => ({id, name})),
    foalInbreeding: stallion.foalInbreeding,
    reasons: reasonsFor(stallion, completeness(tree, GENERATIONS)),
  }));
}
