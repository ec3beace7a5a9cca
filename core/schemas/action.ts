import * as z from 'zod';
import { createMatchActionSchema, createPayloadSchema } from './actionFactories';
import { correctionSchema } from './correction';
import { matchLengthSchema } from './format';
import { heatResultSchema, resultSchema, setEndSchema } from './matchResult';
import { playActionSchema, pointSchema } from './playAction';
import { noteSchema } from './scoreSheet';
import { heatSetupSchema, matchSetupSchema, setOpeningSchema } from './setup';

/** One action of the scorer in a match. */
export const actionSchema = z.discriminatedUnion('type', [
  ...playActionSchema.options,
  createMatchActionSchema('matchStart', matchSetupSchema),
  createMatchActionSchema('setStart', setOpeningSchema),
  createMatchActionSchema('setEnd', setEndSchema),
  createMatchActionSchema('clock', z.object({ kind: z.enum(['pause', 'resume']) })),
  createMatchActionSchema('lengthChange', matchLengthSchema),
  createMatchActionSchema('note', noteSchema),
  createMatchActionSchema('result', resultSchema),
  createMatchActionSchema('correction', correctionSchema),
]);

/** One action in a side-out heat, where team A is the holders and team B the challengers. */
export const heatActionSchema = z.discriminatedUnion('type', [
  pointSchema,
  createMatchActionSchema('matchStart', heatSetupSchema),
  createMatchActionSchema('setEnd', createPayloadSchema('time', {})),
  createMatchActionSchema('result', heatResultSchema),
]);

export type Action = z.infer<typeof actionSchema>;
export type HeatAction = z.infer<typeof heatActionSchema>;
export type ActionOf<T extends Action['type']> = Extract<Action, { type: T }>;
