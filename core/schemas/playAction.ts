import * as z from 'zod';
import { createPayloadSchema, createTeamActionSchema } from './actionFactories';
import { sideSchema } from './common';
import { STAFF_ROLES } from './details';
import { shirtNumberSchema } from './team';

/** Lightest first. */
export const MISCONDUCT_KINDS = ['warning', 'penalty', 'expulsion', 'disqualification'] as const;
export const DELAY_KINDS = ['delayWarning', 'delayPenalty'] as const;

const exchange = { playerIn: shirtNumberSchema, playerOut: shirtNumberSchema };

const personSchema = z.union([shirtNumberSchema, z.enum(STAFF_ROLES)]);

const sanctionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(MISCONDUCT_KINDS), person: personSchema }),
  z.object({ kind: z.enum(DELAY_KINDS) }),
]);

const liberoSchema = z.discriminatedUnion('kind', [
  createPayloadSchema('replace', exchange),
  createPayloadSchema('injury', { player: shirtNumberSchema }),
  createPayloadSchema('designate', { player: shirtNumberSchema }),
]);

/** A player fills an empty position, or leaves one empty. Neither is a substitution. */
const shortHandedSchema = z.object({ kind: z.enum(['enter', 'leave']), player: shirtNumberSchema });

export const pointSchema = z.object({ type: z.literal('point'), team: sideSchema });

/** A rally, or an action between two rallies. */
export const playActionSchema = z.discriminatedUnion('type', [
  pointSchema,
  z.object({ type: z.literal('timeout'), team: sideSchema }),
  z.object({ type: z.literal('sideSwitch') }),
  createTeamActionSchema(
    'substitution',
    z.object({ ...exchange, exceptional: z.boolean().optional() }),
  ),
  createTeamActionSchema('sanction', sanctionSchema),
  createTeamActionSchema('libero', liberoSchema),
  createTeamActionSchema('shortHanded', shortHandedSchema),
]);

export type Sanction = z.infer<typeof sanctionSchema>;
export type Misconduct = (typeof MISCONDUCT_KINDS)[number];
/** A shirt number or a member of staff. */
export type Person = z.infer<typeof personSchema>;
