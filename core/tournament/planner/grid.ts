import { millisecondsInMinute } from 'date-fns/constants';
import type { Court, Tournament } from '@/core/schemas/tournament';
import { groupBy, range } from '../lists';
import { listStages } from '../record';
import { OccupiedSlots } from '../timetable/occupiedSlots';
import { toBooking, type Booking } from '../timetable/periods';
import { getPlayDate, listStartRanges, type StartRange } from '../timetable/windows';
import { isKnownTimeZone } from '../timeZone';
import { isByDefault, isContest, isWalkover } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import { listRowTimes } from './rowTimes';

export type PlannerCell =
  { kind: 'fixture'; fixture: FixtureView } | { kind: 'free'; court: number; time: string };

export type PlannerRow =
  | { kind: 'date'; date: string }
  /** Heads the rows of fixtures that have no slot. */
  | { kind: 'unplaced' | 'walkovers' }
  | { kind: 'break'; time: string; until: string }
  /** `cells` follow the courts. A cell is null where no match can start. */
  | { kind: 'slots'; time: string | null; cells: (PlannerCell | null)[] };

export interface PlannerGrid {
  /** The open courts, and the closed ones that have matches. */
  courts: Court[];
  rows: PlannerRow[];
}

interface CourtColumn {
  number: number;
  ranges: StartRange[];
  occupied: OccupiedSlots;
  bookingsByStart: Map<number, Booking[]>;
}

const toInstant = (timestamp: number) => new Date(timestamp).toISOString();

function createColumn(tournament: Tournament, court: Court, bookings: Booking[]): CourtColumn {
  const occupied = new OccupiedSlots();
  for (const booking of bookings) if (!isByDefault(booking.fixture)) occupied.add(booking);
  const takesMatches = !court.isClosed && isKnownTimeZone(tournament.timeZone);
  return {
    number: court.number,
    ranges: takesMatches ? listStartRanges(tournament, court) : [],
    occupied,
    bookingsByStart: groupBy(bookings, ({ start }) => start),
  };
}

/** One row, plus one for each further fixture that shares a court at `start`. */
function buildSlotRows(columns: CourtColumn[], start: number, duration: number): PlannerRow[] {
  const time = toInstant(start);
  const depth = Math.max(
    1,
    ...columns.map((column) => column.bookingsByStart.get(start)?.length ?? 0),
  );
  return range(depth).map((index) => ({
    kind: 'slots',
    time,
    cells: columns.map(({ number, ranges, occupied, bookingsByStart }) => {
      const fixture = bookingsByStart.get(start)?.[index]?.fixture;
      if (fixture) return { kind: 'fixture', fixture };
      const isFree =
        index === 0 &&
        occupied.isFree({ start, end: start + duration }) &&
        ranges.some(({ first, last }) => first <= start && start <= last);
      return isFree ? { kind: 'free', court: number, time } : null;
    }),
  }));
}

function buildUntimedRows(
  kind: 'unplaced' | 'walkovers',
  fixtures: FixtureView[],
  columnCount: number,
): PlannerRow[] {
  const rows = [...groupBy(fixtures, (_, index) => Math.floor(index / columnCount)).values()].map(
    (members): PlannerRow => ({
      kind: 'slots',
      time: null,
      cells: members.map((fixture) => ({ kind: 'fixture', fixture })),
    }),
  );
  return rows.length > 0 ? [{ kind }, ...rows] : [];
}

/** The schedule as courts by time. Every contest of `view` is in exactly one cell. */
export function buildPlannerGrid(tournament: Tournament, view: TournamentView): PlannerGrid {
  const courtNumbers = new Set<number | null>(tournament.courts.map(({ number }) => number));
  const hasSlot = ({ time, court }: FixtureView) => time !== null && courtNumbers.has(court);
  const contests = view.fixtures.filter(isContest);
  const bookings = contests.filter(hasSlot).map(toBooking);
  const bookingsByCourt = groupBy(bookings, ({ fixture }) => fixture.court);
  const courts = tournament.courts.filter(
    ({ number, isClosed }) => !isClosed || bookingsByCourt.has(number),
  );
  const columns = courts.map((court) =>
    createColumn(tournament, court, bookingsByCourt.get(court.number) ?? []),
  );
  const duration =
    Math.min(...listStages(tournament).map(({ matchMinutes }) => matchMinutes)) *
    millisecondsInMinute;

  const rowTimes = listRowTimes(
    columns.flatMap(({ ranges }) => ranges),
    bookings,
    duration,
  );
  const timesByDate = groupBy(rowTimes, ({ start }) => getPlayDate(tournament, toInstant(start)));
  const timedRows = [...timesByDate].flatMap(([date, times]): PlannerRow[] => {
    const rows = times.flatMap(({ start, breakEnd }): PlannerRow[] =>
      breakEnd
        ? [{ kind: 'break', time: toInstant(start), until: toInstant(breakEnd) }]
        : buildSlotRows(columns, start, duration),
    );
    return timesByDate.size > 1 ? [{ kind: 'date', date }, ...rows] : rows;
  });

  const unplaced = contests.filter((fixture) => !hasSlot(fixture) && !isWalkover(fixture));
  return {
    courts,
    rows: [
      ...timedRows,
      ...buildUntimedRows('unplaced', unplaced, courts.length),
      ...buildUntimedRows('walkovers', contests.filter(isWalkover), courts.length),
    ],
  };
}

/** The indexes of the cell of `fixtureId`, or undefined if it has none. */
export function findFixtureCell({ rows }: PlannerGrid, fixtureId: string | undefined) {
  for (const [rowIndex, row] of fixtureId ? rows.entries() : []) {
    if (row.kind !== 'slots') continue;
    const columnIndex = row.cells.findIndex(
      (cell) => cell?.kind === 'fixture' && cell.fixture.id === fixtureId,
    );
    if (columnIndex >= 0) return { rowIndex, columnIndex };
  }
  return undefined;
}
