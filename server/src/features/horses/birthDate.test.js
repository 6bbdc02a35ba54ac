import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {sharedYard} from '../../../testing/sharers.js';
import {inDays} from '../../../testing/world.js';

const server = await startTestServer();
after(server.stop);

const birthOf = horse => [horse.birthDate, horse.birthMonth, horse.birthYear];
const MAY = ['2020-05-14', 5, 2020];

async function bornInMay() {
  const yard = await sharedYard(server);
  const path = `/horses/${yard.horse.id}`;
  const change = async body => birthOf(await yard.owner.patch(path, body));
  assert.deepEqual(await change({birthDate: MAY[0], birthYear: 2001}), MAY);
  return {...yard, path, change};
}

test('only the owner and sharers read the day', async () => {
  const {owner, sharer, path} = await bornInMay();
  const stranger = await server.signUp();
  assert.deepEqual(birthOf(await sharer.get(path)), MAY);
  assert.deepEqual(birthOf(await stranger.get(path)), [undefined, 5, 2020]);
  const {items} = await stranger.get(`/users/${owner.id}/horses`);
  assert.equal('birthDate' in items[0], false);
});

test('the date and the year never disagree', async () => {
  const {owner, horse, path, change} = await bornInMay();
  assert.deepEqual(await change({name: 'May', birthYear: 2020}), MAY);
  assert.deepEqual(await change({birthDate: null}), [null, null, 2020]);
  await change({birthDate: MAY[0]});
  assert.deepEqual(await change({birthYear: null}), [null, null, null]);
  await change({birthDate: MAY[0]});
  await owner.patch(`/pedigree/${horse.pedigreeId}`, {birthYear: 2019});
  assert.deepEqual(birthOf(await owner.get(path)), [null, null, 2019]);
});

test('a date is real, not in the future, and after its dam’s', async () => {
  const {owner, horse} = await bornInMay();
  const foal = {name: 'Pip', sex: 'mare', damId: horse.pedigreeId};
  const add = birthDate =>
    owner.request('POST', '/horses', {...foal, birthDate});
  for (const date of [
    inDays(2).slice(0, 10),
    '2023-02-29',
    '14/5/2023',
    2023,
  ]) {
    await assertRefused(add(date), 400, {field: 'birthDate'});
  }
  await assertRefused(add('2019-05-01'), 400, {message: /born in 2020/});
  assert.deepEqual(birthOf((await add('2024-02-29')).body), [
    '2024-02-29',
    2,
    2024,
  ]);
});
