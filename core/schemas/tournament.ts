import * as z from 'zod';
import {
  clockTimeSchema,
  courtIdsSchema,
  delaySchema,
  MAX_COURTS,
  MAX_DELAYS,
  MAX_WINDOWS,
  planningSchema,
  playWindowSchema,
  seasonSchema,
  timeZoneSchema,
  unavailabilitySchema,
  weekdaySchema,
} from './calendar';
import {
  countSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalNameSchema,
  textSchema,
} from './common';
import { courtNumberSchema } from './fixture';
import { disciplineSchema, matchFormatSchema } from './format';
import { MAX_LEGS, MAX_TEAMS, stageSchema, STORED_LIMIT_FACTOR } from './stage';
import { syncedRecordFields } from './syncedRecord';
import { teamBadgeSchema } from './team';

export const MAX_DIVISIONS = 16;
export const MAX_KNOCKOUTS = 3;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_UNAVAILABILITIES = 100;

export const TOURNAMENT_FORMATS = [
  'roundRobin',
  'groups',
  'playoffs',
  'singleElim',
  'doubleElim',
  'swiss',
  'crossover',
  'custom',
  'modifiedPool',
  'sideOutQualification',
] as const;

export const tournamentFormatSchema = z.enum(TOURNAMENT_FORMATS);

export const entrantSchema = teamBadgeSchema.extend({
  /** Of two withdrawn teams that were to meet, the first to leave loses. */
  withdrawnAt: instantSchema.nullable(),
  unavailable: z.array(unavailabilitySchema).max(MAX_UNAVAILABILITIES),
  /** Where and when it plays at home, in a season with home halls. */
  home: z.object({ courtId: idSchema, weekday: weekdaySchema, time: clockTimeSchema }).nullable(),
});

export const courtSchema = z.object({
  id: idSchema,
  number: courtNumberSchema,
  /** A court with no name is called by its number. */
  name: optionalNameSchema,
  address: textSchema(MAX_ADDRESS_LENGTH).trim(),
  isClosed: z.boolean(),
});

/** Each format reads only its own. */
export const formatOptionsSchema = z.object({
  groupCount: z.int().min(1).max(MAX_TEAMS),
  advancePerGroup: z.int().min(1).max(MAX_TEAMS),
  swissRounds: z.int().min(1).max(MAX_TEAMS),
  heatTarget: matchFormatSchema.shape.pointsPerSet,
  legs: z.int().min(1).max(MAX_LEGS),
  /** 2 is gold and silver, and 3 adds bronze. */
  knockoutCount: z.int().min(1).max(MAX_KNOCKOUTS),
  /** A knockout of the first teams of a Swiss table. */
  swissKnockout: z.boolean(),
  secondGroupPhase: z.boolean(),
  /** The best teams of the next place fill the knockout's byes. */
  bestThirds: z.boolean(),
  allPlaces: z.boolean(),
  semiFinals: z.boolean(),
  thirdPlace: z.boolean(),
  secondFinal: z.boolean(),
});

export const divisionSchema = z.object({
  id: idSchema,
  name: optionalNameSchema,
  /** In seeding order. */
  teams: z.array(entrantSchema).max(MAX_TEAMS * STORED_LIMIT_FACTOR),
  format: tournamentFormatSchema,
  /** One that the organizer has not set follows the number of teams. */
  options: formatOptionsSchema.partial(),
  courtIds: courtIdsSchema,
  /** Each stage comes after those that it takes entries from. The first one holds the teams. */
  stages: z.tuple([stageSchema], stageSchema),
});

export const tournamentSchema = z.object({
  ...syncedRecordFields,
  name: nameSchema,
  discipline: disciplineSchema,
  timeZone: timeZoneSchema,
  courts: z.array(courtSchema).max(MAX_COURTS * STORED_LIMIT_FACTOR),
  /** The highest number that any court has had. */
  lastCourtNumber: countSchema,
  windows: z.array(playWindowSchema).max(MAX_WINDOWS),
  season: seasonSchema.nullable(),
  delays: z.array(delaySchema).max(MAX_DELAYS),
  planning: planningSchema,
  divisions: z.array(divisionSchema).min(1).max(MAX_DIVISIONS),
  /** False for a draft, whose stages have no fixtures. */
  isDrawn: z.boolean(),
  isLocked: z.boolean(),
  /** The begun matches that the organizer took out of the tournament. No fixture reuses their ids. */
  discardedMatchIds: z.array(idSchema),
});

export type Tournament = z.infer<typeof tournamentSchema>;
export type Division = z.infer<typeof divisionSchema>;
export type TournamentFormat = z.infer<typeof tournamentFormatSchema>;
export type FormatOptions = z.infer<typeof formatOptionsSchema>;
export type Entrant = z.infer<typeof entrantSchema>;
export type Court = z.infer<typeof courtSchema>;
