import { useStore } from 'zustand';
import type { MatchPreferences } from './scorerStore';
import { useStores } from './StoresProvider';

/** The format of the last match that was set up on this device outside a tournament. */
export const useLastFormat = () =>
  useStore(useStores().scorer.state, ({ lastFormat }) => lastFormat);

export const useMatchPreferences = (matchId: string): MatchPreferences | undefined =>
  useStore(useStores().scorer.state, ({ matches }) => matches.find(({ id }) => id === matchId));
