import { isStart, mergeEvents } from '@/core/log/log';
import { summarize } from '@/core/log/summary';
import type { MatchEvent } from '@/core/schemas/event';
import { MAX_EVENTS_PER_PUSH, type PushReply } from '@/core/schemas/sync';
import { hasErrorCode, AppError } from '@/lib/errors';
import { emptyLog, type StoredLog } from '@/lib/storage/packedLog';
import type { SyncContext } from './context';

const queues = new WeakMap<StoredLog, { events: MatchEvent[]; pending: number }>();

/**
 * What a log has in the queue, in seq order, and how much of that the badge counts. It is worked out
 * once, so that a tap does not pay for a day of other matches that wait for a signal.
 */
export function queueOf(log: StoredLog) {
  const known = queues.get(log);
  if (known) return known;
  const events = log.events
    .filter(({ id }) => log.unsent.has(id) && !log.rejected.has(id))
    .sort((a, b) => a.seq - b.seq);
  const queue = { events, pending: events.filter((event) => !isStart(event)).length };
  queues.set(log, queue);
  return queue;
}

/** The server takes a match's events only once it has the record. */
export const canAppend = ({ repository, covers }: SyncContext, matchId: string) =>
  Boolean(repository.match.entries.get(matchId)?.version) &&
  covers({ entity: 'match', id: matchId });

/** The log with the server's events merged in. Those and `storedIds` are no longer unsent. */
function confirmed(log: StoredLog, events: MatchEvent[], storedIds: string[] = []): StoredLog {
  const stored = new Set([...storedIds, ...events.map(({ id }) => id)]);
  const lessStored = (ids: ReadonlySet<string>) =>
    new Set([...ids].filter((id) => !stored.has(id)));
  return {
    ...log,
    events: events.length > 0 ? mergeEvents(log.events, events) : log.events,
    unsent: lessStored(log.unsent),
    rejected: lessStored(log.rejected),
  };
}

const updateLog = (
  { repository }: SyncContext,
  id: string,
  update: (log: StoredLog) => StoredLog,
) =>
  repository.runExclusive(async () => {
    const log = await repository.log.read(id);
    if (log) await repository.log.write(update(log));
  });

export const acknowledgeEvents = (context: SyncContext, reply: PushReply) =>
  updateLog(context, reply.matchId, (log) => confirmed(log, reply.merged ?? [], reply.stored));

/** A refused batch is halved until the event at fault stands alone, and only that is set aside. */
export async function sendEvents(context: SyncContext, matchId: string, queued: MatchEvent[]) {
  const events = queued.slice(0, MAX_EVENTS_PER_PUSH);
  try {
    const reply = await context.api.push({ matchId, events });
    await acknowledgeEvents(context, reply);
    const stored = new Set(reply.matchId === matchId ? reply.stored : []);
    if (events.some(({ id }) => !stored.has(id))) throw new AppError('unreachable');
  } catch (error) {
    if (!hasErrorCode(error, 'invalid', 'tooLarge')) throw error;
    const half = Math.floor(events.length / 2);
    if (half > 0) {
      await sendEvents(context, matchId, events.slice(0, half));
      await sendEvents(context, matchId, events.slice(half));
      return;
    }
    await updateLog(context, matchId, (log) => ({
      ...log,
      rejected: new Set([...log.rejected, ...events.map(({ id }) => id)]),
    }));
  }
}

export async function fetchLog({ repository, api }: SyncContext, id: string) {
  const knownSummary = repository.match.entries.get(id)?.summary;
  const since = (await repository.log.read(id))?.cursor ?? 0;
  const { events, cursor } = await api.download(id, since);
  await repository.runExclusive(async () => {
    const [entry, before] = [repository.match.entries.get(id), await repository.log.read(id)];
    // The match, or the part of its log that these events follow, has gone meanwhile.
    if (!entry || (before?.cursor ?? 0) < since) return;
    const log = confirmed(before ?? emptyLog(entry.record), events);
    await repository.log.write({ ...log, cursor });
    // A summary that came meanwhile may tell of events that this reply lacks.
    if (entry.summary !== knownSummary) return;
    await repository.match.patch(id, { behind: false, summary: summarize(log.events) });
  });
}
