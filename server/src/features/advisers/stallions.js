import {sql} from '../../db/sql.js';
import {ancestorSlots, breedSpellings, completeness} from '../../rules.js';
import {loadEntries} from '../pedigree/pedigrees.js';
import {assessMatings} from './matings.js';

const SHOWN = 5;
const YOUNGEST = 3;
const OLDEST = 25;
const GENERATIONS = 3;

// Steps from the mare up to the shared ancestor and down to the stallion: 2 for
// a brother, 3 for an uncle, and 4 for a first cousin, who is only flagged.
const CLOSE_KIN_STEPS = 3;

// Bounds the work when a great many stallions tie on breed and kinship.
const MAX_COMPARED = 10_000;

/**
 * The stallions that lead on breed and kinship, with ties. Kin are found
 * by walking down from the mare's few ancestors, not up from every stallion.
 */
function shortlist(db, mare, line) {
  const year = new Date().getUTCFullYear();
  const breeds = breedSpellings(mare.breed);
  return db.all(sql`
    with recursive descent (id, ancestor_id, up, down) as (
      select id, id, up, 0
      from unnest(${line.map(({id}) => id)}::bigint[], ${line.map(({up}) => up)}::int[]) line (id, up)
      union
      select foal.id, ancestor_id, up, down + 1 from descent, lateral (
        select id from pedigree_entries where sire_id = descent.id or dam_id = descent.id offset 0) foal
      where down < ${GENERATIONS}),
    leaders as (
      select id, sire_id, dam_id, generated,
        coalesce(lower(breed) = any(array(select lower(unnest(${breeds}::text[])))), false) as same_breed,
        id in (select id from descent) as flagged
      from pedigree_entries
      where source = 'base' and sex = 'stallion' and birth_year between ${year - OLDEST} and ${year - YOUNGEST}
        and id not in (select id from descent where up = 0 or down = 0 or up + down <= ${CLOSE_KIN_STEPS})
      order by generated, same_breed desc, flagged
      fetch first (${SHOWN}::int) rows with ties)
    select id, generated, same_breed, flagged,
      case when flagged then array(select ancestor_id::text from descent where id = leaders.id) end as shared_ids
    from leaders
    order by generated, same_breed desc, flagged, num_nulls(sire_id, dam_id), hashint8(id + ${mare.pedigreeId})
    limit ${MAX_COMPARED}`);
}

const byRank = (a, b) =>
  b.sameBreed - a.sameBreed ||
  a.flagged - b.flagged ||
  b.known - a.known ||
  a.foalInbreeding - b.foalInbreeding;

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
  const matings = await assessMatings(db, tree.id, candidates, GENERATIONS);
  const best = matings.sort(byRank).slice(0, SHOWN);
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
      .filter(([id]) => stallion.sharedIds?.includes(id))
      .map(([id, name]) => ({id, name})),
    foalInbreeding: stallion.foalInbreeding,
    reasons: reasonsFor(stallion, completeness(tree, GENERATIONS)),
  }));
}
