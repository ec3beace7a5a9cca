import * as z from 'zod';
import { cursorSchema } from '@/core/schemas/sync';
import type { VersionedStorage } from './versionedStorage';
import { deletionsSchema, type RecordRef } from './entries';
import { toResult } from '@/lib/errors';

const MAX_DELETIONS = 1000;

const receiptsSchema = z.array(cursorSchema);

/**
 * What the server has acknowledged to one owner, for detecting and repairing a database restore.
 * A failed write keeps the value in memory, so that full storage does not block uploads.
 */
export function createAcknowledgements(storage: VersionedStorage, keyPrefix: string) {
  const receiptsKey = `${keyPrefix}/receipts`;
  const deletionsKey = `${keyPrefix}/deleted`;
  let receipts: number[] = [];
  let deletions: RecordRef[] = [];

  async function saveReceipts(next: number[]) {
    receipts = next;
    await toResult(storage.write(receiptsKey, receipts));
  }

  return {
    /** The change numbers of acknowledged writes that no pull has verified yet. */
    getReceipts: (): readonly number[] => receipts,
    /** The last `MAX_DELETIONS` deletions made on this device. */
    getDeletions: (): readonly RecordRef[] => deletions,

    async load() {
      receipts = (await storage.read(receiptsKey, receiptsSchema)) ?? [];
      deletions = (await storage.read(deletionsKey, deletionsSchema)) ?? [];
    },

    addReceipt: (changeNumber: number) => saveReceipts([...receipts, changeNumber]),

    async removeReceipts(changeNumbers: readonly number[]) {
      const removed = new Set(changeNumbers);
      if (removed.size > 0) await saveReceipts(receipts.filter((each) => !removed.has(each)));
    },

    async addDeletion(ref: RecordRef) {
      if (deletions.some(({ entity, id }) => entity === ref.entity && id === ref.id)) return;
      deletions = [...deletions, ref].slice(-MAX_DELETIONS);
      await toResult(storage.write(deletionsKey, deletions));
    },
  };
}
