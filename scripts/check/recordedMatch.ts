import * as z from 'zod';
import { sideSchema, sidesSchema } from '@/core/schemas/common';
import { disciplineSchema, matchFormatSchema } from '@/core/schemas/format';

const numbers = sidesSchema(z.array(z.int()));
const numbersIfKnown = sidesSchema(z.array(z.int()).nullish()).nullish();
const score = z.tuple([z.int(), z.int()]).nullish();

const rallySchema = z.object({
  point: sideSchema,
  servedBy: z.tuple([sideSchema, z.int().nullable()]).nullish(),
  court: numbersIfKnown,
  score,
});

const setSchema = z.object({
  firstServer: sideSchema,
  lineups: numbers,
  score,
  actions: z.array(
    z.union([
      rallySchema,
      z.object({ timeout: sideSchema }),
      z.object({ substitution: sideSchema, out: z.int(), in: z.int() }),
    ]),
  ),
});

/** A match as a scout recorded it, with the right answers. One that is left out is not compared. */
export const recordedMatchSchema = z.object({
  discipline: disciplineSchema,
  format: matchFormatSchema.partial().nullish(),
  players: numbersIfKnown,
  liberos: numbersIfKnown,
  /** False for a US college match. */
  fivbSubstitutions: z.boolean().nullish(),
  sets: z.array(setSchema).min(1),
  winner: sideSchema.nullish(),
});

export type RecordedMatch = z.infer<typeof recordedMatchSchema>;
export type RecordedSet = z.infer<typeof setSchema>;
export type RecordedRally = z.infer<typeof rallySchema>;
