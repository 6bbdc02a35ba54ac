// Reading entries as a viewer sees them.
import {sql} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {
  TREE_GENERATIONS,
  completeness,
  generationCounter,
  inbreedingOf,
  repeatedAncestors,
} from '../../rules.js';
import {givingWay} from '../../turns.js';
import {canEditEntry, ownsHorse} from '../visibility/horses.js';
import {
  canSeeEntry,
  canSeeHorse,
  entryName,
  isPrivateEntry,
} from '../visibility/policy.js';
import {loadAncestry} from './ancestry.js';

/** The PedigreeEntry of each id that exists, in the order given. */
export const loadEntries = (db, viewerId, ids) =>
  db.all(sql`
    select e.id, ${entryName(viewerId, 'e')} as name, facts.*, e.sire_id, e.dam_id,
      (select ${entryName(viewerId, 'sire')} from pedigree_entries sire where id = e.sire_id) as sire_name,
      (select ${entryName(viewerId, 'dam')} from pedigree_entries dam where id = e.dam_id) as dam_name,
      ${isPrivateEntry(viewerId, 'e')} as withheld, e.source, e.generated, ${canEditEntry(viewerId, 'e')} as editable,
      e.released and ${canEditEntry(viewerId, 'e')} as deleted,
      (select h.id from horses h where h.pedigree_id = e.id and ${canSeeHorse(viewerId, 'h')}
        order by ${ownsHorse(viewerId, 'h')} desc, h.id limit 1) as horse_id
    from unnest(${ids}::bigint[]) with ordinality wanted (id, place)
    join pedigree_entries e using (id)
    left join lateral (
      select e.sex, e.breed, e.birth_year, e.country where not ${isPrivateEntry(viewerId, 'e')}) facts on true
    order by place`);

export const loadEntry = async (db, viewerId, id) =>
  (await loadEntries(db, viewerId, [id]))[0];

export const requireVisibleEntry = async (db, viewerId, id) =>
  found(
    await db.one(
      sql`select id from pedigree_entries e where id = ${id} and ${canSeeEntry(viewerId, 'e')}`,
    ),
    'pedigree',
  );

/** The PedigreeEntry; 403 unless the viewer may change it. */
export async function requireEditableEntry(db, viewerId, id) {
  await requireVisibleEntry(db, viewerId, id);
  const entry = found(await loadEntry(db, viewerId, id), 'pedigree');
  if (!entry.editable) {
    throw forbidden(
      entry.source === 'base'
        ? 'Entries of the pedigree base cannot be changed.'
        : 'Only the person who typed this entry can change it.',
    );
  }
  return entry;
}

const byId = entries => new Map(entries.map(entry => [entry.id, entry]));

function idsInTree(entries, id, generations) {
  const entry = entries.get(id);
  return entry && generations >= 0
    ? [
        id,
        ...idsInTree(entries, entry.sireId, generations - 1),
        ...idsInTree(entries, entry.damId, generations - 1),
      ]
    : [];
}

function nest(entries, id, generations) {
  const entry = entries.get(id);
  return entry && generations >= 0
    ? {
        ...entry,
        sire: nest(entries, entry.sireId, generations - 1),
        dam: nest(entries, entry.damId, generations - 1),
      }
    : null;
}

/** The four-generation tree alone, which reads no further back than it shows. */
export async function loadTree(db, viewerId, id) {
  const entries = [];
  for (
    let ids = [id], back = 0;
    ids.length > 0 && back <= TREE_GENERATIONS;
    back += 1
  ) {
    const generation = await loadEntries(db, viewerId, ids);
    entries.push(...generation);
    ids = generation
      .flatMap(({sireId, damId}) => [sireId, damId])
      .filter(Boolean);
  }
  return found(nest(byId(entries), id, TREE_GENERATIONS), 'pedigree');
}

/** The four-generation tree, with what every recorded generation says of it. */
export async function loadPedigree(db, viewerId, id) {
  await requireVisibleEntry(db, viewerId, id);
  const giveWay = givingWay();
  const ancestry = await loadAncestry(db, [id]);
  await giveWay();
  const entries = await loadEntries(
    db,
    viewerId,
    idsInTree(byId(ancestry), id, TREE_GENERATIONS),
  );
  const tree = found(nest(byId(entries), id, TREE_GENERATIONS), 'pedigree');
  return {
    ...tree,
    inbreeding: await inbreedingOf(ancestry, tree, giveWay),
    completeness: {
      ...completeness(tree),
      generations: generationCounter(ancestry)(id),
    },
    repeatedAncestors: repeatedAncestors(tree),
  };
}
