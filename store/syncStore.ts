import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';
import { ok } from '@/core/result';
import type { RecordRef } from '@/core/schemas/sync';
import type { CallerApi, SyncApi } from '@/lib/api/syncApi';
import type { Owner } from '@/lib/storage/repository';
import { toResult, AppError, type AppResult } from '@/lib/errors';
import type { SyncContext } from '@/lib/sync/context';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/engine';
import { rehomePassMatches } from '@/lib/sync/passMatches';
import { requeueRejected } from '@/lib/sync/queue';
import { isAllSent, type SyncStatus } from '@/lib/sync/status';
import type { Owners, PassRole, Role } from './owners';
import type { Dependencies } from './dependencies';

export interface SyncState {
  online: boolean;
  /** Null for a guest. */
  account: SyncStatus | null;
  passes: ReadonlyMap<PassRole, SyncStatus>;
}

interface Caller {
  owner: Owner;
  createApi: (api: SyncApi) => CallerApi;
  /** Ask for every record again, not only for what changed. */
  fromScratch?: boolean;
  covers?: (ref: RecordRef) => boolean;
  onAccountDeleted?: () => void;
}

/** Runs one sync engine for the account and one for each tournament that a pass opens. */
export function createSyncStore(owners: Owners, { server, now }: Dependencies) {
  const state = createStore<SyncState>(() => ({
    online: !!server,
    account: null,
    passes: new Map(),
  }));
  const engines = new Map<Role, SyncEngine>();
  let isClosed = false;

  const stopWatching = server?.watchConnection((online) => {
    state.setState({ online });
    engines.forEach((engine) => engine.setOnline(online));
  });

  const sendChanges = () => engines.forEach((engine) => engine.sendChanges());

  function setStatus(role: Role, status: SyncStatus | null) {
    const current = state.getState();
    if (dequal(status, role === 'account' ? current.account : current.passes.get(role))) return;
    if (role === 'account') return state.setState({ account: status });
    const passes = new Map(current.passes);
    if (status) passes.set(role, status);
    else passes.delete(role);
    state.setState({ passes });
  }

  function stopEngine(role: Role) {
    engines.get(role)?.stop();
    engines.delete(role);
  }

  function engineOf(role: Role) {
    const engine = engines.get(role);
    if (!engine) throw new AppError('unauthorized');
    return engine;
  }

  /** Hides the records of `role`, and erases them if all are sent. */
  async function endRole(role: Role) {
    const repository = owners.inRole(role);
    stopEngine(role);
    await owners.assign(role, null);
    setStatus(role, null);
    await repository?.runExclusive(async () => {
      if (isAllSent(repository)) await repository.erase();
    });
  }

  /** Erases all records of `role`, unsent and unreadable ones too. Call it inside `runExclusive`. */
  async function eraseRole(role: Role) {
    const repository = owners.inRole(role);
    stopEngine(role);
    owners.showInRole(role, undefined);
    setStatus(role, null);
    await repository?.discardUnreadable();
    await repository?.erase();
  }

  async function afterChanges() {
    for (const pass of owners.listByPass()) await rehomePassMatches(pass, owners.home());
    sendChanges();
  }

  async function syncNow() {
    await Promise.all([...engines.values()].map((engine) => engine.syncNow()));
  }

  return {
    state,
    endRole,
    eraseRole,
    stopEngine,
    syncNow,
    sendChanges,
    /** Resolves once the requests that are already due have ended. It adds no pull. */
    waitForRound: () => Promise.all([...engines.values()].map((engine) => engine.waitForRound())),

    async begin(
      role: Role,
      { owner, createApi, fromScratch, covers = () => true, onAccountDeleted }: Caller,
    ) {
      if (owners.inRole(role)?.owner === owner) stopEngine(role);
      else await endRole(role);
      const repository = await owners.assign(role, owner);
      if (fromScratch) await repository?.runExclusive(repository.pullState.resetCursor);
      if (!repository || !server || isClosed) return;
      const engine = createSyncEngine(
        {
          repository,
          now,
          api: createApi(server.api),
          keeper: owners.home,
          afterChanges,
          onAccountDeleted: () => onAccountDeleted?.(),
          covers,
        },
        (status) => setStatus(role, status),
      );
      stopEngine(role);
      engines.set(role, engine);
      engine.setOnline(state.getState().online);
    },

    /** Syncs even if the device is reported to be offline, or the token was refused before. */
    async forceSync(): Promise<AppResult> {
      const results = await Promise.all(
        [...engines.values()].map((engine) => toResult(engine.reconnect)),
      );
      if (results.some((result) => result.ok)) state.setState({ online: true });
      await syncNow();
      return results.find((result) => !result.ok) ?? ok(undefined);
    },

    /** Makes a call as the account, after sending whatever is waiting. */
    asAccount: async <T>(call: (context: SyncContext) => Promise<T>) =>
      engineOf('account').afterSending(call),

    async download(matchId: string) {
      const holder = owners.holderOf({ match: matchId });
      const role = [...engines.keys()].find((other) => owners.inRole(other) === holder);
      await engineOf(role ?? 'account').download(matchId);
    },

    /** Offers the server again what it refused. */
    async retryRejected() {
      for (const role of engines.keys()) {
        const repository = owners.inRole(role);
        if (repository) await toResult(repository.runExclusive(() => requeueRejected(repository)));
      }
      await syncNow();
    },

    close() {
      if (!isClosed) stopWatching?.();
      isClosed = true;
      [...engines.keys()].forEach(stopEngine);
    },
  };
}

export type SyncStore = ReturnType<typeof createSyncStore>;
