import * as z from 'zod';
import { MAX_POINTS } from './formatLimits';

const MAX_SETS_TO_WIN = 5;
export const MAX_SETS = MAX_SETS_TO_WIN * 2 - 1;

export const disciplineSchema = z.enum(['indoor', 'beach', 'snow']);

const points = z.int().min(1).max(MAX_POINTS);

export const timeLimitSchema = z.object({
  /** A `match` clock also runs through the intervals. */
  scope: z.enum(['set', 'match']),
  minutes: z.int().min(1).max(180),
  /** If false, the next rally decides a match that is level on sets and points. */
  allowsDraw: z.boolean(),
});

export const serveLimitSchema = z.object({
  serves: z.int().min(2).max(5),
  /** `rotate`: the team rotates and keeps the serve. `sideOut`: the serve passes with no point. */
  outcome: z.enum(['rotate', 'sideOut']),
});

/** An absent optional field disables its rule, so a stored match replays as it was played. */
export const matchFormatSchema = z.object({
  discipline: disciplineSchema,
  playersOnCourt: z.int().min(2).max(6),
  /** Indoor teams rotate through positions; beach and snow teams only declare a service order. */
  rotates: z.boolean(),
  setsToWin: z.int().min(1).max(MAX_SETS_TO_WIN),
  pointsPerSet: points,
  decidingSetPoints: points,
  winBy: z.int().min(1).max(5),
  timeoutsPerSet: z.int().min(0).max(9),
  timeoutSeconds: z.int().min(5).max(600),
  intervalSeconds: z.int().min(0).max(1800),
  /** Null: no substitutions, not even exceptional ones. */
  subsPerSet: z.int().min(0).max(99).nullable(),
  /** A starter leaves once a set and returns only for the player who came in. */
  pairedSubs: z.boolean(),
  /** In points played. Null: sides change between sets, and halfway through the last possible one. */
  sideSwitchEvery: points.nullable(),
  decidingSideSwitchEvery: points.nullable(),
  /** In points played. Never in a deciding set. */
  technicalTimeoutAt: points.nullable(),
  maxLiberos: z.int().min(0).max(2),
  /** The libero may serve in one rotation a set. */
  liberoServes: z.boolean(),
  /** Liberos are named for each set, and not for the whole match. */
  liberosEachSet: z.boolean().optional(),
  /** Ask who serves before every set, rather than only the first and the deciding one. */
  tossEverySet: z.boolean(),
  /** How many penalties one person can get within `sanctionScope` before an expulsion. */
  penaltiesAllowed: z.int().min(1).max(5),
  sanctionScope: z.enum(['match', 'set']),
  /** Exactly this many sets are played, whatever `setsToWin`. The last is to `decidingSetPoints`. */
  fixedSets: z.int().min(2).max(5).optional(),
  /** The score that wins a set without a lead of `winBy`. */
  pointCap: points.optional(),
  decidingSetCap: points.optional(),
  /** Both teams' score at the start of every set but a deciding one. */
  startingScore: z.int().min(0).max(MAX_POINTS).optional(),
  timeLimit: timeLimitSchema.optional(),
  /** Limits the consecutive serves of one player. */
  serveLimit: serveLimitSchema.optional(),
  /** A team may play short-handed, with at least this many players. */
  minPlayersOnCourt: z.int().min(1).max(6).optional(),
  /** A player who re-enters a set takes the same position in the service order. */
  reentryKeepsPosition: z.boolean().optional(),
  /** Those who played the first set play every set. */
  samePlayersEverySet: z.boolean().optional(),
  /** Disables the side switch halfway through the last possible set. */
  keepsSidesInLastSet: z.boolean().optional(),
  /** The match has no rosters and no lineups. */
  scoreOnly: z.boolean().optional(),
});

/** The fields of a format that can change during a match. */
export const matchLengthSchema = matchFormatSchema.pick({
  setsToWin: true,
  fixedSets: true,
  pointsPerSet: true,
  decidingSetPoints: true,
  pointCap: true,
  decidingSetCap: true,
});

/** Also rejects fields that contradict each other. Use it for a format that a user enters. */
export const consistentFormatSchema = matchFormatSchema.superRefine((format, context) => {
  const minimums = { pointCap: format.pointsPerSet, decidingSetCap: format.decidingSetPoints };
  const maximums = {
    startingScore: format.pointsPerSet - 1,
    minPlayersOnCourt: format.playersOnCourt,
  };
  for (const field of ['pointCap', 'decidingSetCap'] as const) {
    const minimum = minimums[field];
    if ((format[field] ?? minimum) < minimum)
      context.addIssue({ code: 'too_small', origin: 'number', minimum, path: [field] });
  }
  for (const field of ['startingScore', 'minPlayersOnCourt'] as const) {
    const maximum = maximums[field];
    if ((format[field] ?? maximum) > maximum)
      context.addIssue({ code: 'too_big', origin: 'number', maximum, path: [field] });
  }
});

export type Discipline = z.infer<typeof disciplineSchema>;
export type MatchFormat = z.infer<typeof matchFormatSchema>;
export type MatchLength = z.infer<typeof matchLengthSchema>;
