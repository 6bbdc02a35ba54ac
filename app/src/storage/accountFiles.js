import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as uuid} from 'uuid';

/**
 * Files that must outlive the picker's temporary folder. Store their names,
 * never their addresses: iOS moves the app's folder between launches.
 */
export function accountFiles(accountKey) {
  const folder = `${Dirs.DocumentDir}/${accountKey.replace(/\W+/g, '_')}`;
  const pathOf = name => `${folder}/${name}`;
  const unlink = async path => {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  };

  return {
    /** Copies a picked file in, and resolves to its name. */
    async keep({uri, type}) {
      const name = `${uuid()}.${type === 'image/png' ? 'png' : 'jpg'}`;
      if (!(await FileSystem.exists(folder))) {
        await FileSystem.mkdir(folder);
      }
      await FileSystem.cp(uri, pathOf(name));
      return name;
    },
    uriOf: name => `file://${pathOf(name)}`,
    has: name => FileSystem.exists(pathOf(name)),
    remove: name => unlink(pathOf(name)),
    clear: () => unlink(folder),
  };
}
