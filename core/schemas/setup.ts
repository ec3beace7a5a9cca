import * as z from 'zod';
import { optionalNameSchema, sideSchema, sidesSchema } from './common';
import { matchFormatSchema } from './format';
import { MAX_ROSTER, shirtNumberSchema, teamBadgeSchema } from './team';

export const MAX_HEAT_TEAMS = 5;

export const rosterEntrySchema = z.object({
  number: shirtNumberSchema,
  name: optionalNameSchema,
  libero: z.boolean(),
});

/** A team as it took the court: later edits of the saved team do not reach it. */
export const matchTeamSchema = teamBadgeSchema.extend({
  players: z.array(rosterEntrySchema).max(MAX_ROSTER),
  captain: shirtNumberSchema.nullable(),
});

const lineupSchema = z.object({
  /** Positions I to VI indoors; the service order on beach and snow. */
  positions: z.array(shirtNumberSchema).max(6),
  liberos: z.array(shirtNumberSchema).max(MAX_ROSTER),
});

/** What is handed in and tossed for before a set. */
export const setOpeningSchema = z.object({
  lineups: sidesSchema(lineupSchema),
  firstServer: sideSchema,
  /** The team on the scorer's left. */
  left: sideSchema,
});

export const matchSetupSchema = z.object({
  format: matchFormatSchema,
  teams: sidesSchema(matchTeamSchema),
  /** Null where no ball is played: a typed result or a default. */
  opening: setOpeningSchema.nullable(),
});

export const heatSetupSchema = z.object({
  /** In seeding order. */
  pairs: z.array(teamBadgeSchema).min(2).max(MAX_HEAT_TEAMS),
  target: matchFormatSchema.shape.pointsPerSet,
});

export type RosterEntry = z.infer<typeof rosterEntrySchema>;
export type MatchTeam = z.infer<typeof matchTeamSchema>;
export type Lineup = z.infer<typeof lineupSchema>;
export type SetOpening = z.infer<typeof setOpeningSchema>;
export type MatchSetup = z.infer<typeof matchSetupSchema>;
export type HeatSetup = z.infer<typeof heatSetupSchema>;
