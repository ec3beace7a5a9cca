import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type ClientConfig } from 'pg';
import { Failure } from '../failure';
import * as schema from './schema';

export const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;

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

/** The pending query reports a lost connection. An unhandled `error` event would crash the process. */
export const ignoreConnectionError = () => {};

export function openDatabase(url: string, connections: number) {
  const pool = new Pool({ ...connectionTo(url), max: connections });
  pool
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export const hasActiveQueries = ({ $client: pool }: Database) => pool.idleCount < pool.totalCount;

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
