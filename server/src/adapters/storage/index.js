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

async function choose(settings, log) {
  if (settings.inMemory) {
    return memoryStorage();
  }
  if (settings.S3_ENDPOINT) {
    const {openS3} = await import('./s3.js');
    return openS3(settings, log);
  }
  return fileStorage(join(settings.DATA_DIR, 'media'));
}

/** Where pictures are kept. `get` gives undefined for a missing name; any failure is a 503. */
export async function openStorage(settings, log) {
  const storage = await choose(settings, log);
  const fail = error => {
    throw unavailable('Picture storage', error);
  };
  return {
    put: (name, bytes) => storage.put(name, bytes).catch(fail),
    get: name => storage.get(name).catch(fail),
    remove: name => storage.remove(name).catch(fail),
  };
}
