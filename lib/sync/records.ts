import { dequal } from 'dequal';
import type { Entity } from '@/core/schemas/sync';
import { stamped, type Stored } from '@/lib/storage/entries';
import type { RecordCollection } from '@/lib/storage/collection';
import type { SyncContext } from './context';
import { mergeEdits } from './merge';

/**
 * Returns the local entry updated to the server's `record` and `version`, with unsent edits merged
 * in. `acknowledged` is the local record that the server has just accepted, if any.
 */
export async function reconcileEntry<E extends Stored>(
  context: SyncContext,
  collection: RecordCollection<E>,
  { record, version }: Pick<Stored, 'record' | 'version'>,
  acknowledged?: Stored['record'],
): Promise<E> {
  const mine = collection.entries.get(record.id);
  const createSyncedEntry = () =>
    collection.entryWith({ record, version, edits: [], setAside: false });
  if (!mine || mine.record === acknowledged) return createSyncedEntry();
  // Version 0 is the redacted copy that a pass gets of another court's match.
  if (version === 0) return mine;
  // A lower version comes from a restored database, to which the newer record will be sent again.
  if (version < mine.version) return mine;
  if (mine.edits.length === 0) return createSyncedEntry();
  if (version === mine.version) return mine;

  const base = await collection.readBase(mine);
  // A record that equals its base was only requeued, and has no edits to merge.
  if (dequal(mine.record, record) || dequal(mine.record, base)) return createSyncedEntry();

  await collection.writeBase({ record, version });
  // The server's copy is an earlier local edit, perhaps one whose reply was lost.
  if (mine.edits.includes(record.updatedAt)) return { ...mine, version };

  const fields = mergeEdits(base, mine.record, record, mine.record.updatedAt > record.updatedAt);
  const merged = stamped(Object.assign({ id: record.id }, fields), context);
  return collection.entryWith({ record: merged, version, edits: [merged.updatedAt] });
}

/** After a stale version the merged record is still unsent, so the queue sends it again. */
export async function sendRecord(context: SyncContext, entity: Entity, id: string) {
  const { repository, api } = context;
  const collection: RecordCollection<Stored> = repository[entity];
  const sent = collection.entries.get(id);
  if (!sent) return;
  const reply = await api.put(entity, sent.record, sent.version);
  const acknowledged = reply.accepted ? sent.record : undefined;
  await repository.runExclusive(async () => {
    if (!collection.entries.has(id)) return;
    if (reply.accepted) await repository.acknowledgements.addReceipt(reply.change);
    await collection.put([await reconcileEntry(context, collection, reply.entry, acknowledged)]);
  });
}
