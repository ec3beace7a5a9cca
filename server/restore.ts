import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { migrateDatabase } from './db/migrate';
import { loadDump, markRestorePending } from './db/restore';

const USAGE = `Usage, with DATABASE_URL set and the servers stopped:
  npm run db:restore -- <dump>       loads a pg_dump --format=custom file into an empty database
  npm run db:restore -- --in-place   follows a restore by other means, such as a snapshot`;

async function main() {
  const { values, positionals } = parseArgs({
    options: { 'in-place': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const url = process.env.DATABASE_URL;
  if (!url || positionals.length !== (values['in-place'] ? 0 : 1)) throw new Error(USAGE);
  const [dumpPath] = positionals;

  await migrateDatabase(url, fileURLToPath(new URL('migrations', import.meta.url)), (db) =>
    dumpPath === undefined ? markRestorePending(db) : loadDump(db, url, dumpPath),
  );
  console.log('Restored. All sessions and passes have ended, and all public pages are closed.');
}

main().catch((error: unknown) => {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
});
