import { allowsDrawnSets, canEndInDraw } from './draws';
import { mostSets } from './setRules';
import { bySide, leaderOf, NIL_ALL, plusOne, type Side } from './sides';
import { updated, withEffect, type MatchState } from './state';

/** The team with more sets or, in a timed format, with level sets and more points. */
export function findMatchLeader({ format, setsWon, finishedSets }: MatchState): Side | null {
  const totalPoints = bySide((side) => finishedSets.reduce((sum, score) => sum + score[side], 0));
  return leaderOf(setsWon) ?? (format.timeLimit ? leaderOf(totalPoints) : null);
}

export const hasSetsLeft = ({ format, setsWon, finishedSets }: MatchState) =>
  finishedSets.length < mostSets(format) &&
  (!!format.fixedSets || Math.max(setsWon.A, setsWon.B) < format.setsToWin);

function recordSet(state: MatchState, winner: Side | null): MatchState {
  const { set, score, setsWon } = state;
  return withEffect(
    updated(state, {
      setsWon: winner ? plusOne(setsWon, winner) : setsWon,
      finishedSets: [...state.finishedSets, score],
      nextRallyDecides: false,
      nextRallyDecidesMatch: false,
    }),
    winner ? { kind: 'setWon', team: winner, set, score } : { kind: 'setDrawn', set, score },
  );
}

const startInterval = (state: MatchState) =>
  updated(state, { phase: 'beforeSet', set: state.set + 1, score: NIL_ALL });

const requireDecidingRally = (state: MatchState) =>
  withEffect(updated(state, { nextRallyDecidesMatch: true }), { kind: 'nextRallyDecidesMatch' });

/** Ends the match on its finished sets. Returns null if it is level and cannot end in a draw. */
function finishMatch(state: MatchState): MatchState | null {
  const winner = findMatchLeader(state);
  if (!winner && !canEndInDraw(state.format)) return null;
  return withEffect(
    updated(state, {
      phase: 'over',
      set: Math.max(1, state.finishedSets.length),
      score: state.finishedSets.at(-1) ?? NIL_ALL,
      winner,
      ending: winner ? 'played' : 'draw',
    }),
    winner ? { kind: 'matchWon', team: winner } : { kind: 'matchDrawn' },
  );
}

/** Ends play at the current score. A set in play goes to its leader, or is drawn. */
export function endPlay(state: MatchState): MatchState {
  const recorded = state.phase === 'playing' ? recordSet(state, leaderOf(state.score)) : state;
  return finishMatch(recorded) ?? requireDecidingRally(state);
}

/** Ends the current set, and the match if no set follows. A null `winner` draws the set. */
export function closeSet(state: MatchState, winner: Side | null): MatchState {
  const interval = startInterval(recordSet(state, winner));
  return hasSetsLeft(interval) && !state.nextRallyDecidesMatch ? interval : endPlay(interval);
}

export function endSetOnTime(state: MatchState): MatchState {
  const leader = leaderOf(state.score);
  if (!leader && !allowsDrawnSets(state.format))
    return withEffect(updated(state, { nextRallyDecides: true }), { kind: 'nextRallyDecides' });
  return state.set === mostSets(state.format) ? endPlay(state) : closeSet(state, leader);
}
