import type { RecordRef } from '@/core/schemas/sync';
import { getRecordName } from '@/lib/storage/recordName';
import type { OwnerRepository } from '@/lib/storage/repository';
import type { SyncContext } from './context';
import { queueOf } from './events';

interface Backlog {
  /** Unsent events other than `matchStart`: four points offline are 4. */
  pendingEvents: number;
  /** Those of them whose match no working pass covers. They wait for one that does. */
  uncoveredEvents: number;
  /** Unsent teams, tournaments, match records and deletions. */
  pendingRecords: number;
  /** What the server refused as invalid: a record, or some of a match's events. */
  rejected: (RecordRef & { name: string })[];
  /** Whether the server lacks anything, including rejected items and `matchStart` events. */
  hasUnsent: boolean;
}

export interface SyncStatus extends Backlog {
  /** `paused`: the server no longer takes the session or the pass. */
  phase: 'synced' | 'syncing' | 'retrying' | 'offline' | 'paused';
  /** What the user must remove before everything can sync. */
  blocker: 'storageFull' | 'quotaExceeded' | 'updateRequired' | null;
  /** Storage is full, so some of the server's records are held in memory only. */
  hasEvicted: boolean;
  /** The pending events have waited too long to count as being on their way. */
  isDelayed: boolean;
  /** The failed attempts of the item that has had the most. */
  attempts: number;
  /** Null until the first sync since launch. */
  lastSyncedAt: string | null;
}

export const listRejected = (repository: OwnerRepository): RecordRef[] => [
  ...repository.unsentRecords({ isRejected: true }),
  ...[...repository.log.entries]
    .filter(([id, log]) => log.rejected.size > 0 && !repository.match.entries.get(id)?.isRejected)
    .map(([id]) => ({ entity: 'match' as const, id })),
];

function getUnsentItems(repository: OwnerRepository) {
  const records = repository.unsentRecords({ isRejected: false });
  const rejected = listRejected(repository);
  const hasUnsent =
    records.length > 0 ||
    rejected.length > 0 ||
    repository.deletions().length > 0 ||
    [...repository.log.entries.values()].some(({ unsent }) => unsent.size > 0);
  return { records, rejected, hasUnsent };
}

export function getBacklog({ repository, covers }: SyncContext): Backlog {
  let [pendingEvents, uncoveredEvents] = [0, 0];
  for (const [id, log] of repository.log.entries) {
    const { pending } = queueOf(log);
    pendingEvents += pending;
    if (pending > 0 && !covers({ entity: 'match', id })) uncoveredEvents += pending;
  }
  const { records, rejected, hasUnsent } = getUnsentItems(repository);
  return {
    pendingEvents,
    uncoveredEvents,
    pendingRecords: records.filter(covers).length + repository.deletions().length,
    rejected: rejected.map((ref) => ({ ...ref, name: getRecordName(repository, ref) })),
    hasUnsent,
  };
}

/** Whether the server has every record, event and deletion of `repository`. */
export const isAllSent = (repository: OwnerRepository) => !getUnsentItems(repository).hasUnsent;
