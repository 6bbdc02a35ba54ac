export const DAILY_MESSAGES = 30;

export const DAILY_LIMIT_REACHED = `${DAILY_MESSAGES} messages sent: daily limit reached.`;

/** How long a reply may take before "Try again" is offered. */
export const REPLY_SECONDS = 60;

const DAY_MS = 24 * 60 * 60 * 1000;

/** The next midnight UTC. */
export const dailyLimitResetsAt = (now = Date.now()) =>
  new Date((Math.floor(now / DAY_MS) + 1) * DAY_MS);
