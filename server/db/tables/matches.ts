import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { sideSchema } from '@/core/schemas/common';
import type { MatchEvent } from '@/core/schemas/event';
import type { MatchRecord, MatchSummary } from '@/core/schemas/match';
import type { ReportedResult } from '../storedMatch';
import { owner } from './accounts';
import {
  changeIndex,
  changeNumber,
  instant,
  otherFields,
  publicationColumns,
  recordColumns,
} from './columns';

export const matches = pgTable(
  'matches',
  {
    ownerId: owner(),
    ...recordColumns(),
    // No foreign keys: a match can arrive before its tournament, and outlives a discarded schedule.
    tournamentId: uuid(),
    fixtureId: uuid(),
    court: text().notNull(),
    referee: text().notNull(),
    remarks: text().notNull(),
    scheduledAt: instant(),
    otherFields: otherFields<
      MatchRecord,
      'tournamentId' | 'fixtureId' | 'court' | 'referee' | 'remarks' | 'scheduledAt'
    >(),
    /** Derived from the events, in the statement that stores them. */
    summary: json().$type<MatchSummary>(),
    /** Kept through a conflict, during which `summary` has only the last agreed score. */
    reportedResult: json().$type<ReportedResult>(),
    /** When its latest events arrived, by the server's clock. */
    storedAt: instant(),
    /** The size of its events, which counts towards the quotas. */
    logSize: integer().notNull().default(0),
    ...publicationColumns(),
  },
  (match) => [
    primaryKey({ columns: [match.ownerId, match.id] }),
    changeIndex(match),
    index().on(match.tournamentId),
    check('matches_slug_check', sql`not ${match.published} or ${match.slug} is not null`),
  ],
);

export const side = pgEnum('side', sideSchema.enum);

export const events = pgTable(
  'events',
  {
    ownerId: uuid().notNull(),
    matchId: uuid().notNull(),
    change: changeNumber(),
    id: uuid().notNull(),
    /** Not unique: two events with one seq are a conflict, and both are kept. */
    seq: integer().notNull(),
    type: text().notNull(),
    set: smallint().notNull(),
    team: side(),
    /** Not jsonb, which reorders keys and refuses some strings that JSON allows. */
    payload: json().$type<MatchEvent['payload']>().notNull(),
    createdAt: instant().notNull(),
    deviceId: uuid().notNull(),
  },
  (event) => [
    primaryKey({ columns: [event.ownerId, event.matchId, event.id] }),
    foreignKey({
      name: 'events_match_fk',
      columns: [event.ownerId, event.matchId],
      foreignColumns: [matches.ownerId, matches.id],
    }).onDelete('cascade'),
    check('events_seq_check', sql`${event.seq} > 0`),
  ],
);
