import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {defineConfig} from '@playwright/test';

const chromiumOnPath = () =>
  process.env.PATH.split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(folder, name),
      ),
    )
    .find(existsSync);

export default defineConfig({
  testDir: 'tests',
  testMatch: '*.spec.js',
  globalSetup: './tests/harness/buildPreview.js',
  forbidOnly: Boolean(process.env.CI),
  // Another try tells a busy machine from a fault; the report still names the test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    viewport: {width: 390, height: 844},
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // On a busy machine a sliding sheet can look still, and then move from under a tap.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM || chromiumOnPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
