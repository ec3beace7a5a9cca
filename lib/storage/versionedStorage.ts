import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import * as z from 'zod';
import { parseJson } from './json';
import { AppError } from '@/lib/errors';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

const FORMAT = 1;
/** Android takes a value of over 2 MB, and then cannot read it back. */
const MAX_VALUE_LENGTH = 1_900_000;
const ASIDE = 'aside/';

/** The `<key>` of `aside/<index>/<key>`. */
const getOriginalKey = (asideKey: string) => asideKey.split('/').slice(2).join('/');

const envelopeSchema = z.object({ format: z.literal(FORMAT), data: z.unknown() });

/** Versioned, checked values under their keys. `onUnreadable` gets the keys that are set aside. */
export function createVersionedStorage(
  storage: KeyValueStorage,
  onUnreadable: (keys: string[]) => void,
) {
  /** An unreadable value stays where it is, for a later release, until its key is needed. */
  const unreadable = new Map<string, string>();
  let movedAside: string[] = [];
  let isClosed = false;
  let makeRoom: (() => Promise<boolean | undefined>) | undefined;

  const report = () => onUnreadable([...movedAside, ...unreadable.keys()]);

  /** Copies the unreadable values of `keys` under `ASIDE`, before they are overwritten or removed. */
  async function preserveUnreadable(keys: string[]) {
    if (isClosed) throw new AppError('notSaved');
    for (const key of keys) {
      const text = unreadable.get(key);
      if (text === undefined) continue;
      const copyIndex = movedAside.filter((other) => getOriginalKey(other) === key).length;
      const asideKey = `${ASIDE}${copyIndex}/${key}`;
      await storage.multiSet([[asideKey, text]]);
      movedAside.push(asideKey);
      unreadable.delete(key);
    }
  }

  async function readAll<T>(keys: string[], schema: z.ZodType<T>): Promise<T[]> {
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    return pairs.flatMap(([key, text]) => {
      if (text === null) return [];
      const value = schema.safeParse(parseJson(text, envelopeSchema)?.data);
      if (value.success) return [value.data];
      unreadable.set(key, text);
      report();
      return [];
    });
  }

  async function writeAll(values: [key: string, data: unknown][]) {
    if (values.length === 0) return;
    await preserveUnreadable(values.map(([key]) => key));
    const pairs = values.map(
      ([key, data]) => [key, JSON.stringify({ format: FORMAT, data })] as const,
    );
    if (pairs.some(([, text]) => text.length > MAX_VALUE_LENGTH)) throw new AppError('notSaved');
    await storage.multiSet(pairs).catch(async (error: unknown) => {
      if (!(await makeRoom?.())) throw error;
      await storage.multiSet(pairs);
    });
  }

  const queue = pLimit(1);

  return {
    /** The one write queue. Whatever reads, decides and writes does all three in one turn. */
    runExclusive: <T>(work: () => Promise<T>) => queue(work),
    readAll,
    writeAll,
    read: async <T>(key: string, schema: z.ZodType<T>) => (await readAll([key], schema))[0],
    write: (key: string, data: unknown) => writeAll([[key, data]]),
    isDamagedUnder: (prefix: string) =>
      [...unreadable.keys()].some((key) => key.startsWith(prefix)),

    async remove(keys: string[]) {
      if (keys.length === 0) return;
      await preserveUnreadable(keys);
      await storage.multiRemove(keys);
    },

    async keysUnder(prefix: string) {
      const keys = await storage.getAllKeys();
      movedAside = keys.filter((key) => key.startsWith(ASIDE));
      report();
      return keys.filter((key) => key.startsWith(prefix));
    },

    /** Removes the unreadable values whose original key starts with `prefix`. */
    async discardUnreadable(prefix = '') {
      const asideKeys = movedAside.filter((key) => getOriginalKey(key).startsWith(prefix));
      const unreadableKeys = [...unreadable.keys()].filter((key) => key.startsWith(prefix));
      const keys = [...asideKeys, ...unreadableKeys];
      if (keys.length > 0) await storage.multiRemove(keys);
      movedAside = movedAside.filter((key) => !asideKeys.includes(key));
      for (const key of unreadableKeys) unreadable.delete(key);
      report();
    },

    /** A failed write is tried once more if this frees any space. */
    whenFull(free: typeof makeRoom) {
      makeRoom = free;
    },

    /** Refuses every later write. */
    close() {
      isClosed = true;
    },
  };
}

export type VersionedStorage = ReturnType<typeof createVersionedStorage>;
