import { isDraft } from '@/core/match/matchStatus';
import type { RecordRef } from '@/core/schemas/sync';
import type { SyncContext } from './context';

/**
 * Marks a record and its events as unsent. The record keeps its version, which is sent as
 * `baseVersion`, so the highest version wins. A played match with no local log or edit is dropped.
 */
export async function requeueRecord({ repository }: SyncContext, ref: RecordRef) {
  const match = ref.entity === 'match' ? repository.match.entries.get(ref.id) : undefined;
  const log = match && (await repository.log.read(ref.id));
  if (log) {
    const unsent = new Set(log.events.map(({ id }) => id));
    await repository.log.write({ ...log, cursor: 0, unsent });
  } else if (match && !match.isUnsent && !isDraft(match)) {
    return repository.drop(ref);
  }
  await repository.getCollection(ref.entity).patch(ref.id, { isBaseUnsent: true, isUnsent: true });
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
