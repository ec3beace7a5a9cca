import * as z from 'zod';
import { colourSchema, idSchema, nameSchema, optionalNameSchema, textSchema } from './common';
import { staffSchema } from './details';
import { syncedRecordFields } from './syncedRecord';

export const MAX_ROSTER = 40;
export const MAX_CODE_LENGTH = 4;
export const MAX_LICENCE_LENGTH = 30;

export const shirtNumberSchema = z.int().min(0).max(99);

export const playerSchema = z.object({
  id: idSchema,
  number: shirtNumberSchema,
  name: optionalNameSchema,
  role: z.enum(['player', 'libero', 'captain']),
  licence: textSchema(MAX_LICENCE_LENGTH).trim().optional(),
});

/** Two devices' edits together can repeat a number or pass MAX_ROSTER, so only editors check those. */
export const teamSchema = z.object({
  ...syncedRecordFields,
  name: nameSchema,
  code: textSchema(MAX_CODE_LENGTH),
  colour: colourSchema,
  staff: staffSchema.optional(),
  players: z.array(playerSchema).max(MAX_ROSTER * 5),
});

/** Enough of a team to tell it apart in a list. */
export const teamBadgeSchema = teamSchema.pick({ id: true, name: true, colour: true });

export type Player = z.infer<typeof playerSchema>;
export type Team = z.infer<typeof teamSchema>;
export type TeamBadge = z.infer<typeof teamBadgeSchema>;
