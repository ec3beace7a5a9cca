import { createStore } from 'zustand/vanilla';
import type { Publication } from '@/core/schemas/sync';
import type { CallerApi, Publishable } from '@/lib/api/syncApi';
import { moveMatch } from '@/lib/storage/importing';
import { toResult } from '@/lib/errors';
import type { Owners } from './owners';
import type { SyncStore } from './syncStore';

type PendingChange = 'opening' | 'closing' | 'updating';

export function createPublishing(owners: Owners, sync: SyncStore) {
  /** The change in flight, by record id. It outlives the sheet that started it. */
  const state = createStore<Partial<Record<string, PendingChange>>>(() => ({}));

  const sendRequest = (
    entity: Publishable,
    id: string,
    call: (api: CallerApi) => Promise<Publication>,
  ) =>
    sync.asAccount(async ({ api, repository }) => {
      const publication = await call(api);
      await repository.runExclusive(() => repository[entity].patch(id, { publication }));
      return publication;
    });

  async function trackChange(id: string, change: PendingChange, run: () => Promise<Publication>) {
    state.setState({ [id]: change });
    const result = await toResult(run);
    if (!result.ok && result.error === 'staleVersion') await toResult(sync.syncNow);
    state.setState({ [id]: undefined });
    return result;
  }

  return {
    state,

    /**
     * Fails with `staleVersion` if the publication changes before the request reaches the server.
     * A match that is still the guest's joins the account first.
     */
    publish(entity: Publishable, id: string, { showNames = false } = {}) {
      const { published, version = 0 } = owners.home()[entity].entries.get(id)?.publication ?? {};
      return trackChange(id, published ? 'updating' : 'opening', async () => {
        await owners.change({}, async (home) => {
          if (home !== owners.guest) await moveMatch(owners.guest, home, id);
        });
        return sendRequest(entity, id, (api) => api.publish(entity, id, showNames, version));
      });
    },

    /** Applies to any version of the publication. */
    unpublish: (entity: Publishable, id: string) =>
      trackChange(id, 'closing', () => sendRequest(entity, id, (api) => api.unpublish(entity, id))),
  };
}
