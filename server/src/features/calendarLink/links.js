import {createHash, randomBytes} from 'node:crypto';
import {z} from 'zod';
import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';

export const linkKeySchema = z.string().regex(/^[\w-]{32}$/);

const hashOf = key => createHash('sha256').update(key).digest('base64');

/** Gives the new link's key, which cannot be read back. */
export async function replaceLink(db, userId) {
  const key = randomBytes(24).toString('base64url');
  const {createdAt} = await db.one(sql`
    insert into calendar_links (user_id, key_hash) values (${userId}, ${hashOf(key)})
    on conflict (user_id) do update set key_hash = excluded.key_hash, created_at = now()
    returning created_at`);
  return {key, createdAt};
}

export const describeLink = async (db, userId) =>
  (await db.one(
    sql`select created_at from calendar_links where user_id = ${userId}`,
  )) ?? {createdAt: null};

export async function endLink(db, userId) {
  await db.run(sql`delete from calendar_links where user_id = ${userId}`);
}

export const holderOfLink = async (db, key) =>
  found(
    await db.one(
      sql`select user_id from calendar_links where key_hash = ${hashOf(key)}`,
    ),
    'calendar link',
  ).userId;
