import * as z from 'zod';
import { idSchema, nameSchema, optionalNameSchema } from './common';
import { fixtureSchema, ordinalSchema, sourceSchema } from './fixture';
import { matchFormatSchema, MAX_SETS } from './format';
import { rankingRuleSchema, TABLE_POINTS } from './rankingRule';

export const MAX_TEAMS = 256;
export const MAX_FIXTURES = 5000;
export const MAX_LEGS = 4;
export const MATCH_MINUTES = { min: 5, max: 300 };

/** Commands enforce each limit exactly. A record of stored format 1 can hold this multiple of it. */
export const STORED_LIMIT_FACTOR = 2;

const MAX_STORED_TEAMS = MAX_TEAMS * STORED_LIMIT_FACTOR;

export const STAGE_KINDS = [
  'roundRobin',
  'pools',
  'heats',
  'swiss',
  'knockout',
  'doubleElimination',
  'custom',
] as const;

/** Each kind of stage reads only its own. */
const stageOptionsSchema = z
  .object({
    legs: z.int().min(1).max(MAX_LEGS),
    alternatesHome: z.boolean(),
    roundCount: z.int().min(1).max(MAX_TEAMS),
    heatTarget: matchFormatSchema.shape.pointsPerSet,
    /** The best place that a knockout plays for. */
    firstPlace: ordinalSchema,
    thirdPlace: z.boolean(),
    allPlaces: z.boolean(),
    secondFinal: z.boolean(),
    semiFinals: z.boolean(),
  })
  .partial();

/** What the organizer sets for each stage. */
export const stageSettingsSchema = z.object({
  name: optionalNameSchema,
  matchFormat: matchFormatSchema,
  /** For the last four of a bracket, or a custom stage's final. Null: the same as `matchFormat`. */
  finalsMatchFormat: matchFormatSchema.nullable(),
  matchMinutes: z.int().min(MATCH_MINUTES.min).max(MATCH_MINUTES.max),
  rankingRule: rankingRuleSchema,
});

export const deductionSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  points: z.int().min(1).max(TABLE_POINTS.max),
  reason: nameSchema,
});

export const teamIdsSchema = z.array(idSchema).max(MAX_STORED_TEAMS);

/** The records of a Swiss stage's teams before a round: see `getPairingBasis`. */
export const pairingBasisSchema = z.string().regex(/^[\w .]{0,4000}$/);

/** The winner's points in each set. */
const nominalSetsSchema = z.array(matchFormatSchema.shape.pointsPerSet).max(MAX_SETS);

export const stageSchema = stageSettingsSchema.extend({
  id: idSchema,
  kind: z.enum(STAGE_KINDS),
  /** Names the stage in the reader's language while `name` is empty. */
  title: z.enum(['gold', 'silver', 'bronze', 'secondPhase']).nullable(),
  options: stageOptionsSchema,
  /** One list for each group. A bracket has one list: the lines of its draw, byes included. */
  entries: z.array(z.array(sourceSchema).max(MAX_STORED_TEAMS)).max(MAX_TEAMS),
  /** Each fixture comes after those that it takes a side from. */
  fixtures: z.array(fixtureSchema).max(MAX_FIXTURES * STORED_LIMIT_FACTOR),
  /** Each list is the organizer's order of teams that are level on the first criterion. */
  tieOrders: z.array(teamIdsSchema).max(MAX_TEAMS),
  deductions: z.array(deductionSchema).max(MAX_FIXTURES),
  /** By team id, the score of a withdrawn team's walkovers, fixed when it withdrew. */
  walkoverScores: z.record(
    idSchema,
    z.object({ regular: nominalSetsSchema, finals: nominalSetsSchema }),
  ),
  /** What the latest Swiss round was paired on. */
  pairingBasis: pairingBasisSchema.optional(),
});

export type Stage = z.infer<typeof stageSchema>;
export type StageKind = Stage['kind'];
export type StageSettings = z.infer<typeof stageSettingsSchema>;
export type Deduction = z.infer<typeof deductionSchema>;
