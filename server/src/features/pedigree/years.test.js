import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {importText} from '../../../testing/studbook.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const typeMare = async (user, name, fields) =>
  (await user.post('/pedigree', {name, sex: 'mare', ...fields})).id;
const edit = (user, id, changes) =>
  user.request('PATCH', `/pedigree/${id}`, changes);
const damOf = async (user, id) => (await user.get(`/pedigree/${id}`)).damId;

test('years are checked through generations that have none, whichever end changes', async () => {
  const user = await server.signUp();
  const young = await typeMare(user, 'Young', {birthYear: 2021});
  const top = await typeMare(user, 'Top', {birthYear: 2000});
  const granddam = await typeMare(user, 'Granddam', {damId: top});
  const dam = await typeMare(user, 'Dam', {damId: granddam});
  const horse = await user.post('/horses', {
    name: 'Juniper',
    sex: 'mare',
    birthYear: 2014,
    damId: dam,
  });

  await assertRefused(edit(user, granddam, {damId: young}), 400, {
    field: 'damId',
    message: /Young was born in 2021 and Juniper in 2014/,
  });
  await assertRefused(edit(user, top, {birthYear: 2012}), 400, {
    field: 'birthYear',
    message: /Top was born in 2012 and Juniper in 2014/,
  });
  await assertRefused(edit(user, horse.pedigreeId, {birthYear: 2002}), 400, {
    field: 'birthYear',
    message: /Top was born in 2000 and Juniper in 2002/,
  });
  await assertRefused(
    user.request('POST', '/horses', {
      name: 'Early',
      sex: 'mare',
      birthYear: 1999,
      damId: dam,
    }),
    400,
    {field: 'damId'},
  );
  assert.equal((await edit(user, top, {birthYear: 2011})).status, 200);
});

test('another account’s line never blocks a change: the link into it ends', async () => {
  const [owner, buyer, typist] = await Promise.all(
    [1, 2, 3].map(() => server.signUp()),
  );
  const mare = await typeMare(owner, 'Mare');
  const bought = await typeMare(buyer, 'Bought', {damId: mare});
  const undated = await typeMare(typist, 'Undated', {damId: bought});
  const early = await typeMare(typist, 'Early', {
    damId: undated,
    birthYear: 1900,
  });

  await owner.patch(`/pedigree/${mare}`, {
    damId: await typeMare(owner, 'Dam', {birthYear: 2000}),
  });
  assert.deepEqual(
    await Promise.all([bought, undated, early].map(id => damOf(owner, id))),
    [mare, null, undated],
  );
});

test('a line that was stored with impossible years still takes other edits', async () => {
  const user = await server.signUp();
  const top = await typeMare(user, 'Top');
  const dam = await typeMare(user, 'Dam', {damId: top});
  const foal = await typeMare(user, 'Foal', {damId: dam, birthYear: 2014});
  await server.db.run(
    sql`update pedigree_entries set birth_year = 2021 where id = ${top}`,
  );
  const sireId = await typeMare(user, 'Sire', {sex: 'stallion'});
  for (const id of [top, dam, foal]) {
    assert.equal((await edit(user, id, {sireId})).status, 200);
  }
});

test('a link to the base is checked along the base’s line and the horse’s', async () => {
  const user = await server.signUp();
  const {ids} = await importText(
    server,
    'name,sire,dam,year\nTern,,,2000\nSkua,Tern,,\nAuk,Skua,,',
  );
  const linked = {name: 'Auk', sex: 'mare', pedigreeId: ids.Auk};
  await assertRefused(
    user.request('POST', '/horses', {...linked, birthYear: 1990}),
    400,
    {
      field: 'birthYear',
      message: /Tern was born in 2000 and Auk in 1990/,
    },
  );
  const horse = await user.post('/horses', {name: 'Auk', sex: 'mare'});
  await typeMare(user, 'Chick', {damId: horse.pedigreeId, birthYear: 1995});
  await assertRefused(
    user.request('PATCH', `/horses/${horse.id}`, linked),
    400,
    {
      field: 'pedigreeId',
      message: /Tern was born in 2000 and Chick in 1995/,
    },
  );
});

test('no refusal depends on the year of another account’s private horse', async () => {
  const [breeder, buyer] = [await server.signUp(), await server.signUp()];
  const addMare = (user, name, fields) =>
    user.post('/horses', {name, sex: 'mare', ...fields});
  const mare = await addMare(breeder, 'Acorn', {birthYear: 2011});
  const foal = await addMare(buyer, 'Sapling', {damId: mare.pedigreeId});
  const grandfoal = await addMare(buyer, 'Twig', {damId: foal.pedigreeId});
  const setYear = (user, {id}, birthYear) =>
    user.request('PATCH', `/horses/${id}`, {birthYear});
  await assertRefused(setYear(buyer, grandfoal, 2005), 400);

  await breeder.patch(`/horses/${mare.id}`, {private: true});
  assert.equal((await setYear(buyer, grandfoal, 2005)).status, 200);
  assert.equal((await setYear(buyer, foal, 2001)).status, 200);
  assert.equal(await damOf(buyer, foal.pedigreeId), mare.pedigreeId);

  const dam = await addMare(breeder, 'Hazel');
  await addMare(buyer, 'Secret', {
    damId: dam.pedigreeId,
    birthYear: 2011,
    private: true,
  });
  assert.equal((await setYear(breeder, dam, 2020)).status, 200);
});
