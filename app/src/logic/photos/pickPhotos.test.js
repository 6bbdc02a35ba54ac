import {IMAGE_TOO_LARGE, MAX_IMAGE_BYTES} from '@equestrian/rules';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {willPick} from '../../../testing';
import {pickPhotos} from './pickPhotos';

test('photos are resized and come as JPEG, no more than were asked for', async () => {
  const asset = {uri: 'file:///tmp/a.heic', type: 'image/heic'};
  launchImageLibrary.mockResolvedValueOnce({assets: [asset, asset, asset]});

  const picked = await pickPhotos({limit: 2});

  expect(picked.map(file => file.type)).toEqual(['image/jpeg', 'image/jpeg']);
  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
    assetRepresentationMode: 'compatible',
    maxWidth: 2048,
    maxHeight: 2048,
    selectionLimit: 2,
  });
});

test('an X-ray is not resized: 10 MB passes and a byte more does not', async () => {
  await willPick([{bytes: Buffer.alloc(MAX_IMAGE_BYTES)}]);
  await willPick([{bytes: Buffer.alloc(MAX_IMAGE_BYTES + 1)}]);

  expect(await pickPhotos({purpose: 'xray'})).toHaveLength(1);
  await expect(pickPhotos({purpose: 'xray'})).rejects.toThrow(IMAGE_TOO_LARGE);
  expect(launchImageLibrary.mock.calls[0][0]).not.toHaveProperty('maxWidth');
});

test.each([
  ['GIFs can’t', {type: 'image/gif', width: 320, height: 240, fileSize: 900}],
  ['download it first', {type: 'image/jpg', width: 0, height: 0}],
])('what iOS gives as a success can be refused: %s', async (words, asset) => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{uri: 'file:///tmp/picked', ...asset}],
  });

  await expect(pickPhotos()).rejects.toThrow(words);
});

test('backing out picks nothing', async () => {
  expect(await pickPhotos()).toEqual([]);
});

test('a denied camera is explained', async () => {
  launchCamera.mockResolvedValueOnce({errorCode: 'permission'});

  await expect(pickPhotos({source: 'camera'})).rejects.toMatchObject({
    denied: true,
    message: expect.stringContaining('camera in Settings'),
  });
});
