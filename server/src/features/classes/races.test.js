// The embedded database takes requests in turn, so these need PostgreSQL.
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {
  announce,
  balanceOf,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {onPostgres} from '../../../testing/database.js';
import {overlap} from '../../../testing/overlap.js';
import {startTestServer} from '../../../testing/server.js';

describe('while another write is under way', {skip: !onPostgres}, async () => {
  const server = await startTestServer();
  after(server.stop);

  /** A class in two hours with one seat taken, and a second rider who was just sold 5 credits. */
  async function yard({credits = 0} = {}) {
    const trainer = await signUpTrainer(server);
    const seated = await signUpPupil(server, trainer);
    const rider = await signUpPupil(server, trainer, {credits});
    const path = `/classes/${(await announce(trainer, {inHours: 2})).id}`;
    await seated.post(`${path}/register`);
    const sale = await trainer.post('/credit-sales', {
      handle: rider.handle,
      credits: 5,
    });
    return {
      edit: changes => () => trainer.request('PATCH', path, changes),
      book: () => rider.request('POST', `${path}/register`, {priceCredits: 2}),
      cancel: () => seated.request('DELETE', `${path}/register`),
      undo: () => trainer.request('DELETE', `/credit-sales/${sale.id}`),
      balances: () =>
        Promise.all([seated, rider].map(one => balanceOf(one, trainer))),
    };
  }

  // Each of these writes ends with a notice, so it stalls there with all its locks held.
  const race = async (first, second) =>
    (await overlap(server, 'notices', first, second)).map(
      ({status, body}) => body?.error?.code ?? status,
    );

  test('a late cancellation sees the new place, and is refunded', async () => {
    const {edit, cancel, balances} = await yard();
    assert.deepEqual(await race(edit({location: 'Field'}), cancel), [200, 200]);
    assert.deepEqual(await balances(), [5, 5]);
  });

  test('a booking sees the new price, and pays nothing', async () => {
    const {edit, book, balances} = await yard();
    assert.deepEqual(await race(edit({priceCredits: 4}), book), [
      200,
      'price_changed',
    ]);
    assert.deepEqual(await balances(), [3, 5]);
  });

  test('a cut in seats sees the booking', async () => {
    const {edit, book} = await yard();
    assert.deepEqual(await race(book, edit({capacity: 1})), [
      201,
      'below_booked',
    ]);
  });

  test('an undoing sees the booking, even with credits to spare', async () => {
    const {book, undo, balances} = await yard({credits: 5});
    assert.deepEqual(await race(book, undo), [201, 'booked_since']);
    assert.deepEqual(await balances(), [3, 8]);
  });

  test('a booking cannot spend the credits being undone', async () => {
    const {book, undo, balances} = await yard();
    assert.deepEqual(await race(undo, book), [204, 'too_few_credits']);
    assert.deepEqual(await balances(), [3, 0]);
  });
});
