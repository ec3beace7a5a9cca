import type { RecordRef } from '@/lib/storage/entries';
import type { SyncContext } from './context';

/**
 * Queues a record again, with its events, for a server that has lost it: one restored from a
 * backup. A match whose log is not on the device has nothing to offer, and is left to the server.
 */
export async function resend({ library }: SyncContext, ref: RecordRef) {
  const entry = library[ref.entity].entries.get(ref.id);
  if (!entry) return;
  if (ref.entity === 'match') {
    const log = await library.log.read(ref.id);
    if (!log) return library.drop(ref);
    await library.log.write({ ...log, cursor: 0, unsent: new Set(log.events.map(({ id }) => id)) });
  }
  await library[ref.entity].patch(ref.id, { version: 0, edits: [entry.record.updatedAt] });
}
