import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@/core/schemas/account';
import { hashOf, randomSecret } from '@/server/auth/secrets';
import { accepted, apiAt } from './api';
import { createCookieClient } from './cookieClient';

export const freshLogin = () => `referee-${randomUUID().slice(0, 8)}`;

/**
 * Walks through the local provider as a browser would, up to the return to the app.
 * An empty login refuses. `reroute` can send a step to another server.
 */
export async function visitProvider(serverUrl: string, login: string, reroute = (url: URL) => url) {
  const verifier = randomSecret();
  const start = {
    redirect: 'rallybook://sign-in',
    challenge: hashOf(verifier),
    state: randomSecret(),
  };
  const request = createCookieClient();
  let url = new URL(`${serverUrl}/auth/start?${new URLSearchParams(start)}`);

  while (url.protocol === 'http:') {
    const form = url.pathname.startsWith('/interaction/') ? { login } : undefined;
    const response = await request(reroute(url), form);
    const [location, page] = [response.headers.get('location'), await response.text()];
    if (!location) throw new Error(`The sign-in stopped at ${url.pathname}: ${page}`);
    url = new URL(location, url);
  }
  return { sentState: start.state, verifier, returned: Object.fromEntries(url.searchParams) };
}

/** A session by the real sign-in flow, with no browser. */
export async function signInAt(serverUrl: string, login = freshLogin()) {
  const { verifier, returned } = await visitProvider(serverUrl, login);
  const session = sessionSchema.parse(
    await accepted(apiAt(serverUrl)('POST', '/auth/session', { code: returned.code, verifier })),
  );
  return { ...session, login, api: apiAt(serverUrl, session.token) };
}

export type SignedIn = Awaited<ReturnType<typeof signInAt>>;
