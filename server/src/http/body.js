import {promisify} from 'node:util';
import express from 'express';
import {AppError, invalid, tooLarge} from '../errors.js';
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

const parseStandard = promisify(
  express.json({limit: STANDARD_BYTES, inflate: false}),
);

/** The JSON that a route is sent, unless it has a `readBody` of its own. */
export async function standardJsonBody(request, response) {
  const message = largerThan('256 KB');
  refuseDeclaredOver(request, STANDARD_BYTES, message);
  await parseStandard(request, response).catch(error => {
    throw error.status === 413 ? tooLarge(message) : notJson();
  });
  refuseOtherTypes(request);
  return request.body ?? {};
}

async function* chunksUpTo(request, maxBytes, message) {
  let received = 0;
  // The connection must outlive a refusal, to carry it.
  for await (const chunk of request.iterator({destroyOnReturn: false})) {
    received += chunk.length;
    if (received > maxBytes) {
      throw tooLarge(message);
    }
    yield chunk;
  }
}

export const isSmallBody = request => declaredBytes(request) <= STANDARD_BYTES;

/** The bytes of megabytes of JSON, which wait on disk for a heavy turn. */
export async function largeJsonBytes(request, response, {maxBytes, limitName}) {
  const message = largerThan(limitName);
  refuseDeclaredOver(request, maxBytes, message);
  refuseOtherTypes(request);
  const body = await spoolBody(
    response,
    chunksUpTo(request, maxBytes, message),
  ).catch(error => {
    throw error instanceof AppError ? error : notJson();
  });
  await takeHeavyTurn(response);
  return body.read();
}
