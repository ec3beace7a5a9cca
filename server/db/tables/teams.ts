import { relations, sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { playerSchema, type Player, type Team } from '@/core/schemas/team';
import { owner } from './accounts';
import { changeIndex, otherFields, recordColumns } from './columns';

export const teams = pgTable(
  'teams',
  {
    ownerId: owner(),
    ...recordColumns(),
    name: text().notNull(),
    code: text().notNull(),
    colour: text().notNull(),
    otherFields: otherFields<Team, 'name' | 'code' | 'colour' | 'players'>(),
  },
  (team) => [primaryKey({ columns: [team.ownerId, team.id] }), changeIndex(team)],
);

export const playerRole = pgEnum('player_role', playerSchema.shape.role.enum);

export const players = pgTable(
  'players',
  {
    ownerId: uuid().notNull(),
    teamId: uuid().notNull(),
    position: smallint().notNull(),
    id: uuid().notNull(),
    number: smallint().notNull(),
    name: text().notNull(),
    role: playerRole().notNull(),
    otherFields: otherFields<Player, 'number' | 'name' | 'role'>(),
  },
  (player) => [
    primaryKey({ columns: [player.ownerId, player.teamId, player.position] }),
    foreignKey({
      name: 'players_team_fk',
      columns: [player.ownerId, player.teamId],
      foreignColumns: [teams.ownerId, teams.id],
    }).onDelete('cascade'),
    check('players_number_check', sql`${player.number} between 0 and 99`),
  ],
);

export const teamRelations = relations(teams, ({ many }) => ({ players: many(players) }));

export const playerRelations = relations(players, ({ one }) => ({
  team: one(teams, {
    fields: [players.ownerId, players.teamId],
    references: [teams.ownerId, teams.id],
  }),
}));
