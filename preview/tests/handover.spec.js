import {horseWithCalendar} from '../../server/testing/calendar.js';
import {handOver, offerPath, offerTo} from '../../server/testing/handovers.js';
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

async function saleOn(server) {
  const seller = await server.signUp({displayName: 'Fernhollow Stud'});
  const buyer = await server.signUp({displayName: 'Priya Nair'});
  const horse = await horseWithCalendar(seller, 'Acorn');
  await seller.patch(`/horses/${horse.id}`, {
    bredByOwner: true,
    birthYear: 2024,
  });
  await horse.add({
    kind: 'vet',
    title: 'Flu',
    notes: 'Left side of the neck.',
    startAt: inDays(-30),
    repeatWeeks: null,
    done: true,
  });
  await horse.add({startAt: inDays(5)});
  const post = await seller.post('/posts', {
    text: 'Weaned today',
    horseIds: [horse.id],
  });
  return {seller, buyer, horse, post};
}

async function openHorse(page, name) {
  await openTab(page, 'Horses');
  await button(page, new RegExp(`^${name}`)).click();
}

test('marking a horse sold leads to an offer, which the buyer accepts from Activity', async ({
  server,
  openApp,
}) => {
  const {seller, buyer, horse} = await saleOn(server);
  const page = await openApp(seller);
  await openHorse(page, 'Acorn');
  await button(page, 'Edit').click();
  await page.getByRole('radio', {name: 'Sold'}).click();
  await button(page, 'Save').click();
  await expect(visibleText(page, /Is the buyer here too/)).toBeVisible();
  await screenshot(page, 'handover-suggested');
  await button(page, 'Hand over').last().click();
  await page.getByLabel('New owner').fill(buyer.handle.slice(0, 8));
  await button(page, /^Priya Nair/).click();
  await button(page, 'Offer').click();
  await expect(visibleText(page, /^Choose whether the records/)).toBeVisible();
  await expect(visibleText(page, 'Left side of the neck.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'handover-form');
  await page.getByRole('radio', {name: 'Send copies'}).click();
  await button(page, 'Offer').click();
  await expect(visibleText(page, `Offered to @${buyer.handle}`)).toBeVisible();

  const buyers = await openApp(buyer);
  await button(buyers, /^Activity/).click();
  await expect(visibleText(buyers, /^With records/)).toBeVisible();
  await screenshot(buyers, 'handover-notice');
  await button(buyers, 'Accept Acorn').click();
  await inSheet(buyers, 'Accept').click();
  await expect(visibleText(buyers, /Front shoes/).first()).toBeVisible();
  await screenshot(buyers, 'handover-accepted');

  await button(buyers, 'Page and posts').click();
  await expect(visibleText(buyers, 'Bred by')).toBeVisible();
  await screenshot(buyers, 'handover-page');
  await button(buyers, /^(More|Options)/)
    .last()
    .click();
  await inSheet(buyers, 'Remove from Acorn’s page').click();
  await inSheet(buyers, 'Remove').click();
  await expect(visibleText(buyers, 'No posts yet')).toBeVisible();

  // The seller's phone was left on the horse's calendar.
  await expect(page.getByRole('tab', {name: 'Calendar'})).toHaveCount(0);
  expect((await seller.get(`/horses/${horse.id}`)).ownerId).toBe(buyer.id);
});

test('a seller follows her past horse, hides her name and deletes a record', async ({
  server,
  openApp,
}) => {
  const {seller, buyer, horse} = await saleOn(server);
  await handOver(seller, buyer, horse, true);
  const page = await openApp(seller);
  await openTab(page, 'Horses');
  await expect(visibleText(page, `Now with @${buyer.handle}`)).toBeVisible();
  await screenshot(page, 'handover-past');
  await button(page, /^Follow.*Acorn/).click();
  const seenByBuyer = () => buyer.get(`/horses/${horse.id}`);
  await expect.poll(seenByBuyer).toMatchObject({followerCount: 1});

  await button(page, /^Acorn/).click();
  await page.getByRole('switch', {name: 'Hide my name'}).click();
  await expect.poll(seenByBuyer).toMatchObject({bredBy: {handle: null}});
  await screenshot(page, 'handover-former');
  await button(page, 'Delete Flu').click();
  await inSheet(page, 'Delete').click();
  await expect(visibleText(page, 'No records')).toBeVisible();
  expect(await buyer.all(`/horses/${horse.id}/records`)).toHaveLength(1);
});

test('an offer is withdrawn, or declined and then refused; a follower can unfollow', async ({
  server,
  openApp,
}) => {
  const {seller, buyer, horse} = await saleOn(server);
  await offerTo(seller, buyer, horse, true);
  const page = await openApp(seller);
  const openHandover = async () => {
    await button(page, 'More').click();
    await inSheet(page, /^Hand over/).click();
  };
  await openHorse(page, 'Acorn');
  await openHandover();
  await expect(visibleText(page, 'Acorn is on offer')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'handover-open');
  await button(page, 'Withdraw offer').click();
  await expect
    .poll(() => seller.get(offerPath(horse)))
    .toMatchObject({offer: null});

  await offerTo(seller, buyer, horse);
  const buyers = await openApp(buyer);
  await button(buyers, /^Activity/).click();
  await button(buyers, 'Decline Acorn').click();
  await inSheet(buyers, 'Decline').click();
  await expect(visibleText(buyers, 'No activity yet')).toBeVisible();
  await openHandover();
  await page.getByLabel('New owner').fill(buyer.handle);
  await page.getByRole('radio', {name: 'Don’t send'}).click();
  await button(page, 'Offer').click();
  await expect(visibleText(page, /ask again in 30 days/)).toBeVisible();

  await buyer.put(`/horses/${horse.id}/follow`);
  await handOver(seller, await server.signUp(), horse);
  await button(buyers, 'Unfollow Acorn').click();
  await expect
    .poll(() => buyer.get(`/horses/${horse.id}`))
    .toMatchObject({following: false});
  await screenshot(buyers, 'handover-follower');
});

test('“Add foal” starts from the dam, says colt and filly, and offers your own stallion first', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp();
  const dam = await owner.post('/horses', {name: 'Juniper', sex: 'mare'});
  await owner.post('/horses', {name: 'Pip', sex: 'gelding'});
  const sire = await owner.post('/horses', {name: 'Rebel', sex: 'stallion'});
  const page = await openApp(owner);
  await openHorse(page, 'Juniper');
  await screenshot(page, 'foal-dam');
  await button(page, 'Add foal').click();
  await page.getByLabel('Name', {exact: true}).fill('Acorn');
  await expect(page.getByRole('radio', {name: 'Filly'})).toBeVisible();
  await page.getByRole('radio', {name: 'Colt'}).click();
  await button(page, /^Sire/).click();
  await expect(topSheet(page).getByText(/^(Pip|Rebel|Juniper)$/)).toHaveText([
    'Rebel',
    'Pip',
  ]);
  await screenshot(page, 'foal-sire');
  await inSheet(page, /^Rebel/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page
    .getByRole('switch', {name: 'I bred this horse'})
    .scrollIntoViewIfNeeded();
  await screenshot(page, 'foal-editor');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await owner.all(`/users/${owner.id}/horses`))[3])
    .toMatchObject({
      name: 'Acorn',
      sex: 'stallion',
      damId: dam.pedigreeId,
      sireId: sire.pedigreeId,
      bredByOwner: true,
    });
});

test('a seller who was offline finds her tick and her plan under Past horses', async ({
  server,
  openApp,
}) => {
  const {seller, buyer, horse} = await saleOn(server);
  await horse.add({title: 'Trim', notes: 'Cash only', startAt: inDays(1)});
  const page = await openApp(seller);
  await openTab(page, 'Horses');
  await page.getByRole('tab', {name: 'Diary'}).click();
  const tick = page.getByRole('checkbox', {name: /Trim/});
  await expect(tick).toBeVisible();
  await setOffline(page);
  await tick.click();
  await handOver(seller, buyer, horse, false);
  await setOffline(page, false);
  await expect.poll(async () => (await horse.records()).length).toBe(2);

  await page.getByRole('tab', {name: 'List'}).click();
  await button(page, /^Acorn.*Now with/).click();
  await expect(button(page, 'Delete Trim')).toBeVisible();
  await page.getByRole('radio', {name: 'Plans and notes'}).click();
  await expect(visibleText(page, 'Cash only')).toBeVisible();
  await screenshot(page, 'handover-kept-plans');
  await expectAccessible(page);
});
