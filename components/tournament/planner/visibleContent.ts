import { range } from '@/core/tournament/lists';
import type { Size } from '@/lib/hooks/useMeasuredSize';
import {
  CELL_GAP,
  getColumnIndex,
  getColumnLeft,
  getRowIndex,
  HEADER_HEIGHT,
  TIME_WIDTH,
  type PlannerLayout,
  type Point,
} from './layout';

/** Covers the rounding of the scroll offsets, and a fling between two renders. */
const OVERSCAN = 240;

/** A part of the grid. `x` and `y` are scroll offsets. */
type Region = Size & Point;

interface CellIndexes {
  rowIndex: number;
  columnIndex: number;
}

export const addOverscan = ({ x, y, width, height }: Region): Region => ({
  x: x - OVERSCAN,
  y: y - OVERSCAN,
  width: width + 2 * OVERSCAN,
  height: height + 2 * OVERSCAN,
});

/**
 * The rows and cells of a region. The cell at `keptCell` is always included, because a drag is
 * cancelled if the view that it began on unmounts.
 */
export function getVisibleContent(
  layout: PlannerLayout,
  { x, y, width, height }: Region,
  keptCell?: CellIndexes,
) {
  const rows = layout.rows.slice(
    getRowIndex(layout, y),
    getRowIndex(layout, y + height - HEADER_HEIGHT) + 1,
  );
  const firstColumn = getColumnIndex(layout, x);
  const columnCount = getColumnIndex(layout, x + width) - firstColumn + 1;
  const indexes = rows.flatMap(({ index }) =>
    range(columnCount).map((offset) => ({ rowIndex: index, columnIndex: firstColumn + offset })),
  );
  const isKept = ({ rowIndex, columnIndex }: CellIndexes) =>
    rowIndex === keptCell?.rowIndex && columnIndex === keptCell.columnIndex;
  if (keptCell && !indexes.some(isKept)) indexes.push(keptCell);
  indexes.sort((a, b) => a.rowIndex - b.rowIndex || a.columnIndex - b.columnIndex);

  const cells = indexes.flatMap(({ rowIndex, columnIndex }) => {
    const { row, top = 0 } = layout.rows[rowIndex] ?? {};
    const cell = row?.kind === 'slots' && row.cells[columnIndex];
    const left = getColumnLeft(layout, columnIndex);
    return cell ? { key: `${rowIndex}/${columnIndex}`, cell, left, top } : [];
  });
  return { rows, cells };
}

/** The scroll offsets that show a cell, with the row before it. An axis on which it is visible stays. */
export function getRevealOffset(
  layout: PlannerLayout,
  { x, y, width, height }: Region,
  { rowIndex, columnIndex }: CellIndexes,
): Point {
  const left = getColumnLeft(layout, columnIndex);
  const top = layout.rows[rowIndex]?.top ?? 0;
  const isInViewX = left >= x + TIME_WIDTH && left + layout.columnWidth - CELL_GAP <= x + width;
  const isInViewY = top >= y && top + layout.slotHeight <= y + height - HEADER_HEIGHT;
  const maxX = Math.max(0, layout.width - width);
  const maxY = Math.max(0, layout.height - (height - HEADER_HEIGHT));
  return {
    x: isInViewX ? x : Math.min(maxX, left - TIME_WIDTH),
    y: isInViewY ? y : Math.min(maxY, layout.rows[rowIndex - 1]?.top ?? 0),
  };
}
