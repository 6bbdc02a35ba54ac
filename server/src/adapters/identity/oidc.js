import {createRemoteJWKSet, errors, jwtVerify} from 'jose';
import {unauthenticated, unavailable} from '../../errors.js';

const ALGORITHMS = ['RS256', 'PS256', 'ES256', 'ES384', 'EdDSA'];

async function discoverKeys(issuer) {
  const response = await fetch(
    `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
    {
      signal: AbortSignal.timeout(5000),
    },
  );
  return createRemoteJWKSet(new URL((await response.json()).jwks_uri));
}

/** Verifies an ID token. The caller checks that its nonce is one of ours. */
export function oidcProvider({OIDC_ISSUER: issuer, OIDC_CLIENT_ID: audience}) {
  let keys;

  async function keyFor(header, token) {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : unavailable('The sign-in provider', error);
    }
  }

  const refused = () =>
    unauthenticated('The sign-in could not be confirmed. Try again.');

  return {
    async verify(idToken = '') {
      const {payload} = await jwtVerify(idToken, keyFor, {
        issuer,
        audience,
        algorithms: ALGORITHMS,
        requiredClaims: ['exp', 'sub', 'nonce'],
        clockTolerance: 5,
      }).catch(error => {
        throw error instanceof errors.JOSEError ? refused() : error;
      });
      if ((payload.azp ?? audience) !== audience) {
        throw refused();
      }
      return {issuer, subject: payload.sub, nonce: payload.nonce};
    },
  };
}
