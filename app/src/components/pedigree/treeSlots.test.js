import {repeatedAncestors} from '@equestrian/rules';
import fc from 'fast-check';
import {crossings, treeSlots} from './treeSlots';

const flatten = slots =>
  slots.flatMap(slot => [slot, ...flatten(slot.parents)]);

/** Horse 0's tree, from each horse's `[sire, dam]` as numbers in the list. */
function treeOf(parents) {
  const nest = (id, generations) =>
    parents[id] && generations >= 0
      ? {
          id,
          sire: nest(parents[id][0], generations - 1),
          dam: nest(parents[id][1], generations - 1),
        }
      : null;
  const tree = nest(0, 4);
  return {...tree, repeatedAncestors: repeatedAncestors(tree)};
}

// Parents come later in the list, so nothing is its own ancestor.
const step = fc.integer({min: 1, max: 5});
const herds = fc
  .array(fc.tuple(step, step), {minLength: 1, maxLength: 16, size: 'max'})
  .map(steps => steps.map((pair, id) => pair.map(ahead => id + ahead)));

test('any tree ends each line at one unknown, counts its repeats, and lights only the way to a crossing', () => {
  fc.assert(
    fc.property(herds, herd => {
      const slots = flatten(treeSlots(treeOf(herd)));
      for (const slot of slots) {
        expect(slot.parents).toHaveLength(
          slot.entry && slot.path.length < 4 ? 2 : 0,
        );
        const fills = slots.filter(
          ({entry}) => entry && entry.id === slot.entry?.id,
        ).length;
        expect(slot.count).toBe(fills > 1 ? fills : undefined);
        expect(slot.lit).toBe(flatten([slot]).some(({crossing}) => crossing));
      }
    }),
    {seed: 1, numRuns: 50},
  );
});

test('the parents of a repeated ancestor repeat too, but are no crossing', () => {
  const tree = treeOf([[1, 2], [3], [3], [4, 5], [], []]);
  expect(tree.repeatedAncestors.map(({id}) => id)).toEqual([3, 4, 5]);
  expect(crossings(tree).map(({id}) => id)).toEqual([3]);
});
