import {finished} from 'node:stream/promises';
import {setTimeout} from 'node:timers/promises';
import pLimit from 'p-limit';
import {unavailable} from '../errors.js';

// A caller who reads the answer slowly must not hold up the others.
const LONGEST_TURN_MS = 10_000;

const inTurn = pLimit(1);

/**
 * Waits until this request may hold a hundred megabytes or so, which it may
 * until it is answered. Asking again during the turn returns at once.
 */
export function takeHeavyTurn(response) {
  response.locals.heavyTurn ??= new Promise((start, giveUp) => {
    inTurn(() => {
      if (response.closed) {
        return giveUp(unavailable('The connection'));
      }
      start();
      return Promise.race([
        finished(response).catch(() => {}),
        setTimeout(LONGEST_TURN_MS, undefined, {ref: false}),
      ]);
    });
  });
  return response.locals.heavyTurn;
}
