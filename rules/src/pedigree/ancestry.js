// An ancestry is a list of `{id, sireId, damId}` without cycles. A parent that
// is null, or not in the list, is unknown.

export const MAX_GENERATIONS = 100;

export const PARENT_ROLES = ['sire', 'dam'];

/** A gelding can be a sire, and a studbook's horse of unrecorded sex can be either. */
export const suitsRole = (sex, role) =>
  !sex || (sex === 'mare') === (role === 'dam');

export const isBornBefore = (parent, foal) =>
  !parent.birthYear || !foal.birthYear || parent.birthYear < foal.birthYear;

/** Why `parent` cannot be the `role` of `foal`, as `{cause, message}`; null when it can. */
export function parentProblem(role, parent, foal) {
  if (!suitsRole(parent.sex, role)) {
    return {
      cause: 'sex',
      message: `${parent.name} cannot be both a ${parent.sex} and the ${role} of ${foal.name}.`,
    };
  }
  if (!isBornBefore(parent, foal)) {
    return {
      cause: 'birthYear',
      message: `A ${role} is older than the foal, but ${parent.name} was born in ${parent.birthYear} and ${foal.name} in ${foal.birthYear}.`,
    };
  }
  return null;
}

/**
 * Gives `id => generations`: how many lie behind an entry on its longest line,
 * which is 0 for a founder and -1 for an unknown horse.
 */
export function generationCounter(ancestry) {
  const byId = new Map(ancestry.map(entry => [entry.id, entry]));
  const counts = new Map();
  return function count(id) {
    const entry = byId.get(id);
    if (entry && !counts.has(id)) {
      counts.set(id, 1 + Math.max(count(entry.sireId), count(entry.damId)));
    }
    return counts.get(id) ?? -1;
  };
}

export const tooManyGenerations = name =>
  `With ${name}, a pedigree would go back more than ${MAX_GENERATIONS} generations.`;
