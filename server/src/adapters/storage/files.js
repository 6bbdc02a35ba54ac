import {readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {makeFolder, syncFolder} from '../../disk.js';

export function fileStorage(root) {
  // Spread over 256 folders, so that none grows too large to list.
  const pathOf = name => join(root, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const folder = dirname(pathOf(name));
      await makeFolder(folder);
      await writeFile(pathOf(name), bytes, {flush: true});
      await syncFolder(folder);
    },
    get: name =>
      readFile(pathOf(name)).catch(error =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    remove: name => rm(pathOf(name), {force: true}),
  };
}
