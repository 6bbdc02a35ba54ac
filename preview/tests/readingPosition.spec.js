import {insertPosts} from '../../server/testing/posts.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  screenshot,
  setOffline,
  test,
} from './harness/index.js';
import {
  cardOf,
  countdown,
  expectStored,
  feedList,
  LAST_WEEK,
  readerAndAuthor,
  readToEnd,
  scrollToPost,
  shownPosts,
} from './harness/feed.js';

const topOf = async locator => Math.round((await locator.boundingBox()).y);

/** The saved place is the top row on screen: the post itself, or the one just above. */
const expectPlaceSaved = (page, posts, depth) =>
  expectStored(
    page,
    new RegExp(
      `"id":"(${posts[depth - 2].id}|${posts[depth - 1].id})","offset"`,
    ),
  );

test('the reader’s place outlasts a post, another tab, a restart and new posts', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await insertPosts(server.db, author.id, 80, {at: LAST_WEEK});
  const page = await openApp(reader);
  const card = cardOf(page, 'Post 50');
  await scrollToPost(page, 'Post 50');
  const place = await topOf(card);
  const expectInPlace = () => expect.poll(() => topOf(card)).toBe(place);

  await card.getByText('Post 50').click();
  await button(page, 'Back').click();
  await expectInPlace();
  await openTab(page, 'Horses');
  await openTab(page, 'Feed');
  await expectInPlace();

  await expectStored(page, '"offset"');
  await insertPosts(server.db, author.id, 3, {label: 'New'});
  await author.delete(`/posts/${(await reader.get('/feed')).items[5].id}`);
  await page.reload();
  await expect(button(page, '3 new posts')).toBeVisible();
  await expectInPlace();
  await expectAccessible(page);

  await openTab(page, 'Feed');
  await expect(cardOf(page, 'Post 80')).toBeInViewport();
});

for (const depth of [35, 49, 133]) {
  test(`post ${depth} reopens after restarts, arrivals and with no signal`, async ({
    server,
    openApp,
  }) => {
    const [reader, author] = await readerAndAuthor(server);
    await insertPosts(server.db, author.id, 170, {at: LAST_WEEK});
    const page = await openApp(reader);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const text = `Post ${171 - depth}`;
    await scrollToPost(page, text);
    const place = await topOf(cardOf(page, text));
    await expectPlaceSaved(page, await reader.all('/feed'), depth);
    const restart = async pill => {
      await page.reload();
      await expect(button(page, pill)).toBeVisible();
      await expect.poll(() => topOf(cardOf(page, text))).toBe(place);
    };

    await insertPosts(server.db, author.id, 16, {label: 'New', step: '0'});
    await restart('16 new posts');
    await expectStored(page, '"New 16"');
    await restart('16 new posts');
    await insertPosts(server.db, author.id, 130, {label: 'Newer', step: '0'});
    await restart('100+ new posts');
    await expectStored(page, '"Newer 31"');
    await setOffline(page);
    await restart('100+ new posts');
    await screenshot(page, `feed-resumed-${depth}`);

    await button(page, '100+ new posts').click();
    expect(await readToEnd(page, 'Newer 81')).toEqual(
      expect.arrayContaining(countdown('Newer', 130, 81)),
    );
  });
}

test('the reader’s place outlasts a follow from Search and a failed refresh', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  const other = await server.signUp({displayName: 'Zoë Quill'});
  await insertPosts(server.db, author.id, 30, {at: LAST_WEEK});
  await insertPosts(server.db, other.id, 20, {label: 'Zoe', at: LAST_WEEK});
  const page = await openApp(reader);
  await scrollToPost(page, 'Post 9');
  const place = await topOf(cardOf(page, 'Post 9'));
  const expectInPlace = () =>
    expect.poll(() => topOf(cardOf(page, 'Post 9'))).toBe(place);

  await button(page, 'Search').first().click();
  await page.getByRole('searchbox').fill('zoe qu');
  await button(page, 'Follow Zoë Quill').click();
  await expectStored(page, '"Zoe 1"');
  await button(page, 'Back').click();
  await expectInPlace();

  await page.route('**/feed*', route => route.fulfill({status: 429, json: {}}));
  await page.reload();
  await page.getByText(/Couldn’t refresh/).waitFor();
  await expectInPlace();
});

test('the reader’s place outlasts the signal going and coming back', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await insertPosts(server.db, author.id, 30, {at: LAST_WEEK});
  const page = await openApp(reader);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const banner = page.getByRole('status').filter({hasText: 'You’re offline.'});
  await scrollToPost(page, 'Post 15');
  await expectStored(page, '"offset"');
  const place = await topOf(cardOf(page, 'Post 14'));
  const scrolled = () => feedList(page).evaluate(list => list.scrollTop);
  const withoutBanner = await scrolled();
  const expectInPlace = async ({offline}) => {
    await expect(banner).toBeVisible({visible: offline});
    await expect
      .poll(async () => (await scrolled()) > withoutBanner)
      .toBe(offline);
    await expect.poll(() => topOf(cardOf(page, 'Post 14'))).toBe(place);
  };

  await setOffline(page);
  await expectInPlace({offline: true});
  await page.reload();
  await expectInPlace({offline: true});
  await openTab(page, 'Horses');
  await setOffline(page, false);
  await openTab(page, 'Feed');
  await expectInPlace({offline: false});
  await setOffline(page);
  await expectInPlace({offline: true});

  await openTab(page, 'Feed');
  const {y, height} = await banner.boundingBox();
  await expect
    .poll(() => topOf(cardOf(page, 'Post 30')))
    .toBeGreaterThan(y + height);
});

test('unfollowing the author being read leaves the reader at the next post', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  const other = await server.signUp();
  await reader.put(`/users/${other.id}/follow`);
  await insertPosts(server.db, other.id, 40, {label: 'Stays', at: LAST_WEEK});
  await insertPosts(server.db, author.id, 40, {label: 'Goes', at: LAST_WEEK});
  const page = await openApp(reader);
  await scrollToPost(page, 'Goes 25');

  await cardOf(page, 'Goes 24').getByRole('link', {name: /^Fern/}).click();
  await button(page, 'Following Fern').click();
  await expectStored(page, 'Goes 40', false);
  await button(page, 'Back').click();
  await expect(cardOf(page, 'Stays 25')).toBeInViewport();

  await setOffline(page);
  await page.reload();
  await expect(cardOf(page, 'Stays 25')).toBeInViewport();
  expect((await shownPosts(page)).join()).not.toContain('Goes');
});
