import * as z from 'zod';
import { createPayloadSchema } from './actionFactories';
import { sideSchema, sidesSchema } from './common';
import { MAX_SETS } from './format';
import { MAX_HEAT_TEAMS } from './setup';

export const typedPointsSchema = z.int().min(0).max(199);

export const setEndSchema = z.discriminatedUnion('kind', [
  createPayloadSchema('time', {}),
  createPayloadSchema('incomplete', { loser: sideSchema }),
]);

export const resultSchema = z.discriminatedUnion('kind', [
  createPayloadSchema('typed', { sets: z.array(sidesSchema(typedPointsSchema)).max(MAX_SETS) }),
  createPayloadSchema('default', { loser: sideSchema }),
  createPayloadSchema('incomplete', { loser: sideSchema }),
  createPayloadSchema('awarded', { loser: sideSchema }),
  createPayloadSchema('time', {}),
  createPayloadSchema('abandoned', {}),
  createPayloadSchema('void', {}),
  createPayloadSchema('doubleDefault', {}),
]);

export const heatResultSchema = createPayloadSchema('totals', {
  totals: z.array(typedPointsSchema).max(MAX_HEAT_TEAMS),
});

export type MatchResult = z.infer<typeof resultSchema>;
