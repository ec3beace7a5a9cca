import { decide } from '@/core/match/decide';
import type { HistoryEntry, Match } from '@/core/match/replay';
import { startMatch } from '@/core/match/setStart';
import type { Effect, MatchState } from '@/core/match/state';

/** A history entry that counts, with the state on each side of it. */
export interface Transition extends HistoryEntry {
  before: MatchState;
  after: MatchState;
}

function listStates({ history }: Match): MatchState[] {
  const states: MatchState[] = [];
  for (const { action, mark } of history) {
    const before = states.at(-1) as MatchState;
    const after =
      action.type === 'matchStart' ? startMatch(action.payload) : decide(before, action);
    states.push(after.ok && mark !== 'struck' ? after.value : before);
  }
  return states;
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
