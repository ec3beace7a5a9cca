import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from './StoresProvider';
import { useIsOnline } from './syncHooks';

export type ProviderState =
  | { status: 'ready'; label: string }
  | { status: 'checking' | 'offline' | 'noServer' }
  | { status: 'unreachable'; retry: () => void };

/** Null for a guest. An account whose session has ended stays, with its sync `paused`. */
export const useAccount = () => useStore(useStores().account.state, ({ account }) => account);

/** How many records on this device belong to no account. */
export function useGuestData() {
  const stores = useStores();
  const teams = useStore(stores.teams.state, ({ guestIds }) => guestIds.size);
  const matches = useStore(stores.matches.state, ({ guestIds }) => guestIds.size);
  const ruleSets = useStore(stores.ruleSets.state, ({ guestIds }) => guestIds.size);
  return { teams, matches, ruleSets, total: teams + matches + ruleSets };
}

/** Whether someone is signed in, and the record is still the guest's. */
export function useIsDeviceOnly(store: 'teams' | 'matches', id: string) {
  const isGuestRecord = useStore(useStores()[store].state, ({ guestIds }) => guestIds.has(id));
  return useAccount() !== null && isGuestRecord;
}

export const useDeletionNotice = () =>
  useStore(useStores().account.state, ({ deletionNotice }) => deletionNotice);

/** Whether signing in is possible now, and the name on its button. */
export function useSignInProvider(): ProviderState {
  const { account, serverUrl } = useStores();
  const online = useIsOnline();
  const [answer, setAnswer] = useState<ProviderState>({ status: 'checking' });

  useEffect(() => {
    async function ask() {
      const provider = await account.provider();
      const retry = () => {
        setAnswer({ status: 'checking' });
        void ask();
      };
      setAnswer(
        provider.ok ? { status: 'ready', ...provider.value } : { status: 'unreachable', retry },
      );
    }
    if (online) void ask();
  }, [account, online]);

  if (!serverUrl) return { status: 'noServer' };
  return online ? answer : { status: 'offline' };
}
