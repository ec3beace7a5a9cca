import * as z from 'zod';
import { err, ok } from '@/core/result';
import { idSchema, instantSchema, MAX_NAME_LENGTH } from '@/core/schemas/common';
import { tournamentEntrySchema } from '@/core/schemas/sync';
import type { Tournament } from '@/core/schemas/tournament';
import { tournamentCommandSchema } from '@/core/schemas/tournamentCommand';
import { applyCommand } from '@/core/tournament/commands/applyCommand';
import { checkTransition } from '@/core/tournament/commands/checkTransition';
import { migrateTournament } from '@/core/tournament/format1/migrate';
import { format1TournamentSchema } from '@/core/tournament/format1/schema';
import { deriveId } from '@/core/tournament/ids';
import { listFixtures, listStages } from '@/core/tournament/record';
import type { TournamentViolation } from '@/core/tournament/violation';
import type { RecordModel } from './model';

// Storage, sync and the server's PUT know the tournament rules only through this module.

const recordSchema = tournamentEntrySchema.shape.record;

/** Parses a tournament of stored format 1, and outputs it in the current format. */
export const migratedTournamentSchema: z.ZodType<Tournament> = z.lazy(() =>
  format1TournamentSchema.transform(migrateTournament),
);

/** Replaces the whole record, provided that nobody else has changed it. */
const replaceCommandSchema = z.object({
  type: z.literal('replace'),
  record: recordSchema,
  /** The `updatedAt` of each version that `record` derives from. They are compared for equality. */
  ancestors: z.array(instantSchema),
  discards: z.array(idSchema),
});

const commandSchema = z.lazy(() => z.union([tournamentCommandSchema, replaceCommandSchema]));

const violationSchema = z.custom<TournamentViolation>(
  (value) => z.object({ code: z.string() }).safeParse(value).success,
);

/** An organizer's command, or an unsent edit of stored format 1. */
export type QueuedTournamentCommand = z.infer<typeof commandSchema>;

export const listMatchIds = (tournament: Tournament) =>
  listFixtures(tournament).map(({ matchId }) => matchId);

const COPY_SUFFIX = ' (2)';
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** A tournament with the same content that shares no match with `record`. Its ids are derived. */
function copyTournament(record: Tournament): Tournament {
  const ownIds = [record, ...record.divisions, ...listStages(record), ...listFixtures(record)]
    .map(({ id }) => id)
    .concat(listMatchIds(record));
  const newIds = new Map(ownIds.map((id) => [id, deriveId(id, `copy/${record.updatedAt}`)]));
  const name = record.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  const json = JSON.stringify({ ...record, name });
  return recordSchema.parse(JSON.parse(json.replace(UUID_PATTERN, (id) => newIds.get(id) ?? id)));
}

export const tournamentModel: RecordModel<
  Tournament,
  QueuedTournamentCommand,
  TournamentViolation
> = {
  recordSchema,
  commandSchema,
  violationSchema,
  applyCommand(stored, command, getSummary) {
    if (command.type !== 'replace') return applyCommand(stored, command, getSummary);
    const { record, ancestors, discards } = command;
    if (!ancestors.includes(stored.updatedAt)) return err({ code: 'drawChanged' });
    const violation = checkTransition(stored, record, getSummary, discards);
    return violation ? err(violation) : ok(record);
  },
  listDiscards: ({ discards = [] }) => discards,
  createCopy: (command) =>
    command.type === 'replace' ? copyTournament(command.record) : undefined,
};
