import {insertPosts} from '../../server/testing/posts.js';
import {cardOf, feedList, readerAndAuthor} from './harness/feed.js';
import {button, expect, test} from './harness/index.js';

test('the floating button leaves on the way down, and is back on the way up', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await insertPosts(server.db, author.id, 15);
  const page = await openApp(reader);
  await expect(cardOf(page, 'Post 15')).toBeVisible();
  const pill = button(page, 'New post');
  const scrollTo = top =>
    feedList(page).evaluate((list, y) => (list.scrollTop = y), top);

  await scrollTo(600);
  await expect(pill.locator('..')).toHaveCSS('opacity', '0');
  await expect(pill).toHaveCSS('pointer-events', 'none');
  await scrollTo(500);
  await expect(pill.locator('..')).toHaveCSS('opacity', '1');
  await pill.click();
  await expect(button(page, 'Publish')).toBeVisible();
});
