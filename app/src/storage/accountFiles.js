import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as uuid} from 'uuid';

/**
 * Files that must outlive the picker's temporary folder. Store their names,
 * never their addresses: iOS moves the app's folder between launches.
 */
export function accountFiles(accountKey) {
  const root = `${Dirs.DocumentDir}/${accountKey.replace(/\W+/g, '_')}`;
  const pathOf = name => `${root}/${name}`;
  const unlink = async path => {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  };

  return {
    /** Copies a picked file into `folder`, and resolves to its name. */
    async keep({uri, type}, folder) {
      const name = `${folder}/${uuid()}.${type === 'image/png' ? 'png' : 'jpg'}`;
      if (!(await FileSystem.exists(pathOf(folder)))) {
        await FileSystem.mkdir(pathOf(folder));
      }
      await FileSystem.cp(uri, pathOf(name));
      return name;
    },
    uriOf: name => `file://${pathOf(name)}`,
    has: name => FileSystem.exists(pathOf(name)),
    /** Removes a file, or a folder and all that it holds. */
    remove: name => unlink(pathOf(name)),
    clear: () => unlink(root),
  };
}
