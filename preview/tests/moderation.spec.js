import {hide, signUpModerator} from '../../server/testing/posts.js';
import {
  button,
  choosePhotos,
  expect,
  expectAccessible,
  jpeg,
  openTab,
  screenshot,
  test,
  visibleText,
} from './harness/index.js';

const photoOf = async (owner, colour) =>
  (await owner.upload(await jpeg({colour}))).url;

test('a moderator sees what was reported beside its edit or deletion', async ({
  server,
  openApp,
}) => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const report = async (text, mediaUrls) => {
    const {id} = await author.post('/posts', {text, mediaUrls});
    await reader.post('/reports', {postId: id, reason: 'scam'});
    return `/posts/${id}`;
  };
  await author.delete(await report('Send a deposit first', []));
  await author.patch(
    await report('Cheap saddles, pay by gift card', [
      await photoOf(author, '#8a5a2b'),
    ]),
    {
      text: 'A lovely day at the yard',
      mediaUrls: [],
    },
  );

  const page = await openApp(await signUpModerator(server));
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();
  await button(page, /Reports/).click();

  for (const text of [
    'Cheap saddles, pay by gift card',
    'A lovely day at the yard',
    'Send a deposit first',
    'It has been deleted.',
  ]) {
    await expect(visibleText(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  await screenshot(page, 'reports-changed');
});

test('an author finds a hidden post marked, and deletes it', async ({
  server,
  openApp,
}) => {
  const author = await server.signUp();
  await author.post('/posts', {text: 'Still here'});
  const {id} = await author.post('/posts', {
    text: 'Cheap saddles',
    mediaUrls: [await photoOf(author, '#8a5a2b')],
  });
  await hide(await signUpModerator(server), {postId: id});

  const page = await openApp(author);
  await openTab(page, 'Profile');
  const tile = button(page, /Hidden by a moderator/);
  await tile.scrollIntoViewIfNeeded();
  await screenshot(page, 'profile-hidden-post');
  await tile.click();
  await expect(visibleText(page, /Only you can see this post/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'post-hidden');

  await button(page, /^Options for/).click();
  await expect(button(page, 'Edit post')).toHaveCount(0);
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(visibleText(page, 'Post deleted')).toBeVisible();
  expect((await author.request('GET', `/posts/${id}`)).status).toBe(404);
});

test('blocking from an open post leaves that post too', async ({
  server,
  openApp,
}) => {
  const [pest, reader] = [
    await server.signUp({displayName: 'Pest'}),
    await server.signUp(),
  ];
  await pest.post('/posts', {text: 'Unkind words'});
  await reader.put(`/users/${pest.id}/follow`);
  const page = await openApp(reader);
  await button(page, 'Comment, 0 comments').click();
  await page.getByLabel('Add a comment').waitFor();

  await page.getByRole('link', {name: /^Pest/}).last().click();
  await button(page, 'More about Pest').click();
  await button(page, 'Block').click();
  await page
    .getByLabel('Block Pest?')
    .getByRole('button', {name: 'Block', exact: true})
    .click();

  await expect(visibleText(page, 'Pest is blocked.')).toBeVisible();
  await expect(button(page, 'New post')).toBeVisible();
  await expect(page.getByText('Not available')).toHaveCount(0);
});

test('a file that is no picture is refused as it is picked', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await button(page, 'New post').click();
  await button(page, 'Add photos').click();
  await choosePhotos(page, button(page, 'Choose from library'), [
    {
      name: 'damaged.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('Damaged'),
    },
  ]);

  await expect(
    visibleText(page, /That photo couldn’t be opened/),
  ).toBeVisible();
  await expect(button(page, /^Photo 1/)).toHaveCount(0);
  await screenshot(page, 'compose-unreadable');
});
