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

/** As the library does, it writes any answer to `path`, also a refusal. */
function fetchManaged(url, {path, headers}, onProgress) {
  const controller = new AbortController();
  async function receive() {
    const response = await fetch(url, {headers, signal: controller.signal});
    const bytes = Buffer.from(await response.arrayBuffer());
    files.set(path, bytes);
    onProgress(bytes.length, -1, true);
    const {ok, status} = response;
    return {
      ok,
      status,
      getHeader: name => response.headers.get(name) ?? undefined,
    };
  }
  return {cancel: async () => controller.abort(), result: receive()};
}

export const Dirs = {CacheDir: '/cache', DocumentDir: '/documents'};

export const FileSystem = {
  cp: async (from, to) => files.set(pathOf(to), readFile(from)),
  exists: async path => filesAt(path).length > 0,
  fetchManaged,
  ls: async path => [
    ...new Set(
      filesAt(path).map(file => file.slice(path.length + 1).split('/')[0]),
    ),
  ],
  mkdir: async path => path,
  readFile: async path => readFile(path).toString(),
  stat: async path => ({path, type: 'file', size: readFile(path).length}),
  unlink: async path => filesAt(path).forEach(file => files.delete(file)),
};
