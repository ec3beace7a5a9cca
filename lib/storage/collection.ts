import * as z from 'zod';
import type { VersionedStorage } from './versionedStorage';
import { NEW_ENTRY, type Stored } from './entries';
import { checked } from './json';

const EDITS_REMEMBERED = 20;

/** One owner's records of one kind, a key each. Every change is written first, then shown. */
export interface RecordCollection<E extends Stored> {
  entries: ReadonlyMap<string, E>;
  /** Those with anything to send or fetch, so that sync need not look at the rest. */
  unsynced: ReadonlyMap<string, E>;
  load(keys: string[]): Promise<void>;
  /** The record's entry with these fields replaced, checked so that it can be read back. */
  entryWith(fields: Pick<Stored, 'record'> & Partial<Stored>): E;
  /** Stores an edit made on this device, with its need to be uploaded. */
  save(record: E['record']): Promise<void>;
  put(entries: E[]): Promise<void>;
  /** Replaces some fields of an entry, if it is still here. */
  patch(id: string, fields: Partial<E>): Promise<void>;
  /** Changes only what is shown, for what launch can work out again. */
  show(entry: E): void;
  remove(id: string): Promise<void>;
  /** The last synced copy of a record that has unsent edits. */
  readBase(entry: Stored): Promise<unknown>;
  writeBase(entry: Pick<Stored, 'record' | 'version'>): Promise<void>;
}

export function createRecordCollection<E extends Stored>(
  storage: VersionedStorage,
  folder: string,
  schema: z.ZodType<E>,
  onChange: () => void,
): RecordCollection<E> {
  const entries = new Map<string, E>();
  const unsynced = new Map<string, E>();

  const keyOf = (id: string) => `${folder}/${id}`;
  // The version is in the key, so no crash can pair an entry with another version's copy.
  const baseKeyOf = ({ record, version }: Pick<Stored, 'record' | 'version'>) =>
    `${folder}.base/${record.id}/${version}`;
  const baseKeysOf = (entry?: E) =>
    entry && entry.version > 0 && entry.edits.length > 0 ? [baseKeyOf(entry)] : [];

  function show(shown: E[]) {
    for (const entry of shown) {
      entries.set(entry.record.id, entry);
      if (entry.edits.length > 0 || entry.behind) unsynced.set(entry.record.id, entry);
      else unsynced.delete(entry.record.id);
    }
    onChange();
  }

  const collection: RecordCollection<E> = {
    entries,
    unsynced,
    show: (entry) => show([entry]),
    readBase: (entry) => storage.read(baseKeyOf(entry), z.unknown().nonoptional()),
    writeBase: (entry) => storage.write(baseKeyOf(entry), entry.record),

    entryWith: (fields) =>
      checked({ ...NEW_ENTRY, ...entries.get(fields.record.id), ...fields }, schema),

    async load(keys) {
      const ownKeys = keys.filter((key) => key.startsWith(keyOf('')));
      const loaded = await storage.readAll(ownKeys, schema);
      entries.clear();
      unsynced.clear();
      show(loaded);
    },

    async save(record) {
      const before = entries.get(record.id);
      const edits = [...(before?.edits ?? []), record.updatedAt].slice(-EDITS_REMEMBERED);
      const entry = collection.entryWith({ record, edits, setAside: false });
      if (before?.edits.length === 0) await collection.writeBase(before);
      await collection.put([entry]);
    },

    async put(changed) {
      if (changed.length === 0) return;
      const spentBases = changed.flatMap((entry) =>
        baseKeysOf(entries.get(entry.record.id)).filter((key) => !baseKeysOf(entry).includes(key)),
      );
      await storage.writeAll(changed.map((entry) => [keyOf(entry.record.id), entry]));
      show(changed);
      await storage.remove(spentBases);
    },

    async patch(id, fields) {
      const entry = entries.get(id);
      if (entry) await collection.put([{ ...entry, ...fields }]);
    },

    async remove(id) {
      if (!entries.has(id)) return;
      await storage.remove([keyOf(id), ...baseKeysOf(entries.get(id))]);
      entries.delete(id);
      unsynced.delete(id);
      onChange();
    },
  };
  return collection;
}
