import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {importText} from '../../../testing/studbook.js';
import {sql} from '../../db/sql.js';
import {generatePedigreeBase} from '../../demo/pedigreeBase.js';

const server = await startTestServer();
after(server.stop);

const typist = user => async (name, sex, fields) =>
  (await user.post('/pedigree', {name, sex, ...fields})).id;
const statusOf = async (user, id) =>
  (await user.request('GET', `/pedigree/${id}`)).status;

async function sireLine(user, length) {
  const ids = [];
  while (ids.length < length) {
    ids.push(
      await typist(user)(`Line ${ids.length}`, 'stallion', {
        sireId: ids.at(-1),
      }),
    );
  }
  return ids;
}

test('the tree shows four generations, and inbreeding counts them all', async () => {
  const [user, visitor] = [await server.signUp(), await server.signUp()];
  const line = await sireLine(user, 6);
  const damId = await typist(user)('Daughter', 'mare', {sireId: line[0]});
  const horse = await user.post('/horses', {
    name: 'Foal',
    sex: 'mare',
    sireId: line[5],
    damId,
  });

  const tree = await user.get(`/pedigree/${horse.pedigreeId}`);
  const oldest = tree.sire.sire.sire.sire;
  assert.deepEqual(
    [oldest.id, oldest.sire, oldest.sireId, tree.dam.dam],
    [line[2], null, line[1], null],
  );
  assert.equal(tree.inbreeding, 0.5 ** 7);
  assert.deepEqual(tree.completeness, {known: 6, possible: 30, generations: 6});
  assert.deepEqual(
    [tree.horseId, tree.sire.editable, tree.sire.generated],
    [horse.id, true, false],
  );
  assert.equal(
    (await visitor.get(`/pedigree/${horse.pedigreeId}`)).sire.editable,
    false,
  );

  await user.patch(`/pedigree/${damId}`, {sireId: line[5]});
  const {inbreeding, repeatedAncestors} = await user.get(
    `/pedigree/${horse.pedigreeId}`,
  );
  assert.equal(inbreeding, 0.25);
  assert.deepEqual(repeatedAncestors[0], {
    id: line[5],
    name: 'Line 5',
    count: 2,
    onBothSides: true,
  });
});

test('a parent of the wrong sex or age is refused at its field', async () => {
  const user = await server.signUp();
  const mare = await typist(user)('Mare', 'mare', {birthYear: 2010});
  const gelding = await typist(user)('Gelding', 'gelding', {birthYear: 2005});
  for (const [field, fields] of [
    ['sireId', {sireId: mare}],
    ['damId', {damId: gelding}],
    ['damId', {damId: mare, birthYear: 2010}],
  ]) {
    for (const path of ['/pedigree', '/horses']) {
      await assertRefused(
        user.request('POST', path, {name: 'Foal', sex: 'mare', ...fields}),
        400,
        {field},
      );
    }
  }
  const foal = await typist(user)('Foal', 'mare', {
    sireId: gelding,
    damId: mare,
  });
  await assertRefused(
    user.request('PATCH', `/pedigree/${foal}`, {birthYear: 2008}),
    400,
    {field: 'birthYear', message: /Mare was born in 2010/},
  );
});

test('a cycle is refused at any depth, and so is a 101st generation', async () => {
  const user = await server.signUp();
  const line = await sireLine(user, 101);
  const giveFounder = sireId =>
    user.request('PATCH', `/pedigree/${line[0]}`, {sireId});
  for (const depth of [0, 1, 100]) {
    await assertRefused(giveFounder(line[depth]), 400, {
      field: 'sireId',
      message: /its own/,
    });
  }
  const tooDeep = {field: 'sireId', message: /100 generations/};
  await assertRefused(
    giveFounder(await typist(user)('Older', 'stallion')),
    400,
    tooDeep,
  );
  await assertRefused(
    user.request('POST', '/horses', {
      name: 'Younger',
      sex: 'mare',
      sireId: line[100],
    }),
    400,
    tooDeep,
  );
});

test('of two edits that would close a cycle together, one is refused', async () => {
  const [ann, ben] = [await server.signUp(), await server.signUp()];
  for (let round = 0; round < 8; round += 1) {
    const [annTop, annFoal] = await sireLine(ann, 2);
    const benTop = await ben.post('/horses', {name: 'Top', sex: 'stallion'});
    const benFoal = await typist(ben)('Foal', 'stallion', {
      sireId: benTop.pedigreeId,
    });
    const answers = await Promise.all([
      ann.request('PATCH', `/pedigree/${annTop}`, {sireId: benFoal}),
      ben.request('PATCH', `/horses/${benTop.id}`, {sireId: annFoal}),
    ]);
    assert.deepEqual(answers.map(({status}) => status).sort(), [200, 400]);
  }
});

test('another account’s link never blocks a correction, but your own does', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const horse = await owner.post('/horses', {
    name: 'Sam',
    sex: 'stallion',
    birthYear: 2000,
  });
  const foalBorn = (user, birthYear) =>
    typist(user)('Foal', 'mare', {birthYear, sireId: horse.pedigreeId});
  const [early, late, own] = [
    await foalBorn(other, 2005),
    await foalBorn(other, 2015),
    await foalBorn(owner, 2015),
  ];
  const sireIds = () =>
    Promise.all(
      [early, late].map(
        async id => (await other.get(`/pedigree/${id}`)).sireId,
      ),
    );

  await owner.patch(`/horses/${horse.id}`, {birthYear: 2005, sex: 'gelding'});
  await assertRefused(
    owner.request('PATCH', `/horses/${horse.id}`, {sex: 'mare'}),
    400,
    {field: 'sex', message: /sire of Foal/},
  );
  assert.deepEqual(await sireIds(), [null, horse.pedigreeId]);

  await owner.delete(`/pedigree/${own}`);
  await owner.patch(`/pedigree/${horse.pedigreeId}`, {
    sex: 'mare',
    name: 'Samantha',
  });
  assert.deepEqual(await sireIds(), [null, null]);
  const {name, sex} = await owner.get(`/horses/${horse.id}`);
  assert.deepEqual([name, sex], ['Samantha', 'mare']);
});

test('an entry outlives its horse and account only while a descendant uses it', async () => {
  const [breeder, buyer] = [await server.signUp(), await server.signUp()];
  const granddam = await typist(breeder)('Granddam', 'mare');
  const unused = await typist(breeder)('Unused', 'mare');
  const dam = await breeder.post('/horses', {
    name: 'Dam',
    sex: 'mare',
    damId: granddam,
  });
  const stablemate = await breeder.post('/horses', {
    name: 'Stablemate',
    sex: 'mare',
  });
  const foal = await buyer.post('/horses', {
    name: 'Foal',
    sex: 'mare',
    damId: dam.pedigreeId,
  });
  const statuses = () =>
    Promise.all(
      [dam.pedigreeId, granddam, unused, stablemate.pedigreeId].map(id =>
        statusOf(buyer, id),
      ),
    );

  await assertRefused(
    breeder.request('DELETE', `/pedigree/${dam.pedigreeId}`),
    409,
  );
  await breeder.delete(`/horses/${dam.id}`);
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
  const kept = `/pedigree/${dam.pedigreeId}`;
  assert.deepEqual(
    [(await breeder.get(kept)).deleted, (await buyer.get(kept)).deleted],
    [true, false],
  );
  await assertRefused(breeder.request('DELETE', kept), 409, {
    message: /already deleted/,
  });
  await breeder.delete('/users/me');
  assert.deepEqual(await statuses(), [200, 200, 404, 404]);
  await assertRefused(buyer.request('GET', `/horses/${stablemate.id}`), 404);
  await buyer.patch(`/horses/${foal.id}`, {damId: null});
  assert.deepEqual(await statuses(), [404, 404, 404, 404]);
});

test('an account types 20,000 entries, beside those of its horses', async () => {
  const user = await server.signUp();
  await user.post('/horses', {name: 'Own', sex: 'mare'});
  await server.db.run(sql`
    insert into pedigree_entries (name, search_name, sex, source, creator_id)
    select 'x', 'x', 'mare', 'user', ${user.id} from generate_series(1, 19999)`);
  const answers = await Promise.all(
    [1, 2, 3].map(() =>
      user.request('POST', '/pedigree', {name: 'Last', sex: 'mare'}),
    ),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [201, 429, 429]);
  await user.post('/horses', {name: 'Still room', sex: 'mare'});
});

test('search forgives case, accents, apostrophes and one typo', async () => {
  const user = await server.signUp();
  const {ids} = await importText(
    server,
    `id,name,sire,dam,year,sex,country
    1,Northern Dancer,,,,m,
    2,Northern Dancer,5,,1961,m,CAN
    3,Sadler's Wells,2,,1981,m,USA
    4,Sóley frá Vík,,,,f,
    5,Nearctic,,,1954,m,
    6,Northern Dancers Girl,2,,1970,f,
    7,Nea,,,,g,
    8,Белый Квадрат,,,,g,`,
  );
  const search = (q, filter = '') =>
    user.all(`/pedigree?q=${encodeURIComponent(q)}${filter}`);
  for (const [name, spellings] of Object.entries({
    "Sadler's Wells": [
      'sadlers',
      'SADLER’S WELLS',
      'wells',
      'sadlres wells',
      'sadler wells',
      'xadlers w',
      'saddlers',
      'wlels',
      'bells',
    ],
    'Sóley frá Vík': ['soley fra', 'vik', 'vi', 'sloey'],
    'Northern Dancer': ['dancr', 'dnacer', 'damcer'],
    'Northern Dancers Girl': ['dnacers girl', 'dancres girl', 'dancersgirl'],
    Nea: ['nea'],
    'Белый Квадрат': ['квад', 'квадрт', 'квабрат', 'бемый'],
  })) {
    for (const spelling of spellings) {
      assert.equal((await search(spelling))[0]?.name, name, spelling);
    }
  }
  assert.deepEqual(
    (await search('northern dancer')).map(({birthYear, country, sireName}) => [
      birthYear,
      country,
      sireName,
    ]),
    [
      [1961, 'CAN', 'Nearctic'],
      [null, null, null],
      [1970, null, 'Northern Dancer'],
    ],
  );
  assert.equal((await search('northern', '&sex=mare')).length, 1);
  assert.equal((await search('nea', '&sex=male')).length, 2);
  assert.deepEqual(await search('%_\\'), []);
  await assertRefused(
    user.request('GET', `/pedigree?q=${'a'.repeat(101)}`),
    400,
    {field: 'q'},
  );
  await assertRefused(
    user.request('PATCH', `/pedigree/${ids.Nea}`, {name: 'Mine'}),
    403,
  );
});

test('search covers everyone’s horses, but only your own typed entries', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  await other.post('/horses', {
    name: 'Quillon',
    registeredName: 'Ardbeg Star',
    sex: 'mare',
  });
  await typist(other)('Quillon Theirs', 'mare');
  for (let number = 0; number < 25; number += 1) {
    await typist(user)('Quillon Mine', 'mare');
  }
  const found = await user.all('/pedigree?q=quillon');
  assert.equal(new Set(found.map(({id}) => id)).size, 26);
  assert.deepEqual(
    new Set(found.map(({name}) => name)),
    new Set(['Quillon Mine', 'Ardbeg Star']),
  );

  await importText(server, 'name,sire,dam\nQuillon Prince,,');
  const inBase = await user.get('/pedigree?q=quillon&source=base');
  assert.deepEqual(
    inBase.items.map(({name}) => name),
    ['Quillon Prince'],
  );
});

test('the generated base is marked, possible, and made once', async () => {
  await generatePedigreeBase(server.db, 2480);
  await generatePedigreeBase(server.db, 2480);
  const {count, impossible, id} = await server.db.one(sql`
    select count(*)::int, max(e.id) filter (where e.sire_id is not null) as id,
      count(*) filter (where sire.sex <> 'stallion' or dam.sex <> 'mare'
        or e.birth_year - greatest(sire.birth_year, dam.birth_year) < 4)::int as impossible
    from pedigree_entries e
    left join pedigree_entries sire on sire.id = e.sire_id
    left join pedigree_entries dam on dam.id = e.dam_id
    where e.generated`);
  assert.deepEqual([count, impossible], [2480, 0]);
  const tree = await (await server.signUp()).get(`/pedigree/${id}`);
  assert.deepEqual(
    [tree.source, tree.generated, tree.sire.generated],
    ['base', true, true],
  );
});
