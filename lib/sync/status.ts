import { pairingText } from '@/lib/i18n/text';
import type { RecordRef } from '@/lib/storage/entries';
import type { Library } from '@/lib/storage/library';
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

function nameOf(library: Library, { entity, id }: RecordRef) {
  if (entity !== 'match') return library[entity].entries.get(id)?.record.name ?? '';
  const teams = library.match.entries.get(id)?.summary?.teams ?? [];
  return pairingText(teams);
}

export const listSetAside = (library: Library): RecordRef[] => [
  ...library.unsentRecords({ setAside: true }),
  ...[...library.log.entries]
    .filter(([id, log]) => log.setAside.size > 0 && !library.match.entries.get(id)?.setAside)
    .map(([id]) => ({ entity: 'match' as const, id })),
];

function getUnsentItems(library: Library) {
  const records = library.unsentRecords({ setAside: false });
  const setAside = listSetAside(library);
  const hasUnsent =
    records.length > 0 ||
    setAside.length > 0 ||
    library.deletions().length > 0 ||
    [...library.log.entries.values()].some(({ unsent }) => unsent.size > 0);
  return { records, setAside, hasUnsent };
}

export function getBacklog({ library, covers }: SyncContext): Backlog {
  let [pendingEvents, uncoveredEvents] = [0, 0];
  for (const [id, log] of library.log.entries) {
    const { pending } = queueOf(log);
    pendingEvents += pending;
    if (pending > 0 && !covers({ entity: 'match', id })) uncoveredEvents += pending;
  }
  const { records, setAside, hasUnsent } = getUnsentItems(library);
  return {
    pendingEvents,
    uncoveredEvents,
    pendingRecords: records.filter(covers).length + library.deletions().length,
    setAside: setAside.map((ref) => ({ ...ref, name: nameOf(library, ref) })),
    hasUnsent,
  };
}

/** Whether the server has every record, event and deletion of `library`. */
export const isAllSent = (library: Library) => !getUnsentItems(library).hasUnsent;
