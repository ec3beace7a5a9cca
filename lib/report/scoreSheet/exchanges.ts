import type { Score, Side } from '@/core/match/sides';
import type { Exchange } from '@/core/match/state';
import type { TeamFigures } from '@/core/scoreSheet/setFigures';
import { createRange, renderBox, renderRow, renderText, renderTitle, TITLE_HEIGHT } from './cells';
import {
  formatScore,
  getTeamOrder,
  renderTeamName,
  SHEET_SIZE,
  type Block,
  type SheetContext,
} from './context';
import { BODY_HEIGHT, splitIntoChunks } from './pagination';

const ROW_HEIGHT = 20;
const WIDTHS = { set: 50, team: 150, exchange: 100 };
const EXCHANGES_PER_ROW = 8;
const ROWS_PER_PAGE = Math.floor((BODY_HEIGHT - TITLE_HEIGHT) / ROW_HEIGHT);

type ExchangeEntry = Exchange & { score: Score };

/** "7 for 5 (12:10)" */
export const formatExchange = (
  { t }: SheetContext,
  side: Side,
  { playerIn, playerOut, score }: ExchangeEntry,
) => `${t('report.exchange', { playerIn, playerOut })} (${formatScore(score, side)})`;

/** A table of the exchanges that `select` returns, by set and team. Empty if there are none. */
export function createExchangeBlocks(
  context: SheetContext,
  title: string,
  select: (figures: TeamFigures) => ExchangeEntry[],
): Block[] {
  const { t, sheet } = context;
  const renderExchanges = (set: number, side: Side, exchanges: ExchangeEntry[]) => {
    const texts = exchanges.map((exchange) => formatExchange(context, side, exchange));
    return renderRow(
      renderText(WIDTHS.set, ROW_HEIGHT, 'text', t('stats.set', { set })),
      renderTeamName(context, WIDTHS.team, ROW_HEIGHT, side),
      createRange(EXCHANGES_PER_ROW).map((index) =>
        renderText(WIDTHS.exchange, ROW_HEIGHT, 'text', texts[index]),
      ),
    );
  };
  const rows = sheet.sets.flatMap(({ set, play }) =>
    getTeamOrder(sheet).flatMap((side) =>
      splitIntoChunks(play ? select(play.teams[side]) : [], EXCHANGES_PER_ROW).map((exchanges) =>
        renderExchanges(set, side, exchanges),
      ),
    ),
  );
  return splitIntoChunks(rows, ROWS_PER_PAGE).map((pageRows) => ({
    height: TITLE_HEIGHT + pageRows.length * ROW_HEIGHT,
    content: renderBox('exchanges', renderTitle(SHEET_SIZE.width, title), pageRows),
  }));
}
