import { likelyOpening } from '@/core/match/lineup';
import { bySide, type Sides } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { SetOpening } from '@/core/schemas/setup';

/** Null is a position still to be filled. */
export type Positions = readonly (number | null)[];

export type LineupDraft = { positions: Positions; liberos: number[] };

export type Draft = Omit<SetOpening, 'lineups'> & { lineups: Sides<LineupDraft> };

/** The likely opening, but a real roster's first lineup is not guessed when there is a choice. */
export function firstDraft(state: MatchState): Draft {
  const likely = likelyOpening(state);
  const lineups = bySide((side) => {
    const { positions, liberos } = likely.lineups[side];
    const { players } = state.teams[side];
    const isGuess =
      state.set === 1 &&
      players.some(({ name }) => name) &&
      players.length > positions.length + liberos.length;
    const places = Array.from({ length: state.format.playersOnCourt }, (_, index) =>
      isGuess ? null : (positions[index] ?? null),
    );
    return { positions: places, liberos };
  });
  return { ...likely, lineups };
}

/** Whoever stood there takes the player's old place, on the court or on the bench. */
export const placed = (positions: Positions, player: number, at: number): Positions =>
  positions.map((standing, index) => {
    if (index === at) return player;
    return standing === player ? (positions[at] ?? null) : standing;
  });

export const benched = (positions: Positions, player: number): Positions =>
  positions.map((standing) => (standing === player ? null : standing));

export const filled = (positions: Positions) => positions.filter((player) => player !== null);
