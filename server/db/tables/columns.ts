import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as core's ISO instant. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A number of the account's change counter. */
export const changeNumber = () => bigint({ mode: 'number' }).notNull();

/**
 * The condition always holds, and keeps the index from lookups by key. In a table with no
 * statistics yet the planner would take it for those too, and read all of an account's rows.
 */
export const changeIndex = ({ ownerId, change }: Record<'ownerId' | 'change', ExtraConfigColumn>) =>
  index()
    .on(ownerId, change)
    .where(sql`${change} > 0`);

export const recordColumns = () => ({
  id: uuid().notNull(),
  updatedAt: instant().notNull(),
  version: integer().notNull(),
  change: changeNumber(),
});

/** The fields of `R` that have no column, so that a new optional field needs no migration. */
export const otherFields = <R, Columns extends keyof R>() =>
  json().notNull().default({}).$type<Omit<R, Columns | 'id' | 'updatedAt'>>();

export const publicationColumns = () => ({
  published: boolean().notNull().default(false),
  slug: text().unique(),
  showNames: boolean().notNull().default(false),
  closedByRestore: boolean().notNull().default(false),
  publicationVersion: integer().notNull().default(0),
});
