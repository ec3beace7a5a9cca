import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import * as z from 'zod';
import { parseJson } from './json';
import { AppError, throwNotSaved } from '@/lib/errors';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

const FORMAT = 2;
/** Android takes a value of over 2 MB of UTF-8, and then cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_BYTES_PER_CODE_UNIT = 3;
const ASIDE = 'aside/';

/** The `<key>` of `aside/<index>/<key>`. */
const getOriginalKey = (asideKey: string) => asideKey.split('/').slice(2).join('/');

const envelopeSchema = z.object({ format: z.literal([1, FORMAT]), data: z.unknown() });

const isTooLarge = (text: string) =>
  text.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
  new TextEncoder().encode(text).length > MAX_VALUE_BYTES;

function serialize(data: unknown) {
  const text = JSON.stringify({ format: FORMAT, data });
  if (isTooLarge(text)) throw new AppError('notSaved');
  return text;
}

/** Versioned, checked values under their keys. `onUnreadable` gets the keys that are set aside. */
export function createVersionedStorage(
  storage: KeyValueStorage,
  onUnreadable: (keys: string[]) => void,
) {
  /** An unreadable value stays where it is, for a later release, until its key is needed. */
  const unreadable = new Map<string, string>();
  let movedAside: string[] = [];
  let isClosed = false;
  let evict: (() => Promise<boolean>) | undefined;

  const report = () => onUnreadable([...movedAside, ...unreadable.keys()]);

  /** Copies the unreadable values of `keys` under `ASIDE`, before they are overwritten or removed. */
  async function preserveUnreadable(keys: string[]) {
    if (isClosed) throw new AppError('notSaved');
    for (const key of keys) {
      const text = unreadable.get(key);
      if (text === undefined) continue;
      const copyIndex = movedAside.filter((other) => getOriginalKey(other) === key).length;
      const asideKey = `${ASIDE}${copyIndex}/${key}`;
      await storage.multiSet([[asideKey, text]]).catch(throwNotSaved);
      movedAside.push(asideKey);
      unreadable.delete(key);
    }
  }

  /** `format1Schema` migrates a value of format 1, where that format differs. */
  async function readAll<T>(
    keys: string[],
    schema: z.ZodType<T>,
    format1Schema = schema,
  ): Promise<T[]> {
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    return pairs.flatMap(([key, text]) => {
      if (text === null) return [];
      const envelope = parseJson(text, envelopeSchema);
      const value = (envelope?.format === 1 ? format1Schema : schema).safeParse(envelope?.data);
      if (value.success) return [value.data];
      unreadable.set(key, text);
      report();
      return [];
    });
  }

  /** Repeats `write` for as long as it fails and eviction frees some space. */
  async function retryWithEviction(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch (error) {
      if (!(await evict?.())) throwNotSaved(error);
      await retryWithEviction(write);
    }
  }

  async function writeAll(values: [key: string, data: unknown][]) {
    if (values.length === 0) return;
    await preserveUnreadable(values.map(([key]) => key));
    const pairs = values.map(([key, data]) => [key, serialize(data)] as const);
    await retryWithEviction(() => storage.multiSet(pairs));
  }

  const queue = pLimit(1);

  return {
    /** The one write queue. Whatever reads, decides and writes does all three in one turn. */
    runExclusive: <T>(work: () => Promise<T>) => queue(work),
    readAll,
    writeAll,
    retryWithEviction,
    read: async <T>(key: string, schema: z.ZodType<T>, format1Schema = schema) =>
      (await readAll([key], schema, format1Schema))[0],
    write: (key: string, data: unknown) => writeAll([[key, data]]),
    isDamagedUnder: (prefix: string) =>
      [...unreadable.keys()].some((key) => key.startsWith(prefix)),

    /** For a write that eviction itself makes. */
    async writeWithoutEviction(key: string, data: unknown) {
      await preserveUnreadable([key]);
      await storage.multiSet([[key, serialize(data)]]).catch(throwNotSaved);
    },

    async remove(keys: string[]) {
      if (keys.length === 0) return;
      await preserveUnreadable(keys);
      await storage.multiRemove(keys).catch(throwNotSaved);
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
      if (keys.length > 0) await storage.multiRemove(keys).catch(throwNotSaved);
      movedAside = movedAside.filter((key) => !asideKeys.includes(key));
      for (const key of unreadableKeys) unreadable.delete(key);
      report();
    },

    /** `handler` frees some space after a failed write, and returns whether it could. */
    setEvictionHandler(handler: typeof evict) {
      evict = handler;
    },

    /** Refuses every later write. */
    close() {
      isClosed = true;
    },
  };
}

export type VersionedStorage = ReturnType<typeof createVersionedStorage>;
