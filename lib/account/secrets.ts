import type * as z from 'zod';
import { throwNotSaved } from '@/lib/errors';
import { parseJson } from '@/lib/storage/json';
import type { VersionedStorage } from '@/lib/storage/versionedStorage';

export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** In a browser, secrets share their space with cached records, which must not crowd them out. */
export const withEviction = (secrets: SecretStorage, storage: VersionedStorage): SecretStorage => ({
  getItem: (key) => secrets.getItem(key),
  removeItem: (key) => secrets.removeItem(key),
  setItem: (key, value) =>
    storage.runExclusive(() => storage.retryWithEviction(() => secrets.setItem(key, value))),
});

/** One checked value in the keychain. */
export const secretSlot = <T>(storage: SecretStorage, key: string, schema: z.ZodType<T>) => ({
  // A keychain that cannot be read, as after a move to a new phone, means signing in again.
  read: async () => parseJson((await storage.getItem(key).catch(() => null)) ?? '', schema),
  write: (value: T) => storage.setItem(key, JSON.stringify(value)).catch(throwNotSaved),
  clear: () => storage.removeItem(key).catch(throwNotSaved),
});
