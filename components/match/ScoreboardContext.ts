import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { replay, type Match } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { useStores } from '@/store/StoresProvider';
import type { Desk } from './desk';

/** It omits the match, so that a point does not change it. */
export const ScoreboardContext = createContext<Omit<Desk, 'match'> | null>(null);

export function useScoreboard() {
  const scoreboard = use(ScoreboardContext);
  if (!scoreboard) throw new Error('useScoreboard needs a ScoreboardContext');
  return scoreboard;
}

function replayMatch(id: string, log: MatchLog = []) {
  const { match } = replay(log);
  // Never thrown during a render: `MatchScreen` unmounts the scoreboard in the same update.
  if (!match) throw new Error(`The log of ${id} holds no match`);
  return match;
}

/**
 * Reads a part of the scoreboard's match, and renders again only when that part changes. The result
 * is compared shallowly, so its fields must be primitives or objects of the match itself.
 */
export function useMatchSelector<T>(select: (match: Match) => T): T {
  const { id } = useScoreboard();
  return useStore(
    useStores().matches.logs,
    useShallow(({ all }) => select(replayMatch(id, all.get(id)?.events))),
  );
}

/** Returns a function with which an event handler reads the match, without subscribing to it. */
export function useMatchGetter() {
  const { id } = useScoreboard();
  const { logs } = useStores().matches;
  return () => replayMatch(id, logs.getState().all.get(id)?.events);
}

/** Renders again on every event. */
export const useWholeMatch = () => useMatchSelector((match) => match);
