import * as z from 'zod';
import { idSchema, instantSchema, sideSchema } from './common';

/** Characters of JSON: room for a conflict choice that drops over a thousand events. */
export const MAX_PAYLOAD_LENGTH = 48_000;
const MAX_PAYLOAD_DEPTH = 12;

export const MAX_EVENTS_PER_MATCH = 10_000;
/** The base64 of 16 bytes for each event of the longest log. */
const MAX_COVERS_LENGTH = 4 * Math.ceil((MAX_EVENTS_PER_MATCH * 16) / 3);

/** A closing signature's `covers` grows with the log, so it has a limit of its own. */
export function fitsPayloadLimit(payload: { covers?: unknown }) {
  const coversLength = typeof payload.covers === 'string' ? payload.covers.length : 0;
  return (
    coversLength <= MAX_COVERS_LENGTH &&
    JSON.stringify(payload).length - coversLength <= MAX_PAYLOAD_LENGTH
  );
}

const isShallow = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((inner) => isShallow(inner, depth - 1)));

const payloadSchema = z
  .record(z.string(), z.unknown())
  .refine(
    (payload) => isShallow(payload, MAX_PAYLOAD_DEPTH) && fitsPayloadLimit(payload),
    `A payload holds at most ${MAX_PAYLOAD_LENGTH} characters, ${MAX_PAYLOAD_DEPTH} levels deep`,
  );

/** The envelope that storage and sync see. Only replay reads a payload, through `actionSchema`. */
export const matchEventSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  seq: z.int().min(1).max(1_000_000),
  type: z.string().regex(/^[A-Za-z][A-Za-z0-9]{0,31}$/),
  set: z.int().min(1).max(99),
  team: sideSchema.nullable(),
  payload: payloadSchema,
  createdAt: instantSchema,
  deviceId: idSchema,
});

export type MatchEvent = z.infer<typeof matchEventSchema>;

/** A match's events, each once, ordered by `createdAt` and then id. Never changed in place. */
export type MatchLog = readonly MatchEvent[];
