import * as oidc from 'openid-client';
import * as z from 'zod';
import type { Settings } from '../settings';

const TIMEOUT_SECONDS = 10;

/** An absent field keeps the account's stored value. */
interface Profile {
  name?: string;
  email?: string;
}

export interface Identity extends Profile {
  issuer: string;
  subject: string;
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
  /** The page that ends the browser's session at the provider, or null if there is none. */
  findSignOutUrl(): Promise<string | null>;
}

const claimSchema = z.string().trim().min(1).optional().catch(undefined);

/** Takes each field from the first of `claimSets` that has it. */
function readProfile(...claimSets: Record<string, unknown>[]): Profile {
  const findClaim = (name: string) =>
    claimSets.map((claims) => claimSchema.parse(claims[name])).find(Boolean);
  return { name: findClaim('name') ?? findClaim('preferred_username'), email: findClaim('email') };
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
        // Keeps the provider from silently reusing the previous user's session on a shared device.
        prompt: settings.OIDC_PROMPT,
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
      // The ID token proves the identity, so a missing or failing UserInfo endpoint is no error.
      const userInfo =
        claims.name && claims.email
          ? {}
          : await oidc.fetchUserInfo(config, tokens.access_token, claims.sub).catch(() => ({}));
      return { issuer: claims.iss, subject: claims.sub, ...readProfile(claims, userInfo) };
    },

    async findSignOutUrl() {
      if (settings.OIDC_SIGN_OUT_URL) return settings.OIDC_SIGN_OUT_URL;
      const config = await configuration();
      return config.serverMetadata().end_session_endpoint
        ? oidc.buildEndSessionUrl(config).href
        : null;
    },
  };
}
