import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

export function fileStorage(root) {
  // Spread over 256 folders, so that none grows too large to list.
  const pathOf = name => join(root, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      await mkdir(dirname(pathOf(name)), {recursive: true, mode: 0o700});
      await writeFile(pathOf(name), bytes, {flush: true});
    },
    get: name =>
      readFile(pathOf(name)).catch(error =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    remove: name => rm(pathOf(name), {force: true}),
  };
}
