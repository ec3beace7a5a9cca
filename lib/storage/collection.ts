import { dequal } from 'dequal';
import * as z from 'zod';
import type { RecordModel } from '@/core/commands/model';
import { removeCommandsUpTo } from '@/core/commands/queue';
import { ok, type Result } from '@/core/result';
import type { SyncedRecord } from '@/core/schemas/syncedRecord';
import { AppError, hasErrorCode } from '@/lib/errors';
import {
  createStateSchema,
  createSyncedState,
  packEntry,
  type EntryState,
  type LocalEntry,
} from './entries';
import { createEntryReducer, type ReducerDependencies } from './entryReducer';
import { migrateEntries, type Format1Migration } from './format1';
import type { VersionedStorage } from './versionedStorage';

export interface CollectionDependencies extends ReducerDependencies {
  storage: VersionedStorage;
  keyPrefix: string;
  onChange: () => void;
  /** Must resolve before a record of the server's is held in memory only. */
  beforeEviction: () => Promise<void>;
}

interface CollectionDefinition<R, C, V, M> {
  model: RecordModel<R, C, V>;
  metadataSchema: z.ZodType<M>;
  migration?: Format1Migration<R, C>;
}

interface ServerEntry<R> {
  record: R;
  version: number;
}

/** One owner's records of one kind, a key each. Every local change is written first, then shown. */
export interface RecordCollection<R = SyncedRecord, C = object, V = unknown, M = object> {
  model: RecordModel<R, C, V>;
  entries: ReadonlyMap<string, LocalEntry<R, C, V> & M>;
  /** Those with anything to send or fetch, so that sync need not look at the rest. */
  unsynced: ReadonlyMap<string, LocalEntry<R, C, V> & M>;
  load(keys: string[]): Promise<void>;
  /** The entry of a record made on this device. Nothing is stored. */
  createEntry(record: R): LocalEntry<R, C, V> & M;
  /** Stores a record made on this device. */
  create(record: R): Promise<void>;
  /** Applies and stores all of `commands`, or none. Throws `notFound` for an unknown `id`. */
  dispatch(id: string, commands: readonly C[]): Promise<Result<R, V>>;
  /**
   * The local entry with its commands replayed on the server's record. Nothing is stored.
   * `acknowledgedNumber` is the last command number of an upload that the server has just accepted.
   */
  rebase(serverEntry: ServerEntry<R>, acknowledgedNumber?: number): LocalEntry<R, C, V> & M;
  /** `entry` with its commands replayed against the current summaries. Nothing is stored. */
  replay(entry: LocalEntry<R, C, V> & M): LocalEntry<R, C, V> & M;
  put(entries: (LocalEntry<R, C, V> & M)[]): Promise<void>;
  /**
   * Stores those results of `rebase` and `replay` that changed, and returns how many did. If storage
   * is full they are held in memory, since the next launch can fetch them again.
   */
  putReplayed(entries: (LocalEntry<R, C, V> & M)[]): Promise<number>;
  /** Replaces some fields of an entry, if it is still here. */
  patch(
    id: string,
    fields: Partial<M> | Partial<Omit<LocalEntry<R, C, V>, 'base' | 'record'>>,
  ): Promise<void>;
  /** Changes only what is shown, for what launch can work out again. */
  show(entry: LocalEntry<R, C, V> & M): void;
  remove(id: string): Promise<void>;
  /** The stored entries that the server could send again whole. */
  listEvictable(): (LocalEntry<R, C, V> & M)[];
  /** Frees the storage of these entries. They stay in memory. */
  evict(ids: string[]): Promise<void>;
}

function isLocalBaseNewer(local: EntryState, { record, version }: ServerEntry<SyncedRecord>) {
  // Version 0 is the redacted copy that a pass gets of another court's match.
  if (version === 0) return true;
  // A restored database has a lower version, or has given the same number to an older record.
  if (version !== local.version) return version < local.version;
  return local.isBaseUnsent && !dequal(record, local.base);
}

export function createRecordCollection<
  R extends SyncedRecord,
  C extends object,
  V,
  M extends object,
>(
  { model, metadataSchema, migration }: CollectionDefinition<R, C, V, M>,
  dependencies: CollectionDependencies,
): RecordCollection<R, C, V, M> {
  type Entry = LocalEntry<R, C, V> & M;

  const { storage, keyPrefix, onChange, beforeEviction } = dependencies;
  const reducer = createEntryReducer(model, dependencies);
  const storedSchema = z.intersection(createStateSchema(model), metadataSchema);
  const defaultMetadata = metadataSchema.parse({});
  const entries = new Map<string, Entry>();
  const unsynced = new Map<string, Entry>();
  const evictedIds = new Set<string>();

  const getKey = (id: string) => `${keyPrefix}/${id}`;

  function show(shown: Entry[]) {
    for (const entry of shown) {
      const { id } = entry.base;
      entries.set(id, entry);
      if (entry.isUnsent || ('behind' in entry && entry.behind)) unsynced.set(id, entry);
      else unsynced.delete(id);
    }
    onChange();
  }

  /** Stores the copy that preserves the last newly dropped command of `entry`, if it has one. */
  async function saveCopy(entry: Entry) {
    const knownCount = entries.get(entry.base.id)?.dropped.length ?? 0;
    const copy = entry.dropped
      .slice(knownCount)
      .flatMap(({ command }) => model.createCopy?.(command) ?? [])
      .at(-1);
    if (copy && !entries.has(copy.id)) await collection.create(copy);
  }

  const collection: RecordCollection<R, C, V, M> = {
    model,
    entries,
    unsynced,
    show: (entry) => show([entry]),
    createEntry: (record) => ({ ...defaultMetadata, ...reducer.create(record) }),
    create: async (record) => collection.put([collection.createEntry(record)]),
    replay: (entry) => ({ ...entry, ...reducer.replay(entry) }),

    async load(keys) {
      const ownKeys = keys.filter((key) => key.startsWith(getKey('')));
      const states: (EntryState<R, C, V> & M)[] = migration
        ? await migrateEntries({
            storage,
            keyPrefix,
            keys,
            storedSchema,
            metadataSchema,
            migration,
          })
        : await storage.readAll(ownKeys, storedSchema);
      entries.clear();
      unsynced.clear();
      evictedIds.clear();
      // A spread would run the lazy replay.
      show(
        states.map((state) =>
          Object.assign(reducer.replayLazily(state), metadataSchema.parse(state)),
        ),
      );
    },

    async dispatch(id, commands) {
      const entry = entries.get(id);
      if (!entry) throw new AppError('notFound');
      if (commands.length === 0) return ok(entry.record);
      const result = reducer.dispatch(entry, commands);
      if (!result.ok) return result;
      await collection.put([{ ...entry, ...result.value }]);
      return ok(result.value.record);
    },

    rebase({ record, version }, acknowledgedNumber) {
      const local = entries.get(record.id);
      if (!local)
        return { ...defaultMetadata, ...reducer.replay(createSyncedState(record, version)) };
      if (acknowledgedNumber === undefined && isLocalBaseNewer(local, { record, version }))
        return local;
      const queue = local.queue && removeCommandsUpTo(local.queue, acknowledgedNumber ?? 0);
      return collection.replay({ ...local, base: record, version, isBaseUnsent: false, queue });
    },

    async put(changed) {
      if (changed.length === 0) return;
      await storage.writeAll(changed.map((entry) => [getKey(entry.base.id), packEntry(entry)]));
      for (const { base } of changed) evictedIds.delete(base.id);
      show(changed);
    },

    async putReplayed(replayed) {
      const changed = replayed.filter((entry) => !dequal(entry, entries.get(entry.base.id)));
      for (const entry of changed) await saveCopy(entry);
      try {
        await collection.put(changed);
      } catch (error) {
        if (!hasErrorCode(error, 'notSaved')) throw error;
        await beforeEviction();
        show(changed);
      }
      return changed.length;
    },

    async patch(id, fields) {
      const entry = entries.get(id);
      if (entry) await collection.put([{ ...entry, ...fields }]);
    },

    async remove(id) {
      if (!entries.has(id)) return;
      await storage.remove([getKey(id)]);
      entries.delete(id);
      unsynced.delete(id);
      onChange();
    },

    listEvictable: () =>
      [...entries.values()].filter(
        (entry) => !entry.isUnsent && entry.dropped.length === 0 && !evictedIds.has(entry.base.id),
      ),

    async evict(ids) {
      await beforeEviction();
      await storage.remove(ids.map(getKey));
      for (const id of ids) evictedIds.add(id);
    },
  };
  return collection;
}
