import {yardOn} from '../../server/testing/calendar.js';
import {
  button,
  expect,
  expectAccessible,
  inSheet,
  openTab,
  screenshot,
  test,
  visibleText,
} from './harness/index.js';

const FIRST = '2024-03-05T09:00:00.000Z';
const YEAR = ['2024-01-01', '2024-08-01'];

/** Sterling and Pip share a six-weekly farrier. `open` shows Sterling a week after the first. */
async function sharedFarrier({server, page, openApp}) {
  const {owner, mark, horses} = await yardOn(server, 'Pip');
  const [sterling, pip] = horses;
  await sterling.add({startAt: FIRST, withHorseIds: [pip.id]});
  const open = async () => {
    await page.clock.setSystemTime('2024-03-12T12:00Z');
    await openApp(owner);
    await openTab(page, 'Horses');
    await button(page, /Sterling/)
      .first()
      .click();
  };
  const [visits, pipsVisits] = [
    await sterling.list(...YEAR),
    await pip.list(...YEAR),
  ];
  return {mark, sterling, pip, visits, pipsVisits, open};
}

const visitOn = (page, day) =>
  button(page, new RegExp(`^Front shoes.* ${day}`)).first();

test('a shift names the real next date, what it replaces and the other horse', async ({
  server,
  page,
  openApp,
}) => {
  const {mark, sterling, visits, open} = await sharedFarrier({
    server,
    page,
    openApp,
  });
  await mark(visits[1], {startAt: '2024-04-18T08:00:00Z'});
  await mark(visits[2], {skipped: true});
  await mark(visits[3], {notes: 'Studs'});
  await open();

  await button(page, /^Overdue/).click();
  await inSheet(page, 'Mark done').click();
  await expect(button(page, /^When was it done\?, date/)).toBeVisible();
  await expect(visibleText(page, 'Also for Pip.')).toBeVisible();
  await inSheet(page, 'Mark done').click();
  await expect(
    visibleText(
      page,
      /planned for Thu,? 18 April.*one visit: Thu,? 18 April.*Also for Pip/,
    ),
  ).toBeVisible();
  await screenshot(page, 'calendar-shift');
  await button(page, /^Shift to Tue,? 23 April/).click();
  await expect(visibleText(page, /next visit is on/)).toBeVisible();
  expect(
    (await sterling.list(...YEAR))
      .slice(2)
      .map(({skipped, notes}) => [skipped, notes]),
  ).toEqual([
    [true, ''],
    [false, 'Studs'],
  ]);
});

test('a record is corrected and deleted in History, and the other horse keeps its own', async ({
  server,
  page,
  openApp,
}) => {
  const {mark, sterling, pip, visits, open} = await sharedFarrier({
    server,
    page,
    openApp,
  });
  await mark(visits[0], {done: true, allHorses: true});
  const pipsRecords = await pip.records();
  await open();
  await button(page, 'More').click();
  await inSheet(page, /^History/).click();

  await button(page, /5 March.*Done$/).click();
  await screenshot(page, 'calendar-record');
  await inSheet(page, 'Edit record').click();
  await button(page, /^When.*, date/).click();
  await page.getByLabel('Pick a date').fill('2024-03-20');
  await button(page, 'Save').click();
  await expect(visibleText(page, /cannot be in the future/)).toBeVisible();
  await screenshot(page, 'calendar-record-editor');
  await page.getByLabel('Pick a date').fill('2024-03-06');
  await button(page, 'Save').click();

  await button(page, /6 March.*Done$/).click();
  await inSheet(page, 'Delete record').click();
  await expect(visibleText(page, /Only this horse’s record/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(visibleText(page, 'Deleted')).toBeVisible();
  expect(await sterling.records()).toEqual([]);
  expect(await sterling.list(...YEAR)).toHaveLength(visits.length);
  expect(await pip.records()).toEqual(pipsRecords);
});

test('a companion is named only on its own day, and Undo gives each horse its own time back', async ({
  server,
  page,
  openApp,
}) => {
  const {mark, pip, pipsVisits, open} = await sharedFarrier({
    server,
    page,
    openApp,
  });
  await mark(pipsVisits[1], {startAt: '2024-04-16T14:00:00Z'});
  await mark(pipsVisits[2], {startAt: '2024-05-30T08:00:00Z'});
  const before = await pip.list(...YEAR);
  await open();
  await expect(visitOn(page, '16 April')).toHaveAccessibleName(/With Pip$/);
  await expect(visitOn(page, '28 May')).toHaveAccessibleName(/6 weeks$/);

  await visitOn(page, '16 April').click();
  await inSheet(page, 'Move to another day').click();
  await button(page, /^Move to.*, date/).click();
  await page.getByLabel('Pick a date').fill('2024-04-19');
  await inSheet(page, 'Move').click();
  await expect(visibleText(page, /19 April.*, also for Pip/)).toBeVisible();
  await screenshot(page, 'calendar-undo');
  await button(page, 'Undo').click();
  await expect.poll(() => pip.list(...YEAR)).toEqual(before);
});

test('a moved visit is edited from its real date, with a warning of what is replaced', async ({
  server,
  page,
  openApp,
}) => {
  const {mark, sterling, visits, open} = await sharedFarrier({
    server,
    page,
    openApp,
  });
  await mark(visits[1], {startAt: '2024-04-18T08:00:00Z'});
  await mark(visits[2], {startAt: '2024-05-31T08:00:00Z', notes: 'Studs'});
  await open();

  await visitOn(page, '18 April').click();
  await inSheet(page, 'Edit event').click();
  await expect(button(page, /^When, date.*18 April/)).toBeVisible();
  await page.getByRole('radio', {name: '8 weeks', exact: true}).click();
  await expect(visibleText(page, /one visit: Fri,? 31 May/)).toBeVisible();
  await screenshot(page, 'calendar-series-editor');
  await button(page, 'Save').click();
  await expect(visibleText(page, /^Saved for/)).toBeVisible();
  expect(
    (await sterling.list(...YEAR))
      .slice(1)
      .map(({startAt, notes}) => [startAt.slice(5, 10), notes]),
  ).toEqual([
    ['04-18', ''],
    ['06-13', 'Studs'],
  ]);
});
