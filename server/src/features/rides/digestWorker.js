// Runs on a thread of its own: the longest ride takes most of a second.
import {gunzipSync} from 'node:zlib';
import {AppError, invalid} from '../../errors.js';
import {notJson} from '../../http/parse.js';
import {MAX_RIDE_POINTS, TOO_MANY_POINTS, readPoint} from '../../rules.js';
import {digestRide, linesOf} from './digest.js';

// Parsing 16 MB of `{},` would take seconds and hundreds of megabytes. These
// bound the values in a body, with room for fields that a client adds.
const MOST_ALLOWED = Object.entries({
  '{': 2 * MAX_RIDE_POINTS,
  '[': MAX_RIDE_POINTS,
  ',': 12 * MAX_RIDE_POINTS,
});

function occursMoreThan(bytes, character, limit) {
  const byte = character.charCodeAt(0);
  let position = -1;
  for (let count = 0; count <= limit; count += 1) {
    position = bytes.indexOf(byte, position + 1);
    if (position === -1) {
      return false;
    }
  }
  return true;
}

function readJson(bytes) {
  if (MOST_ALLOWED.some(bound => occursMoreThan(bytes, ...bound))) {
    throw invalid('points', TOO_MANY_POINTS);
  }
  try {
    return JSON.parse(bytes);
  } catch {
    throw notJson();
  }
}

export const drawStored = gzipped =>
  linesOf(JSON.parse(gunzipSync(gzipped)).map(readPoint));

/** Gives `{digest}` or `{refusal}`, since an error loses its fields between threads. */
export default async function digestBytes({buffer, ...options}) {
  try {
    return {digest: await digestRide(readJson(Buffer.from(buffer)), options)};
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const {field, message, path} = error;
    return {refusal: {field, message, path}};
  }
}
