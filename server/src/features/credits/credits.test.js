import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {
  PACK_PRICES,
  announce,
  balanceOf,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const seat = ({id}) => `/classes/${id}/register`;
const times = (length, make) => Promise.all(Array.from({length}, make));
const countOf = (answers, status) =>
  answers.filter(answer => answer.status === status).length;

test('the stand-in pays at once, and a repeated request buys once', async () => {
  const [trainer, rider] = [await signUpTrainer(server), await server.signUp()];
  const wallet = `/wallets/${trainer.id}`;
  const before = await rider.get(wallet);
  assert.deepEqual(
    [before.balance, before.history, before.packs],
    [0, [], PACK_PRICES.packs],
  );

  const answers = await times(3, () =>
    rider.post(
      `${wallet}/purchases`,
      {credits: 10},
      {'idempotency-key': 'one'},
    ),
  );
  assert.deepEqual(
    answers.map(({status}) => status),
    ['paid', 'paid', 'paid'],
  );
  await trainer.post('/credit-sales', {handle: rider.handle, credits: 5});

  const {history} = await rider.get(wallet);
  assert.deepEqual(
    history.map(entry => [
      entry.delta,
      Boolean(entry.paymentRef),
      entry.priceMinor,
      entry.currency,
    ]),
    [
      [5, false, null, null],
      [10, true, 17000, 'GBP'],
    ],
  );
  assert.deepEqual(
    (await rider.all('/wallets')).map(one => [one.trainer.id, one.balance]),
    [[trainer.id, 15]],
  );
  assert.deepEqual(
    (await trainer.all('/credit-sales')).map(sale => sale.id),
    history.map(entry => entry.id),
  );
});

test('a purchase at a price that has since changed buys nothing', async () => {
  const [trainer, rider] = [await signUpTrainer(server), await server.signUp()];
  const buy = shown =>
    rider.request('POST', `/wallets/${trainer.id}/purchases`, {
      credits: 5,
      ...shown,
    });
  for (const shown of [
    {priceMinor: 5000, currency: 'GBP'},
    {priceMinor: 9000, currency: 'EUR'},
    {priceMinor: 9001},
  ]) {
    await assertRefused(buy(shown), 409, {code: 'price_changed'});
  }
  assert.equal(await balanceOf(rider, trainer), 0);
  assert.equal((await buy({priceMinor: 9000, currency: 'gbp'})).status, 201);
});

test('bad prices, purchases and sales are refused and change nothing', async () => {
  const [trainer, rider] = [await signUpTrainer(server), await server.signUp()];
  const five = {credits: 5, priceMinor: 100};
  for (const [field, change] of [
    ['packs', {packs: [{...five, credits: 7}]}],
    ['packs', {packs: [{...five, priceMinor: -1}]}],
    ['packs', {packs: [five, five]}],
    ['currency', {currency: 'ABC'}],
  ]) {
    await assertRefused(
      trainer.request('PUT', '/credit-packs', {...PACK_PRICES, ...change}),
      400,
      {field},
    );
  }
  assert.deepEqual(await trainer.get('/credit-packs'), PACK_PRICES);

  const buy = (buyer, credits) =>
    buyer.request('POST', `/wallets/${trainer.id}/purchases`, {credits});
  const sell = (seller, handle) =>
    seller.request('POST', '/credit-sales', {handle, credits: 5});
  await trainer.put('/credit-packs', {currency: 'eur', packs: [five]});
  await assertRefused(buy(rider, 7), 400, {field: 'credits'});
  await assertRefused(buy(rider, 10), 409, {code: 'not_on_sale'});
  await assertRefused(buy(trainer, 5), 400);
  await assertRefused(sell(trainer, 'nobody_at_all'), 404, {field: 'handle'});
  await assertRefused(sell(trainer, trainer.handle), 400, {field: 'handle'});
  await assertRefused(sell(rider, trainer.handle), 403);
  await assertRefused(rider.request('PUT', '/credit-packs', PACK_PRICES), 403);
  assert.deepEqual(await rider.all('/wallets'), []);
});

test('the database refuses a negative balance and any change to the ledger', async () => {
  const rider = await signUpPupil(server, await signUpTrainer(server));
  await assert.rejects(
    server.db.run(sql`
      insert into credit_txns (wallet_id, delta, reason)
      select id, -6, 'registration' from wallets where user_id = ${rider.id}`),
    {constraint: 'wallets_never_negative'},
  );
  for (const change of [
    sql`update credit_txns set delta = 9`,
    sql`delete from credit_txns`,
  ]) {
    await assert.rejects(server.db.run(change), /append-only/);
  }
});

// The embedded database takes requests in turn, so these truly race only on PostgreSQL.
test('50 riders racing for one seat give one seat and one debit', async () => {
  const trainer = await signUpTrainer(server);
  const riders = await times(50, () => signUpPupil(server, trainer));
  const lesson = await announce(trainer, {capacity: 1});

  const answers = await Promise.all(
    riders.map(rider => rider.request('POST', seat(lesson))),
  );
  assert.deepEqual([countOf(answers, 201), countOf(answers, 409)], [1, 49]);
  assert.equal(
    (await trainer.all(`/classes/${lesson.id}/registrations`)).length,
    1,
  );
  const balances = await Promise.all(
    riders.map(rider => balanceOf(rider, trainer)),
  );
  assert.deepEqual(
    balances.filter(balance => balance !== 5),
    [3],
  );
});

test('two credits spent on two classes at once buy one', async () => {
  const trainer = await signUpTrainer(server);
  const lessons = await times(2, () => announce(trainer, {capacity: 10}));
  for (const rider of await times(8, () =>
    signUpPupil(server, trainer, {credits: 2}),
  )) {
    const answers = await Promise.all(
      lessons.map(lesson => rider.request('POST', seat(lesson))),
    );
    assert.deepEqual([countOf(answers, 201), countOf(answers, 409)], [1, 1]);
    assert.equal(await balanceOf(rider, trainer), 0);
  }
});

test('cancellations racing the trainer’s refund once', async () => {
  const trainer = await signUpTrainer(server);
  const riders = await times(3, () => signUpPupil(server, trainer));
  for (let round = 0; round < 8; round += 1) {
    const lesson = await announce(trainer, {inHours: round % 2 ? 2 : 48});
    await Promise.all(riders.map(rider => rider.post(seat(lesson))));
    const requests = riders.map(
      rider => () => rider.request('DELETE', seat(lesson)),
    );
    requests.splice(round % 4, 0, () =>
      trainer.post(`/classes/${lesson.id}/cancel`),
    );
    await Promise.all([...requests, ...requests].map(send => send()));
    for (const rider of riders) {
      assert.equal(await balanceOf(rider, trainer), 5);
    }
  }
});

const STEPS = {
  buy: (rider, {trainerId}) =>
    rider.request('POST', `/wallets/${trainerId}/purchases`, {credits: 5}),
  register: (rider, lesson) => rider.request('POST', seat(lesson)),
  cancel: (rider, lesson) => rider.request('DELETE', seat(lesson)),
  callOff: (_rider, lesson, trainer) =>
    trainer.request('POST', `/classes/${lesson.id}/cancel`),
};

const step = fc.record({
  kind: fc.oneof(
    ...Object.entries({buy: 5, register: 14, cancel: 8, callOff: 1}).map(
      ([kind, weight]) => ({arbitrary: fc.constant(kind), weight}),
    ),
  ),
  rider: fc.nat(2),
  lesson: fc.nat(3),
});

const terms = fc.record({
  capacity: fc.integer({min: 1, max: 2}),
  priceCredits: fc.nat(4),
  inHours: fc.constantFrom(2, 48),
});

test('after any mix of purchases, registrations and cancellations, the books balance', async () => {
  const bursts = fc.array(fc.array(step, {minLength: 1, maxLength: 5}), {
    minLength: 12,
    maxLength: 20,
  });
  const property = fc.asyncProperty(
    fc.tuple(terms, terms, terms, terms),
    bursts,
    async (offers, plan) => {
      const trainer = await signUpTrainer(server);
      const riders = await times(3, () =>
        signUpPupil(server, trainer, {credits: 0}),
      );
      const lessons = await Promise.all(
        offers.map(offer => announce(trainer, offer)),
      );
      const owed = riders.map(() => 0);
      const payments = new Map();

      for (const burst of plan) {
        await Promise.all(
          burst.map(async ({kind, rider, lesson}) => {
            const {status, body} = await STEPS[kind](
              riders[rider],
              lessons[lesson],
              trainer,
            );
            if (status === 201 && kind === 'buy') {
              owed[rider] += 5;
            } else if (status === 201) {
              payments.set(body.id, {rider, lesson, ...payments.get(body.id)});
            } else if (
              status === 200 &&
              kind === 'cancel' &&
              offers[lesson].inHours > 24
            ) {
              payments.set(body.id, {rider, lesson, refunded: true});
            }
          }),
        );
      }

      const ends = await Promise.all(
        lessons.map(({id}) => trainer.get(`/classes/${id}`)),
      );
      for (const {id, capacity, seatsLeft, status} of ends) {
        const seats = await trainer.all(`/classes/${id}/registrations`);
        assert.ok(seats.length <= capacity);
        assert.equal(
          seatsLeft,
          capacity - (status === 'cancelled' ? 0 : seats.length),
        );
      }
      for (const {rider, lesson, refunded} of payments.values()) {
        if (!refunded && ends[lesson].status !== 'cancelled') {
          owed[rider] -= offers[lesson].priceCredits;
        }
      }
      for (const [index, rider] of riders.entries()) {
        const {balance, history} = await rider.get(`/wallets/${trainer.id}`);
        assert.ok(balance >= 0);
        assert.equal(
          balance,
          history.reduce((sum, {delta}) => sum + delta, 0),
        );
        assert.equal(balance, owed[index]);
      }
    },
  );
  await fc.assert(property, {seed: 2027, numRuns: 8});
});
