import {sql} from '../../server/src/db/sql.js';
import {insertPosts} from '../../server/testing/posts.js';
import {
  button,
  expect,
  expectAccessible,
  jpeg,
  openTab,
  pullToRefresh,
  screenshot,
  setOffline,
  signInAs,
  test,
  visibleText,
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

async function uploads(author, count) {
  const picture = await jpeg();
  const photos = await Promise.all(
    Array.from({length: count}, () => author.upload(picture)),
  );
  return photos.map(photo => photo.url);
}

test('Acceptance 3: the feed shows only followed accounts’ posts, newest first', async ({
  server,
  openApp,
}) => {
  const [reader, a] = await readerAndAuthor(server);
  const b = await server.signUp();
  const page = await openApp(reader);
  await expect(page.getByText('Nothing posted yet')).toBeVisible();
  await screenshot(page, 'feed-quiet');
  await expectAccessible(page);

  await a.post('/posts', {text: 'Earlier 1'});
  await b.post('/posts', {text: 'Unfollowed 2'});
  await reader.post('/posts', {text: 'Mine 3'});
  await a.post('/posts', {text: 'Later 4'});
  await pullToRefresh(page);

  await expect(page.getByText('That’s every post')).toBeVisible();
  expect(await shownPosts(page)).toEqual(['Later 4', 'Earlier 1']);
  await expectAccessible(page);
});

for (const [how, showNew] of [
  ['a pull', pullToRefresh],
  ['the pill', page => button(page, '70 new posts').click()],
]) {
  test(`50 saved, then 70 new: after ${how}, scrolling passes all 120`, async ({
    server,
    openApp,
  }) => {
    const [reader, author] = await readerAndAuthor(server);
    await insertPosts(server.db, author.id, 50, {label: 'Old', at: LAST_WEEK});
    const page = await openApp(reader);
    await expectStored(page, '"Old 1"');
    await insertPosts(server.db, author.id, 70, {label: 'New'});
    if (showNew !== pullToRefresh) {
      await page.reload();
    }

    await showNew(page);
    await expect(cardOf(page, 'New 70')).toBeInViewport();
    expect(await readToEnd(page)).toEqual([
      ...countdown('New', 70),
      'You’re caught up',
      ...countdown('Old', 50),
    ]);
  });
}

test('a year later with no signal, the newest 50 open with their photos', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await insertPosts(server.db, author.id, 20, {
    label: 'Unsaved',
    at: LAST_WEEK,
  });
  const [photo] = await uploads(author, 1);
  await author.post('/posts', {text: 'Photo 1', mediaUrls: [photo]});
  await insertPosts(server.db, author.id, 49, {step: '0'});
  const page = await openApp();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await signInAs(page, reader);
  await expectStored(page, 'Photo 1');
  await expect
    .poll(() =>
      page.evaluate(
        async url => Boolean(await caches.match(url, {ignoreVary: true})),
        `${photo}?size=card`,
      ),
    )
    .toBe(true);

  await setOffline(page);
  await page.clock.setSystemTime(Date.now() + 366 * 86_400_000);
  await page.reload();
  await expect(page.getByText(/Showing posts saved on/)).toBeVisible();
  await expectAccessible(page);
  expect(await readToEnd(page, 'Couldn’t load more')).toEqual([
    ...countdown('Post', 49),
    'Photo 1',
  ]);
  await expect(cardOf(page, 'Photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );

  await setOffline(page, false);
  expect((await readToEnd(page)).slice(-21)).toEqual([
    'Photo 1',
    ...countdown('Unsaved', 20),
  ]);
});

test('a page that fails keeps what is loaded, until Retry', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await insertPosts(server.db, author.id, 70);
  const page = await openApp(reader);
  await expectStored(page, '"Post 21"');
  await page.route('**/feed?cursor=*', route =>
    route.fulfill({status: 503, json: {}}),
  );

  expect(await readToEnd(page, 'Couldn’t load more')).toEqual(
    countdown('Post', 70, 11),
  );
  await page.unrouteAll();
  await button(page, 'Retry').click();
  expect((await readToEnd(page)).slice(-11)).toEqual(countdown('Post', 11));
});

test('a recycled row shows its own like and its first photo', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  const mediaUrls = await uploads(author, 3);
  for (let number = 1; number <= 14; number += 1) {
    const first = number % 3;
    await author.post('/posts', {
      text: `Post ${number}`,
      mediaUrls: [...mediaUrls.slice(first), ...mediaUrls.slice(0, first)],
    });
  }
  const page = await openApp(reader);
  await button(cardOf(page, 'Post 14'), /^Like/).click();
  await button(cardOf(page, 'Post 14'), /3 of 3/).scrollIntoViewIfNeeded();

  for (let number = 13; number > 1; number -= 1) {
    await scrollToPost(page, `Post ${number}`);
    const card = cardOf(page, `Post ${number}`);
    await expect(button(card, 'Like, 0 likes')).toBeVisible();
    const photo = button(card, /1 of 3/).locator('img');
    await expect(photo).toBeInViewport({ratio: 0.9});
    await expect(photo).toHaveAttribute(
      'src',
      new RegExp(`${mediaUrls[number % 3]}\\?size=card$`),
    );
  }
  await feedList(page).evaluate(list => list.scrollTo(0, 0));
  await expect(button(cardOf(page, 'Post 14'), 'Unlike, 1 like')).toBeVisible();
});

test('photos open full screen, to swipe, zoom and drag away', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await author.post('/posts', {
    mediaUrls: await uploads(author, 2),
    mediaAlts: ['A bay mare', 'Her foal'],
  });
  const page = await openApp(reader);
  const drag = async (from, to) => {
    await page.mouse.move(...from);
    await page.mouse.down();
    await page.mouse.move(...to, {steps: 6});
    await page.mouse.up();
  };
  const foal = page.getByRole('img', {name: 'Her foal, 2 of 2'});
  const frame = async () => {
    const {x, width} = await foal.boundingBox();
    return [x, width].map(Math.round).map(value => value + 0);
  };

  await button(page, 'A bay mare, 1 of 2').click();
  await expect(visibleText(page, 'A bay mare')).toBeVisible();
  await expectAccessible(page);
  await drag([330, 400], [60, 400]);
  await expect.poll(frame).toEqual([0, 390]);

  await page.mouse.dblclick(195, 420, {delay: 20});
  await expect.poll(async () => (await frame())[1]).toBe(975);
  await drag([20, 400], [385, 400]);
  await expect.poll(frame).toEqual([0, 975]);

  await button(page, 'Zoom out').click();
  await expect.poll(frame).toEqual([0, 390]);
  const touch = await page.context().newCDPSession(page);
  const fingers = (type, ...xs) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({id, x, y: 420})),
    });
  await fingers('touchStart', 165, 225);
  for (let spread = 40; spread <= 160; spread += 20) {
    await fingers('touchMove', 195 - spread, 195 + spread);
  }
  await fingers('touchEnd');
  expect((await frame())[1]).toBeGreaterThan(780);

  await button(page, 'Zoom out').click();
  await drag([195, 300], [195, 650]);
  await expect(foal).toBeHidden();
  await expect(button(page, 'New post')).toBeVisible();
});

test('a long thread pages to its end, and a new comment shows at once', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  const post = await author.post('/posts', {text: 'Which saddle?'});
  await server.db.run(sql`
    insert into comments (post_id, author_id, text)
    select ${post.id}, ${author.id}, 'Saddle ' || n from generate_series(1, 65) n`);
  const page = await openApp(reader);
  await button(page, 'Comment, 65 comments').click();
  await expect(page.getByText('Saddle 1', {exact: true})).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', {name: 'Add a comment'}).fill('Mine 66');
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', {name: 'Comments 66'})).toBeVisible();
  await expect(page.getByText('Mine 66')).toBeInViewport();

  await scrollToPost(page, 'Saddle 65');
  await expect(page.getByText('Mine 66')).toBeInViewport();
  await button(page, 'Back').click();
  await expect(button(page, 'Comment, 66 comments')).toBeVisible();
});

test('an edit shows at once on the post and in the profile behind it', async ({
  server,
  openApp,
}) => {
  const author = await server.signUp();
  await author.post('/posts', {text: 'Frist outing'});
  const page = await openApp(author);
  await openTab(page, 'Profile');
  await button(page, /Frist outing/).click();
  await button(page, /’s post$/).click();
  await button(page, 'Edit post').click();
  await page.getByRole('textbox', {name: 'Post text'}).fill('First outing');
  // From here on no read is answered, so only the cache can show the edit.
  await page.route(/\/posts(\/\d+|\?.*)?$/, route =>
    route.request().method() === 'GET' ? undefined : route.continue(),
  );
  await button(page, 'Save').click();

  await expect(cardOf(page, 'First outing')).toContainText('edited');
  await button(page, 'Back').click();
  await expect(button(page, /First outing/)).toBeVisible();
});
