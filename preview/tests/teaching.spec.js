import {
  announce,
  balanceOf,
  signUpPupil,
  signUpTrainer,
} from '../../server/testing/classes.js';
import {
  button,
  expect,
  expectAccessible,
  expectText,
  inSheet,
  openTab,
  screenshot,
  test,
} from './harness/index.js';

const field = (page, name) => page.getByRole('textbox', {name, exact: true});

// What Android's dialogs take once open: the day and OK; the hour, the minute and OK.
const PICKER_TAPS = {date: 2, time: 3};

/** Counts every press that the page receives. Typing and scrolling are not taps. */
async function countTaps(page) {
  let inPickers = 0;
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  return {
    async type(name, text) {
      await field(page, name).click();
      await field(page, name).fill(text);
    },
    async pick(part, value) {
      await button(page, new RegExp(`^When.*${part}`, 'i')).click();
      await page.getByTestId(`${part}-picker`).fill(value);
      inPickers += PICKER_TAPS[part];
    },
    async total() {
      const taps = inPickers + (await page.evaluate(() => window.taps));
      test.info().annotations.push({type: 'taps', description: String(taps)});
      return taps;
    },
  };
}

async function open(page, ...buttons) {
  await openTab(page, 'Profile');
  for (const name of buttons) {
    await button(page, name).click();
  }
  return page;
}

async function openNotice(page, sentence) {
  await button(page, /^Activity/).click();
  await button(page, sentence).click();
  return page;
}

async function choose(page, menu, action) {
  await button(page, menu).click();
  await inSheet(page, action).click();
}

test('a twelve-week term of ten weekly lessons takes under 120 taps', async ({
  server,
  openApp,
}) => {
  test.slow();
  const trainer = await signUpTrainer(server);
  const page = await openApp(trainer);
  const taps = await countTaps(page);
  // Two lessons on each of five days, from a week before the clocks go forward.
  const lessons = [23, 24, 25, 26, 27].flatMap(day =>
    ['09:30', '17:00'].map(time => ({date: `2099-03-${day}`, time})),
  );

  await open(page, 'Classes', 'New class');
  await taps.type('Place', 'Indoor school');
  await page
    .getByRole('radiogroup', {name: 'Price in credits'})
    .getByRole('radio', {name: '1'})
    .click();
  for (const [index, {date, time}] of lessons.entries()) {
    if (index > 0) {
      await choose(page, 'More', 'Duplicate');
    }
    await taps.type('Title', `Lesson ${index + 1}`);
    if (date !== lessons[index - 1]?.date) {
      await taps.pick('date', date);
    }
    await taps.pick('time', time);
    await page.getByRole('radio', {name: '12 weeks'}).click();
    await button(page, 'Publish').click();
    await expect(
      page.getByRole('heading', {name: `Lesson ${index + 1}`, exact: true}),
    ).toBeVisible();
  }
  expect(await taps.total()).toBeLessThan(120);

  const term = await trainer.all('/classes');
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeStyle: 'short',
    timeZone: 'Europe/London',
  });
  expect(
    term.map(one => [
      one.title,
      clock.format(new Date(one.startAt)),
      one.location,
      one.priceCredits,
    ]),
  ).toEqual(
    Array.from({length: 120}, (_, n) => [
      `Lesson ${(n % 10) + 1}`,
      lessons[n % 10].time,
      'Indoor school',
      1,
    ]),
  );
  await button(page, 'Back').click();
  await expect(button(page, 'New class')).toBeVisible();
});

test('30 members are invited in under 40 taps', async ({server, openApp}) => {
  test.slow();
  const centre = await server.signUp({type: 'centre'});
  const group = await centre.post('/groups', {name: 'Liveries'});
  const names = Array.from({length: 30}, (_, n) => `Rider ${n + 10}`);
  for (const displayName of names) {
    await signUpPupil(server, centre, {credits: 0, displayName});
  }
  const page = await openApp(centre);
  const taps = await countTaps(page);

  await open(page, 'Groups', /^Liveries/);
  await page.getByRole('tab', {name: 'Members'}).click();
  await button(page, 'Invite members').click();
  for (const name of names.toReversed()) {
    await page.getByRole('checkbox', {name}).click();
  }
  await screenshot(page, 'invite-30');
  await button(page, 'Invite 30 people').click();
  await expectText(page, '31 members');
  expect(await taps.total()).toBeLessThan(40);
  expect(await centre.all(`/groups/${group.id}/members`)).toHaveLength(31);
});

test('a sale takes three taps from a row, and a mistyped one is undone', async ({
  server,
  openApp,
}) => {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer, {
    displayName: 'Lena Marsh',
    credits: 3,
  });
  const blocker = await signUpPupil(server, trainer);
  await blocker.put(`/users/${trainer.id}/block`);
  const newcomer = await server.signUp({
    displayName: 'Perpetua Featherstonehaugh-Quince of the Lower Marsh',
  });
  const page = await open(await openApp(trainer), 'Credits');
  await expectText(page, '5 credits owed');
  await expectAccessible(page);
  await screenshot(page, 'pupils');

  const taps = await countTaps(page);
  await button(page, /^Lena Marsh.*3 credits/).click();
  await page.getByRole('radio', {name: '20'}).click();
  await screenshot(page, 'sale');
  await inSheet(page, 'Add 20 credits').click();
  await expect(button(page, /^Lena Marsh.*23 credits/)).toBeVisible();
  expect(await taps.total()).toBe(3);
  await choose(page, 'Undo', 'Undo sale');
  await expect(button(page, /^Lena Marsh.*, 3 credits/)).toBeVisible();

  await page.getByRole('searchbox').fill('perpetua');
  await button(page, /^Perpetua/).waitFor();
  await screenshot(page, 'pupils-search');
  await choose(page, /^Perpetua/, 'Add 5 credits');
  await expect(button(page, /^Perpetua.*5 credits/)).toBeVisible();
  await button(page, 'Clear').click();
  await button(page, 'Packs and sales').click();
  await expectText(page, 'Sale undone');
  await screenshot(page, 'sales');
  await choose(page, /^Undo the sale to Perpetua/, 'Undo sale');
  await expect(button(page, /^Undo the sale to Perpetua/)).toBeHidden();
  expect(await balanceOf(newcomer, trainer)).toBe(0);

  const wallet = await openNotice(
    await openApp(rider),
    /undid a sale of 20 credits/,
  );
  await expectText(wallet, 'Sale undone');
  await expectText(wallet, '+20');
  const owed = await open(await openApp(blocker), 'Credits');
  await expectText(owed, 'Owed to you by');
});

test('a corrected place keeps the bookings, and a rider can leave with a refund', async ({
  server,
  openApp,
}) => {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer);
  const {id} = await announce(trainer, {inHours: 2, location: 'Indor school'});
  await rider.post(`/classes/${id}/register`);

  const own = await open(
    await openApp(trainer),
    'Classes',
    /^Gridwork/,
    'Edit',
  );
  await field(own, 'Place').fill('Indoor school');
  await screenshot(own, 'class-edit');
  await field(own, 'Description').fill('Bring gloves and a schooling whip.');
  await trainer.patch(`/classes/${id}`, {capacity: 8});
  await button(own, 'Save').click();
  await expectText(own, 'of 8');
  await screenshot(own, 'class-own');

  const page = await openNotice(
    await openApp(rider),
    /changed the place of Gridwork/,
  );
  await expectText(page, 'The time or place changed');
  await expectText(page, 'Bring gloves');
  await screenshot(page, 'class-changed');
  await choose(page, 'Cancel registration', 'Give up seat');
  await expectText(page, 'You have 5 credits');
});

test('a group is renamed, a leaver rejoins by agreeing, and it is closed', async ({
  server,
  openApp,
}) => {
  const centre = await server.signUp({
    type: 'centre',
    displayName: 'Otterbeck',
  });
  const rider = await signUpPupil(server, centre, {
    credits: 0,
    displayName: 'Lena Marsh',
  });
  const {id} = await centre.post('/groups', {name: 'Liveris'});
  await centre.post(`/groups/${id}/members`, {handle: rider.handle});
  await rider.delete(`/groups/${id}/members/${rider.id}`);

  const own = await open(await openApp(centre), 'Groups', /^Liveris/);
  await choose(own, 'Manage group', 'Edit group');
  await field(own, 'Name').fill('Liveries');
  await button(own, 'Save').click();
  await expect(own.getByRole('heading', {name: 'Liveries'})).toBeVisible();
  await own.getByRole('tab', {name: 'Members'}).click();
  await button(own, 'Invite members').click();
  await own.getByRole('checkbox', {name: /must agree/}).click();
  await expectAccessible(own);
  await button(own, 'Invite 1 person').click();
  await expectText(own, 'was asked back');

  const page = await openNotice(
    await openApp(rider),
    /asked you back to Liveries/,
  );
  await expectText(page, 'Otterbeck asks you back');
  await screenshot(page, 'asked-back');
  await button(page, 'Join Liveries').click();
  await expect(button(page, /^Liveries.*2 members/)).toBeVisible();

  await choose(own, 'Manage group', 'Close group');
  await expectText(own, 'deleted for everyone');
  await inSheet(own, 'Close group').click();
  await expectText(own, 'No groups yet');
  expect(await rider.all('/groups')).toEqual([]);
});
