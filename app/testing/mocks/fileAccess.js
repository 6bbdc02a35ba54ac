/** The phone's files, by path. */
export const files = new Map();

const pathOf = uri => uri.replace(/^file:\/\//, '');
const filesAt = path =>
  [...files.keys()].filter(file => `${file}/`.startsWith(`${pathOf(path)}/`));

export function readFile(uri) {
  if (!files.has(pathOf(uri))) {
    throw new Error(`There is no file at ${uri}.`);
  }
  return files.get(pathOf(uri));
}

export const Dirs = {CacheDir: '/cache', DocumentDir: '/documents'};

export const FileSystem = {
  cp: async (from, to) => files.set(pathOf(to), readFile(from)),
  exists: async path => filesAt(path).length > 0,
  ls: async path => [
    ...new Set(
      filesAt(path).map(file => file.slice(path.length + 1).split('/')[0]),
    ),
  ],
  mkdir: async path => path,
  unlink: async path => filesAt(path).forEach(file => files.delete(file)),
};
