import { randomBytes } from 'node:crypto';
import { ensureDatabase, findPostgres, runSql } from '@/dev/postgres';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty database on the PostgreSQL server that DATABASE_URL names, or on the local one. */
export async function createTestDatabase() {
  const server = await findPostgres();
  const name = `rallybook_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(server, name);
  const cutConnections = () =>
    runSql(
      server,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );

  return {
    url,
    query: (text: string, values?: unknown[]) => runSql(url, text, values),
    /** Every connection to this database, the listeners' too. */
    cutConnections,
    /** While it is down, it also refuses new connections. */
    async setDown(down: boolean) {
      await runSql(server, `alter database ${name} allow_connections ${!down}`);
      if (down) await cutConnections();
    },
    drop: () => runSql(server, `drop database if exists ${name} with (force)`),
  };
}
