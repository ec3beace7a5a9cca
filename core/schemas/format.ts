import * as z from 'zod';

const MAX_SETS_TO_WIN = 5;
export const MAX_SETS = MAX_SETS_TO_WIN * 2 - 1;

export const disciplineSchema = z.enum(['indoor', 'beach', 'snow']);

const points = z.int().min(1).max(99);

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
});

export type Discipline = z.infer<typeof disciplineSchema>;
export type MatchFormat = z.infer<typeof matchFormatSchema>;
