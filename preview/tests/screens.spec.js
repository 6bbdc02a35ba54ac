import {readdirSync} from 'node:fs';
import {basename} from 'node:path';
import {addDemo} from './harness/demo.js';
import {drive} from './harness/driver.js';
import {
  button,
  expect,
  expectAccessible,
  expectText,
  expectWithinWidth,
  openTab,
  screenshot,
  setOffline,
  test as base,
  topSheet,
  visibleText,
} from './harness/index.js';
import {rideTo, startRide} from './harness/rides.js';
import {EMPTY_SCREENS, SCREENS} from './harness/screens.js';
import {SHEETS} from './harness/sheets.js';

const PHONES = [
  {width: 320, height: 640},
  {width: 430, height: 932},
];
const LONG_MS = 600_000;
const ROW_MS = 60_000;

const idOf = ({name, view}) => (view ? `${name}-${view}` : name);
const rowOf = id =>
  [...SCREENS, ...EMPTY_SCREENS].find(row => idOf(row) === id);
const LOADING = SCREENS.filter(row => !row.local);

const test = base.extend({
  /** Calls `visit` for each row, with one phone for each account. */
  eachScreen: async ({server: {demo}, openApp}, provide) => {
    const phones = {};
    const phoneOf = async account => {
      const page = await openApp(demo.accounts[account]);
      const driver = await drive(page);
      const open = ({name, tab, params}) =>
        driver.open({name, tab, params: params?.(demo)});
      return {page, ...driver, open};
    };

    await provide(async (rows, visit) => {
      // The limit is for each row, so that a table can grow.
      test.setTimeout(LONG_MS + rows.length * ROW_MS);
      const faults = [];
      for (const {as = 'rider', ...row} of rows) {
        const phone = (phones[as] ??= await phoneOf(as));
        await phone.forget();
        // One run reports every screen at fault.
        await test
          .step(idOf(row), () => visit(row, phone), {timeout: ROW_MS})
          .catch(error => faults.push(`${idOf(row)}: ${error.message}`));
      }
      expect(faults.length, faults.join('\n\n')).toBe(0);
    });
  },
});

test.use({serverSetup: {fill: addDemo}});
test.describe.configure({timeout: LONG_MS});

async function inspect(page, name) {
  // Starting with the size that the page already has saves a layout.
  const isWide = page.viewportSize().width === PHONES[1].width;
  for (const size of isWide ? PHONES.toReversed() : PHONES) {
    await page.setViewportSize(size);
    await screenshot(page, `${name}-${size.width}`);
    await expectWithinWidth(page);
    await expectAccessible(page);
  }
}

async function follow(steps, page) {
  for (const step of steps ?? []) {
    await step(page);
  }
}

async function closeSheets(page) {
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0, {timeout: 500});
  }).toPass({timeout: 10_000});
}

async function expectLoaded(row, {page, answer}) {
  const rounds = await answer();
  expect(rounds.length, JSON.stringify(rounds)).toBeLessThanOrEqual(
    row.rounds ?? 2,
  );
  await follow(row.steps, page);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  if (row.shows) {
    await expectText(page, row.shows);
  }
}

test('the table lists every screen', ({eachScreen}) =>
  eachScreen(SCREENS.slice(0, 1), async (_, {screenNames}) => {
    expect(new Set(SCREENS.map(row => row.name))).toEqual(
      new Set(await screenNames()),
    );
  }));

test('the tables list every sheet', () => {
  const sheets = readdirSync(new URL('../../app/src', import.meta.url), {
    recursive: true,
  })
    .map(path => basename(path, '.js'))
    .filter(name => /^\w+Sheet$/.test(name));
  // These two are opened by the tests of signing in and of a ride.
  const listed = [
    'DemoAccountsSheet',
    'FinishRideSheet',
    ...SHEETS.flatMap(row => row.sheet ?? []),
  ];
  expect(new Set(listed)).toEqual(new Set(sheets));
});

test('signing in and the first login fit and are accessible', async ({
  openApp,
}) => {
  const page = await openApp();
  await expectText(page, 'Try a demo account');
  await inspect(page, 'full-SignIn');
  await button(page, 'Try a demo account').click();
  await expectText(topSheet(page), 'Lena Marsh');
  await inspect(page, 'sheet-demo-accounts');
  await closeSheets(page);
  await button(page, 'Start a fresh account').click();
  await expectText(page, 'Account type');
  await inspect(page, 'full-FirstLogin');
});

test('full screens show at once what their list knew, and load in two rounds', ({
  eachScreen,
}) =>
  eachScreen(SCREENS, async (row, phone) => {
    if (row.from) {
      await phone.open(rowOf(row.from));
      await phone.answer();
    }
    await phone.open(row);
    if (row.from && row.shows) {
      await expectText(phone.page, row.shows);
    }
    await expectLoaded(row, phone);
    await inspect(phone.page, `full-${idOf(row)}`);
  }));

test('sheets, menus and questions fit and are accessible', ({eachScreen}) =>
  eachScreen(
    SHEETS.map(sheet => ({...rowOf(sheet.on), view: sheet.view, sheet})),
    async ({sheet, ...row}, phone) => {
      const {page} = phone;
      await phone.open(row);
      await expectLoaded(row, phone);
      try {
        await follow(sheet.steps, page);
        await expectText(topSheet(page), sheet.shows);
        await inspect(page, `sheet-${sheet.view}`);
      } finally {
        await setOffline(page, false);
        await closeSheets(page);
        await follow(sheet.leave, page);
      }
    },
  ));

test('a ride fits and is accessible at every stage', async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.demo.accounts.rider);
  const after = async (name, shows, view) => {
    await button(page, name).last().click();
    await expectText(page, shows);
    await inspect(page, `ride-${view}`);
  };

  await page.context().grantPermissions([]);
  await openTab(page, 'Ride');
  await after('Start', 'Location is off', 'denied');
  await startRide(page);
  await rideTo(page, 20, '0.02');
  await inspect(page, 'ride-recording');
  await setOffline(page);
  await after('Pause', 'Paused', 'paused');
  await after('Stop', 'Who did you ride?', 'finish');
  await after('Discard', 'Discard this ride?', 'discard');
  await button(page, 'Keep it').click();
  await button(page, 'Save').click();
  await visibleText(page, 'Waiting to sync').scrollIntoViewIfNeeded();
  await inspect(page, 'ride-queued');
});

test('empty screens say what is missing', ({eachScreen}) =>
  eachScreen(EMPTY_SCREENS, async (row, phone) => {
    await phone.open(row);
    await expectLoaded(row, phone);
    await inspect(phone.page, `empty-${idOf(row)}`);
  }));

test('failed screens offer Retry, which loads them', ({eachScreen}) =>
  eachScreen(LOADING, async (row, {page, forgetAll, open, answer}) => {
    const retry = button(page, 'Retry');
    await page.route(
      url => !/^\/(health|media)/.test(url.pathname),
      route => route.fulfill({status: 503}),
    );
    try {
      await forgetAll();
      await open(row);
      await answer();
      await expect(retry.first()).toBeVisible();
      await inspect(page, `failed-${idOf(row)}`);
    } finally {
      await page.unrouteAll();
    }
    await expect(async () => {
      await retry.first().click({timeout: 1000});
      await expect(retry).toHaveCount(0, {timeout: 500});
    }).toPass({timeout: 10_000});
    await expectText(page, row.shows);
  }));

test('offline screens say so, with nothing saved', ({eachScreen}) =>
  eachScreen(LOADING, async (row, {page, forgetAll, open}) => {
    await setOffline(page);
    await forgetAll();
    await open(row);
    await expectText(page, 'You’re offline');
    await inspect(page, `offline-${idOf(row)}`);
  }));

test('offline screens keep what is saved', ({eachScreen}) =>
  eachScreen(
    SCREENS.filter(row => row.saved),
    async (row, phone) => {
      await phone.open(row);
      await expectLoaded(row, phone);
      await setOffline(phone.page);
      try {
        await expectText(phone.page, 'You’re offline.');
        await expectText(phone.page, row.shows);
        await inspect(phone.page, `saved-${idOf(row)}`);
      } finally {
        await setOffline(phone.page, false);
      }
      await expect(visibleText(phone.page, 'You’re offline.')).toHaveCount(0);
    },
  ));
