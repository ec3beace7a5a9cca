import type { RecordRef } from '@/core/schemas/sync';
import type { CallerApi } from '@/lib/api/syncApi';
import type { OwnerRepository } from '@/lib/storage/repository';

/** What each step of sync works with. */
export interface SyncContext {
  repository: OwnerRepository;
  api: CallerApi;
  now: () => number;
  /** Whether the caller may write this record. A pass covers only some matches. */
  covers: (ref: RecordRef) => boolean;
  /** Where unsent events go when their match is deleted elsewhere. */
  keeper: () => OwnerRepository;
  onAccountDeleted: () => void;
  /** Runs in the same turn as each page of the server's changes. */
  afterChanges: () => Promise<void>;
}
