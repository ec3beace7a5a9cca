import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { NEXT_CHANGE_NUMBER } from './changeNumbers';
import type { Queries } from './database';
import { accounts, matches, passes, sessions, signIns, tournaments } from './schema';

/** This table exists from before a backup is loaded until the access that it revived is revoked. */
const PENDING_TABLE = 'pending_restore';

async function hasTable(db: Queries, name: string) {
  const [row] = await db
    .select({ exists: sql<boolean>`name is not null` })
    .from(sql`to_regclass(${name}) as name`);
  return row?.exists === true;
}

export const markRestorePending = (db: Queries) =>
  db.execute(sql`create table if not exists ${sql.identifier(PENDING_TABLE)} ()`);

/** Loads a custom-format dump into the empty database `db`, whose address is `url`. */
export async function loadDump(db: Queries, url: string, dumpPath: string) {
  if (await hasTable(db, 'accounts')) {
    throw new Error('DATABASE_URL: the database must be empty. Create a new one for the restore.');
  }
  await markRestorePending(db);
  // The password goes by environment, since other users of the machine can read the arguments.
  const address = new URL(url);
  const password = decodeURIComponent(address.password);
  address.password = '';
  const options = [
    '--no-owner',
    '--no-privileges',
    '--single-transaction',
    `--dbname=${address.href}`,
  ];
  await promisify(execFile)('pg_restore', [...options, '--', dumpPath], {
    env: { ...process.env, ...(password && { PGPASSWORD: password }) },
  });
}

/**
 * If a restore is pending: ends every session and pass, closes every public page, hides players'
 * names and starts a new epoch, all in one transaction.
 */
export async function finishPendingRestore(db: Queries) {
  if (!(await hasTable(db, PENDING_TABLE))) return;
  await db.transaction(async (tx) => {
    for (const table of [signIns, sessions, passes]) await tx.delete(table);
    for (const table of [matches, tournaments]) {
      await tx
        .update(table)
        .set({
          closedByRestore: sql`${table.closedByRestore} or ${table.published}`,
          published: false,
          showNames: false,
        })
        .where(sql`${table.published} or ${table.showNames}`);
    }
    await tx.update(accounts).set({ change: NEXT_CHANGE_NUMBER, epoch: NEXT_CHANGE_NUMBER });
    await tx.execute(sql`drop table ${sql.identifier(PENDING_TABLE)}`);
  });
}
