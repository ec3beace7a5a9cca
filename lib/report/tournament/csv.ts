import Papa from 'papaparse';
import type { Tournament } from '@/core/schemas/tournament';
import { getClockTime, getDayInZone } from '@/core/tournament/clock';
import { range } from '@/core/tournament/lists';
import { resolveTimeZone } from '@/core/tournament/timeZone';
import { filterFixtures } from '@/core/tournament/view/queries';
import type { FixtureView, TournamentView } from '@/core/tournament/view/types';
import { getQualifiedLineNote, getRankingNote } from '@/lib/i18n/divisionWords';
import { formatNumber } from '@/lib/i18n/format';
import {
  getCourtName,
  getRoundName,
  getSideName,
  getStageName,
  getStateName,
  getTableName,
  listShownTeams,
} from '@/lib/i18n/tournamentWords';
import type { Language, Translate } from '@/lib/i18n/translate';
import type { Words } from '../parts';

type Cell = string | number | null | undefined;
type Column<Row> = [heading: string, getCell: (row: Row) => Cell];
type BuildRows = (t: Translate, tournament: Tournament, view: TournamentView) => Cell[][];

const buildTable = <Row>(rows: Row[], columns: Column<Row>[]): Cell[][] => [
  columns.map(([heading]) => heading),
  ...rows.map((row) => columns.map(([, getCell]) => getCell(row))),
];

/** No column if the tournament has a single division. */
function listDivisionColumns(t: Translate, { divisions }: Tournament) {
  const column: Column<{ divisionId: string }> = [
    t('dashboard.division'),
    ({ divisionId }) => divisions.find(({ id }) => id === divisionId)?.name,
  ];
  return divisions.length > 1 ? [column] : [];
}

/** Every figure has its own column, because a spreadsheet reads "3-1" or "21:19" as a date or a time. */
const buildFixtureRows: BuildRows = (t, tournament, view) => {
  const fixtures = filterFixtures(view.fixtures);
  const timeZone = resolveTimeZone(tournament.timeZone) ?? 'UTC';
  const listIndexes = (getLength: (fixture: FixtureView) => number) =>
    range(fixtures.reduce((longest, fixture) => Math.max(longest, getLength(fixture)), 0));
  const sideIndexes = listIndexes(({ sides }) => sides.length);
  const listSideColumns = (
    getHeading: (number: number) => string,
    getCell: (fixture: FixtureView, sideIndex: number) => Cell,
  ) =>
    sideIndexes.map((index): Column<FixtureView> => [
      getHeading(index + 1),
      (fixture) => getCell(fixture, index),
    ]);
  const getWinnerName = ({ sides, winner }: FixtureView) => {
    const side = winner === null ? undefined : sides[winner];
    return side && getSideName(t, side);
  };

  return buildTable(fixtures, [
    [t('report.number'), ({ number }) => number],
    ...listDivisionColumns(t, tournament),
    [t('csv.stage'), ({ stageLabel }) => getStageName(t, stageLabel)],
    [t('report.round'), ({ name }) => getRoundName(t, name)],
    [t('report.date'), ({ time }) => time && getDayInZone(time, timeZone)],
    [`${t('report.start')} (${timeZone})`, ({ time }) => time && getClockTime(time, timeZone)],
    [t('setup.court'), ({ court }) => getCourtName(t, tournament.courts, court)],
    ...listSideColumns(
      (number) => t('csv.team', { number }),
      (fixture, index) => listShownTeams(t, fixture)[index]?.name,
    ),
    [t('fixture.dutyTeam'), ({ duty }) => duty && getSideName(t, duty)],
    [t('report.status'), (fixture) => getStateName(t, fixture)],
    [t('dashboard.winner'), getWinnerName],
    ...listSideColumns(
      (number) => t('csv.teamSets', { number }),
      ({ kind, score }, index) => (kind === 'match' ? score?.setsWon[index] : null),
    ),
    ...listIndexes(({ score }) => score?.sets.length ?? 0).flatMap((setIndex) =>
      listSideColumns(
        (number) => t('csv.setPoints', { set: setIndex + 1, number }),
        ({ score }, index) => score?.sets[setIndex]?.[index],
      ),
    ),
  ]);
};

const buildStandingsRows: BuildRows = (t, tournament, { tables }) => {
  const rows = tables.flatMap((table) =>
    table.lines.map((line) => ({ divisionId: table.divisionId, table, line })),
  );
  type LineColumn = Column<(typeof rows)[number]>;
  const countColumns = (['played', 'wins', 'draws', 'losses', 'matchPoints'] as const)
    .filter((name) => tables.some(({ columns }) => columns.includes(name)))
    .map((name): LineColumn => [
      t(`tournament.column.${name}`),
      ({ table, line }) => (table.columns.includes(name) ? line[name] : null),
    ]);
  const scoreColumns = (['setsWon', 'setsLost', 'pointsWon', 'pointsLost'] as const).map(
    (name): LineColumn => [t(`csv.${name}`), ({ line }) => line[name]],
  );
  return buildTable(rows, [
    ...listDivisionColumns(t, tournament),
    [t('csv.stage'), ({ table }) => getStageName(t, table.stageLabel)],
    [t('csv.table'), ({ table }) => getTableName(t, table)],
    [t('tournament.column.place'), ({ line }) => line.place],
    [t('tournament.column.team'), ({ line }) => line.team.name],
    ...countColumns,
    ...scoreColumns,
    [t('csv.note'), ({ table, line }) => getQualifiedLineNote(t, table, line)],
  ]);
};

const buildRankingRows: BuildRows = (t, tournament, { divisions }) => {
  const rows = divisions.flatMap((division) =>
    (division.ranking ?? []).map((entry) => ({ ...entry, division, divisionId: division.id })),
  );
  return buildTable(rows, [
    ...listDivisionColumns(t, tournament),
    [t('tournament.column.place'), ({ place }) => place],
    [t('tournament.column.team'), ({ team }) => team.name],
    [t('csv.note'), ({ division, team }) => getRankingNote(t, division, team)],
  ]);
};

const ROW_BUILDERS = {
  fixtures: buildFixtureRows,
  standings: buildStandingsRows,
  ranking: buildRankingRows,
};

export type CsvKind = keyof typeof ROW_BUILDERS;

/** Excel expects semicolons in the regions that write a decimal comma. */
const getDelimiter = (language: Language) =>
  formatNumber(language, 0.5, 1).includes(',') ? ';' : ',';

/** The byte order mark makes Excel read the file as UTF-8. */
export const renderCsv = (
  { t, language }: Words,
  kind: CsvKind,
  tournament: Tournament,
  view: TournamentView,
) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse(ROW_BUILDERS[kind](t, tournament, view), {
    delimiter: getDelimiter(language),
    escapeFormulae: true,
    // Quoted text stays in one cell also where a spreadsheet splits at the other delimiter.
    quotes: (cell: Cell) => typeof cell === 'string' && /[,;]/.test(cell),
  });
