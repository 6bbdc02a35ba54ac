const FIRST_WAIT_MS = 1000;

/**
 * Milliseconds until the next try, doubling with each failure. At random, so
 * that phones do not all return to a recovering server at once.
 */
export const backoff = (failures, longestMs) =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, longestMs) *
  (0.5 + Math.random() / 2);
