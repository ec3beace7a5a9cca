import { relations, sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  json,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { Fixture } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { owner } from './accounts';
import { changeIndex, instant, publicationColumns, recordColumns } from './columns';

export const tournaments = pgTable(
  'tournaments',
  {
    ownerId: owner(),
    ...recordColumns(),
    name: text().notNull(),
    /** The rest of the record, with no fixtures in its stages. */
    setup: json().$type<Omit<Tournament, 'id' | 'name' | 'updatedAt'>>().notNull(),
    /** The end of its last day, from which its passes expire. */
    endsAt: instant().notNull(),
    ...publicationColumns(),
  },
  (tournament) => [
    primaryKey({ columns: [tournament.ownerId, tournament.id] }),
    changeIndex(tournament),
    check(
      'tournaments_slug_check',
      sql`not ${tournament.published} or ${tournament.slug} is not null`,
    ),
  ],
);

const ofTournament = (name: string, row: Record<'ownerId' | 'tournamentId', AnyPgColumn>) =>
  foreignKey({
    name,
    columns: [row.ownerId, row.tournamentId],
    foreignColumns: [tournaments.ownerId, tournaments.id],
  }).onDelete('cascade');

export const fixtures = pgTable(
  'fixtures',
  {
    ownerId: uuid().notNull(),
    tournamentId: uuid().notNull(),
    id: uuid().notNull(),
    stageId: uuid().notNull(),
    /** Its index within its stage. */
    position: smallint().notNull(),
    /** The id that its match has, or will have once begun. */
    matchId: uuid().notNull(),
    court: smallint(),
    /** The rest of the fixture. No query looks inside. */
    details: json().$type<Omit<Fixture, 'id' | 'matchId' | 'court'>>().notNull(),
  },
  (fixture) => [
    primaryKey({ columns: [fixture.ownerId, fixture.tournamentId, fixture.id] }),
    ofTournament('fixtures_tournament_fk', fixture),
    index().on(fixture.matchId),
  ],
);

/** A pass's secret is its id signed with a setting, so this table alone opens nothing. */
export const passes = pgTable(
  'passes',
  {
    ownerId: uuid().notNull(),
    tournamentId: uuid().notNull(),
    /** A court's number, a team's id, or `desk`. */
    target: text().notNull(),
    id: text().notNull().unique(),
  },
  (pass) => [
    primaryKey({ columns: [pass.ownerId, pass.tournamentId, pass.target] }),
    ofTournament('passes_tournament_fk', pass),
  ],
);

export const tournamentRelations = relations(tournaments, ({ many }) => ({
  fixtures: many(fixtures),
}));

export const fixtureRelations = relations(fixtures, ({ one }) => ({
  tournament: one(tournaments, {
    fields: [fixtures.ownerId, fixtures.tournamentId],
    references: [tournaments.ownerId, tournaments.id],
  }),
}));
