import {fillEmptyDatabase} from '../../../server/src/demo/index.js';
import {ask, startChat} from '../../../server/testing/advisers.js';

async function demoAccount(server, key) {
  const credential = `demo_${key}`;
  const {accessToken} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential,
  });
  const client = server.clientFor(accessToken);
  return {...(await client.get('/users/me')), ...client, credential};
}

const first = async (account, path, matches = () => true) =>
  (await account.all(path)).find(matches);

/** Fills `server` with the demo, adds what that lacks, and gives accounts and ids. */
export async function addDemo(server) {
  await fillEmptyDatabase(server.services, () => {});
  const [rider, trainer, centre, moderator, blocked] = await Promise.all(
    ['lena', 'fernhollow', 'otterbeck', 'moderator', 'jonas'].map(key =>
      demoAccount(server, key),
    ),
  );
  const horseOf = (owner, name) =>
    first(rider, `/users/${owner.id}/horses`, each => each.name === name);
  const horse = await horseOf(rider, 'Sterling');
  const bred = await horseOf(rider, 'Bracken');
  const mare = await horseOf(trainer, 'Juniper');
  const post = await first(
    rider,
    '/feed',
    each => each.photos.length > 0 && each.commentCount > 0,
  );
  const thread = await startChat(rider, 'coach', horse);
  await ask(rider, thread, 'Plan the next four weeks');
  await rider.post('/shares', {horseId: horse.id});
  await rider.post('/shares', {postId: post.id});
  await rider.put(`/users/${blocked.id}/block`);
  await rider.post('/reports', {postId: post.id, reason: 'spam'});

  // More horses than chips show.
  const yard = await server.signUp({displayName: 'Busy Yard'});
  for (let number = 1; number <= 9; number += 1) {
    await yard.post('/horses', {name: `Pony ${number}`, sex: 'gelding'});
  }

  // Accounts and records with nothing in them.
  const newRider = await server.signUp({displayName: 'Robin New'});
  const newCentre = await server.signUp({
    displayName: 'New Yard',
    type: 'centre',
  });
  const bare = {
    horse: await newCentre.post('/horses', {name: 'Pip', sex: 'mare'}),
    post: await newCentre.post('/posts', {text: 'We open on Monday.'}),
    group: await newCentre.post('/groups', {name: 'Liveries'}),
  };

  return {
    accounts: {rider, trainer, centre, moderator, yard, newRider, newCentre},
    trainer,
    horse,
    bred,
    mare,
    shared: await first(rider, '/users/me/shared-horses'),
    foal: await first(trainer, `/users/${trainer.id}/former-horses`),
    post,
    thread,
    bare,
    record: await first(
      rider,
      `/horses/${horse.id}/records`,
      each => each.title === 'Dentist',
    ),
    ride: await first(rider, '/rides'),
    group: await first(rider, '/groups'),
    lesson: await first(
      rider,
      '/classes',
      each => each.trainerId === centre.id && each.status === 'open',
    ),
  };
}
