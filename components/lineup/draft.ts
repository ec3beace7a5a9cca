import { whyIneligible } from '@/core/match/eligibility';
import { likelyOpening, previousLineup } from '@/core/match/lineup';
import { bySide, SIDES, withSide, type Side, type Sides } from '@/core/match/sides';
import { updated, type MatchState } from '@/core/match/state';
import { withTypedPlayers } from '@/core/match/typedPlayers';
import type { LineupEdit, OpeningEdits } from '@/core/schemas/openingEdits';
import type { SetOpening } from '@/core/schemas/setup';

/** Null is a position still to be filled. */
export type Positions = readonly (number | null)[];

export type LineupDraft = LineupEdit['lineup'];

export type Toss = Omit<SetOpening, 'lineups'>;

type Draft = Toss & { lineups: Sides<LineupDraft> };

const padPositions = ({ format }: MatchState, positions: Positions): Positions =>
  Array.from({ length: format.playersOnCourt }, (_, index) => positions[index] ?? null);

/** A recorded opening, with a null for each position that a short-handed team left empty. */
export const toDraft = (state: MatchState, opening: SetOpening): Draft => ({
  ...opening,
  lineups: bySide((side) => {
    const { positions, liberos } = opening.lineups[side];
    return { positions: padPositions(state, positions), liberos };
  }),
});

/**
 * The likely opening without its guesses: the first lineup of a roster with a bench is empty, and so
 * is the position of a starter who may no longer play.
 */
export function firstDraft(state: MatchState): Draft {
  const likely = likelyOpening(state);
  const lineups = bySide((side) => {
    const { liberos } = likely.lineups[side];
    const { positions } = previousLineup(state, side) ?? likely.lineups[side];
    const { players } = state.teams[side];
    const isGuess =
      state.set === 1 &&
      players.some(({ name }) => name) &&
      players.length > positions.length + liberos.length;
    return { positions: padPositions(state, isGuess ? [] : positions), liberos };
  });
  return { ...likely, lineups };
}

const isEditForTeam = ({ teams, format }: MatchState, side: Side, { teamId, lineup }: LineupEdit) =>
  !format.scoreOnly &&
  teamId === teams[side].id &&
  lineup.positions.length === format.playersOnCourt;

/** Returns `state` with the shirt numbers typed in `edits` on its rosters. */
export function applyTypedNumbers(
  state: MatchState,
  edits: OpeningEdits,
  sidesWithoutRoster: readonly Side[],
): MatchState {
  return SIDES.reduce((current, side) => {
    const edit = edits.lineups[side];
    if (!edit?.typedNumbers || !isEditForTeam(current, side, edit)) return current;
    const team = current.teams[side];
    const teams = withSide(
      current.teams,
      side,
      edit.replacesRoster && sidesWithoutRoster.includes(side) ? { ...team, players: [] } : team,
    );
    return withTypedPlayers(updated(current, { teams }), side, edit.typedNumbers);
  }, state);
}

/**
 * Adapts an edited lineup to the current team and format of `side`, which can change during setup.
 * Returns null if it was entered for another team or another number of positions.
 */
export function reconcileLineup(
  state: MatchState,
  side: Side,
  edit: LineupEdit,
): LineupDraft | null {
  if (!isEditForTeam(state, side, edit)) return null;
  const { maxLiberos } = state.format;
  const { lineup } = edit;

  const isEligible = (player: number | null) =>
    player !== null && !whyIneligible(state, side, player);
  return {
    positions: lineup.positions.map((player) => (isEligible(player) ? player : null)),
    liberos: lineup.liberos.filter(isEligible).slice(0, maxLiberos),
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
