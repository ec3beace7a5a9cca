import type { RecordRef, Stored } from '@/lib/storage/entries';
import type { OwnerRepository } from '@/lib/storage/repository';
import { hasErrorCode } from '@/lib/errors';
import type { RecordCollection } from '@/lib/storage/collection';
import { pullChanges } from './changes';
import type { SyncContext } from './context';
import { acceptDeletion } from './deletions';
import { canAppend, fetchLog, queueOf, sendEvents } from './events';
import { sendRecord } from './records';
import { requeueRecord } from './requeue';
import { listSetAside } from './status';

/** The queue is read off the marks stored with each record and event, so the two cannot disagree. */
export interface QueueItem {
  id: string;
  run: () => Promise<void>;
}

function item(context: SyncContext, op: string, ref: RecordRef, work: () => Promise<void>) {
  const run = () =>
    work().catch(async (error: unknown) => {
      const { runExclusive } = context.repository;
      if (hasErrorCode(error, 'deleted')) return runExclusive(() => acceptDeletion(context, ref));
      if (hasErrorCode(error, 'notFound')) await runExclusive(() => requeueRecord(context, ref));
      throw error;
    });
  return { id: `${op} ${ref.entity} ${ref.id}`, run };
}

async function upsert(context: SyncContext, { entity, id }: RecordRef) {
  const collection: RecordCollection<Stored> = context.repository[entity];
  const sent = collection.entries.get(id)?.record;
  try {
    await sendRecord(context, entity, id);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid', 'tooLarge')) throw error;
    await context.repository.runExclusive(() =>
      collection.patch(id, { setAside: collection.entries.get(id)?.record === sent }),
    );
  }
}

async function sendDeletion(context: SyncContext, ref: RecordRef) {
  const { repository, api } = context;
  try {
    await api.remove(ref.entity, ref.id);
    await repository.runExclusive(() => repository.acknowledgements.addDeletion(ref));
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    // The server keeps the record, so a pull from cursor 0 downloads it again.
    await repository.runExclusive(repository.resetCursor);
  }
  await repository.runExclusive(() => repository.forgetDeletion(ref));
  if (repository.cursor() === 0) await pullChanges(context);
}

/** What waits to go up. `isOnItsWay` names the events that the socket is carrying. */
export function uploads(context: SyncContext, isOnItsWay: (id: string) => boolean): QueueItem[] {
  const { repository, covers } = context;
  const unsent = repository.unsentRecords({ setAside: false }).filter(covers);
  const records = unsent.map((ref) => item(context, 'upsert', ref, () => upsert(context, ref)));
  const logs = [...repository.log.entries].flatMap(([id, log]) => {
    const { events } = queueOf(log);
    if (events.every((event) => isOnItsWay(event.id)) || !canAppend(context, id)) return [];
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
export async function requeueSetAside(repository: OwnerRepository) {
  for (const { entity, id } of listSetAside(repository)) {
    await repository[entity].patch(id, { setAside: false });
    const log = repository.log.entries.get(id);
    if (log) await repository.log.write({ ...log, setAside: new Set() });
  }
}
