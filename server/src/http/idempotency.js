import {z} from 'zod';
import {raw, sql} from '../db/sql.js';
import {AppError, conflict, invalid} from '../errors.js';
import {hashOfBody} from './parse.js';

const MAX_KEY_LENGTH = 200;

const rowOf = ({identityId, key}) =>
  sql`identity_id = ${identityId} and key = ${key}`;

/** What tells a repeat of this request from a new one; nothing if it has no key. */
export function attemptOf({headers, path}, route, context) {
  const {viewer, body = null} = context;
  const key = route.creates && headers['idempotency-key'];
  const match = headers['idempotency-match'];
  return (
    key && {
      identityId: viewer.identityId,
      key,
      path,
      keyLastsWith: route.keyLastsWith ?? null,
      idOf: route.idOf ?? (record => record.id),
      read: async (db, id) => route.creates({...context, db}, id),
      matchesNone: match === 'none',
      bodyHash:
        match === 'body' || match === 'none'
          ? (route.hashOf ?? hashOfBody)(body)
          : null,
    }
  );
}

function unlessNotFound(error) {
  if (error.kind !== 'not_found') {
    throw error;
  }
}

/** What this key has already made, as it is now: 404 once that is gone. Nothing for a new key. */
export async function findFirstResult(db, attempt) {
  const first = await db.one(
    sql`select path, body_hash, record_id from idempotency_keys where ${rowOf(attempt)}`,
  );
  if (!first) {
    return undefined;
  }
  if (first.path !== attempt.path) {
    throw conflict('This Idempotency-Key was already used on another route.');
  }
  if (attempt.matchesNone) {
    throw conflict(
      'Your earlier try did go through. Nothing more was added. Try again only if you want another.',
      {code: 'earlier_try_stands'},
    );
  }
  if (
    attempt.bodyHash &&
    first.bodyHash &&
    attempt.bodyHash !== first.bodyHash
  ) {
    throw conflict(
      'Your earlier try did go through, without these changes. Nothing more was added. Try again only if you want both.',
      {code: 'earlier_try_stands'},
    );
  }
  const record =
    first.recordId &&
    (await attempt.read(db, first.recordId).catch(unlessNotFound));
  if (!record) {
    throw new AppError(
      'not_found',
      'This was sent before, and has since been deleted.',
      {code: 'earlier_try_gone'},
    );
  }
  return record;
}

/**
 * Runs `create` once for a key. The key commits with the write, so a repeat
 * that arrives meanwhile waits on its row and then gets the first result.
 */
export async function createOnce(db, attempt, create) {
  const {identityId, key, path, bodyHash, keyLastsWith, idOf} = attempt;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid(
      'Idempotency-Key',
      `Use a key of at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const isFirst = await db.run(sql`
    insert into idempotency_keys (identity_id, key, path, body_hash)
    values (${identityId}, ${key}, ${path}, ${bodyHash})
    on conflict do nothing`);
  if (!isFirst) {
    return findFirstResult(db, attempt);
  }
  const record = await create();
  await db.run(sql`
    update idempotency_keys set record_table = ${keyLastsWith}, record_id = ${idOf(record)}
    where ${rowOf(attempt)}`);
  return record;
}

const KEY_RULE = `Give the Idempotency-Key, of at most ${MAX_KEY_LENGTH} characters.`;

export const withdrawalQuery = z.object({
  key: z
    .string({error: KEY_RULE})
    .max(MAX_KEY_LENGTH, KEY_RULE)
    .regex(/^[ -~]+$/, KEY_RULE),
});

export const withdrawalSchema = z.object({
  id: z
    .string()
    .nullable()
    .describe('Of the deleted record; null if the key made none'),
});

/**
 * Uses the key up, so that a request still on its way creates nothing. Gives
 * the id of what it has already made at `path`, or null.
 */
export async function withdrawKey(db, {identityId}, path, key) {
  await db.run(sql`
    insert into idempotency_keys (identity_id, key, path) values (${identityId}, ${key}, ${path})
    on conflict do nothing`);
  const made = await db.one(sql`
    select record_id from idempotency_keys where ${rowOf({identityId, key})} and path = ${path}`);
  return made?.recordId ?? null;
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
      delete from idempotency_keys where ${isOld} and case when record_table = ${recordTable}
        then not exists (select from ${raw(recordTable)} where id = record_id::bigint) end`);
  }
}
