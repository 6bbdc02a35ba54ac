import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {importText} from '../../../testing/studbook.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const addHorse = (owner, name, fields) =>
  owner.post('/horses', {name, sex: 'mare', ...fields});

const STUDBOOK = 'name,sire,dam,sex,year\nClover,Rebel,Sorrel,f,2007';

test('linking to the base brings its parents, and the horse’s foals follow', async () => {
  const [owner, buyer] = [await server.signUp(), await server.signUp()];
  const {ids} = await importText(server, STUDBOOK);
  const mare = await addHorse(owner, 'Clo');
  const ownFoal = await addHorse(owner, 'Kept', {damId: mare.pedigreeId});
  const soldFoal = await addHorse(buyer, 'Sold', {damId: mare.pedigreeId});
  const damIds = () =>
    Promise.all(
      [ownFoal, soldFoal].map(
        async ({id}) => (await owner.get(`/horses/${id}`)).damId,
      ),
    );
  const path = `/horses/${mare.id}`;

  const linked = await owner.patch(path, {
    pedigreeId: ids.Clover,
    sireId: null,
  });
  assert.deepEqual(
    [linked.baseEntry.name, linked.sire.name, linked.dam.name],
    ['Clover', 'Rebel', 'Sorrel'],
  );
  assert.deepEqual(await damIds(), [ids.Clover, ids.Clover]);
  await assertRefused(
    owner.request('GET', `/pedigree/${mare.pedigreeId}`),
    404,
  );

  await owner.patch(path, {...linked, name: 'Clovie'});
  assert.equal((await owner.get(`/pedigree/${ids.Clover}`)).name, 'Clover');
  await assertRefused(owner.request('PATCH', path, {sireId: null}), 400, {
    field: 'sireId',
  });
  await assertRefused(owner.request('PATCH', path, {sex: 'gelding'}), 400, {
    field: 'sex',
  });
  await assertRefused(
    owner.request('PATCH', path, {pedigreeId: null, damId: ownFoal.pedigreeId}),
    400,
    {message: /own ancestor/},
  );

  const unlinked = await owner.patch(path, {pedigreeId: null});
  assert.deepEqual([unlinked.baseEntry, unlinked.sireId], [null, null]);
  assert.deepEqual(await damIds(), [mare.pedigreeId, mare.pedigreeId]);
});

test('a horse links only to a base entry of its sex, which outlives it', async () => {
  const owner = await server.signUp();
  const {ids} = await importText(server, STUDBOOK);
  const typed = await owner.post('/pedigree', {name: 'Typed', sex: 'mare'});
  for (const pedigreeId of [ids.Rebel, typed.id]) {
    await assertRefused(
      owner.request('POST', '/horses', {name: 'Clo', sex: 'mare', pedigreeId}),
      400,
      {field: 'pedigreeId'},
    );
  }
  const {id} = await addHorse(owner, 'Clo', {pedigreeId: ids.Clover});
  await owner.delete(`/horses/${id}`);
  await assertRefused(owner.request('GET', `/horses/${id}`), 404);
  assert.equal((await owner.get(`/pedigree/${ids.Clover}`)).horseId, null);
});

test('a linked horse cannot be born before its parents in the base', async () => {
  const owner = await server.signUp();
  const {ids} = await importText(
    server,
    'name,sire,dam,year\nTern,,,2000\nAuk,Tern,,',
  );
  const linked = {name: 'Auk', sex: 'mare', pedigreeId: ids.Auk};
  const refusal = {field: 'birthYear', message: /Tern was born in 2000/};
  await assertRefused(
    owner.request('POST', '/horses', {...linked, birthYear: 1990}),
    400,
    refusal,
  );
  const {id} = await owner.post('/horses', {...linked, birthYear: 2010});
  await assertRefused(
    owner.request('PATCH', `/horses/${id}`, {birthYear: 2000}),
    400,
    refusal,
  );
});

const NAMESAKES = `id,name,sire,dam,sex,year,breed
1,Wrong,Rebel,Sorrel,f,2007,Fell
2,Also Wrong,Rebel,,f,2008,Dales`;

test('unlinking brings back the owner’s own parents and facts, after any number of links', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const {ids} = await importText(server, NAMESAKES);
  const sire = await owner.post('/pedigree', {name: 'Own', sex: 'stallion'});
  const dam = await addHorse(other, 'Her Dam');
  const mare = await addHorse(owner, 'Clo', {
    birthYear: 2007,
    sireId: sire.id,
    damId: dam.pedigreeId,
  });
  const path = `/horses/${mare.id}`;
  await owner.patch(`/pedigree/${mare.pedigreeId}`, {country: 'IRL'});

  await owner.patch(path, {
    pedigreeId: ids.Wrong,
    registeredName: 'Wrong',
    breed: 'Fell',
  });
  const stranger = await addHorse(other, 'By the base', {damId: ids.Wrong});
  assert.equal((await other.get(path)).unlinked, undefined);
  const found = await owner.all('/pedigree?q=clo');
  assert.ok(found.every(({id}) => id !== mare.pedigreeId));
  await other.delete(`/horses/${dam.id}`);
  await other.put(`/users/${owner.id}/block`);

  const relinked = await owner.patch(path, {pedigreeId: ids['Also Wrong']});
  assert.deepEqual([relinked.registeredName, relinked.breed], [null, null]);
  assert.deepEqual(await owner.patch(path, {pedigreeId: null}), mare);
  const entry = await owner.get(`/pedigree/${mare.pedigreeId}`);
  assert.deepEqual([entry.country, entry.editable], ['IRL', true]);
  assert.equal((await other.get(`/horses/${stranger.id}`)).damId, ids.Wrong);
});

test('what the owner corrected while linked outlasts the link', async () => {
  const owner = await server.signUp();
  const {ids} = await importText(server, NAMESAKES);
  const {id, pedigreeId} = await addHorse(owner, 'Clo', {breed: 'Cob'});
  await owner.patch(`/horses/${id}`, {pedigreeId: ids.Wrong});
  await owner.patch(`/horses/${id}`, {name: 'Clover', breed: 'Connemara'});
  await owner.patch(`/horses/${id}`, {pedigreeId: null});
  const {name, breed} = await owner.get(`/pedigree/${pedigreeId}`);
  assert.deepEqual([name, breed], ['Clover', 'Connemara']);
});

test('a horse that was added linked has no parents once unlinked', async () => {
  const owner = await server.signUp();
  const {ids} = await importText(server, NAMESAKES);
  const {id} = await addHorse(owner, 'Clo', {pedigreeId: ids.Wrong});
  const {sire, dam} = await owner.patch(`/horses/${id}`, {pedigreeId: null});
  assert.deepEqual([sire, dam], [null, null]);
});

test('parents chosen before a new horse was linked return on unlinking', async () => {
  const owner = await server.signUp();
  const {ids} = await importText(server, NAMESAKES);
  const dam = await owner.post('/horses', {name: 'Maple', sex: 'mare'});
  const horse = await addHorse(owner, 'Clo', {
    pedigreeId: ids.Wrong,
    ownParents: {sireId: null, damId: dam.pedigreeId},
  });
  assert.equal(horse.sire.name, 'Rebel');
  const own = await owner.patch(`/horses/${horse.id}`, {pedigreeId: null});
  assert.deepEqual([own.sire, own.dam.name], [null, 'Maple']);
});

test('a horse that was added linked gives back only what it borrowed', async () => {
  const owner = await server.signUp();
  const {ids} = await importText(server, NAMESAKES);
  const factsOf = horse => [horse.registeredName, horse.breed, horse.birthYear];
  const horse = await addHorse(owner, 'Clo', {
    pedigreeId: ids.Wrong,
    registeredName: 'Wrong',
    breed: 'Fell',
    birthYear: 2007,
    borrowed: ['registeredName', 'birthYear'],
  });
  assert.deepEqual(
    [...factsOf(horse), horse.sire.name],
    ['Wrong', 'Fell', 2007, 'Rebel'],
  );
  const unlinked = await owner.patch(`/horses/${horse.id}`, {pedigreeId: null});
  assert.deepEqual(factsOf(unlinked), [null, 'Fell', null]);
});

test('a linked horse’s own entry goes with the horse or its account', async () => {
  const {ids} = await importText(server, NAMESAKES);
  for (const pathOf of [({id}) => `/horses/${id}`, () => '/users/me']) {
    const owner = await server.signUp();
    const horse = await addHorse(owner, 'Clo');
    await owner.patch(`/horses/${horse.id}`, {pedigreeId: ids.Wrong});
    await owner.delete(pathOf(horse));
    assert.equal(
      await server.db.run(
        sql`select from pedigree_entries where id = ${horse.pedigreeId}`,
      ),
      0,
    );
  }
});
