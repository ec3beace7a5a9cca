import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Provider, { type Configuration } from 'oidc-provider';
import type { Identity } from '@/server/auth/provider';
import { randomSecret } from '@/server/auth/secrets';
import { LOGIN_PAGE, renderSignOutPage, SIGNED_OUT_PAGE } from './loginPage';

const CLIENT_ID = 'rallybook';
const LIFE_SECONDS = 3600;

/** The issuer is not the provider's address, so a login is one account on loopback and on the LAN. */
export const testIdentity = (login: string): Identity => ({
  issuer: 'local',
  subject: login,
  name: login,
  email: `${login}@example.test`,
});

const configuration = (clientSecret: string, serverUrl: string): Configuration => ({
  clients: [
    {
      client_id: CLIENT_ID,
      client_secret: clientSecret,
      redirect_uris: [`${serverUrl}/auth/callback`],
      token_endpoint_auth_method: 'client_secret_post',
      id_token_signed_response_alg: 'ES256',
    },
  ],
  jwks: {
    keys: [generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' })],
  },
  cookies: { keys: [randomSecret()] },
  claims: { profile: ['name'], email: ['email'] },
  features: {
    devInteractions: { enabled: false },
    rpInitiatedLogout: {
      logoutSource: (context, form) => void (context.body = renderSignOutPage(form)),
      postLogoutSuccessSource: (context) => void (context.body = SIGNED_OUT_PAGE),
    },
  },
  ttl: Object.fromEntries(
    ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((kind) => [
      kind,
      LIFE_SECONDS,
    ]),
  ),
  findAccount: (_context, sub) => ({
    accountId: sub,
    claims: () => ({ sub, ...testIdentity(sub) }),
  }),
  // The built-in page loads a font from the internet.
  renderError: (context, error) => void (context.body = error),
});

async function serveLogin(provider: Provider, request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST')
    return void response.setHeader('Content-Type', 'text/html').end(LOGIN_PAGE);
  const accountId = new URLSearchParams(await text(request)).get('login')?.trim();
  if (!accountId)
    return provider.interactionFinished(request, response, { error: 'access_denied' });
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid profile email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** An OpenID Connect provider that believes any name. It is reached on the same host name as the server. */
export async function startLocalProvider(
  serverUrl: string,
  host: string,
  port: number,
  customize = (defaults: Configuration) => defaults,
) {
  const http = createServer();
  await once(http.listen(port, host), 'listening');
  const issuer = `http://${new URL(serverUrl).hostname}:${(http.address() as AddressInfo).port}`;
  const clientSecret = randomSecret();
  const provider = new Provider(issuer, customize(configuration(clientSecret, serverUrl)));
  const serveProtocol = provider.callback();

  http.on('request', (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return void serveProtocol(request, response);
    serveLogin(provider, request, response).catch(() =>
      response.writeHead(400).end('This sign-in is over. Start again from the app.'),
    );
  });

  return {
    settings: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT_ID,
      OIDC_CLIENT_SECRET: clientSecret,
      OIDC_LABEL: 'Test login',
    },
    close: () => http.close().closeAllConnections(),
  };
}
