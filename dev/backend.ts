import { resolve } from 'node:path';
import { allowInsecureRequests } from 'openid-client';
import { createProvider, type SignInProvider } from '@/server/auth/provider';
import type { ServerParts } from '@/server/context';
import { createServer } from '@/server/createServer';
import { createLogger } from '@/server/logger';
import { webAppRoutes } from '@/server/routes/webApp';
import { readSettings, type Settings } from '@/server/settings';
import { startLocalProvider, testIdentity } from './localProvider';
import { LOOPBACK } from './ports';

export interface BackendOptions extends Partial<Pick<ServerParts, 'now' | 'logger' | 'webApp'>> {
  databaseUrl: string;
  port: number;
  /** Any free one, unless given. */
  providerPort?: number;
  /** Settings by their names in the environment. */
  settings?: Record<string, string>;
}

export const localSettings = (databaseUrl: string, port: number) => ({
  DATABASE_URL: databaseUrl,
  HOST: LOOPBACK,
  PORT: String(port),
  PUBLIC_URL: `http://${LOOPBACK}:${port}`,
  PASS_KEY: 'a key that signs passes in development only',
  LOG_LEVEL: 'warn',
});

function localSignIn(settings: Settings): SignInProvider {
  const provider = createProvider(settings, { execute: [allowInsecureRequests] });
  return {
    ...provider,
    identify: async (...answer) => testIdentity((await provider.identify(...answer)).subject),
  };
}

/** The real server, in this process, with the local sign-in provider. */
export async function startBackend({
  databaseUrl,
  port,
  providerPort = 0,
  ...options
}: BackendOptions) {
  const given = { ...localSettings(databaseUrl, port), ...options.settings };
  const provider = await startLocalProvider(given.PUBLIC_URL, given.HOST, providerPort);
  try {
    const settings = readSettings({ ...provider.settings, ...given });
    const { context, close } = await createServer({
      settings,
      provider: localSignIn(settings),
      logger: options.logger ?? createLogger(settings.LOG_LEVEL),
      now: options.now ?? Date.now,
      webApp: options.webApp ?? webAppRoutes(resolve('dist/app')),
      folders: {
        pages: resolve('dist/pages'),
        migrations: resolve('server/db/migrations'),
      },
    });
    return { url: settings.PUBLIC_URL, context, close: () => close().finally(provider.close) };
  } catch (error) {
    provider.close();
    throw error;
  }
}
