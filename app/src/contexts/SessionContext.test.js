import FastImage from '@d11/react-native-fast-image';
import {useQuery} from '@tanstack/react-query';
import {act, waitFor} from '@testing-library/react-native';
import {
  createAccount,
  files,
  keychainEntries,
  network,
  photoOnPhone,
  recreateScreens,
  renderHookSignedIn,
  restartApp,
  storedValues,
  switchAccount,
} from '../../testing';
import {api} from '../api';
import {useOnline} from '../api/useOnline';
import {useSession} from './SessionContext';

const useProbe = () => ({
  ...useSession(),
  online: useOnline(),
  me: useQuery({
    queryKey: ['me'],
    queryFn: () => api.get('/users/me'),
    meta: {persist: true},
  }).data,
});

async function openApp() {
  const rider = await createAccount();
  const app = await renderHookSignedIn(rider, useProbe);
  await waitFor(() => expect(app.current.me?.id).toBe(rider.id));
  return {rider, app};
}

test('a cold start with no network opens signed in, on saved data', async () => {
  const {rider, app} = await openApp();
  await act(() => app.current.updateUser({id: rider.id, displayName: 'Ada'}));
  await network.setOnline(false);

  await restartApp();

  expect(app.current).toMatchObject({
    status: 'signedIn',
    online: false,
    user: {id: rider.id, displayName: 'Ada'},
    me: {id: rider.id},
  });
});

test('screens that Android recreates offline still have the saved data', async () => {
  const {rider, app} = await openApp();
  await network.setOnline(false);
  await restartApp();

  await recreateScreens();
  await restartApp();

  expect(app.current.me?.id).toBe(rider.id);
});

test('signing out drops the cache, and keeps unsent work for that account alone', async () => {
  const {rider, app} = await openApp();
  const other = await createAccount();
  await app.current.storage.kept.set('note', 'Unsent');
  await photoOnPhone();
  network.delayAnswer('GET /users/me');

  await switchAccount(other);

  expect(app.current.user.id).toBe(other.id);
  expect(app.current.me).toBeUndefined();
  expect(await app.current.storage.kept.get('note')).toBeNull();
  expect([...storedValues.values()].join()).not.toContain(rider.handle);
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
  expect(files.size).toBe(0);

  await switchAccount(rider);
  expect(await app.current.storage.kept.get('note')).toBe('Unsent');
});

test('a deleted account leaves nothing on the phone', async () => {
  const {app} = await openApp();
  await app.current.storage.kept.set('note', 'Unsent');
  await app.current.storage.files.keep(await photoOnPhone(), 'draft');

  await act(() => app.current.forgetAccount());

  await waitFor(() => expect(storedValues.size).toBe(0));
  expect(keychainEntries.size).toBe(0);
  await waitFor(() => expect([...files.keys()]).toEqual([]));
});
