import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { connectionTo, DRIZZLE_OPTIONS, ignoreConnectionError, type Queries } from './database';
import { convertFormat1Tournaments } from './format1Tournaments';
import { finishPendingRestore } from './restore';

/**
 * Runs `prepare`, applies pending migrations and finishes a pending restore. A session-level
 * advisory lock serializes concurrent callers, so no server starts in between.
 */
export async function migrateDatabase(
  url: string,
  migrationsDirectory: string,
  prepare?: (db: Queries) => Promise<unknown>,
) {
  const client = new Client({ ...connectionTo(url), query_timeout: undefined });
  await client.on('error', ignoreConnectionError).connect();
  try {
    const db = drizzle(client, DRIZZLE_OPTIONS);
    await db.execute(sql`select pg_advisory_lock(hashtext('rallybook migrations'))`);
    await prepare?.(db);
    await migrate(db, { migrationsFolder: migrationsDirectory });
    await convertFormat1Tournaments(db);
    await finishPendingRestore(db);
  } finally {
    await client.end();
  }
}
