import type { ReactNode } from 'react';
import { opponentOf, type Side } from '@/core/match/sides';
import { useMatchSelector } from '../ScoreboardContext';

export interface BoardLayoutProps {
  onPoint: (side: Side) => void;
  /** Lies over the controls. */
  shield: ReactNode;
  /** Sheets and announcements, which take no room. */
  children: ReactNode;
}

/** Returns the facts of the match that decide which parts a layout shows, and where. */
export const useBoardLayout = () =>
  useMatchSelector(({ state }) => ({
    left: state.left,
    right: opponentOf(state.left),
    inInterval: state.phase === 'beforeSet',
  }));
