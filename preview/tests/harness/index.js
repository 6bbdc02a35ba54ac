import {test as base, expect} from '@playwright/test';
import {startTestServer} from '../../../server/testing/server.js';
import {button} from './actions.js';

export {expect};
export {jpeg} from '../../../server/testing/pictures.js';
export * from './actions.js';
export * from './checks.js';

const SERVER_FIXTURE = {scope: 'worker', timeout: 120_000};

async function provideServer(provide, env) {
  const server = await startTestServer({preview: true, env});
  await provide(server);
  await server.stop();
}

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
  /** The API tests' server, which here serves the preview too: `server.signUp()`. */
  // Playwright reads what a fixture needs from its first parameter's pattern.
  server: [({}, provide) => provideServer(provide), SERVER_FIXTURE],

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
      async ({}, provide) => {
        const mock = await startMock();
        await provide(mock);
        mock.stop();
      },
      {scope: 'worker'},
    ],
    server: [
      ({mock}, provide) => provideServer(provide, mock.env),
      SERVER_FIXTURE,
    ],
  });
