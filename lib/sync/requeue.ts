import type { RecordRef, Stored } from '@/lib/storage/entries';
import type { Shelf } from '@/lib/storage/shelf';
import type { SyncContext } from './context';

/**
 * Marks a record and its events as unsent. The record keeps its version, which is sent as
 * `baseVersion`, so the highest version wins. A match with no local log is dropped instead.
 */
export async function requeueRecord({ library }: SyncContext, ref: RecordRef) {
  const shelf: Shelf<Stored> = library[ref.entity];
  const entry = shelf.entries.get(ref.id);
  if (!entry) return;
  if (ref.entity === 'match') {
    const log = await library.log.read(ref.id);
    if (!log) return library.drop(ref);
    await library.log.write({ ...log, cursor: 0, unsent: new Set(log.events.map(({ id }) => id)) });
  }
  if (entry.edits.length === 0) await shelf.save(entry.record);
}

/** Queues every record, event and deletion again, for a database restored from a backup. */
export async function requeueLibrary(context: SyncContext) {
  const { library, covers } = context;
  const { acknowledgements } = library;
  // A pass's logs from other courts stay queued until a pass covers them again.
  const refs = library.records().filter((ref) => covers(ref) || library.log.has(ref.id));
  for (const ref of refs) await requeueRecord(context, ref);
  await library.queueDeletions(
    acknowledgements.getDeletions().filter(({ entity, id }) => !library[entity].entries.has(id)),
  );
  // Cleared last, so that the restore is detected again after a crash.
  await library.saveCursor(0);
  await acknowledgements.removeReceipts(acknowledgements.getReceipts());
}
