import DataLoader from 'dataloader';
import {sql} from '../../db/sql.js';
import {forbidden, unauthenticated} from '../../errors.js';

export const OPEN_ACCESS = ['anyone', 'optional'];

/**
 * Loads viewers by session id. Nothing is cached, so that signing out or deleting
 * an account takes effect at once on every server; requests that arrive
 * together share one query.
 */
export function createViewerLoader(db) {
  async function load(sessionIds) {
    // Shown how few the ids are, the planner would plan every request anew.
    const viewers = await db.all(sql`
      select u.id, u.type, u.moderator, s.id as session_id, s.identity_id
      from sessions s
      join identities i on i.id = s.identity_id
      left join users u on u.id = i.user_id
      where s.id = any (array(select unnest(${sessionIds}::uuid[])))`);
    return sessionIds.map(id =>
      viewers.find(({sessionId}) => sessionId === id),
    );
  }
  return new DataLoader(load, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
}

async function findViewer({tokens, viewers}, authorization) {
  const token = /^Bearer (.+)$/i.exec(authorization)?.[1];
  const claims = token && (await tokens.readAccess(token));
  return claims && viewers.load(claims.sessionId);
}

/**
 * The viewer of a route with this `access`: `anyone` (no viewer), `optional`,
 * `identity` (signed in, perhaps with no profile yet), `account` or `moderator`.
 */
export async function authorise(
  services,
  access = 'account',
  authorization = '',
) {
  const viewer =
    access === 'anyone'
      ? undefined
      : (await findViewer(services, authorization)) || undefined;
  if (OPEN_ACCESS.includes(access)) {
    return viewer;
  }
  if (!viewer) {
    throw unauthenticated();
  }
  if (access !== 'identity' && !viewer.id) {
    throw forbidden('Choose a name and handle first.', {
      code: 'profile_needed',
    });
  }
  if (access === 'moderator' && !viewer.moderator) {
    throw forbidden('Only moderators can do this.');
  }
  return viewer;
}

/**
 * Makes the account's deletion wait for this transaction, so nothing is written
 * after it. The deletion itself holds it `alone`, or two at once would deadlock.
 */
export async function holdAccount(db, viewer, {alone}) {
  const strength = alone ? sql`update` : sql`key share`;
  const isThere = await db.run(
    sql`select from identities where id = ${viewer.identityId} for ${strength}`,
  );
  if (!isThere) {
    throw unauthenticated();
  }
}
