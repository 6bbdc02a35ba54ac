import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {noticesOf} from '../../../testing/activity.js';
import {assertRefused} from '../../../testing/expect.js';
import {
  accept,
  handOver,
  offerPath,
  offerTo,
} from '../../../testing/handovers.js';
import {reportProfile} from '../../../testing/moderators.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';
import {MAX_HORSES} from '../../rules.js';

const server = await startTestServer();
after(server.stop);

const picture = await jpeg({width: 64, height: 48});
const thisYear = new Date().getUTCFullYear();

async function sale(fields) {
  const [seller, buyer, other] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const horse = await seller.post('/horses', {
    name: 'Acorn',
    sex: 'stallion',
    photoUrl: (await seller.upload(picture)).url,
    ...fields,
  });
  return {seller, buyer, other, horse, path: `/horses/${horse.id}`};
}

const offering = (seller, {handle}, horse) =>
  seller.request('POST', offerPath(horse), {handle, includeRecords: false});
const accepting = (buyer, horse) =>
  buyer.request('POST', `${offerPath(horse)}/accept`);
const idsIn = async (account, path) =>
  (await account.all(path)).map(({id}) => id);

test('an offer changes nothing; accepting moves the same horse, active again, once', async () => {
  const {seller, buyer, horse, path} = await sale({
    status: 'sold',
    microchipNumber: '985101012345678',
  });
  await offerTo(seller, buyer, horse);
  assert.deepEqual(await seller.get(path), horse);
  const [notice] = await noticesOf(buyer, 'horseOffered');
  assert.deepEqual(
    [notice.horse.name, notice.includeRecords],
    ['Acorn', false],
  );

  const bought = await accept(buyer, horse);
  const {owner, owners} = bought;
  assert.deepEqual(bought, {
    ...horse,
    ownerId: buyer.id,
    owner,
    owners,
    status: 'active',
  });
  assert.deepEqual(await accept(buyer, horse), bought);
  assert.deepEqual(await noticesOf(buyer, 'horseOffered'), []);
  assert.equal((await noticesOf(seller, 'offerAccepted')).length, 1);
  assert.deepEqual(await idsIn(seller, `/users/${seller.id}/horses`), []);
  const [former] = await seller.all(`/users/${seller.id}/former-horses`);
  assert.equal(former.horse.owner.handle, buyer.handle);
  assert.equal(former.horse.microchipNumber, undefined);
  await buyer.patch(path, {name: 'Oak', photoUrl: horse.photoUrl});
});

test('an offer needs a choice, another account, a living horse and no open offer', async () => {
  const {seller, buyer, other, horse, path} = await sale();
  await assertRefused(
    seller.request('POST', offerPath(horse), {handle: buyer.handle}),
    400,
    {field: 'includeRecords'},
  );
  await assertRefused(offering(seller, seller, horse), 400, {field: 'handle'});
  await offerTo(seller, buyer, horse);
  await assertRefused(offering(seller, other, horse), 409);
  await assertRefused(accepting(seller, horse), 404);
  await seller.patch(path, {status: 'deceased'});
  await assertRefused(accepting(buyer, horse), 409, {message: /deceased/});
  await seller.delete(offerPath(horse));
  await assertRefused(offering(seller, buyer, horse), 409, {
    message: /deceased/,
  });
});

test('a withdrawn or lapsed offer can be repeated, and a declined one after 30 days', async () => {
  const {seller, buyer, horse} = await sale();
  await offerTo(seller, buyer, horse);
  await seller.delete(offerPath(horse));
  await assertRefused(accepting(buyer, horse), 404);
  const {id, createdAt, expiresAt} = await offerTo(seller, buyer, horse);
  assert.equal(
    Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / 86_400_000),
    30,
  );
  await server.db.run(
    sql`update horse_offers set expires_at = now() - interval '1 second' where id = ${id}`,
  );
  await assertRefused(accepting(buyer, horse), 404);
  assert.deepEqual(await noticesOf(buyer), []);

  await offerTo(seller, buyer, horse);
  assert.equal((await noticesOf(buyer)).length, 1);
  await buyer.delete(offerPath(horse));
  assert.equal((await noticesOf(seller, 'offerDeclined')).length, 1);
  await assertRefused(offering(seller, buyer, horse), 409, {
    code: 'declined',
    message: /30 days/,
  });
  await server.db.run(
    sql`update declined_requests set declined_at = now() - interval '721 hours' where horse_id = ${horse.id}`,
  );
  await handOver(seller, buyer, horse);
});

test('a block ends an offer for good', async () => {
  const {seller, buyer, horse} = await sale();
  await offerTo(seller, buyer, horse);
  await buyer.put(`/users/${seller.id}/block`);
  await buyer.delete(`/users/${seller.id}/block`);
  await assertRefused(accepting(buyer, horse), 404);
});

test('a buyer at 500 horses is told why, and the offer stands', async () => {
  const {seller, buyer, horse} = await sale();
  const own = await buyer.post('/horses', {name: 'One', sex: 'mare'});
  await server.db.run(sql`
    with entries as (
      insert into pedigree_entries (name, search_name, sex, source, creator_id)
      select 'More', 'more', 'mare', 'user', ${buyer.id} from generate_series(2, ${MAX_HORSES}::int) returning id)
    insert into horses (owner_id, pedigree_id, name, search_name, sex)
    select ${buyer.id}, id, 'More', 'more', 'mare' from entries`);
  await offerTo(seller, buyer, horse);
  await assertRefused(accepting(buyer, horse), 429, {
    code: 'horse_limit',
    message: /500 horses/,
  });
  await buyer.delete(`/horses/${own.id}`);
  await accept(buyer, horse);
  assert.equal(
    (await idsIn(buyer, `/users/${buyer.id}/horses`)).at(-1),
    horse.id,
  );
});

test('a private horse shows its buyer a name and photo, and then nothing to its seller', async () => {
  const {seller, buyer, horse, path} = await sale({private: true});
  const photoFor = async account =>
    (await account.request('GET', horse.photoUrl)).status;
  assert.equal(await photoFor(buyer), 404);
  await offerTo(seller, buyer, horse);
  assert.equal((await noticesOf(buyer))[0].horse.name, 'Acorn');
  assert.equal(await photoFor(buyer), 200);
  await assertRefused(buyer.request('GET', path), 404);
  await accept(buyer, horse);
  assert.equal(await photoFor(seller), 404);
  assert.equal((await noticesOf(seller, 'offerAccepted'))[0].horse, null);
  assert.deepEqual(await seller.all(`/users/${seller.id}/former-horses`), []);
});

test('typed ancestors go unless another of the seller’s horses uses them, and foals stay linked', async () => {
  const {seller, buyer, horse, path} = await sale();
  const type = (name, sex, more) =>
    seller.post('/pedigree', {name, sex, ...more});
  const grandsire = await type('Old Oak', 'stallion');
  const granddam = await type('Old Ash', 'mare');
  const sire = await type('Oak', 'stallion', {
    sireId: grandsire.id,
    damId: granddam.id,
  });
  const dam = await seller.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    damId: granddam.id,
  });
  await seller.patch(path, {sireId: sire.id, damId: dam.pedigreeId});
  await handOver(seller, buyer, horse);

  const ids = [
    horse.pedigreeId,
    sire.id,
    grandsire.id,
    granddam.id,
    dam.pedigreeId,
  ];
  const editableBy = account =>
    Promise.all(
      ids.map(async id => (await account.get(`/pedigree/${id}`)).editable),
    );
  assert.deepEqual(await editableBy(buyer), [true, true, true, false, false]);
  assert.deepEqual(await editableBy(seller), [false, false, false, true, true]);
  assert.deepEqual(await idsIn(seller, `/horses/${dam.id}/relatives`), [
    horse.id,
  ]);
});

test('the seller’s hiding or deletion takes neither the horse, its photo nor its pedigree', async () => {
  const {seller, buyer, horse, path} = await sale();
  const sire = await seller.post('/pedigree', {name: 'Oak', sex: 'stallion'});
  await seller.patch(path, {sireId: sire.id});
  await handOver(seller, buyer, horse);
  await (
    await reportProfile(server, seller)
  )(true);
  await server.anonymous.get(horse.photoUrl);
  await seller.delete('/users/me');
  await server.anonymous.get(horse.photoUrl);
  const tree = await buyer.get(`/pedigree/${horse.pedigreeId}`);
  assert.deepEqual(
    [tree.deleted, tree.sire.deleted, tree.sire.editable],
    [false, false, true],
  );
  assert.deepEqual(
    (await buyer.get(path)).owners.map(({id}) => id),
    [null, buyer.id],
  );
});

test('her posts stay on its page until edited, removed or blocked', async () => {
  const {seller, buyer, other, horse, path} = await sale();
  const horseIds = [horse.id];
  const posts = [];
  for (const text of ['Edited', 'Removed', 'Blocked']) {
    posts.push(await seller.post('/posts', {text, horseIds}));
  }
  await handOver(seller, buyer, horse);
  await buyer.post('/posts', {text: 'Home', horseIds});
  const onPage = async () =>
    (await other.all(`${path}/posts`)).map(({text}) => text);
  assert.deepEqual(await onPage(), ['Home', 'Blocked', 'Removed', 'Edited']);

  const edit = () =>
    seller.request('PATCH', `/posts/${posts[0].id}`, {text: 'Lame', horseIds});
  assert.deepEqual((await edit()).body.horseIds, []);
  await assertRefused(edit(), 403);
  await buyer.delete(`${path}/posts/${posts[1].id}`);
  assert.deepEqual(await onPage(), ['Home', 'Blocked']);
  await other.put(`/users/${seller.id}/block`);
  assert.deepEqual(await onPage(), ['Home']);
  await other.delete(`/users/${seller.id}/block`);
  await seller.put(`/users/${buyer.id}/block`);
  assert.deepEqual(await onPage(), ['Home']);
  assert.equal((await seller.all(`/users/${seller.id}/posts`)).length, 3);
});

test('followers stay and are told; a block with the next buyer ends follows and tags', async () => {
  const {seller, buyer, other, horse, path} = await sale();
  await seller.post('/posts', {text: 'Born', horseIds: [horse.id]});
  await buyer.put(`${path}/follow`);
  await other.put(`${path}/follow`);
  assert.equal((await handOver(seller, buyer, horse)).followerCount, 1);
  const [notice] = await noticesOf(other, 'horseHandedOver');
  assert.deepEqual(
    [notice.actors[0].id, notice.horse.name],
    [buyer.id, 'Acorn'],
  );

  await seller.put(`${path}/follow`);
  await other.put(`/users/${seller.id}/block`);
  await handOver(buyer, other, horse);
  await other.delete(`/users/${seller.id}/block`);
  assert.equal((await other.get(path)).followerCount, 0);
  assert.deepEqual(await other.all(`${path}/posts`), []);
});

test('“Bred by” is claimed before any handover, outlasts each, and can lose its name', async () => {
  const {seller, buyer, other, horse, path} = await sale({
    birthYear: 2020,
    bredByOwner: true,
  });
  assert.equal(horse.bredBy.id, seller.id);
  await handOver(seller, buyer, horse);
  await assertRefused(buyer.request('PATCH', path, {bredByOwner: true}), 409);
  await buyer.patch(path, {bredByOwner: false});
  const {owners, bredBy} = await handOver(buyer, other, horse);
  assert.deepEqual(
    owners.map(({id, fromYear, toYear}) => [id, fromYear, toYear]),
    [
      [seller.id, 2020, thisYear],
      [buyer.id, thisYear, thisYear],
      [other.id, thisYear, null],
    ],
  );
  assert.equal(bredBy.handle, seller.handle);

  const formerOfSeller = () =>
    idsIn(other, `/users/${seller.id}/former-horses`);
  assert.deepEqual(await formerOfSeller(), [horse.id]);
  await seller.patch(`${path}/owners/me`, {nameHidden: true});
  await other.put(`/users/${buyer.id}/block`);
  const shown = await other.get(path);
  assert.deepEqual(
    shown.owners.map(({displayName}) => displayName),
    [null, null, other.displayName],
  );
  assert.equal(shown.bredBy.handle, null);
  assert.deepEqual(await formerOfSeller(), []);
});
