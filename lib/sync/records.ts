import { dequal } from 'dequal';
import type { Entity } from '@/core/schemas/sync';
import { stamped, type Stored } from '@/lib/storage/entries';
import type { Shelf } from '@/lib/storage/shelf';
import type { SyncContext } from './context';
import { mergeEdits } from './merge';

/** The device's entry once it knows the server's copy. Unsent edits are kept on top of that. */
export async function reconciled<E extends Stored>(
  context: SyncContext,
  shelf: Shelf<E>,
  { record, version }: Pick<Stored, 'record' | 'version'>,
  acknowledged?: Stored['record'],
): Promise<E> {
  const mine = shelf.entries.get(record.id);
  // Version 0 is the blanked copy that a pass gets of another court's match.
  const isNews = version !== 0 && (version !== mine?.version || mine.edits.length === 0);
  if (mine && mine.record !== acknowledged && !isNews) return mine;
  if (!mine?.edits.length || mine.record === acknowledged || dequal(mine.record, record)) {
    return shelf.entryWith({ record, version, edits: [], setAside: false });
  }

  await shelf.writeBase({ record, version });
  // The server's copy is an earlier edit of this device's own, perhaps one whose reply was lost.
  if (mine.edits.includes(record.updatedAt)) return { ...mine, version };

  const base = await shelf.readBase(mine);
  const both = mergeEdits(base, mine.record, record, mine.record.updatedAt > record.updatedAt);
  const merged = stamped(Object.assign({ id: record.id }, both), context);
  return shelf.entryWith({ record: merged, version, edits: [merged.updatedAt] });
}

/** After a stale version the merged record is still unsent, so the queue sends it again. */
export async function sendRecord(context: SyncContext, entity: Entity, id: string) {
  const { library, api } = context;
  const shelf: Shelf<Stored> = library[entity];
  const sent = shelf.entries.get(id);
  if (!sent) return;
  const { accepted, entry } = await api.put(entity, sent.record, sent.version);
  await library.inTurn(async () => {
    if (!shelf.entries.has(id)) return;
    await shelf.put([await reconciled(context, shelf, entry, accepted ? sent.record : undefined)]);
  });
}
