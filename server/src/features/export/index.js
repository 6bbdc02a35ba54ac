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

const CALLER_LEFT = 'ERR_STREAM_PREMATURE_CLOSE';

const routes = [
  {
    method: 'GET',
    path: '/users/me/export',
    summary:
      'A zip of everything that your account stored, made as it is sent. At most three a day.',
    responseType: 'application/zip',
    response: z.unknown().meta({type: 'string', format: 'binary'}),
    async handle({db, services, viewer}) {
      // Refusals are not counted, so that one given back below is free to use.
      await requireRoom(db, EXPORTS, viewer.id, 1);
      await spend(db, EXPORTS, viewer.id);
      return exportedFiles({db, services, userId: viewer.id});
    },
    async send(response, files, {db, services: {log}, viewer}) {
      try {
        await writeZip(files, response.attachment('equestrian-data.zip'));
      } catch (error) {
        // The answer has begun, so all that the caller gets is a broken connection.
        if (error.code !== CALLER_LEFT) {
          log.error({err: error.cause ?? error}, 'an export failed');
          await spend(db, EXPORTS, viewer.id, -1).catch(() => {});
        }
      }
    },
  },
];

export const dataExport = {routes};
