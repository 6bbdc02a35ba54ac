import {createRemoteJWKSet, errors, jwtVerify} from 'jose';
import {unauthenticated, unavailable} from '../../errors.js';

// Not HS256 and its kin, which need a secret that an app on a phone cannot keep.
const ALGORITHMS = [
  ...['RS256', 'RS384', 'RS512', 'PS256', 'PS384', 'PS512'],
  ...['ES256', 'ES384', 'ES512', 'EdDSA', 'Ed25519'],
];
const CLOCK_SKEW_SECONDS = 60;

async function discoverKeys(issuer) {
  const response = await fetch(
    `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
    {
      signal: AbortSignal.timeout(5000),
    },
  );
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}. Check OIDC_ISSUER.`,
    );
  }
  const discovered = await response.json();
  if (discovered.issuer !== issuer) {
    throw new Error(
      `OIDC_ISSUER is ${issuer}, but the provider calls itself ${discovered.issuer}.`,
    );
  }
  return createRemoteJWKSet(new URL(discovered.jwks_uri));
}

/** Why a token was refused, for the operator. Claims are read only once the signature has held. */
function reasonFor(error) {
  if (error instanceof errors.JOSEAlgNotAllowed) {
    return `the token must be signed with one of ${ALGORITHMS.join(', ')}`;
  }
  return ['iss', 'aud', 'exp', 'nbf'].includes(error.claim)
    ? `${error.message}: ${error.payload[error.claim]}`
    : error.message;
}

/** Verifies an ID token. The caller checks that its nonce is one of ours. */
export function oidcProvider(
  {OIDC_ISSUER: issuer, OIDC_CLIENT_ID: audience},
  log,
) {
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

  function refused(reason) {
    log.warn({reason}, 'sign-in refused');
    return unauthenticated('The sign-in could not be confirmed. Try again.');
  }

  return {
    async verify(idToken = '') {
      const {payload} = await jwtVerify(idToken, keyFor, {
        issuer,
        audience,
        algorithms: ALGORITHMS,
        requiredClaims: ['exp', 'sub', 'nonce'],
        clockTolerance: CLOCK_SKEW_SECONDS,
      }).catch(error => {
        throw error instanceof errors.JOSEError
          ? refused(reasonFor(error))
          : error;
      });
      if ((payload.azp ?? audience) !== audience) {
        throw refused(`the token is for another client: ${payload.azp}`);
      }
      return {issuer, subject: payload.sub, nonce: payload.nonce};
    },
  };
}
