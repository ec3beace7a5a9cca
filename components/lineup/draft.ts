import { likelyOpening } from '@/core/match/lineup';
import { shirtNumbers } from '@/core/match/roster';
import { bySide, type Side, type Sides } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import type { SetOpening } from '@/core/schemas/setup';

/** Null is a position still to be filled. */
export type Positions = readonly (number | null)[];

export type LineupDraft = { positions: Positions; liberos: number[] };

export type LineupEdit = { teamId: string; lineup: LineupDraft };

export type Toss = Omit<SetOpening, 'lineups'>;

type Draft = Toss & { lineups: Sides<LineupDraft> };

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

/**
 * Adapts an edited lineup to the current team and format of `side`, which can change during setup.
 * Returns null if it was entered for another team or another number of positions.
 */
export function reconcileLineup(
  state: MatchState,
  side: Side,
  { teamId, lineup }: LineupEdit,
): LineupDraft | null {
  const team = state.teams[side];
  const { playersOnCourt, maxLiberos } = state.format;
  if (teamId !== team.id || lineup.positions.length !== playersOnCourt) return null;

  const isOnRoster = (player: number | null) =>
    player !== null && shirtNumbers(team).includes(player);
  return {
    positions: lineup.positions.map((player) => (isOnRoster(player) ? player : null)),
    liberos: lineup.liberos.filter(isOnRoster).slice(0, maxLiberos),
  };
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
