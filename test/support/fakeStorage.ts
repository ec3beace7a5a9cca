import type { SecretStorage } from '@/lib/account/secrets';
import type { KeyValueStorage } from '@/lib/storage/versionedStorage';

/** AsyncStorage and the keychain, in memory. As in a browser, a batch is written key by key. */
export function createFakeStorage(values = new Map<string, string>()) {
  const switches = {
    /** Once this many more keys are written or removed, every write fails: the app has died. */
    writesLeft: Infinity,
    /** In characters. */
    capacity: Infinity,
    /** Each write waits for this. */
    gate: undefined as (() => Promise<unknown>) | undefined,
  };
  const written: string[] = [];
  const read: string[] = [];
  const size = () => [...values.values()].reduce((sum, text) => sum + text.length, 0);

  async function change(key: string, text?: string) {
    await switches.gate?.();
    if (switches.writesLeft-- <= 0) throw new Error('The write failed');
    const growth = (text?.length ?? 0) - (values.get(key)?.length ?? 0);
    if (switches.capacity < Infinity && growth > 0 && size() + growth > switches.capacity) {
      throw new Error('The storage is full');
    }
    written.push(key);
    if (text === undefined) values.delete(key);
    else values.set(key, text);
  }

  const storage: KeyValueStorage & SecretStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: change,
    removeItem: change,
    getAllKeys: async () => [...values.keys()],
    async multiGet(keys) {
      read.push(...keys);
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async multiSet(pairs) {
      for (const [key, text] of pairs) await change(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) await change(key);
    },
  };

  return Object.assign(switches, storage, { values, written, read, size });
}
