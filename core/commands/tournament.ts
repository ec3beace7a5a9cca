import { v5 } from 'uuid';
import * as z from 'zod';
import { err, ok } from '@/core/result';
import { idSchema, instantSchema, MAX_NAME_LENGTH } from '@/core/schemas/common';
import { tournamentEntrySchema } from '@/core/schemas/sync';
import type { Tournament } from '@/core/schemas/tournament';
import { indexInDraw, matchIdOf, nthFixtureId } from '@/core/tournament/ids';
import type { GetSummary, RecordModel } from './model';

// Storage, sync and the server's PUT know the tournament rules only through this module.

const recordSchema = tournamentEntrySchema.shape.record;

/** Parses a tournament of stored format 1, and outputs it in the current format. */
export const migratedTournamentSchema: z.ZodType<Tournament> = recordSchema;

/** Replaces the whole record, provided that nobody else has changed it. */
const replaceCommandSchema = z.object({
  type: z.literal('replace'),
  record: recordSchema,
  /** The `updatedAt` of each version that `record` derives from. They are compared for equality. */
  ancestors: z.array(instantSchema),
  discards: z.array(idSchema),
});

const violationSchema = z.object({
  code: z.enum(['changedElsewhere', 'matchesBegun']),
  matchIds: z.array(idSchema),
});

export type TournamentCommand = z.infer<typeof replaceCommandSchema>;
export type TournamentViolation = z.infer<typeof violationSchema>;

export const listMatchIds = ({ schedule }: Tournament) =>
  schedule?.fixtures.map(({ id }) => matchIdOf(id)) ?? [];

/** A violation if `next` lacks the fixture of a begun match that is not among `discards`. */
export function checkTransition(
  stored: Tournament,
  next: Tournament,
  getSummary: GetSummary,
  discards: readonly string[],
): TournamentViolation | null {
  const allowedIds = new Set([...listMatchIds(next), ...discards]);
  const matchIds = listMatchIds(stored).filter((id) => !allowedIds.has(id) && getSummary(id));
  return matchIds.length > 0 ? { code: 'matchesBegun', matchIds } : null;
}

const COPY_SUFFIX = ' (2)';
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** A tournament with the same content that shares no match with `record`. Its ids are derived. */
function copyTournament(record: Tournament): Tournament {
  const deriveId = (id: string) => v5(`copy/${record.updatedAt}`, id);
  const newIds = new Map([[record.id, deriveId(record.id)]]);
  if (record.schedule) {
    const scheduleId = deriveId(record.schedule.id);
    newIds.set(record.schedule.id, scheduleId);
    for (const { id } of record.schedule.fixtures) {
      newIds.set(id, nthFixtureId(scheduleId, indexInDraw(record.schedule.id, id)));
    }
  }
  const name = record.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  const json = JSON.stringify({ ...record, name });
  return recordSchema.parse(JSON.parse(json.replace(UUID_PATTERN, (id) => newIds.get(id) ?? id)));
}

export const tournamentModel: RecordModel<Tournament, TournamentCommand, TournamentViolation> = {
  recordSchema,
  commandSchema: replaceCommandSchema,
  violationSchema,
  applyCommand(stored, { record, ancestors, discards }, getSummary) {
    if (!ancestors.includes(stored.updatedAt))
      return err({ code: 'changedElsewhere', matchIds: [] });
    const violation = checkTransition(stored, record, getSummary, discards);
    return violation ? err(violation) : ok(record);
  },
  listDiscards: ({ discards }) => discards,
  createCopy: ({ record }) => copyTournament(record),
};
