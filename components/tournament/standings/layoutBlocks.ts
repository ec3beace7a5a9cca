import { groupBy, range } from '@/core/tournament/lists';

/** The list measures each item in turn, so a screenful opens sooner as two or three than as rows. */
const ROWS_PER_PART = 6;

/** A block beside another is rendered whole, since their parts would differ in height. */
const MAX_ROWS_SIDE_BY_SIDE = 32;

export interface BlockPart<Block> {
  block: Block;
  from: number;
  to: number;
}

export interface PartRow<Block> {
  parts: BlockPart<Block>[];
  /** The last row of a list can have fewer `parts` than columns. */
  columnCount: number;
}

/** Arranges tables or rankings as list items: side by side if they fit, and otherwise in parts. */
export function layoutBlocks<Block extends { rowCount: number }>(
  blocks: Block[],
  maxColumnCount: number,
): PartRow<Block>[] {
  const columnCount = Math.min(maxColumnCount, blocks.length);
  if (columnCount > 1 && blocks.every(({ rowCount }) => rowCount <= MAX_ROWS_SIDE_BY_SIDE)) {
    const rows = groupBy(blocks, (_, index) => Math.floor(index / columnCount));
    return [...rows.values()].map((row) => ({
      columnCount,
      parts: row.map((block) => ({ block, from: 0, to: block.rowCount })),
    }));
  }
  return blocks.flatMap((block) =>
    range(Math.ceil(block.rowCount / ROWS_PER_PART)).map((index) => ({
      columnCount: 1,
      parts: [{ block, from: index * ROWS_PER_PART, to: (index + 1) * ROWS_PER_PART }],
    })),
  );
}
