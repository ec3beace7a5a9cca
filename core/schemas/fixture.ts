import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { MAX_HEAT_TEAMS } from './setup';

const ordinalSchema = z.int().min(1).max(9999);

/** The `n` of a court's public addresses and of its pass. It outlives renaming and reordering. */
export const courtIdSchema = ordinalSchema;

/** Group A is 0. */
const groupSchema = z.int().min(0).max(255);

/** No source has a field named `id`, so a merge takes a fixture's sides whole. */
const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('team'), teamId: idSchema }),
  z.object({ kind: z.literal('winner'), fixtureId: idSchema }),
  z.object({ kind: z.literal('loser'), fixtureId: idSchema }),
  z.object({ kind: z.literal('place'), group: groupSchema, place: ordinalSchema }),
  z.object({ kind: z.literal('bye') }),
  /** A side of a Swiss round that is still to be paired. */
  z.object({ kind: z.literal('unpaired') }),
]);

const stageSchema = z.enum([
  'league',
  'group',
  'pool',
  'heat',
  'swiss',
  'custom',
  'knockout',
  'winners',
  'losers',
  'final',
  'secondFinal',
]);

export const fixtureSchema = z.object({
  id: idSchema,
  stage: stageSchema,
  /** Counted within its stage. */
  round: ordinalSchema,
  /** The table that it counts for. */
  group: groupSchema.optional(),
  /** The best final place that its winner, and its loser, can still reach. */
  places: z.tuple([ordinalSchema, ordinalSchema]).optional(),
  sides: z.array(sourceSchema).min(2).max(MAX_HEAT_TEAMS),
  /** A bye in the draw has neither a court nor a time. */
  court: courtIdSchema.nullable(),
  time: instantSchema.nullable(),
});

export type Source = z.infer<typeof sourceSchema>;
export type Fixture = z.infer<typeof fixtureSchema>;
