// A request is `{kind, horseId, fromId, toId}`: an offer of a horse, or an
// invitation to it, that one account makes to another.
import {columnsAndValues, columnsEqual, sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {DECLINE_DAYS} from '../../rules.js';

const ENDS_AT = sql`declined_at + make_interval(days => ${DECLINE_DAYS})`;

export const recordDecline = (db, request) =>
  db.run(sql`
    insert into declined_requests ${columnsAndValues(request)}
    on conflict (horse_id, kind, from_id, to_id) do update set declined_at = now()`);

/** Call it while holding the horse for `change`, as whatever declines does. */
export async function refuseIfDeclined(db, request) {
  const declined = await db.one(sql`
    select ceil(extract(epoch from ${ENDS_AT} - now()) / 86400)::int as days,
      (select handle from users where id = to_id) as handle
    from declined_requests where ${columnsEqual(request)} and ${ENDS_AT} > now()`);
  if (declined) {
    const {handle, days} = declined;
    throw conflict(
      `@${handle} declined this. You can ask again in ${days} ${days === 1 ? 'day' : 'days'}.`,
      {code: 'declined', field: 'handle'},
    );
  }
}

export const forgetOldDeclines = ({db}) =>
  db.run(sql`delete from declined_requests where ${ENDS_AT} <= now()`);

export const forgetDeclinesOf = (db, userId) =>
  db.run(
    sql`delete from declined_requests where ${userId} in (from_id, to_id)`,
  );
