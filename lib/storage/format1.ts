import { v5 } from 'uuid';
import * as z from 'zod';
import type { FieldModel } from '@/core/commands/model';
import type { CommandQueue } from '@/core/commands/queue';
import { migratedTournamentSchema, type QueuedTournamentCommand } from '@/core/commands/tournament';
import { countSchema, instantSchema } from '@/core/schemas/common';
import type { SyncedRecord } from '@/core/schemas/syncedRecord';
import type { Tournament } from '@/core/schemas/tournament';
import { toResult } from '@/lib/errors';
import { createSyncedState, packEntry, type EntryState } from './entries';
import type { VersionedStorage } from './versionedStorage';

// Format 1 stored the edited record in the entry, and while it was unsent, the last synced record
// under `<keyPrefix>.base/<id>/<version>`.

interface UnsentEdit<R> {
  record: R;
  /** Undefined for a record that the server has not acknowledged. */
  base: R | undefined;
  /** The `updatedAt` of each save since `base`. The server may have any of them. */
  edits: string[];
}

export interface Format1Migration<R, C> {
  /** Parses a format-1 record, and outputs it in the current format. */
  recordSchema: z.ZodType<R>;
  listCommands(edit: UnsentEdit<R>): C[];
}

export const createFieldMigration = <R extends object, C, V>(
  model: FieldModel<R, C, V>,
): Format1Migration<R, C> => ({
  recordSchema: model.recordSchema,
  listCommands({ record, base }) {
    if (base) return model.listCommands(base, record);
    return model.createImportCommand ? [model.createImportCommand(record)] : [];
  },
});

/** `listKnownMatchIds` gives the tournament's matches on this device, which its organizer saw. */
export const createTournamentMigration = (
  listKnownMatchIds: (tournamentId: string) => string[],
): Format1Migration<Tournament, QueuedTournamentCommand> => ({
  recordSchema: migratedTournamentSchema,
  listCommands: ({ record, base, edits }) => [
    {
      type: 'replace',
      record,
      ancestors: base ? [base.updatedAt, ...edits] : edits,
      discards: listKnownMatchIds(record.id),
    },
  ],
});

/** The queue's id is derived, so that a migration that runs twice applies nothing twice. */
const createQueue = <C>({ id, updatedAt }: SyncedRecord, commands: C[]): CommandQueue<C> => ({
  id: v5(`rallybook://format1/${id}/${updatedAt}`, v5.URL),
  lastNumber: commands.length,
  commands: commands.map((command, index) => ({ number: index + 1, at: updatedAt, command })),
});

interface MigrationOptions<R, C, V, M> {
  storage: VersionedStorage;
  keyPrefix: string;
  /** All of the owner's keys. */
  keys: string[];
  storedSchema: z.ZodType<EntryState<R, C, V> & M>;
  metadataSchema: z.ZodType<M>;
  migration: Format1Migration<R, C>;
}

/**
 * Reads a collection's entries, and rewrites those of format 1. Each entry is one write, and the
 * base keys go last, so after a crash or a failed write the next launch migrates the rest.
 */
export async function migrateEntries<
  R extends SyncedRecord,
  C extends object,
  V,
  M extends object,
>({
  storage,
  keyPrefix,
  keys,
  storedSchema,
  metadataSchema,
  migration,
}: MigrationOptions<R, C, V, M>) {
  type State = EntryState<R, C, V> & M;

  const baseKeys = keys.filter((key) => key.startsWith(`${keyPrefix}.base/`));
  const bases = new Map<string, R | undefined>();
  for (const key of baseKeys) bases.set(key, await storage.read(key, migration.recordSchema));

  const migrated: State[] = [];
  const format1Schema = z
    .looseObject({
      record: migration.recordSchema,
      version: countSchema,
      edits: z.array(instantSchema),
    })
    .transform(({ record, version, edits, ...metadata }) => {
      const state: State = {
        ...metadataSchema.parse(metadata),
        ...createSyncedState(record, version),
      };
      if (edits.length > 0) {
        const base = bases.get(`${keyPrefix}.base/${record.id}/${version}`);
        state.base = base ?? record;
        state.isBaseUnsent = version === 0;
        state.queue = createQueue(record, migration.listCommands({ record, base, edits }));
      }
      migrated.push(state);
      return state;
    });

  const entryKeys = keys.filter((key) => key.startsWith(`${keyPrefix}/`));
  const states = await storage.readAll(entryKeys, storedSchema, format1Schema);
  await toResult(async () => {
    await storage.writeAll(
      migrated.map((state) => [`${keyPrefix}/${state.base.id}`, packEntry(state)]),
    );
    await storage.remove(baseKeys);
  });
  return states;
}
