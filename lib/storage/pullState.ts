import { dequal } from 'dequal';
import * as z from 'zod';
import { PROTOCOL_VERSION } from '@/core/schemas/protocol';
import { cursorSchema, epochSchema } from '@/core/schemas/sync';
import type { VersionedStorage } from './versionedStorage';

const pullStateSchema = z.object({
  cursor: cursorSchema,
  epoch: epochSchema,
  /** The protocol version of the last pull that reached the end of the changes. */
  protocol: z.int(),
  /** The ids of the server's records that this release could not parse. */
  skippedIds: z.array(z.string()),
});

type PullState = z.infer<typeof pullStateSchema>;

const INITIAL_STATE: PullState = { cursor: 0, epoch: 0, protocol: 0, skippedIds: [] };

const format1Schema = cursorSchema.transform(() => INITIAL_STATE);

/** How far one owner has read the server's changes. */
export function createPullState(storage: VersionedStorage, key: string) {
  let current = INITIAL_STATE;
  let stored = INITIAL_STATE;
  let isIncomplete = false;

  async function write(state: PullState) {
    const next = isIncomplete ? { ...state, cursor: 0 } : state;
    if (!dequal(next, stored)) await storage.write(key, next);
    stored = next;
  }

  async function save(changes: Partial<PullState>) {
    await write({ ...current, ...changes });
    current = { ...current, ...changes };
  }

  return {
    get: () => current,
    save,
    isIncomplete: () => isIncomplete,
    resetCursor: () => save({ cursor: 0 }),

    /** An older release may have stored its records without the fields that it did not know. */
    isOutdated: () => current.protocol !== PROTOCOL_VERSION,

    async load() {
      stored = (await storage.read(key, pullStateSchema, format1Schema)) ?? INITIAL_STATE;
      current = stored.protocol === PROTOCOL_VERSION ? stored : { ...stored, cursor: 0 };
      isIncomplete = false;
    },

    /** Saves a write after a page that changed nothing, which the next launch can read again. */
    advanceInMemory(cursor: number) {
      current = { ...current, cursor };
    },

    /** Storage lacks some pulled records, so the next launch must pull from cursor 0. */
    async markIncomplete() {
      if (stored.cursor > 0) await storage.writeWithoutEviction(key, { ...stored, cursor: 0 });
      stored = { ...stored, cursor: 0 };
      isIncomplete = true;
    },
  };
}
