import { listOverflowSubstitutions } from '@/core/scoreSheet/substitutions';
import { html } from '../html';
import { createRange, renderRow } from './cells';
import { GAP, listSetNumbers, type Block, type SheetContext } from './context';
import { getPanelHeight, renderLegend, type PanelLayout } from './indoorPanel';
import {
  countSetParts,
  DECIDING_LAYOUT,
  getSetLayout,
  hasThreePanels,
  REGULAR_LAYOUT,
  renderIndoorSet,
} from './indoorSet';
import { createExchangeBlocks } from './exchanges';
import { BODY_HEIGHT, splitIntoChunks } from './pagination';
import { renderSanctions, SANCTION_ROW_COUNT } from './sanctions';
import { createSummaryBlocks } from './summary';

const SETS_PER_ROW = 2;
const FIRST_PAGE_ROW_COUNT = 2;

function createSetRow(context: SheetContext, layout: PanelLayout, sets: number[], part = 0): Block {
  const boxes = sets.map((set) => renderIndoorSet(context, set, part));
  return {
    height: getPanelHeight(layout),
    content: renderRow(renderLegend(context, layout), html`<div class="beside">${boxes}</div>`),
  };
}

/** The blocks of the first page, which they fill exactly, and then whatever did not fit on it. */
export function listIndoorBlocks(context: SheetContext): Block[] {
  const { t, sheet } = context;
  const setNumbers = listSetNumbers(sheet);
  const decidingSet = setNumbers.find((set) => hasThreePanels(context, set));
  const regularSets = setNumbers.filter((set) => set !== decidingSet);
  const rows = splitIntoChunks(regularSets, SETS_PER_ROW).map((sets) =>
    createSetRow(context, REGULAR_LAYOUT, sets),
  );
  const firstRows = rows.slice(0, FIRST_PAGE_ROW_COUNT);

  const { summary, furtherRemarks } = createSummaryBlocks(context, {
    height: firstRows.reduce((remaining, { height }) => remaining - height - GAP, BODY_HEIGHT),
    topBlock: decidingSet ? createSetRow(context, DECIDING_LAYOUT, [decidingSet]) : null,
    sideBox: renderSanctions(context),
    unlistedSanctions: sheet.sanctions.slice(SANCTION_ROW_COUNT),
  });
  const continuedSets = sheet.sets.flatMap((figures) =>
    createRange(countSetParts(context, figures) - 1, 1).map((part) =>
      createSetRow(context, getSetLayout(context, figures.set), [figures.set], part),
    ),
  );
  return [
    ...firstRows,
    summary,
    ...rows.slice(FIRST_PAGE_ROW_COUNT),
    ...continuedSets,
    ...createExchangeBlocks(
      context,
      t('scoreSheet.continued', { title: t('report.substitutions') }),
      ({ substitutions }) => listOverflowSubstitutions(substitutions),
    ),
    ...furtherRemarks,
  ];
}
