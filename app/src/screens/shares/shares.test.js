import {shareInApp, shareKeyIn} from '@equestrian/rules';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import {
  createAccount,
  currentRoute,
  navigate,
  network,
  renderApp,
  renderScreen,
  restartApp,
  switchAccount,
} from '../../../testing';
import {incomingLink} from '../../logic/shares/incoming';

async function yard() {
  const owner = await createAccount({displayName: 'Fern'});
  const horse = await owner.post('/horses', {name: 'Maple', sex: 'mare'});
  const post = await owner.post('/posts', {text: 'First canter'});
  return {owner, horse, post, share: target => owner.post('/shares', target)};
}

async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

const tapLink = url =>
  act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, hear]) => hear({url})),
  );

const expectRoute = (name, params) =>
  waitFor(() => expect(currentRoute()).toMatchObject({name, params}));

test('Share sends the link to a post, a horse and a profile', async () => {
  const {owner, horse, post} = await yard();
  const visitor = await createAccount();
  await renderApp(visitor);
  for (const [name, target, taps] of [
    ['Post', {postId: post.id}, ['Share']],
    ['Horse', {horseId: horse.id}, ['Share Maple']],
    ['Profile', {userId: owner.id}, [/^More.*Fern/, 'Share profile']],
    ['ProfileTab', {userId: visitor.id}, ['Share profile']],
  ]) {
    await navigate(name, target);
    for (const label of taps) {
      await press(label);
    }
    const {url} = await visitor.post('/shares', target);
    await waitFor(() =>
      expect(Share.open.mock.lastCall?.[0].message).toBe(url),
    );
  }
});

test('a link that starts the app waits for sign-in, and opens once', async () => {
  const {owner, horse, share} = await yard();
  const {url} = await share({horseId: horse.id});
  Linking.getInitialURL.mockResolvedValueOnce(url);
  await renderApp();
  await switchAccount(await createAccount());
  await expectRoute('Horse', {horseId: horse.id});
  await press('Back');
  expect(currentRoute().name).toBe('Feed');

  await switchAccount(owner);
  await waitFor(() => expect(currentRoute().name).toBe('Feed'));
});

test('a link outlives an app that is closed during sign-in', async () => {
  const {horse, share} = await yard();
  const {url} = await share({horseId: horse.id});
  Linking.getInitialURL.mockResolvedValueOnce(url);
  await renderApp();
  incomingLink.setState({shareKey: null});
  await restartApp();

  await switchAccount(await createAccount());
  await expectRoute('Horse', {horseId: horse.id});
});

test('a link opens in the tab in front, after a failure too', async () => {
  const {owner, post, share} = await yard();
  await renderScreen(await createAccount(), 'HorsesTab');
  const key = shareKeyIn((await share({postId: post.id})).url);
  network.failWith(`GET /s/${key}/target`, 429);
  await tapLink(shareInApp(key));
  await press('Retry');
  await expectRoute('Post', {postId: post.id});
  await press('Back');
  expect(currentRoute().name).toBe('Horses');

  await tapLink((await share({userId: owner.id})).url);
  await expectRoute('Profile', {userId: owner.id});
});

test('a revoked link leaves the list and opens nothing, after a lost answer too', async () => {
  const {owner, horse, share} = await yard();
  const {id, url} = await share({horseId: horse.id});
  await renderScreen(owner, 'Settings');
  await press(/^Shared links/);
  await press('Revoke the link to Maple');
  await owner.delete(`/shares/${id}`);
  await press('Revoke link');
  await screen.findByText('No links yet');

  await tapLink(url);
  await screen.findByText('This link is not available.');
});
