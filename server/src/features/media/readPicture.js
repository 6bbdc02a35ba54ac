import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {WEBP_SIZES, toWebp} from './resize.js';
import {fileName} from './store.js';

// By file name, until the file is stored.
const beingMade = new Map();

// A WebP states its length, which tells a file that was cut short or is still being written.
const isWhole = bytes =>
  bytes?.length > 8 && bytes.readUInt32LE(4) + 8 === bytes.length;

const readJpeg = async ({storage}, key, size) =>
  found(await storage.get(fileName(key, size)), 'picture');

async function keep({db, storage}, key, name, bytes) {
  await storage.put(name, bytes);
  // The picture may have gone meanwhile, and its other files with it.
  if (!(await db.one(sql`select key from media where key = ${key}`))) {
    await storage.remove(name);
  }
}

function makeWebp(services, key, size) {
  const name = fileName(key, size);
  if (!beingMade.has(name)) {
    const making = toWebp(() => readJpeg(services, key, 'full'), size);
    beingMade.set(name, making);
    services.inBackground(
      making
        .then(
          bytes => keep(services, key, name, bytes),
          // The request reports it.
          () => {},
        )
        .finally(() => beingMade.delete(name)),
    );
  }
  return beingMade.get(name);
}

/** A picture's bytes. Each WebP is made when it is first asked for, so every stored picture has them. */
export async function readPicture(services, key, size) {
  if (!(size in WEBP_SIZES)) {
    return readJpeg(services, key, size);
  }
  const stored = await services.storage.get(fileName(key, size));
  return isWhole(stored) ? stored : makeWebp(services, key, size);
}
