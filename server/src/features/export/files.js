import {sql} from '../../db/sql.js';
import {fileName} from '../media/store.js';
import {PICTURES} from './parts.js';

const ABOUT_PICTURES = {
  name: PICTURES,
  about: 'Your pictures, in the largest size that we keep',
};

function indexOf(handle, parts) {
  const width = Math.max(...parts.map(({name}) => name.length)) + 2;
  return [
    `The Equestrian account of @${handle}, as it was at ${new Date().toISOString()}`,
    '',
    'Times are in UTC. Files refer to one another by id.',
    'This holds your private details and the routes of your rides, so share it with care.',
    '',
    ...parts.map(({name, about}) => name.padEnd(width) + about),
    '',
  ].join('\r\n');
}

const SLICE_BYTES = 128 * 1024;

// Each stream on the way takes in one chunk of any size, so whole pictures would run far ahead of the caller.
function* inSlices(bytes) {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

async function* pictureFiles({db, services, userId}, parts) {
  const written = new Set();
  for (const {pictures} of parts.filter(part => part.pictures)) {
    const rows = await db.all(
      sql`select key from (${pictures(userId)}) named (key) where key is not null`,
    );
    for (const {key} of rows) {
      // Without bytes, it was deleted a moment ago.
      const bytes =
        !written.has(key) &&
        (await services.storage.get(fileName(key, 'full')));
      if (bytes) {
        written.add(key);
        yield {
          name: `${PICTURES}${key}.jpg`,
          content: inSlices(bytes),
          compress: false,
        };
      }
    }
  }
}

/** Every file of an account's export, each read only when it is asked for. */
export async function* exportedFiles(context) {
  const {db, services, userId} = context;
  const parts = services.features.flatMap(({inExport = []}) => inExport);
  const {handle} = await db.one(
    sql`select handle from users where id = ${userId}`,
  );
  yield {
    name: 'README.txt',
    content: indexOf(handle, [...parts, ABOUT_PICTURES]),
  };
  for (const part of parts) {
    yield* part.files(context);
  }
  yield* pictureFiles(context, parts);
}
