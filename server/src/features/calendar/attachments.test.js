import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {FARRIER, occurrencePath} from '../../../testing/calendar.js';
import {assertRefused} from '../../../testing/expect.js';
import {accept, offerPath} from '../../../testing/handovers.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {share, sharedYard} from '../../../testing/sharers.js';
import {inDays} from '../../../testing/world.js';

const server = await startTestServer();
after(server.stop);

const picture = await jpeg({width: 64, height: 48});
const upload = async who => (await who.upload(picture, 'record')).url;
const statusesOf = (url, ...people) =>
  Promise.all(people.map(async who => (await who.request('GET', url)).status));

async function yardWithVisit() {
  const yard = await sharedYard(server);
  const path = `/horses/${yard.horse.id}`;
  const visit = await yard.owner.post(`${path}/events`, {
    ...FARRIER,
    startAt: inDays(-1),
  });
  const recordOf = async who => (await who.get(`${path}/records`)).items[0];
  const tick = (who, attachmentUrls, key = randomUUID()) =>
    who.request(
      'POST',
      '/ticks',
      {
        ...visit,
        events: [{horseId: visit.horseId, eventId: visit.id}],
        doneAt: visit.startAt,
        attachmentUrls,
      },
      {'Idempotency-Key': key},
    );
  async function add(who) {
    const url = await upload(who);
    assert.equal((await tick(who, [url])).status, 201);
    return url;
  }
  const urlsFor = async who => (await recordOf(who)).attachmentUrls;
  return {...yard, visit, recordOf, urlsFor, tick, add};
}

test('a photo is for the owner and whoever added it', async () => {
  const {owner, sharer, horse, add, urlsFor, calendarFor} =
    await yardWithVisit();
  const other = await server.signUp();
  await share(owner, other, horse);
  const [bill, hoof] = [await add(owner), await add(sharer)];

  assert.deepEqual(
    await statusesOf(bill, owner, sharer, other),
    [200, 404, 404],
  );
  assert.deepEqual(
    await statusesOf(hoof, owner, sharer, other),
    [200, 200, 404],
  );
  assert.equal((await fetch(server.url + bill)).status, 401);
  const {headers} = await owner.request('GET', `${bill}?size=grid`);
  assert.equal(headers.get('cache-control'), 'private, no-store');
  for (const [who, urls] of [
    [owner, [bill, hoof]],
    [sharer, [hoof]],
    [other, []],
  ]) {
    assert.deepEqual(await urlsFor(who), urls);
    const [{exceptions}] = (await calendarFor(who)).events;
    assert.deepEqual(exceptions[0].attachmentUrls ?? [], urls);
  }
});

test('a sharer can remove only their own', async () => {
  const {owner, sharer, add, urlsFor, recordOf} = await yardWithVisit();
  const [first, second, bill] = [
    await add(sharer),
    await add(sharer),
    await add(owner),
  ];
  const path = `/records/${(await recordOf(owner)).id}`;
  const pathOf = url => `${path}/attachments/${url.split('/').at(-1)}`;
  await assertRefused(sharer.request('DELETE', pathOf(bill)), 404);
  await sharer.delete(pathOf(first));
  await owner.patch(path, {attachmentUrls: [bill, second]});
  assert.deepEqual(await urlsFor(owner), [bill, second]);
  await sharer.patch(path, {attachmentUrls: []});
  assert.deepEqual(await urlsFor(owner), [bill]);
  assert.deepEqual(await statusesOf(second, sharer), [404]);
});

test('a record holds six, however often they are sent', async () => {
  const {owner, sharer, tick, urlsFor} = await yardWithVisit();
  const six = await Promise.all(Array.from({length: 6}, () => upload(owner)));
  await tick(owner, six);
  assert.equal((await tick(owner, six)).status, 201);
  const field = 'attachmentUrls';
  const seventh = await upload(sharer);
  await assertRefused(tick(sharer, [seventh]), 409, {field});
  await assertRefused(tick(owner, [...six, seventh]), 400, {field});
  assert.deepEqual(await urlsFor(owner), six);
});

test('only your own upload for a record fits one, and it fits nothing else', async () => {
  const {owner, sharer, horse, visit, tick} = await yardWithVisit();
  const code = 'unknown_upload';
  for (const url of [
    (await owner.upload(picture)).url,
    await upload(sharer),
    'bill.jpg',
  ]) {
    await assertRefused(tick(owner, [url]), 400, {code});
  }
  const url = await upload(owner);
  for (const request of [
    ['POST', '/posts', {text: 'Look', mediaUrls: [url]}],
    ['PATCH', `/horses/${horse.id}`, {photoUrl: url}],
    ['PATCH', '/users/me', {avatarUrl: url}],
  ]) {
    await assertRefused(owner.request(...request), 400, {code});
  }
  const mark = done =>
    owner.request('PATCH', occurrencePath(visit), {
      done,
      attachmentUrls: [url],
    });
  await assertRefused(mark(false), 400, {field: 'attachmentUrls'});
  assert.deepEqual((await mark(true)).body.attachmentUrls, [url]);
});

test('a page keeps 3,072 pixels', async () => {
  const owner = await server.signUp();
  const {width, height} = await owner.upload(
    await jpeg({width: 3000, height: 4000}),
    'record',
  );
  assert.deepEqual([width, height], [2304, 3072]);
});

const ENDINGS = {
  'its record': async ({owner, recordOf}) =>
    owner.delete(`/records/${(await recordOf(owner)).id}`),
  'its tick': ({owner, visit}) =>
    owner.patch(occurrencePath(visit), {done: false}),
  'its horse': ({owner, horse}) => owner.delete(`/horses/${horse.id}`),
  'its horse’s owner': ({owner}) => owner.delete('/users/me'),
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`a photo goes with ${name}`, async () => {
    const yard = await yardWithVisit();
    const url = await yard.add(yard.sharer);
    await end(yard);
    assert.deepEqual(await statusesOf(url, yard.sharer), [404]);
  });
}

test('a photo outlasts its series and the sharer who added it', async () => {
  const {owner, sharer, visit, add, urlsFor} = await yardWithVisit();
  const url = await add(sharer);
  await owner.patch(`/events/${visit.id}`, {title: 'Full set'});
  await owner.delete(`/events/${visit.id}`);
  await sharer.delete('/users/me');
  assert.deepEqual(await urlsFor(owner), [url]);
  assert.deepEqual(await statusesOf(url, owner), [200]);
});

async function offered(choices) {
  const yard = await yardWithVisit();
  const buyer = await server.signUp();
  const urls = [await yard.add(yard.owner), await yard.add(yard.sharer)];
  await yard.owner.post(offerPath(yard.horse), {
    handle: buyer.handle,
    includeRecords: true,
    ...choices,
  });
  assert.deepEqual(await statusesOf(urls[0], buyer), [404]);
  return {...yard, buyer, urls};
}

test('photos stay with the seller’s originals unless they are ticked', async () => {
  const {owner, buyer, horse, urls, urlsFor} = await offered();
  await accept(buyer, horse);
  assert.deepEqual([await urlsFor(owner), await urlsFor(buyer)], [urls, []]);
  assert.deepEqual(await statusesOf(urls[1], owner, buyer), [200, 404]);
});

test('the buyer gets those that were offered and are still there, for good', async () => {
  const {owner, buyer, horse, urls, add, urlsFor, recordOf} = await offered({
    includeAttachments: true,
  });
  const later = await add(owner);
  await owner.patch(`/records/${(await recordOf(owner)).id}`, {
    attachmentUrls: [urls[0], later],
  });
  await accept(buyer, horse);
  await owner.delete('/users/me');
  assert.deepEqual(await urlsFor(buyer), [urls[0]]);
  assert.deepEqual(await statusesOf(urls[0], buyer), [200]);
});
