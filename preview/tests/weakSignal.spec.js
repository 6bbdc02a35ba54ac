import {insertPosts} from '../../server/testing/posts.js';
import {
  button,
  expect,
  jpeg,
  setOffline,
  signInAs,
  test,
} from './harness/index.js';
import {
  cardOf,
  expectStored,
  readerAndAuthor,
  scrollToPost,
} from './harness/feed.js';

/* eslint-env browser */

/** A photo far down the feed, and a strip of four at its top. */
async function feedWithPhotos(server) {
  const [reader, author] = await readerAndAuthor(server);
  const picture = await jpeg({width: 1500, height: 1000});
  const upload = async () => (await author.upload(picture)).url;
  const deep = await upload();
  await author.post('/posts', {text: 'Deep 1', mediaUrls: [deep]});
  await insertPosts(server.db, author.id, 20, {step: '0'});
  const strip = await Promise.all(Array.from({length: 4}, upload));
  await author.post('/posts', {text: 'Strip 1', mediaUrls: strip});
  return {reader, deep, strip};
}

async function openOn(openApp, connection) {
  const page = await openApp();
  await page.addInitScript(facts => {
    for (const [name, value] of Object.entries(facts)) {
      Object.defineProperty(navigator.connection, name, {
        value,
        configurable: true,
      });
    }
  }, connection);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();
  return page;
}

const savedPictures = page =>
  page.evaluate(async () =>
    (await (await caches.open('pictures')).keys())
      .map(({url}) => url.slice(location.origin.length))
      .sort(),
  );

const inSize = (size, urls) => urls.map(url => `${url}?size=${size}`);

for (const connection of [{type: 'cellular'}, {type: 'wifi', saveData: true}]) {
  test(`metered, ${connection.type}: what is out of sight is saved small, and shows offline`, async ({
    server,
    openApp,
  }) => {
    const {reader, deep, strip} = await feedWithPhotos(server);
    const page = await openOn(openApp, connection);
    await signInAs(page, reader);
    await expect
      .poll(() => savedPictures(page))
      .toEqual(
        [
          ...inSize('card', strip.slice(0, 2)),
          ...inSize('small', [strip[0], deep]),
        ].sort(),
      );

    await setOffline(page);
    await page.reload();
    await scrollToPost(page, 'Deep 1');
    const image = cardOf(page, 'Deep 1').locator('img');
    const widths = () =>
      image.evaluateAll(all => all.map(({naturalWidth}) => naturalWidth));
    await expect.poll(widths).toEqual([400]);
    await setOffline(page, false);
    await expect.poll(widths).toEqual([1000]);
  });
}

test('on Wi-Fi every photo is saved, after those on the screen have loaded', async ({
  server,
  openApp,
}) => {
  const {reader, deep, strip} = await feedWithPhotos(server);
  const page = await openOn(openApp, {type: 'wifi'});
  const {storage} = server.services;
  const {get} = storage;
  const asked = new Set();
  let release;
  const released = new Promise(resolve => (release = resolve));
  storage.get = name => {
    asked.add(`/media/${name.slice(0, 36)}`);
    return released.then(() => get(name));
  };
  try {
    await signInAs(page, reader);
    await expectStored(page, 'Deep 1');
    await page.waitForTimeout(1500);
    expect([...asked].sort()).toEqual(strip.slice(0, 2).sort());
  } finally {
    storage.get = get;
    release();
  }
  await expect
    .poll(() => savedPictures(page))
    .toEqual(inSize('card', [deep, ...strip]).sort());
});

test('photos below the screen wait until the list is scrolled', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  const picture = await jpeg({width: 800, height: 1000});
  const urls = [];
  for (let number = 1; number <= 6; number += 1) {
    urls.unshift((await author.upload(picture)).url);
    await author.post('/posts', {text: `Post ${number}`, mediaUrls: [urls[0]]});
  }
  const page = await openOn(openApp, {type: 'cellular'});
  await signInAs(page, reader);
  await expect
    .poll(() => savedPictures(page))
    .toEqual(
      [...inSize('card', urls.slice(0, 2)), ...inSize('small', urls)].sort(),
    );

  await scrollToPost(page, 'Post 4');
  await expect
    .poll(() => savedPictures(page))
    .toContain(`${urls[2]}?size=card`);
});

test('a restart reads again only the pages that have changed', async ({
  server,
  openApp,
}) => {
  const [reader, author] = await readerAndAuthor(server);
  await insertPosts(server.db, author.id, 45);
  const page = await openApp(reader);
  await expectStored(page, '"Post 1"');

  async function statusesAtRestart() {
    const statuses = [];
    const note = answer =>
      new URL(answer.url()).pathname === '/feed' &&
      statuses.push(answer.status());
    // What the last read learned is saved a moment after it.
    await page.waitForTimeout(500);
    page.on('response', note);
    await page.reload();
    await expect.poll(() => statuses.length).toBe(3);
    page.off('response', note);
    return statuses;
  }

  expect(await statusesAtRestart()).toEqual([304, 304, 304]);
  await author.put(`/posts/${(await reader.all('/feed'))[21].id}/like`);
  expect(await statusesAtRestart()).toEqual([304, 200, 304]);
  await scrollToPost(page, 'Post 24');
  await expect(button(cardOf(page, 'Post 24'), 'Like, 1 like')).toBeVisible();
});
