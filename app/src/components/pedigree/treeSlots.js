import {ancestorSlots, PARENT_ROLES, TREE_GENERATIONS} from '@equestrian/rules';

/**
 * The repeated ancestors that reach the horse through different foals. The
 * others repeat only because one of these does.
 */
export function crossings(tree) {
  const entries = [tree, ...ancestorSlots(tree).map(({entry}) => entry)];
  const foalsOf = id =>
    new Set(
      entries
        .filter(({sire, dam}) => sire?.id === id || dam?.id === id)
        .map(foal => foal.id),
    );
  return tree.repeatedAncestors.filter(({id}) => foalsOf(id).size > 1);
}

/** How many of the ancestors are generated: 'none', 'some' or 'all'. */
export function generatedShare(tree) {
  const flags = ancestorSlots(tree).map(({entry}) => entry.generated);
  if (!flags.includes(true)) {
    return 'none';
  }
  return flags.includes(false) ? 'some' : 'all';
}

/**
 * The sire's and the dam's slot, each with its `parents` down to the fourth
 * generation. An unknown one has none. `lit` slots lie on the way to a crossing.
 */
export function treeSlots(tree, {readOnly} = {}) {
  const counts = new Map(
    tree.repeatedAncestors.map(({id, count}) => [id, count]),
  );
  const crossingIds = new Set(crossings(tree).map(({id}) => id));
  const marksGenerated = generatedShare(tree) === 'some';

  const slotsAbove = (foal, foalPath) =>
    PARENT_ROLES.map(role => {
      const path = [...foalPath, role];
      const entry = foal[role] ?? null;
      const parents =
        entry && path.length < TREE_GENERATIONS ? slotsAbove(entry, path) : [];
      const crossing = crossingIds.has(entry?.id);
      return {
        role,
        path,
        entry,
        foal,
        parents,
        crossing,
        count: counts.get(entry?.id),
        lit: crossing || parents.some(parent => parent.lit),
        marked: marksGenerated && Boolean(entry?.generated),
        fillable: !readOnly && !entry && Boolean(foal.editable),
      };
    });
  return slotsAbove(tree, []);
}
