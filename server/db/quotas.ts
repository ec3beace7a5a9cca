import { eq, sum } from 'drizzle-orm';
import { MAX_EVENTS_PER_MATCH } from '@/core/schemas/event';
import type { Entity } from '@/core/schemas/sync';
import type { Caller } from '../auth/callers';
import { Failure } from '../failure';
import { MB } from '../memoryBudget';
import type { Queries } from './database';
import { matches, ruleSets, teams, tournaments } from './schema';

export const RECORD_QUOTAS = {
  ruleSet: { table: ruleSets, maxCount: 1000 },
  team: { table: teams, maxCount: 20_000 },
  tournament: { table: tournaments, maxCount: 2000 },
  match: { table: matches, maxCount: 100_000 },
};

export const MAX_ACCOUNT_LOG_MB = 10_000;

/** By the kind of caller that appends. A five-set match has a size of about 0.1 MB. */
const MAX_LOG_MB = { account: 8, pass: 2 };

/** The account's total is summed only when a log grows past a multiple of this size. */
const QUOTA_CHECK_STEP = 64_000;

/** Throws `quotaExceeded` if the account may not have another record of `entity`. */
export async function checkRecordQuota(db: Queries, entity: Entity, ownerId: string) {
  const { table, maxCount } = RECORD_QUOTAS[entity];
  if ((await db.$count(table, eq(table.ownerId, ownerId))) >= maxCount) {
    throw new Failure('quotaExceeded', `An account holds at most ${maxCount} ${entity} records.`);
  }
}

/** Throws `tooLarge` if a caller of `callerKind` may not extend a log to `eventCount` and `size`. */
export function checkLogLimits(callerKind: Caller['kind'], eventCount: number, size: number) {
  const maxMegabytes = MAX_LOG_MB[callerKind];
  if (eventCount > MAX_EVENTS_PER_MATCH || size > maxMegabytes * MB) {
    throw new Failure(
      'tooLarge',
      `A match holds at most ${MAX_EVENTS_PER_MATCH} events and ${maxMegabytes} MB.`,
    );
  }
}

/** Throws `quotaExceeded` if a log's growth from `oldSize` to `newSize` passes the account's quota. */
export async function checkLogQuota(
  db: Queries,
  ownerId: string,
  oldSize: number,
  newSize: number,
) {
  if (Math.floor(oldSize / QUOTA_CHECK_STEP) === Math.floor(newSize / QUOTA_CHECK_STEP)) return;
  const [stored] = await db
    .select({ size: sum(matches.logSize).mapWith(Number) })
    .from(matches)
    .where(eq(matches.ownerId, ownerId));
  if ((stored?.size ?? 0) + newSize - oldSize > MAX_ACCOUNT_LOG_MB * MB) {
    throw new Failure(
      'quotaExceeded',
      `An account holds at most ${MAX_ACCOUNT_LOG_MB} MB of events.`,
    );
  }
}
