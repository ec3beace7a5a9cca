import type { Refusal } from '@/core/log/refusal';
import type { MatchSetup, SetOpening } from '@/core/schemas/setup';
import { whyIneligible } from './eligibility';
import { checkLineup, lastingLiberos } from './lineup';
import { firstRepeated, shirtNumbers } from './roster';
import { awardPoint } from './scoring';
import { bySide } from './sides';
import { updated, courtFor, unstartedMatch, type MatchState } from './state';

export function startSet(state: MatchState, opening: SetOpening): MatchState | Refusal {
  if (state.phase === 'playing') return { refused: 'setInPlay' };
  const { lineups, firstServer, left } = opening;
  const refusal = checkLineup(state, 'A', lineups.A) ?? checkLineup(state, 'B', lineups.B);
  if (refusal) return refusal;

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
  return state.owedPoints.reduce(
    awardPoint,
    updated(state, {
      phase: 'playing',
      openings: { ...state.openings, [state.set]: opening },
      serving: firstServer,
      left,
      courts,
      switchedAt: 0,
      technicalTimeoutTaken: false,
      owedPoints: [],
    }),
  );
}

export function startMatch(setup: MatchSetup): MatchState | Refusal {
  const player =
    firstRepeated(shirtNumbers(setup.teams.A)) ?? firstRepeated(shirtNumbers(setup.teams.B));
  if (player !== undefined) return { refused: 'numberTaken', player };
  const state = unstartedMatch(setup);
  return setup.opening ? startSet(state, setup.opening) : state;
}
