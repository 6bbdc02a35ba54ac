import {randomUUID} from 'node:crypto';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {jpeg} from '../../server/testing/pictures';
import {files} from './mocks/fileAccess';

/** A picture in the phone's temporary folder, as the picker describes it. */
export async function photoOnPhone({bytes, ...picture} = {}) {
  const {width = 64, height = 48} = picture;
  const path = `/tmp/${randomUUID().toUpperCase()}.jpg`;
  files.set(path, bytes ?? (await jpeg({...picture, width, height})));
  const fileSize = files.get(path).length;
  return {uri: `file://${path}`, type: 'image/jpg', fileSize, width, height};
}

/**
 * Sets what the user picks next from the 'library' or the 'camera'. Each
 * picture is `{width, height, colour}` or `{bytes}`.
 */
export async function willPick(pictures = [{}], source = 'library') {
  const assets = await Promise.all(pictures.map(photoOnPhone));
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  launch.mockResolvedValueOnce({assets});
  return assets;
}
