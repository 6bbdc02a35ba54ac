import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../../testing/server.js';
import {share, sharedYard} from '../../../testing/sharers.js';
import {inDays} from '../../../testing/world.js';

const server = await startTestServer();
after(server.stop);

const TRIM = {
  kind: 'farrier',
  title: 'Trim',
  startAt: inDays(-2),
  durationMin: 30,
};

async function yard() {
  const made = await sharedYard(server);
  const add = (who, fields) =>
    who.post(`/horses/${made.horse.id}/events`, {...TRIM, ...fields});
  const another = (who, name) => who.post('/horses', {name, sex: 'gelding'});
  return {...made, add, another};
}

const pathOf = ({id, scheduledAt}) =>
  `/events/${id}/occurrences/${scheduledAt}`;
const refused = async (who, ...request) =>
  assert.equal(
    (await who.request(...request)).status,
    403,
    JSON.stringify(request),
  );
const recordsOf = (who, horse) => who.all(`/horses/${horse.id}/records`);

test('a sharer ticks the owner’s visit and takes that back, but never moves or skips it', async () => {
  const {owner, sharer, horse, add} = await yard();
  const path = pathOf(await add(owner, {repeatWeeks: 6}));
  for (const changes of [
    {skipped: true},
    {startAt: inDays(1)},
    {notes: 'Mine'},
  ]) {
    await refused(sharer, 'PATCH', path, changes);
  }
  const {undo, addedById, madeById} = await sharer.patch(path, {
    done: true,
    startAt: inDays(-1),
    notes: 'Stood well',
  });
  assert.deepEqual([addedById, madeById], [owner.id, sharer.id]);
  assert.equal((await recordsOf(owner, horse))[0].madeBy.handle, sharer.handle);

  await refused(sharer, 'PATCH', path, {done: false, startAt: inDays(3)});
  await refused(sharer, 'PATCH', path, {skipped: true});
  const open = await sharer.patch(path, undo[0].changes);
  assert.deepEqual(
    [open.done, open.startAt, open.notes],
    [false, TRIM.startAt, ''],
  );
});

test('a sharer can undo her tick of a skipped visit', async () => {
  const {owner, sharer, add} = await yard();
  const path = pathOf(await add(owner));
  await owner.patch(path, {skipped: true});
  const {undo} = await sharer.patch(path, {done: true});
  const {done, skipped} = await sharer.patch(path, undo[0].changes);
  assert.deepEqual([done, skipped], [false, true]);
});

test('another’s record is out of a sharer’s reach, even on her own event', async () => {
  const {owner, sharer, horse, add} = await yard();
  const event = await add(sharer);
  const {recordId} = await owner.patch(pathOf(event), {done: true});
  const before = await recordsOf(owner, horse);

  await refused(sharer, 'PATCH', pathOf(event), {done: false});
  await refused(sharer, 'PATCH', pathOf(event), {notes: 'Mine'});
  await refused(sharer, 'PATCH', `/events/${event.id}`, {title: 'Mine'});
  await refused(sharer, 'PATCH', `/events/${event.id}`, {done: false});
  await refused(sharer, 'DELETE', `/events/${event.id}`);
  await refused(sharer, 'DELETE', `/records/${recordId}`);
  await sharer.patch(pathOf(event), {done: true});
  assert.deepEqual(await recordsOf(owner, horse), before);
});

test('deleting her record leaves the owner’s event as it was planned', async () => {
  const {owner, sharer, add, calendarFor} = await yard();
  const path = pathOf(await add(owner));
  await owner.patch(path, {startAt: inDays(-1), notes: 'Check the near fore'});
  const {events} = await calendarFor(owner);
  const {recordId} = await sharer.patch(path, {done: true});
  await sharer.delete(`/records/${recordId}`);
  assert.deepEqual((await calendarFor(owner)).events, events);
});

test('the owner changes what a sharer made, and it is still the sharer’s', async () => {
  const {owner, sharer, add} = await yard();
  const {id, recordId} = await add(sharer, {done: true, repeatWeeks: 2});
  assert.equal(
    (await owner.patch(`/records/${recordId}`, {notes: 'Checked'})).madeBy.id,
    sharer.id,
  );
  await owner.patch(`/events/${id}`, {title: 'Shoes'});
  await sharer.delete(`/events/${id}`);
  await sharer.delete(`/records/${recordId}`);
});

test('a visit’s companions and allHorses cover only the horses that one keeps', async () => {
  const {owner, sharer, horse, add, another, calendarFor} = await yard();
  const [shared, unshared] = [
    await another(owner, 'Pip'),
    await another(owner, 'Fudge'),
  ];
  const visit = await add(owner, {withHorseIds: [shared.id, unshared.id]});
  const alone = await calendarFor(sharer);
  assert.deepEqual(alone.events[0].withHorseIds, []);

  await share(owner, sharer, shared);
  assert.ok((await calendarFor(sharer)).revision > alone.revision);
  const {withHorseIds, undo} = await sharer.patch(pathOf(visit), {
    done: true,
    allHorses: true,
  });
  assert.deepEqual(withHorseIds, [shared.id]);
  assert.deepEqual(
    undo.map(({horseId}) => horseId),
    [horse.id, shared.id],
  );
  assert.deepEqual(await recordsOf(owner, unshared), []);

  const [{id}] = (await calendarFor(owner, unshared)).events;
  const named = await sharer.request('PATCH', pathOf({...visit, id}), {
    done: true,
    allHorses: true,
  });
  assert.equal(named.status, 404);
  const joined = await sharer.request('POST', `/horses/${horse.id}/events`, {
    ...TRIM,
    withHorseIds: [unshared.id],
  });
  assert.equal(joined.status, 400);
});

test('the owner neither sees nor reaches the sharer’s own horse in a visit', async () => {
  const {owner, sharer, add, another, calendarFor} = await yard();
  const own = await another(sharer, 'Dash');
  const {id} = await add(sharer, {withHorseIds: [own.id]});
  assert.deepEqual((await calendarFor(owner)).events[0].withHorseIds, []);

  const before = await calendarFor(sharer, own);
  await owner.delete(`/events/${id}?allHorses=true`);
  const {revision, events} = await calendarFor(sharer, own);
  assert.deepEqual(events, [{...before.events[0], withHorseIds: []}]);
  assert.ok(revision > before.revision);
});
