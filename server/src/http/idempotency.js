import {raw, sql} from '../db/sql.js';
import {conflict, invalid} from '../errors.js';
import {
  restoreOthersNames,
  withoutOthersNames,
} from '../features/accounts/storedAnswers.js';

const MAX_KEY_LENGTH = 200;

const rowOf = ({identityId, key}) =>
  sql`identity_id = ${identityId} and key = ${key}`;

/** The `{response}` that this key has already had, if any. */
export async function findFirstResult(db, attempt) {
  const first = await db.one(
    sql`select path, response from idempotency_keys where ${rowOf(attempt)}`,
  );
  if (first && first.path !== attempt.path) {
    throw conflict('This Idempotency-Key was already used on another route.');
  }
  return (
    first && {
      response: await restoreOthersNames(db, first.response, attempt.userId),
    }
  );
}

/**
 * Runs `create` once for a key. The key commits with the write, so a repeat
 * that arrives meanwhile waits on its row and then gets the first result.
 */
export async function createOnce(db, attempt, create) {
  const {identityId, userId, key, path, keyLastsWith = null} = attempt;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid(
      'Idempotency-Key',
      `Use a key of at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const isFirst = await db.run(sql`
    insert into idempotency_keys (identity_id, key, path) values (${identityId}, ${key}, ${path})
    on conflict do nothing`);
  if (!isFirst) {
    return (await findFirstResult(db, attempt)).response;
  }
  const response = await create();
  await db.run(sql`
    update idempotency_keys
    set response = ${JSON.stringify(withoutOthersNames(response, userId))}::text::json,
      record_table = ${keyLastsWith}, record_id = ${keyLastsWith && response.id}
    where ${rowOf(attempt)}`);
  return response;
}

export async function forgetOldKeys({db}) {
  const isOld = sql`created_at < now() - interval '30 days'`;
  await db.run(
    sql`delete from idempotency_keys where ${isOld} and record_table is null`,
  );
  const tables = await db.all(
    sql`select distinct record_table from idempotency_keys where ${isOld}`,
  );
  for (const {recordTable} of tables.filter(row => row.recordTable)) {
    await db.run(sql`
      delete from idempotency_keys where ${isOld} and record_table = ${recordTable}
        and not exists (select from ${raw(recordTable)} where id = record_id)`);
  }
}
