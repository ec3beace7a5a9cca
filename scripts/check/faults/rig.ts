import { setTimeout as sleep } from 'node:timers/promises';
import type { Browser } from '@playwright/test';
import fc from 'fast-check';
import { createSeededRandom } from '@/core/tournament/random';
import { freePort } from '@/dev/ports';
import { startBuiltServer, type BuiltServer } from '@/test/support/builtServer';
import type { TestDatabase } from '@/test/support/database';
import '@/test/support/seed';

export const SEED = fc.readConfigureGlobal().seed ?? 0;

/** Twice the longest delay between two attempts to sync. Only a check that fails waits this long. */
export const PATIENCE_MS = 120_000;

const SERVER_HEAP_MB = 192;

interface Shared {
  short: boolean;
  database: TestDatabase;
  server: BuiltServer;
  browser: Browser;
}

export interface Rig extends Shared {
  /** A seeded whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  afterwards(cleanUp: () => unknown): void;
}

/** By name. A check throws at the first thing that is wrong. */
export type Checks = Record<string, (rig: Rig) => Promise<unknown>>;

/** Each check draws its own lots, so that it meets the same faults when run alone. */
export async function withRig(shared: Shared, check: Checks[string]) {
  const random = createSeededRandom(SEED);
  const cleanUps: (() => unknown)[] = [];
  try {
    await check({
      ...shared,
      below: (limit) => Math.floor(random() * limit),
      afterwards: (cleanUp) => cleanUps.unshift(cleanUp),
    });
    return null;
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}

export const startServer = async (database: TestDatabase, preferredPort?: number) =>
  startBuiltServer(database, {
    port: await freePort(preferredPort),
    nodeArguments: [`--max-old-space-size=${SERVER_HEAP_MB}`],
    settings: { DATABASE_CONNECTIONS: '5' },
  });

/** Repeats an assertion until it holds. */
export async function eventually(assertion: () => unknown) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(200);
    }
  }
}
