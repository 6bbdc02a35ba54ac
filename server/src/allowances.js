import {sql} from './db/sql.js';
import {overLimit} from './errors.js';

export const WRITES = {
  name: 'writes',
  limit: 600,
  seconds: 60,
  message: 'That is too many changes in a minute. Wait a moment and try again.',
};

export const STORED_BYTES = {
  name: 'stored bytes',
  limit: 1024 ** 3,
  seconds: 24 * 60 * 60,
  message:
    'You have reached the limit of 1 GB of uploads and rides a day. Try again tomorrow.',
};

export const signInAllowance = step => ({
  name: step,
  limit: 60,
  seconds: 60,
  message: 'Too many sign-ins from this address. Wait a minute and try again.',
});

const RETRY_AFTER = sql`ceil(extract(epoch from resets_at - now()))::int as retry_after`;

/** Throws the 429 that `spend` would, counting nothing: for before slow work that may fail. */
export async function requireRoom(db, {name, limit, message}, holder, amount) {
  const full = await db.one(sql`
    select ${RETRY_AFTER} from allowances
    where name = ${name} and holder = ${holder} and resets_at > now() and used + ${amount} > ${limit}`);
  if (full) {
    throw overLimit(message, full);
  }
}

/** Counts use in the database, so a limit holds across servers. Throws 429 past it. */
export async function spend(
  db,
  {name, limit, seconds, message},
  holder,
  amount = 1,
) {
  const {exceeded, retryAfter} = await db.one(sql`
    insert into allowances as a (name, holder, used, resets_at)
    values (${name}, ${holder}, ${amount}, now() + make_interval(secs => ${seconds}))
    on conflict (name, holder) do update set
      used = excluded.used + case when a.resets_at > now() then a.used else 0 end,
      resets_at = case when a.resets_at > now() then a.resets_at else excluded.resets_at end
    returning used > ${limit} as exceeded, ${RETRY_AFTER}`);
  if (exceeded) {
    throw overLimit(message, {retryAfter});
  }
}

export const forgetSpentAllowances = ({db}) =>
  db.run(sql`delete from allowances where resets_at < now()`);
