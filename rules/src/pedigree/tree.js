// A tree is an entry with `sire` and `dam` nested; null is an unknown parent.
import {PARENT_ROLES} from './ancestry.js';

export const TREE_GENERATIONS = 4;

/** Every filled slot as `{entry, path}`. The damsire's path is `['dam', 'sire']`. */
export function ancestorSlots(tree, generations = TREE_GENERATIONS, path = []) {
  return PARENT_ROLES.filter(role => generations > 0 && tree[role]).flatMap(
    role => [
      {entry: tree[role], path: [...path, role]},
      ...ancestorSlots(tree[role], generations - 1, [...path, role]),
    ],
  );
}

/** "26 of 30 ancestors known". An ancestor counts once for each slot that it fills. */
export const completeness = (tree, generations = TREE_GENERATIONS) => ({
  known: ancestorSlots(tree, generations).length,
  possible: 2 ** (generations + 1) - 2,
});

/** The ancestors that fill more than one slot, nearest first. */
export function repeatedAncestors(tree) {
  const slots = ancestorSlots(tree).sort(
    (a, b) => a.path.length - b.path.length,
  );
  const ancestors = new Map(slots.map(({entry}) => [entry.id, entry.name]));
  return [...ancestors]
    .map(([id, name]) => {
      const sides = slots
        .filter(({entry}) => entry.id === id)
        .map(({path}) => path[0]);
      return {
        id,
        name,
        count: sides.length,
        onBothSides: new Set(sides).size > 1,
      };
    })
    .filter(({count}) => count > 1);
}
