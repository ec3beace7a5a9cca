import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { getServingColumn, type ColumnState } from './lineupColumns';

/** One turn of service. */
export interface ServiceBox {
  /** The server's lineup column, from 0. */
  column: number;
  /** The index of the box in its column. */
  round: number;
  /** The team's points when the turn ended. Null while the turn lasts. */
  points: number | null;
  /** Holds the team's final total, and is circled. */
  isFinal: boolean;
  /** The turn lasted beyond the set's first side switch. */
  isAfterSwitch: boolean;
}

interface Options {
  side: Side;
  /** The first box of the first column holds an X: the team rotates before its first serve. */
  skipsFirstBox: boolean;
  /** Null while the set is in play. */
  finalPoints: number | null;
}

export const hasSwitchedSides = (state: MatchState) => state.switchedAt > 0;

/** How many rounds `boxes` span: at least one. */
export const countRounds = (boxes: readonly ServiceBox[]) =>
  Math.max(0, ...boxes.map(({ round }) => round)) + 1;

/** Lists a team's turns of service in one set, in order, from the set's states while in play. */
export function listServiceBoxes(
  columnStates: readonly ColumnState[],
  { side, skipsFirstBox, finalPoints }: Options,
): ServiceBox[] {
  const boxes: ServiceBox[] = [];

  function appendBox(column: number, state: MatchState): ServiceBox {
    const skippedCount = skipsFirstBox && column === 0 ? 1 : 0;
    const round = skippedCount + boxes.filter((box) => box.column === column).length;
    const isAfterSwitch = hasSwitchedSides(state);
    const box = { column, round, points: null, isFinal: false, isAfterSwitch };
    boxes.push(box);
    return box;
  }

  for (const columnState of columnStates) {
    const { state } = columnState;
    const column = state.serving === side ? getServingColumn(columnState, side) : null;
    const openBox = boxes.find(({ points }) => points === null);
    if (openBox?.column === column) {
      openBox.isAfterSwitch = hasSwitchedSides(state);
    } else {
      if (openBox) openBox.points = state.score[side];
      if (column !== null) appendBox(column, state);
    }
    // Cancelled points are also removed from the boxes that included them.
    for (const box of boxes) box.points &&= Math.min(box.points, state.score[side]);
  }

  const last = columnStates.at(-1);
  if (!last || finalPoints === null) return boxes;
  // The final total goes in the open box, or in one that already holds it, or in the next server's.
  const lastBox = boxes.at(-1);
  const finalBox =
    lastBox && (lastBox.points ?? finalPoints) === finalPoints
      ? lastBox
      : appendBox(getServingColumn(last, side, 1), last.state);
  finalBox.points = finalPoints;
  finalBox.isFinal = true;
  return boxes;
}
