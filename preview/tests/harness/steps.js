// What a row of the screen tables does once its screen has loaded.
import {button, choosePhotos, jpeg, setOffline, topSheet} from './index.js';

const inFront = async page =>
  (await page.getByRole('dialog').count()) > 0 ? topSheet(page) : page;

/** Taps the first such control, in the sheet if one is open. */
export const tap =
  (name, role = 'button') =>
  async page =>
    (await inFront(page)).getByRole(role, {name, exact: true}).first().click();

export const searchFor = text => async page =>
  (await inFront(page)).getByRole('searchbox').fill(text);

export const type = (name, text) => page =>
  page.getByRole('textbox', {name, exact: true}).fill(text);

export const loseSignal = page => setOffline(page);

export async function addPhoto(page) {
  await button(page, 'Add photos').click();
  await choosePhotos(page, button(page, 'Choose from library'), {
    name: 'yard.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg(),
  });
  await page.getByRole('dialog').waitFor({state: 'detached'});
}
