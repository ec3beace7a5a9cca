import * as z from 'zod';
import type { Disk } from './disk';
import { NEW_ENTRY, type Stored } from './entries';
import { checked } from './json';

const EDITS_REMEMBERED = 20;

/** One owner's records of one kind, a key each. Every change is written first, then shown. */
export interface Shelf<E extends Stored> {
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

export function createShelf<E extends Stored>(
  disk: Disk,
  folder: string,
  schema: z.ZodType<E>,
  onChange: () => void,
): Shelf<E> {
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

  const shelf: Shelf<E> = {
    entries,
    unsynced,
    show: (entry) => show([entry]),
    readBase: (entry) => disk.read(baseKeyOf(entry), z.unknown().nonoptional()),
    writeBase: (entry) => disk.write(baseKeyOf(entry), entry.record),

    entryWith: (fields) =>
      checked({ ...NEW_ENTRY, ...entries.get(fields.record.id), ...fields }, schema),

    async load(keys) {
      const ownKeys = keys.filter((key) => key.startsWith(keyOf('')));
      const loaded = await disk.readAll(ownKeys, schema);
      entries.clear();
      unsynced.clear();
      show(loaded);
    },

    async save(record) {
      const before = entries.get(record.id);
      const edits = [...(before?.edits ?? []), record.updatedAt].slice(-EDITS_REMEMBERED);
      const entry = shelf.entryWith({ record, edits, setAside: false });
      if (before?.edits.length === 0) await shelf.writeBase(before);
      await shelf.put([entry]);
    },

    async put(changed) {
      if (changed.length === 0) return;
      const spentBases = changed.flatMap((entry) =>
        baseKeysOf(entries.get(entry.record.id)).filter((key) => !baseKeysOf(entry).includes(key)),
      );
      await disk.writeAll(changed.map((entry) => [keyOf(entry.record.id), entry]));
      show(changed);
      await disk.remove(spentBases);
    },

    async patch(id, fields) {
      const entry = entries.get(id);
      if (entry) await shelf.put([{ ...entry, ...fields }]);
    },

    async remove(id) {
      if (!entries.has(id)) return;
      await disk.remove([keyOf(id), ...baseKeysOf(entries.get(id))]);
      entries.delete(id);
      unsynced.delete(id);
      onChange();
    },
  };
  return shelf;
}
