import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  completeness,
  foalInbreedingWith,
  generationCounter,
  impossibleLinks,
  inbreedingOf,
  lineageProblem,
  parentProblem,
  relationTerm,
  repeatedAncestors,
  yearClash,
} from './index.js';

const seeded = {seed: 5};

/** Horses "0", "1", …: even ones are male, and parents have lower numbers. */
const anyHerd = fc
  .array(fc.tuple(fc.nat(), fc.nat()), {
    minLength: 2,
    maxLength: 16,
    size: 'max',
  })
  .map(draws =>
    draws.map(([sire, dam], number) => {
      const parent = candidate => (candidate < number ? `${candidate}` : null);
      const pairs = Math.floor(number / 2) + 1;
      return {
        id: `${number}`,
        name: `${number}`,
        sireId: parent((sire % pairs) * 2),
        damId: parent((dam % pairs) * 2 + 1),
      };
    }),
  );

/** Kinship by its textbook definition, which takes exponential time. */
function kinship(herd, a, b) {
  if (a === null || b === null) {
    return 0;
  }
  const [older, younger] = [a, b].sort((x, y) => x - y);
  const {sireId, damId} = herd[younger];
  return a === b
    ? (1 + kinship(herd, sireId, damId)) / 2
    : (kinship(herd, older, sireId) + kinship(herd, older, damId)) / 2;
}

const lineOf = (herd, id) =>
  id === null
    ? []
    : [
        herd[id],
        ...lineOf(herd, herd[id].sireId),
        ...lineOf(herd, herd[id].damId),
      ];

const lineThrough = (herd, entry) => ({
  entry,
  ancestry: [
    ...new Set([...lineOf(herd, entry.sireId), ...lineOf(herd, entry.damId)]),
  ],
  descendants: herd.filter(
    ({id}) => id !== entry.id && lineOf(herd, id).includes(herd[entry.id]),
  ),
});

test('the inbreeding of any foal is its parents’ kinship, in any order of rows', async () => {
  await fc.assert(
    fc.asyncProperty(anyHerd, fc.nat(), async (herd, draw) => {
      const parent = herd[draw % herd.length];
      const withMate = await foalInbreedingWith([...herd].reverse(), parent.id);
      for (const {id} of herd) {
        assert.ok(
          Math.abs(withMate(id) - kinship(herd, parent.id, id)) < 1e-12,
        );
      }
    }),
    {...seeded, numRuns: 300},
  );
});

test('brother and sister matings follow Wright’s series, for 100 generations', async () => {
  const herd = Array.from({length: 202}, (_, number) => {
    const first = number - (number % 2) - 2;
    return {id: `${number}`, sireId: `${first}`, damId: `${first + 1}`};
  });
  const at = generation => inbreedingOf(herd, herd[generation * 2]);
  assert.deepEqual(
    await Promise.all([0, 1, 2, 3, 4, 5].map(at)),
    [0, 0, 0.25, 0.375, 0.5, 0.59375],
  );
  const last = await at(100);
  assert.ok(last > 0.999999 && last <= 1);
  assert.equal(generationCounter(herd)('200'), 100);
});

test('a link is refused exactly when it would make a cycle', () => {
  fc.assert(
    fc.property(anyHerd, fc.nat(), fc.nat(), (herd, a, b) => {
      const [parent, foal] = [herd[a % herd.length], herd[b % herd.length]];
      const linked = herd.map(horse =>
        horse === foal ? {...horse, sireId: parent.id} : horse,
      );
      const counts = () =>
        linked.map(({id}) => id).map(generationCounter(linked));
      if (
        lineageProblem(parent, lineThrough(herd, {...foal, sireId: parent.id}))
      ) {
        assert.throws(counts, RangeError);
      } else {
        assert.ok(counts()[foal.id] > counts()[parent.id]);
      }
    }),
    seeded,
  );
});

test('generations above and below count towards the limit', () => {
  const [parent, foal] = [
    {id: '1', name: 'Sire'},
    {id: '2', name: 'Foal'},
  ];
  const problemWith = length =>
    lineageProblem(parent, {
      entry: foal,
      ancestry: [parent],
      descendants: Array.from({length}, (_, place) => ({
        id: `${place + 3}`,
        sireId: `${place + 2}`,
      })),
    });
  assert.equal(problemWith(99), null);
  assert.match(problemWith(100), /100 generations/);
});

/** Whether the missing years can be filled in so that every parent is older than its foal. */
function hasPossibleYears(herd) {
  const years = {};
  return herd.every(({id, sireId, damId, birthYear}) => {
    const earliest = Math.max(years[sireId] ?? 0, years[damId] ?? 0) + 1;
    years[id] = birthYear ?? earliest;
    return years[id] >= earliest;
  });
}

test('a new year is refused, or ends links, exactly when the line’s years are impossible', () => {
  const anyMarks = fc.array(fc.nat(5), {minLength: 16, maxLength: 16});
  fc.assert(
    fc.property(
      anyHerd,
      anyMarks,
      fc.nat(),
      fc.nat(17),
      (bare, marks, draw, year) => {
        const herd = bare.map((horse, number) => ({
          ...horse,
          birthYear: marks[number] < 2 ? 2000 + number : null,
          creatorId: marks[number] % 2,
        }));
        const entry = {...herd[draw % herd.length], birthYear: 1999 + year};
        const line = lineThrough(herd, entry);
        const after = herd.map(horse => ({
          ...(horse.id === entry.id ? entry : horse),
        }));
        const isRefused = ['sire', 'dam'].some(role => yearClash(role, line));
        const links = impossibleLinks(line);
        assert.equal(!isRefused && links.length === 0, hasPossibleYears(after));

        for (const {foal, role} of links) {
          after[foal.id][`${role}Id`] = null;
        }
        assert.ok(isRefused || hasPossibleYears(after));
      },
    ),
    {...seeded, numRuns: 500},
  );
});

test('a parent has the right sex and is older, as far as either is known', () => {
  const cause = (role, parent) =>
    parentProblem(role, parent, {birthYear: 2010})?.cause;
  assert.equal(cause('sire', {sex: 'gelding', birthYear: 2009}), undefined);
  assert.equal(cause('dam', {sex: null, birthYear: null}), undefined);
  assert.equal(cause('sire', {sex: 'mare'}), 'sex');
  assert.equal(cause('dam', {sex: 'gelding'}), 'sex');
  assert.equal(cause('dam', {sex: 'mare', birthYear: 2010}), 'birthYear');
});

test('a tree says how complete it is and which ancestors repeat', () => {
  const harrier = {id: 'h', name: 'Harrier'};
  const tree = {
    sire: {id: 's', sire: harrier},
    dam: {id: 'd', dam: {id: 'g', sire: harrier}},
  };
  assert.deepEqual(completeness(tree), {known: 5, possible: 30});
  assert.deepEqual(completeness(tree, 2), {known: 4, possible: 6});
  assert.deepEqual(repeatedAncestors(tree), [
    {...harrier, count: 2, onBothSides: true},
  ]);
});

test('relatives are named by sex', () => {
  assert.equal(
    relationTerm({relation: 'halfSibling', sex: 'gelding'}),
    'halfBrother',
  );
  assert.equal(relationTerm({relation: 'offspring', sex: 'mare'}), 'daughter');
  assert.equal(relationTerm({relation: 'sameSire', sex: 'mare'}), 'sameSire');
});
