import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { isSameTarget, passSchema, type Pass } from '@/core/schemas/pass';
import { secretSlot } from '@/lib/account/secrets';
import { createPassApi, type PassSet } from '@/lib/api/passApi';
import { toResult, AppError } from '@/lib/errors';
import { keepUnsent } from '@/lib/sync/deletions';
import { mergeKeptCopies } from '@/lib/sync/passMatches';
import { getPassRole, type Owners } from './owners';
import { apiOf, type Dependencies } from './dependencies';
import { listCoveringPasses } from './passAccess';
import type { SyncStore } from './syncStore';

/** This many fit in 2,048 bytes, above which a keychain may refuse a value. */
export const MAX_HELD_PASSES = 8;

/** Stored format 1 held a single pass. */
const storedPassesSchema = z.union([z.array(passSchema), passSchema.transform((pass) => [pass])]);

interface PassState {
  /** The passes that this device holds, the last opened first. */
  passes: Pass[];
  /** The secrets that the server has refused since launch, as revoked or expired. */
  endedSecrets: string[];
}

/** A scorer is at one court at a time, so a court pass replaces that of another court too. */
const replacesPass = (added: Pass, held: Pass) =>
  added.tournamentId === held.tournamentId &&
  (isSameTarget(added, held) || (added.kind === 'court' && held.kind === 'court'));

const listTournamentIds = (passes: Pass[]) => [
  ...new Set(passes.map(({ tournamentId }) => tournamentId)),
];

export function createPassStore(owners: Owners, sync: SyncStore, dependencies: Dependencies) {
  const state = createStore<PassState>(() => ({ passes: [], endedSecrets: [] }));
  const stored = secretSlot(dependencies.secrets, 'pass', storedPassesSchema);

  const listPasses = () => state.getState().passes;
  const hasEnded = (secret: string) => state.getState().endedSecrets.includes(secret);

  function recordAnswer(secret: string, isAccepted: boolean) {
    if (hasEnded(secret) !== isAccepted) return;
    const others = state.getState().endedSecrets.filter((other) => other !== secret);
    state.setState({ endedSecrets: isAccepted ? others : [...others, secret] });
  }

  function createPassSet(tournamentId: string): PassSet {
    /** The working passes. If all have ended, all: new dates can make them valid again. */
    function listUsable() {
      const held = listPasses().filter((pass) => pass.tournamentId === tournamentId);
      const working = held.filter(({ secret }) => !hasEnded(secret));
      return working.length > 0 ? working : held;
    }
    return {
      onAnswer: recordAnswer,
      listSecrets: () => listUsable().map(({ secret }) => secret),
      listCoveringSecrets(matchId) {
        const repository = owners.inRole(getPassRole(tournamentId));
        if (!repository) return [];
        return listCoveringPasses(repository, listUsable(), matchId).map(({ secret }) => secret);
      },
    };
  }

  /** Starts, restarts or ends the sync of a tournament, to suit the passes held for it. */
  async function restartSync(tournamentId: string, { fromScratch = false } = {}) {
    const role = getPassRole(tournamentId);
    if (!listTournamentIds(listPasses()).includes(tournamentId)) return sync.endRole(role);
    const passSet = createPassSet(tournamentId);
    await sync.begin(role, {
      // By tournament, so that what an ended pass left unsent goes up under the next one.
      owner: role,
      fromScratch,
      createApi: (api) => createPassApi(api, passSet),
      covers: ({ id }) => passSet.listCoveringSecrets(id).length > 0,
    });
    await toResult(mergeCopies(tournamentId));
  }

  /**
   * Copies the matches with unsent events to the device's own repository, since no later pass may
   * come. Sync stops in the same turn: a later acknowledgement would let the original be erased.
   */
  const copyUnsentMatches = (tournamentId: string) =>
    owners.change({}, async () => {
      const repository = owners.inRole(getPassRole(tournamentId));
      if (!repository) return;
      for (const id of repository.log.entries.keys()) {
        await keepUnsent({ repository, keeper: owners.home }, { entity: 'match', id });
      }
      sync.stopEngine(getPassRole(tournamentId));
    });

  const mergeCopies = (tournamentId: string) =>
    owners.change({}, async (home) => {
      const repository = owners.inRole(getPassRole(tournamentId));
      if (!repository) return;
      for (const holder of new Set([owners.guest, home])) await mergeKeptCopies(repository, holder);
    });

  /** Stores `added` in place of `removed`. If that fails, the current passes resume. */
  async function replacePasses(removed: Pass[], added: Pass[]) {
    const passes = [...added, ...listPasses().filter((pass) => !removed.includes(pass))];
    try {
      for (const id of listTournamentIds(removed)) {
        if (!listTournamentIds(passes).includes(id)) await copyUnsentMatches(id);
      }
      await (passes.length > 0 ? stored.write(passes) : stored.clear());
      state.setState({ passes });
    } finally {
      for (const id of listTournamentIds([...removed, ...added])) {
        // Another pass brings other rosters and match details.
        await restartSync(id, { fromScratch: listTournamentIds(added).includes(id) });
      }
    }
  }

  /** Makes `pass` the one that the pass screen shows. */
  function select(pass: Pass) {
    const passes = [pass, ...listPasses().filter(({ secret }) => secret !== pass.secret)];
    state.setState({ passes });
    return toResult(stored.write(passes));
  }

  return {
    state,
    select,

    async restore() {
      state.setState({ passes: (await stored.read()) ?? [] });
      for (const id of listTournamentIds(listPasses())) await restartSync(id);
    },

    /**
     * Adds and selects the pass of `secret`, and drops those that have ended. Joining again, as a
     * reload does, needs no connection. Past `MAX_HELD_PASSES` it fails with `quotaExceeded`.
     */
    join: (secret: string) =>
      toResult(async () => {
        const held = listPasses().find((pass) => pass.secret === secret);
        if (held && !hasEnded(secret)) return void (await select(held));
        // A mangled link may hold what no header can.
        if (!/^[\w.~-]{1,200}$/.test(secret)) throw new AppError('unauthorized');
        const pass = { ...(await apiOf(dependencies).as(secret).passScope()), secret };
        // A pass that is replaced may cover points that the new one does not.
        await sync.syncNow();
        const removed = listPasses().filter(
          (other) => replacesPass(pass, other) || hasEnded(other.secret),
        );
        if (listPasses().length - removed.length >= MAX_HELD_PASSES) {
          throw new AppError('quotaExceeded');
        }
        recordAnswer(secret, true);
        await replacePasses(removed, [pass]);
        await sync.waitForRound();
      }),

    /** Unsent points stay on the device for the tournament's next pass. */
    remove(secret: string) {
      const removed = listPasses().filter((pass) => pass.secret === secret);
      return toResult(replacePasses(removed, []));
    },
  };
}

export type PassStore = ReturnType<typeof createPassStore>;
