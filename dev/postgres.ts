import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

/** Homebrew and Postgres.app; Debian, which wants a password except on its socket; a container. */
const LOCAL_DEFAULTS = [
  `postgres://${user}@127.0.0.1/postgres`,
  `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
  'postgres://postgres@127.0.0.1/postgres',
];

const MAY_CREATE_DATABASES =
  'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)';

const HOW_TO_CONNECT = `Start PostgreSQL, or point at a server with a user who may create databases:
  DATABASE_URL=postgres://user:password@host:5432/postgres
On Debian or Ubuntu, this gives you such a user: sudo -u postgres createuser --createdb $USER`;

/** One statement on a connection of its own. */
export async function runSql(url: string, text: string, values: unknown[] = []) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The PostgreSQL server on which development and tests make their own databases. */
export async function findPostgres(): Promise<string> {
  const given = process.env.DATABASE_URL;
  const causes = new Set<string>();
  for (const url of given ? [given] : LOCAL_DEFAULTS) {
    try {
      if ((await runSql(url, MAY_CREATE_DATABASES)).length > 0) return url;
      causes.add('the user may not create databases');
    } catch (error) {
      causes.add(String(error instanceof AggregateError ? error.errors[0] : error));
    }
  }
  throw new Error(`PostgreSQL cannot be reached (${[...causes].join('; ')}).\n${HOW_TO_CONNECT}`);
}

/** Makes the database unless it is there, and gives its address. */
export async function ensureDatabase(serverUrl: string, name: string) {
  const existing = await runSql(serverUrl, 'select from pg_database where datname = $1', [name]);
  if (existing.length === 0) {
    await runSql(
      serverUrl,
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}
