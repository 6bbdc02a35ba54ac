import {randomUUID} from 'node:crypto';
import {columnsAndValues, sql} from '../../db/sql.js';
import {findPhoto} from './photos.js';
import {SIZES, WEBP_SIZES, resizePicture} from './resize.js';

const TRASH_BATCH = 50;

export const SIZE_NAMES = Object.keys({...SIZES, ...WEBP_SIZES});

export const extensionOf = size => (size in WEBP_SIZES ? 'webp' : 'jpg');

export const fileName = (key, size) => `${key}-${size}.${extensionOf(size)}`;

/**
 * Resizes and stores a picture, outside any transaction. Its key starts in the
 * trash, so the files are swept up unless `recordPicture` follows.
 */
export async function storePicture({db, storage}, read, purpose = 'photo') {
  const {files, ...facts} = await resizePicture(read, purpose);
  const key = randomUUID();
  await db.run(
    sql`insert into media_trash (key, due_at) values (${key}, now() + interval '1 hour')`,
  );
  await Promise.all(
    files.map(([size, bytes]) => storage.put(fileName(key, size), bytes)),
  );
  return {key, purpose, ...facts};
}

export async function recordPicture(db, ownerId, picture) {
  const {key} = picture;
  await db.run(
    sql`insert into media ${columnsAndValues({...picture, ownerId})}`,
  );
  await db.run(sql`delete from media_trash where key = ${key}`);
  return findPhoto(db, key);
}

/** Postponing a batch claims it: other servers skip it, and a failure is retried later. */
export async function emptyTrash({db, storage}) {
  for (;;) {
    const batch = await db.all(sql`
      update media_trash set due_at = now() + interval '10 minutes'
      where key in (select key from media_trash where due_at <= now() limit ${TRASH_BATCH} for update skip locked)
      returning key`);
    if (batch.length === 0) {
      return;
    }
    const keys = batch.map(({key}) => key);
    await Promise.all(
      keys.flatMap(key =>
        SIZE_NAMES.map(size => storage.remove(fileName(key, size))),
      ),
    );
    await db.run(sql`delete from media_trash where key = any(${keys})`);
  }
}

export async function sweepUnusedUploads(services) {
  await services.db.run(
    sql`delete from media where not attached and created_at < now() - interval '2 days'`,
  );
  await emptyTrash(services);
}
