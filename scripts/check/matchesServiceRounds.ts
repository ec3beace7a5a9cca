import { bySide, opponentOf, type Side } from '@/core/match/sides';
import type { ServiceBox } from '@/core/scoreSheet/serviceBoxes';
import type { SetFigures } from '@/core/scoreSheet/setFigures';

/** The totals in `boxes` in the order in which a referee reads them: round by round, from I on. */
const readTotals = (boxes: readonly ServiceBox[], currentPoints: number) =>
  [...boxes]
    .sort((a, b) => a.round - b.round || a.column - b.column)
    .map(({ points }) => points ?? currentPoints);

/** Reconstructs the winners of a set's rallies, such as "ABBA", from its service rounds. */
export function readRallyOrder({ play, score }: SetFigures): string {
  if (!play) return '';
  const totals = bySide((side) => readTotals(play.teams[side].serviceBoxes, score[side]));
  const readTurn = (side: Side, turn: number) => {
    const previousTotal = totals[side][turn - 1] ?? 0;
    return side.repeat((totals[side][turn] ?? previousTotal) - previousTotal);
  };
  const turnCount = Math.max(totals.A.length, totals.B.length);
  return Array.from(
    { length: turnCount },
    (_, turn) => readTurn(play.firstServer, turn) + readTurn(opponentOf(play.firstServer), turn),
  ).join('');
}
