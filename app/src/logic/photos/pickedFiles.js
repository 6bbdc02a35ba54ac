import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';

// The picker names its copies with a prefix on Android, and a bare UUID on iOS.
const PICKED = /^(rn_image_picker_lib_temp_|[0-9A-F-]{36}\.)/;

const pickerFolder = () =>
  Platform.OS === 'ios'
    ? Dirs.DocumentDir.replace(/[^/]+$/, 'tmp')
    : Dirs.CacheDir;

/** Removes the copies that the picker leaves behind. Drafts keep their own. */
export async function removePickedFiles() {
  const folder = pickerFolder();
  const names = await FileSystem.ls(folder);
  await Promise.allSettled(
    names
      .filter(name => PICKED.test(name))
      .map(name => FileSystem.unlink(`${folder}/${name}`)),
  );
}
