import { createStore } from 'zustand/vanilla';
import { courtPassSchema, type CourtPass } from '@/core/schemas/account';
import { findMatchFixture } from '@/core/tournament/record';
import { secretSlot } from '@/lib/account/secrets';
import { toResult, AppError } from '@/lib/errors';
import { keepUnsent } from '@/lib/sync/deletions';
import { mergeKeptCopies } from '@/lib/sync/passMatches';
import type { Owners } from './owners';
import { apiOf, type Dependencies } from './dependencies';
import type { SyncStore } from './syncStore';

export function createPassStore(owners: Owners, sync: SyncStore, dependencies: Dependencies) {
  /** The pass that this device scores with. */
  const state = createStore<{ pass: CourtPass | null }>(() => ({ pass: null }));
  const stored = secretSlot(dependencies.secrets, 'pass', courtPassSchema);

  async function enter(pass: CourtPass, { isNew = false } = {}) {
    await sync.begin('pass', {
      // By tournament, so that what a lapsed pass left unsent goes up under the next one.
      owner: `pass.${pass.tournamentId}`,
      token: pass.secret,
      // Another court's pass brings other rosters.
      fromScratch: isNew,
      covers({ tournament }, { id }) {
        const record = tournament.entries.get(pass.tournamentId)?.record;
        return record !== undefined && findMatchFixture(record, id)?.court === pass.court;
      },
    });
    await toResult(mergeCopies());
    state.setState({ pass });
  }

  /**
   * Copies the matches with unsent events to the device's own repository, since no later pass may
   * come. Sync stops in the same turn: a later acknowledgement would let the original be erased.
   */
  const copyUnsentMatches = () =>
    owners.change({}, async () => {
      const repository = owners.inRole('pass');
      if (!repository) return;
      for (const id of repository.log.entries.keys()) {
        await keepUnsent({ repository, keeper: owners.home }, { entity: 'match', id });
      }
      sync.stopEngine('pass');
    });

  const mergeCopies = () =>
    owners.change({}, async (home) => {
      const repository = owners.inRole('pass');
      if (!repository) return;
      for (const holder of new Set([owners.guest, home])) await mergeKeptCopies(repository, holder);
    });

  /** Replaces the stored pass with `next`. If that fails, the current pass resumes. */
  async function replaceStoredPass(next: CourtPass | null) {
    const current = state.getState().pass;
    try {
      if (next?.tournamentId !== current?.tournamentId) await copyUnsentMatches();
      await (next ? stored.write(next) : stored.clear());
    } catch (error) {
      if (current) await enter(current);
      throw error;
    }
  }

  return {
    state,

    async restore() {
      const pass = await stored.read();
      if (pass) await enter(pass);
    },

    /** Joining again with the same secret, as a reload does, needs no connection. */
    join: (secret: string) =>
      toResult(async () => {
        const current = state.getState().pass;
        const hasLapsed = sync.state.getState().pass?.phase === 'paused';
        if (secret === current?.secret && !hasLapsed) return;
        // A mangled link may hold what no header can.
        if (!/^[\w.~-]{1,200}$/.test(secret)) throw new AppError('unauthorized');
        const pass = { ...(await apiOf(dependencies).as(secret).passScope()), secret };
        // The pass in use may cover points that the new one does not.
        await sync.syncNow();
        await replaceStoredPass(pass);
        await enter(pass, { isNew: true });
        await sync.syncNow();
      }),

    /** Unsent points stay on the device for the tournament's next pass. */
    leave: () =>
      toResult(async () => {
        await replaceStoredPass(null);
        state.setState({ pass: null });
        await sync.endRole('pass');
      }),
  };
}
