import { createStore } from 'zustand/vanilla';
import { courtPassSchema, type CourtPass } from '@/core/schemas/account';
import { fixtureOfMatch } from '@/core/tournament/ids';
import { secretSlot } from '@/lib/account/secrets';
import { outcomeOf, ProblemError } from '@/lib/storage/outcome';
import { keepUnsent } from '@/lib/sync/deletions';
import { reclaimKeptCopies } from '@/lib/sync/passMatches';
import type { Owners } from './owners';
import { apiOf, type Parts } from './parts';
import type { SyncStore } from './syncStore';

export function createPassStore(owners: Owners, sync: SyncStore, parts: Parts) {
  /** The pass that this device scores with. */
  const state = createStore<{ pass: CourtPass | null }>(() => ({ pass: null }));
  const stored = secretSlot(parts.secrets, 'pass', courtPassSchema);

  async function enter(pass: CourtPass, { isNew = false } = {}) {
    await sync.begin('pass', {
      // By tournament, so that what a lapsed pass left unsent goes up under the next one.
      owner: `pass.${pass.tournamentId}`,
      token: pass.secret,
      // Another court's pass brings other rosters.
      fromScratch: isNew,
      covers({ tournament }, { id }) {
        const record = tournament.entries.get(pass.tournamentId)?.record;
        return record !== undefined && fixtureOfMatch(record, id)?.court === pass.court;
      },
    });
    await outcomeOf(reclaimCopies());
    state.setState({ pass });
  }

  /** No later pass may come, as after the tournament's deletion, so unsent points stay in sight. */
  const keepUnsentCopies = () =>
    owners.change({}, async () => {
      const library = owners.inRole('pass');
      if (!library) return;
      for (const id of library.log.entries.keys()) {
        await keepUnsent({ library, keeper: owners.home }, { entity: 'match', id });
      }
    });

  const reclaimCopies = () =>
    owners.change({}, async (home) => {
      const library = owners.inRole('pass');
      if (!library) return;
      for (const holder of new Set([owners.guest, home])) await reclaimKeptCopies(library, holder);
    });

  return {
    state,

    async restore() {
      const pass = await stored.read();
      if (pass) await enter(pass);
    },

    /** Joining again with the same secret, as a reload does, needs no connection. */
    join: (secret: string) =>
      outcomeOf(async () => {
        const current = state.getState().pass;
        const hasLapsed = sync.state.getState().pass?.phase === 'paused';
        if (secret === current?.secret && !hasLapsed) return;
        // A mangled link may hold what no header can.
        if (!/^[\w.~-]{1,200}$/.test(secret)) throw new ProblemError('unauthorized');
        const pass = { ...(await apiOf(parts).as(secret).passScope()), secret };
        // The pass in use may cover points that the new one does not.
        await sync.syncNow();
        if (pass.tournamentId !== current?.tournamentId) await keepUnsentCopies();
        await stored.write(pass);
        await enter(pass, { isNew: true });
        await sync.syncNow();
      }),

    /** Unsent points stay on the device for the tournament's next pass. */
    leave: () =>
      outcomeOf(async () => {
        await keepUnsentCopies();
        await stored.clear();
        state.setState({ pass: null });
        await sync.end('pass');
      }),

    list: (tournamentId: string) =>
      outcomeOf(sync.asAccount(({ api }) => api.passes(tournamentId))),

    make: (tournamentId: string, court: number) =>
      outcomeOf(sync.asAccount(({ api }) => api.makePass(tournamentId, court))),

    revoke: (tournamentId: string, court: number) =>
      outcomeOf(sync.asAccount(({ api }) => api.revokePass(tournamentId, court))),
  };
}
