import {setImmediate} from 'node:timers/promises';
import pLimit from 'p-limit';

const SLICE_MS = 2;

/**
 * Gives `(holder, work)`, which runs `count` of a holder's works at a time. In
 * front of a shared queue, it keeps one account from filling that queue.
 */
export function turnsForEach(count) {
  const queues = new Map();
  return async (holder, work) => {
    const queue = queues.get(holder) ?? {inTurn: pLimit(count), length: 0};
    queues.set(holder, queue);
    queue.length += 1;
    try {
      return await queue.inTurn(work);
    } finally {
      queue.length -= 1;
      if (queue.length === 0) {
        queues.delete(holder);
      }
    }
  };
}

/** Gives a function for a long calculation to await between steps, so that other requests are served. */
export function givingWay() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since > SLICE_MS) {
      await setImmediate();
      since = performance.now();
    }
  };
}
