import { interactionPolicy } from 'oidc-provider';
import { allowInsecureRequests } from 'openid-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { localSettings } from '@/dev/backend';
import { startLocalProvider } from '@/dev/localProvider';
import { createProvider } from '@/server/auth/provider';
import { randomSecret } from '@/server/auth/secrets';
import { readSettings } from '@/server/settings';
import { createCookieClient } from '@/test/support/cookieClient';

const BASE_SETTINGS = localSettings('postgres://unused', 4000);
const CALLBACK_PATH = '/auth/callback';

const withFeatures = (configuration, features) => ({
  ...configuration,
  features: { ...configuration.features, ...features },
});

/** Ignores `prompt=login`, shows a page for `prompt=select_account`, and advertises no sign-out. */
function configureLikeGoogle(defaults) {
  const policy = interactionPolicy.base();
  policy.get('login').checks.remove('login_prompt');
  const selectAccount = new interactionPolicy.Prompt({ name: 'select_account', requestable: true });
  selectAccount.checks.get('select_account_prompt').check = ({ oidc }) =>
    oidc.prompts.has('select_account') && !oidc.result;
  policy.add(selectAccount);
  return {
    ...withFeatures(defaults, { rpInitiatedLogout: { enabled: false } }),
    interactions: { policy },
  };
}

/** Starts a local provider and a browser that keeps its cookies. */
async function startProvider(customize?, settings = {}) {
  const local = await startLocalProvider(
    BASE_SETTINGS.PUBLIC_URL,
    BASE_SETTINGS.HOST,
    0,
    customize,
  );
  onTestFinished(local.close);
  const provider = createProvider(
    readSettings({ ...BASE_SETTINGS, ...local.settings, ...settings }),
    { execute: [allowInsecureRequests] },
  );
  const request = createCookieClient();

  /** Enters `login` if the provider shows a page. */
  async function signIn(login: string) {
    const checks = { state: randomSecret(), nonce: randomSecret(), verifier: randomSecret() };
    let url = await provider.loginPage(checks);
    let wasPrompted = false;
    while (url.pathname !== CALLBACK_PATH) {
      const isPrompt = url.pathname.startsWith('/interaction/');
      wasPrompted ||= isPrompt;
      const response = await request(url, isPrompt ? { login } : undefined);
      const location = response.headers.get('location');
      if (!location) throw new Error(`No redirect from ${url.pathname}: ${await response.text()}`);
      url = new URL(location, url);
    }
    return { wasPrompted, identity: await provider.identify(url.search, checks) };
  }

  return { provider, signIn };
}

describe('the name and e-mail address', () => {
  const PROFILE = { name: 'ada', email: 'ada@example.test' };

  const withClaims = (getClaims) => (defaults) => ({
    ...defaults,
    conformIdTokenClaims: false,
    claims: { profile: ['name', 'preferred_username'], email: ['email'] },
    findAccount: (_, sub) => ({ accountId: sub, claims: (use) => ({ sub, ...getClaims(use) }) }),
  });

  test('come from the ID token when there is no UserInfo endpoint', async () => {
    const { signIn } = await startProvider((defaults) =>
      withFeatures(defaults, { userinfo: { enabled: false } }),
    );
    expect((await signIn('ada')).identity).toMatchObject(PROFILE);
  });

  test('come from UserInfo when the ID token has neither', async () => {
    const { signIn } = await startProvider();
    expect((await signIn('ada')).identity).toMatchObject(PROFILE);
  });

  test('come from the ID token first', async () => {
    const { signIn } = await startProvider(
      withClaims((use) => (use === 'id_token' ? { name: 'Ada L.' } : PROFILE)),
    );
    expect((await signIn('ada')).identity).toMatchObject({ ...PROFILE, name: 'Ada L.' });
  });

  test('are not required when UserInfo fails', async () => {
    const { signIn } = await startProvider(
      withClaims((use) => {
        if (use === 'userinfo') throw new Error('UserInfo is down');
        return { preferred_username: 'ada.l' };
      }),
    );
    expect((await signIn('ada')).identity).toMatchObject({ name: 'ada.l', email: undefined });
  });
});

describe('a second sign-in in one browser', () => {
  async function isSecondSignInPrompted(...options: Parameters<typeof startProvider>) {
    const { signIn } = await startProvider(...options);
    await signIn('ada');
    return (await signIn('ada')).wasPrompted;
  }

  test('is prompted by a provider that honours prompt=login', async () => {
    expect(await isSecondSignInPrompted()).toBe(true);
  });

  test.each([
    ['login', false],
    ['select_account', true],
  ])(
    'at a provider like Google, with OIDC_PROMPT=%s, is prompted: %s',
    async (prompt, expected) => {
      expect(await isSecondSignInPrompted(configureLikeGoogle, { OIDC_PROMPT: prompt })).toBe(
        expected,
      );
    },
  );
});

describe('the sign-out URL', () => {
  test('is the discovered end_session_endpoint', async () => {
    const { provider } = await startProvider();
    expect(await provider.findSignOutUrl()).toMatch(/\/session\/end\?client_id=rallybook$/);
  });

  test('is null for a provider that advertises none', async () => {
    const { provider } = await startProvider(configureLikeGoogle);
    expect(await provider.findSignOutUrl()).toBeNull();
  });

  test('is OIDC_SIGN_OUT_URL if that is set', async () => {
    const settings = { OIDC_SIGN_OUT_URL: 'https://id.example.test/logout' };
    const { provider } = await startProvider(configureLikeGoogle, settings);
    expect(await provider.findSignOutUrl()).toBe(settings.OIDC_SIGN_OUT_URL);
  });
});

test("Google's issuer selects the account chooser and Google's sign-out page", () => {
  const settings = readSettings({
    ...BASE_SETTINGS,
    OIDC_ISSUER: 'https://accounts.google.com',
    OIDC_CLIENT_ID: 'id',
    OIDC_CLIENT_SECRET: 'secret',
    OIDC_LABEL: 'Google',
  });
  expect(settings).toMatchObject({
    OIDC_PROMPT: 'select_account',
    OIDC_SIGN_OUT_URL: 'https://accounts.google.com/Logout',
  });
});
