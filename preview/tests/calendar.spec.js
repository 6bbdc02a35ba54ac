import {horseWithCalendar} from '../../server/testing/calendar.js';
import {
  button,
  expect,
  expectAccessible,
  inSheet,
  openTab,
  setOffline,
  test,
  visibleText,
} from './harness/index.js';

async function openHorse(page, name) {
  await openTab(page, 'Horses');
  await button(page, new RegExp(name)).first().click();
  await page.getByRole('tab', {name: 'Calendar'}).waitFor();
}

async function pickDate(page, label, date) {
  await button(page, new RegExp(`^${label}.*, date`)).click();
  await page.getByLabel('Pick a date').fill(date);
}

async function expectShoeings(page, days) {
  for (const day of days) {
    const name = new RegExp(`^(Front shoes|Shoeing), Tue,? ${day}, .*09:00`);
    await expect(button(page, name)).toBeVisible();
  }
}

test('Acceptance 2: a farrier event repeating every 6 weeks shows its next three visits', async ({
  server,
  page,
  openApp,
}) => {
  const owner = await server.signUp();
  await horseWithCalendar(owner);
  await page.clock.setSystemTime('2027-02-26T08:00Z');
  await openApp(owner);
  await openHorse(page, 'Sterling');

  await button(page, 'Add event').click();
  await page.getByRole('radio', {name: 'Farrier'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Front shoes');
  await pickDate(page, 'When', '2027-03-02');
  await page.getByRole('radio', {name: '6 weeks', exact: true}).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expectShoeings(page, ['2 March']);

  await page.reload();
  await openHorse(page, 'Farrier in 4 days');
  await expectShoeings(page, ['2 March', '13 April', '25 May']);
  await expectAccessible(page);
});

test('a late farrier visit offers to shift the series, for every horse of the visit', async ({
  server,
  page,
  openApp,
}) => {
  const owner = await server.signUp();
  const sterling = await horseWithCalendar(owner);
  const bracken = await horseWithCalendar(owner, 'Bracken');
  await sterling.add({
    startAt: '2021-03-02T09:00:00Z',
    withHorseIds: [bracken.id],
  });
  await page.clock.setSystemTime('2021-03-11T12:00Z');
  await openApp(owner);
  await openHorse(page, 'Sterling');

  await button(page, /^Overdue.*9 days overdue/).click();
  await expectAccessible(page);
  await inSheet(page, 'Mark done').click();
  await pickDate(page, 'When was it done', '2021-03-09');
  await inSheet(page, 'Mark done').click();
  await button(page, /^Shift to Tue,? 20 April/).click();
  await expect(visibleText(page, /next visit is on/)).toBeVisible();

  await page.getByRole('radio', {name: 'Bracken'}).click();
  await expect(button(page, /9 March.*Done$/)).toBeVisible();
  await expectShoeings(page, ['20 April', '1 June']);
  await expect(button(page, /With Sterling$/).first()).toBeVisible();
});

test('one visit is moved, and the series is ended from another', async ({
  server,
  page,
  openApp,
}) => {
  const owner = await server.signUp();
  const horse = await horseWithCalendar(owner);
  await horse.add();
  await page.clock.setSystemTime('2027-03-01T12:00Z');
  await openApp(owner);
  await openHorse(page, 'Sterling');

  await button(page, /^Front shoes.*13 April/).click();
  await inSheet(page, 'Move to another day').click();
  await pickDate(page, 'Move to', '2027-04-15');
  await inSheet(page, 'Move').click();
  await expect(button(page, /15 April.*Moved$/)).toBeVisible();

  await button(page, /^Front shoes.*25 May/).click();
  await inSheet(page, 'Delete event').click();
  await button(page, /^Delete this and later ones/).click();
  await button(page, 'Delete').click();
  await expect(visibleText(page, 'Deleted')).toBeVisible();
  expect(await horse.agenda('2027-01-01', '2029-01-01')).toEqual([
    '03-02 09:00 Front shoes',
    '04-15 08:00 Front shoes',
  ]);
});

test('a large yard’s horses are found by name and read offline, private details too', async ({
  server,
  page,
  openApp,
}) => {
  const owner = await server.signUp();
  const horses = [];
  for (let index = 0; index < 30; index += 1) {
    horses.push(await horseWithCalendar(owner, `Horse ${index}`));
  }
  const zephyr = await horseWithCalendar(owner, 'Zéphyr');
  await owner.patch(`/horses/${zephyr.id}`, {
    microchipNumber: '985141000123456',
  });
  await zephyr.add({withHorseIds: horses.map(({id}) => id)});
  await page.clock.setSystemTime('2027-03-01T12:00Z');
  const synced = page.waitForResponse(
    response =>
      response.url().includes('/calendars?') &&
      response.url().endsWith(zephyr.id),
  );
  await openApp(owner);
  await (await synced).finished();
  await openHorse(page, 'Horse 0');
  await setOffline(page);

  await button(page, 'Find a horse').click();
  await page.getByRole('searchbox').fill('zeph');
  await page.getByRole('dialog').getByRole('radio', {name: 'Zéphyr'}).click();
  await expect(page.getByRole('heading', {name: 'Zéphyr'})).toBeVisible();
  await expectShoeings(page, ['2 March', '13 April']);

  await button(page, 'More').click();
  await button(page, /^Private details/).click();
  await expect(visibleText(page, '985141000123456')).toBeVisible();
});
