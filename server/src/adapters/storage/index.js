import {join} from 'node:path';
import {unavailable} from '../../errors.js';
import {fileStorage} from './files.js';

function memoryStorage() {
  const files = new Map();
  return {
    put: async (name, bytes) => files.set(name, bytes),
    get: async name => files.get(name),
    remove: async name => files.delete(name),
  };
}

async function choose(settings) {
  if (settings.inMemory) {
    return memoryStorage();
  }
  if (settings.S3_ENDPOINT) {
    const {s3Storage} = await import('./s3.js');
    return s3Storage(settings);
  }
  return fileStorage(join(settings.DATA_DIR, 'media'));
}

/** Where pictures are kept. `get` gives undefined for a missing name; any failure is a 503. */
export async function openStorage(settings) {
  const storage = await choose(settings);
  const fail = error => {
    throw unavailable('Picture storage', error);
  };
  return {
    put: (name, bytes) => storage.put(name, bytes).catch(fail),
    get: name => storage.get(name).catch(fail),
    remove: name => storage.remove(name).catch(fail),
  };
}
