import {invalid} from '../../errors.js';
import {largeJsonBody} from '../../http/body.js';
import {MAX_RIDE_BYTES, MAX_RIDE_POINTS, TOO_MANY_POINTS} from '../../rules.js';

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

export const readRideBody = largeJsonBody({
  maxBytes: MAX_RIDE_BYTES,
  limitName: '16 MB',
  inspect(bytes) {
    if (MOST_ALLOWED.some(bound => occursMoreThan(bytes, ...bound))) {
      throw invalid('points', TOO_MANY_POINTS);
    }
  },
});
