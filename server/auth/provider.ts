import * as oidc from 'openid-client';
import type { Settings } from '../settings';

const TIMEOUT_SECONDS = 10;

export interface Identity {
  issuer: string;
  subject: string;
  name: string | null;
  email: string | null;
}

interface Checks {
  state: string;
  nonce: string;
  verifier: string;
}

export interface SignInProvider {
  loginPage(checks: Checks): Promise<URL>;
  /** Who signed in, from the query that the provider sent the browser back with. */
  identify(query: string, checks: Checks): Promise<Identity>;
}

/** Discovery waits for the first sign-in, so the server starts and scores while the provider is down. */
export function createProvider(
  settings: Settings,
  options: oidc.DiscoveryRequestOptions = {},
): SignInProvider {
  const callback = `${settings.PUBLIC_URL}/auth/callback`;
  let discovered: oidc.Configuration | undefined;
  const configuration = async () =>
    (discovered ??= await oidc.discovery(
      new URL(settings.OIDC_ISSUER),
      settings.OIDC_CLIENT_ID,
      settings.OIDC_CLIENT_SECRET,
      undefined,
      { timeout: TIMEOUT_SECONDS, ...options },
    ));

  return {
    async loginPage({ state, nonce, verifier }) {
      return oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: callback,
        scope: 'openid profile email',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
        // On a shared tablet, the next referee must not walk into the last one's account.
        prompt: 'login',
      });
    },

    async identify(query, { state, nonce, verifier }) {
      const config = await configuration();
      const tokens = await oidc.authorizationCodeGrant(config, new URL(callback + query), {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: verifier,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token');
      const { name = null, email = null } = await oidc.fetchUserInfo(
        config,
        tokens.access_token,
        claims.sub,
      );
      return { issuer: claims.iss, subject: claims.sub, name, email };
    },
  };
}
