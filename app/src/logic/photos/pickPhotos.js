import {
  IMAGE_TOO_LARGE,
  MAX_IMAGE_BYTES,
  RECORD_PHOTO_SIDE,
} from '@equestrian/rules';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {i18n} from '../../i18n';

// 'compatible' makes iOS hand over JPEG in place of HEIC; Android always does.
const ANY_IMAGE = {mediaType: 'photo', assetRepresentationMode: 'compatible'};
const within = side => ({maxWidth: side, maxHeight: side});
const BY_PURPOSE = {
  photo: {...within(2048), quality: 0.8},
  record: {...within(RECORD_PHOTO_SIDE), quality: 0.9},
  // A vet needs every pixel.
  xray: {quality: 1},
};

/** `message` is fit to show. `denied` means that Settings can put it right. */
class PickError extends Error {
  constructor(message, {denied = false} = {}) {
    super(message);
    this.name = 'PickError';
    this.denied = denied;
  }
}

function explain(errorCode, source) {
  if (errorCode === 'permission') {
    return new PickError(i18n.t(`photos.denied.${source}`), {denied: true});
  }
  return new PickError(
    i18n.t(
      errorCode === 'camera_unavailable' ? 'photos.noCamera' : 'photos.failed',
    ),
  );
}

/** Why a file that the picker gave as a success is of no use. */
function problemWith({type, width, fileSize}) {
  // iOS describes a photo that it could not fetch from iCloud as an empty one.
  if (width <= 0) {
    return i18n.t('photos.unreadable');
  }
  // Android re-encodes a GIF, and iOS does not.
  if (type === 'image/gif' && Platform.OS === 'ios') {
    return i18n.t('photos.gif');
  }
  return fileSize > MAX_IMAGE_BYTES ? IMAGE_TOO_LARGE : null;
}

/**
 * Opens the 'library' or the 'camera'. Resolves to at most `limit` files
 * `{uri, name, type, width, height}` ready for `uploadImage`, or to none if the
 * user backs out. `purpose` is the upload's, and sets their size. Throws `PickError`.
 */
export async function pickPhotos({
  source = 'library',
  limit = 1,
  purpose = 'photo',
} = {}) {
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const {assets = [], errorCode} = await launch({
    ...ANY_IMAGE,
    ...BY_PURPOSE[purpose],
    selectionLimit: limit,
  });
  if (errorCode) {
    throw explain(errorCode, source);
  }
  // Before Android 13 the picker ignores the limit.
  const picked = assets.slice(0, limit);
  const problem = picked.map(problemWith).find(Boolean);
  if (problem) {
    throw new PickError(problem);
  }
  // The picker misnames types (image/jpg, and image/heic after converting).
  return picked.map(({uri, type, width, height}) => ({
    uri,
    width,
    height,
    ...(type === 'image/png'
      ? {type, name: 'photo.png'}
      : {type: 'image/jpeg', name: 'photo.jpg'}),
  }));
}
