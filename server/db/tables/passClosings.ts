import { foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { matches } from './matches';

/** The target of the pass that sent a closing signature. No other target's pass may reopen that match. */
export const passClosings = pgTable(
  'pass_closings',
  {
    ownerId: uuid().notNull(),
    matchId: uuid().notNull(),
    eventId: uuid().notNull(),
    /** By `getTargetKey`, so that it also holds for a pass that replaces a revoked one. */
    target: text().notNull(),
  },
  (closing) => [
    primaryKey({ columns: [closing.ownerId, closing.matchId, closing.eventId] }),
    foreignKey({
      name: 'pass_closings_match_fk',
      columns: [closing.ownerId, closing.matchId],
      foreignColumns: [matches.ownerId, matches.id],
    }).onDelete('cascade'),
  ],
);
