import type { Refusal } from '@/core/log/refusal';
import type { MatchResult } from '@/core/schemas/action';
import type { MatchFormat } from '@/core/schemas/format';
import { closeSet, forfeitMatch } from './endings';
import { pointsToBeat } from './setRules';
import { leaderOf, NIL_ALL, SIDES, type Score } from './sides';
import { updated, type MatchState } from './state';

/** Forgets what was played, and keeps the sanctions on record. */
const withoutPlay = (state: MatchState): MatchState =>
  updated(state, {
    phase: 'beforeSet',
    set: 1,
    score: NIL_ALL,
    setsWon: NIL_ALL,
    finishedSets: [],
    openings: {},
    owedPoints: [],
    winner: null,
  });

function typeResult(state: MatchState, sets: readonly Score[]): MatchState | Refusal {
  let next = withoutPlay(state);
  for (const [index, score] of sets.entries()) {
    const leader = leaderOf(score);
    if (next.phase === 'over') return { refused: 'setAfterTheEnd', set: index + 1 };
    if (!leader) return { refused: 'levelSet', set: index + 1 };
    next = updated(closeSet(updated(next, { score }), leader), { score });
  }
  const winner = leaderOf(next.setsWon);
  if (!winner) return { refused: 'noWinner' };
  return updated(next, { phase: 'over', set: sets.length, winner, ending: 'typed' });
}

/** What is possible in a typed result but does not fit the format, to be queried first. */
export function typedResultDoubts(format: MatchFormat, sets: readonly Score[]) {
  const oddSets = sets.flatMap(({ A, B }, index) =>
    Math.max(A, B) === pointsToBeat(format, index + 1, Math.min(A, B)) ? [] : [index + 1],
  );
  const tooFewSets = SIDES.every(
    (side) => sets.filter((score) => leaderOf(score) === side).length < format.setsToWin,
  );
  return oddSets.length > 0 || tooFewSets ? { oddSets, tooFewSets } : null;
}

/** A typed result, a default and a void replace any earlier result. The others end a match that has no winner. */
export function declareResult(state: MatchState, result: MatchResult): MatchState | Refusal {
  switch (result.kind) {
    case 'typed':
      return typeResult(state, result.sets);
    case 'void':
      return updated(withoutPlay(state), { phase: 'over', ending: 'void' });
    case 'default':
      if (state.phase !== 'over' && state.rallies > 0) return { refused: 'playHasBegun' };
      return updated(forfeitMatch(withoutPlay(state), result.loser), { ending: 'default' });
    case 'incomplete':
    case 'awarded':
      if (state.winner) return { refused: 'matchOver' };
      return updated(forfeitMatch(state, result.loser), { ending: result.kind });
    case 'abandoned':
      if (state.phase === 'over') return { refused: 'matchOver' };
      return updated(state, { phase: 'over', ending: 'abandoned' });
  }
}
