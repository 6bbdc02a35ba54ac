import {createHash, generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {SignJWT} from 'jose';
import Provider from 'oidc-provider';

const CLIENT_ID = 'equestrian-app';
const REDIRECT = 'org.example.equestrian:/signed-in';
const TEN_MINUTES = 600;

/** Those that the provider has keys for. */
export const ALGORITHMS = ['RS256', 'RS512', 'PS384', 'ES512', 'EdDSA'];

/** A real OpenID Connect provider on loopback, which lets in whoever is named. */
export async function startOidcProvider() {
  const http = createServer();
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const keys = {
    rsa: generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey,
    ec: generateKeyPairSync('ec', {namedCurve: 'P-521'}).privateKey,
    ed: generateKeyPairSync('ed25519').privateKey,
  };
  const keyFor = alg => ({ES512: keys.ec, EdDSA: keys.ed})[alg] ?? keys.rsa;
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: [REDIRECT],
      },
    ],
    jwks: {keys: Object.values(keys).map(key => key.export({format: 'jwk'}))},
    cookies: {keys: [randomUUID()]},
    findAccount: (_context, sub) => ({accountId: sub, claims: () => ({sub})}),
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(
        name => [name, TEN_MINUTES],
      ),
    ),
  });
  const answer = provider.callback();
  let isDown = false;
  http.on('request', (request, response) =>
    isDown ? request.destroy() : answer(request, response),
  );

  /** The authorisation code flow with PKCE, as the phone's browser walks it. */
  async function idTokenFor(login, nonce) {
    const cookies = new Map();
    async function visit(address, form) {
      const {headers} = await fetch(new URL(address, issuer), {
        redirect: 'manual',
        headers: {cookie: [...cookies.values()].join('; ')},
        ...(form && {method: 'POST', body: new URLSearchParams(form)}),
      });
      headers
        .getSetCookie()
        .forEach(cookie =>
          cookies.set(cookie.split('=')[0], cookie.split(';')[0]),
        );
      return headers.get('location');
    }
    const verifier = randomUUID() + randomUUID();
    const client = {client_id: CLIENT_ID, redirect_uri: REDIRECT};
    const request = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: 'openid',
      nonce,
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    const loginPage = await visit(`/auth?${request}`);
    const consentPage = await visit(
      await visit(loginPage, {prompt: 'login', login}),
    );
    const code = new URL(
      await visit(await visit(consentPage, {prompt: 'consent'})),
    ).searchParams.get('code');
    const response = await fetch(`${issuer}/token`, {
      method: 'POST',
      body: new URLSearchParams({
        ...client,
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
      }),
    });
    return (await response.json()).id_token;
  }

  return {
    /** What `serve` requires beside its database. */
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT_ID,
      PUBLIC_URL: 'https://equestrian.example',
      TOKEN_SECRET: randomUUID(),
    },
    idTokenFor,
    /** A token with claims that a correct provider would not issue. */
    sign: (claims, {alg = 'RS256', key = keyFor(alg)} = {}) =>
      new SignJWT({
        iss: issuer,
        aud: CLIENT_ID,
        sub: 'someone',
        exp: Date.now() / 1000 + TEN_MINUTES,
        ...claims,
      })
        .setProtectedHeader({alg})
        .sign(key),
    setDown: down => (isDown = down),
    stop: () => http.close().closeAllConnections(),
  };
}
