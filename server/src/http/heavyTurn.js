import pLimit from 'p-limit';
import {unavailable} from '../errors.js';
import {turnsForEach} from '../turns.js';

const inOwnTurn = turnsForEach(1);
const inSharedTurn = pLimit(1);

/**
 * Waits until this request may hold a hundred megabytes or so, which it may
 * until it is handled: never while its caller sends or reads. Asking again
 * during the turn returns at once.
 */
export function takeHeavyTurn(response) {
  const {locals} = response;
  locals.heavyTurn ??= new Promise((start, giveUp) => {
    inOwnTurn(locals.userId, () =>
      inSharedTurn(() => {
        response.closed ? giveUp(unavailable('The connection')) : start();
        return locals.handled;
      }),
    );
  });
  return locals.heavyTurn;
}
