// What an entry's whole line rules out. A line is `{entry, ancestry, descendants}`:
// the entry as it is to be, and everything above and below it, each listed once
// as `{id, sireId, damId, birthYear}`. A descendant also has its `creatorId`.
import {
  MAX_GENERATIONS,
  PARENT_ROLES,
  generationCounter,
  suitsRole,
  tooManyGenerations,
} from './ancestry.js';

/** Works each entry's answer out once, however many paths lead to it. */
function onceEach(answer) {
  const answers = new Map();
  return entry => {
    if (!answers.has(entry)) {
      answers.set(entry, answer(entry));
    }
    return answers.get(entry);
  };
}

function foalFinder(descendants) {
  const foals = new Map();
  for (const foal of descendants) {
    for (const parentId of [foal.sireId, foal.damId]) {
      if (!foals.has(parentId)) {
        foals.set(parentId, []);
      }
      foals.get(parentId).push(foal);
    }
  }
  return ({id}) => foals.get(id) ?? [];
}

function parentFinder(entries) {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  return (foal, role) => byId.get(role === 'sire' ? foal.sireId : foal.damId);
}

/** Whether the longest line through the entry and this parent passes the limit. */
export function isTooLong({entry, ancestry, descendants}, parentId) {
  const foalsOf = foalFinder(descendants);
  const countBelow = onceEach(parent =>
    foalsOf(parent).reduce(
      (most, foal) => Math.max(most, countBelow(foal) + 1),
      0,
    ),
  );
  const above = generationCounter(ancestry)(parentId) + 1;
  return above + countBelow(entry) > MAX_GENERATIONS;
}

/** Why `parent` cannot go above the line's entry, or null. */
export function lineageProblem(parent, line) {
  const {entry, descendants} = line;
  if (parent.id === entry.id) {
    return `${entry.name} cannot be its own parent.`;
  }
  if (descendants.some(({id}) => id === parent.id)) {
    return `${parent.name} descends from ${entry.name}, and a horse cannot be its own ancestor.`;
  }
  return isTooLong(line, parent.id) ? tooManyGenerations(parent.name) : null;
}

/**
 * Gives `entry => {year, setBy}`: its year of birth or, without one, the nearest
 * that its relatives allow at `step` a generation. Undefined if none has a year.
 */
function yearBound(step, relativesOf) {
  const boundOf = onceEach(entry => {
    if (entry.birthYear) {
      return {year: entry.birthYear, setBy: entry};
    }
    let tightest;
    for (const relative of relativesOf(entry)) {
      const bound = relative && boundOf(relative);
      if (bound && (!tightest || (bound.year - tightest.year) * step > 0)) {
        tightest = bound;
      }
    }
    return tightest && {year: tightest.year + step, setBy: tightest.setBy};
  });
  return boundOf;
}

const earliestBirth = parentsOf => yearBound(1, parentsOf);

// Only the same account's foals count, so a clash shows at the link between accounts.
function latestBirth(descendants) {
  const foalsOf = foalFinder(descendants);
  return yearBound(-1, parent =>
    foalsOf(parent).filter(({creatorId}) => creatorId === parent.creatorId),
  );
}

const clashOf = (parent, foal) =>
  parent && foal && parent.year >= foal.year
    ? {ancestor: parent.setBy, descendant: foal.setBy}
    : null;

/** The `{ancestor, descendant}` whose years rule out the entry's `role`, or null. */
export function yearClash(role, {entry, ancestry, descendants}) {
  const parentOf = parentFinder(ancestry);
  const earliest = earliestBirth(foal =>
    PARENT_ROLES.map(each => parentOf(foal, each)),
  );
  const parent = parentOf(entry, role);
  const latest = parent && latestBirth(descendants)(entry);
  return latest ? clashOf(earliest(parent), latest) : null;
}

/**
 * The links below the entry that its sex or the years above them rule out, as
 * `{foal, role, clash}`; `clash` is null for sex. The line is possible without them.
 */
export function impossibleLinks({entry, ancestry, descendants}) {
  const parentOf = parentFinder([...ancestry, entry, ...descendants]);
  const below = new Set(descendants);
  const latest = latestBirth(descendants);
  const links = [];

  function isKept(foal, role, parent) {
    if (parent === entry && !suitsRole(entry.sex, role)) {
      links.push({foal, role, clash: null});
      return false;
    }
    const clash =
      (parent === entry || below.has(parent)) &&
      below.has(foal) &&
      clashOf(earliest(parent), latest(foal));
    // A clash that lies wholly below the entry is none of its doing.
    if (clash && !below.has(clash.ancestor)) {
      links.push({foal, role, clash});
      return false;
    }
    return true;
  }
  const keptParents = onceEach(foal =>
    PARENT_ROLES.flatMap(role => {
      const parent = parentOf(foal, role);
      return parent && isKept(foal, role, parent) ? [parent] : [];
    }),
  );
  const earliest = earliestBirth(keptParents);
  descendants.forEach(keptParents);
  return links;
}

export const yearClashMessage = ({ancestor, descendant}) =>
  `An ancestor is at least a year older for each generation, but ${ancestor.name} was born in ${ancestor.birthYear} and ${descendant.name} in ${descendant.birthYear}.`;
