// Files fetched for the share sheet. Android shares only from the cache folder.
import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as uuid} from 'uuid';
import {api} from '../api';

const FOLDER = `${Dirs.CacheDir}/downloads`;

async function remove(path) {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Another app may read a shared file long after, so they go only with the session, or the next of their `kind`. */
export const removeDownloads = () => remove(FOLDER);

/** Resolves to the file's `{url, size}`. A failure leaves nothing behind. */
export async function download({path, kind, name, ...options}) {
  await remove(`${FOLDER}/${kind}`);
  // A folder of its own, which no cancelled download can still be writing to.
  const folder = `${FOLDER}/${kind}/${uuid()}`;
  const file = `${folder}/${name}`;
  try {
    await FileSystem.mkdir(folder);
    await api.download(path, file, options);
    const {size} = await FileSystem.stat(file);
    return {url: encodeURI(`file://${file}`), size};
  } catch (error) {
    await remove(folder);
    throw error;
  }
}
