import type { MatchViolation } from '@/core/log/violation';
import { err, ok, type Result } from '@/core/result';
import type { MatchSetup, SetOpening } from '@/core/schemas/setup';
import { whyIneligible } from './eligibility';
import { checkLineup, lastingLiberos } from './lineup';
import { firstRepeated, shirtNumbers } from './roster';
import { awardPoint } from './scoring';
import { getStartingScore } from './setRules';
import { bySide } from './sides';
import { updated, courtFor, unstartedMatch, type MatchState } from './state';

export function startSet(
  state: MatchState,
  opening: SetOpening,
): Result<MatchState, MatchViolation> {
  if (state.phase === 'playing') return err({ code: 'setInPlay' });
  const { lineups, firstServer, left } = opening;
  const violation = checkLineup(state, 'A', lineups.A) ?? checkLineup(state, 'B', lineups.B);
  if (violation) return err(violation);

  // Indoors the receivers rotate before their first serve. Elsewhere their first in order serves.
  const receiversTurn = state.format.rotates ? 0 : -1;
  const courts = bySide((side) => {
    // A banned libero cannot be listed, but is a libero again when the ban ends.
    const banned = state.courts[side].liberos.filter((player) =>
      whyIneligible(state, side, player),
    );
    const { positions, liberos } = lineups[side];
    return courtFor(
      { positions, liberos: [...new Set([...banned, ...lastingLiberos(state, side), ...liberos])] },
      side === firstServer ? 0 : receiversTurn,
    );
  });
  const started = updated(state, {
    phase: 'playing',
    openings: { ...state.openings, [state.set]: opening },
    score: getStartingScore(state.format, state.set),
    serving: firstServer,
    consecutiveServes: 0,
    isClockPaused: false,
    left,
    courts,
    switchedAt: 0,
    technicalTimeoutTaken: false,
    owedPoints: [],
  });
  return ok(state.owedPoints.reduce(awardPoint, started));
}

export function startMatch(setup: MatchSetup): Result<MatchState, MatchViolation> {
  const player =
    firstRepeated(shirtNumbers(setup.teams.A)) ?? firstRepeated(shirtNumbers(setup.teams.B));
  if (player !== undefined) return err({ code: 'numberTaken', player });
  const state = unstartedMatch(setup);
  return setup.opening ? startSet(state, setup.opening) : ok(state);
}
