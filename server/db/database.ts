import { and, DrizzleQueryError, eq, sql, type Placeholder } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { AnyPgColumn, PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool, type ClientConfig } from 'pg';
import { Failure } from '../failure';
import * as schema from './schema';

const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;

/** The pool, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT, typeof schema>;
export type Database = ReturnType<typeof openDatabase>;

/** Every wait has an end, so that a lost connection is an error and never a hang. */
export const connectionTo = (connectionString: string): ClientConfig => ({
  connectionString,
  options: '-c TimeZone=UTC -c DateStyle=ISO',
  keepAlive: true,
  connectionTimeoutMillis: 10_000,
  query_timeout: 15_000,
  idle_in_transaction_session_timeout: 15_000,
});

/** A cut connection fails its query, which reports it. Unheard, the event would end the process. */
const leaveToQuery = () => {};

export function openDatabase(url: string, connections: number) {
  const pool = new Pool({ ...connectionTo(url), max: connections });
  pool.on('error', leaveToQuery).on('connect', (client) => client.on('error', leaveToQuery));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export const hasQueriesInHand = ({ $client: pool }: Database) => pool.idleCount < pool.totalCount;

/** Unlike `db.transaction`, it never hands a connection in an unknown state back to the pool. */
export async function transaction<T>(db: Database, work: (tx: Queries) => Promise<T>): Promise<T> {
  const client = await db.$client.connect().catch((cause: Error) => {
    throw new DrizzleQueryError('connect', [], cause);
  });
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
    client.release();
    return result;
  } catch (error) {
    client.release(!(error instanceof Failure));
    throw error;
  }
}

/** Servers that start together take turns: the lock lasts as long as the connection. */
export async function migrateDatabase(url: string, migrationsFolder: string) {
  const client = new Client({ ...connectionTo(url), query_timeout: undefined });
  await client.on('error', leaveToQuery).connect();
  try {
    const db = drizzle(client);
    await db.execute(sql`select pg_advisory_lock(hashtext('rallybook migrations'))`);
    await migrate(db, { migrationsFolder });
  } finally {
    await client.end();
  }
}

export interface RecordKey {
  ownerId: string;
  id: string;
}

/** A key as a query names it: by value, by placeholder or by another table's columns. */
export type KeyInQuery = Record<keyof RecordKey, string | Placeholder | AnyPgColumn>;

export const KEY_PLACEHOLDERS = { ownerId: sql.placeholder('ownerId'), id: sql.placeholder('id') };

export const hasKey = (table: Record<keyof RecordKey, AnyPgColumn>, key: KeyInQuery) =>
  and(eq(table.ownerId, key.ownerId), eq(table.id, key.id));

/** For a query that runs at every point, where building and planning it cost more than its answer. */
export function preparedOnce<T>(prepare: (db: Queries) => T) {
  const statements = new WeakMap<Queries, T>();
  return (db: Queries) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
