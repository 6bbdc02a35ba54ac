import {rideOf, trotNorth} from '../../server/testing/rides.js';
import {share} from '../../server/testing/sharers.js';
import {inDays} from '../../server/testing/world.js';
import {
  button,
  expect,
  expectAccessible,
  inSheet,
  openTab,
  screenshot,
  setOffline,
  test,
  topSheet,
  visibleText,
} from './harness/index.js';

async function yardOn(server) {
  const owner = await server.signUp({displayName: 'Lena Hartley'});
  const sharer = await server.signUp({
    displayName: 'Priyadarshini Nair-Featherstonehaugh',
  });
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    birthYear: 2015,
    private: true,
  });
  const add = (who, title, days, more) =>
    who.post(`/horses/${horse.id}/events`, {
      kind: 'farrier',
      title,
      startAt: inDays(days),
      durationMin: 60,
      ...more,
    });
  return {owner, sharer, horse, add};
}

async function openMaple(page) {
  await openTab(page, 'Horses');
  await button(page, /^Maple/).click();
}

async function openSharers(page) {
  await button(page, 'More').click();
  await button(page, /^Sharers/).click();
}

test('an owner invites by search, and the sharer accepts, ticks a visit and leaves', async ({
  server,
  openApp,
}) => {
  const {owner, sharer, horse, add} = await yardOn(server);
  await add(owner, 'Front shoes', 0, {repeatWeeks: 6});
  const page = await openApp(owner);
  await openMaple(page);
  await openSharers(page);
  await expect(visibleText(page, 'Nobody shares Maple yet')).toBeVisible();
  await screenshot(page, 'sharers-empty');
  await button(page, 'Invite someone').click();
  await page.getByRole('searchbox').fill(sharer.handle);
  await expect(button(page, /^Invite Priya/)).toBeVisible();
  await screenshot(page, 'sharers-search');
  await button(page, /^Invite Priya/).click();
  await expect(visibleText(page, 'Invited', {exact: true})).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Withdraw/)).toBeVisible();

  const theirs = await openApp(sharer, {width: 320, height: 640});
  await button(theirs, /^Activity/).click();
  await expect(visibleText(theirs, /invited you to share Maple/)).toBeVisible();
  await screenshot(theirs, 'sharers-invitation');
  await button(theirs, 'Accept sharing Maple').click();
  await expect(visibleText(theirs, /Shared by Lena Hartley/)).toBeVisible();
  await expect(button(theirs, 'Edit')).toHaveCount(0);
  await expect(button(page, /^Remove Priya/)).toBeVisible();
  await screenshot(page, 'sharers-list');
  await screenshot(theirs, 'sharers-horse');

  await button(theirs, /Front shoes/)
    .first()
    .click();
  await expect(visibleText(theirs, 'Added by Lena Hartley')).toBeVisible();
  await expect(
    topSheet(theirs).getByRole('button', {name: /Skip|Move|Delete|Edit/}),
  ).toHaveCount(0);
  await screenshot(theirs, 'sharers-visit');
  await inSheet(theirs, 'Mark done').click();
  await expect
    .poll(
      async () =>
        (await owner.all(`/horses/${horse.id}/records`))[0]?.madeBy.id,
    )
    .toBe(sharer.id);

  await openTab(theirs, 'Horses');
  await expect(visibleText(theirs, 'Shared with you')).toBeVisible();
  await screenshot(theirs, 'sharers-tab');
  await button(theirs, /^Maple/).click();
  await openSharers(theirs);
  await expect(button(theirs, /^Lena Hartley/)).toBeVisible();
  await screenshot(theirs, 'sharers-as-sharer');
  await button(theirs, 'Stop sharing').click();
  await inSheet(theirs, 'Stop sharing').click();
  await expect(button(theirs, /^Maple/)).toHaveCount(0);
  await expect(visibleText(page, 'Nobody shares Maple yet')).toBeVisible();
});

test('the owner sees who made a record and who rode, and opens no route', async ({
  server,
  openApp,
}) => {
  const {owner, sharer, horse, add} = await yardOn(server);
  await share(owner, sharer, horse);
  await add(sharer, 'Trim', 0, {done: true});
  await sharer.post('/rides', rideOf(trotNorth(200), {horseId: horse.id}));
  const page = await openApp(owner);
  await openMaple(page);
  await expect(visibleText(page, /· Recorded by Priya/)).toBeVisible();
  await screenshot(page, 'sharers-record-row');
  await button(page, /^Trim/).click();
  await expect(visibleText(page, /^Recorded by Priya/)).toBeVisible();
  await screenshot(page, 'sharers-record');
  await inSheet(page, 'Close').click();
  await page.getByRole('tab', {name: 'Rides'}).click();
  await expect(visibleText(page, /^Ridden by Priya/)).toBeVisible();
  await expect(button(page, /Ridden by/)).toHaveCount(0);
  await screenshot(page, 'sharers-rides');
});

test('a shared horse is in the diary, and a ride can be moved to it', async ({
  server,
  openApp,
}) => {
  const {owner, sharer, horse, add} = await yardOn(server);
  await share(owner, sharer, horse);
  await add(owner, 'Front shoes', 1);
  await sharer.post('/rides', rideOf(trotNorth(200)));
  const page = await openApp(sharer);
  await openTab(page, 'Horses');
  await openTab(page, 'Diary');
  await expect(button(page, /^Front shoes, Maple/)).toBeVisible();

  await openTab(page, 'Ride');
  await button(page, /March 2026|Mar 2026/).click();
  await button(page, /horse$/i).click();
  await topSheet(page).getByRole('radio', {name: /Maple/}).click();
  await inSheet(page, 'Save').click();
  await expect(visibleText(page, /owner sees the date/)).toBeVisible();
  await expect
    .poll(
      async () => (await owner.get(`/horses/${horse.id}/rides`)).totals.count,
    )
    .toBe(1);
});

test('a shared horse opens offline, and is gone once the phone hears of its end', async ({
  server,
  openApp,
}) => {
  const {owner, sharer, horse, add} = await yardOn(server);
  await share(owner, sharer, horse);
  await add(owner, 'Front shoes', 3);
  const page = await openApp(sharer);
  await openMaple(page);
  await expect(button(page, /^Front shoes/)).toBeVisible();
  await setOffline(page, true);
  await owner.delete(`/horses/${horse.id}/sharers/${sharer.id}`);
  await page.reload();
  await openMaple(page);
  await expect(button(page, /^Front shoes/)).toBeVisible();
  await screenshot(page, 'sharers-offline');

  await setOffline(page, false);
  await expect(visibleText(page, 'Front shoes')).toHaveCount(0);
  await screenshot(page, 'sharers-ended');
});
