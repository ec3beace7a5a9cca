import * as z from 'zod';
import { countSchema, idSchema, instantSchema, optionalNameSchema, textSchema } from './common';
import { matchDetailsSchema } from './details';
import { disciplineSchema } from './format';
import { matchDraftSchema } from './matchDraft';
import { syncedRecordFields } from './syncedRecord';
import { teamBadgeSchema } from './team';

export const MAX_REMARKS_LENGTH = 2000;
export const MAX_DISPUTE_LENGTH = 500;

/** What is known of a match besides its log. */
export const matchRecordSchema = z.object({
  ...syncedRecordFields,
  tournamentId: idSchema.nullable(),
  fixtureId: idSchema.nullable(),
  court: optionalNameSchema,
  referee: optionalNameSchema,
  /** For the score sheet, and never public. The first referee's name is `referee`. */
  details: matchDetailsSchema.optional(),
  remarks: textSchema(MAX_REMARKS_LENGTH),
  scheduledAt: instantSchema.nullable(),
  /** Removed when the match starts. */
  draft: matchDraftSchema.optional(),
  /** By team id, why that team's captain disputes the result. Never public. */
  disputes: z.record(idSchema, textSchema(MAX_DISPUTE_LENGTH).min(1)).optional(),
  /** It was begun by pass, and became the scorer's own when its fixture left the schedule. */
  wasUnscheduled: z.boolean().optional(),
});

export const endingSchema = z.enum([
  'played',
  'typed',
  'draw',
  'default',
  'incomplete',
  'awarded',
  'abandoned',
  'void',
  'doubleDefault',
]);

/**
 * All that lists, standings and brackets read of a match or a heat, derived from its log.
 * Every list of numbers follows `teams`: A then B, or the pairs of a heat.
 */
export const matchSummarySchema = z.object({
  kind: z.enum(['match', 'heat']),
  discipline: disciplineSchema,
  teams: z.array(teamBadgeSchema),
  status: z.enum(['live', 'finished', 'abandoned']),
  ending: endingSchema.nullable(),
  /** The points of each set, with the one in play last. A heat has one. */
  sets: z.array(z.array(countSchema)),
  setsWon: z.array(countSchema),
  setsToWin: countSchema,
  /** The number of sets in a format that plays all of them. */
  fixedSets: countSchema.optional(),
  /** The index of the serving team; null between sets and at the end. */
  serving: countSchema.nullable(),
  /** Indexes of the teams, winner first; null while there is no winner, and for a draw. */
  ranking: z.array(countSchema).nullable(),
  /** Two devices scored at once, and nobody has chosen what stands. */
  inConflict: z.boolean(),
  /** The first referee's final signature stands, so the result cannot change. Absent if false. */
  isClosed: z.boolean().optional(),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  lastEventAt: instantSchema,
  lastDeviceId: idSchema,
  eventCount: countSchema,
});

export type MatchRecord = z.infer<typeof matchRecordSchema>;
export type MatchSummary = z.infer<typeof matchSummarySchema>;
export type Ending = z.infer<typeof endingSchema>;
