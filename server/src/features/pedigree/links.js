// What keeps parent links possible. Callers hold `lockParentage`.
import {lock, raw, sql} from '../../db/sql.js';
import {invalid} from '../../errors.js';
import {
  MAX_GENERATIONS,
  PARENT_ROLES,
  generationCounter,
  lineageProblem,
  parentProblem,
  tooManyGenerations,
} from '../../rules.js';
import {canSeeEntry} from '../visibility/policy.js';
import {countGenerationsBelow, loadAncestry} from './ancestry.js';

/**
 * Two edits that share no row can still close a cycle between them, so changes
 * to parentage take turns. Take it before reading what is to be checked.
 */
export const lockParentage = db => lock(db, 'parentage');

/** Refuses impossible parents for `entry`, which `before` was until now. */
export async function checkParents(db, userId, entry, before = {}) {
  if (entry.sireId && entry.sireId === entry.damId) {
    const field = entry.damId === before.damId ? 'sireId' : 'damId';
    throw invalid(field, 'The sire and the dam cannot be the same horse.');
  }
  for (const role of PARENT_ROLES.filter(known => entry[`${known}Id`])) {
    const field = `${role}Id`;
    const isNew = entry[field] !== before[field];
    const parent = await db.one(sql`
      select id, name, sex, birth_year from pedigree_entries e
      where id = ${entry[field]} and (not ${isNew} or ${canSeeEntry(userId, 'e')})`);
    if (!parent) {
      throw invalid(field, `This ${role} is not available. Choose another.`);
    }
    if (isNew) {
      await checkLineage(db, field, parent, entry);
    }
    const problem = parentProblem(role, parent, entry);
    if (problem) {
      throw invalid(isNew ? field : problem.cause, problem.message);
    }
  }
}

async function checkLineage(db, field, parent, foal) {
  const problem = lineageProblem(
    parent,
    foal,
    await loadAncestry(db, [parent.id]),
    foal.id ? await countGenerationsBelow(db, foal.id) : 0,
  );
  if (problem) {
    throw invalid(field, problem);
  }
}

/** For an entry that has just been given offspring: refuses a cycle, or too many generations. */
export async function checkLineThrough(db, field, {id, name}) {
  const ancestry = await loadAncestry(db, [id]);
  if (ancestry.some(({sireId, damId}) => sireId === id || damId === id)) {
    throw invalid(field, `${name} would be its own ancestor.`);
  }
  const above = generationCounter(ancestry)(id);
  if (above + (await countGenerationsBelow(db, id)) > MAX_GENERATIONS) {
    throw invalid(field, tooManyGenerations(name));
  }
}

/**
 * Deals with the links that a parent's new sex or year makes impossible. The
 * user's own refuses the change, so that they choose which fact is wrong;
 * another account's becomes Unknown.
 */
export async function settleOffspring(db, userId, parent, field) {
  for (const role of PARENT_ROLES) {
    const column = raw(`${role}_id`);
    const foals = await db.all(sql`
      select id, name, birth_year, creator_id from pedigree_entries where ${column} = ${parent.id} and source = 'user'`);
    const impossible = foals.filter(foal => parentProblem(role, parent, foal));
    const own = impossible.find(foal => foal.creatorId === userId);
    if (own) {
      const {cause, message} = parentProblem(role, parent, own);
      throw invalid(field ?? cause, message);
    }
    if (impossible.length > 0) {
      await db.run(sql`
        update pedigree_entries set ${column} = null
        where id = any(${impossible.map(({id}) => id)}::bigint[])`);
    }
  }
}
