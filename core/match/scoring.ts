import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { CorrectionOf } from '@/core/schemas/correction';
import { serverOf } from './court';
import { awaitedReplacement } from './eligibility';
import { closeSet } from './endings';
import { keepLiberoInBackRow, noteLiberoServe } from './libero';
import { getStartingScore, isSideSwitchDue, isTechnicalTimeoutDue, winsSet } from './setRules';
import { leaderOf, opponentOf, plusOne, withSide, type Side } from './sides';
import { updated, withCourt, withEffect, type Effect, type MatchState } from './state';

export const swapSides = (state: MatchState): MatchState =>
  updated(state, { left: opponentOf(state.left) });

function takeNextTurn(state: MatchState, team: Side): MatchState {
  const next = withCourt(state, team, { turn: state.courts[team].turn + 1 });
  return keepLiberoInBackRow(next, team);
}

/** Counts a rally that the serving team won, and applies `format.serveLimit` when it is reached. */
function applyServeLimit(state: MatchState): MatchState {
  const { serveLimit } = state.format;
  if (!serveLimit) return state;
  const consecutiveServes = state.consecutiveServes + 1;
  if (consecutiveServes < serveLimit.serves) return updated(state, { consecutiveServes });

  const keepsServe = serveLimit.outcome === 'rotate';
  const team = keepsServe ? state.serving : opponentOf(state.serving);
  const next = withEffect(updated(state, { serving: team, consecutiveServes: 0 }), {
    kind: keepsServe ? 'serveLimitRotation' : 'serveLimitSideOut',
    team,
  });
  return takeNextTurn(next, team);
}

function addPoint(state: MatchState, point: Extract<Effect, { kind: 'point' }>): MatchState {
  const { team } = point;
  const score = plusOne(state.score, team);
  let next = updated(state, {
    score,
    serving: team,
    consecutiveServes: team === state.serving ? state.consecutiveServes : 0,
    rallies: state.rallies + 1,
    effects: [...state.effects, point],
  });
  if (state.nextRallyDecidesMatch) return closeSet(next, leaderOf(score));
  if (winsSet(state, score, team)) return closeSet(next, team);

  if (team !== state.serving) next = takeNextTurn(next, team);
  else if (point.serve) next = applyServeLimit(next);
  if (isSideSwitchDue(next)) {
    next = withEffect(updated(swapSides(next), { switchedAt: score.A + score.B }), {
      kind: 'sideSwitch',
    });
  }
  if (isTechnicalTimeoutDue(next)) {
    next = withEffect(updated(next, { technicalTimeoutTaken: true }), { kind: 'technicalTimeout' });
  }
  return next;
}

export function playRally(state: MatchState, team: Side): Result<MatchState, MatchViolation> {
  const awaited = awaitedReplacement(state);
  if (awaited) return err({ code: 'replaceFirst', player: awaited.player });
  const serve = { team: state.serving, player: serverOf(state) };
  return ok(addPoint(noteLiberoServe(state), { kind: 'point', team, serve }));
}

/** A point that nobody served for. Between sets it waits for the next one. */
export const awardPoint = (state: MatchState, team: Side): MatchState =>
  state.phase === 'playing'
    ? addPoint(state, { kind: 'point', team, serve: null })
    : updated(state, { owedPoints: [...state.owedPoints, team] });

/** After a rotation fault. The opponent keeps its points, and both teams their rotations. */
export function cancelPoints(
  state: MatchState,
  { team, count, pointToOpponent }: CorrectionOf<'cancelPoints'>,
): Result<MatchState, MatchViolation> {
  const points = state.score[team];
  const pointsWon = points - getStartingScore(state.format, state.set)[team];
  if (count > pointsWon) return err({ code: 'tooManyPoints', limit: pointsWon });
  const opponent = opponentOf(team);
  const next = updated(state, { score: withSide(state.score, team, points - count) });
  if (winsSet(next, next.score, opponent)) return ok(closeSet(next, opponent));
  return ok(pointToOpponent ? awardPoint(next, opponent) : next);
}
