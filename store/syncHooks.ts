import { useStore } from 'zustand';
import type { SyncStatus } from '@/lib/sync/status';
import type { Role } from './owners';
import { useStores } from './StoresProvider';

/** Whether our server can be reached. */
export const useIsOnline = () => useStore(useStores().sync.state, ({ online }) => online);

/** Null without an account, or without a court pass. */
export const useSyncStatus = (role: Role) =>
  useStore(useStores().sync.state, (state) => state[role]);

export const useSyncBlocker = () =>
  useStore(useStores().sync.state, ({ account, pass }) => account?.blocker ?? pass?.blocker);

/** An event on its way up is not counted, or the badge would flash at every tap. */
const waitingIn = (status: SyncStatus | null) =>
  !status || (status.phase === 'syncing' && !status.isDelayed) ? 0 : status.pendingEvents;

/** The number on the pending badge. A guest's events wait for nothing, so they do not count. */
export const usePendingEvents = () =>
  useStore(useStores().sync.state, ({ account, pass }) => waitingIn(account) + waitingIn(pass));
