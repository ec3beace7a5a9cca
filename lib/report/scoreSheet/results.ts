import { getClockDuration, MS_PER_MINUTE } from '@/core/match/duration';
import { bySide, type Side } from '@/core/match/sides';
import type { SetFigures } from '@/core/scoreSheet/setFigures';
import { formatDuration } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import {
  renderBox,
  renderField,
  renderRow,
  renderText,
  renderTitle,
  renderVerticalText,
  TITLE_HEIGHT,
} from './cells';
import {
  formatScore,
  formatSheetTime,
  getTeamOrder,
  listSetNumbers,
  renderTeamName,
  type SheetContext,
} from './context';

export const RESULTS_WIDTH = 204;

const HEIGHTS = { teams: 26, headings: 50, times: 22, winner: 32 };
const WIDTHS = { set: 25, minutes: 25, time: 56, setsWon: 36 };

/** Team A's columns, from the left. Team B's mirror them. */
const TEAM_COLUMNS = [
  {
    heading: 'report.timeouts',
    width: 18,
    getValue: ({ play }: SetFigures, side: Side) => play?.teams[side].timeouts.length,
  },
  {
    heading: 'report.substitutions',
    width: 18,
    getValue: ({ play }: SetFigures, side: Side) => play?.teams[side].substitutions.length,
  },
  {
    heading: 'scoreSheet.won',
    width: 16,
    getValue: ({ winner }: SetFigures, side: Side) => winner && Number(winner === side),
  },
  {
    heading: 'scoreSheet.points',
    width: 25,
    getValue: ({ score }: SetFigures, side: Side) => score[side],
  },
] as const;

/** Null if none of `values` is known. */
function sumKnown(values: (number | null | undefined)[]) {
  const known = values.filter((value) => typeof value === 'number');
  return known.length > 0 ? known.reduce((sum, value) => sum + value) : null;
}

function getOutcomeText({ t, sheet: { teams, winner, ending, sets } }: SheetContext) {
  if (!ending) return sets.length > 0 && t('scoreSheet.inProgress');
  return dotted(winner && teams[winner].name, ending !== 'played' && t(`ending.${ending}`));
}

export function renderResults(context: SheetContext, height: number) {
  const { t, sheet } = context;
  const { sets, startedAt, endedAt, winner, ending } = sheet;
  const [teamA, teamB] = getTeamOrder(sheet);
  const columnsA = TEAM_COLUMNS.map((column) => ({ ...column, side: teamA }));
  const columnsB = TEAM_COLUMNS.map((column) => ({ ...column, side: teamB })).reverse();
  type Column = (typeof columnsA)[number];
  const setNumbers = listSetNumbers(sheet);
  const fixedHeight = Object.values(HEIGHTS).reduce((sum, value) => sum + value, TITLE_HEIGHT);
  const rowHeight = (height - fixedHeight) / (setNumbers.length + 1);

  const renderHeading = (width: number, text: string) =>
    renderVerticalText(width, HEIGHTS.headings, 'label', text);
  const renderTotals = (label: string | number, included: SetFigures[]) => {
    const renderValue = ({ width, side, getValue }: Column) =>
      renderText(width, rowHeight, 'number', sumKnown(included.map((set) => getValue(set, side))));
    const durationMs = sumKnown(included.map((set) => set.durationMs));
    return renderRow(
      columnsA.map(renderValue),
      renderText(WIDTHS.set, rowHeight, 'label', label),
      renderText(WIDTHS.minutes, rowHeight, 'score', durationMs && durationMs / MS_PER_MINUTE),
      columnsB.map(renderValue),
    );
  };
  const duration = startedAt && endedAt && formatDuration(t, getClockDuration(startedAt, endedAt));
  const setsWon = bySide((side) => sets.filter((set) => set.winner === side).length);
  const setsText = ending && formatScore(setsWon, winner ?? teamA);

  return renderBox(
    'results',
    renderTitle(RESULTS_WIDTH, t('result.title')),
    renderRow(
      [teamA, teamB].map((side) => renderTeamName(context, RESULTS_WIDTH / 2, HEIGHTS.teams, side)),
    ),
    renderRow(
      columnsA.map(({ width, heading }) => renderHeading(width, t(heading))),
      renderHeading(WIDTHS.set, t('report.set')),
      renderHeading(WIDTHS.minutes, t('scoreSheet.minutes')),
      columnsB.map(({ width, heading }) => renderHeading(width, t(heading))),
    ),
    setNumbers.map((set) => renderTotals(set, sets.slice(set - 1, set))),
    renderTotals(t('scoreSheet.total'), sets),
    renderRow(
      renderField(
        WIDTHS.time,
        HEIGHTS.times,
        t('report.start'),
        formatSheetTime(context, startedAt),
      ),
      renderField(WIDTHS.time, HEIGHTS.times, t('report.end'), formatSheetTime(context, endedAt)),
      renderField(RESULTS_WIDTH - 2 * WIDTHS.time, HEIGHTS.times, t('report.duration'), duration),
    ),
    renderRow(
      renderField(
        RESULTS_WIDTH - WIDTHS.setsWon,
        HEIGHTS.winner,
        t('scoreSheet.winner'),
        getOutcomeText(context),
      ),
      renderText(WIDTHS.setsWon, HEIGHTS.winner, 'number', setsText),
    ),
  );
}
