import {finished} from 'node:stream';
import {AppError, conflict, notFound} from '../errors.js';

const STATUS = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  wrong_file_type: 415,
  over_limit: 429,
  internal: 500,
  unavailable: 503,
};

// Unique and foreign key violations, and a deadlock that retrying did not clear.
const LOST_A_RACE = new Set(['23505', '23503', '40P01']);

function toAppError(error) {
  if (error instanceof AppError) {
    return error;
  }
  if (error instanceof URIError) {
    return notFound('address');
  }
  if (LOST_A_RACE.has(error.code)) {
    return conflict('Something changed at the same moment. Try again.');
  }
  return new AppError(
    'internal',
    'Something went wrong on our side. Try again.',
  );
}

/** The one place where errors become HTTP. */
export const sendError = log => (thrown, request, response, _next) => {
  const {kind, code, message, field, path, retryAfter} = toAppError(thrown);
  if (STATUS[kind] >= 500) {
    log.error(
      {err: thrown.cause ?? thrown, route: request.route?.path},
      message,
    );
  }
  const body = Buffer.from(
    JSON.stringify({error: {code, message, field, path}}),
  );
  response.status(STATUS[kind]).type('json').set('Content-Length', body.length);
  response.set('Cache-Control', 'no-store');
  // Of the answer that this one replaces.
  ['Content-Encoding', 'ETag'].forEach(name => response.removeHeader(name));
  if (retryAfter) {
    response.set('Retry-After', retryAfter);
  }
  // The answer goes at once, but ending it while the caller is still sending
  // can reset the connection before they read it.
  response.write(body);
  finished(request.resume(), () => response.end());
};
