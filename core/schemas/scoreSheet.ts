import * as z from 'zod';
import {
  countSchema,
  idSchema,
  instantSchema,
  optionalNameSchema,
  sideSchema,
  sidesSchema,
  textSchema,
} from './common';
import { detailKeySchema, SIGNING_OFFICIALS } from './details';
import { endingSchema, MAX_REMARKS_LENGTH } from './match';
import { shirtNumberSchema } from './team';

export const MAX_NOTE_LENGTH = 500;

/** The coordinate space of a signature's strokes. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
export const MAX_SIGNATURE_POINTS = 1000;

const requiredTextSchema = (maxLength: number) => textSchema(maxLength).trim().min(1);

const injuryKindSchema = z.enum(['recovery', 'medicalTimeout']);

/** The payload of a `note` action: an entry for the score sheet that changes no score. */
export const noteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['improperRequest', 'protest']), team: sideSchema }),
  z.object({
    kind: injuryKindSchema,
    team: sideSchema,
    player: shirtNumberSchema,
  }),
  z.object({ kind: z.literal('remark'), text: requiredTextSchema(MAX_NOTE_LENGTH) }),
]);

const pointSchema = z.tuple([
  z.int().min(0).max(SIGNATURE_SIZE.width),
  z.int().min(0).max(SIGNATURE_SIZE.height),
]);

const strokesSchema = z
  .array(z.array(pointSchema).min(1))
  .min(1)
  .refine(
    (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINTS,
    `A signature has at most ${MAX_SIGNATURE_POINTS} points`,
  );

/** Everything that the sheet prints from the match record: its `details` and three other fields. */
const sheetDetailsSchema = z
  .partialRecord(
    z.union([detailKeySchema, z.enum(['court', 'remarks', 'scheduledAt'])]),
    textSchema(MAX_REMARKS_LENGTH),
  )
  .refine(
    ({ scheduledAt }) => instantSchema.optional().safeParse(scheduledAt).success,
    '`scheduledAt` is not an instant',
  );

const signatureStageSchema = z.enum(['preMatch', 'final']);

const signerSchema = z.enum([...SIGNING_OFFICIALS, 'A.captain', 'B.captain', 'A.coach', 'B.coach']);

export const signingRoleSchema = z.object({ stage: signatureStageSchema, signer: signerSchema });

const signatureSchema = signingRoleSchema.extend({
  name: optionalNameSchema,
  /** Null records a refusal to sign. */
  strokes: strokesSchema.nullable(),
  details: sheetDetailsSchema,
  /** The result that a final signature confirms. */
  result: z.object({ sets: z.array(sidesSchema(countSchema)), ending: endingSchema }).optional(),
  /** On the signature that closes the match: the ids of the events that count, from `packIds`. */
  covers: z.base64().optional(),
});

/** Events that approve the sheet. They are not part of play: replay and Undo ignore them. */
export const approvalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('signature'), payload: signatureSchema }),
  z.object({
    type: z.literal('protestText'),
    payload: z.object({ protestId: idSchema, text: requiredTextSchema(MAX_REMARKS_LENGTH) }),
  }),
  z.object({
    type: z.literal('reopen'),
    payload: z.object({ closingId: idSchema, reason: requiredTextSchema(MAX_NOTE_LENGTH) }),
  }),
  // The server writes this for a closing signature that reaches it after the match was closed.
  z.object({ type: z.literal('duplicateClosing'), payload: z.object({ closingId: idSchema }) }),
]);

export type InjuryKind = z.infer<typeof injuryKindSchema>;
export type Note = z.infer<typeof noteSchema>;
export type Strokes = z.infer<typeof strokesSchema>;
export type SheetDetails = z.infer<typeof sheetDetailsSchema>;
export type SignatureStage = z.infer<typeof signatureStageSchema>;
export type Signer = z.infer<typeof signerSchema>;
export type Signature = z.infer<typeof signatureSchema>;
export type Approval = z.infer<typeof approvalSchema>;
