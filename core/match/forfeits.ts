import type { MatchFormat } from '@/core/schemas/format';
import { isIncomplete } from './eligibility';
import { closeSet } from './endings';
import { getMaxSetsWon, hasPointTarget, pointsToBeat } from './setRules';
import { opponentOf, plusOne, SIDES, withSide, type Side } from './sides';
import { updated, withEffect, type MatchState } from './state';

/** The winner's score in a forfeited set that has no point target. */
const NOMINAL_SET_POINTS = 25;

function getForfeitPoints(format: MatchFormat, set: number, winnerPoints = 0, loserPoints = 0) {
  return hasPointTarget(format)
    ? pointsToBeat(format, set, loserPoints)
    : Math.max(NOMINAL_SET_POINTS, winnerPoints, loserPoints + format.winBy);
}

/** The winner's points in each set of a match won by default. */
export const getNominalSets = (format: MatchFormat): number[] =>
  Array.from({ length: getMaxSetsWon(format) }, (_, index) => getForfeitPoints(format, index + 1));

/** The loser keeps its points, and the opponent gets what it takes to win. */
export function forfeitSet(state: MatchState, loser: Side): MatchState {
  const winner = opponentOf(loser);
  const earned = state.owedPoints.reduce(plusOne, state.score);
  const points = getForfeitPoints(state.format, state.set, earned[winner], earned[loser]);
  const score = withSide(earned, winner, points);
  const closed = closeSet(updated(state, { score, owedPoints: [] }), winner);
  return closed.winner === winner ? updated(closed, { ending: 'incomplete' }) : closed;
}

/** With `fixedSets`, the sets that `loser` has already won can still draw or win it the match. */
export function forfeitMatch(state: MatchState, loser: Side): MatchState {
  const next = forfeitSet(state, loser);
  return next.phase === 'over' ? next : forfeitMatch(next, loser);
}

/** A team that cannot field a lineup loses each set for which that holds. */
export function forfeitIfIncomplete(state: MatchState): MatchState {
  const team = SIDES.find((side) => isIncomplete(state, side));
  if (!team || state.phase === 'over') return state;
  let next = withEffect(state, { kind: 'incomplete', team });
  while (next.phase !== 'over' && isIncomplete(next, team)) next = forfeitSet(next, team);
  return next;
}
