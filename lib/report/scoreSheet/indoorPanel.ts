import { POSITION_NAMES } from '@/core/match/court';
import type { Side } from '@/core/match/sides';
import type { TeamFigures } from '@/core/scoreSheet/setFigures';
import { getColumnSubstitutions, type Stoppage } from '@/core/scoreSheet/substitutions';
import { html, type Content } from '../html';
import {
  circleIf,
  createRange,
  renderBox,
  renderCell,
  renderColumn,
  renderRow,
  renderText,
} from './cells';
import { formatScore, getServeText, renderTeamName, type SheetContext } from './context';
import { renderPoints, renderServiceRounds } from './grids';

const HEIGHTS = { head: 20, position: 9, starter: 14, substitute: 14, score: 12, round: 15 };
const TIMEOUT_LABEL_HEIGHT = 8;
const SERVE_WIDTH = 40;
/** A panel is this many service boxes wide, however many players share them. */
const BOXES_PER_ROW = 12;

export const TIMEOUTS_PER_PANEL = 2;
export const PANEL_HEAD_HEIGHT = HEIGHTS.head;
export const LEGEND_WIDTH = 56;

export interface PanelLayout {
  lineupWidth: number;
  pointsWidth: number;
  roundRowCount: number;
  pointRowCount: number;
  pointCount: number;
}

export interface Panel {
  /** Null, like `figures`, in a set that has not begun. */
  side: Side | null;
  figures: TeamFigures | null;
  /** Null where the panel does not say: before the set, and after the change of sides. */
  servesFirst: boolean | null;
  /** The team's total before the panel's first rally, and after its last. */
  points: { from: number; to: number };
  /** The cell above the points column. */
  corner: Content;
}

export const getPanelHeight = ({ roundRowCount }: PanelLayout) =>
  HEIGHTS.head +
  HEIGHTS.position +
  HEIGHTS.starter +
  HEIGHTS.substitute +
  2 * HEIGHTS.score +
  roundRowCount * HEIGHTS.round;

export const getRoundCount = ({ roundRowCount }: PanelLayout, playersOnCourt: number) =>
  roundRowCount * Math.floor(BOXES_PER_ROW / playersOnCourt);

/** Names the rows of the panels to its right. */
export const renderLegend = ({ t }: SheetContext, { roundRowCount }: PanelLayout) =>
  renderBox(
    'legend',
    renderText(LEGEND_WIDTH, HEIGHTS.head, 'label', t('scoreSheet.team')),
    renderText(LEGEND_WIDTH, HEIGHTS.position + HEIGHTS.starter, 'label', t('scoreSheet.starters')),
    renderText(LEGEND_WIDTH, HEIGHTS.substitute, 'label', t('scoreSheet.substitute')),
    renderText(LEGEND_WIDTH, HEIGHTS.score, 'label', t('scoreSheet.entry')),
    renderText(LEGEND_WIDTH, HEIGHTS.score, 'label', t('scoreSheet.return')),
    renderText(LEGEND_WIDTH, roundRowCount * HEIGHTS.round, 'label', t('scoreSheet.serviceRounds')),
  );

const renderScoreCell = (width: number, side: Side | null, stoppage?: Stoppage) =>
  renderText(width, HEIGHTS.score, 'score', side && stoppage && formatScore(stoppage.score, side));

function renderLineup({ sheet }: SheetContext, layout: PanelLayout, panel: Panel, part: number) {
  const { side, figures, servesFirst } = panel;
  const { playersOnCourt } = sheet.format;
  const width = layout.lineupWidth / playersOnCourt;
  const roundCount = getRoundCount(layout, playersOnCourt);
  const rowCount = layout.roundRowCount;

  return createRange(playersOnCourt).map((column) => {
    const { entry, starterReturn, overflow } = getColumnSubstitutions(
      figures?.substitutions ?? [],
      column,
    );
    const cells = [
      renderCell(width, HEIGHTS.position, 'label', POSITION_NAMES[column]),
      renderCell(width, HEIGHTS.starter, 'number', figures?.starters[column]),
      renderCell(width, HEIGHTS.substitute, 'number', [
        circleIf(!!starterReturn, entry?.playerIn),
        overflow.length > 0 && '+',
      ]),
      renderScoreCell(width, side, entry),
      renderScoreCell(width, side, starterReturn),
      renderServiceRounds(
        { width, height: rowCount * HEIGHTS.round, rowCount, fontSize: 9 },
        createRange(roundCount, part * roundCount),
        figures?.serviceBoxes.filter((box) => box.column === column) ?? [],
        servesFirst === false && column === 0 ? 0 : undefined,
      ),
    ];
    return html`<div class="lineup-column">${cells}</div>`;
  });
}

/** A blank panel has both words, for the scorer to mark one. */
function getPanelServeText(context: SheetContext, { side, servesFirst }: Panel) {
  if (!side) return `${getServeText(context, true)} / ${getServeText(context, false)}`;
  return servesFirst !== null && getServeText(context, servesFirst);
}

/** One team in one set. `part` counts from 0, and selects the rounds, points and timeouts shown. */
export function renderPanel(
  context: SheetContext,
  layout: PanelLayout,
  panel: Panel,
  part: number,
) {
  const { t } = context;
  const { lineupWidth, pointsWidth, pointCount, pointRowCount } = layout;
  const { side, figures, points, corner } = panel;
  const timeoutsHeight = TIMEOUT_LABEL_HEIGHT + TIMEOUTS_PER_PANEL * HEIGHTS.score;
  const pointsHeight = getPanelHeight(layout) - HEIGHTS.head - timeoutsHeight;

  const lineup = renderColumn(
    renderRow(
      renderTeamName(context, lineupWidth - SERVE_WIDTH, HEIGHTS.head, side),
      renderText(SERVE_WIDTH, HEIGHTS.head, 'label', getPanelServeText(context, panel)),
    ),
    renderRow(renderLineup(context, layout, panel, part)),
  );
  const pointsColumn = renderColumn(
    corner,
    renderPoints(
      { width: pointsWidth, height: pointsHeight, rowCount: pointRowCount, fontSize: 6.5 },
      createRange(pointCount, part * pointCount + 1),
      { ...points, penaltyPoints: figures?.penaltyPoints ?? [] },
    ),
    renderText(pointsWidth, TIMEOUT_LABEL_HEIGHT, 'label', t('report.timeouts')),
    createRange(TIMEOUTS_PER_PANEL, part * TIMEOUTS_PER_PANEL).map((index) =>
      renderScoreCell(pointsWidth, side, figures?.timeouts[index]),
    ),
  );
  return renderBox('panel', renderRow(lineup, pointsColumn));
}
