import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { MatchResult } from '@/core/schemas/matchResult';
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

function typeResult(state: MatchState, sets: readonly Score[]): Result<MatchState, MatchViolation> {
  let next = withoutPlay(state);
  for (const [index, score] of sets.entries()) {
    const leader = leaderOf(score);
    if (next.phase === 'over') return err({ code: 'setAfterTheEnd', set: index + 1 });
    if (!leader) return err({ code: 'levelSet', set: index + 1 });
    next = updated(closeSet(updated(next, { score }), leader), { score });
  }
  const winner = leaderOf(next.setsWon);
  if (!winner) return err({ code: 'noWinner' });
  return ok(updated(next, { phase: 'over', set: sets.length, winner, ending: 'typed' }));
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
export function declareResult(
  state: MatchState,
  result: MatchResult,
): Result<MatchState, MatchViolation> {
  switch (result.kind) {
    case 'typed':
      return typeResult(state, result.sets);
    case 'void':
      return ok(updated(withoutPlay(state), { phase: 'over', ending: 'void' }));
    case 'default':
      if (state.phase !== 'over' && state.rallies > 0) return err({ code: 'playHasBegun' });
      return ok(updated(forfeitMatch(withoutPlay(state), result.loser), { ending: 'default' }));
    case 'incomplete':
    case 'awarded':
      if (state.winner) return err({ code: 'matchOver' });
      return ok(updated(forfeitMatch(state, result.loser), { ending: result.kind }));
    case 'abandoned':
      if (state.phase === 'over') return err({ code: 'matchOver' });
      return ok(updated(state, { phase: 'over', ending: 'abandoned' }));
  }
}
