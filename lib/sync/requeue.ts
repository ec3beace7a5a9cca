import type { RecordRef, Stored } from '@/lib/storage/entries';
import type { RecordCollection } from '@/lib/storage/collection';
import type { SyncContext } from './context';

/**
 * Marks a record and its events as unsent. The record keeps its version, which is sent as
 * `baseVersion`, so the highest version wins. A match with no local log is dropped instead.
 */
export async function requeueRecord({ repository }: SyncContext, ref: RecordRef) {
  const collection: RecordCollection<Stored> = repository[ref.entity];
  const entry = collection.entries.get(ref.id);
  if (!entry) return;
  if (ref.entity === 'match') {
    const log = await repository.log.read(ref.id);
    if (!log) return repository.drop(ref);
    await repository.log.write({
      ...log,
      cursor: 0,
      unsent: new Set(log.events.map(({ id }) => id)),
    });
  }
  if (entry.edits.length === 0) await collection.save(entry.record);
}

/** Queues every record, event and deletion again, for a database restored from a backup. */
export async function requeueRepository(context: SyncContext) {
  const { repository, covers } = context;
  const { acknowledgements } = repository;
  // A pass's logs from other courts stay queued until a pass covers them again.
  const refs = repository.records().filter((ref) => covers(ref) || repository.log.has(ref.id));
  for (const ref of refs) await requeueRecord(context, ref);
  await repository.queueDeletions(
    acknowledgements.getDeletions().filter(({ entity, id }) => !repository[entity].entries.has(id)),
  );
  // Cleared last, so that the restore is detected again after a crash.
  await repository.saveCursor(0);
  await acknowledgements.removeReceipts(acknowledgements.getReceipts());
}
