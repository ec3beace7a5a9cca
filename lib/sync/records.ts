import type { Entity } from '@/core/schemas/sync';
import { AppError } from '@/lib/errors';
import { receiveMatches } from './changes';
import type { SyncContext } from './context';

const MAX_ATTEMPTS_IN_A_ROW = 3;

/** Uploads a record. After a 409 it replays the commands on the server's record, and uploads again. */
export async function sendRecord(context: SyncContext, entity: Entity, id: string) {
  const { repository, api } = context;
  const collection = repository.getCollection(entity);

  for (let attempt = 0; attempt < MAX_ATTEMPTS_IN_A_ROW; attempt++) {
    const sent = collection.entries.get(id);
    if (!sent?.isUnsent) return;
    const discards = new Set(
      sent.queue?.commands.flatMap(({ command }) => collection.model.listDiscards?.(command) ?? []),
    );
    const reply = await api.put(entity, sent.record, sent.version, [...discards]);
    await repository.runExclusive(async () => {
      if (!collection.entries.has(id)) return;
      if (!reply.accepted) await receiveMatches(repository, reply.matches);
      const acknowledgedNumber = reply.accepted ? (sent.queue?.lastNumber ?? 0) : undefined;
      await collection.putReplayed([collection.rebase(reply.entry, acknowledgedNumber)]);
    });
    if (reply.accepted) return;
  }
  throw new AppError('staleVersion');
}
