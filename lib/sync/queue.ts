import type { RecordRef, Stored } from '@/lib/storage/entries';
import type { Library } from '@/lib/storage/library';
import { hasProblem } from '@/lib/storage/outcome';
import type { Shelf } from '@/lib/storage/shelf';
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
      const { inTurn } = context.library;
      if (hasProblem(error, 'deleted')) return inTurn(() => acceptDeletion(context, ref));
      if (hasProblem(error, 'notFound')) await inTurn(() => requeueRecord(context, ref));
      throw error;
    });
  return { id: `${op} ${ref.entity} ${ref.id}`, run };
}

async function upsert(context: SyncContext, { entity, id }: RecordRef) {
  const shelf: Shelf<Stored> = context.library[entity];
  const sent = shelf.entries.get(id)?.record;
  try {
    await sendRecord(context, entity, id);
  } catch (error) {
    if (!hasProblem(error, 'invalid', 'tooLarge')) throw error;
    await context.library.inTurn(() =>
      shelf.patch(id, { setAside: shelf.entries.get(id)?.record === sent }),
    );
  }
}

async function sendDeletion(context: SyncContext, ref: RecordRef) {
  const { library, api } = context;
  try {
    await api.remove(ref.entity, ref.id);
    await library.inTurn(() => library.acknowledgements.addDeletion(ref));
  } catch (error) {
    if (!hasProblem(error, 'forbidden')) throw error;
    // The server keeps the record, so a pull from cursor 0 downloads it again.
    await library.inTurn(library.resetCursor);
  }
  await library.inTurn(() => library.forgetDeletion(ref));
  if (library.cursor() === 0) await pullChanges(context);
}

/** What waits to go up. `isOnItsWay` names the events that the socket is carrying. */
export function uploads(context: SyncContext, isOnItsWay: (id: string) => boolean): QueueItem[] {
  const { library, covers } = context;
  const unsent = library.unsentRecords({ setAside: false }).filter(covers);
  const records = unsent.map((ref) => item(context, 'upsert', ref, () => upsert(context, ref)));
  const logs = [...library.log.entries].flatMap(([id, log]) => {
    const { events } = queueOf(log);
    if (events.every((event) => isOnItsWay(event.id)) || !canAppend(context, id)) return [];
    return item(context, 'append', { entity: 'match', id }, () => sendEvents(context, id, events));
  });
  // The server refuses to delete a match while its copy of the tournament still has the fixture.
  const matchesWait = [...unsent, ...library.deletions()].some(
    ({ entity }) => entity === 'tournament',
  );
  const deletions = library
    .deletions()
    .filter(({ entity }) => entity !== 'match' || !matchesWait)
    .map((ref) => item(context, 'delete', ref, () => sendDeletion(context, ref)));
  return [...records, ...logs, ...deletions];
}

export const download = (context: SyncContext, id: string): QueueItem =>
  item(context, 'download', { entity: 'match', id }, () => fetchLog(context, id));

export const downloads = (context: SyncContext): QueueItem[] =>
  [...context.library.match.unsynced]
    .filter(([id, { behind }]) => behind && context.covers({ entity: 'match', id }))
    .map(([id]) => download(context, id));

/** Queues the records and events that the server rejected as invalid for another attempt. */
export async function requeueSetAside(library: Library) {
  for (const { entity, id } of listSetAside(library)) {
    await library[entity].patch(id, { setAside: false });
    const log = library.log.entries.get(id);
    if (log) await library.log.write({ ...log, setAside: new Set() });
  }
}
