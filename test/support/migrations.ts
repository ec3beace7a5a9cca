import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import journal from '@/server/db/migrations/meta/_journal.json';
import type { TestDatabase } from './database';

/** Gives the database at `url` the schema of a release that had `migrationCount` migrations. */
export async function applyMigrations(url: string, migrationCount: number) {
  const directory = mkdtempSync(join(tmpdir(), 'rallybook-'));
  cpSync('server/db/migrations', directory, { recursive: true });
  writeFileSync(
    join(directory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  const db = drizzle(url);
  await migrate(db, { migrationsFolder: directory });
  await db.$client.end();
  rmSync(directory, { recursive: true });
}

export async function insertRows(database: TestDatabase, rowsByTable: Record<string, object[]>) {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    await database.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
}
