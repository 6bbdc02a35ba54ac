import {sql} from '../../db/sql.js';
import {overLimit} from '../../errors.js';
import {
  DAILY_LIMIT_REACHED,
  DAILY_MESSAGES,
  dailyLimitResetsAt,
} from '../../rules.js';

/** Counts one of today's messages, or throws 429. Racing messages queue on the row. */
export async function spendMessage(db, userId) {
  const counted = await db.run(sql`
    insert into ai_usage as u (user_id, day, used)
    values (${userId}, (now() at time zone 'utc')::date, 1)
    on conflict (user_id) do update set
      day = greatest(u.day, excluded.day),
      used = case when u.day < excluded.day then 1 else u.used + 1 end
    where u.day < excluded.day or u.used < ${DAILY_MESSAGES}`);
  if (!counted) {
    throw overLimit(DAILY_LIMIT_REACHED, {
      code: 'daily_limit',
      retryAfter: Math.ceil((dailyLimitResetsAt() - Date.now()) / 1000),
    });
  }
}

export const refundMessage = (db, userId, askedAt) =>
  db.run(sql`
    update ai_usage set used = used - 1
    where user_id = ${userId} and day = (${askedAt}::timestamptz at time zone 'utc')::date`);
