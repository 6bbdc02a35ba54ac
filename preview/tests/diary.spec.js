import {horseWithCalendar} from '../../server/testing/calendar.js';
import {inDays} from '../../server/testing/world.js';
import {
  button,
  expect,
  expectText,
  expectWithinWidth,
  openTab,
  test,
} from './harness/index.js';

const FAILURES = [
  ['nothing', /^\/(calendars|diary|users\/.*horses)/, 'That didn’t load'],
  ['no horse', /^\/users\/.*horses/, 'Part of the diary hasn’t loaded yet.'],
];

for (const [what, failing, says] of FAILURES) {
  test(`a diary of which ${what} has loaded says so, and one Retry brings it all, in large text`, async ({
    server,
    page,
    openApp,
  }) => {
    const owner = await server.signUp();
    const horse = await horseWithCalendar(owner);
    await horse.add({startAt: inDays(1)});
    await page.context().route(
      ({pathname}) => failing.test(pathname),
      route => route.fulfill({status: 503}),
    );
    await openApp(owner, {fontScale: 2});
    await openTab(page, 'Horses');
    await page.getByRole('tab', {name: 'Diary'}).click();
    await expectText(page, says);

    await page.context().unrouteAll();
    await button(page, 'Retry').click();
    await expectText(page, 'Front shoes');
    await expect(button(page, 'Retry')).toHaveCount(0);
    await expectWithinWidth(page);
  });
}
