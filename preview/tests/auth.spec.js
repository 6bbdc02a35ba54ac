import {
  button,
  expect,
  expectAccessible,
  screenshot,
  setOffline,
  test,
  visibleText,
} from './harness/index.js';

test('a new account chooses a handle, and stays signed in with no signal', async ({
  server,
  openApp,
}) => {
  const taken = await server.signUp();
  const page = await openApp();
  await button(page, 'Start a fresh account').waitFor();
  await expectAccessible(page);
  await screenshot(page, 'sign-in');

  await button(page, 'Start a fresh account').click();
  await page.getByLabel('Display name').fill('Ada Lane');
  await page.getByLabel('Handle').fill(taken.handle);
  await page.getByRole('radio', {name: 'Trainer'}).click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('taken');
  await expectAccessible(page);
  await screenshot(page, 'first-login');

  await page.getByLabel('Handle').fill(`${taken.handle}_2`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();

  await setOffline(page);
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
  await expect(visibleText(page, 'You’re offline').first()).toBeVisible();
});
