import { startBackend, type BackendOptions } from '@/dev/backend';
import { createTestDatabase, type TestDatabase } from './database';
import { freePort } from '@/dev/ports';
import { signInAt } from './signIn';

interface Options extends Partial<Omit<BackendOptions, 'databaseUrl'>> {
  /** To share or outlive the server. Otherwise it gets one of its own, which `close` drops. */
  database?: TestDatabase;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server and the local provider, in this process, on real PostgreSQL. */
export async function startTestServer(options: Options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const dropOwn = async () => void (options.database ?? (await database.drop()));
  const port = options.port ?? (await freePort());
  const backend = await startBackend({
    ...options,
    port,
    databaseUrl: database.url,
    // Test files run side by side on one PostgreSQL.
    settings: { DATABASE_CONNECTIONS: '4', LOG_LEVEL: 'error', ...options.settings },
  }).catch(async (error: unknown) => {
    await dropOwn();
    throw error;
  });

  return {
    ...backend,
    port,
    database,
    /** A new account, or another session of a login used before. */
    signIn: (login?: string) => signInAt(backend.url, login),
    close: () => backend.close().finally(dropOwn),
  };
}
