import type { SanctionEntry } from '@/core/scoreSheet/scoreSheet';
import { html, type Content } from '../html';
import { renderApproval } from './approval';
import { GAP, SHEET_SIZE, type Block, type SheetContext } from './context';
import { layOutRemarks } from './remarks';
import { listRemarkTexts } from './remarkTexts';
import { renderResults, RESULTS_WIDTH } from './results';
import { renderRosters, ROSTERS_WIDTH } from './rosters';

/** The box at the bottom left. Its height is also that of the boxes beside it. */
export const SIDE_BOX_SIZE = { width: 150, height: 256 };

const LEFT_WIDTH = SHEET_SIZE.width - ROSTERS_WIDTH - GAP;
const APPROVAL_WIDTH = LEFT_WIDTH - SIDE_BOX_SIZE.width - RESULTS_WIDTH - 2 * GAP;
const MIN_APPROVAL_HEIGHT = 166;

interface SummaryOptions {
  height: number;
  /** Drawn above the other boxes, to the left of the rosters. */
  topBlock: Block | null;
  /** A box of `SIDE_BOX_SIZE`. */
  sideBox: Content;
  /** Sanctions that have no cell of their own, and are written as remarks. */
  unlistedSanctions: SanctionEntry[];
}

/**
 * Lays out remarks, approval, results and rosters. The remarks take a row of their own if `height`
 * leaves one, and otherwise share the approval's column.
 */
export function createSummaryBlocks(context: SheetContext, options: SummaryOptions) {
  const { height, topBlock, sideBox, unlistedSanctions } = options;
  const rowHeight = SIDE_BOX_SIZE.height;
  const spareHeight = height - rowHeight - GAP - (topBlock ? topBlock.height + GAP : 0);
  const hasRemarksRow = spareHeight > 0;
  const remarks = layOutRemarks(
    context,
    listRemarkTexts(context, unlistedSanctions),
    hasRemarksRow
      ? { width: LEFT_WIDTH, height: spareHeight }
      : { width: APPROVAL_WIDTH, height: rowHeight - MIN_APPROVAL_HEIGHT - GAP },
  );
  const approvalHeight = hasRemarksRow ? rowHeight : MIN_APPROVAL_HEIGHT;
  const approval = renderApproval(context, APPROVAL_WIDTH, approvalHeight);
  const content = html`<div class="beside">
    <div class="stack">
      ${topBlock?.content}${hasRemarksRow && remarks.box}
      <div class="beside">
        ${sideBox}
        <div class="stack">${!hasRemarksRow && remarks.box}${approval}</div>
        ${renderResults(context, rowHeight)}
      </div>
    </div>
    ${renderRosters(context, height)}
  </div>`;
  return { summary: { height, content }, furtherRemarks: remarks.overflow };
}
