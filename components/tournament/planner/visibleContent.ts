import { range } from '@/core/tournament/lists';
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

export interface Size {
  width: number;
  height: number;
}

interface CellIndexes {
  rowIndex: number;
  columnIndex: number;
}

/**
 * The rows and cells in or near `viewport`, whose `x` and `y` are the scroll offsets. The cell at
 * `keptCell` is always included, because a drag is cancelled if the view that it began on unmounts.
 */
export function getVisibleContent(
  layout: PlannerLayout,
  { x, y, width, height }: Size & Point,
  keptCell?: CellIndexes,
) {
  const rows = layout.rows.slice(
    getRowIndex(layout, y - OVERSCAN),
    getRowIndex(layout, y + height + OVERSCAN) + 1,
  );
  const firstColumn = getColumnIndex(layout, x - OVERSCAN);
  const columnCount = getColumnIndex(layout, x + width + OVERSCAN) - firstColumn + 1;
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
    if (!cell) return [];
    const frame = {
      left: getColumnLeft(layout, columnIndex),
      top,
      width: layout.columnWidth - CELL_GAP,
      height: layout.slotHeight - CELL_GAP,
    };
    return { key: `${rowIndex}/${columnIndex}`, cell, frame };
  });
  return { rows, cells };
}

/** The scroll offsets that show a cell, with the row before it. An axis on which it is visible stays. */
export function getRevealOffset(
  layout: PlannerLayout,
  { x, y, width, height }: Size & Point,
  { rowIndex, columnIndex }: CellIndexes,
): Point {
  const left = getColumnLeft(layout, columnIndex);
  const top = layout.rows[rowIndex]?.top ?? 0;
  const isInViewX = left >= x + TIME_WIDTH && left + layout.columnWidth - CELL_GAP <= x + width;
  const isInViewY = top >= y && top + layout.slotHeight <= y + height - HEADER_HEIGHT;
  return {
    x: isInViewX ? x : left - TIME_WIDTH,
    y: isInViewY ? y : (layout.rows[rowIndex - 1]?.top ?? 0),
  };
}
