import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import released from '../../../server/testing/formats/1/phone.json';
import {
  createAccount,
  files,
  navigate,
  renderApp,
  storedValues,
} from '../../testing';
import {API_URL} from '../api/address';

const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));

function installReleasedStorage({id, createdAt}) {
  const account = [API_URL, id, createdAt].join('|');
  for (const [key, value] of Object.entries(released.values)) {
    storedValues.set(key.replace('{account}', account), value);
  }
  for (const [path, bytes] of Object.entries(released.files)) {
    files.set(
      path.replace('{account}', account.replace(/\W+/g, '_')),
      Buffer.from(bytes, 'base64'),
    );
  }
}

test('the first release’s drafts, outbox and rides all reach the server', async () => {
  const rider = await createAccount();
  installReleasedStorage(rider);
  await renderApp(rider);

  await navigate('Compose');
  await screen.findByDisplayValue('Draft words');
  await press('Publish');
  await navigate('RideTab');
  await press('Stop');
  await press('Save');

  await waitFor(async () => {
    const posts = await rider.all(`/users/${rider.id}/posts`);
    expect(posts.map(({text, photos}) => [text, photos[0].width])).toEqual([
      ['Draft words', 24],
      ['Queued words', 16],
    ]);
    const rides = await rider.all('/rides');
    expect(rides.map(({distanceM}) => Math.round(distanceM))).toEqual([20, 40]);
  });
  // Its cache had other shapes, and is gone.
  expect([...storedValues.values()].join()).not.toContain('Cached words');
});
