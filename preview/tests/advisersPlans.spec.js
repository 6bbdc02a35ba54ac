import {ask, startChat} from '../../server/testing/advisers.js';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  screenshot,
  test,
  topSheet,
  visibleText,
} from './harness/index.js';

const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
const radio = (page, name) => page.getByRole('radio', {name});

async function ownerOfMaple(server) {
  const owner = await server.signUp();
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    conditionScore: 5,
  });
  return {owner, horse};
}

async function send(page, question) {
  await page.getByRole('textbox').fill(question);
  await button(page, 'Send').click();
}

test('the coach asks how the horse is, and believes the words over the chip', async ({
  server,
  openApp,
}) => {
  const {owner} = await ownerOfMaple(server);
  const page = await openApp(owner, {width: 320, height: 568});
  await openTab(page, 'AI');
  await button(page, 'Plan the next four weeks').click();
  await expect(radio(page, 'Sound')).toBeVisible();
  await button(page, 'Send').click();
  await expect(visibleText(page, /First choose how/)).toBeVisible();
  await screenshot(page, 'chat-asks');

  await radio(page, 'Sound').click();
  await send(page, 'He is very lame today, should I ride him?');
  await expect(visibleText(page, /call your vet/)).toBeVisible();
  await screenshot(page, 'chat-unwell');
  await button(page, 'Change: Lame or unwell').click();
  await radio(page, 'Coming back from injury').click();
  await page.getByRole('checkbox', {name: 'Saturday'}).click();
  await screenshot(page, 'chat-wishes');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await send(page, 'He was lame. Plan his return');
  await expect(visibleText(page, /coming back into work/)).toBeVisible();
  await expect(
    page.getByRole('listitem').filter({hasNotText: 'Sat'}),
  ).toHaveCount(0);
  await screenshot(page, 'chat-returning');
});

test('saving asks before it replaces a plan and about each clash, and can be undone', async ({
  server,
  openApp,
}) => {
  const {owner, horse} = await ownerOfMaple(server);
  const plan = async text =>
    (await ask(owner, await startChat(owner, 'coach', horse), text)).reply;
  await owner.post(`/ai/messages/${(await plan('A first plan')).id}/schedule`);
  const {proposedEvents} = await plan('A second plan');
  const path = `/horses/${horse.id}/events`;
  for (const {startAt} of proposedEvents.slice(1, 3)) {
    await owner.post(path, {
      kind: 'farrier',
      title: 'Shoes',
      startAt,
      durationMin: 60,
    });
  }
  const sessions = async () =>
    (await owner.get(`${path}?from=${inDays(0)}&to=${inDays(40)}`)).items
      .filter(({kind}) => kind === 'training')
      .map(({startAt}) => startAt);

  const page = await openApp(owner);
  await openTab(page, 'AI');
  await button(page, /^A second plan/).click();
  await page.getByRole('checkbox').first().click();
  await screenshot(page, 'chat-unticked');
  await button(page, 'Save to schedule').click();
  await button(page, 'Replace').click();
  await expect(topSheet(page)).toContainText(/already booked.*Shoes/s);
  await screenshot(page, 'chat-clash');
  await button(page, 'Skip this session').click();
  await expect(button(page, /later clashes/)).toHaveCount(0);
  await button(page, 'Keep both').click();
  await expect(visibleText(page, 'Saved to schedule.')).toBeVisible();
  expect(await sessions()).toEqual(
    proposedEvents.slice(2).map(({startAt}) => startAt),
  );

  await button(page, 'Remove from schedule').click();
  await button(page, 'Remove plan').click();
  await expect(button(page, 'Save to schedule')).toBeVisible();
  expect(await sessions()).toEqual([]);
});
