import {yardOn} from '../../server/testing/calendar.js';
import {accept} from '../../server/testing/handovers.js';
import {inDays} from '../../server/testing/world.js';
import {drawPaper} from '../../server/src/demo/pictures/papers.js';
import {
  button,
  choosePhotos,
  expect,
  expectAccessible,
  inSheet,
  openTab,
  screenshot,
  setOffline,
  test,
  visibleText,
} from './harness/index.js';

const VET = {role: 'Vet', name: 'Ann Hale', phone: '01632 960123'};
const dentist = {
  kind: 'vet',
  title: 'Dentist',
  startAt: inDays(-2),
  repeatWeeks: null,
};

async function openSterling(openApp, owner) {
  const page = await openApp(owner);
  await openTab(page, 'Horses');
  await button(page, /Sterling/)
    .first()
    .click();
  return page;
}

test('a bill is ticked with its visit offline, and read full size once sent', async ({
  server,
  openApp,
}) => {
  const {owner, horse} = await yardOn(server);
  await horse.add(dentist);
  const page = await openSterling(openApp, owner);
  await button(page, /^Overdue/).click();
  await setOffline(page);
  await inSheet(page, 'Mark done').click();
  await inSheet(page, 'Add photos').click();
  await choosePhotos(page, button(page, 'Choose from library'), {
    name: 'bill.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPaper('bill'),
  });
  await expect(visibleText(page, '1 of 6')).toBeVisible();
  await screenshot(page, 'record-ticking');
  await inSheet(page, 'Mark done').click();
  await button(page, /^History and notes/).click();
  await button(page, /^Dentist.*waiting to sync/)
    .last()
    .click();
  await expect(visibleText(page, /^Waiting$/)).toBeVisible();
  await screenshot(page, 'record-waiting');

  await setOffline(page, false);
  await expect(inSheet(page, 'Remove photo 1')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'record-photos');
  await inSheet(page, 'Photo 1 of 1').click();
  await expect(
    page.getByRole('img', {name: 'Photo 1 of 1'}).locator('img'),
  ).toHaveJSProperty('naturalHeight', 1754);
  await screenshot(page, 'record-viewer');
});

test('contacts and photos go with a horse only as the seller ticks them', async ({
  server,
  openApp,
}) => {
  const {owner, horse} = await yardOn(server);
  const buyer = await server.signUp();
  const cardPath = `/horses/${horse.id}/care-card`;
  await owner.put(cardPath, {feed: 'Soaked hay', contacts: [VET]});
  const {recordId} = await horse.add({...dentist, done: true});
  const {url} = await owner.upload(await drawPaper('bill'), 'record');
  await owner.patch(`/records/${recordId}`, {attachmentUrls: [url]});

  const page = await openSterling(openApp, owner);
  await button(page, 'More').click();
  await inSheet(page, /^Hand over/).click();
  await page.getByRole('radio', {name: 'Send copies'}).click();
  await expect(visibleText(page, 'Soaked hay')).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeHidden();
  await page.getByRole('checkbox', {name: 'The records’ photos'}).click();
  await button(page, 'Photo 1 of 1').scrollIntoViewIfNeeded();
  await expect(button(page, /^Call Ann Hale/)).toBeHidden();
  await expectAccessible(page);
  await screenshot(page, 'record-handover');
  await page.getByLabel('New owner').fill(buyer.handle);
  await button(page, 'Offer').click();
  await expect(visibleText(page, `Offered to @${buyer.handle}`)).toBeVisible();

  await accept(buyer, horse);
  expect(await buyer.get(cardPath)).toMatchObject({
    feed: 'Soaked hay',
    contacts: [],
  });
  expect((await buyer.request('GET', url)).status).toBe(200);
});
