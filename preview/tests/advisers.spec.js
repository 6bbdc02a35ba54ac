import {
  addToBase,
  setMessagesUsed,
  yearsAgo,
} from '../../server/testing/advisers.js';
import {
  button,
  choosePhotos,
  expect,
  expectAccessible,
  jpeg,
  openTab,
  screenshot,
  setOffline,
  test,
  topSheet,
  visibleText,
} from './harness/index.js';

const DISCLAIMER = 'Not a diagnosis; consult your vet';

async function newChat(page, adviser) {
  await openTab(page, 'AI');
  await page.getByRole('radio', {name: adviser}).click();
  await button(page, 'New chat').click();
}

async function send(page, question) {
  await page.getByRole('textbox').fill(question);
  await button(page, 'Send').click();
}

async function attach(page, buffer) {
  await button(page, 'Attach X-ray').click();
  await choosePhotos(page, button(page, 'Choose from library'), {
    name: 'xray.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

test('Acceptance 5: a horse scored 3 gets light work, saved as the coach’s training', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp({displayName: 'Lena Marsh'});
  await owner.post('/horses', {
    name: 'Conker',
    sex: 'gelding',
    conditionScore: 5,
  });
  const thin = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    conditionScore: 3,
    birthYear: yearsAgo(9),
  });
  const range = `from=${yearsAgo(1)}-01-01T00:00:00Z&to=${yearsAgo(-2)}-01-01T00:00:00Z`;
  const events = async () =>
    (await owner.get(`/horses/${thin.id}/events?${range}`)).items;

  const page = await openApp(owner);
  await newChat(page, 'Coach');
  await page.getByRole('radio', {name: 'Maple'}).click();
  await page.getByRole('radio', {name: 'Sound'}).click();
  await screenshot(page, 'chat-new');
  await send(page, 'Plan the next four weeks');
  await expect(visibleText(page, 'Light work only.')).toBeVisible();
  await screenshot(page, 'chat-plan');
  const sessions = await page.getByRole('listitem').count();
  expect(sessions).toBeGreaterThan(0);
  expect(sessions).toBeLessThanOrEqual(14);
  await expect(visibleText(page, 'Light', {exact: true})).toHaveCount(sessions);
  expect(await events()).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Save to schedule').click();
  await expect(visibleText(page, 'Saved to schedule.')).toBeInViewport();
  await screenshot(page, 'chat-saved');
  expect(await events()).toMatchObject(
    Array(sessions).fill({kind: 'training', createdBy: 'coachAi'}),
  );
  await button(page, 'Open calendar').click();
  await expect(visibleText(page, /From Coach/).first()).toBeVisible();

  await page.reload();
  await openTab(page, 'AI');
  await expectAccessible(page);
  await button(page, /^Plan the next four weeks.*Maple/).click();
  await expect(visibleText(page, 'Saved to schedule.')).toBeVisible();
  await button(page, 'Back').click();
  await screenshot(page, 'advisers');
  await button(page, /^Delete chat/).click();
  await button(page, 'Delete').click();
  await expect(visibleText(page, 'No chats yet')).toBeVisible();
});

test('Acceptance 6: the vet refuses a 12 MB image with its size message', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signUp());
  await newChat(page, 'Vet');
  await expect(visibleText(page, DISCLAIMER)).toBeVisible();
  const xray = await jpeg({colour: '#444'});
  await attach(page, Buffer.concat([xray], 12 * 1024 * 1024));
  await expect(
    visibleText(page, 'This image is larger than 10 MB'),
  ).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await screenshot(page, 'chat-too-large');

  await attach(page, xray);
  await expect(visibleText(page, 'X-ray attached')).toBeVisible();
  await screenshot(page, 'chat-attached');
  await send(page, 'What do you see?');
  await expect(visibleText(page, /I cannot read images/)).toBeVisible();
  await expect(visibleText(page, DISCLAIMER)).toHaveCount(2);
  await screenshot(page, 'chat-xray');
  await expectAccessible(page);

  await button(page, 'Report this reply').click();
  await expect(topSheet(page)).toContainText('Report');
});

test('Acceptance 7: no stallion that shares an ancestor is recommended unflagged', async ({
  server,
  openApp,
}) => {
  const add = (name, fields) =>
    addToBase(server.db, name, {
      breed: 'Konik',
      country: 'POL',
      generated: true,
      ...fields,
    });
  const shared = await add('Bold Harrier');
  const sire = await add('Kilbrack Rebel', {sire: shared, age: 20});
  await add('Half Brother', {sire, age: 6});
  await add('First Cousin', {sire: await add('Uncle', {sire: shared}), age: 7});
  await add('Fresh Blood', {age: 8});
  const owner = await server.signUp();
  await owner.post('/horses', {
    name: 'Juniper',
    sex: 'mare',
    breed: 'Konik',
    sireId: sire.id,
  });

  const page = await openApp(owner);
  await newChat(page, 'Breeding');
  await button(page, 'Which stallions suit my mare?').click();
  await button(page, 'Send').click();
  const card = name => page.getByRole('group', {name});
  await expect(card('Fresh Blood')).toContainText(
    /Stallion 1.*Generated.*No known ancestor in common.*inbreeding.*Unknown/,
  );
  await expect(card('First Cousin')).toContainText(
    /Shares an ancestor within 3 generations: Bold Harrier.*3\.13/,
  );
  await expect(card(/Half Brother|Kilbrack Rebel/)).toHaveCount(0);
  await screenshot(page, 'chat-stallions');
  await expectAccessible(page);

  await button(page, 'See pedigree of First Cousin').scrollIntoViewIfNeeded();
  await screenshot(page, 'chat-flagged');
  await button(page, 'See pedigree of First Cousin').click();
  await button(page, 'Ask about pedigree').click();
  await send(page, 'Who is he?');
  await expect(visibleText(page, /First Cousin .* is by Uncle/)).toBeVisible();
});

test('an emergency shows at once with no signal, and past the daily limit', async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp();
  await setMessagesUsed(server.db, owner, 30);
  const page = await openApp(owner, {width: 320, height: 568});
  await setOffline(page);
  await newChat(page, 'Vet');
  await page.getByRole('textbox').fill('I think she has colic');
  await expect(visibleText(page, /call your vet now/)).toBeInViewport();
  await button(page, 'Send').click();
  await expect(visibleText(page, /Can’t reach the server/)).toBeVisible();
  await screenshot(page, 'chat-offline');

  await setOffline(page, false);
  await button(page, 'Send').click();
  await expect(
    visibleText(
      page,
      /daily limit reached.*(00|01):00|daily limit reached.*(12|1):00 am/i,
    ),
  ).toBeInViewport();
  await expect(visibleText(page, /call your vet now/)).toBeInViewport();
  await expect(page.getByRole('textbox')).toHaveValue('I think she has colic');
  await screenshot(page, 'chat-limit');
});
