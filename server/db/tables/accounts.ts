import { index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { entitySchema } from '@/core/schemas/sync';
import { changeIndex, changeNumber, instant } from './columns';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    subject: text().notNull(),
    name: text(),
    email: text(),
    change: changeNumber().default(0),
    /** The first change number since the row was created or restored. */
    epoch: changeNumber().default(0),
  },
  (account) => [unique().on(account.issuer, account.subject)],
);

const accountId = () => uuid().references(() => accounts.id, { onDelete: 'cascade' });

/** Part of every record's key, so that one account's ids mean nothing in another. */
export const owner = () => accountId().notNull();

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), ownerId: owner(), expiresAt: instant().notNull() },
  (session) => [index().on(session.ownerId), index().on(session.expiresAt)],
);

/** The sessions of deleted accounts, so that their devices can be told. A hash identifies nobody. */
export const deletedSessions = pgTable('deleted_sessions', { tokenHash: text().primaryKey() });

/** A sign-in under way. It gets its code and account when the provider sends the browser back. */
export const signIns = pgTable(
  'sign_ins',
  {
    stateHash: text().primaryKey(),
    verifier: text().notNull(),
    nonce: text().notNull(),
    appRedirect: text().notNull(),
    appChallenge: text().notNull(),
    appState: text().notNull(),
    codeHash: text().unique('sign_ins_code_hash_unique'),
    accountId: accountId(),
    expiresAt: instant().notNull(),
  },
  (signIn) => [index().on(signIn.expiresAt)],
);

export const entityKind = pgEnum('entity', entitySchema.enum);

export const tombstones = pgTable(
  'tombstones',
  {
    ownerId: owner(),
    id: uuid().notNull(),
    entity: entityKind().notNull(),
    change: changeNumber(),
  },
  (tombstone) => [
    primaryKey({ columns: [tombstone.ownerId, tombstone.id, tombstone.entity] }),
    changeIndex(tombstone),
  ],
);
