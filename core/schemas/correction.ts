import * as z from 'zod';
import { createPayloadSchema } from './actionFactories';
import { idSchema, sideSchema, sidesSchema } from './common';
import { rosterEntrySchema, setOpeningSchema } from './setup';
import { MAX_ROSTER, teamBadgeSchema } from './team';

const ids = z.array(idSchema);

const namesSchema = teamBadgeSchema.omit({ id: true }).extend({
  /** Only the players whose names change. */
  players: z.array(rosterEntrySchema.omit({ libero: true })).max(MAX_ROSTER),
});

/** Settles every event from `fromSeq` on that each device had written, up to its seq in `seen`. */
export const conflictChoiceSchema = createPayloadSchema('conflict', {
  fromSeq: z.int(),
  seen: z.record(idSchema, z.int()),
  drop: ids,
});

/** `strike` withdraws the later events that the correction would make illegal. */
export const correctionSchema = z.discriminatedUnion('kind', [
  createPayloadSchema('opening', {
    set: z.int(),
    opening: setOpeningSchema,
    strike: ids.optional(),
  }),
  createPayloadSchema('rally', { targetId: idSchema, winner: sideSchema, strike: ids.optional() }),
  createPayloadSchema('cancelPoints', {
    team: sideSchema,
    count: z.int().min(1),
    pointToOpponent: z.boolean(),
  }),
  createPayloadSchema('addPlayer', { team: sideSchema, player: rosterEntrySchema }),
  createPayloadSchema('names', { teams: sidesSchema(namesSchema) }),
  createPayloadSchema('reset', {}),
  conflictChoiceSchema,
]);

export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionOf<K extends Correction['kind']> = Extract<Correction, { kind: K }>;
export type ConflictChoice = z.infer<typeof conflictChoiceSchema>;
