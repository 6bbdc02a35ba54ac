import {
  button,
  expect,
  expectAccessible,
  expectText,
  expectWithinWidth,
  inSheet,
  jpeg,
  openTab,
  screenshot,
  test,
} from './harness/index.js';

async function yard(server) {
  const owner = await server.signUp({
    displayName: 'Fernhollow Stud',
    type: 'centre',
  });
  const photo = async () =>
    (await owner.upload(await jpeg({width: 900, height: 600}))).url;
  const type = async (name, sex, more) =>
    (await owner.post('/pedigree', {name, sex, ...more})).id;
  const horse = await owner.post('/horses', {
    name: 'Maple',
    registeredName: 'Fernhollow Autumn Maple',
    sex: 'mare',
    breed: 'Connemara',
    birthYear: 2018,
    heightCm: 147,
    story: 'Opens gates.\nCloses none.',
    photoUrl: await photo(),
    sireId: await type('Rowan', 'stallion', {
      birthYear: 2008,
      sireId: await type('Old Oak', 'stallion'),
      damId: await type('Willow', 'mare'),
    }),
    damId: await type('Tansy', 'mare'),
  });
  await owner.post('/horses', {name: 'Pip', sex: 'gelding'});
  await owner.patch('/users/me', {
    bio: 'Native ponies.',
    avatarUrl: await photo(),
  });
  const post = await owner.post('/posts', {
    text: `First canter! <b>Bold</b> ${'long'.repeat(30)}`,
    mediaUrls: [await photo()],
    horseIds: [horse.id],
  });
  return {owner, horse, post};
}

test('a shared page is readable in a browser, and asks only our server', async ({
  server,
  page,
}) => {
  const {owner, horse, post} = await yard(server);
  const visitor = await server.signUp();
  const asked = new Set();
  page.on('request', request => asked.add(new URL(request.url()).origin));
  await page.setViewportSize({width: 320, height: 800});
  for (const [name, maker, target, text] of [
    ['post', owner, {postId: post.id}, '<b>Bold</b>'],
    ['horse', owner, {horseId: horse.id}, 'Old Oak'],
    ['profile', owner, {userId: owner.id}, 'Connemara · Mare'],
    ['other', visitor, {postId: post.id}, 'Open in Equestrian'],
  ]) {
    await page.goto((await maker.post('/shares', target)).url);
    await expect(page.getByRole('main')).toContainText(text);
    await page
      .getByRole('heading')
      .last()
      .evaluate(heading => heading.scrollIntoView());
    await screenshot(page, `shared-${name}`);
    await expectWithinWidth(page);
    await expectAccessible(page);
  }
  expect([...asked]).toEqual([server.url]);
});

test('a link leads into the preview after sign-in, until its maker revokes it', async ({
  server,
  openApp,
}) => {
  const {owner, horse} = await yard(server);
  const {url} = await owner.post('/shares', {horseId: horse.id});
  const page = await openApp();
  await page.goto(url);
  await page.getByRole('link', {name: 'Open in the preview'}).click();
  await button(page, 'Start a fresh account').click();
  await page.getByLabel('Display name').fill('Robin New');
  await page.getByLabel('Handle').fill(`robin${horse.id}`);
  await button(page, 'Continue').click();
  await expect(button(page, 'Share Maple').first()).toBeVisible();
  await page.reload();
  await expectText(page, 'Follow riders to see their posts');

  const phone = await openApp(owner);
  await openTab(phone, 'Profile');
  await button(phone, 'Share profile').click();
  await expectText(phone, `${server.url}/s/`);
  await screenshot(phone, 'share-profile');
  await button(phone, 'Settings').click();
  await button(phone, /^Shared links/).click();
  await expectText(phone, 'On the web');
  await screenshot(phone, 'shared-links');
  await button(phone, 'Revoke the link to Maple').click();
  await inSheet(phone, 'Revoke link').click();
  await expectText(phone, 'Link revoked');

  expect((await page.goto(url)).status()).toBe(404);
  await screenshot(page, 'shared-gone');
});
