import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { localSettings } from '@/dev/backend';
import { testIdentity } from '@/dev/localProvider';
import { upsertAccount } from '@/server/auth/accounts';
import { openSession } from '@/server/auth/sessions';
import { openDatabase } from '@/server/db/database';
import { apiAt } from './api';
import type { TestDatabase } from './database';
import { freePort } from '@/dev/ports';
import { freshLogin, type SignedIn } from './signIn';

interface Options {
  /** Pass a stopped server's to restart it. */
  port?: number;
  settings?: Record<string, string>;
  /** For Node itself, such as a cap on memory. */
  nodeArguments?: string[];
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

/** What `npm start` runs, as a child process. It needs `npm run build:server` and `build:pages`. */
export async function startBuiltServer(database: TestDatabase, options: Options = {}) {
  const port = options.port ?? (await freePort());
  const settings = localSettings(database.url, port);
  const url = settings.PUBLIC_URL;
  const child = spawn(
    process.execPath,
    [...(options.nodeArguments ?? []), 'dist/server/main.mjs'],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...settings,
        NODE_ENV: 'production',
        LOG_LEVEL: 'error',
        // No provider answers there: sessions are put straight into the database.
        OIDC_ISSUER: url.replace('http:', 'https:'),
        OIDC_CLIENT_ID: 'none',
        OIDC_CLIENT_SECRET: 'none',
        OIDC_LABEL: 'No provider',
        ...options.settings,
      },
    },
  );
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));

  const isUp = () =>
    apiAt(url)('HEAD', '/').then(
      () => true,
      () => false,
    );
  while (!(await isUp())) {
    if (child.exitCode !== null || child.signalCode)
      throw new Error('The built server did not start');
    await sleep(50);
  }

  return {
    url,
    port,
    pid: child.pid,

    async signIn(login = freshLogin()): Promise<SignedIn> {
      const db = openDatabase(database.url, 1);
      try {
        const session = await openSession(
          { db, now: Date.now },
          await upsertAccount(db, testIdentity(login)),
        );
        return { ...session, login, api: apiAt(url, session.token) };
      } finally {
        await db.$client.end();
      }
    },

    /** Gives the exit code. SIGKILL is a crash. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
