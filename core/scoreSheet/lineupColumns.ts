import { regularIn, servingSlot } from '@/core/match/court';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';

/** A state of a set, and the player whom each of one team's lineup columns then stands for. */
export interface ColumnState {
  state: MatchState;
  /** Null where a short-handed team has a gap. */
  players: (number | null)[];
}

/** A substitute takes over the column of the player who left, and a latecomer the first free one. */
export function trackColumns(states: readonly MatchState[], side: Side): ColumnState[] {
  let players: ColumnState['players'] = [];
  return states.map((state) => {
    const { slots } = state.courts[side];
    const entering = slots.filter((player) => !players.includes(player));
    const replaced = players.map((player) =>
      player === null || slots.includes(player) ? player : (entering.shift() ?? null),
    );
    const filled = replaced.map((player) => player ?? entering.shift() ?? null);
    players = [...filled, ...entering];
    return { state, players };
  });
}

/** The column of the player who holds the turn of service of `side`, or a later turn by `offset`. */
export function getServingColumn({ state, players }: ColumnState, side: Side, offset = 0): number {
  const court = { ...state.courts[side], turn: state.courts[side].turn + offset };
  const hasLineup = court.slots.length > 0;
  return hasLineup
    ? players.indexOf(regularIn(court, servingSlot(court)))
    : court.turn % state.format.playersOnCourt;
}
