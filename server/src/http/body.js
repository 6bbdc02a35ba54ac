import {pipeline} from 'node:stream';
import {promisify} from 'node:util';
import {createGunzip} from 'node:zlib';
import express from 'express';
import {AppError, invalid, tooLarge, wrongFileType} from '../errors.js';
import {takeHeavyTurn} from './heavyTurn.js';
import {notJson} from './parse.js';
import {spoolBody} from './spool.js';

const STANDARD_BYTES = 256 * 1024;

const largerThan = limitName => `This request is larger than ${limitName}.`;

const declaredBytes = request => Number(request.headers['content-length']);

/** Refuses on the declared length, before any of the body is read. */
export function refuseDeclaredOver(request, maxBytes, message) {
  if (declaredBytes(request) > maxBytes) {
    throw tooLarge(message);
  }
}

function refuseOtherTypes(request) {
  // `is` gives null when there is no body.
  if (request.is('json') === false && declaredBytes(request) !== 0) {
    throw invalid(
      undefined,
      'Send the body as JSON, with Content-Type: application/json.',
    );
  }
}

const encodingOf = ({headers}) =>
  headers['content-encoding']?.toLowerCase() || 'identity';

const isGzipped = request => encodingOf(request) === 'gzip';

function refuseOtherEncodings(request) {
  if (!['identity', 'gzip'].includes(encodingOf(request))) {
    throw wrongFileType(
      'Send the body as it is, or with Content-Encoding: gzip.',
    );
  }
}

const unreadable = error =>
  error.code?.startsWith('Z_')
    ? invalid(
        undefined,
        'The body is not whole gzip, as its Content-Encoding says.',
      )
    : notJson();

// Its limit is on the inflated size.
const parseStandard = promisify(express.json({limit: STANDARD_BYTES}));

/** The JSON that a route is sent, unless it has a `readBody` of its own. */
export async function standardJsonBody(request, response) {
  const message = largerThan('256 KB');
  refuseDeclaredOver(request, STANDARD_BYTES, message);
  refuseOtherEncodings(request);
  await parseStandard(request, response).catch(error => {
    throw error.status === 413 ? tooLarge(message) : unreadable(error);
  });
  refuseOtherTypes(request);
  return request.body ?? {};
}

async function* upTo(chunks, maxBytes, message) {
  let received = 0;
  for await (const chunk of chunks) {
    received += chunk.length;
    if (received > maxBytes) {
      throw tooLarge(message);
    }
    yield chunk;
  }
}

// Starts only when read: an error that came before its reader would end the process.
async function* inflated(chunks) {
  yield* pipeline(chunks, createGunzip({chunkSize: 256 * 1024}), () => {});
}

/** The body, inflated if need be. The limit holds both for what is sent and for what it becomes. */
function chunksUpTo(request, maxBytes, message) {
  // The connection must outlive a refusal, to carry it.
  const sent = upTo(
    request.iterator({destroyOnReturn: false}),
    maxBytes,
    message,
  );
  return isGzipped(request) ? upTo(inflated(sent), maxBytes, message) : sent;
}

export const isSmallBody = request =>
  !isGzipped(request) && declaredBytes(request) <= STANDARD_BYTES;

/** The bytes of megabytes of JSON, which wait on disk for a heavy turn. */
export async function largeJsonBytes(request, response, {maxBytes, limitName}) {
  const message = largerThan(limitName);
  refuseDeclaredOver(request, maxBytes, message);
  refuseOtherEncodings(request);
  refuseOtherTypes(request);
  const body = await spoolBody(
    response,
    chunksUpTo(request, maxBytes, message),
  ).catch(error => {
    throw error instanceof AppError ? error : unreadable(error);
  });
  await takeHeavyTurn(response);
  return body.read();
}
