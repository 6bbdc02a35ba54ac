// A horse's place in the pedigrees: an entry of its own that mirrors it, or a
// base entry that its owner links it to.
import {raw, sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {PARENT_ROLES, suitsRole} from '../../rules.js';
import {findEntry, insertEntry, updateEntry} from '../pedigree/entries.js';
import {
  checkLineThrough,
  checkLinks,
  lockParentage,
} from '../pedigree/links.js';
import {findSetAside, setEntryAside, takeEntryBack} from './setAside.js';

const entryFields = ({
  name,
  registeredName,
  sex,
  breed,
  birthYear,
  country,
  sireId,
  damId,
  private: isPrivate,
}) => ({
  name: registeredName ?? name,
  sex,
  breed,
  birthYear,
  country,
  sireId,
  damId,
  private: isPrivate,
});

/** A linked horse keeps its entry's sex and parents. `before` is the horse until now. */
async function requireFittingBaseEntry(db, ownerId, horse, before) {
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
  if (horse.birthYear && (isNewLink || horse.birthYear !== before.birthYear)) {
    const parents = {sireId: entry.sireId, damId: entry.damId};
    const {name, birthYear} = horse;
    await checkLinks(db, ownerId, {name, birthYear, ...parents}, parents);
  }
  return entry;
}

/** The id of the entry for a new horse. */
export const chooseEntry = async (db, ownerId, horse) =>
  horse.pedigreeId
    ? (await requireFittingBaseEntry(db, ownerId, horse, {})).id
    : insertEntry(db, ownerId, entryFields(horse));

// Offspring follow the horse to its new entry. Others' foals that were given
// the base entry itself as their parent stay with it.
async function moveOffspring(db, {ownerId, pedigreeId}, entryId, foalIds) {
  for (const role of PARENT_ROLES) {
    const column = raw(`${role}_id`);
    await db.run(sql`
      update pedigree_entries set ${column} = ${entryId}
      where ${column} = ${pedigreeId} and (creator_id = ${ownerId} or id = any(${foalIds}::bigint[]))`);
  }
  const entry = await findEntry(db, entryId);
  await checkLineThrough(db, ownerId, 'pedigreeId', entry);
}

// Only the parents that were sent: another account may just have ended a link.
const mirrorHorse = async (db, entryId, horse, {sireId, damId}) =>
  updateEntry(db, await findEntry(db, entryId), {
    ...entryFields(horse),
    sireId,
    damId,
  });

async function returnToOwnEntry(db, entryId, horse, changes) {
  if (!entryId) {
    const {sireId, damId} = changes;
    return insertEntry(db, horse.ownerId, {
      ...entryFields(horse),
      sireId,
      damId,
    });
  }
  await takeEntryBack(db, horse.ownerId, entryId);
  await mirrorHorse(db, entryId, horse, changes);
  return entryId;
}

/** Links the horse to a base entry, to another one, or to none. */
async function changeLink(db, before, horse, changes) {
  await lockParentage(db);
  if (!before.baseEntry) {
    await setEntryAside(db, before);
  }
  const aside = await findSetAside(db, before.id);
  const entryId = horse.pedigreeId
    ? (await requireFittingBaseEntry(db, before.ownerId, horse, before)).id
    : await returnToOwnEntry(db, aside?.entryId, horse, changes);
  await moveOffspring(db, before, entryId, aside?.foalIds ?? []);
  return entryId;
}

/** Applies a horse's `changes` to the pedigrees, and gives the changes to store with the horse. */
export async function applyToEntry(db, before, sent) {
  const linkedId = before.baseEntry?.id ?? null;
  const {pedigreeId = before.pedigreeId} = sent;
  if (pedigreeId !== before.pedigreeId && pedigreeId !== linkedId) {
    const {sireId, damId, ...ownFacts} = before.unlinked ?? {};
    const changes = {...ownFacts, ...sent};
    const horse = {...before, ...changes};
    return {
      ...changes,
      pedigreeId: await changeLink(db, before, horse, changes),
    };
  }
  const changes = {...sent, pedigreeId: before.pedigreeId};
  const horse = {...before, ...changes};
  if (linkedId) {
    await requireFittingBaseEntry(db, before.ownerId, horse, before);
  } else {
    await mirrorHorse(db, before.pedigreeId, horse, changes);
  }
  return changes;
}
