import {z} from 'zod';
import {requireRoom, spend} from '../../allowances.js';
import {exportedFiles} from './files.js';
import {writeZip} from './zip.js';

const EXPORTS = {
  name: 'exports',
  limit: 3,
  seconds: 24 * 60 * 60,
  message: 'You can download your data three times a day. Try again tomorrow.',
};

const TRIES = {
  ...EXPORTS,
  name: 'export tries',
  limit: 20,
  message: 'Too many downloads were broken off today. Try again tomorrow.',
};

const CALLER_LEFT = 'ERR_STREAM_PREMATURE_CLOSE';

/** Counted just before the zip's closing directory, so one that is broken off costs nothing. */
async function* countedOnceSent(context) {
  yield* exportedFiles(context);
  await spend(context.db, EXPORTS, context.userId);
}

const routes = [
  {
    method: 'GET',
    path: '/users/me/export',
    summary:
      'A zip of everything that your account stored, made as it is sent. At most three whole ones a day.',
    responseType: 'application/zip',
    response: z.unknown().meta({type: 'string', format: 'binary'}),
    async handle({db, services, viewer}) {
      await requireRoom(db, EXPORTS, viewer.id, 1);
      await spend(db, TRIES, viewer.id);
      return countedOnceSent({db, services, userId: viewer.id});
    },
    async send(response, files, {services: {log}}) {
      try {
        await writeZip(files, response.attachment('equestrian-data.zip'));
      } catch (error) {
        // The answer has begun, so all that the caller gets is a broken connection.
        if (error.code !== CALLER_LEFT) {
          log.error({err: error.cause ?? error}, 'an export failed');
        }
      }
    },
  },
];

export const dataExport = {routes};
