import * as z from 'zod';
import { idSchema, instantSchema } from './common';
import { MAX_HEAT_TEAMS } from './setup';

export const ordinalSchema = z.int().min(1).max(9999);

/** The `n` of a court's public addresses and of its pass. */
export const courtNumberSchema = ordinalSchema;

/** The index of a group within its stage. */
export const groupSchema = z.int().min(0).max(255);

/** A stage's entry, a fixture's side or its duty team. */
export const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('team'), teamId: idSchema }),
  z.object({ kind: z.literal('winner'), fixtureId: idSchema }),
  z.object({ kind: z.literal('loser'), fixtureId: idSchema }),
  z.object({
    kind: z.literal('place'),
    stageId: idSchema,
    group: groupSchema,
    place: ordinalSchema,
  }),
  /** Of the teams that finish at `place` in the stage's groups, the one ranked `rank`. */
  z.object({
    kind: z.literal('best'),
    stageId: idSchema,
    place: ordinalSchema,
    rank: ordinalSchema,
  }),
  z.object({ kind: z.literal('bye') }),
  /** A side of a Swiss round that is still to be paired. */
  z.object({ kind: z.literal('unpaired') }),
]);

export const fixtureSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  /** Null for a bye in the draw. */
  number: ordinalSchema.nullable(),
  /** Counted within its stage. */
  round: ordinalSchema,
  /** The table that it counts for. */
  group: groupSchema.optional(),
  /** Set in a round-robin, where the pairing and the leg identify a fixture. */
  leg: ordinalSchema.optional(),
  /** Identifies a fixture within any other stage. */
  position: z
    .string()
    .regex(/^[\w/-]{1,40}$/)
    .optional(),
  section: z.enum(['winners', 'losers', 'final', 'secondFinal']).optional(),
  /** The best place that its winner, and its loser, can still reach. */
  places: z.tuple([ordinalSchema, ordinalSchema]).optional(),
  sides: z.array(sourceSchema).min(2).max(MAX_HEAT_TEAMS),
  /** Replaces `sides` once the organizer lets a match between other teams stand. */
  acceptedTeamIds: z.array(idSchema).min(2).max(MAX_HEAT_TEAMS).optional(),
  /** `court` and `time` are null for a bye, and for a fixture that is not placed. */
  court: courtNumberSchema.nullable(),
  time: instantSchema.nullable(),
  /** Placed by hand, so planning does not move it. Without a `time`, it is postponed to no date. */
  isPinned: z.boolean().optional(),
  duty: sourceSchema.optional(),
  /** The organizer chose `duty`, or chose to have none. */
  isDutyPinned: z.boolean().optional(),
});

export type Source = z.infer<typeof sourceSchema>;
export type Fixture = z.infer<typeof fixtureSchema>;
