import {
  button,
  expect,
  expectAccessible,
  openTab,
  screenshot,
  setOffline,
  test,
} from './harness/index.js';

const TABS = ['Horses', 'Ride', 'AI', 'Profile', 'Feed'];

const selectedTab = (page, name) =>
  page.getByRole('tab', {name, exact: true, selected: true});

test('a newcomer chooses a handle, visits the tabs and stays signed in', async ({
  openApp,
}) => {
  const page = await openApp();
  const start = button(page, 'Start a fresh account');
  await expect(start).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in');
  await start.click();

  await page.getByLabel('Display name').fill('Lucy Marsh');
  await page.getByLabel('Handle').fill(`lucy_${test.info().repeatEachIndex}`);
  await page.getByRole('radio', {name: /^Trainer/}).click();
  await expectAccessible(page);
  await screenshot(page, 'first-login');
  await button(page, 'Continue').click();

  for (const name of TABS) {
    await openTab(page, name);
    await expect(selectedTab(page, name)).toBeVisible();
    await expectAccessible(page);
  }

  await page.reload();
  await expect(selectedTab(page, 'Feed')).toBeVisible();
});

test('the app starts signed in with no network', async ({server, openApp}) => {
  const page = await openApp(await server.signUp());
  await setOffline(page);
  await page.reload();
  await expect(selectedTab(page, 'Feed')).toBeVisible();
});

test('two phones keep their own accounts', async ({server, openApp}) => {
  const first = await openApp(await server.signUp({displayName: 'Quinn'}));
  const second = await openApp(await server.signUp({displayName: 'Zara'}));
  await expect(first.getByRole('tab', {name: 'Profile'})).toHaveText(/^Q/);
  await expect(second.getByRole('tab', {name: 'Profile'})).toHaveText(/^Z/);
});

test('a wide window shows the app in a phone', async ({openApp}) => {
  const page = await openApp(null, {width: 1280, height: 900});
  const signIn = page
    .frameLocator('iframe')
    .getByRole('button', {name: 'Sign in', exact: true});
  await expect(signIn).toBeVisible();
  expect((await signIn.boundingBox()).width).toBeLessThan(390);
});
