import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {accept, offerPath} from '../../../testing/handovers.js';
import {startTestServer} from '../../../testing/server.js';
import {sharedYard} from '../../../testing/sharers.js';
import {BLANK_CARE_CARD} from '../../rules.js';

const server = await startTestServer();
after(server.stop);

const VET = {role: 'Vet', name: 'Ann Hale', phone: '01632 960123'};
const CARD = {
  feed: 'Soaked hay\nBalancer, 500 g',
  medication: 'None',
  warnings: 'Allergic to penicillin',
  contacts: [VET],
};

async function withCard() {
  const yard = await sharedYard(server);
  const path = `/horses/${yard.horse.id}/care-card`;
  assert.deepEqual(await yard.owner.get(path), BLANK_CARE_CARD);
  assert.deepEqual(await yard.owner.put(path, CARD), CARD);
  return {...yard, path};
}

test('a sharer reads the card until the share ends', async () => {
  const {owner, sharer, horse, path} = await withCard();
  assert.deepEqual(await sharer.get(path), CARD);
  assert.deepEqual(await sharer.all('/care-cards'), [
    {horseId: horse.id, ...CARD},
  ]);
  await owner.delete(`/horses/${horse.id}/sharers/${sharer.id}`);
  await assertRefused(sharer.request('GET', path), 403);
  assert.deepEqual(await sharer.all('/care-cards'), []);
});

test('a refused card changes nothing, and an emptied one goes', async () => {
  const {owner, path} = await withCard();
  for (const [changes, field] of [
    [{contacts: Array(7).fill(VET)}, 'contacts'],
    [{contacts: [{...VET, phone: 'ask Ann'}]}, 'contacts'],
    [{contacts: [null]}, 'contacts'],
    [{feed: 'x'.repeat(2001)}, 'feed'],
  ]) {
    await assertRefused(
      owner.request('PUT', path, {...CARD, ...changes}),
      400,
      {field},
    );
  }
  assert.deepEqual(await owner.get(path), CARD);
  await owner.put(path, {feed: ' ', warnings: null});
  assert.deepEqual(await owner.all('/care-cards'), []);
});

for (const [choices, expected] of [
  [{includeRecords: false, includeContacts: true}, BLANK_CARE_CARD],
  [{includeRecords: true}, {...CARD, contacts: []}],
  [{includeRecords: true, includeContacts: true}, CARD],
]) {
  test(`a handover with ${JSON.stringify(choices)}`, async () => {
    const {owner, horse, path} = await withCard();
    const buyer = await server.signUp();
    assert.deepEqual(
      (await owner.get(offerPath(horse))).available.careCard,
      CARD,
    );
    await owner.post(offerPath(horse), {handle: buyer.handle, ...choices});
    await owner.put(path, {...CARD, medication: 'Written after the offer'});
    await accept(buyer, horse);
    assert.deepEqual(await buyer.get(path), expected);
    await assertRefused(owner.request('GET', path), 403);
    const {items} = await owner.get(`/horses/${horse.id}/records?planned=true`);
    for (const words of [
      'Written after the offer',
      CARD.feed,
      CARD.contacts[0].phone,
    ]) {
      assert.ok(items[0].notes.includes(words), words);
    }
  });
}

test('of two edits of one card, the second is refused and the first can be sent again', async () => {
  const {owner, path} = await withCard();
  const edits = ['Bute', 'Danilon'].map(medication => ({...CARD, medication}));
  const send = card => owner.request('PUT', path, {...card, basedOn: CARD});
  const statuses = (await Promise.all(edits.map(send))).map(
    each => each.status,
  );
  assert.deepEqual(statuses.toSorted(), [200, 409]);
  const first = edits[statuses.indexOf(200)];
  assert.deepEqual(await owner.get(path), first);
  assert.equal((await send(first)).status, 200);
});
