import * as z from 'zod';
import { sideSchema } from './common';

export const createPayloadSchema = <K extends string, S extends z.ZodRawShape>(kind: K, shape: S) =>
  z.object({ kind: z.literal(kind), ...shape });

export const createTeamActionSchema = <T extends string, P extends z.ZodType>(
  type: T,
  payload: P,
) => z.object({ type: z.literal(type), team: sideSchema, payload });

export const createMatchActionSchema = <T extends string, P extends z.ZodType>(
  type: T,
  payload: P,
) => z.object({ type: z.literal(type), payload });
