import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { MatchFormat, MatchLength } from '@/core/schemas/format';
import { closeSet, endPlay, hasSetsLeft } from './endings';
import { pointsToBeat } from './setRules';
import { leaderOf, NIL_ALL, opponentOf, plusOne } from './sides';
import { updated, type MatchState } from './state';

/** An optional field that `length` omits is removed from `format`. */
function withLength(format: MatchFormat, length: MatchLength): MatchFormat {
  const { fixedSets, pointCap, decidingSetCap, ...otherRules } = format;
  return { ...otherRules, ...length };
}

/** The number of the finished set that ends the match under `state.format`, or null if none does. */
function findFinalSet(state: MatchState): number | null {
  let setsWon = NIL_ALL;
  for (const [index, score] of state.finishedSets.entries()) {
    const winner = leaderOf(score);
    if (winner) setsWon = plusOne(setsWon, winner);
    const finishedSets = state.finishedSets.slice(0, index + 1);
    if (!hasSetsLeft(updated(state, { setsWon, finishedSets }))) return index + 1;
  }
  return null;
}

/**
 * Applies `length` from the current set on. It may end the set or the match at the current score,
 * and is refused if either would have ended earlier.
 */
export function changeLength(
  before: MatchState,
  length: MatchLength,
): Result<MatchState, MatchViolation> {
  if (before.nextRallyDecidesMatch) return err({ code: 'timeIsUp' });
  const state = updated(before, { format: withLength(before.format, length) });
  const { format, phase, set, score } = state;

  const finalSet = findFinalSet(state);
  if (finalSet !== null) {
    const hasLaterPlay = phase === 'playing' || finalSet < set - 1;
    return hasLaterPlay ? err({ code: 'setAfterTheEnd', set: finalSet + 1 }) : ok(endPlay(state));
  }

  const leader = leaderOf(score) ?? 'A';
  const excess = score[leader] - pointsToBeat(format, set, score[opponentOf(leader)]);
  if (excess < 0) return ok(state);
  const isWon = excess === 0 && score.A !== score.B;
  return isWon ? ok(closeSet(state, leader)) : err({ code: 'setAlreadyLonger', set });
}
