import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {fillEmptyDatabase} from '../server/src/demo/index.js';
import {latitudeAt} from '../server/testing/rides.js';
import {startTestServer} from '../server/testing/server.js';
import {emptyDisk, startPhone} from './fakePhone/index.mjs';

const {name: appName} = JSON.parse(
  await readFile(new URL('../app/app.json', import.meta.url)),
);

async function recordRide({see, tap, emit}) {
  const arriveAt = (metres, timestamp) =>
    emit('geolocationDidChange', {
      coords: {latitude: latitudeAt(metres), longitude: -1, accuracy: 5},
      timestamp,
    });
  await tap('Start');
  await see('Recording');
  arriveAt(0, Date.now());
  arriveAt(120, Date.now() + 30000);
  await see(/^0\.12/);
  await tap('Pause');
  await see('Paused');
}

/** Each text that is looked for comes from the server, past the sign-in. */
async function walk(phone, demo) {
  const {see, tap} = phone;
  await tap('Try a demo account');
  await tap(/^Lena /);
  await see(demo.newestAuthor);

  await tap('Horses');
  await see('Bracken');
  await phone.seeReminder(/Bracken/);

  await tap('Ride');
  await see('Avg speed');
  await recordRide(phone);

  await tap('AI');
  await see(demo.chatTitle);

  await tap('Profile');
  await see(demo.bio);
}

/** Only forms need zod, the largest library after React Native. */
async function checkStart(phone, demo) {
  await phone.see(demo.newestAuthor);
  await phone.seeReminder(/Bracken/);
  assert(
    !phone.hasLoadedZod(),
    'The app loads zod as it starts. Move what the start needs out of the modules that make schemas.',
  );
}

async function readDemo(server) {
  const {accessToken} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential: 'demo_lena',
  });
  const lena = server.clientFor(accessToken);
  const [post] = await lena.all('/feed');
  const [chat] = await lena.all('/ai/threads');
  const {bio} = await lena.get('/users/me');
  return {newestAuthor: post.author.displayName, chatTitle: chat.title, bio};
}

/** Takes each of `{platform: file}` from sign-in through the five tabs of the demo. */
export async function walkBundles(bundles) {
  const server = await startTestServer();
  try {
    await fillEmptyDatabase(server.services, () => {});
    const demo = await readDemo(server);
    for (const [platform, bundle] of Object.entries(bundles)) {
      const setUp = {
        bundle,
        platform,
        appName,
        apiUrl: server.url,
        disk: emptyDisk(),
      };
      const phone = await startPhone(setUp);
      await walk(phone, demo).finally(phone.switchOff);
      const restarted = await startPhone(setUp);
      await checkStart(restarted, demo).finally(restarted.switchOff);
      console.log(`${platform} release bundle: signs in and opens every tab`);
    }
  } finally {
    await server.stop();
  }
}
