import {sql} from '../../db/sql.js';
import {OPTIONAL_NOTICES} from '../../rules.js';

export async function loadSettings(db, userId) {
  const muted = await db.all(
    sql`select kind from muted_notices where user_id = ${userId}`,
  );
  return Object.fromEntries(
    OPTIONAL_NOTICES.map(kind => [kind, !muted.some(row => row.kind === kind)]),
  );
}

export async function changeSettings(db, userId, changes) {
  for (const [kind, isOn] of Object.entries(changes)) {
    await db.run(
      isOn
        ? sql`delete from muted_notices where user_id = ${userId} and kind = ${kind}`
        : sql`insert into muted_notices values (${userId}, ${kind}) on conflict do nothing`,
    );
  }
  return loadSettings(db, userId);
}
