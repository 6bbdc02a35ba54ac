import {APP_ID} from '@equestrian/rules';
import {authorize} from 'react-native-app-auth';
import {i18n} from '../i18n';
import {signIn} from './session';
import {sendJson} from './transport';

// As registered in android/ and ios/.
const REDIRECT_URL = `${APP_ID}:/oauthredirect`;

// The library has no code for this: iOS says "error -3", Android "cancelled".
const wasCancelled = error => /cancel|error -3\b/i.test(error.message);

/**
 * OpenID Connect in the system's browser, with PKCE. The ID token carries a
 * nonce that our server issued and accepts once, so it cannot be replayed.
 */
export async function signInWithProvider({issuer, clientId}) {
  const {nonce} = await sendJson('POST', '/auth/nonce');
  let idToken;
  try {
    ({idToken} = await authorize({
      issuer,
      clientId,
      redirectUrl: REDIRECT_URL,
      scopes: ['openid'],
      usePKCE: true,
      // Without the prompt, the browser would sign the last person in again.
      additionalParameters: {nonce, prompt: 'login'},
    }));
  } catch (error) {
    if (wasCancelled(error)) {
      return;
    }
    throw new Error(i18n.t('auth.providerFailed'));
  }
  await signIn({provider: 'oidc', credential: idToken});
}
