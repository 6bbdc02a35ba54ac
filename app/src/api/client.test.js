import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {
  createAccount,
  keychainEntries,
  network,
  photoOnPhone,
  storedValues,
  uniqueName,
} from '../../testing';
import {
  ApiError,
  NetworkError,
  absoluteUrl,
  api,
  authHeaders,
  uploadImage,
} from '.';
import {watchConnectivity} from './connectivity';
import {SignedOutError} from './errors';
import {currentSession, signIn, signOut} from './session';

const signInAs = ({credential}) => signIn({provider: 'local', credential});
const expireToken = () => (currentSession().accessToken = 'expired');

let rider;
beforeEach(async () => {
  rider = await createAccount();
  await signInAs(rider);
});

describe('requests', () => {
  test('a refusal carries its status, code, message and field', async () => {
    const error = await api.patch('/users/me', {handle: '!'}).catch(e => e);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({
      status: 400,
      code: expect.any(String),
      field: 'handle',
      message: expect.stringContaining('3 to 20'),
    });
  });

  test('no network and no answer in time are failures of another kind', async () => {
    network.delayAnswer('GET /users/me');
    await expect(api.get('/users/me', {timeoutMs: 50})).rejects.toMatchObject({
      name: 'NetworkError',
      timedOut: true,
    });

    await network.setOnline(false);
    await expect(api.get('/users/me')).rejects.toBeInstanceOf(NetworkError);
  });

  test('parameters stay text, and empty ones are left out', async () => {
    await api.get('/health', {params: {q: 'a&b=#\ud83c', cursor: null}});

    expect(network.requests().at(-1).url).toMatch(/\/health\?q=a%26b%3D%23$/);
  });

  test('the token goes to our server only', async () => {
    const elsewhere = `${absoluteUrl('/').slice(0, -1)}.example/media/a`;

    expect(authHeaders('/media/a').Authorization).toMatch(/^Bearer ./);
    expect(authHeaders(elsewhere)).toEqual({});
    await expect(api.get(elsewhere)).rejects.toThrow('not a path');
  });

  test('a large post goes on for as long as it makes progress', async () => {
    const send = jest.spyOn(XMLHttpRequest.prototype, 'send').mockReturnValue();
    const abort = jest.spyOn(XMLHttpRequest.prototype, 'abort');
    jest.useFakeTimers();
    try {
      const sent = api.postLarge('/rides', {points: []}).catch(e => e);
      await jest.advanceTimersByTimeAsync(0);
      const [request] = send.mock.contexts;
      for (let minute = 1; minute < 30; minute += 1) {
        jest.advanceTimersByTime(60000);
        request.upload.onprogress({loaded: minute, total: 30});
      }
      expect(abort).not.toHaveBeenCalled();

      jest.advanceTimersByTime(120000);
      expect(abort).toHaveBeenCalled();
      request.onabort();
      expect(await sent).toMatchObject({timedOut: true});
    } finally {
      jest.useRealTimers();
      [send, abort].forEach(spy => spy.mockRestore());
    }
  });

  test('an upload reports its progress, and outlives an expired token', async () => {
    const onProgress = jest.fn();
    expireToken();

    const photo = await uploadImage(await photoOnPhone(), {onProgress});

    expect(photo).toMatchObject({width: 64, height: 48});
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('tokens', () => {
  test('live only in the keychain, readable while the phone is locked', () => {
    const [entry] = keychainEntries.values();

    expect(entry.password).toContain(currentSession().refreshToken);
    expect(entry.accessible).toMatch(/AfterFirstUnlock/);
    expect(storedValues.size).toBe(0);
  });

  test('are refreshed once for requests that fail together or late', async () => {
    expireToken();
    const slow = network.delayAnswer('GET /users/me');
    const late = api.get('/users/me');

    const users = await Promise.all([1, 2, 3].map(() => api.get('/users/me')));
    slow.release();

    expect([...users, await late].map(user => user.id)).toEqual(
      Array(4).fill(rider.id),
    );
    expect(network.requests('POST /auth/refresh')).toHaveLength(1);
    const [entry] = keychainEntries.values();
    expect(entry.password).toContain(currentSession().refreshToken);
  });

  test.each([
    ['is lost', () => network.loseAnswer('POST /auth/refresh')],
    ['meets a fault', () => network.failWith('POST /auth/refresh', 503)],
    [
      'is stopped by a proxy',
      () => network.failWith('POST /auth/refresh', 401, {}),
    ],
  ])('a refresh that %s signs nobody out', async (_, breakRefresh) => {
    expireToken();
    breakRefresh();

    await expect(api.get('/users/me')).rejects.toThrow();

    expect((await api.get('/users/me')).id).toBe(rider.id);
  });

  test('a refused refresh signs out', async () => {
    expireToken();
    currentSession().refreshToken = uniqueName();

    await expect(api.get('/users/me')).rejects.toBeInstanceOf(SignedOutError);

    expect(currentSession()).toBeNull();
    expect(keychainEntries.size).toBe(0);
  });
});

describe('changing account', () => {
  test.each(['PATCH /users/me', 'POST /auth/refresh'])(
    'while %s is in flight sends nothing as the next one',
    async route => {
      const other = await createAccount();
      expireToken();
      const slow = network.delayAnswer(route);
      const change = api.patch('/users/me', {bio: 'Mine'}).catch(e => e);
      await slow.arrived;

      await signOut();
      await signInAs(other);
      slow.release();

      expect(await change).toBeInstanceOf(SignedOutError);
      expect(await api.get('/users/me')).toMatchObject({id: other.id, bio: ''});
    },
  );
});

test('only our own server is probed, and only its answer means online', async () => {
  const stop = watchConnectivity();
  const [[settings]] = NetInfo.configure.mock.calls;
  expect(settings).toMatchObject({
    reachabilityUrl: absoluteUrl('/health'),
    useNativeReachability: false,
  });

  await network.setOnline(false);
  await settings.reachabilityTest({ok: false});
  expect(onlineManager.isOnline()).toBe(false);

  await settings.reachabilityTest({ok: true});
  expect(onlineManager.isOnline()).toBe(true);
  stop();
});
