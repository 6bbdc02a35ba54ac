import {insertPosts, tagPosts} from '../../server/testing/posts.js';
import {share} from '../../server/testing/sharers.js';
import {
  button,
  expect,
  expectAccessible,
  expectText,
  expectWithinWidth,
  jpeg,
  openTab,
  screenshot,
  setOffline,
  test,
  visibleText,
} from './harness/index.js';
import {cardOf, expectStored, LAST_WEEK, shownPosts} from './harness/feed.js';

const radio = (page, name) => page.getByRole('radio', {name, exact: true});

async function studWithAcorn(server, fields) {
  const [owner, fan] = [
    await server.signUp({displayName: 'Fernhollow Stud'}),
    await server.signUp(),
  ];
  const horse = await owner.post('/horses', {
    name: 'Acorn',
    sex: 'mare',
    birthYear: 2015,
    photoUrl: (await owner.upload(await jpeg())).url,
    ...fields,
  });
  return {owner, fan, horse};
}

async function openFromSearch(page, name) {
  await button(page, /^Search/)
    .first()
    .click();
  await radio(page, 'Horses').click();
  await page.getByRole('searchbox').fill(name);
  await button(page, new RegExp(name)).click();
}

test('following a horse brings its posts, and unfollowing takes them from the saved feed', async ({
  server,
  openApp,
}) => {
  const {owner, fan, horse} = await studWithAcorn(server, {name: 'Hazel'});
  await owner.post('/posts', {text: 'Tagged 1', horseIds: [horse.id]});
  await owner.post('/posts', {text: 'Untagged 2'});
  const page = await openApp(fan);
  await openFromSearch(page, 'Hazel');
  await expectText(page, 'No followers yet');
  await screenshot(page, 'horse-follow');
  await button(page, 'Follow Hazel').click();
  await expectText(page, '1 follower');
  await expectAccessible(page);

  await openTab(page, 'Feed');
  await expect(cardOf(page, 'Tagged 1')).toContainText('You follow Hazel');
  expect(await shownPosts(page)).toEqual(['Tagged 1']);
  await screenshot(page, 'feed-followed-horse');
  await expectStored(page, 'Tagged 1');

  await openTab(page, 'Profile');
  await button(page, 'Following: 1').click();
  await radio(page, 'Horses 1').click();
  await expect(button(page, 'Following Hazel')).toBeVisible();
  await screenshot(page, 'following-horses');
  await expectAccessible(page);
  // The feed cannot be read again, so the phone must drop the post itself.
  await page.context().route('**/feed*', route => route.abort());
  await button(page, 'Following Hazel').click();
  await expect(button(page, 'Follow Hazel')).toBeVisible();
  await expectStored(page, 'Tagged 1', false);
});

test('a post stays in the feed while its author or one of its horses is followed', async ({
  server,
  openApp,
}) => {
  const {owner, fan, horse} = await studWithAcorn(server);
  const name = 'Fernhollow Midsummer Night’s Dream of the Western Isles';
  const other = await owner.post('/horses', {name, sex: 'mare'});
  await owner.post('/posts', {text: 'Both 1', horseIds: [horse.id, other.id]});
  await owner.post('/posts', {text: 'One 2', horseIds: [horse.id]});
  await owner.post('/posts', {text: 'None 3'});
  await fan.put(`/users/${owner.id}/follow`);
  await fan.put(`/horses/${horse.id}/follow`);
  await fan.put(`/horses/${other.id}/follow`);
  const page = await openApp(fan, {width: 320});
  await expectText(page, `You follow Acorn and ${name}`);
  await screenshot(page, 'feed-two-horses');
  await expectStored(page, 'None 3');

  await page.context().route('**/feed*', route => route.abort());
  await openTab(page, 'Profile');
  await button(page, 'Following: 3').click();
  await button(page, 'Following Fernhollow Stud').click();
  await expectStored(page, 'None 3', false);
  await expectStored(page, 'One 2');
  await radio(page, 'Horses 2').click();
  await button(page, 'Following Acorn').click();
  await expectStored(page, 'One 2', false);
  await expectStored(page, 'Both 1');
  await screenshot(page, 'following-horses-narrow');
  await expectWithinWidth(page);
});

test('a horse that goes private leaves the saved feed at the next contact, from any depth', async ({
  server,
  openApp,
}) => {
  const {owner, fan, horse} = await studWithAcorn(server);
  const friend = await server.signUp();
  await fan.put(`/users/${friend.id}/follow`);
  await fan.put(`/horses/${horse.id}/follow`);
  await insertPosts(server.db, friend.id, 70, {step: '4 hours'});
  const deep = await insertPosts(server.db, owner.id, 1, {
    label: 'Deep',
    at: LAST_WEEK,
  });
  await tagPosts(server.db, deep, [horse.id]);
  const page = await openApp(fan);
  await expectStored(page, 'Deep 1');

  await setOffline(page);
  await owner.patch(`/horses/${horse.id}`, {private: true});
  await setOffline(page, false);
  await expectStored(page, 'Acorn', false);
  await expectStored(page, 'Deep 1', false);
});

test('an owner makes a mare private: she keeps the photo, and a visitor finds "Private" in the foal’s tree', async ({
  server,
  openApp,
}) => {
  const {owner, fan, horse} = await studWithAcorn(server);
  await owner.post('/horses', {
    name: 'Sapling',
    sex: 'mare',
    damId: horse.pedigreeId,
  });
  await owner.post('/posts', {text: 'On trial', horseIds: [horse.id]});
  const page = await openApp(owner);
  await openTab(page, 'Horses');
  await button(page, /^Acorn/).click();
  await button(page, /^Edit/).click();
  await radio(page, 'Private').click();
  await screenshot(page, 'editor-private');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);

  await page.reload();
  await openTab(page, 'Horses');
  await expect(button(page, /^Acorn/)).toContainText('Private');
  await expect(button(page, /^Acorn/).locator('img')).toHaveAttribute(
    'src',
    /^blob:/,
  );
  await screenshot(page, 'horses-private');
  await openTab(page, 'Profile');
  await page.getByText('On trial').click();
  await page.getByRole('link', {name: 'Acorn, tagged horse'}).click();
  await expectText(page, 'Only its owner and sharers see this horse.');
  await expect(button(page, 'Share Acorn')).toHaveCount(0);
  await screenshot(page, 'horse-private');

  const visitor = await openApp(fan);
  await openFromSearch(visitor, 'Sapling');
  await openTab(visitor, 'Pedigree');
  await button(visitor, 'Dam: Private').click();
  await expectText(visitor, 'Its owner keeps this horse private.');
  await screenshot(visitor, 'tree-private');
  await expect(visibleText(visitor, /Acorn/)).toHaveCount(0);
});

test('a private horse’s photo opens offline, and leaves the phone with the horse', async ({
  server,
  openApp,
}) => {
  const {owner, fan, horse} = await studWithAcorn(server, {private: true});
  await share(owner, fan, horse);
  const page = await openApp(fan);
  const photo = button(page, /^Acorn/).locator('img');
  await openTab(page, 'Horses');
  await expect(photo).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await setOffline(page);
  await page.reload();
  await openTab(page, 'Horses');
  await expect(photo).toBeVisible();

  await owner.delete(`/horses/${horse.id}/sharers/${fan.id}`);
  await setOffline(page, false);
  const isKept = async url =>
    Boolean(await caches.match(url, {ignoreSearch: true, ignoreVary: true}));
  await expect.poll(() => page.evaluate(isKept, horse.photoUrl)).toBe(false);
});
