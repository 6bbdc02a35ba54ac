import assert from 'node:assert/strict';
import {after, before, beforeEach, test} from 'node:test';
import {
  addToBase,
  ask,
  startChat,
  yearsAgo,
} from '../../../testing/advisers.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

// Every ranking reads the whole base.
beforeEach(() => server.db.run(sql`truncate pedigree_entries cascade`));

const add = (name, fields) => addToBase(server.db, name, fields);
const addMare = (name, fields) => add(name, {sex: 'mare', ...fields});
const names = entries => entries.map(({name}) => name);

async function replyFor(fields, signedUp) {
  const owner = signedUp ?? (await server.signUp());
  const mare = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    ...fields,
  });
  return (
    await ask(
      owner,
      await startChat(owner, 'breeding', mare),
      'Which stallion?',
    )
  ).reply;
}

/** The descendant of `ancestor`, this many generations down his male line. */
async function descendant(ancestor, generations, name, fields) {
  const sire =
    generations > 1
      ? await descendant(ancestor, generations - 1, `Sire of ${name}`)
      : ancestor;
  return add(name, {sire, ...fields});
}

test('close kin are left out, and other sharers flagged by name', async () => {
  const tooFar = await add('Four back');
  const great = await add('Great-grandsire', {sire: tooFar});
  const grand = await add('Grandsire', {sire: great});
  const sire = await add('Sire', {sire: grand, age: 22});
  const mare = await addMare('Maple', {sire, age: 15});
  const son = await add('Son', {dam: mare, age: 10});
  await add('Grandson', {sire: son, age: 4});
  await add('Brother', {sire, age: 8});
  await add('Uncle', {sire: grand, age: 8});
  await descendant(grand, 2, 'Cousin', {age: 8});
  await descendant(great, 3, 'Second cousin', {age: 8});
  await descendant(great, 4, 'Distant', {age: 8});

  const {stallions} = await replyFor({pedigreeId: mare.id});
  assert.deepEqual(
    stallions.map(each => [
      each.name,
      each.flagged,
      names(each.sharedAncestors),
      each.foalInbreeding,
    ]),
    [
      ['Distant', false, [], 1 / 2 ** 8],
      ['Second cousin', true, ['Great-grandsire'], 1 / 2 ** 7],
      ['Cousin', true, ['Grandsire', 'Great-grandsire'], 1 / 2 ** 5],
    ],
  );
});

test('the order is breed, then no flag, then completeness, then inbreeding', async () => {
  const breed = 'Connemara';
  const root = await add('Root');
  const sire = await descendant(root, 2, 'Sire');
  const stranger = await add('Stranger');
  await descendant(stranger, 3, 'Other breed', {age: 8, breed: 'Shire'});
  await descendant(root, 3, 'Flagged', {age: 8, breed});
  await add('Gaps', {age: 8, breed});
  await descendant(root, 4, 'Slightly inbred', {age: 8, breed});
  await descendant(stranger, 3, 'Outcross', {age: 8, breed: 'connemara'});
  await add('Sixth', {age: 8});

  const {stallions, text} = await replyFor({breed, sireId: sire.id});
  assert.deepEqual(names(stallions), [
    'Outcross',
    'Slightly inbred',
    'Gaps',
    'Flagged',
    'Other breed',
  ]);
  assert.ok(stallions[0].reasons.includes('3 of 14 ancestors known'));
  assert.match(stallions[0].reasons.at(-1), /Your mare has 3 of 14/);
  assert.match(text, /does not say whether a stallion is alive/);

  // In a base that looks large, ancestors are walked rather than scanned.
  await server.db.run(
    sql`alter table pedigree_entries alter id restart with 100000`,
  );
  assert.deepEqual(
    (await replyFor({breed, sireId: sire.id})).stallions,
    stallions,
  );
});

test('a breed is the same under any of its names', async () => {
  const sire = await add('Sire');
  await add('Shire', {age: 8, sire, breed: 'Shire'});
  await add('In full', {age: 8, breed: 'THOROUGHBRED'});
  await add('Abbreviated', {age: 8, breed: 'xx'});
  const {stallions} = await replyFor({breed: 'TB'});
  assert.equal(stallions.at(-1).name, 'Shire');
  assert.equal(stallions[1].reasons[0], 'The same breed as your mare');
});

test('candidates are base stallions of 3 to 25, never generated beside imported', async () => {
  await add('Colt', {age: 2});
  await add('Old', {age: 26});
  await add('Ageless', {birthYear: null});
  await add('Gelding', {age: 8, sex: 'gelding'});
  await add('Typed', {age: 8, source: 'user'});
  const empty = await replyFor();
  assert.deepEqual(empty.stallions, []);
  assert.match(empty.text, /holds no stallion/);

  await add('Made up', {age: 8, generated: true});
  assert.ok((await replyFor()).stallions[0].generated);

  await add('Youngest', {age: 3});
  await add('Oldest', {age: 25});
  assert.deepEqual(names((await replyFor()).stallions).sort(), [
    'Oldest',
    'Youngest',
  ]);
  assert.equal((await replyFor({sex: 'gelding'})).stallions, undefined);
});

test('among many that tie, the few outcrosses are found', async () => {
  const root = await add('Root');
  const [related, outside] = [
    await descendant(root, 3, 'Related'),
    await descendant(await add('Other root'), 3, 'Outside'),
  ];
  await Promise.all(
    Array.from({length: 120}, (_, index) =>
      index < 5
        ? add('Outcross', {age: 8, sire: outside})
        : add('Linebred', {age: 8, sire: related}),
    ),
  );
  const {stallions} = await replyFor({
    sireId: (await descendant(root, 3, 'Sire')).id,
  });
  assert.deepEqual(names(stallions), Array(5).fill('Outcross'));
});

test('a namesake of a typed ancestor flags his line, unless a year contradicts it', async () => {
  const grandsire = await add('Grandsire');
  const sire = await add('Bold Harrier', {sire: grandsire, age: 20});
  await add('Brother', {sire, dam: await addMare('Hazel'), age: 8});
  await add('Uncle', {sire: grandsire, age: 8});
  await add('Too late', {dam: await addMare('Hazel', {age: 9}), age: 4});
  await add('Wrong year', {sire: await add('Bold Harrier'), age: 8});

  const owner = await server.signUp();
  const type = fields => owner.post('/pedigree', fields);
  const typedSire = await type({
    name: 'BOLD HARRIER (IRE)',
    sex: 'stallion',
    birthYear: yearsAgo(20),
  });
  const typedDam = await type({name: 'Hazel', sex: 'mare'});
  const {stallions} = await replyFor(
    {birthYear: yearsAgo(10), sireId: typedSire.id, damId: typedDam.id},
    owner,
  );
  assert.deepEqual(
    Object.fromEntries(
      stallions.map(each => [
        each.name,
        [each.flagged, ...names(each.sharedAncestors)],
      ]),
    ),
    {
      'Too late': [false],
      'Wrong year': [false],
      Brother: [true, 'Grandsire', 'Bold Harrier', 'Hazel'],
      'Bold Harrier': [true, 'Grandsire', 'Bold Harrier'],
      Uncle: [true, 'Grandsire'],
    },
  );
  assert.ok(stallions.every(each => each.inbreedingKnown !== each.flagged));
});

test('inbreeding is unknown for a mare without parents, and a filly gets no ranking', async () => {
  await add('Harrier', {sire: await add('Sire'), age: 8});
  const [{foalInbreeding, inbreedingKnown}] = (await replyFor()).stallions;
  assert.deepEqual([foalInbreeding, inbreedingKnown], [0, false]);

  const {stallions, text} = await replyFor({birthYear: yearsAgo(2)});
  assert.equal(stallions, undefined);
  assert.match(text, /under three, too young to breed/);
});

test('among thousands that tie, the best are found wherever they stand', async () => {
  const withFullPedigree = async (name, sex, generations) =>
    add(name, {
      sex,
      ...(generations > 0 && {
        sire: await withFullPedigree(name, 'stallion', generations - 1),
        dam: await withFullPedigree(name, 'mare', generations - 1),
      }),
    });
  const dam = await withFullPedigree('Dam', 'mare', 2);
  const addSons = (count, name, sire) =>
    server.db.run(sql`
      insert into pedigree_entries (name, search_name, sex, source, birth_year, sire_id, dam_id)
      select ${name}, '', 'stallion', 'base', ${yearsAgo(8)}, ${sire.id}, ${dam.id}
      from generate_series(1, ${count}::int)`);
  const sire = await withFullPedigree('Sire', 'stallion', 2);
  await addSons(2100, 'Gaps', await add('No parents'));
  for (const count of [5, 4000]) {
    await addSons(count, 'Complete', sire);
    assert.deepEqual(
      names((await replyFor()).stallions),
      Array(5).fill('Complete'),
    );
  }
});
