import * as z from 'zod';
import type { MatchCommand } from '@/core/commands/match';
import type { RecordModel } from '@/core/commands/model';
import type { CommandQueue, DroppedCommand } from '@/core/commands/queue';
import { countSchema, idSchema, instantSchema } from '@/core/schemas/common';
import type { MatchRecord } from '@/core/schemas/match';
import { matchEntrySchema, publicationSchema, type Publication } from '@/core/schemas/sync';
import type { SyncedRecord } from '@/core/schemas/syncedRecord';
import { createPackedSchema, packJson } from './packedJson';

/** What a device stores of one record. */
export interface EntryState<R = SyncedRecord, C = object, V = unknown> {
  /** The server's last record, or the first state of one that was made on this device. */
  base: R;
  /** The server's version of `base`, or 0. */
  version: number;
  /** The server lacks `base`: the record is new, or a database restore may have lost it. */
  isBaseUnsent: boolean;
  queue: CommandQueue<C> | null;
  /** Commands that no longer applied, until their author dismisses them. */
  dropped: DroppedCommand<C, V | 'unexpected'>[];
  /** The server rejected the record as invalid. */
  isRejected: boolean;
}

export interface LocalEntry<R = SyncedRecord, C = object, V = unknown> extends EntryState<R, C, V> {
  /** `base` with the commands of `queue` applied. It is never stored. */
  record: R;
  /** `record` is waiting to be uploaded. */
  isUnsent: boolean;
}

export const UNPUBLISHED: Publication = { published: false, slug: null, showNames: false };

// Metadata is what an entry holds besides its state. Each schema's defaults describe a new record.

export const noMetadataSchema: z.ZodType<object> = z.object({});

export const tournamentMetadataSchema = z.object({
  publication: publicationSchema.default(UNPUBLISHED),
});

export const matchMetadataSchema = tournamentMetadataSchema.extend({
  summary: matchEntrySchema.shape.summary.default(null),
  /** The log may be ahead of `summary` or hold unsent events, so launch reads it. */
  open: z.boolean().default(false),
  /** The server holds events that this device is to fetch. */
  behind: z.boolean().default(false),
});

export type MatchMetadata = z.infer<typeof matchMetadataSchema>;
export type StoredMatch = LocalEntry<MatchRecord, MatchCommand, 'invalid'> & MatchMetadata;

export const createSyncedState = <R>(base: R, version: number): EntryState<R, never, never> => ({
  base,
  version,
  isBaseUnsent: false,
  queue: null,
  dropped: [],
  isRejected: false,
});

/** The stored form of `entry`, without derived fields and default values. */
export function packEntry({ record, isUnsent, ...entry }: EntryState & Partial<LocalEntry>) {
  const { base, queue, dropped, isBaseUnsent, isRejected } = entry;
  const packCommand = (item: { command: object }) => ({ ...item, command: packJson(item.command) });
  return {
    ...entry,
    base: packJson(base),
    queue: queue ? { ...queue, commands: queue.commands.map(packCommand) } : undefined,
    dropped: dropped.length > 0 ? dropped.map(packCommand) : undefined,
    isBaseUnsent: isBaseUnsent || undefined,
    isRejected: isRejected || undefined,
  };
}

/** Parses the state in what `packEntry` returned. */
export function createStateSchema<R extends object, C extends object, V>(
  model: RecordModel<R, C, V>,
): z.ZodType<EntryState<R, C, V>> {
  const numberedSchema = z.object({
    number: countSchema,
    command: createPackedSchema(model.commandSchema),
  });
  const queuedSchema = numberedSchema.extend({
    at: instantSchema,
    seenSummaries: z.record(idSchema, matchEntrySchema.shape.summary).optional(),
  });
  const violation = z.union([z.literal('unexpected'), model.violationSchema]);
  return z.object({
    base: createPackedSchema(model.recordSchema),
    version: countSchema,
    isBaseUnsent: z.boolean().default(false),
    queue: z
      .object({ id: idSchema, lastNumber: countSchema, commands: z.array(queuedSchema) })
      .nullable()
      .default(null),
    dropped: z.array(numberedSchema.extend({ violation })).default([]),
    isRejected: z.boolean().default(false),
  });
}
