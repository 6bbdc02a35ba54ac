import {expect} from '@playwright/test';
import {latitudeAt} from '../../../server/testing/rides.js';
import {button, openTab, visibleText} from './actions.js';

const moveTo = (page, metres) =>
  page
    .context()
    .setGeolocation({latitude: latitudeAt(metres), longitude: -1, accuracy: 5});

export async function startRide(page) {
  await page.context().grantPermissions(['geolocation']);
  await moveTo(page, 0);
  await openTab(page, 'Ride');
  await button(page, 'Start').click();
  // A phone reports every second, and the browser only when it is moved.
  await expect(async () => {
    await moveTo(page, 0);
    await expect(page.getByRole('img', {name: /Route/})).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
}

/** Ends `metres` north of the start, slowly enough for the 70 km/h rule. */
export async function rideTo(page, metres, shown) {
  await page.waitForTimeout(1500);
  await moveTo(page, metres);
  await expect(visibleText(page, shown, {exact: true})).toBeVisible();
}
