import {test as base, expect} from '@playwright/test';
import {startTestServer} from '../../../server/testing/server.js';
import {button} from './actions.js';

export {expect};
export {jpeg} from '../../../server/testing/pictures.js';
export * from './actions.js';
export * from './checks.js';

const SERVER_START_MS = 300_000;

/** Taps Sign in, with the stand-in provider answering as `account`. */
export async function signInAs(page, {credential}) {
  // Not `page.route`, which can miss a request just after the service worker starts.
  await page.evaluate(
    body => {
      const send = window.fetch;
      window.fetch = (url, options) => {
        if (!String(url).endsWith('/auth/session')) {
          return send(url, options);
        }
        window.fetch = send;
        return send(url, {...options, body});
      };
    },
    JSON.stringify({provider: 'local', credential}),
  );
  await button(page, 'Sign in').click();
  await page.getByRole('tab', {name: 'Feed'}).waitFor();
}

export const test = base.extend({
  /** `test.use({serverSetup: {env, fill}})`: settings, and a function whose answer is `server.demo`. */
  serverSetup: [{}, {option: true, scope: 'worker'}],

  // Reports and search span all accounts, so no file may meet another's.
  serverFor: [
    async ({serverSetup: {env, fill}}, provide) => {
      let running;
      await provide(async file => {
        if (running?.file !== file) {
          await running?.stop();
          running = {...(await startTestServer({preview: true, env})), file};
          running.demo = await fill?.(running);
        }
        return running;
      });
      await running?.stop();
    },
    {scope: 'worker'},
  ],

  /** The API tests' server, one for each file, which here serves the preview too: `server.signUp()`. */
  server: [
    async ({serverFor}, provide, {file}) => provide(await serverFor(file)),
    {timeout: SERVER_START_MS},
  ],

  baseURL: ({server}, provide) => provide(server.url),

  /**
   * `openApp(account, {width, height, fontScale})` gives the page, signed in if
   * there is an account. The first call uses the test's `page`, and each later
   * one a phone of its own. It allows notifications, unless it was `neverAsked`.
   */
  openApp: async ({browser, page: firstPage}, provide) => {
    const pages = [];
    const faults = [];

    await provide(
      async (
        account,
        {width = 390, height = 844, fontScale, neverAsked} = {},
      ) => {
        const page = pages.length
          ? await (await browser.newContext()).newPage()
          : firstPage;
        pages.push(page);
        page.on('pageerror', error => faults.push(error.stack));
        // React logs what the app's error boundary catches, and throws nothing.
        page.on('console', message => {
          if (
            message.type() === 'error' &&
            /^\w*Error\b/.test(message.text())
          ) {
            faults.push(message.text());
          }
        });
        if (!neverAsked) {
          await page.addInitScript(() =>
            localStorage.setItem('notifications/allowed', 'yes'),
          );
        }
        await page.setViewportSize({width, height});
        await page.goto(fontScale ? `/?fontScale=${fontScale}` : '/');
        if (account) {
          await signInAs(page, account);
        }
        return page;
      },
    );

    await Promise.all(pages.slice(1).map(page => page.context().close()));
    expect(faults, 'errors in the page').toEqual([]);
  },
});

/** `test`, on a server whose settings point at a mock of an outside service: the fixture `mock`. */
export const testWithMock = startMock =>
  test.extend({
    mock: [
      // Playwright reads what a fixture needs from its first parameter's pattern.
      async ({}, provide) => {
        const mock = await startMock();
        await provide(mock);
        mock.stop();
      },
      {scope: 'worker'},
    ],
    serverSetup: [
      ({mock}, provide) => provide({env: mock.env}),
      {scope: 'worker'},
    ],
  });
