// The phone's disk: blobs by path, in IndexedDB so that they outlive a reload.

const finished = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const opening = indexedDB.open('phone-files');
opening.onupgradeneeded = () => opening.result.createObjectStore('files');
const database = finished(opening);

const withFiles = async request =>
  finished(
    request(
      (await database).transaction('files', 'readwrite').objectStore('files'),
    ),
  );

export const pathOf = uri => uri.replace(/^file:\/\//, '').replace(/\/$/, '');

export const allPaths = () => withFiles(files => files.getAllKeys());

export const writeBlob = (uri, blob) =>
  withFiles(files => files.put(blob, pathOf(uri)));

export const removeBlob = uri => withFiles(files => files.delete(pathOf(uri)));

export async function readBlob(uri) {
  const blob = await withFiles(files => files.get(pathOf(uri)));
  if (!blob) {
    throw new Error(`No such file: ${uri}`);
  }
  return blob;
}
