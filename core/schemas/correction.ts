import * as z from 'zod';
import { createMatchActionSchema, createPayloadSchema } from './actionFactories';
import { countSchema, idSchema, sideSchema, sidesSchema } from './common';
import { resultSchema, setEndSchema } from './matchResult';
import { playActionSchema } from './playAction';
import { rosterEntrySchema, setOpeningSchema } from './setup';
import { MAX_ROSTER, teamBadgeSchema } from './team';

export const MAX_MISSING_RALLIES = 200;

/** An event's id or, for an inserted entry, the id of its correction and an ordinal: `<id>/0`. */
const entryIdSchema = z.string().regex(/^[0-9a-f-]{36}(\/\d{1,3})?$/);
const entryIdsSchema = z.array(entryIdSchema);

/** An action that a correction can insert, or put in the place of another. */
export const editableActionSchema = z.discriminatedUnion('type', [
  ...playActionSchema.options,
  createMatchActionSchema('setEnd', setEndSchema),
  createMatchActionSchema('result', resultSchema),
]);

/** Where the teams stand in `set` after a correction, and which breaks they have already had. */
const courtSidesSchema = z.object({
  set: z.int(),
  left: sideSchema,
  switchedAt: countSchema,
  technicalTimeoutTaken: z.boolean(),
  isSwitchDue: z.boolean(),
});

/** What an edit does to the other entries. `planEdit` derives these fields. */
const consequencesSchema = z
  .object({
    /** Entries that it makes illegal. */
    strike: entryIdsSchema,
    /** Struck entries that it makes legal again. */
    restore: entryIdsSchema,
    /** Sanctions that stand regardless, each with the last set in which it can take effect. */
    uphold: z.array(z.object({ id: entryIdSchema, lastSet: z.int().min(1) })),
    sides: courtSidesSchema,
    /** The entry after which `missingRallies` are inserted. */
    lastEntryId: entryIdSchema,
  })
  .partial();

const editShape = {
  ...consequencesSchema.shape,
  /** The corrected set. The event's own `set` is the one in which the correction was made. */
  set: z.int().min(1),
  /** The winners of the rallies that finish `set`, if the edit alone would leave it unfinished. */
  missingRallies: z.array(sideSchema).max(MAX_MISSING_RALLIES).optional(),
};

const entryEditShape = { ...editShape, targetId: entryIdSchema };

/** A correction that rewrites earlier entries of the history. */
const editSchema = z.discriminatedUnion('kind', [
  createPayloadSchema('opening', { ...editShape, opening: setOpeningSchema }),
  createPayloadSchema('change', { ...entryEditShape, action: editableActionSchema }),
  // Inserts `action` after the target.
  createPayloadSchema('insert', { ...entryEditShape, action: editableActionSchema }),
  // `action` repeats the target's action, for the text of the correction.
  createPayloadSchema('remove', { ...entryEditShape, action: editableActionSchema.optional() }),
  createPayloadSchema('reverse', entryEditShape),
  createPayloadSchema('rotationFault', {
    ...editShape,
    team: sideSchema,
    count: countSchema,
    pointToOpponent: z.boolean(),
    /** The last `count` rallies that `team` won. `planEdit` derives it. */
    pointIds: entryIdsSchema.optional(),
    /** The last point of `set`, if that set had ended. `planEdit` derives it. */
    lastPointId: entryIdSchema.optional(),
  }),
]);

const namesSchema = teamBadgeSchema.omit({ id: true }).extend({
  /** Only the players whose names change. */
  players: z.array(rosterEntrySchema.omit({ libero: true })).max(MAX_ROSTER),
});

/** Settles every event from `fromSeq` on that each device had written, up to its seq in `seen`. */
export const conflictChoiceSchema = createPayloadSchema('conflict', {
  fromSeq: z.int(),
  seen: z.record(idSchema, z.int()),
  drop: z.array(idSchema),
});

export const correctionSchema = z.discriminatedUnion('kind', [
  ...editSchema.options,
  createPayloadSchema('addPlayer', { team: sideSchema, player: rosterEntrySchema }),
  createPayloadSchema('names', { teams: sidesSchema(namesSchema) }),
  createPayloadSchema('reset', {}),
  conflictChoiceSchema,
  // Stored logs hold these two. The app now writes `change` and `rotationFault` instead.
  createPayloadSchema('rally', {
    targetId: idSchema,
    winner: sideSchema,
    strike: z.array(idSchema).optional(),
  }),
  createPayloadSchema('cancelPoints', {
    team: sideSchema,
    count: z.int().min(1),
    pointToOpponent: z.boolean(),
  }),
]);

export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionOf<K extends Correction['kind']> = Extract<Correction, { kind: K }>;
export type Edit = z.infer<typeof editSchema>;
export type EditableAction = z.infer<typeof editableActionSchema>;
export type Consequences = z.infer<typeof consequencesSchema>;
export type CourtSides = z.infer<typeof courtSidesSchema>;
export type ConflictChoice = z.infer<typeof conflictChoiceSchema>;

export const isEdit = (correction: Correction): correction is Edit =>
  editSchema.options.some(({ shape }) => shape.kind.value === correction.kind);
