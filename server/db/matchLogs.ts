import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { mergeEvents } from '@/core/log/log';
import { isPlayOnlyChange } from '@/core/log/playOnlyChange';
import { summarize } from '@/core/log/summary';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import type { Caller } from '../auth/callers';
import { updateReportedResult } from '../auth/reportedResult';
import { Failure } from '../failure';
import { MAX_CACHED_LOG_SIZE, MB, measureEvents } from '../memoryBudget';
import { prepareEventInsert, readEvents } from './events';
import { toMatchEntry } from './matches';
import { hasKey, KEY_PLACEHOLDERS, type RecordKey } from './queryHelpers';
import { checkLogLimits, checkLogQuota } from './quotas';
import { matches } from './schema';
import type { StoredMatch } from './storedMatch';
import type { Storage } from './write';

/** Three times the size of a five-set match. */
const LARGE_LOG_SIZE = 0.3 * MB;
const MAX_WAITING_LARGE_LOGS = 4;

export type MatchLogs = ReturnType<typeof createMatchLogs>;

const nameOf = ({ ownerId, id }: RecordKey) => `${ownerId}/${id}`;

const EMPTY_BASE: Pick<StoredMatch, 'change' | 'log' | 'size'> = { change: 0, log: [], size: 0 };

const NO_PAYLOAD = {};

/** Equal events in half the memory: they share the ids and the empty payload that most repeat. */
function compacted(events: readonly MatchEvent[], after: MatchLog): MatchEvent[] {
  const model = after.at(-1) ?? events[0];
  return events.map(({ id, matchId, seq, type, set, team, payload, createdAt, deviceId }) => ({
    id,
    matchId: model?.matchId ?? matchId,
    seq,
    type,
    set,
    team,
    payload: Object.keys(payload).length > 0 ? payload : NO_PAYLOAD,
    createdAt,
    deviceId: deviceId === model?.deviceId ? model.deviceId : deviceId,
  }));
}

/** Matches with their logs. Those in play stay in memory, and every use checks their change number. */
export function createMatchLogs({ db, feed }: Storage) {
  const cache = new LRUCache<string, StoredMatch>({
    max: 5000,
    maxSize: MAX_CACHED_LOG_SIZE,
    sizeCalculation: ({ size }) => size,
  });
  // After a restore, cached logs can hold events that the database lacks.
  feed.follow(({ kind }) => kind === 'reload' && cache.clear());

  const insertEvents = prepareEventInsert(db);
  const selectMatch = db
    .select()
    .from(matches)
    .where(hasKey(matches, KEY_PLACEHOLDERS))
    .prepare('select_match');

  function remember(key: RecordKey, match: StoredMatch | undefined) {
    if (match?.summary?.status === 'live') cache.set(nameOf(key), match);
    else cache.delete(nameOf(key));
    return match;
  }

  /** The last copy that this process saw, which may be out of date. */
  const lastSeen = (key: RecordKey) => cache.get(nameOf(key));

  /** Reads the match, and only those of its events that the cached copy lacks. */
  async function read(key: RecordKey): Promise<StoredMatch | undefined> {
    let base = lastSeen(key) ?? EMPTY_BASE;
    const [row] = await selectMatch.execute({ ...key });
    if (!row) return remember(key, undefined);
    const { ownerId, change, storedAt, summary, reportedResult } = row;
    let added = change === base.change ? [] : await readEvents(db, key, base.change, change);
    // If the match was deleted and created again, the cached events are no longer stored.
    if (base !== EMPTY_BASE && base.log.length + added.length !== summary?.eventCount) {
      base = EMPTY_BASE;
      added = await readEvents(db, key, base.change, change);
    }
    return remember(key, {
      ...toMatchEntry(row),
      ownerId,
      change,
      storedAt,
      reportedResult,
      log: mergeEvents(base.log, compacted(added, base.log)),
      size: base.size + measureEvents(added),
    });
  }

  /** Adds events that `before` lacks. Stores nothing, and gives nothing, if that copy is out of date. */
  async function append(before: StoredMatch, added: readonly MatchEvent[], caller: Caller) {
    const log = mergeEvents(before.log, compacted(added, before.log));
    const size = before.size + measureEvents(added);
    checkLogLimits(caller.kind, log.length, size);
    await checkLogQuota(db, before.ownerId, before.size, size);
    const summary = summarize(log);
    const reportedResult = updateReportedResult(caller, before.reportedResult, summary);
    const derived = { summary, reportedResult, storedAt: new Date().toISOString() };
    const key = { ownerId: before.ownerId, id: before.record.id };
    const notice = {
      kind: 'match',
      ...key,
      tournamentId: before.record.tournamentId,
      isPlayOnly: isPlayOnlyChange(before.summary, summary),
    } as const;
    return feed.announce(
      notice,
      async (payload) => {
        const change = await insertEvents(key, {
          expected: before.change,
          added,
          logSize: size,
          payload,
          ...derived,
        });
        return change ? remember(key, { ...before, ...derived, change, log, size }) : undefined;
      },
      (match) => (match ? { ...notice, appended: { match, events: added } } : null),
    );
  }

  const largeLogQueue = pLimit(1);

  async function readLogSize(key: RecordKey) {
    return lastSeen(key)?.size ?? (await selectMatch.execute({ ...key })).at(0)?.logSize ?? 0;
  }

  /**
   * Runs `work`, which holds the match's log and `addedSize` more in memory. Large logs run one at
   * a time, and past `MAX_WAITING_LARGE_LOGS` the call fails with `unavailable`.
   */
  async function limitMemory<T>(key: RecordKey, addedSize: number, work: () => Promise<T>) {
    const isLarge = addedSize > LARGE_LOG_SIZE || (await readLogSize(key)) > LARGE_LOG_SIZE;
    if (!isLarge) return work();
    if (largeLogQueue.pendingCount >= MAX_WAITING_LARGE_LOGS) {
      throw new Failure('unavailable', 'Too many large logs are in progress. Try again shortly.');
    }
    return largeLogQueue(work);
  }

  return { lastSeen, read, append, limitMemory };
}
