import { useSyncExternalStore } from 'react';

const subscribe = () => () => {};

/** False on the server and during hydration, and true from then on. */
export const useIsHydrated = () =>
  useSyncExternalStore(
    subscribe,
    () => true,
    () => false,
  );
