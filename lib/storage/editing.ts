import type { FieldModel } from '@/core/commands/model';
import type { SyncedRecord } from '@/core/schemas/syncedRecord';
import { AppError } from '@/lib/errors';
import type { RecordCollection } from './collection';

/** Dispatches commands that were derived from the stored record, so only a bad value fails them. */
export async function dispatchOrThrow<R, C, V>(
  collection: RecordCollection<R, C, V>,
  id: string,
  commands: readonly C[],
) {
  const result = await collection.dispatch(id, commands);
  if (!result.ok) throw new AppError('invalid', { cause: result.error });
}

/**
 * Creates `edited` if it is new. Otherwise dispatches commands for what it changes of `original`,
 * by default the stored record.
 */
export async function saveEdit<R extends SyncedRecord, C, V>(
  collection: RecordCollection<R, C, V>,
  model: FieldModel<R, C, V>,
  edited: R,
  original?: Partial<R>,
) {
  const stored = collection.entries.get(edited.id)?.record;
  if (!stored) return collection.create(edited);
  await dispatchOrThrow(collection, edited.id, model.listCommands(original ?? stored, edited));
}
