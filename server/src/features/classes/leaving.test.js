import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  PACK_PRICES,
  announce,
  balanceOf,
  classFields,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {assertRefused} from '../../../testing/expect.js';
import {reportProfile} from '../../../testing/moderators.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

/** A rider with 5 credits: 2 spent yesterday, 2 booked for today, and 1 for next week. */
async function bookedUp() {
  const trainer = await signUpTrainer(server, {displayName: 'Leavermark'});
  const rider = await signUpPupil(server, trainer);
  const ridden = await announce(trainer, {title: 'Flatwork'});
  const soon = await announce(trainer, {inHours: 2});
  const later = await announce(trainer, {
    title: 'Hack',
    inHours: 168,
    priceCredits: 1,
  });
  for (const {id} of [ridden, soon, later]) {
    await rider.post(`/classes/${id}/register`);
  }
  await server.db.run(
    sql`update classes set start_at = now() - interval '1 day' where id = ${ridden.id}`,
  );
  return {trainer, rider, later, unbooked: await announce(trainer)};
}

test('credits in future bookings count as unspent, on both sides', async () => {
  const {trainer, rider} = await bookedUp();
  const other = await signUpPupil(server, trainer);
  assert.deepEqual(await trainer.get('/users/me/unspent-credits'), {
    held: 0,
    owed: 8,
  });
  assert.deepEqual(await rider.get('/users/me/unspent-credits'), {
    held: 3,
    owed: 0,
  });

  const between = (one, {id}) => one.get(`/users/me/commitments?userId=${id}`);
  assert.deepEqual(await between(trainer, rider), {
    held: 0,
    forfeited: 0,
    owed: 3,
    classes: 3,
  });
  assert.equal((await between(rider, other)).held, 0);
  const {held, forfeited} = await between(rider, trainer);
  assert.deepEqual([held, forfeited], [3, 2]);
  await rider.put(`/users/${trainer.id}/block`);
  assert.equal(await balanceOf(rider, trainer), held - forfeited);
});

const LEAVING = {
  deleted: trainer => trainer.delete('/users/me'),
  hidden: async trainer => (await reportProfile(server, trainer))(true),
};

for (const [how, leave] of Object.entries(LEAVING)) {
  test(`a ${how} trainer’s booked classes show as cancelled and refunded, without the name`, async () => {
    const {trainer, rider, later, unbooked} = await bookedUp();
    await leave(trainer);

    const classes = await rider.all('/classes');
    assert.deepEqual(
      classes.map(one => [one.title, one.status, one.creditsReturned]),
      [
        ['Gridwork', 'cancelled', 2],
        ['Hack', 'cancelled', 1],
      ],
    );
    assert.deepEqual(await rider.get(`/classes/${later.id}`), classes[1]);
    const wallet = await rider.get(`/wallets/${trainer.id}`);
    assert.equal(wallet.balance, 3);
    assert.deepEqual(
      wallet.history.slice(2).map(entry => [entry.delta, entry.classTitle]),
      [
        [-1, 'Hack'],
        [-2, 'Gridwork'],
        [-2, 'Flatwork'],
        [5, null],
      ],
    );
    const [listed] = await rider.all('/wallets');
    assert.deepEqual(listed.lastClass, {title: 'Hack', startAt: later.startAt});
    assert.doesNotMatch(
      JSON.stringify([
        classes,
        wallet,
        listed,
        await rider.all('/classes?when=past'),
      ]),
      new RegExp(`Leavermark|${trainer.handle}`),
    );

    await assertRefused(
      rider.request('POST', `/classes/${later.id}/register`),
      409,
      {code: 'class_cancelled'},
    );
    await assertRefused(rider.request('GET', `/classes/${unbooked.id}`), 404);
    const stranger = await server.signUp();
    await assertRefused(stranger.request('GET', `/classes/${later.id}`), 404);
  });
}

test('a hidden trainer announces and sells nothing until restored', async () => {
  const {trainer, rider} = await bookedUp();
  const decide = await reportProfile(server, trainer);
  const writes = [
    ['POST', '/classes', classFields()],
    ['POST', '/credit-sales', {handle: rider.handle, credits: 5}],
    ['PUT', '/credit-packs', PACK_PRICES],
  ];
  await decide(true);
  for (const write of writes) {
    await assertRefused(trainer.request(...write), 403, {
      code: 'profile_hidden',
    });
  }
  await decide(false);
  for (const write of writes) {
    assert.ok((await trainer.request(...write)).status < 300);
  }
  assert.equal(await balanceOf(rider, trainer), 8);
});
