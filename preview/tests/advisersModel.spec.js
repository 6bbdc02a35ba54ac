// The chat against a model that the test holds back, so replies come late or never.
import {
  neverAnswers,
  says,
  startMockModel,
} from '../../server/testing/advisers.js';
import {
  button,
  expect,
  openTab,
  screenshot,
  testWithMock,
  visibleText,
} from './harness/index.js';

const test = testWithMock(startMockModel);

async function askCoach(page) {
  await openTab(page, 'AI');
  await button(page, 'Plan a return to work').click();
  await button(page, 'Send').click();
  await expect(page.getByLabel('Waiting for the reply')).toBeVisible();
}

test('a reply comes over the socket alone, after it has reconnected', async ({
  server,
  mock: model,
  openApp,
  page,
}) => {
  let connections = 0;
  const ready = new Promise(resolve =>
    page.routeWebSocket('**/ws', socket => {
      connections += 1;
      if (connections === 1) {
        return socket.close();
      }
      socket.connectToServer().onMessage(frame => {
        socket.send(frame);
        resolve();
      });
    }),
  );
  const held = new Promise(model.will);
  await askCoach(await openApp(await server.signUp()));
  await screenshot(page, 'chat-waiting');
  await ready;
  await page.context().route('**/ai/threads/*', route => route.abort());
  says({text: 'Walk first.'})(await held);
  await expect(visibleText(page, 'Walk first.')).toBeVisible();
});

test('with no socket the chat polls, and a failed reply can be tried again', async ({
  server,
  mock: model,
  openApp,
  page,
}) => {
  await page.routeWebSocket('**/ws', socket => socket.close());
  const held = new Promise(model.will);
  await askCoach(await openApp(await server.signUp()));
  says('{"broken')(await held);
  await expect(visibleText(page, /No reply came/)).toBeVisible();
  await screenshot(page, 'chat-failed');

  model.will(says({text: 'Walk first.'}));
  await button(page, 'Try again').click();
  await expect(visibleText(page, 'Walk first.')).toBeVisible();
});

test('"Try again" shows after 60 seconds without a word from the server', async ({
  server,
  mock: model,
  openApp,
  page,
}) => {
  await page.clock.install();
  model.will(neverAnswers);
  await askCoach(await openApp(await server.signUp()));
  await page.clock.fastForward(30_000);
  await expect(button(page, 'Try again')).toHaveCount(0);
  await page.clock.fastForward(30_000);
  await expect(button(page, 'Try again')).toBeVisible();
});
