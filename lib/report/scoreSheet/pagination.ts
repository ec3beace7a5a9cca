import { createRange } from './cells';
import { GAP, SHEET_SIZE, type Block } from './context';
import { HEADER_HEIGHT } from './header';

/** Pixels of a page under its header. */
export const BODY_HEIGHT = SHEET_SIZE.height - HEADER_HEIGHT - GAP;

export const splitIntoChunks = <T>(items: readonly T[], size: number): T[][] =>
  createRange(Math.ceil(items.length / size)).map((index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Distributes `blocks` over pages, in order. */
export function paginate(blocks: readonly Block[]): Block[][] {
  const pages: Block[][] = [];
  let remainingHeight = 0;
  for (const block of blocks) {
    if (block.height > remainingHeight) {
      pages.push([]);
      remainingHeight = BODY_HEIGHT;
    }
    pages.at(-1)?.push(block);
    remainingHeight -= block.height + GAP;
  }
  return pages;
}
