import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { connectionTo, ignoreConnectionError, openDatabase } from './database';
import { convertFormat1Tournaments } from './format1Tournaments';

/** Applies pending migrations. A session-level advisory lock serializes concurrent callers. */
export async function migrateDatabase(url: string, migrationsDirectory: string) {
  const client = new Client({ ...connectionTo(url), query_timeout: undefined });
  await client.on('error', ignoreConnectionError).connect();
  try {
    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('rallybook migrations'))`);
    await migrate(db, { migrationsFolder: migrationsDirectory });
    const pooled = openDatabase(url, 1);
    await convertFormat1Tournaments(pooled).finally(() => pooled.$client.end());
  } finally {
    await client.end();
  }
}
