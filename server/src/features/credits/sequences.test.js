// Random sequences of all that moves credits. The steps of a burst are sent
// together, so on PostgreSQL they race, across two servers.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {
  announce,
  balanceOf,
  classFields,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {onPostgres} from '../../../testing/database.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
const second = onPostgres ? await startTestServer({env: server.env}) : server;
after(async () => {
  if (onPostgres) {
    await second.stop();
  }
  await server.stop();
});

async function openYard(offers) {
  const account = await signUpTrainer(server);
  const riders = await Promise.all(
    [1, 2, 3].map(() => signUpPupil(server, account)),
  );
  return {
    trainer: {...second.clientFor(account.accessToken), id: account.id},
    // What the answers said of each rider: credits sold, by sale, and bookings paid for.
    riders: riders.map(rider => ({
      ...rider,
      sales: new Map([['first', 5]]),
      paid: new Map(),
    })),
    lessons: await Promise.all(offers.map(offer => announce(account, offer))),
  };
}

const STEPS = {
  async sell({trainer, rider}) {
    const answer = await trainer.request('POST', '/credit-sales', {
      handle: rider.handle,
      credits: 5,
    });
    if (answer.status === 201) {
      rider.sales.set(answer.body.id, 5);
      rider.lastSale = answer.body.id;
    }
    return answer;
  },
  async undo({trainer, rider}) {
    const id = rider.lastSale ?? '999999';
    const answer = await trainer.request('DELETE', `/credit-sales/${id}`);
    if (answer.status === 204) {
      rider.sales.set(id, 0);
    }
    return answer;
  },
  async buy({trainer, rider}) {
    const answer = await rider.request(
      'POST',
      `/wallets/${trainer.id}/purchases`,
      {credits: 5},
    );
    if (answer.status === 201) {
      rider.sales.set(answer.body.paymentRef, 5);
    }
    return answer;
  },
  async book({rider, lesson}) {
    const {priceCredits} = lesson;
    const answer = await rider.request(
      'POST',
      `/classes/${lesson.id}/register`,
      {priceCredits},
    );
    if (answer.status === 201) {
      rider.paid.set(answer.body.id, priceCredits);
    }
    return answer;
  },
  cancel: ({rider, lesson}) =>
    rider.request('DELETE', `/classes/${lesson.id}/register`),
  async reprice({trainer, lesson, amount}) {
    const answer = await trainer.request('PATCH', `/classes/${lesson.id}`, {
      priceCredits: amount,
    });
    lesson.priceCredits = amount;
    return answer;
  },
  resize: ({trainer, lesson, amount}) =>
    trainer.request('PATCH', `/classes/${lesson.id}`, {capacity: amount}),
  move: ({trainer, lesson, amount}) =>
    trainer.request('PATCH', `/classes/${lesson.id}`, {
      startAt: classFields({inHours: amount ** 4 + 1}).startAt,
    }),
  callOff: ({trainer, lesson}) =>
    trainer.request('POST', `/classes/${lesson.id}/cancel`),
  block: ({trainer, rider}) =>
    rider.request('PUT', `/users/${trainer.id}/block`),
  turnAway: ({trainer, rider}) =>
    trainer.request('PUT', `/users/${rider.id}/block`),
  async makeUp({trainer, rider}) {
    await trainer.request('DELETE', `/users/${rider.id}/block`);
    await rider.request('DELETE', `/users/${trainer.id}/block`);
    return rider.request('PUT', `/users/${trainer.id}/follow`);
  },
  leave: ({rider}) => rider.request('DELETE', '/users/me'),
  retire: ({trainer}) => trainer.request('DELETE', '/users/me'),
};

const sum = values => [...values].reduce((total, value) => total + value, 0);

/** Every credit sold is in a wallet, a booking or a recorded forfeit. Gives the number forfeited. */
async function assertExact({trainer, riders}) {
  let forfeits = 0;
  for (const rider of riders) {
    const {balance, entries} = await server.db.one(sql`
      select balance, (select sum(delta)::int from credit_txns where wallet_id = w.id) as entries
      from wallets w where user_id = ${rider.id}`);
    const seats = await server.db.all(sql`
      select r.*, c.cancelled as called_off,
        exists (select from credit_txns where registration_id = r.id and reason = 'refund') as refunded
      from registrations r join classes c on c.id = r.class_id where r.user_id = ${rider.id}`);
    const booked = seats.filter(seat => seat.status !== 'cancelled');
    const forfeited = seats.filter(
      seat => seat.status === 'cancelled' && !seat.refunded,
    );
    const credits = some => sum(some.map(seat => seat.creditsPaid));

    assert.deepEqual(
      new Map(seats.map(seat => [seat.id, seat.creditsPaid])),
      rider.paid,
    );
    assert.equal(balance, entries);
    assert.equal(
      balance + credits(booked) + credits(forfeited),
      sum(rider.sales.values()),
    );
    assert.ok(booked.every(seat => !seat.refunded && !seat.calledOff));
    assert.ok(forfeited.every(seat => !seat.calledOff && !seat.refundUntil));
    forfeits += forfeited.length;
  }
  const miscounted = await server.db.all(sql`
    select id from classes c where trainer_id = ${trainer.id}
      and seats_taken <> (select count(*) from registrations where class_id = c.id and status <> 'cancelled')`);
  assert.deepEqual(miscounted, []);
  return forfeits;
}

const WEIGHTS = {
  sell: 12,
  undo: 14,
  buy: 4,
  book: 44,
  cancel: 22,
  reprice: 6,
  resize: 6,
  move: 8,
  callOff: 1,
  block: 2,
  turnAway: 2,
  makeUp: 8,
  leave: 1,
  retire: 1,
};

const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
      Array(weight).fill(kind),
    ),
  ),
  rider: fc.nat(2),
  lesson: fc.nat(2),
  amount: fc.integer({min: 1, max: 3}),
});

const offer = fc.record({
  capacity: fc.integer({min: 1, max: 3}),
  priceCredits: fc.integer({min: 1, max: 5}),
  inHours: fc.constantFrom(2, 48),
});

test('after any sequence, every credit sold is in a wallet, a booking or a recorded forfeit', async () => {
  const succeeded = new Set();
  let forfeits = 0;
  const property = fc.asyncProperty(
    fc.tuple(offer, offer, offer),
    fc.array(fc.array(step, {minLength: 2, maxLength: 6}), {
      minLength: 14,
      maxLength: 18,
    }),
    async (offers, bursts) => {
      const yard = await openYard(offers);
      for (const burst of bursts) {
        await Promise.all(
          burst.map(async ({kind, rider, lesson, amount}) => {
            const {status} = await STEPS[kind]({
              trainer: yard.trainer,
              rider: yard.riders[rider],
              lesson: yard.lessons[lesson],
              amount,
            });
            assert.ok(status < 500, `${kind} answered ${status}`);
            succeeded.add(status < 300 && kind);
          }),
        );
      }
      forfeits += await assertExact(yard);
    },
  );
  await fc.assert(property, {
    seed: 21,
    numRuns: 12,
    endOnFailure: true,
    unbiased: true,
  });
  assert.deepEqual(
    Object.keys(STEPS).filter(kind => !succeeded.has(kind)),
    [],
  );
  assert.ok(forfeits > 0);
});

test('of a booking and the undoing of the sale that pays for it, exactly one succeeds', async () => {
  const account = await signUpTrainer(server);
  const trainer = second.clientFor(account.accessToken);
  for (let round = 0; round < 10; round += 1) {
    const rider = await signUpPupil(server, account, {credits: 0});
    const lesson = await announce(account);
    const sale = await trainer.post('/credit-sales', {
      handle: rider.handle,
      credits: 5,
    });
    const [booking, undoing] = await Promise.all([
      rider.request('POST', `/classes/${lesson.id}/register`),
      trainer.request('DELETE', `/credit-sales/${sale.id}`),
    ]);
    assert.deepEqual(
      [booking.status, undoing.status, await balanceOf(rider, account)],
      booking.status === 201 ? [201, 409, 3] : [409, 204, 0],
    );
  }
});
