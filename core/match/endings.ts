import { isIncomplete } from './eligibility';
import { pointsToBeat } from './setRules';
import { leaderOf, NIL_ALL, opponentOf, plusOne, SIDES, withSide, type Side } from './sides';
import { updated, withEffect, type MatchState } from './state';

export function closeSet(state: MatchState, team: Side): MatchState {
  const { set, score } = state;
  const setsWon = plusOne(state.setsWon, team);
  const closed = withEffect(
    updated(state, {
      setsWon,
      finishedSets: [...state.finishedSets, score],
      nextRallyDecides: false,
    }),
    { kind: 'setWon', team, set, score },
  );
  return setsWon[team] < state.format.setsToWin
    ? updated(closed, { phase: 'beforeSet', set: set + 1, score: NIL_ALL })
    : withEffect(updated(closed, { phase: 'over', winner: team, ending: 'played' }), {
        kind: 'matchWon',
        team,
      });
}

export function endSetOnTime(state: MatchState): MatchState {
  const leader = leaderOf(state.score);
  return leader
    ? closeSet(state, leader)
    : withEffect(updated(state, { nextRallyDecides: true }), { kind: 'nextRallyDecides' });
}

/** The loser keeps its points, and the opponent gets what it takes to win. */
export function forfeitSet(state: MatchState, loser: Side): MatchState {
  const winner = opponentOf(loser);
  const earned = state.owedPoints.reduce(plusOne, state.score);
  const score = withSide(earned, winner, pointsToBeat(state.format, state.set, earned[loser]));
  const closed = closeSet(updated(state, { score, owedPoints: [] }), winner);
  return closed.phase === 'over' ? updated(closed, { ending: 'incomplete' }) : closed;
}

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
