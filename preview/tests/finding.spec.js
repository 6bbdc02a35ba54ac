import {fillEmptyDatabase} from '../../server/src/demo/index.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  screenshot,
  test,
  visibleText,
} from './harness/index.js';

test.use({
  serverSetup: {fill: ({services}) => fillEmptyDatabase(services, () => {})},
});

const MOST_TAPS = 5;

test('a newcomer reaches a feed with posts within five taps of the form', async ({
  server,
  openApp,
}) => {
  await server.signUp({handle: 'ada_lane'});
  const page = await openApp();
  await button(page, 'Start a fresh account').click();
  await page.getByLabel('Display name').fill('Ada Lane');
  await expect(page.getByLabel('Handle')).toHaveValue('ada_lane2');
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  await button(page, 'Continue').click();
  await expect(
    visibleText(page, 'Follow riders to see their posts'),
  ).toBeVisible();
  await expect(button(page, 'Search for people')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'first-steps');
  await button(page, 'See people to follow').click();
  await expect(visibleText(page, /^Posted on /).first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'suggestions');
  await button(page, /^Follow /)
    .first()
    .click();
  await button(page, 'Back').click();

  await expect(button(page, /^Like/).first()).toBeVisible();
  const taps = await page.evaluate(() => window.taps);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(MOST_TAPS);
});

test('the words that a newcomer tries find people and horses', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await button(page, 'Search for people').click();
  for (const [typed, name] of [
    ['dressage', /^Marguerite Delorme, /],
    ['connemara', /^Fernhollow Stud, /],
    ['Yorkshire', /^Otterbeck Riding Centre, /],
    ['trainer', /^Wrenfold Icelandics, /],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(
      visibleText(page, 'People to follow', {exact: true}),
    ).toBeHidden();
    await expect(button(page, name)).toBeVisible();
  }
  await screenshot(page, 'found-people');
  await page.getByRole('radio', {name: 'Horses'}).click();
  await page.getByRole('searchbox').fill('connie');
  await expect(button(page, /Juniper.*Fernhollow Stud/)).toBeVisible();
});

test('a region and disciplines show on the profile, and change who is suggested', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await button(page, 'Add your photo').click();
  await page.getByLabel('Region').fill('Kendal, Cumbria');
  const discipline = name => page.getByRole('checkbox', {name, exact: true});
  for (const name of [
    'Driving',
    'Polo',
    'Reining',
    'Vaulting',
    'Barrel racing',
  ]) {
    await discipline(name).click();
  }
  await expect(discipline('Hacking')).toBeDisabled();
  await page.getByLabel('Website').fill('http://yard.example');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('https://');
  await expectAccessible(page);
  await screenshot(page, 'edit-profile');
  await page.getByLabel('Website').fill('yard.example/livery');
  await button(page, 'Save').click();

  await button(page, 'See people to follow').click();
  await expect(visibleText(page, 'Also in Cumbria')).toHaveCount(2);
  await expect(visibleText(page, 'Driving, like you')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(visibleText(page, 'Kendal, Cumbria')).toBeVisible();
  await expect(page.getByRole('link', {name: /yard\.example/})).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'profile-facts');
});
