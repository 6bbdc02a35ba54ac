import {z} from 'zod';
import {STORED_BYTES, requireRoom, spend} from '../../allowances.js';
import {sql} from '../../db/sql.js';
import {sendBytes} from '../../http/sendBytes.js';
import {oneOf} from '../../rules.js';
import {turnsForEach} from '../../turns.js';
import {requireVisiblePicture} from '../visibility/pictures.js';
import {inExport} from './inExport.js';
import {findPhoto, keyIn, photoSchema} from './photos.js';
import {readPicture} from './readPicture.js';
import {receiveUpload} from './receiveUpload.js';
import {
  SIZE_NAMES,
  emptyTrash,
  extensionOf,
  recordPicture,
  storePicture,
  sweepUnusedUploads,
} from './store.js';

// Phones keep a public picture for good. Shared caches ask each time, so that
// a hidden or deleted one stops being served.
const KEEP_ON_PHONE = 'public, max-age=31536000, s-maxage=0, immutable';

const inOwnTurn = turnsForEach(1);

const binary = z.unknown().meta({type: 'string', format: 'binary'});

const routes = [
  {
    method: 'POST',
    path: '/media',
    summary:
      'Upload a JPEG or PNG of up to 10 MB. It is removed after two days unless something uses it.',
    creates: ({db}, key) => findPhoto(db, key),
    idOf: ({url}) => keyIn(url),
    query: z.object({
      purpose: oneOf(['photo', 'xray', 'record']).default('photo'),
    }),
    bodyType: 'multipart/form-data',
    readBody: receiveUpload,
    body: z.object({file: binary}),
    response: photoSchema,
    async prepare({services, viewer, query, body: {file}}) {
      await requireRoom(services.db, STORED_BYTES, viewer.id, file.size);
      return inOwnTurn(viewer.id, () =>
        storePicture(services, file.read, query.purpose),
      );
    },
    async handle({db, viewer, body: {file}, prepared}) {
      await spend(db, STORED_BYTES, viewer.id, file.size);
      return recordPicture(db, viewer.id, prepared);
    },
  },
  {
    method: 'GET',
    path: '/media/:key',
    summary:
      'A picture. X-rays and photos of records, groups and private horses need the bearer token.',
    access: 'optional',
    params: {key: z.uuid().lowercase()},
    query: z.object({
      size: oneOf(SIZE_NAMES)
        .default('full')
        .describe(
          'full, feed and grid are JPEG; card, tile, small and thumb are WebP',
        ),
    }),
    responseType: ['image/jpeg', 'image/webp'],
    response: binary,
    handle: async ({db, services, viewer, params: {key}, query}) => ({
      ...(await requireVisiblePicture(db, viewer, key)),
      bytes: await readPicture(services, key, query.size),
    }),
    send: (response, {isPublic, bytes}, {query}) =>
      sendBytes(
        response
          .type(extensionOf(query.size))
          .set('Cache-Control', isPublic ? KEEP_ON_PHONE : 'private, no-store'),
        bytes,
      ),
  },
];

export const media = {
  routes,
  chores: [
    {name: 'unused uploads', everySeconds: 600, run: sweepUnusedUploads},
  ],
  async start(services) {
    // A notice can arrive while the database closes; the chore then sweeps up.
    let stopped = false;
    await services.db.listen({
      media_trashed: () =>
        stopped || services.inBackground(emptyTrash(services)),
    });
    return () => (stopped = true);
  },
  inExport,
  // Attached pictures go with the posts, horses and chats that hold them.
  onAccountDeleted: (db, userId) =>
    db.run(sql`delete from media where owner_id = ${userId} and not attached`),
};
