import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {
  createAccount,
  currentRoute,
  files,
  navigate,
  network,
  renderScreen,
} from '../../../testing';

const EXPORT = 'GET /users/me/export';
const RECORD = /record\.pdf$/;

const press = async name => {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
};
const downloads = () =>
  [...files.keys()].filter(path => path.startsWith('/cache/downloads/'));

/** The options of the only call to the share sheet, and the first bytes of its file. */
async function shared() {
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  const [options] = Share.open.mock.calls[0];
  const bytes = files.get(decodeURI(options.url).replace('file://', ''));
  return {...options, start: bytes.subarray(0, 4).toString()};
}

async function openRecord() {
  const owner = await createAccount();
  const horse = await owner.post('/horses', {name: 'Ёжик / 2', sex: 'mare'});
  await renderScreen(owner, 'HorseDetail', {horseId: horse.id});
  await press('More');
  await press(/^Share record/);
  await screen.findByText('Share PDF');
}

beforeEach(() => Share.open.mockClear());

test('the record goes to the share sheet, without what was switched off', async () => {
  await openRecord();
  fireEvent(screen.getByLabelText('Numbers'), 'valueChange', false);
  await press('Share PDF');
  const {url, type, start} = await shared();
  expect(decodeURI(url)).toMatch(/\/Ёжик-2-record\.pdf$/);
  expect([type, start]).toEqual(['application/pdf', '%PDF']);
  expect(network.requests(RECORD)[0].url).toMatch(/notes=true&numbers=false/);
});

test('switching the notes off drops a record that is on its way', async () => {
  await openRecord();
  const answer = network.delayAnswer(RECORD);
  await press('Share PDF');
  await act(() => answer.arrived);
  fireEvent(screen.getByLabelText('Notes'), 'valueChange', false);
  answer.release();
  await press('Share PDF');
  await shared();
  expect(network.requests(RECORD)[1].url).toMatch(/notes=false/);
  expect(downloads()).toHaveLength(1);
});

test('deleting an account offers its data first; the zip can be shared again, and goes at sign-out', async () => {
  await renderScreen(await createAccount(), 'Settings');
  await press('Delete account');
  await press('Download my data first');
  await press('Download');
  expect(await shared()).toMatchObject({
    type: 'application/zip',
    start: 'PK\x03\x04',
  });
  await press(/^Save or send/);
  expect(Share.open).toHaveBeenCalledTimes(2);
  expect(network.requests(EXPORT)).toHaveLength(1);
  expect(network.requests('DELETE /users/me')).toHaveLength(0);

  await navigate('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await waitFor(() => expect(downloads()).toEqual([]));
});

test('a refusal, a lost answer and another server’s page are shown, and leave no file', async () => {
  await renderScreen(await createAccount(), 'DownloadData');
  network.failWith(EXPORT, 429, {code: 'over_limit', message: 'Three a day.'});
  await press('Download');
  await screen.findByText('Three a day.');

  network.loseAnswer(EXPORT);
  await press('Download');
  await screen.findByText(/Can’t reach the server/);

  network.answerWith(EXPORT, {page: 'Sign in to this Wi-Fi'});
  await press('Download');
  await waitFor(() => expect(network.requests(EXPORT)).toHaveLength(3));
  await screen.findByText(/Can’t reach the server/);
  expect(downloads()).toEqual([]);
  expect(Share.open).not.toHaveBeenCalled();
});

test('an expired token is renewed', async () => {
  await renderScreen(await createAccount(), 'DownloadData');
  network.failWith(EXPORT, 401, {code: 'unauthenticated', message: 'Expired'});
  await press('Download');
  expect((await shared()).start).toBe('PK\x03\x04');
});

test('a download can be stopped, and leaving one asks first', async () => {
  await renderScreen(await createAccount(), 'Settings');
  await press(/^Download my data/);
  const answer = network.delayAnswer(EXPORT);
  await press('Download');
  await act(() => answer.arrived);
  await press('Back');
  await press('Keep downloading');
  await press('Stop');
  await screen.findByRole('button', {name: 'Download'});
  expect(currentRoute().name).toBe('DownloadData');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(Share.open).not.toHaveBeenCalled();
});
