import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAccount,
  network,
  renderApp,
  renderScreen,
  storedValues,
} from '../../../testing';

// Not awaited: a handler may wait for the answer to a dialog.
async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

const stored = () => JSON.stringify([...storedValues]);

async function yard() {
  const [owner, sharer] = [await createAccount(), await createAccount()];
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    private: true,
  });
  const path = `/horses/${horse.id}`;
  const invite = () => owner.post(`${path}/sharers`, {handle: sharer.handle});
  async function share() {
    await invite();
    await sharer.put(`${path}/sharers/me`);
  }
  const add = (who, title, more) =>
    who.post(`${path}/events`, {
      kind: 'vet',
      title,
      startAt: new Date().toISOString(),
      durationMin: 30,
      ...more,
    });
  return {owner, sharer, horse, path, invite, share, add};
}

test('a block takes the horse, its calendar and its rides off a phone that is showing them', async () => {
  const {owner, sharer, horse, path, share, add} = await yard();
  await share();
  await add(owner, 'Dentist');
  await renderScreen(sharer, 'HorseDetail', {horseId: horse.id});
  await waitFor(() => expect(stored()).toMatch(/Dentist/));
  await waitFor(() =>
    expect(network.requests(`GET ${path}/rides`)).not.toEqual([]),
  );

  await owner.put(`/users/${sharer.id}/block`);
  await waitFor(() => expect(stored()).not.toMatch(/Maple|Dentist/));
  await screen.findByText('This horse is not available.');
});

test('a sharer can change her own record, and only add a note to the owner’s', async () => {
  const {owner, sharer, horse, share, add} = await yard();
  await share();
  await add(owner, 'Dentist', {done: true});
  await add(sharer, 'Worming', {done: true});
  await renderScreen(sharer, 'HorseHistory', {horseId: horse.id});

  await press(/^Dentist/);
  await screen.findByText(`Recorded by ${owner.displayName}`);
  expect(screen.getByText('Add a note')).toBeTruthy();
  expect(screen.queryByRole('button', {name: /Delete|not done/})).toBeNull();
  await press('Close');
  await waitFor(() => expect(screen.queryByText('Add a note')).toBeNull());

  await press(/^Worming/);
  await screen.findByText('Recorded by you');
  expect(screen.getByRole('button', {name: /^Delete/})).toBeTruthy();
});

test('a sharer’s note on the owner’s record is marked as hers', async () => {
  const {owner, sharer, horse, share, add} = await yard();
  await share();
  const visit = await add(owner, 'Dentist', {done: true, notes: 'Rasped'});
  await sharer.post('/ticks', {
    ...visit,
    events: [{horseId: horse.id, eventId: visit.id}],
    doneAt: visit.startAt,
    note: 'I held her',
  });
  await renderScreen(owner, 'HorseHistory', {horseId: horse.id});
  await press(/^Dentist/);
  await screen.findByText('Recorded by you');
  expect(
    screen.getAllByText(`Rasped I held her (added by ${sharer.displayName})`, {
      includeHiddenElements: true,
    }),
  ).toHaveLength(2);
});

test('a sharer gets none of the owner’s controls while her shared horses load', async () => {
  const {owner, sharer, horse, share, add} = await yard();
  await share();
  await add(owner, 'Dentist', {done: true});
  network.delayAnswer('GET /users/me/shared-horses');
  await renderScreen(sharer, 'HorseHistory', {horseId: horse.id});

  await press(/^Dentist/);
  await screen.findByText('Add a note');
  expect(screen.queryByRole('button', {name: /Delete|not done/})).toBeNull();
});

test('an invitation whose answer is lost shows as sent', async () => {
  const {owner, sharer, horse, path} = await yard();
  await renderScreen(owner, 'InviteSharer', {horseId: horse.id});
  await fireEvent.changeText(screen.getByRole('searchbox'), sharer.handle);
  network.loseAnswer(`POST ${path}/sharers`);
  await press(/^Invite /);
  await screen.findByText('Invited');
  expect(await owner.all(`${path}/sharers`)).toHaveLength(1);
});

test('declining asks first, and takes the notice away', async () => {
  const {owner, sharer, path, invite} = await yard();
  await invite();
  await renderApp(sharer);
  await press(/^Activity/);
  await press('Decline sharing Maple');
  await screen.findByText(/invite you again for 30 days/);
  await press('Decline');
  await screen.findByText('No activity yet');
  expect(await owner.all(`${path}/sharers`)).toEqual([]);
});
