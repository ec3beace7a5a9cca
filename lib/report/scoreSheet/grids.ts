import type { ServiceBox } from '@/core/scoreSheet/serviceBoxes';
import { html, type Content } from '../html';
import { circleIf } from './cells';

/** Items fill each column from the top before the next. Sizes are in pixels. */
type GridSize = { width: number; height: number; rowCount: number; fontSize: number };

const getGridStyle = ({ width, height, rowCount, fontSize }: GridSize) =>
  `width:${width}px;height:${height}px;font-size:${fontSize}px;grid-template-rows:repeat(${rowCount},minmax(0,1fr))`;

/** The service boxes of one player. `crossedRound` holds the receiving team's X. */
export function renderServiceRounds(
  size: GridSize,
  rounds: number[],
  boxes: readonly ServiceBox[],
  crossedRound?: number,
) {
  const renderRound = (round: number) => {
    const box = boxes.find((candidate) => candidate.round === round);
    const content: Content = round === crossedRound ? 'X' : circleIf(box?.isFinal, box?.points);
    const roundNumber = html`<small>${round + 1}</small>`;
    return content === undefined ? roundNumber : html`<i>${roundNumber}${content}</i>`;
  };
  return html`<div class="rounds" style="${getGridStyle(size)}">${rounds.map(renderRound)}</div>`;
}

/** The totals above `from`, up to `to`, are struck through, or circled if in `penaltyPoints`. */
export type WonPoints = { from: number; to: number; penaltyPoints: readonly number[] };

export function renderPoints(
  size: GridSize,
  totals: number[],
  { from, to, penaltyPoints }: WonPoints,
) {
  const renderTotal = (total: number) => {
    if (total <= from || total > to) return html`<i>${total}</i>`;
    return html`<i class="${penaltyPoints.includes(total) ? 'penalty' : 'won'}">${total}</i>`;
  };
  return html`<div class="points" style="${getGridStyle(size)}">${totals.map(renderTotal)}</div>`;
}
