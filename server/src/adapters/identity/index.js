import {oidcProvider} from './oidc.js';

export const STAND_IN_ISSUER = 'local';

/** Believes any credential. Without one, everybody is the same fixed user. */
const standInProvider = {
  isStandIn: true,
  verify: async credential => ({
    issuer: STAND_IN_ISSUER,
    subject: credential ?? '',
  }),
};

/** Providers by name. `verify(credential)` gives `{issuer, subject, nonce?}` or throws. */
export const openIdentityProviders = (settings, log) => ({
  local: settings.mode === 'local' ? standInProvider : undefined,
  oidc: settings.OIDC_ISSUER ? oidcProvider(settings, log) : undefined,
});
