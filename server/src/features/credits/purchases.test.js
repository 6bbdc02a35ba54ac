import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {balanceOf, signUpTrainer} from '../../../testing/classes.js';
import {assertRefused} from '../../../testing/expect.js';
import {startHyperswitch} from '../../../testing/hyperswitch.js';
import {startTestServer} from '../../../testing/server.js';
import {openPayments} from '../../adapters/payments/index.js';
import {sql} from '../../db/sql.js';
import {readSettings} from '../../settings.js';
import {checkOpenPurchases, startPayment} from './purchases.js';

const hyperswitch = await startHyperswitch();
const server = await startTestServer({
  env: {...hyperswitch.env, LOG_LEVEL: 'silent'},
});
after(() => server.stop().finally(hyperswitch.stop));

async function checkout() {
  const [trainer, rider] = [await signUpTrainer(server), await server.signUp()];
  const path = `/wallets/${trainer.id}/purchases`;
  const purchase = await rider.post(path, {credits: 10});
  return {
    trainer,
    rider,
    path,
    purchase,
    status: async () => (await rider.get(`/purchases/${purchase.id}`)).status,
    balance: () => balanceOf(rider, trainer),
  };
}

async function runChore() {
  await server.db.run(
    sql`update purchases set check_at = now() - interval '1 second' where check_at is not null`,
  );
  await checkOpenPurchases(server.services);
}

test('a pack is credited only on the processor’s word', async () => {
  const {trainer, rider, purchase, status, balance} = await checkout();
  const {
    amount,
    currency,
    return_url: returnUrl,
  } = hyperswitch.paymentFor(purchase);
  assert.deepEqual([amount, currency], [17000, 'GBP']);
  assert.match(
    String(await server.anonymous.get(new URL(returnUrl).pathname)),
    /back to the app/,
  );
  assert.deepEqual([await status(), await balance()], ['pending', 0]);
  assert.deepEqual(
    (await rider.get(`/wallets/${trainer.id}`)).pendingPurchase,
    purchase,
  );
  await assertRefused(trainer.request('GET', `/purchases/${purchase.id}`), 404);

  hyperswitch.settle(purchase);
  assert.deepEqual([await status(), await balance()], ['paid', 10]);
});

test('the card is charged the price shown, however Hyperswitch counts the currency', async () => {
  for (const [currency, priceMinor, charge] of [
    ['ISK', 45_000, 45_000],
    ['MGA', 4_500_000, 45_000],
    ['IRR', 4_500_000, 45_000],
    ['JPY', 4500, 4500],
    ['KWD', 45_125, 45.125],
    ['EUR', 4550, 45.5],
  ]) {
    const {trainer, rider, path} = await checkout();
    await trainer.put('/credit-packs', {
      currency,
      packs: [{credits: 5, priceMinor}],
    });
    const purchase = await rider.post(path, {credits: 5});
    assert.equal(hyperswitch.chargeFor(purchase), charge, currency);
    hyperswitch.settle(purchase);
    assert.equal((await rider.get(`/purchases/${purchase.id}`)).status, 'paid');
  }
});

test('a price that Hyperswitch cannot charge is refused, or if already saved is for paying in person', async () => {
  for (const [currency, message] of [
    ['XDR', /cannot be charged in XDR/],
    ['MGA', /whole MGA/],
  ]) {
    const {trainer, rider, path} = await checkout();
    await assertRefused(
      trainer.request('PUT', '/credit-packs', {
        currency,
        packs: [{credits: 5, priceMinor: 4550}],
      }),
      400,
      {field: 'currency', message},
    );
    await server.db.run(sql`
      update credit_packs set currency = ${currency}, price_minor = 4550 where trainer_id = ${trainer.id}`);
    await assertRefused(rider.request('POST', path, {credits: 5}), 409, {
      code: 'no_card_payment',
      message,
    });
    assert.equal(
      (await rider.get(`/wallets/${trainer.id}`)).cardPayment,
      'none',
    );
  }
});

test('a merchant with a second profile is paid through the one that the settings name', async t => {
  const {trainer, rider, path} = await checkout();
  hyperswitch.profiles.push('pro_second');
  t.after(() => hyperswitch.profiles.pop());
  await assertRefused(rider.request('POST', path, {credits: 5}), 503);

  const settings = readSettings('local', {
    ...hyperswitch.env,
    HYPERSWITCH_PROFILE_ID: 'pro_second',
  });
  const services = {...server.services, payments: openPayments(settings)};
  const {payment} = await startPayment(services, rider.id, trainer.id, {
    credits: 5,
  });
  assert.equal(hyperswitch.paymentFor(payment).profile_id, 'pro_second');
});

test('a buyer who never comes back is credited by the chore', async () => {
  const {purchase, balance} = await checkout();
  await runChore();
  assert.equal(await balance(), 0);
  hyperswitch.settle(purchase);
  await runChore();
  assert.equal(await balance(), 10);
});

test('a payment that arrives after a block is reported to the operator', async t => {
  const {trainer, rider, purchase, status} = await checkout();
  const reports = t.mock.method(server.services.log, 'error').mock;
  await trainer.put(`/users/${rider.id}/block`);
  hyperswitch.settle(purchase);
  assert.equal(await status(), 'paid');
  assert.match(reports.calls[0].arguments[1], /may need refunding/);
});

test('a payment seen many times at once credits once', async () => {
  const {purchase, status, balance} = await checkout();
  hyperswitch.settle(purchase);
  await Promise.all([
    runChore(),
    runChore(),
    ...Array.from({length: 20}, status),
  ]);
  assert.equal(await balance(), 10);
});

test('a payment of the wrong amount or currency never credits, and is reported once', async t => {
  const reports = t.mock.method(server.services.log, 'error').mock;
  for (const wrong of [
    {amount: 100, amount_received: 100},
    {amount: 17001, amount_received: 17001},
    {amount_received: 16999},
    {currency: 'JPY'},
    {status: 'conflicted'},
    {status: 'partially_captured', amount_received: 100},
  ]) {
    const {trainer, rider, purchase, status} = await checkout();
    hyperswitch.settle(purchase, wrong);
    assert.equal(await status(), 'failed');
    await runChore();
    const {balance, mispaidPurchase} = await rider.get(
      `/wallets/${trainer.id}`,
    );
    assert.deepEqual(
      [balance, mispaidPurchase.id, mispaidPurchase.mispaid],
      [0, purchase.id, true],
    );
    assert.equal(reports.callCount(), 1);
    reports.resetCalls();
  }
});

test('a declined card fails the purchase, and a second card can still pay it', async () => {
  const {purchase, status, balance} = await checkout();
  hyperswitch.settle(purchase, {status: 'failed', amount_received: null});
  assert.deepEqual([await status(), await balance()], ['failed', 0]);
  hyperswitch.settle(purchase);
  await runChore();
  assert.equal(await balance(), 10);
});

test('an abandoned checkout is given up, but not while money may be moving', async () => {
  const [abandoned, slow] = [await checkout(), await checkout()];
  hyperswitch.settle(slow.purchase, {status: 'processing'});
  await server.db.run(sql`
    update purchases set created_at = now() - interval '3 days'
    where id in (${abandoned.purchase.id}, ${slow.purchase.id})`);
  assert.deepEqual(
    [await abandoned.status(), await slow.status()],
    ['failed', 'pending'],
  );
});

test('a payment that the bank confirms days later is credited, for a week', async () => {
  for (const [days, credits] of [
    [3, 10],
    [8, 0],
  ]) {
    const {purchase, status, balance} = await checkout();
    hyperswitch.settle(purchase, {status: 'requires_customer_action'});
    await server.db.run(sql`
      update purchases set created_at = now() - make_interval(days => ${days}) where id = ${purchase.id}`);
    assert.equal(await status(), 'failed');
    hyperswitch.settle(purchase);
    await runChore();
    assert.equal(await balance(), credits);
  }
});

test('a checkout left for another is not offered again, but still credits if paid', async () => {
  const {trainer, rider, path, purchase, balance} = await checkout();
  hyperswitch.settle(await rider.post(path, {credits: 5}));
  await runChore();
  assert.equal(
    (await rider.get(`/wallets/${trainer.id}`)).pendingPurchase,
    null,
  );
  hyperswitch.settle(purchase);
  await runChore();
  assert.equal(await balance(), 15);
});

test('a processor that is down answers 503 and loses no payment', async t => {
  const {rider, path, purchase, balance} = await checkout();
  hyperswitch.settle(purchase);
  t.after(() => (hyperswitch.isDown = false));
  hyperswitch.isDown = true;
  await assertRefused(rider.request('POST', path, {credits: 5}), 503);
  await assertRefused(rider.request('GET', `/purchases/${purchase.id}`), 503);
  await runChore();
  hyperswitch.isDown = false;
  await runChore();
  assert.equal(await balance(), 10);
});

test('`serve` has no stand-in, so without a processor a card purchase is refused', async () => {
  const {trainer, rider} = await checkout();
  const services = {
    ...server.services,
    payments: openPayments({mode: 'serve'}),
  };
  await assert.rejects(
    startPayment(services, rider.id, trainer.id, {credits: 5}),
    {
      kind: 'conflict',
      code: 'no_card_payment',
    },
  );
});
