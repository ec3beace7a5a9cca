import { getTableColumns, sql, type Column } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

type Columns = Record<string, Column>;

/** Any number of rows in one statement of fixed text: each column is a placeholder for an array. */
export function unnested(columns: Columns) {
  const arrays = Object.entries(columns).map(
    ([name, column]) => sql`${sql.placeholder(`${name}[]`)}::${sql.raw(column.getSQLType())}[]`,
  );
  return sql`unnest(${sql.join(arrays, sql`, `)})`;
}

/** The values for the placeholders of `unnested`. */
export const columnArrays = (columns: Columns, rows: readonly Record<string, unknown>[]) =>
  Object.fromEntries(
    Object.entries(columns).map(([name, column]) => [
      `${name}[]`,
      rows.map(({ [name]: value = null }) =>
        value === null ? null : column.mapToDriverValue(value),
      ),
    ]),
  );

/** For thousands of rows, which as a list of values would pass PostgreSQL's limit on parameters. */
export async function insertAll<T extends PgTable>(
  db: Queries,
  table: T,
  rows: T['$inferInsert'][],
) {
  const columns = getTableColumns(table);
  await db
    .insert(table)
    .select(sql`select * from ${unnested(columns)}`)
    .onConflictDoNothing()
    .execute(columnArrays(columns, rows));
}
