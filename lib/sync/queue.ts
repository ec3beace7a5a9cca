import { collectSeenSummaries } from '@/core/commands/queue';
import type { RecordRef } from '@/core/schemas/sync';
import type { OwnerRepository } from '@/lib/storage/repository';
import { hasErrorCode } from '@/lib/errors';
import { pullChanges } from './changes';
import type { SyncContext } from './context';
import { acceptDeletion } from './deletions';
import { canAppend, fetchLog, queueOf, sendEvents } from './events';
import { sendRecord } from './records';
import { requeueRecord } from './requeue';
import { listRejected } from './status';

/** The queue is read off the marks stored with each record and event, so the two cannot disagree. */
export interface QueueItem {
  id: string;
  run: () => Promise<void>;
}

const getItemId = (op: string, { entity, id }: RecordRef) => `${op} ${entity} ${id}`;

function item(context: SyncContext, op: string, ref: RecordRef, work: () => Promise<void>) {
  const run = () =>
    work().catch(async (error: unknown) => {
      const { runExclusive } = context.repository;
      if (hasErrorCode(error, 'deleted')) return runExclusive(() => acceptDeletion(context, ref));
      if (hasErrorCode(error, 'notFound')) await runExclusive(() => requeueRecord(context, ref));
      throw error;
    });
  return { id: getItemId(op, ref), run };
}

async function upsert(context: SyncContext, { entity, id }: RecordRef) {
  const collection = context.repository.getCollection(entity);
  const getLastNumber = () => collection.entries.get(id)?.queue?.lastNumber;
  const sentNumber = getLastNumber();
  // A base that an older release stored may lack fields, which uploading it would erase.
  if (collection.entries.get(id)?.version && context.repository.pullState.isOutdated()) {
    await pullChanges(context);
  }
  try {
    await sendRecord(context, entity, id);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid', 'tooLarge')) throw error;
    await context.repository.runExclusive(() =>
      collection.patch(id, { isRejected: getLastNumber() === sentNumber }),
    );
  }
}

async function sendDeletion(context: SyncContext, ref: RecordRef) {
  const { repository, api } = context;
  try {
    await api.remove(ref.entity, ref.id);
    await repository.runExclusive(() => repository.addAcknowledgedDeletion(ref));
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    // The server keeps the record, so a pull from cursor 0 downloads it again.
    await repository.runExclusive(repository.pullState.resetCursor);
  }
  await repository.runExclusive(() => repository.forgetDeletion(ref));
  if (repository.pullState.get().cursor === 0) await pullChanges(context);
}

interface UploadProgress {
  /** Whether the socket is carrying this event. */
  isInFlight: (eventId: string) => boolean;
  getAttemptCount: (itemId: string) => number;
}

/** After this many failed uploads, a tournament no longer holds back its matches. */
const MAX_BLOCKING_ATTEMPTS = 3;

/**
 * The matches that were scored here after an unsent command of their tournament. If they arrived
 * first, the server could refuse that command for moving a begun match.
 */
const listBlockedMatchIds = (
  { tournament }: OwnerRepository,
  { getAttemptCount }: UploadProgress,
) =>
  [...tournament.unsynced].flatMap(([id, { queue, isRejected }]) => {
    const attemptCount = getAttemptCount(getItemId('upsert', { entity: 'tournament', id }));
    const isBlocking = queue && !isRejected && attemptCount < MAX_BLOCKING_ATTEMPTS;
    return isBlocking ? Object.keys(collectSeenSummaries(queue.commands)) : [];
  });

/** What waits to go up. */
export function uploads(context: SyncContext, progress: UploadProgress): QueueItem[] {
  const { repository, covers } = context;
  const blockedIds = new Set(listBlockedMatchIds(repository, progress));
  const unsent = repository.unsentRecords({ isRejected: false }).filter(covers);
  const records = unsent
    .filter(({ id }) => !blockedIds.has(id))
    .map((ref) => item(context, 'upsert', ref, () => upsert(context, ref)));
  const logs = [...repository.log.entries].flatMap(([id, log]) => {
    const { events } = queueOf(log);
    const isWaiting = events.some((event) => !progress.isInFlight(event.id));
    if (!isWaiting || blockedIds.has(id) || !canAppend(context, id)) return [];
    return item(context, 'append', { entity: 'match', id }, () => sendEvents(context, id, events));
  });
  // The server refuses to delete a match while its copy of the tournament still has the fixture.
  const matchesWait = [...unsent, ...repository.deletions()].some(
    ({ entity }) => entity === 'tournament',
  );
  const deletions = repository
    .deletions()
    .filter(({ entity }) => entity !== 'match' || !matchesWait)
    .map((ref) => item(context, 'delete', ref, () => sendDeletion(context, ref)));
  return [...records, ...logs, ...deletions];
}

export const download = (context: SyncContext, id: string): QueueItem =>
  item(context, 'download', { entity: 'match', id }, () => fetchLog(context, id));

export const downloads = (context: SyncContext): QueueItem[] =>
  [...context.repository.match.unsynced]
    .filter(([id, { behind }]) => behind && context.covers({ entity: 'match', id }))
    .map(([id]) => download(context, id));

/** Queues the records and events that the server rejected as invalid for another attempt. */
export async function requeueRejected(repository: OwnerRepository) {
  for (const { entity, id } of listRejected(repository)) {
    await repository.getCollection(entity).patch(id, { isRejected: false });
    const log = repository.log.entries.get(id);
    if (log) await repository.log.write({ ...log, rejected: new Set() });
  }
}
