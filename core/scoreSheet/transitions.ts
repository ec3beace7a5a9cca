import { listStates, type HistoryEntry, type Match } from '@/core/match/replay';
import type { Effect, MatchState } from '@/core/match/state';

/** A history entry that counts, with the state on each side of it. */
export interface Transition extends HistoryEntry {
  before: MatchState;
  after: MatchState;
}

export function listTransitions(match: Match): Transition[] {
  const states = listStates(match);
  return match.history.flatMap((entry, index) => {
    const after = states[index];
    if (!after || entry.mark === 'struck') return [];
    return { ...entry, before: states[index - 1] ?? after, after };
  });
}

export const hasEffect = ({ effects }: HistoryEntry, kind: Effect['kind']) =>
  effects.some((effect) => effect.kind === kind);
