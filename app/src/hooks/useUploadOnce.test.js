import {
  createAccount,
  network,
  photoOnPhone,
  renderHookSignedIn,
} from '../../testing';
import {api} from '../api';
import {useUploadOnce} from './useUploadOnce';

const uploads = () => network.requests('POST /media').length;
const saveAvatar = avatarUrl => api.patch('/users/me', {avatarUrl});

let rider;
let withUpload;
beforeEach(async () => {
  rider = await createAccount();
  const result = await renderHookSignedIn(rider, () =>
    useUploadOnce({field: 'photo'}),
  );
  withUpload = result.current;
});

test('a picture is uploaded once for every try, and again when the server has lost it', async () => {
  const file = await photoOnPhone();
  await expect(
    withUpload(file, avatarUrl =>
      api.patch('/users/me', {avatarUrl, handle: '!'}),
    ),
  ).rejects.toMatchObject({field: 'handle'});
  const first = await withUpload(file, saveAvatar);
  expect(uploads()).toBe(1);

  // A picture goes with its last use.
  await rider.patch('/users/me', {avatarUrl: null});
  const second = await withUpload(file, saveAvatar);

  expect(uploads()).toBe(2);
  expect(second.avatarUrl).not.toBe(first.avatarUrl);
});

test('a refused picture is laid at its field', async () => {
  const file = await photoOnPhone({bytes: Buffer.from('Not a picture')});
  await expect(withUpload(file, saveAvatar)).rejects.toMatchObject({
    status: 415,
    field: 'photo',
  });
});
