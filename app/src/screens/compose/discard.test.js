import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createAccount,
  network,
  renderScreen,
  restartApp,
  storedValues,
  willPick,
} from '../../../testing';

async function press(name, scope = screen) {
  fireEvent.press(await scope.findByRole('button', {name, disabled: false}));
}
const confirmDiscard = async () =>
  press('Discard', within(await screen.findByLabelText('Discard this post?')));
const queuedItems = () =>
  [...storedValues.keys()].filter(key => key.includes('outbox:'));

let rider;
const posts = () => rider.all(`/users/${rider.id}/posts`);

beforeEach(async () => {
  rider = await createAccount();
  await renderScreen(rider, 'Compose');
  fireEvent.changeText(await screen.findByLabelText('Post text'), 'Oops');
});

async function publishWithAnswerLost() {
  await network.setOnline(false);
  await press('Publish');
  await screen.findByText('Waiting to send');
  network.loseAnswer('POST /posts');
  // Whenever the retry comes, it must not settle the matter.
  for (let tries = 0; tries < 5; tries += 1) {
    network.dropRequest('POST /posts');
  }
  await network.setOnline(true);
  await waitFor(async () => expect(await posts()).toHaveLength(1));
  await network.setOnline(false);
}

test('a post whose answer was lost is not public once discarded, even offline and across a restart', async () => {
  await publishWithAnswerLost();
  await press('Discard');
  await confirmDiscard();
  await waitFor(() =>
    expect(screen.queryAllByTestId('queued-post').length).toBe(0),
  );

  await restartApp();
  await network.setOnline(true);

  await waitFor(async () => expect(await posts()).toEqual([]));
  await waitFor(() => expect(queuedItems()).toEqual([]));
});

test('a post that goes out while the writer is deciding is still discarded', async () => {
  await network.setOnline(false);
  await press('Publish');
  await press('Discard');
  await network.setOnline(true);
  await waitFor(() => expect(queuedItems()).toEqual([]));
  expect(await posts()).toHaveLength(1);

  await confirmDiscard();

  await waitFor(async () => expect(await posts()).toEqual([]));
  expect(screen.queryAllByLabelText('Posted. View your post').length).toBe(0);
});

test('a photo that the server refuses is named', async () => {
  await willPick([{}, {bytes: Buffer.from('Damaged')}]);
  await press('Add photos');
  await press('Choose from library');
  await screen.findByLabelText('Photo 2 of 2');
  await press('Publish');

  expect(await screen.findByText(/^Photo 2: .*JPEG/)).toBeOnTheScreen();
});
