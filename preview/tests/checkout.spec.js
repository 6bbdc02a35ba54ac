// Card payment through the mock of Hyperswitch, where other tests use the stand-in.
import {
  announce,
  balanceOf,
  signUpPupil,
  signUpTrainer,
} from '../../server/testing/classes.js';
import {startHyperswitch} from '../../server/testing/hyperswitch.js';
import {
  button,
  expect,
  openTab,
  screenshot,
  testWithMock,
  visibleText,
} from './harness/index.js';

const test = testWithMock(startHyperswitch);

async function openShop(page) {
  await openTab(page, 'Profile');
  await button(page, 'Classes').click();
  await button(page, /^Gridwork/).click();
  await button(page, 'Buy credits to register').click();
}

async function checkoutBehind(page, name) {
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, name).click(),
  ]);
  await expect(tab.getByText('Checkout')).toBeVisible();
  const checkoutUrl = tab.url();
  await tab.close();
  return {checkoutUrl};
}

test('a checkout outlasts a restart and a declined card, and leads back to the class', async ({
  server,
  mock: hyperswitch,
  openApp,
}) => {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer, {credits: 0});
  await announce(trainer);
  const page = await openApp(rider);

  await openShop(page);
  await button(page, '5 credits for £90').click();
  const checkout = await checkoutBehind(page, 'Pay £90');
  await expect(
    visibleText(page, 'Waiting for your payment of £90.'),
  ).toBeVisible();
  await screenshot(page, 'checkout-waiting');

  await page.reload();
  await openShop(page);
  expect(await checkoutBehind(page, 'Open checkout')).toEqual(checkout);
  await button(page, '10 credits for £170').click();
  await expect(
    visibleText(page, 'An earlier payment is still open.'),
  ).toBeVisible();
  await screenshot(page, 'checkout-another');
  await page.keyboard.press('Escape');

  hyperswitch.settle(checkout, {status: 'failed', amount_received: null});
  await expect(
    visibleText(page, 'The payment didn’t go through'),
  ).toBeVisible();
  await screenshot(page, 'checkout-declined');
  expect(await balanceOf(rider, trainer)).toBe(0);

  hyperswitch.settle(checkout);
  await button(page, 'Register').click();
  await expect(visibleText(page, 'You have 3 credits')).toBeVisible();
});

test('a short payment is not called a failure, even to a rider who had left', async ({
  server,
  mock: hyperswitch,
  openApp,
}) => {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer, {credits: 0});
  await announce(trainer);
  const purchase = await rider.post(`/wallets/${trainer.id}/purchases`, {
    credits: 5,
  });
  hyperswitch.settle(purchase, {
    status: 'partially_captured',
    amount_received: 4000,
  });
  await rider.get(`/purchases/${purchase.id}`);

  const page = await openApp(rider);
  await openShop(page);
  await expect(visibleText(page, 'was not the £90 asked')).toBeVisible();
  await expect(visibleText(page, purchase.paymentRef)).toBeVisible();
  await screenshot(page, 'checkout-short');
});
