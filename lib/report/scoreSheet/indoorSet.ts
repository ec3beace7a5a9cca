import { mostSets } from '@/core/match/setRules';
import { opponentOf, SIDES, type Side } from '@/core/match/sides';
import { countRounds } from '@/core/scoreSheet/serviceBoxes';
import type { SetFigures } from '@/core/scoreSheet/setFigures';
import { renderBox, renderField, renderRow, renderVerticalText } from './cells';
import { formatSheetTime, getSetTitle, type SheetContext } from './context';
import {
  getPanelHeight,
  getRoundCount,
  PANEL_HEAD_HEIGHT,
  renderPanel,
  TIMEOUTS_PER_PANEL,
  type Panel,
  type PanelLayout,
} from './indoorPanel';

const TITLE_WIDTH = 14;

export const REGULAR_LAYOUT: PanelLayout = {
  lineupWidth: 180,
  pointsWidth: 48,
  roundRowCount: 4,
  pointRowCount: 12,
  pointCount: 48,
};

export const DECIDING_LAYOUT: PanelLayout = {
  lineupWidth: 168,
  pointsWidth: 36,
  roundRowCount: 3,
  pointRowCount: 10,
  pointCount: 30,
};

/** The last of an odd number of sets has three panels, for the change of sides. */
export const hasThreePanels = ({ sheet }: SheetContext, set: number) =>
  set > 1 && set % 2 === 1 && set === mostSets(sheet.format);

export const getSetLayout = (context: SheetContext, set: number) =>
  hasThreePanels(context, set) ? DECIDING_LAYOUT : REGULAR_LAYOUT;

/** How many times the set's panels must be drawn to hold all its rounds, points and timeouts. */
export function countSetParts(context: SheetContext, { set, score, play }: SetFigures) {
  if (!play) return 1;
  const layout = getSetLayout(context, set);
  const roundCount = getRoundCount(layout, context.sheet.format.playersOnCourt);
  const ratios = SIDES.flatMap((side) => [
    score[side] / layout.pointCount,
    countRounds(play.teams[side].serviceBoxes) / roundCount,
    play.teams[side].timeouts.length / TIMEOUTS_PER_PANEL,
  ]);
  return Math.ceil(Math.max(...ratios));
}

function createPanel(set: SetFigures | undefined, side: Side, corner: Panel['corner']): Panel {
  if (!set?.play) {
    return { side: null, figures: null, servesFirst: null, points: { from: 0, to: 0 }, corner };
  }
  return {
    side,
    figures: set.play.teams[side],
    servesFirst: set.play.firstServer === side,
    points: { from: 0, to: set.score[side] },
    corner,
  };
}

const isBeforeSwitch = ({ isAfterSwitch }: { isAfterSwitch: boolean }) => !isAfterSwitch;

/** Splits the left team's panel at the change of sides, which came when it had `pointsAtChange`. */
function splitPanel(panel: Panel, pointsAtChange: number | undefined, corner: Panel['corner']) {
  const { figures, points } = panel;
  const continued = { ...panel, servesFirst: null, corner };
  if (!figures || pointsAtChange === undefined) {
    return { before: panel, after: { ...continued, figures: null, points: { from: 0, to: 0 } } };
  }
  const before: Panel = {
    ...panel,
    points: { from: 0, to: Math.min(pointsAtChange, points.to) },
    figures: {
      ...figures,
      serviceBoxes: figures.serviceBoxes.filter(isBeforeSwitch),
      substitutions: figures.substitutions.filter(isBeforeSwitch),
      timeouts: figures.timeouts.filter(isBeforeSwitch),
    },
  };
  const after: Panel = {
    ...continued,
    points: { from: pointsAtChange, to: points.to },
    figures: { ...figures, serviceBoxes: figures.serviceBoxes.filter((box) => box.isAfterSwitch) },
  };
  return { before, after };
}

/** The panels of set number `set`, placed as the teams stood. */
export function renderIndoorSet(context: SheetContext, set: number, part: number) {
  const { t, sheet } = context;
  const figures = sheet.sets[set - 1];
  const layout = getSetLayout(context, set);
  const left = figures?.play?.left ?? 'A';
  const renderCorner = (label: string, value?: string | number | null) =>
    renderField(layout.pointsWidth, PANEL_HEAD_HEIGHT, label, value);

  const start = renderCorner(t('report.start'), formatSheetTime(context, figures?.startedAt));
  const end = renderCorner(t('report.end'), formatSheetTime(context, figures?.endedAt));
  const leftPanel = createPanel(figures, left, start);
  const rightPanel = createPanel(figures, opponentOf(left), end);
  let panels = [leftPanel, rightPanel];
  if (hasThreePanels(context, set)) {
    const pointsAtChange = figures?.play?.sideSwitches[0]?.score[left];
    const corner = renderCorner(t('scoreSheet.atChange'), pointsAtChange);
    const { before, after } = splitPanel(leftPanel, pointsAtChange, corner);
    panels = [before, rightPanel, after];
  }
  const title = getSetTitle(context, set, part);
  return renderBox(
    `set-${set}`,
    renderRow(
      renderVerticalText(TITLE_WIDTH, getPanelHeight(layout), 'title', title),
      panels.map((panel) => renderPanel(context, layout, panel, part)),
    ),
  );
}
