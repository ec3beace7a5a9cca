import { SPACE } from '@/constants/layout';
import type { PlannerGrid, PlannerRow } from '@/core/tournament/planner/grid';
import { findFirstIndex } from '@/core/tournament/timetable/occupiedSlots';

export const TIME_WIDTH = 48;
export const HEADER_HEIGHT = 28;
export const CELL_GAP = SPACE.sm;

const HEADING_HEIGHT = 32;
const BREAK_HEIGHT = 48;
const COLUMN_WIDTH = { min: 138, max: 360 };
const MAX_FONT_SCALE = 1.15;

/** A tile's padding and borders, and the height of each kind of line in it. */
const TILE = { frame: 16, caption: 18, team: 20 };

export interface Point {
  x: number;
  y: number;
}

interface Options {
  viewportWidth: number;
  fontScale: number;
  /** The most sides of any fixture: more than two if there are heats. */
  sideCount: number;
  hasDuty: boolean;
}

/** The geometry of `grid`. Widths and heights include the gap to the next cell. */
export function layoutPlanner(
  grid: PlannerGrid,
  { viewportWidth, fontScale, sideCount, hasDuty }: Options,
) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const textHeight = TILE.caption * (hasDuty ? 2 : 1) + TILE.team * sideCount;
  const slotHeight = Math.ceil(TILE.frame + textHeight * scale) + CELL_GAP;
  const fittedWidth = Math.floor((viewportWidth - TIME_WIDTH + CELL_GAP) / grid.courts.length);
  const columnWidth = Math.min(
    COLUMN_WIDTH.max,
    Math.max(Math.ceil(COLUMN_WIDTH.min * scale), fittedWidth),
  );
  const getHeight = ({ kind }: PlannerRow) =>
    kind === 'slots' ? slotHeight : kind === 'break' ? BREAK_HEIGHT : HEADING_HEIGHT;

  let height = 0;
  const rows = grid.rows.map((row, index) => {
    const top = height;
    height += getHeight(row);
    return { row, index, top, height: getHeight(row) };
  });
  const width = TIME_WIDTH + grid.courts.length * columnWidth - CELL_GAP;
  return { rows, columnWidth, slotHeight, width, height };
}

export type PlannerLayout = ReturnType<typeof layoutPlanner>;
export type PositionedRow = PlannerLayout['rows'][number];

export const getColumnLeft = ({ columnWidth }: PlannerLayout, columnIndex: number) =>
  TIME_WIDTH + columnIndex * columnWidth;

export const getColumnIndex = ({ columnWidth }: PlannerLayout, x: number) =>
  Math.floor((x - TIME_WIDTH) / columnWidth);

/** Returns the number of rows if `y` is below the last one. */
export const getRowIndex = ({ rows }: PlannerLayout, y: number) =>
  findFirstIndex(rows, ({ top, height }) => top + height > y);

/** The cell under `point`, which is relative to the viewport, at the scroll offset `offset`. */
export function findCellAt(layout: PlannerLayout, point: Point, offset: Point) {
  if (point.x < TIME_WIDTH || point.y < HEADER_HEIGHT) return null;
  const row = layout.rows[getRowIndex(layout, point.y - HEADER_HEIGHT + offset.y)]?.row;
  return (row?.kind === 'slots' && row.cells[getColumnIndex(layout, point.x + offset.x)]) || null;
}
