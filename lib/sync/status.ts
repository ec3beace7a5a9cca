import { pairingText } from '@/lib/i18n/text';
import type { RecordRef } from '@/lib/storage/entries';
import type { OwnerRepository } from '@/lib/storage/repository';
import type { SyncContext } from './context';
import { queueOf } from './events';

interface Backlog {
  /** Unsent events other than `matchStart`: four points offline are 4. */
  pendingEvents: number;
  /** Those of them whose fixture is not on the pass's court. They wait for a pass that covers it. */
  uncoveredEvents: number;
  /** Unsent teams, tournaments, match records and deletions. */
  pendingRecords: number;
  /** What the server refused as invalid: a record, or some of a match's events. */
  setAside: (RecordRef & { name: string })[];
  /** Whether the server lacks anything, including set-aside items and `matchStart` events. */
  hasUnsent: boolean;
}

export interface SyncStatus extends Backlog {
  /** `paused`: the server no longer takes the session or the pass. */
  phase: 'synced' | 'syncing' | 'retrying' | 'offline' | 'paused';
  /** The failed attempts of the item that has had the most. */
  attempts: number;
  /** Null until the first sync since launch. */
  lastSyncedAt: string | null;
}

function nameOf(repository: OwnerRepository, { entity, id }: RecordRef) {
  if (entity !== 'match') return repository[entity].entries.get(id)?.record.name ?? '';
  const teams = repository.match.entries.get(id)?.summary?.teams ?? [];
  return pairingText(teams);
}

export const listSetAside = (repository: OwnerRepository): RecordRef[] => [
  ...repository.unsentRecords({ setAside: true }),
  ...[...repository.log.entries]
    .filter(([id, log]) => log.setAside.size > 0 && !repository.match.entries.get(id)?.setAside)
    .map(([id]) => ({ entity: 'match' as const, id })),
];

function getUnsentItems(repository: OwnerRepository) {
  const records = repository.unsentRecords({ setAside: false });
  const setAside = listSetAside(repository);
  const hasUnsent =
    records.length > 0 ||
    setAside.length > 0 ||
    repository.deletions().length > 0 ||
    [...repository.log.entries.values()].some(({ unsent }) => unsent.size > 0);
  return { records, setAside, hasUnsent };
}

export function getBacklog({ repository, covers }: SyncContext): Backlog {
  let [pendingEvents, uncoveredEvents] = [0, 0];
  for (const [id, log] of repository.log.entries) {
    const { pending } = queueOf(log);
    pendingEvents += pending;
    if (pending > 0 && !covers({ entity: 'match', id })) uncoveredEvents += pending;
  }
  const { records, setAside, hasUnsent } = getUnsentItems(repository);
  return {
    pendingEvents,
    uncoveredEvents,
    pendingRecords: records.filter(covers).length + repository.deletions().length,
    setAside: setAside.map((ref) => ({ ...ref, name: nameOf(repository, ref) })),
    hasUnsent,
  };
}

/** Whether the server has every record, event and deletion of `repository`. */
export const isAllSent = (repository: OwnerRepository) => !getUnsentItems(repository).hasUnsent;
