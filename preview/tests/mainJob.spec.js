import {startCommand} from '../../server/testing/command.js';
import {createInstallation} from '../../server/testing/database.js';
import {
  button,
  choosePhotos,
  expect,
  jpeg,
  openTab,
  test,
  visibleText,
} from './harness/index.js';

async function addHorse(page, name, sex) {
  await button(page, 'New horse').click();
  await page.getByLabel('Name', {exact: true}).fill(name);
  await page.getByRole('radio', {name: sex}).click();
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
}

async function expectFernhollowsNewestPosts(page) {
  await openTab(page, 'Feed');
  const posts = page.getByRole('article');
  await expect(posts.nth(0)).toContainText('Maple and her filly');
  await expect(posts.nth(1)).toContainText('Clear round for Juniper');
}

test('the main job, on `equestrian local` with its demo, through a restart', async ({
  browser,
  page,
}) => {
  test.slow();
  const {env, remove} = await createInstallation({embedded: true});
  let server = await startCommand(['local'], env);
  try {
    await page.goto(server.url);
    await button(page, 'Sign in').click();
    await page.getByLabel('Display name').fill('Robin Field');
    await page.getByLabel('Handle').fill('Robin_F');
    await page.getByRole('radio', {name: /^Rider/}).click();
    await button(page, 'Continue').click();
    await expect(
      visibleText(page, 'Follow riders to see their posts'),
    ).toBeVisible();

    await openTab(page, 'Horses');
    await addHorse(page, 'Hazel', 'Mare');
    await addHorse(page, 'Tinker', 'Gelding');

    await openTab(page, 'Feed');
    await button(page, 'New post').click();
    await page.getByLabel('Post text').fill('First day in the new field.');
    await button(page, 'Add photos').click();
    await choosePhotos(page, button(page, 'Choose from library'), {
      name: 'hazel.jpg',
      mimeType: 'image/jpeg',
      buffer: await jpeg(),
    });
    await page.getByRole('checkbox', {name: 'Hazel'}).click();
    await button(page, 'Publish').click();
    await expect(visibleText(page, 'Posted')).toBeVisible();

    await button(page, 'Search').first().click();
    await page.getByRole('searchbox').fill('fernhollow');
    await button(page, 'Follow Fernhollow Stud').click();
    await button(page, 'Back').click();
    await expectFernhollowsNewestPosts(page);

    await server.stop('SIGKILL');
    server = await startCommand(['local'], env);

    // Another phone, so that nothing comes from the first one's saved copies.
    const again = await browser.newPage();
    await again.goto(server.url);
    await button(again, 'Sign in').click();
    await expectFernhollowsNewestPosts(again);
    await openTab(again, 'Profile');
    await expect(visibleText(again, '@robin_f')).toBeVisible();
    await expect(button(again, /^Tinker/)).toBeVisible();
    await button(again, /First day in the new field/).click();
    await expect(
      again.getByRole('link', {name: 'Hazel, tagged horse'}),
    ).toBeVisible();
    await again.close();
  } finally {
    await server.stop();
    await remove();
  }
});
