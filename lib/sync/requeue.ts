import type { RecordRef } from '@/core/schemas/sync';
import type { SyncContext } from './context';

/**
 * Marks a record and its events as unsent. The record keeps its version, which is sent as
 * `baseVersion`, so the highest version wins. A match with no local log or edit is dropped instead.
 */
export async function requeueRecord({ repository }: SyncContext, ref: RecordRef) {
  const collection = repository.getCollection(ref.entity);
  const entry = collection.entries.get(ref.id);
  if (!entry) return;
  if (ref.entity === 'match') {
    const log = await repository.log.read(ref.id);
    if (!log) return entry.isUnsent ? undefined : repository.drop(ref);
    await repository.log.write({
      ...log,
      cursor: 0,
      unsent: new Set(log.events.map(({ id }) => id)),
    });
  }
  await collection.patch(ref.id, { isBaseUnsent: true, isUnsent: true });
}

/** Queues every record, event and deletion again, for a database restored from a backup. */
export async function requeueRepository(context: SyncContext) {
  const { repository, covers } = context;
  // A pass's logs from other courts stay queued until a pass covers them again.
  const refs = repository.records().filter((ref) => covers(ref) || repository.log.has(ref.id));
  for (const ref of refs) await requeueRecord(context, ref);
  await repository.queueDeletions(
    repository
      .getAcknowledgedDeletions()
      .filter(({ entity, id }) => !repository[entity].entries.has(id)),
  );
}
