import {sql} from '../../db/sql.js';
import {
  ancestorSlots,
  breedSpellings,
  completeness,
  isInbreedingKnown,
} from '../../rules.js';
import {loadEntries} from '../pedigree/pedigrees.js';
import {assessMatings} from './matings.js';
import {findNamesakes} from './namesakes.js';

export const BREEDING_AGE = 3;

const SHOWN = 5;
const OLDEST = 25;
const GENERATIONS = 3;

// Steps from the mare up to the shared ancestor and down to the stallion: 2 for
// a brother, 3 for an uncle, and 4 for a first cousin, who is only flagged.
const CLOSE_KIN_STEPS = 3;

// Bounds the work when a great many stallions tie on breed and kinship.
const MAX_COMPARED = 10_000;

// Past this many, trying the first few alone costs little beside comparing all.
const MANY = 2000;
const FIRST_FEW = 15;

/**
 * The stallions that lead on breed and kinship, with ties. Kin are found
 * by walking down from the mare's few ancestors, not up from every stallion.
 * A namesake has no `up`, so his line is flagged and never left out.
 */
function shortlist(db, mare, line) {
  const year = new Date().getUTCFullYear();
  const breeds = breedSpellings(mare.breed);
  return db.all(sql`
    with recursive descent (id, ancestor_id, up, down) as (
      select id, id, up, 0
      from unnest(${line.map(({id}) => id)}::bigint[], ${line.map(({up}) => up)}::int[]) line (id, up)
      union
      select foal.id, ancestor_id, up, down + 1 from descent
      join pedigree_entries foal on descent.id in (foal.sire_id, foal.dam_id)
      where down < ${GENERATIONS}),
    leaders as (
      select id, sire_id, dam_id, generated,
        coalesce(lower(breed) = any(array(select lower(unnest(${breeds}::text[])))), false) as same_breed,
        id in (select id from descent) as flagged
      from pedigree_entries
      where source = 'base' and sex = 'stallion' and birth_year between ${year - OLDEST} and ${year - BREEDING_AGE}
        and id not in (select id from descent 
          where up is not null and (up = 0 or down = 0 or up + down <= ${CLOSE_KIN_STEPS}))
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

/** The candidates arrive in order of breed and flag, so the first few may be unbeatable. */
async function bestOf(db, tree, candidates) {
  const rank = async some =>
    (await assessMatings(db, tree.id, some, GENERATIONS))
      .sort(byRank)
      .slice(0, SHOWN);
  if (candidates.length > MANY) {
    const early = await rank(candidates.slice(0, FIRST_FEW));
    const {possible} = completeness(tree, GENERATIONS);
    const ideal = {...candidates[0], known: possible, foalInbreeding: 0};
    if (byRank(early.at(-1), ideal) <= 0) {
      return early;
    }
  }
  return rank(candidates);
}

function reasonsFor({sameBreed, flagged, known}, byName, mareLine) {
  const {possible} = mareLine;
  return [
    sameBreed && 'The same breed as your mare',
    byName &&
      'His line has the name of an ancestor that you typed by hand, so he may be close kin',
    !flagged && `No known ancestor in common within ${GENERATIONS} generations`,
    `${known} of ${possible} ancestors known`,
    mareLine.known < possible &&
      `Your mare has ${mareLine.known} of ${possible} ancestors known, so kinship may be hidden`,
  ].filter(Boolean);
}

/** The best stallions of the base for a Horse, whose four-generation `tree` is given. */
export async function rankStallions(db, mare, tree) {
  const slots = ancestorSlots(tree, GENERATIONS);
  const linked = [{entry: tree, path: []}, ...slots]
    .map(({entry: {id, name}, path}) => ({id, name, up: path.length}))
    .sort((a, b) => a.up - b.up);
  const namesakes = await findNamesakes(db, tree, GENERATIONS);
  const line = [...linked, ...namesakes];
  const leaders = await shortlist(
    db,
    {...mare, breed: mare.breed ?? tree.breed},
    line,
  );
  const candidates = leaders.filter(
    ({generated}) => generated === leaders[0].generated,
  );
  const best = await bestOf(db, tree, candidates);
  const entries = await loadEntries(
    db,
    mare.ownerId,
    best.map(({id}) => id),
  );
  const names = new Map(line.map(({id, name}) => [id, name]));

  return best.map((stallion, place) => {
    const {flagged, foalInbreeding, sharedIds} = stallion;
    const isShared = id => sharedIds?.includes(id);
    const byName = namesakes.some(({id}) => isShared(id));
    const foal = {inbreeding: foalInbreeding, sire: entries[place], dam: tree};
    return {
      ...entries[place],
      flagged,
      sharedAncestors: [...names]
        .filter(([id]) => isShared(id))
        .map(([id, name]) => ({id, name})),
      foalInbreeding,
      inbreedingKnown: !byName && isInbreedingKnown(foal),
      reasons: reasonsFor(stallion, byName, completeness(tree, GENERATIONS)),
    };
  });
}
