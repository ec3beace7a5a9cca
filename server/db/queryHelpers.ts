import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

export interface RecordKey {
  ownerId: string;
  id: string;
}

/** A record key whose parts are values, placeholders or another table's columns. */
export type KeyInQuery = Record<keyof RecordKey, string | Placeholder | AnyPgColumn>;

export const KEY_PLACEHOLDERS = { ownerId: sql.placeholder('ownerId'), id: sql.placeholder('id') };

export const hasKey = (table: Record<keyof RecordKey, AnyPgColumn>, key: KeyInQuery) =>
  and(eq(table.ownerId, key.ownerId), eq(table.id, key.id));

/** Memoizes `prepare` per `db`, for frequent queries that cost more to build and plan than to run. */
export function memoizeStatement<T>(prepare: (db: Queries) => T) {
  const statements = new WeakMap<Queries, T>();
  return (db: Queries) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
