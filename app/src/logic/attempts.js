import {v4 as uuid} from 'uuid';
import {isRefusal} from '../api/errors';

// These come from a server that has looked at the key. A 400 or a 503 may not have.
const SETTLING_STATUSES = [404, 409];

// A full phone must not stop the request; this attempt still knows its key.
const ignore = () => {};

/**
 * One wish to create something, as `attempt(path, send)`. Its key stays in
 * `kept` until the server answers, so whoever next posts to that path, even
 * after a restart, takes the key over. If the unanswered try was saved, they get
 * 409 `earlier_try_stands` and nothing is made. The attempt's own repeats are
 * judged by `match`, an `Idempotency-Match` value.
 */
export function createAttempt(kept, {match, onEarlierTry}) {
  const ownKeys = new Map();

  return async (path, send) => {
    const name = `unanswered:${path}`;
    const inherited = !ownKeys.has(path) && (await kept.get(name));
    if (!inherited) {
      ownKeys.set(path, ownKeys.get(path) ?? uuid());
      await kept.set(name, ownKeys.get(path)).catch(ignore);
    }
    const settle = () => {
      ownKeys.delete(path);
      return kept.remove(name).catch(ignore);
    };

    try {
      const record = await send({
        idempotencyKey: inherited || ownKeys.get(path),
        idempotencyMatch: inherited ? 'none' : match,
      });
      await settle();
      return record;
    } catch (error) {
      if (isRefusal(error) && SETTLING_STATUSES.includes(error.status)) {
        await settle();
      }
      if (error.code === 'earlier_try_stands') {
        onEarlierTry();
      }
      throw error;
    }
  };
}
