import { foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { matches } from './matches';

/** Which pass sent a closing signature. No other pass may reopen that match. */
export const passClosings = pgTable(
  'pass_closings',
  {
    ownerId: uuid().notNull(),
    matchId: uuid().notNull(),
    eventId: uuid().notNull(),
    passId: text().notNull(),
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
