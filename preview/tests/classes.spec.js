import {
  announce,
  balanceOf,
  signUpPupil,
  signUpTrainer,
} from '../../server/testing/classes.js';
import {sql} from '../../server/src/db/sql.js';
import {
  button,
  expect,
  expectAccessible,
  expectText,
  inSheet,
  openTab,
  pullToRefresh,
  screenshot,
  test,
  visibleText,
} from './harness/index.js';

const field = (page, name) => page.getByRole('textbox', {name, exact: true});

async function open(page, shortcut, row) {
  await openTab(page, 'Profile');
  await button(page, shortcut).click();
  if (row) {
    await button(page, row).click();
  }
  return page;
}

test('Acceptance 8: two credits take the only seat, and a second rider sees Full', async ({
  server,
  openApp,
}) => {
  const trainer = await signUpTrainer(server);
  const first = await signUpPupil(server, trainer, {credits: 2});
  const second = await signUpPupil(server, trainer);
  await announce(trainer, {capacity: 1, priceCredits: 2});

  const page = await open(await openApp(first), 'Classes', /^Gridwork/);
  await expectText(page, 'You have 2 credits');
  await expectAccessible(page);
  await button(page, 'Register').click();
  await expect(button(page, 'Cancel registration')).toBeVisible();
  await expectText(page, 'You have 0 credits');
  expect(await balanceOf(first, trainer)).toBe(0);

  const other = await open(
    await openApp(second),
    'Classes',
    /^Gridwork.*Full/s,
  );
  await expect(button(other, 'Full')).toBeDisabled();
  await screenshot(other, 'class-full');
});

test('Acceptance 9: cancelling 48 hours before refunds, and 2 hours before does not', async ({
  server,
  openApp,
}) => {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer);
  for (const fields of [
    {title: 'Later', inHours: 48},
    {title: 'Soon', inHours: 2},
  ]) {
    await rider.post(
      `/classes/${(await announce(trainer, fields)).id}/register`,
    );
  }

  const page = await open(await openApp(rider), 'Classes', /^Later/);
  await expectText(page, 'You have 1 credit with');
  await button(page, 'Cancel registration').click();
  await expectText(page, 'Your 2 credits will go back to your wallet.');
  await inSheet(page, 'Give up seat').click();
  await expectText(page, 'You have 3 credits');

  await button(page, 'Back').click();
  await button(page, /^Soon/).click();
  await button(page, 'Cancel registration').click();
  await expectText(page, 'you won’t get your 2 credits back');
  await screenshot(page, 'class-late-cancel');
  await inSheet(page, 'Cancel without refund').click();
  await expect(button(page, 'Register')).toBeVisible();
  expect(await balanceOf(rider, trainer)).toBe(3);
});

test('Acceptance 12: a centre creates a group and invites a handle, who sees its news', async ({
  server,
  openApp,
}) => {
  const centre = await server.signUp({
    type: 'centre',
    displayName: 'Otterbeck',
  });
  const rider = await server.signUp({displayName: 'Lena Marsh'});

  const page = await open(await openApp(centre), 'Groups', 'New group');
  await field(page, 'Name').fill('Liveries');
  await button(page, 'Create').click();
  await button(page, 'Post news').click();
  await page.getByRole('textbox').first().fill('The school is shut on Friday.');
  await button(page, 'Publish').click();
  await page.getByRole('tab', {name: 'Members'}).click();
  await button(page, 'Invite members').click();
  await page.getByRole('searchbox').fill('nobody_at_all');
  await expectText(page, 'Nobody to invite by that name');
  await page.getByRole('searchbox').fill(rider.handle);
  await page.getByRole('checkbox', {name: /^Lena Marsh/}).click();
  await button(page, 'Invite 1 person').click();
  await expectText(page, '2 members');

  const member = await open(await openApp(rider), 'Groups', /^Liveries/);
  await expectText(member, 'The school is shut on Friday.');
  await expect(button(member, 'Post news')).toBeHidden();
  await expectAccessible(member);

  await button(page, 'Remove Lena Marsh').click();
  await inSheet(page, 'Remove').click();
  await expect(button(page, 'Remove Lena Marsh')).toBeHidden();
  await expectText(page, '1 member');
  await pullToRefresh(member);
  await expectText(member, 'This group is not available.');
  await expect(visibleText(member, 'The school is shut')).toBeHidden();
});

test('a trainer prices packs and announces a class, and a rider buys a pack on the way in', async ({
  server,
  openApp,
}) => {
  const trainer = await server.signUp({type: 'trainer'});
  const rider = await signUpPupil(server, trainer, {credits: 0});

  const own = await open(await openApp(trainer), 'Credits', 'Packs and sales');
  await button(own, 'Set prices').click();
  await field(own, 'Currency').fill('gbp');
  await field(own, 'Price of 5 credits').fill('92.505');
  await button(own, 'Save').click();
  await expectText(own, 'Enter a price such as 45.00.');
  await screenshot(own, 'pack-prices');
  await field(own, 'Price of 5 credits').fill('92.50');
  await button(own, 'Save').click();
  await expectText(own, '£92.50');
  await open(own, 'Classes', 'New class');
  await field(own, 'Title').fill('Polework');
  await field(own, 'Place').fill('Outdoor arena');
  await own
    .getByRole('radiogroup', {name: 'Price in credits'})
    .getByRole('radio', {name: '3'})
    .click();
  await expectAccessible(own);
  await screenshot(own, 'class-editor');
  await button(own, 'Publish').click();
  await expectText(own, 'Nobody has registered');

  const page = await open(await openApp(rider), 'Classes', /^Polework/);
  await button(page, 'Buy credits to register').click();
  await expectText(page, 'You need 3 credits more');
  await expectAccessible(page);
  await button(page, '5 credits for £92.50').click();
  await inSheet(page, 'Pay £92.50').click();
  await button(page, 'Register').click();
  await expectText(page, 'You have 2 credits');

  await button(own, 'More').click();
  await inSheet(own, 'Cancel class').click();
  await inSheet(own, 'Cancel and refund').click();
  await expectText(own, 'This class has been cancelled.');
  await pullToRefresh(page);
  await expectText(page, 'Your 3 credits are back in your wallet.');
  await screenshot(page, 'class-cancelled');
});

test('a moderator is warned that hiding a trainer cancels the classes', async ({
  server,
  openApp,
}) => {
  const [trainer, moderator] = [
    await signUpTrainer(server),
    await server.signUp(),
  ];
  const rider = await signUpPupil(server, trainer);
  await rider.post(`/classes/${(await announce(trainer)).id}/register`);
  await rider.post('/reports', {userId: trainer.id, reason: 'scam'});
  await server.db.run(
    sql`update users set moderator = true where id = ${moderator.id}`,
  );

  const page = await open(await openApp(moderator), 'Settings', /^Reports/);
  await button(page, 'Hide').first().click();
  await expectText(page, 'will be cancelled and refunded');
  await screenshot(page, 'hide-trainer');
  expect(await balanceOf(rider, trainer)).toBe(3);
  await button(page, 'Hide and cancel classes').click();
  await expect.poll(() => balanceOf(rider, trainer)).toBe(5);

  const wallet = await open(await openApp(rider), 'Credits', /Gridwork/);
  await expectText(wallet, 'Refund for');
  await screenshot(wallet, 'wallet-nameless');
});
