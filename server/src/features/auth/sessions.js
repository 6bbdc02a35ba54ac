import {z} from 'zod';
import {signInAllowance, spend} from '../../allowances.js';
import {sql} from '../../db/sql.js';
import {invalid, unauthenticated} from '../../errors.js';
import {loadUser} from '../accounts/users.js';

const isLive = sql`refreshed_at > now() - interval '180 days'`;

const endSession = (db, id) =>
  db.run(sql`delete from sessions where id = ${id}`);

export async function issueNonce(db, address) {
  await spend(db, signInAllowance('nonces'), address);
  return db.one(
    sql`insert into nonces (expires_at) values (now() + interval '15 minutes') returning value as nonce`,
  );
}

async function redeemNonce(db, nonce) {
  const wasUnused =
    z.uuid().safeParse(nonce).success &&
    (await db.run(
      sql`delete from nonces where value = ${nonce} and expires_at > now()`,
    ));
  if (!wasUnused) {
    throw unauthenticated(
      'This sign-in has expired or was already used. Try again.',
    );
  }
}

export async function signIn(
  {db, tokens, identityProviders},
  {provider: name, credential},
  address,
) {
  const provider = identityProviders[name];
  if (!provider) {
    throw invalid(
      'provider',
      'This server does not offer that way of signing in.',
    );
  }
  if (!provider.isStandIn) {
    await spend(db, signInAllowance('sign-ins'), address);
  }
  const {issuer, subject, nonce} = await provider.verify(
    credential ?? undefined,
  );
  if (!provider.isStandIn) {
    await redeemNonce(db, nonce);
  }
  const {userId, ...session} = await db.one(sql`
    with identity as (
      insert into identities (issuer, subject) values (${issuer}, ${subject})
      on conflict (issuer, subject) do update set user_id = identities.user_id
      returning id, user_id
    )
    insert into sessions (identity_id) select id from identity
    returning id, generation, (select user_id from identity)`);
  return {
    ...(await tokens.issue(session)),
    user: userId && (await loadUser(db, userId, userId)),
  };
}

/**
 * Rotates the pair. The previous refresh token gives the current pair again
 * until its successor is used, because the answer may have been lost. Anything
 * older has been copied, and ends the session.
 */
export async function refresh({db, tokens}, refreshToken) {
  const claims = await tokens.readRefresh(refreshToken);
  const session =
    claims &&
    (await db.one(sql`
      update sessions set generation = ${claims.generation + 1}, refreshed_at = now()
      where id = ${claims.sessionId} and generation <= ${claims.generation + 1} and ${isLive}
      returning id, generation`));
  if (!session) {
    await (claims && endSession(db, claims.sessionId));
    throw unauthenticated('Your sign-in has ended. Sign in again.');
  }
  return tokens.issue(session);
}

export async function signOut({db, tokens}, viewer, refreshToken) {
  const {sessionId} = viewer ?? (await tokens.readRefresh(refreshToken)) ?? {};
  if (!sessionId) {
    throw unauthenticated();
  }
  await endSession(db, sessionId);
}

export async function forgetExpiredSignIns({db}) {
  await db.run(sql`delete from nonces where expires_at < now()`);
  await db.run(sql`delete from sessions where not ${isLive}`);
  await db.run(sql`
    delete from identities i
    where user_id is null and not exists (select from sessions where identity_id = i.id)`);
}
