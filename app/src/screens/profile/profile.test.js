import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAccount,
  currentRoute,
  keychainEntries,
  navigate,
  network,
  renderScreen,
  restartApp,
  uniqueName,
  willPick,
} from '../../../testing';

const button = name => screen.findByRole('button', {name});
const press = async (name, role = 'button') => {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
};
const type = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

const addHorse = (owner, name, fields) =>
  owner.post('/horses', {name, sex: 'mare', ...fields});

async function visitYard(fill) {
  const [rider, yard] = await Promise.all([
    createAccount(),
    createAccount({displayName: 'Fernhollow'}),
  ]);
  const filled = await fill?.(yard, rider);
  await renderScreen(rider, 'Profile', {userId: yard.id});
  return {rider, yard, ...filled};
}

test('a profile asks for its three parts at once, and meanwhile shows what the list knew', async () => {
  const displayName = uniqueName('Yard');
  const yard = await createAccount({displayName});
  await yard.patch('/users/me', {bio: 'Connemara crosses'});
  await renderScreen(await createAccount(), 'Search');
  type('Search people and horses', displayName);
  const answers = ['', '/horses', '/posts'].map(part =>
    network.delayAnswer(`GET /users/${yard.id}${part}`),
  );

  // Found and pressed in one step: the typed search soon replaces the first list's rows.
  const name = new RegExp(`^${displayName}, `);
  await waitFor(() => fireEvent.press(screen.getByRole('button', {name})));

  await act(() => Promise.all(answers.map(answer => answer.arrived)));
  expect(screen.getByRole('heading', {name: displayName})).toBeTruthy();
  expect(
    screen.getByRole('button', {name: `Follow ${displayName}`}),
  ).toBeTruthy();
  answers.forEach(answer => answer.release());
  await screen.findByText('Connemara crosses');
  expect(network.requests(new RegExp(`/users/${yard.id}\\b`))).toHaveLength(4);
});

test('a follow shows before the server answers, and a failed unfollow is rolled back', async () => {
  const {rider, yard} = await visitYard();
  const answer = network.delayAnswer(`PUT /users/${yard.id}/follow`);

  await press('Follow Fernhollow');
  await button('Following Fernhollow');
  await button('Followers: 1');
  await answer.arrived;
  answer.release();
  await waitFor(() =>
    expect(network.requests(`GET /users/${yard.id}`)).toHaveLength(2),
  );

  await network.setOnline(false);
  await press('Following Fernhollow');

  await screen.findByText(/Can’t reach the server/);
  await button('Following Fernhollow');
  await button('Followers: 1');
  expect((await rider.get(`/users/${yard.id}`)).following).toBe(true);
});

test('chips filter the grid, and a horse opens its public page', async () => {
  const {maple} = await visitYard(async yard => {
    const [first] = [
      await addHorse(yard, 'Maple'),
      await addHorse(yard, 'Rowan'),
    ];
    await yard.post('/posts', {text: 'Clear round', horseIds: [first.id]});
    await yard.post('/posts', {text: 'New fencing'});
    return {maple: first};
  });
  await button(/New fencing/);

  await press('Maple', 'radio');
  await button(/Clear round/);
  expect(screen.queryByRole('button', {name: /New fencing/})).toBeNull();

  await press('Rowan', 'radio');
  await screen.findByText('No posts with Rowan yet');

  await press(/^Maple · /);
  expect(currentRoute()).toMatchObject({
    name: 'Horse',
    params: {horseId: maple.id},
  });
});

test('sold and deceased horses leave the strip for Past horses', async () => {
  await visitYard(async yard => {
    await addHorse(yard, 'Maple', {status: 'retired'});
    await addHorse(yard, 'Skuggi', {status: 'sold'});
  });
  await button(/^Maple · /);
  expect(screen.queryByRole('button', {name: /^Skuggi/})).toBeNull();

  await press('Past horses: 1');

  await button(/Skuggi/);
  expect(screen.queryByRole('button', {name: /Maple/})).toBeNull();
});

test('horses that fail to load can be retried without losing the rest', async () => {
  const [rider, yard] = await Promise.all([createAccount(), createAccount()]);
  await addHorse(yard, 'Maple');
  [1, 2].forEach(() => network.failWith(`GET /users/${yard.id}/horses`, 503));
  await renderScreen(rider, 'Profile', {userId: yard.id});

  await screen.findByText('Some of this didn’t load.');
  await screen.findByText('No posts yet');
  await press('Retry');

  await button(/^Maple · /);
});

test('your own profile and horses open offline', async () => {
  const rider = await createAccount({displayName: 'Lena'});
  await addHorse(rider, 'Maple');
  await renderScreen(rider, 'ProfileTab');
  await button(/^Maple · /);
  await network.setOnline(false);

  await restartApp();
  await navigate('ProfileTab');

  await screen.findByRole('heading', {name: 'Lena'});
  await button(/^Maple · /);
});

test('a taken handle loses nothing of an edit, and the photo is uploaded once', async () => {
  const [rider, other] = await Promise.all([createAccount(), createAccount()]);
  await renderScreen(rider, 'ProfileTab');
  await press('Edit profile');
  await willPick();
  await press('Add photo');
  await press('Choose from library');
  await button('Remove photo');
  type('Bio', 'Two ponies.');
  type('Handle', other.handle);

  await press('Save');
  await screen.findByText(/That handle is taken/);
  const handle = uniqueName();
  type('Handle', handle);
  await press('Save');

  await screen.findByText(`@${handle} · Rider`);
  expect(await rider.get('/users/me')).toMatchObject({
    handle,
    bio: 'Two ponies.',
    avatarUrl: expect.any(String),
  });
  expect(network.requests('POST /media')).toHaveLength(1);
});

test('a report that loses its answer is sent again as one', async () => {
  const {yard} = await visitYard();
  await press('More about Fernhollow');
  await press('Report profile');
  await press('Send report');
  await screen.findByText('Choose a reason.');
  await press('Spam', 'radio');
  network.loseAnswer('POST /reports');

  await press('Send report');
  await screen.findByText(/Can’t reach the server/);
  await press('Send report');

  await screen.findByText('Report sent. Thank you.');
  const [first, second] = network.requests('POST /reports');
  expect(first.body).toMatchObject({userId: yard.id, reason: 'spam'});
  expect(second.headers).toEqual(first.headers);
});

test('blocking leaves the profile, and Settings can undo it', async () => {
  const {rider, yard} = await visitYard();
  await press('More about Fernhollow');
  await press('Block');
  await screen.findByText('Block Fernhollow?');
  await press('Block');
  await waitFor(() => expect(currentRoute().name).toBe('Feed'));
  expect((await yard.request('GET', `/users/${rider.id}`)).status).toBe(404);

  await navigate('Blocked');
  await press('Unblock Fernhollow');
  await screen.findByText('Nobody is blocked');
  await navigate('Profile', {userId: yard.id});
  await button('Follow Fernhollow');
});

test('deleting the account asks twice, and backing out deletes nothing', async () => {
  const rider = await createAccount();
  await renderScreen(rider, 'Settings');
  await button(/Blocked accounts/);
  expect(screen.queryByText('Reports')).toBeNull();

  await press('Delete account');
  await press('Continue');
  await press('Keep my account');
  await waitFor(() => expect(screen.queryByText('Keep my account')).toBeNull());
  expect(network.requests('DELETE /users/me')).toHaveLength(0);

  await press('Delete account');
  await press('Continue');
  await press('Delete for good');

  await button('Sign in');
  expect(keychainEntries.size).toBe(0);
  expect((await rider.request('GET', '/users/me')).status).toBe(401);
});

test('signing out asks once', async () => {
  await renderScreen(await createAccount(), 'Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await button('Sign in');
});
