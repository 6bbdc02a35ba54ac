import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {authorize} from 'react-native-app-auth';
import {
  createAccount,
  currentRoute,
  network,
  renderApp,
  restartApp,
  uniqueName,
} from '../../../testing';

const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const expectScreen = name =>
  waitFor(() => expect(currentRoute()?.name).toBe(name));

async function fillFirstLogin(handle) {
  await renderApp();
  await press('Start a fresh account');
  await expectScreen('FirstLogin');
  type('Display name', 'Ada Lane');
  type('Handle', handle);
}

describe('first login', () => {
  test('shows the terms, makes the profile and leads to the feed', async () => {
    const handle = uniqueName();
    const {terms} = await (await createAccount()).get('/auth/terms');
    await fillFirstLogin(handle.toUpperCase());
    expect(await screen.findByText(terms)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('radio', {name: 'Trainer'}));
    await press('Continue');

    await expectScreen('Feed');
    expect(network.requests('POST /users')).toMatchObject([
      {body: {displayName: 'Ada Lane', handle, type: 'trainer'}},
    ]);
  });

  test('suggests a free handle from the name, until one is typed', async () => {
    const {handle} = await createAccount();
    const expectHandle = value =>
      waitFor(() =>
        expect(screen.getByLabelText('Handle')).toHaveDisplayValue(value),
      );
    await fillFirstLogin('');

    type('Display name', handle.toUpperCase());
    await expectHandle(`${handle}2`);
    type('Handle', 'my_own');
    type('Display name', 'Someone Else');

    await waitFor(() =>
      expect(network.requests(/free-handle/).at(-1).url).toMatch(/Someone/),
    );
    await expectHandle('my_own');
  });

  test('a bad or taken handle is explained, and the rest is kept', async () => {
    const taken = await createAccount();
    await fillFirstLogin('a!');
    await press('Continue');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Use 3 to 20/);

    type('Handle', taken.handle);
    await press('Continue');

    expect(await screen.findByText(/taken/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue(
      'Ada Lane',
    );
  });

  test('a retry after a lost answer opens the profile that was made', async () => {
    await fillFirstLogin(uniqueName());
    network.loseAnswer('POST /users');
    await press('Continue');
    await screen.findByText(/Can’t reach the server/);

    await press('Continue');

    await expectScreen('Feed');
    expect(network.requests('POST /users')).toHaveLength(2);
  });

  test('a lost answer and a restart still end signed in', async () => {
    await fillFirstLogin(uniqueName());
    network.loseAnswer('POST /users');
    await press('Continue');
    await screen.findByText(/Can’t reach the server/);
    await restartApp();

    type('Display name', 'Ada Lane');
    type('Handle', uniqueName());
    await press('Continue');

    await expectScreen('Feed');
  });
});

describe('sign-in', () => {
  test('says when the server is out of reach, then signs in the fixed user', async () => {
    await renderApp();
    await network.setOnline(false);
    await press('Sign in');
    await screen.findByText(/Can’t reach the server/);

    await network.setOnline(true);
    await press('Sign in');

    await waitFor(() =>
      expect(currentRoute()?.name).toMatch(/Feed|FirstLogin/),
    );
    expect(network.requests('POST /auth/session')[0].body).toEqual({
      provider: 'local',
    });
  });

  test('a local server’s demo account is one tap away', async () => {
    const {credential, handle, displayName} = await createAccount();
    const demoAccounts = [{credential, handle, displayName, type: 'rider'}];
    network.answerWith('GET /auth/options', {local: {demoAccounts}});
    await renderApp();

    await press('Try a demo account');
    await press(new RegExp(handle));

    await expectScreen('Feed');
  });

  test('with a provider passes it our nonce, and our server its ID token', async () => {
    const oidc = {issuer: 'https://id.example', clientId: 'app'};
    await renderApp();
    await screen.findByRole('button', {name: 'Start a fresh account'});
    const signInWithProvider = async () => {
      network.answerWith('GET /auth/options', {local: null, oidc});
      network.answerWith('POST /auth/nonce', {nonce: 'once'});
      await press('Sign in');
    };

    authorize.mockRejectedValueOnce(new Error('User cancelled flow'));
    await signInWithProvider();
    await waitFor(() => expect(authorize).toHaveBeenCalled());
    await screen.findByRole('button', {name: 'Sign in', disabled: false});
    expect(screen.queryByText(/didn’t sign you in/)).toBeNull();

    authorize.mockResolvedValueOnce({idToken: 'id-token'});
    await signInWithProvider();

    await waitFor(() =>
      expect(network.requests('POST /auth/session')).toMatchObject([
        {body: {provider: 'oidc', credential: 'id-token'}},
      ]),
    );
    expect(authorize.mock.lastCall[0]).toMatchObject({
      ...oidc,
      usePKCE: true,
      additionalParameters: {nonce: 'once'},
    });
  });
});
