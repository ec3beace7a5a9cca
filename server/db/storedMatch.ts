import type { MatchLog } from '@/core/schemas/event';
import type { MatchEntry } from '@/core/schemas/sync';

export interface StoredMatch extends MatchEntry {
  ownerId: string;
  /** Of two copies of one match, the newer has the higher number. */
  change: number;
  log: MatchLog;
  /** When its latest events arrived, by the server's clock. */
  storedAt: string | null;
  /** By `measureEvents`. */
  size: number;
}
