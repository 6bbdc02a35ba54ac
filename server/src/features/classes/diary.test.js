import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  announce,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {startTestServer} from '../../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const diaryOf = async account =>
  (await account.get('/diary/classes')).items.map(
    ({title, status}) => `${title} ${status}`,
  );

test('the diary has the classes that you teach or booked, and none that you only could', async () => {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer);
  const classes = {};
  for (const [day, title] of ['Booked', 'Left', 'Off', 'Other'].entries()) {
    const inHours = 48 + 24 * day;
    const {id} = await announce(trainer, {title, inHours, priceCredits: 0});
    classes[title] = `/classes/${id}`;
  }
  for (const title of ['Booked', 'Left', 'Off']) {
    await rider.post(`${classes[title]}/register`);
  }
  await rider.delete(`${classes.Left}/register`);
  await trainer.post(`${classes.Off}/cancel`);

  assert.deepEqual(await diaryOf(rider), ['Booked open', 'Off cancelled']);
  assert.equal((await diaryOf(trainer)).length, 4);
});
