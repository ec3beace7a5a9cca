import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { MatchResult } from '@/core/schemas/matchResult';
import type { MatchFormat } from '@/core/schemas/format';
import { allowsDrawnSets, canEndInDraw } from './draws';
import { closeSet, endPlay, findMatchLeader } from './endings';
import { forfeitMatch } from './forfeits';
import { pointsToBeat } from './setRules';
import { leaderOf, NIL_ALL, opponentOf, SIDES, type Score } from './sides';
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
    nextRallyDecidesMatch: false,
    winner: null,
  });

/** Whether the clock can have ended the typed set at `index`. A match clock ends only the last. */
const canEndOnTime = ({ timeLimit }: MatchFormat, sets: readonly Score[], index: number) =>
  timeLimit?.scope === 'set' || (timeLimit?.scope === 'match' && index === sets.length - 1);

const canEndLevel = (format: MatchFormat, sets: readonly Score[], index: number) =>
  canEndOnTime(format, sets, index) &&
  (format.timeLimit?.scope === 'match' || allowsDrawnSets(format));

function typeResult(state: MatchState, sets: readonly Score[]): Result<MatchState, MatchViolation> {
  let next = withoutPlay(state);
  for (const [index, score] of sets.entries()) {
    const leader = leaderOf(score);
    if (next.phase === 'over') return err({ code: 'setAfterTheEnd', set: index + 1 });
    if (!leader && !canEndLevel(state.format, sets, index))
      return err({ code: 'levelSet', set: index + 1 });
    next = updated(closeSet(updated(next, { score }), leader), { score });
  }
  const winner = findMatchLeader(next);
  if (!winner && (sets.length === 0 || !canEndInDraw(state.format)))
    return err({ code: 'noWinner' });
  const ending = winner ? 'typed' : 'draw';
  return ok(updated(next, { phase: 'over', set: sets.length, winner, ending }));
}

function hasTooFewSets({ timeLimit, fixedSets, setsToWin }: MatchFormat, sets: readonly Score[]) {
  if (timeLimit?.scope === 'match') return false;
  if (fixedSets || setsToWin === 1) return sets.length < (fixedSets ?? 1);
  return SIDES.every((side) => sets.filter((score) => leaderOf(score) === side).length < setsToWin);
}

/** What is possible in a typed result but does not fit the format, to be queried first. */
export function typedResultDoubts(format: MatchFormat, sets: readonly Score[]) {
  const oddSets = sets.flatMap(({ A, B }, index) => {
    const excess = Math.max(A, B) - pointsToBeat(format, index + 1, Math.min(A, B));
    return excess === 0 || (excess < 0 && canEndOnTime(format, sets, index)) ? [] : [index + 1];
  });
  const tooFewSets = hasTooFewSets(format, sets);
  return oddSets.length > 0 || tooFewSets ? { oddSets, tooFewSets } : null;
}

/** A typed result, a default and a void replace any earlier result. The others end an undecided match. */
export function declareResult(
  state: MatchState,
  result: MatchResult,
): Result<MatchState, MatchViolation> {
  const isDecided = state.winner !== null || state.ending === 'draw';
  const isInPlay = state.phase !== 'over' && state.rallies > 0;
  switch (result.kind) {
    case 'typed':
      return typeResult(state, result.sets);
    case 'void':
      return ok(updated(withoutPlay(state), { phase: 'over', ending: 'void' }));
    case 'doubleDefault':
      if (isInPlay) return err({ code: 'playHasBegun' });
      return ok(updated(withoutPlay(state), { phase: 'over', ending: 'doubleDefault' }));
    case 'default':
      if (isInPlay) return err({ code: 'playHasBegun' });
      return ok(updated(forfeitMatch(withoutPlay(state), result.loser), { ending: 'default' }));
    case 'incomplete':
      if (isDecided) return err({ code: 'matchOver' });
      return ok(forfeitMatch(state, result.loser));
    case 'awarded': {
      if (isDecided) return err({ code: 'matchOver' });
      const forfeited = forfeitMatch(state, result.loser);
      // If the remaining fixed sets do not win the match, all of its sets are awarded.
      const isWon = forfeited.winner === opponentOf(result.loser);
      const awarded = isWon ? forfeited : forfeitMatch(withoutPlay(state), result.loser);
      return ok(updated(awarded, { ending: 'awarded' }));
    }
    case 'time':
      if (state.phase === 'over') return err({ code: 'matchOver' });
      if (state.format.timeLimit?.scope !== 'match') return err({ code: 'noClock' });
      return state.nextRallyDecidesMatch ? err({ code: 'timeIsUp' }) : ok(endPlay(state));
    case 'abandoned':
      if (state.phase === 'over') return err({ code: 'matchOver' });
      return ok(updated(state, { phase: 'over', ending: 'abandoned' }));
  }
}
