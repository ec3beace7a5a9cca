import type { ResultFields } from '@/core/log/resultFields';
import type { MatchLog } from '@/core/schemas/event';
import type { MatchEntry } from '@/core/schemas/sync';

/** A match's latest result outside a conflict, and who sent the events that led to it. */
export interface ReportedResult {
  /** By `getTargetKey`. Null for the owner's account. */
  passTarget: string | null;
  result: ResultFields;
}

export interface StoredMatch extends MatchEntry {
  ownerId: string;
  /** Of two copies of one match, the newer has the higher number. */
  change: number;
  log: MatchLog;
  /** When its latest events arrived, by the server's clock. */
  storedAt: string | null;
  /** By `measureEvents`. */
  size: number;
  reportedResult: ReportedResult | null;
}
