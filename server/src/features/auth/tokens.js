import {SignJWT, jwtVerify} from 'jose';
import {LRUCache} from 'lru-cache';

const ACCESS_LIFETIME = '15m';
const alg = 'HS256';

/**
 * Both tokens name a session, whose row decides whether they still count. The
 * refresh token also carries the session's generation, and is never stored.
 */
export async function createTokens(secret) {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );

  const start = (audience, claims) =>
    new SignJWT(claims).setProtectedHeader({alg}).setAudience(audience);

  const read = (audience, token) =>
    jwtVerify(token, key, {audience, algorithms: [alg]}).then(
      ({payload}) => payload,
      () => undefined,
    );

  // Checking a signature costs a sixth of a feed request, and its result never changes.
  const verified = new LRUCache({max: 10_000});
  async function readAccess(token) {
    const claims = verified.get(token) ?? (await read('access', token));
    verified.set(token, claims);
    return claims?.exp * 1000 > Date.now() ? claims : undefined;
  }

  return {
    issue: async ({id: sessionId, generation}) => ({
      accessToken: await start('access', {sessionId, generation})
        .setExpirationTime(ACCESS_LIFETIME)
        .sign(key),
      refreshToken: await start('refresh', {sessionId, generation}).sign(key),
    }),
    readAccess,
    readRefresh: token => read('refresh', token),
  };
}
