import { useStore } from 'zustand';
import { sum } from '@/core/tournament/lists';
import type { SyncStatus } from '@/lib/sync/status';
import type { Role } from './owners';
import { useStores } from './StoresProvider';
import type { SyncState } from './syncStore';

/** Whether our server can be reached. */
export const useIsOnline = () => useStore(useStores().sync.state, ({ online }) => online);

/** Null without an account, or without a pass for that tournament. */
export const useSyncStatus = (role: Role) =>
  useStore(useStores().sync.state, ({ account, passes }) =>
    role === 'account' ? account : (passes.get(role) ?? null),
  );

/** Whether the server has refused the account's token. */
export const useIsSessionEnded = () =>
  useStore(useStores().sync.state, ({ account }) => account?.phase === 'paused');

const listStatuses = ({ account, passes }: SyncState) => [account, ...passes.values()];

export const useSyncBlocker = () =>
  useStore(
    useStores().sync.state,
    (state) => listStatuses(state).find((status) => status?.blocker)?.blocker,
  );

/** An event on its way up is not counted, or the badge would flash at every tap. */
const waitingIn = (status: SyncStatus | null) =>
  !status || (status.phase === 'syncing' && !status.isDelayed) ? 0 : status.pendingEvents;

/** The number on the pending badge. A guest's events wait for nothing, so they do not count. */
export const usePendingEvents = () =>
  useStore(useStores().sync.state, (state) => sum(listStatuses(state).map(waitingIn)));
