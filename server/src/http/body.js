import {promisify} from 'node:util';
import express from 'express';
import {AppError, invalid, tooLarge} from '../errors.js';

/** Refuses on the declared length, before any of the body is read. */
export function refuseDeclaredOver(request, maxBytes, message) {
  if (Number(request.headers['content-length']) > maxBytes) {
    throw tooLarge(message);
  }
}

/**
 * A route's `readBody` for JSON. `inspect` sees the bytes before they are
 * parsed, and may throw an AppError.
 */
export function jsonBody({maxBytes, limitName, inspect}) {
  const message = `This request is larger than ${limitName}.`;
  const parse = promisify(
    express.json({
      limit: maxBytes,
      inflate: false,
      verify: inspect && ((_request, _response, bytes) => inspect(bytes)),
    }),
  );
  return async (request, response) => {
    refuseDeclaredOver(request, maxBytes, message);
    try {
      await parse(request, response);
    } catch (error) {
      if (error instanceof AppError) {
        throw error;
      }
      throw error.status === 413
        ? tooLarge(message)
        : invalid(undefined, 'The request body is not valid JSON.');
    }
    if (
      request.body === undefined &&
      Number(request.headers['content-length']) > 0
    ) {
      throw invalid(
        undefined,
        'Send the body as JSON, with Content-Type: application/json.',
      );
    }
    return request.body ?? {};
  };
}

export const standardJsonBody = jsonBody({
  maxBytes: 256 * 1024,
  limitName: '256 KB',
});
