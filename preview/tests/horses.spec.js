import {insertBaseEntries} from '../../server/src/features/pedigree/import/store.js';
import {
  button,
  choosePhotos,
  expect,
  expectAccessible,
  jpeg,
  openTab,
  screenshot,
  test,
  topSheet,
  visibleText,
} from './harness/index.js';

const horsesOf = owner => owner.all(`/users/${owner.id}/horses`);

async function startHorse(page, name, sex) {
  await openTab(page, 'Horses');
  await button(page, 'New horse').click();
  await page.getByLabel('Name', {exact: true}).fill(name);
  await page.getByRole('radio', {name: sex}).click();
}

test('Acceptance 1: a new account adds its first horse, and it lists', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await openTab(page, 'Horses');
  await expect(visibleText(page, 'Add your first horse')).toBeVisible();
  await screenshot(page, 'horses-empty');

  await button(page, 'Add horse').click();
  await page.getByLabel('Name', {exact: true}).fill('Maple');
  await page.getByRole('radio', {name: 'Mare'}).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(button(page, /^Maple/)).toBeVisible();
  await expect(visibleText(page, 'Add your first horse')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'horses-one');
});

test('Acceptance 4: a tag leads another user to the pedigree and the horse’s posts', async ({
  server,
  openApp,
}) => {
  const [owner, follower] = [await server.signUp(), await server.signUp()];
  const sire = await owner.post('/pedigree', {name: 'Rebel', sex: 'stallion'});
  await owner.post('/horses', {name: 'Juniper', sex: 'mare', sireId: sire.id});
  await owner.post('/posts', {text: 'Mucking out'});
  await follower.put(`/users/${owner.id}/follow`);

  const ownersPhone = await openApp(owner);
  await button(ownersPhone, 'New post').click();
  await ownersPhone.getByRole('textbox').first().fill('Clear round today');
  await ownersPhone.getByRole('checkbox', {name: 'Juniper'}).click();
  await button(ownersPhone, 'Publish').click();
  await expect.poll(() => follower.all('/feed')).toHaveLength(2);

  const page = await openApp(follower);
  await page.getByRole('link', {name: /Juniper/}).click();
  await expect(page.getByRole('tab', {name: 'Pedigree'})).toBeInViewport();
  await expect(visibleText(page, 'Clear round today')).toBeInViewport();
  await expect(visibleText(page, 'Mucking out')).toHaveCount(0);

  await openTab(page, 'Pedigree');
  await expect(button(page, 'Sire: Rebel')).toBeVisible();
  await expect(visibleText(page, 'Unknown', {exact: true})).toHaveCount(3);
  await expectAccessible(page);
});

test('saves the chosen part of a photo, and a typed dam with her own sire', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp();
  const page = await openApp(owner);
  await startHorse(page, 'Juniper', 'Mare');

  await button(page, 'Add a photo').click();
  await choosePhotos(page, button(page, /library/i), {
    name: 'juniper.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg({width: 400, height: 400}),
  });
  const photo = page.getByRole('img', {name: /Kept in view/});
  await photo.click({position: {x: 160, y: 40}});
  await expect(photo).toHaveAccessibleName(/80% across, 20% down/);
  await page.getByTestId('focus-ring').hover();
  await page.mouse.down();
  const {x, y} = await photo.boundingBox();
  await page.mouse.move(x - 30, y + 40, {steps: 8});
  await page.mouse.up();

  const typeParent = async (field, name) => {
    await field.click();
    await topSheet(page).getByRole('searchbox').fill(name);
    await button(page, `Enter “${name}” by hand`).click();
  };
  await typeParent(button(page, /^Dam:/), 'Clover');
  await typeParent(button(topSheet(page), /^Sire:/), 'Sandpiper');
  await button(page, 'Add sire').click();
  await expect(button(page, 'Sire: Sandpiper')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add dam').click();
  await expect(visibleText(page, 'by Sandpiper')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, /^Juniper/)).toBeVisible();
  const [horse] = await horsesOf(owner);
  expect(horse.photo).toMatchObject({focusX: 0, focusY: 0.2});
  expect(await owner.get(`/pedigree/${horse.pedigreeId}`)).toMatchObject({
    dam: {name: 'Clover', sire: {name: 'Sandpiper'}},
  });
});

test('unlinking a wrong base entry brings back the owner’s own dam and facts', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp();
  const wrongDam = {name: 'Stranger', sex: 'mare'};
  const name = `Namesake ${owner.handle}`;
  const entry = {
    name,
    sex: 'mare',
    breed: 'Fell',
    birthYear: 2012,
    dam: wrongDam,
  };
  await insertBaseEntries(server.db, [wrongDam, entry], {});
  const dam = await owner.post('/pedigree', {name: 'Heather', sex: 'mare'});
  const own = await owner.post('/horses', {
    name: 'Sorrel',
    sex: 'mare',
    birthYear: 2014,
    damId: dam.id,
  });
  const page = await openApp(owner);
  await openTab(page, 'Horses');
  await button(page, /^Sorrel/)
    .first()
    .click();
  const openLink = async () => {
    await button(page, /^Edit/).click();
    await button(page, /^Entry in the pedigree base/).click();
  };
  const save = async () => {
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toHaveCount(0);
  };

  await openLink();
  await topSheet(page).getByRole('searchbox').fill(name);
  await button(page, new RegExp(`^${name}`)).click();
  await save();
  expect(await horsesOf(owner)).toMatchObject([
    {breed: 'Fell', dam: {name: 'Stranger'}},
  ]);

  await openLink();
  await button(page, 'Remove').click();
  await expect(button(page, 'Dam: Heather')).toBeVisible();
  await expect(page.getByLabel('Registered name', {exact: true})).toHaveValue(
    '',
  );
  await screenshot(page, 'horses-unlinked');
  await save();
  expect(await owner.get(`/horses/${own.id}`)).toEqual(own);
});

test('links a horse to a generated base entry, which says so wherever it shows', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp();
  const dam = {name: `Heather ${owner.handle}`, sex: 'mare'};
  const name = `Sorrel ${owner.handle}`;
  const entry = {name, sex: 'mare', breed: 'Fell', birthYear: 2012, dam};
  await insertBaseEntries(server.db, [dam, entry], {generated: true});
  const page = await openApp(owner);
  await startHorse(page, 'Sorrel', 'Mare');

  await button(page, /^Entry in the pedigree base/).click();
  await topSheet(page).getByRole('searchbox').fill(name);
  await button(page, new RegExp(`^${name} Generated`)).click();
  await expect(button(page, /^Dam:/)).toHaveCount(0);
  await screenshot(page, 'horses-linked');
  await button(page, 'Save').click();

  await button(page, /^Sorrel.*Fell.*\(generated\)/).click();
  await page.getByRole('tab', {name: 'Pedigree'}).click();
  await expect(visibleText(page, /generated, not real horses/)).toBeVisible();
  await screenshot(page, 'horses-generated');
  await button(page, /^Dam: Heather.*\(generated\)/).click();
  await expect(visibleText(page, /not a real horse$/)).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await screenshot(page, 'horses-generated-entry');

  expect((await horsesOf(owner))[0].unlinked).toMatchObject({
    registeredName: null,
    breed: null,
    birthYear: null,
  });
});

test('drags the first of 40 horses to the end, scrolling on the way', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp();
  for (let number = 1; number <= 40; number += 1) {
    await owner.post('/horses', {name: `Mare ${number}`, sex: 'mare'});
  }
  const page = await openApp(owner);
  await openTab(page, 'Horses');
  await button(page, 'Reorder horses').click();
  await expect(button(page, 'Mare 1, 1 of 40')).toBeVisible();
  await expectAccessible(page);

  const {x, y, height} = await page.getByTestId('handles').boundingBox();
  await page.mouse.move(x + 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 180, {steps: 5});
  await expect(button(page, 'Mare 1, 3 of 40')).toBeVisible();
  await screenshot(page, 'horses-dragging');
  await page.mouse.move(x + 20, y + height, {steps: 5});
  await expect(button(page, 'Mare 1, 40 of 40')).toBeInViewport();
  await page.mouse.up();
  await button(page, 'Save').click();

  await expect(button(page, /^Mare 2 /)).toBeVisible();
  expect((await horsesOf(owner)).at(-1).name).toBe('Mare 1');
});

test('in the largest font, the editor scrolls to an error that is out of sight', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp(), {width: 320, fontScale: 2});
  await openTab(page, 'Horses');
  await button(page, 'New horse').click();
  await page.getByLabel('Name', {exact: true}).fill('W'.repeat(60));
  await page.getByLabel('Microchip number').fill('985101045012345');
  await button(page, 'Save').click();
  await expect(visibleText(page, /^Choose mare/)).toBeInViewport();
});
