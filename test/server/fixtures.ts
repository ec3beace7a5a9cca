import { afterAll, test as base, onTestFinished } from 'vitest';
import { foundClub } from '@/test/support/club';
import { startTestServer } from '@/test/support/server';

const shared = await startTestServer();
afterAll(shared.close);

/** `server` is one for the file, and `club` a new account on it. */
export const test = base
  .extend({ server: shared })
  .extend('club', ({ server }) => foundClub(server));

/** A server for the running test alone. */
export const startServer: typeof startTestServer = async (options) => {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
};
