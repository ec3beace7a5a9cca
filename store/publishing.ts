import type { Publication } from '@/core/schemas/sync';
import type { CallerApi, Publishable } from '@/lib/api/syncApi';
import { moveMatch } from '@/lib/storage/importing';
import { toResult } from '@/lib/errors';
import type { Owners } from './owners';
import type { SyncStore } from './syncStore';

export function createPublishing(owners: Owners, sync: SyncStore) {
  const change = (
    entity: Publishable,
    id: string,
    call: (api: CallerApi) => Promise<Publication>,
  ) =>
    sync.asAccount(async ({ api, repository }) => {
      const publication = await call(api);
      await repository.runExclusive(() => repository[entity].patch(id, { publication }));
      return publication;
    });

  return {
    /** A match that is still the guest's joins the account first. */
    publish: (entity: Publishable, id: string, { showNames = false } = {}) =>
      toResult(async () => {
        await owners.change({}, async (home) => {
          if (home !== owners.guest) await moveMatch(owners.guest, home, id);
        });
        return change(entity, id, (api) => api.publish(entity, id, showNames));
      }),

    unpublish: (entity: Publishable, id: string) =>
      toResult(change(entity, id, (api) => api.unpublish(entity, id))),
  };
}
