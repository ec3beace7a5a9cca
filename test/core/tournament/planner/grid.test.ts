import { describe, expect, it } from 'vitest';
import { TOURNAMENT_FORMATS } from '@/core/schemas/tournament';
import { getClockTime } from '@/core/tournament/clock';
import { buildPlannerGrid, type PlannerCell } from '@/core/tournament/planner/grid';
import { isContest } from '@/core/tournament/view/queries';
import { organize, START_DATE, type TournamentDriver } from '@/test/support/tournaments';

const ONE_DAY = { dayCount: 1 };

const printCell = (cell: PlannerCell | null) =>
  cell?.kind === 'fixture' ? cell.fixture.number : (cell?.kind ?? '-');

/** A row reads '09:00 1 free -': its time, then a match number, a free cell and a blocked one. */
function printRows({ tournament, view }: TournamentDriver) {
  const printTime = (time: string | null) => (time ? getClockTime(time, tournament.timeZone) : '?');
  return buildPlannerGrid(tournament, view).rows.map((row) => {
    if (row.kind === 'slots') return [printTime(row.time), ...row.cells.map(printCell)].join(' ');
    if (row.kind === 'break') return `${printTime(row.time)} break until ${printTime(row.until)}`;
    return row.kind === 'date' ? row.date : row.kind;
  });
}

describe('buildPlannerGrid', () => {
  it('ends a day with one row of free slots', () => {
    expect(printRows(organize('singleElim', 4, ONE_DAY))).toEqual([
      '09:00 1 2',
      '09:50 3 free',
      '10:40 free free',
    ]);
  });

  it('shows the break between two play windows', () => {
    const windows = [
      { date: START_DATE, firstStart: '09:00', lastStart: '09:00', courtIds: null },
      { date: START_DATE, firstStart: '11:00', lastStart: '11:00', courtIds: null },
    ];
    expect(printRows(organize('singleElim', 4).edit({ type: 'setWindows', windows }))).toEqual([
      '09:00 1 2',
      '09:50 break until 11:00',
      '11:00 3 free',
    ]);
  });

  it('keeps the slot that a moved match has left', () => {
    expect(printRows(organize('singleElim', 4, ONE_DAY).place(3, '10:40'))).toContain(
      '09:50 free free',
    );
  });

  it('adds a row for a second match in one slot', () => {
    const rows = printRows(organize('singleElim', 4, ONE_DAY).place(2, '09:00', 1));
    expect(rows.slice(0, 2)).toEqual(['09:00 1 free', '09:00 2 -']);
  });

  it('blocks a cell whose court is still in use', () => {
    expect(printRows(organize('singleElim', 4, ONE_DAY).place(2, '09:20', 2))).toContain(
      '09:20 - 2',
    );
  });

  it('keeps the played matches of a closed court and frees none of its cells', () => {
    const driver = organize('singleElim', 4, ONE_DAY).win('T1', 'T2');
    driver.edit({ type: 'closeCourt', courtId: driver.court(1).id });
    expect(printRows(driver)).toEqual(['09:00 1 2', '09:50 - 3', '10:40 - free']);
  });

  it('heads each date if there are several', () => {
    const driver = organize('singleElim', 4, { dayCount: 2, lastStart: '09:00' });
    expect(printRows(driver)).toEqual(['2027-06-05', '09:00 1 2', '2027-06-06', '09:00 3 free']);
  });

  it('lists unplaced matches and walkovers last', () => {
    const driver = organize('singleElim', 4, { dayCount: 1, lastStart: '09:00' }).withdraw('T4');
    expect(printRows(driver).slice(1)).toEqual(['unplaced', '? 3', 'walkovers', '? 1']);
  });

  it.each(TOURNAMENT_FORMATS.filter((format) => format !== 'custom'))(
    'holds every contest of %s once',
    (format) => {
      const { tournament, view } = organize(format, 13, { courts: 3 }).runLate(20);
      const ids = buildPlannerGrid(tournament, view)
        .rows.flatMap((row) => (row.kind === 'slots' ? row.cells : []))
        .flatMap((cell) => (cell?.kind === 'fixture' ? cell.fixture.id : []));
      expect(ids.sort()).toEqual(
        view.fixtures
          .filter(isContest)
          .map(({ id }) => id)
          .sort(),
      );
    },
  );
});
