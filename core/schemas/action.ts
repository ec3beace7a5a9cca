import * as z from 'zod';
import { idSchema, sideSchema, sidesSchema } from './common';
import { MAX_SETS } from './format';
import {
  heatSetupSchema,
  matchSetupSchema,
  MAX_HEAT_TEAMS,
  rosterEntrySchema,
  setOpeningSchema,
} from './setup';
import { MAX_ROSTER, shirtNumberSchema, teamBadgeSchema } from './team';

/** Lightest first. */
export const MISCONDUCT_KINDS = ['warning', 'penalty', 'expulsion', 'disqualification'] as const;
export const DELAY_KINDS = ['delayWarning', 'delayPenalty'] as const;
export const STAFF_ROLES = [
  'coach',
  'assistantCoach',
  'secondAssistant',
  'doctor',
  'therapist',
] as const;

const kind = <K extends string, S extends z.ZodRawShape>(name: K, shape: S) =>
  z.object({ kind: z.literal(name), ...shape });

const ofTeam = <T extends string, P extends z.ZodType>(type: T, payload: P) =>
  z.object({ type: z.literal(type), team: sideSchema, payload });

const ofMatch = <T extends string, P extends z.ZodType>(type: T, payload: P) =>
  z.object({ type: z.literal(type), payload });

const exchange = { playerIn: shirtNumberSchema, playerOut: shirtNumberSchema };
const ids = z.array(idSchema);

export const typedPointsSchema = z.int().min(0).max(199);

const personSchema = z.union([shirtNumberSchema, z.enum(STAFF_ROLES)]);

const sanctionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(MISCONDUCT_KINDS), person: personSchema }),
  z.object({ kind: z.enum(DELAY_KINDS) }),
]);

const liberoSchema = z.discriminatedUnion('kind', [
  kind('replace', exchange),
  kind('injury', { player: shirtNumberSchema }),
  kind('designate', { player: shirtNumberSchema }),
]);

const setEndSchema = z.discriminatedUnion('kind', [
  kind('time', {}),
  kind('incomplete', { loser: sideSchema }),
]);

const resultSchema = z.discriminatedUnion('kind', [
  kind('typed', { sets: z.array(sidesSchema(typedPointsSchema)).max(MAX_SETS) }),
  kind('default', { loser: sideSchema }),
  kind('incomplete', { loser: sideSchema }),
  kind('awarded', { loser: sideSchema }),
  kind('abandoned', {}),
  kind('void', {}),
]);

const namesSchema = teamBadgeSchema.omit({ id: true }).extend({
  /** Only the players whose names change. */
  players: z.array(rosterEntrySchema.omit({ libero: true })).max(MAX_ROSTER),
});

/** Settles every event from `fromSeq` on that each device had written, up to its seq in `seen`. */
export const conflictChoiceSchema = kind('conflict', {
  fromSeq: z.int(),
  seen: z.record(idSchema, z.int()),
  drop: ids,
});

/** `strike` withdraws the later events that the correction would make illegal. */
const correctionSchema = z.discriminatedUnion('kind', [
  kind('opening', { set: z.int(), opening: setOpeningSchema, strike: ids.optional() }),
  kind('rally', { targetId: idSchema, winner: sideSchema, strike: ids.optional() }),
  kind('cancelPoints', { team: sideSchema, count: z.int().min(1), pointToOpponent: z.boolean() }),
  kind('addPlayer', { team: sideSchema, player: rosterEntrySchema }),
  kind('names', { teams: sidesSchema(namesSchema) }),
  kind('reset', {}),
  conflictChoiceSchema,
]);

const pointSchema = z.object({ type: z.literal('point'), team: sideSchema });

/** One press of the scorer's in a match. */
export const actionSchema = z.discriminatedUnion('type', [
  pointSchema,
  z.object({ type: z.literal('timeout'), team: sideSchema }),
  z.object({ type: z.literal('sideSwitch') }),
  ofTeam('substitution', z.object({ ...exchange, exceptional: z.boolean().optional() })),
  ofTeam('sanction', sanctionSchema),
  ofTeam('libero', liberoSchema),
  ofMatch('matchStart', matchSetupSchema),
  ofMatch('setStart', setOpeningSchema),
  ofMatch('setEnd', setEndSchema),
  ofMatch('result', resultSchema),
  ofMatch('correction', correctionSchema),
]);

/** One press in a side-out heat, where team A is the holders and team B the challengers. */
export const heatActionSchema = z.discriminatedUnion('type', [
  pointSchema,
  ofMatch('matchStart', heatSetupSchema),
  ofMatch('setEnd', kind('time', {})),
  ofMatch('result', kind('totals', { totals: z.array(typedPointsSchema).max(MAX_HEAT_TEAMS) })),
]);

export type Action = z.infer<typeof actionSchema>;
export type HeatAction = z.infer<typeof heatActionSchema>;
export type ActionOf<T extends Action['type']> = Extract<Action, { type: T }>;
export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionOf<K extends Correction['kind']> = Extract<Correction, { kind: K }>;
export type ConflictChoice = z.infer<typeof conflictChoiceSchema>;
export type MatchResult = z.infer<typeof resultSchema>;
export type Sanction = z.infer<typeof sanctionSchema>;
export type Misconduct = (typeof MISCONDUCT_KINDS)[number];
/** A shirt number or a member of staff. */
export type Person = z.infer<typeof personSchema>;
