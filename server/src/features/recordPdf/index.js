import Tinypool from 'tinypool';
import {z} from 'zod';
import {spend} from '../../allowances.js';
import {sendBytes} from '../../http/sendBytes.js';
import {asFileName, timeZoneSchema} from '../../rules.js';
import {turnsForEach} from '../../turns.js';
import {loadRecord} from './load.js';

const PRINTS = {
  name: 'record PDFs',
  limit: 120,
  seconds: 3600,
  message: 'That is 120 records in an hour. Try again later.',
};

const inOwnTurn = turnsForEach(1);

const worker = new Tinypool({
  filename: new URL('draw.js', import.meta.url).href,
  minThreads: 0,
  // An account takes one at a time, so it never makes others wait.
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: {maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 12},
});

const unlessFalse = what =>
  z
    .stringbool({error: 'Give true or false.'})
    .default(true)
    .describe(`false leaves out ${what}`);

const routes = [
  {
    method: 'GET',
    path: '/horses/:id/record.pdf',
    summary:
      'Your horse’s photo, facts, pedigree, vet and farrier history and what is due, to print',
    query: z.object({
      notes: unlessFalse('the visits’ notes'),
      numbers: unlessFalse('the passport and microchip numbers'),
      timeZone: timeZoneSchema.default('UTC'),
    }),
    responseType: 'application/pdf',
    response: z.unknown().meta({type: 'string', format: 'binary'}),
    inTurn: ({viewer}, work) => inOwnTurn(viewer.id, work),
    async handle({db, services, viewer, params, query}) {
      await spend(db, PRINTS, viewer.id);
      const record = await loadRecord(
        {...services, db},
        viewer.id,
        params.id,
        query,
      );
      return {name: record.horse.name, bytes: await worker.run(record)};
    },
    send: (response, {name, bytes}) =>
      sendBytes(response.attachment(`${asFileName(name)}-record.pdf`), bytes),
  },
];

export const recordPdf = {routes};
