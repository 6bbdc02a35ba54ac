// A horse's place in the pedigrees: an entry of its own that mirrors it, or a
// base entry that its owner links it to.
import {raw, sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {
  PARENT_ROLES,
  isBornBefore,
  parentProblem,
  suitsRole,
} from '../../rules.js';
import {findEntry, insertEntry, updateEntry} from '../pedigree/entries.js';
import {
  checkLineThrough,
  lockParentage,
  settleOffspring,
} from '../pedigree/links.js';

const entryFields = ({
  name,
  registeredName,
  sex,
  breed,
  birthYear,
  sireId,
  damId,
}) => ({
  name: registeredName ?? name,
  sex,
  breed,
  birthYear,
  sireId,
  damId,
});

async function requireOlderParents(db, entry, horse) {
  for (const role of PARENT_ROLES) {
    const parent = await findEntry(db, entry[`${role}Id`]);
    if (parent && !isBornBefore(parent, horse)) {
      throw invalid('birthYear', parentProblem(role, parent, horse).message);
    }
  }
}

/** A linked horse keeps its entry's sex and parents. `before` is the horse until now. */
async function requireFittingBaseEntry(db, horse, before) {
  const entry = await findEntry(db, horse.pedigreeId);
  if (entry?.source !== 'base') {
    throw invalid('pedigreeId', 'Choose an entry of the pedigree base.');
  }
  const isNewLink = entry.id !== before.pedigreeId;
  const fitsSex = suitsRole(entry.sex, horse.sex === 'mare' ? 'dam' : 'sire');
  if (!fitsSex && (isNewLink || horse.sex !== before.sex)) {
    throw invalid(
      isNewLink ? 'pedigreeId' : 'sex',
      `In the pedigree base, ${entry.name} is a ${entry.sex}. Change the sex or the link.`,
    );
  }
  for (const role of PARENT_ROLES) {
    const field = `${role}Id`;
    // Along with a new link, a form sends the parents that it had, or none.
    const allowed = isNewLink
      ? [entry[field], before[field], null]
      : [entry[field]];
    if (!allowed.includes(horse[field] ?? null)) {
      throw invalid(
        field,
        `The ${role} comes from the pedigree base. Unlink the horse to choose another.`,
      );
    }
  }
  if (isNewLink || horse.birthYear !== before.birthYear) {
    await requireOlderParents(db, entry, horse);
  }
  return entry;
}

/** The id of the entry for a horse that has none yet, or is leaving the one it had. */
export const chooseEntry = async (db, ownerId, horse, before = {}) =>
  horse.pedigreeId
    ? (await requireFittingBaseEntry(db, horse, before)).id
    : insertEntry(db, ownerId, entryFields(horse));

// Offspring follow the horse to its new entry. Those of a base entry were
// chosen as that studbook horse's, so only the owner's own leave it.
async function moveOffspring(db, {ownerId, pedigreeId, baseEntry}, entryId) {
  for (const role of PARENT_ROLES) {
    const column = raw(`${role}_id`);
    await db.run(sql`
      update pedigree_entries set ${column} = ${entryId}
      where ${column} = ${pedigreeId} and (${!baseEntry} or creator_id = ${ownerId})`);
  }
  const entry = await findEntry(db, entryId);
  await settleOffspring(db, ownerId, entry, 'pedigreeId');
  await checkLineThrough(db, 'pedigreeId', entry);
}

/** Applies a horse's `changes` to the pedigrees, and gives the id of its entry. */
export async function applyToEntry(db, before, changes) {
  const horse = {...before, ...changes};
  const keepsEntry =
    horse.pedigreeId === before.pedigreeId ||
    (!horse.pedigreeId && !before.baseEntry);
  if (!keepsEntry) {
    await lockParentage(db);
    const entryId = await chooseEntry(db, before.ownerId, horse, before);
    await moveOffspring(db, before, entryId);
    return entryId;
  }
  if (before.baseEntry) {
    await requireFittingBaseEntry(db, horse, before);
  } else {
    await updateEntry(
      db,
      await findEntry(db, before.pedigreeId),
      // Only the parents that were sent: another account may just have ended a link.
      {...entryFields(horse), sireId: changes.sireId, damId: changes.damId},
    );
  }
  return before.pedigreeId;
}
