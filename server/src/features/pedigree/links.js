// What keeps parent links possible. Callers hold `lockParentage`.
import {lock, raw, sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {
  PARENT_ROLES,
  impossibleLinks,
  isTooLong,
  lineageProblem,
  parentProblem,
  tooManyGenerations,
  yearClash,
  yearClashMessage,
} from '../../rules.js';
import {canSeeEntry, entryName, isPrivateEntry} from '../visibility/policy.js';
import {loadLine} from './ancestry.js';

/**
 * Two edits that share no row can still close a cycle between them, so changes
 * to parentage take turns. Take it before reading what is to be checked.
 */
export const lockParentage = db => lock(db, 'parentage');

// A line is loaded without names, since it can hold thousands.
const named = async (db, userId, entry) => ({
  ...(await db.one(
    sql`select ${entryName(userId, 'e')} as name from pedigree_entries e where id = ${entry.id}`,
  )),
  ...entry,
});

const explainClash = async (db, userId, {ancestor, descendant}) =>
  yearClashMessage({
    ancestor: await named(db, userId, ancestor),
    descendant: await named(db, userId, descendant),
  });

/** The line without others' private horses' years, which even a refusal with no figures would give away. */
async function asKnownTo(db, userId, {entry, ancestry, descendants}) {
  const ids = [...ancestry, ...descendants].map(({id}) => id);
  const rows = await db.all(sql`
    select id from pedigree_entries e where id = any(${ids}::bigint[]) and ${isPrivateEntry(userId, 'e')}`);
  const withheld = new Set(rows.map(({id}) => id));
  const known = each =>
    withheld.has(each.id) ? {...each, birthYear: null} : each;
  return {
    entry,
    ancestry: ancestry.map(known),
    descendants: descendants.map(known),
  };
}

async function checkParent(db, userId, role, line, before) {
  const {entry} = line;
  const field = `${role}Id`;
  const isNew = entry[field] !== before[field];
  const parent = await db.one(sql`
    select id, ${entryName(userId, 'e')} as name, sex,
      case when not ${isPrivateEntry(userId, 'e')} then birth_year end as birth_year
    from pedigree_entries e
    where id = ${entry[field]} and (not ${isNew} or ${canSeeEntry(userId, 'e')})`);
  if (!parent) {
    throw invalid(field, `This ${role} is not available. Choose another.`);
  }
  const lineage = isNew && lineageProblem(parent, line);
  if (lineage) {
    throw invalid(field, lineage);
  }
  const problem = parentProblem(role, parent, entry);
  if (problem) {
    throw invalid(isNew ? field : problem.cause, problem.message);
  }
  const hasNewYear = entry.birthYear && entry.birthYear !== before.birthYear;
  const clash = (isNew || hasNewYear) && yearClash(role, line);
  if (clash) {
    throw invalid(
      isNew ? field : 'birthYear',
      await explainClash(db, userId, clash),
    );
  }
}

/**
 * Deals with the links below an entry that it makes impossible. The user's own
 * refuses the change, so that they choose which fact is wrong; another
 * account's becomes Unknown.
 */
async function settleOffspring(db, userId, line, known, field) {
  const {entry} = line;
  const isOwn = ({foal}) => foal.creatorId === userId;
  const own = impossibleLinks({...known, entry}).find(isOwn);
  if (own) {
    const {foal, role, clash} = own;
    const direct =
      foal[`${role}Id`] === entry.id &&
      parentProblem(role, entry, await named(db, userId, foal));
    throw direct
      ? invalid(field ?? direct.cause, direct.message)
      : invalid(field ?? 'birthYear', await explainClash(db, userId, clash));
  }
  // A private foal's year counts here, since it brings no refusal.
  const links = impossibleLinks({...line, ancestry: known.ancestry}).filter(
    link => !isOwn(link),
  );
  for (const role of new Set(links.map(link => link.role))) {
    const foals = links.filter(link => link.role === role);
    await db.run(sql`
      update pedigree_entries set ${raw(`${role}_id`)} = null
      where id = any(${foals.map(({foal}) => foal.id)}::bigint[])`);
  }
}

/** Refuses an impossible sex, year or parent for `entry`, which `before` was until now. */
export async function checkLinks(db, userId, entry, before = {}) {
  if (entry.sireId && entry.sireId === entry.damId) {
    const field = entry.damId === before.damId ? 'sireId' : 'damId';
    throw invalid(field, 'The sire and the dam cannot be the same horse.');
  }
  const line = await loadLine(db, entry);
  const known = await asKnownTo(db, userId, line);
  for (const role of PARENT_ROLES.filter(each => entry[`${each}Id`])) {
    await checkParent(db, userId, role, known, before);
  }
  // Only what is new can rule out a link below.
  const ifNew = fact => (entry[fact] === before[fact] ? null : entry[fact]);
  await settleOffspring(
    db,
    userId,
    {
      ...line,
      entry: {
        ...entry,
        birthYear: ifNew('birthYear'),
        sireId: ifNew('sireId'),
        damId: ifNew('damId'),
      },
    },
    known,
  );
}

/** The same for an entry that has just been given offspring. A refusal names `field`. */
export async function checkLineThrough(db, userId, field, entry) {
  const line = await loadLine(db, entry);
  if (line.descendants.some(({id}) => id === entry.id)) {
    throw invalid(field, `${entry.name} would be its own ancestor.`);
  }
  if (PARENT_ROLES.some(role => isTooLong(line, entry[`${role}Id`]))) {
    throw invalid(field, tooManyGenerations(entry.name));
  }
  await settleOffspring(
    db,
    userId,
    line,
    await asKnownTo(db, userId, line),
    field,
  );
}
