import { opponentOf, SIDES, type Side } from '@/core/match/sides';
import { countRounds } from '@/core/scoreSheet/serviceBoxes';
import type { SetFigures } from '@/core/scoreSheet/setFigures';
import {
  DELAY_COLUMNS,
  listCellSanctions,
  PLAYER_COLUMNS,
  type CellOwner,
  type SanctionColumn,
} from './beachSanctions';
import {
  createRange,
  renderBox,
  renderCell,
  renderColumn,
  renderField,
  renderLabelled,
  renderRow,
  renderText,
  renderVerticalText,
} from './cells';
import {
  formatScore,
  formatSheetTime,
  getServeText,
  getSetTitle,
  getTeamOrder,
  renderTeamName,
  type Block,
  type SheetContext,
} from './context';
import { formatExchange } from './exchanges';
import { renderPoints, renderServiceRounds } from './grids';

const SERVICE_ORDER = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');
const ROUND_COUNT = 21;
const POINT_COUNT = 44;
const SIDE_SWITCH_COUNT = 12;
const HEIGHTS = { headings: 18, team: 28, players: 99, points: 22, time: 28 };
const WIDTHS = {
  title: 14,
  teams: 916,
  sideSwitches: 70,
  order: 28,
  number: 26,
  name: 126,
  rounds: 504,
};
const TEAM_ROW_WIDTHS = { name: 260, serve: 70, timeouts: 82, substitutions: 274 };

export const BEACH_SET_HEIGHT =
  HEIGHTS.headings + 2 * (HEIGHTS.team + HEIGHTS.players + HEIGHTS.points);

/** How many of a team's substitutions a set's box holds. */
export const BEACH_SUBSTITUTION_COUNT = 6;

/** One team's half of a set. `side` is null in a set that has not begun. */
type Half = { set: number; part: number; side: Side | null; servesFirst: boolean };

const findTeamFigures = ({ sheet }: SheetContext, { set, side }: Half) =>
  side ? sheet.sets[set - 1]?.play?.teams[side] : undefined;

function renderSanctionCells(
  { sheet }: SheetContext,
  owner: CellOwner | null,
  column: SanctionColumn,
  height: number,
) {
  const sanctions = owner ? listCellSanctions(sheet, owner, column) : [];
  const scores = sanctions.map(({ score, team }) => formatScore(score, team));
  return renderRow(
    createRange(column.cellCount).map((index) =>
      renderText(column.width / column.cellCount, height, 'number', scores[index]),
    ),
  );
}

function renderTeamRow(context: SheetContext, half: Half) {
  const { t, sheet } = context;
  const { set, side, servesFirst } = half;
  const { timeouts = [], substitutions = [] } = findTeamFigures(context, half) ?? {};
  const widths = TEAM_ROW_WIDTHS;
  const hasSubstitutions = sheet.format.subsPerSet !== null;
  const nameWidth = widths.name + (hasSubstitutions ? 0 : widths.substitutions);
  const timeoutsText = side && timeouts.map(({ score }) => formatScore(score, side)).join(', ');
  const substitutionsText =
    side &&
    substitutions
      .slice(0, BEACH_SUBSTITUTION_COUNT)
      .map((substitution) => formatExchange(context, side, substitution))
      .join(', ');
  return renderRow(
    renderTeamName(context, nameWidth, HEIGHTS.team, side),
    renderText(widths.serve, HEIGHTS.team, 'label', getServeText(context, servesFirst)),
    hasSubstitutions &&
      renderField(widths.substitutions, HEIGHTS.team, t('report.substitutions'), substitutionsText),
    renderField(widths.timeouts, HEIGHTS.team, t('report.timeouts'), timeoutsText),
    DELAY_COLUMNS.map((column) =>
      renderLabelled(column.width, HEIGHTS.team, t(`sanction.${column.kind}`), (height) =>
        renderSanctionCells(context, side && { set, team: side }, column, height),
      ),
    ),
  );
}

function renderPlayerRow(context: SheetContext, half: Half, slot: number) {
  const { format, teams } = context.sheet;
  const { set, part, side, servesFirst } = half;
  const figures = findTeamFigures(context, half);
  const height = HEIGHTS.players / format.playersOnCourt;
  const person = figures?.starters[slot];
  const name = side && teams[side].players.find(({ number }) => number === person)?.name;
  return renderRow(
    renderCell(WIDTHS.order, height, 'label', SERVICE_ORDER[2 * slot + (servesFirst ? 0 : 1)]),
    renderCell(WIDTHS.number, height, 'number', person),
    renderText(WIDTHS.name, height, 'text', name),
    PLAYER_COLUMNS.map((column) =>
      renderSanctionCells(context, side && { set, team: side, person }, column, height),
    ),
    renderServiceRounds(
      { width: WIDTHS.rounds, height, rowCount: 1, fontSize: 11 },
      createRange(ROUND_COUNT, part * ROUND_COUNT),
      figures?.serviceBoxes.filter((box) => box.column === slot) ?? [],
    ),
  );
}

function renderHalf(context: SheetContext, half: Half) {
  const { format, sets } = context.sheet;
  const { set, part, side } = half;
  return renderBox(
    'team',
    renderTeamRow(context, half),
    createRange(format.playersOnCourt).map((slot) => renderPlayerRow(context, half, slot)),
    renderPoints(
      { width: WIDTHS.teams, height: HEIGHTS.points, rowCount: 1, fontSize: 10 },
      createRange(POINT_COUNT, part * POINT_COUNT + 1),
      {
        from: 0,
        to: (side && sets[set - 1]?.score[side]) ?? 0,
        penaltyPoints: findTeamFigures(context, half)?.penaltyPoints ?? [],
      },
    ),
  );
}

/** The set's times, the score at each side switch with team A first, and the technical timeout. */
function renderSideSwitches(context: SheetContext, figures: SetFigures | undefined, part: number) {
  const { t, sheet } = context;
  const width = WIDTHS.sideSwitches;
  const [teamA] = getTeamOrder(sheet);
  const { sideSwitches = [], technicalTimeout = null } = figures?.play ?? {};
  const scores = sideSwitches.map(
    ({ score, isTechnicalTimeout }) => formatScore(score, teamA) + (isTechnicalTimeout ? ' *' : ''),
  );
  const fields = [
    sheet.format.technicalTimeoutAt !== null &&
      renderField(
        width,
        HEIGHTS.time,
        `* ${t('effect.technicalTimeout')}`,
        technicalTimeout && formatScore(technicalTimeout, teamA),
      ),
    renderField(
      width,
      HEIGHTS.time,
      t('report.start'),
      formatSheetTime(context, figures?.startedAt),
    ),
    renderField(width, HEIGHTS.time, t('report.end'), formatSheetTime(context, figures?.endedAt)),
  ].filter(Boolean);
  const rowsHeight = BEACH_SET_HEIGHT - HEIGHTS.headings - fields.length * HEIGHTS.time;
  return renderBox(
    'side-switches',
    renderText(width, HEIGHTS.headings, 'label', t('scoreSheet.sideSwitches')),
    createRange(SIDE_SWITCH_COUNT, part * SIDE_SWITCH_COUNT).map((index) =>
      renderText(width, rowsHeight / SIDE_SWITCH_COUNT, 'number', scores[index]),
    ),
    fields,
  );
}

/** How many times the set's box must be drawn to hold all its rounds, points and side switches. */
export function countBeachSetParts({ score, play }: SetFigures) {
  if (!play) return 1;
  const ratios = SIDES.flatMap((side) => [
    score[side] / POINT_COUNT,
    countRounds(play.teams[side].serviceBoxes) / ROUND_COUNT,
  ]);
  return Math.ceil(Math.max(...ratios, play.sideSwitches.length / SIDE_SWITCH_COUNT));
}

/** Set number `set`, with the team that served first on top. `part` counts from 0. */
export function createBeachSetBlock(context: SheetContext, set: number, part = 0): Block {
  const { t, sheet } = context;
  const figures = sheet.sets[set - 1];
  const firstServer = figures?.play?.firstServer ?? null;
  const firstReceiver = firstServer && opponentOf(firstServer);
  const renderHeading = (width: number, text: string) =>
    renderText(width, HEIGHTS.headings, 'label', text);

  const teams = renderColumn(
    renderRow(
      renderHeading(WIDTHS.order + WIDTHS.number + WIDTHS.name, t('scoreSheet.serviceOrder')),
      PLAYER_COLUMNS.map(({ width, kind }) => renderHeading(width, t(`sanction.${kind}`))),
      renderHeading(WIDTHS.rounds, t('scoreSheet.serviceRounds')),
    ),
    renderHalf(context, { set, part, side: firstServer, servesFirst: true }),
    renderHalf(context, { set, part, side: firstReceiver, servesFirst: false }),
  );
  const title = getSetTitle(context, set, part);
  return {
    height: BEACH_SET_HEIGHT,
    content: renderBox(
      `set-${set}`,
      renderRow(
        renderVerticalText(WIDTHS.title, BEACH_SET_HEIGHT, 'title', title),
        teams,
        renderSideSwitches(context, figures, part),
      ),
    ),
  };
}
