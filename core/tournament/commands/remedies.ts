import { MATCH_MINUTES } from '@/core/schemas/stage';
import type { Tournament } from '@/core/schemas/tournament';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { addDaysToDate, countDaysBetween, getClockTime } from '../clock';
import { createCourt } from '../defaults';
import { range } from '../lists';
import { listFixtures, listStages } from '../record';
import type { PlanContext } from '../timetable/plan';
import { getPlayDate } from '../timetable/windows';
import { isUnplaced, isUnplayed } from '../view/queries';
import { resolveTournament } from '../view/resolve';
import type { FixtureView } from '../view/types';
import { applyEdits } from './applyCommand';

/** Edits after which every fixture fits. */
export type Remedy = { edits: TournamentEdit[] } & (
  | { kind: 'laterLastStart'; lastStart: string }
  | { kind: 'moreDates'; lastDate: string }
  | { kind: 'moreCourts'; count: number }
  | { kind: 'shorterMatches'; savedMinutes: number }
);

/** Applies `edits`. Returns the last planned start if every fixture then fits, and otherwise undefined. */
type FitTest = (edits: TournamentEdit[]) => string | undefined;

const END_OF_DAY = '23:59';
const ADDED_DAY_COUNTS = [7, 90, 730];
const ADDED_COURT_COUNTS = [1, 2, 3];
const SAVED_MINUTES = [5, 10, 15];

/** Above this many fixtures, only more dates are tried, since each trial plans them all. */
const MAX_FIXTURES_FOR_ALL_TRIALS = 600;

/** The fixtures for which planning found no slot. Those postponed to no date are not among them. */
export const listOverflow = (fixtures: FixtureView[]) =>
  fixtures.filter((fixture) => isUnplaced(fixture) && !fixture.isPinned);

function findLaterLastStart(
  { season, windows, timeZone }: Tournament,
  testFit: FitTest,
): Remedy | undefined {
  const lastWindow = windows.at(-1);
  if (season || !lastWindow || lastWindow.lastStart < lastWindow.firstStart) return undefined;
  const createEdits = (lastStart: string): TournamentEdit[] => [
    { type: 'setWindows', windows: [...windows.slice(0, -1), { ...lastWindow, lastStart }] },
  ];
  const latestTime = testFit(createEdits(END_OF_DAY));
  if (!latestTime) return undefined;
  const latestStart = getClockTime(latestTime, timeZone);
  // A delay can push the last match past midnight.
  const lastStart = latestStart < lastWindow.firstStart ? END_OF_DAY : latestStart;
  return { kind: 'laterLastStart', lastStart, edits: createEdits(lastStart) };
}

/** Extends a season, or repeats the last day's windows on the days that follow. */
function findMoreDates(tournament: Tournament, testFit: FitTest): Remedy | undefined {
  const { season, windows } = tournament;
  const currentLastDate = season?.lastDate ?? windows.at(-1)?.date;
  if (!currentLastDate) return undefined;
  const lastDayWindows = windows.filter(({ date }) => date === currentLastDate);
  const createEdits = (dayCount: number): TournamentEdit[] => {
    if (season)
      return [
        {
          type: 'setSeason',
          season: { ...season, lastDate: addDaysToDate(currentLastDate, dayCount) },
        },
      ];
    const added = range(dayCount).flatMap((offset) =>
      lastDayWindows.map((window) => ({
        ...window,
        date: addDaysToDate(currentLastDate, offset + 1),
      })),
    );
    return [{ type: 'setWindows', windows: [...windows, ...added] }];
  };
  for (const dayCount of ADDED_DAY_COUNTS) {
    const latestTime = testFit(createEdits(dayCount));
    if (!latestTime) continue;
    const lastDate = getPlayDate(tournament, latestTime);
    return {
      kind: 'moreDates',
      lastDate,
      edits: createEdits(Math.max(0, countDaysBetween(currentLastDate, lastDate))),
    };
  }
  return undefined;
}

function findMoreCourts({ id, lastCourtNumber }: Tournament, testFit: FitTest): Remedy | undefined {
  const createEdits = (count: number) =>
    range(count).map((offset): TournamentEdit => ({
      type: 'addCourt',
      court: createCourt(id, lastCourtNumber + offset + 1),
    }));
  const count = ADDED_COURT_COUNTS.find((each) => testFit(createEdits(each)));
  return count ? { kind: 'moreCourts', count, edits: createEdits(count) } : undefined;
}

function findShorterMatches(tournament: Tournament, testFit: FitTest): Remedy | undefined {
  const createEdits = (savedMinutes: number) =>
    listStages(tournament).map(({ id, matchMinutes }): TournamentEdit => ({
      type: 'editStage',
      stageId: id,
      fields: { matchMinutes: Math.max(MATCH_MINUTES.min, matchMinutes - savedMinutes) },
    }));
  const savedMinutes = SAVED_MINUTES.find((each) => testFit(createEdits(each)));
  return savedMinutes
    ? { kind: 'shorterMatches', savedMinutes, edits: createEdits(savedMinutes) }
    : undefined;
}

/** What would make the overflow of `tournament` fit. Each remedy is the smallest of its kind that was tried. */
export function findRemedies(tournament: Tournament, context: PlanContext): Remedy[] {
  const testFit: FitTest = (edits) => {
    const result = applyEdits(tournament, edits, context);
    const fixtures = result.ok ? resolveTournament(result.value, context.getSummary).fixtures : [];
    if (listOverflow(fixtures).length > 0) return undefined;
    return (
      fixtures.findLast((fixture) => isUnplayed(fixture) && !fixture.isPinned)?.time ?? undefined
    );
  };
  const isLarge = listFixtures(tournament).length > MAX_FIXTURES_FOR_ALL_TRIALS;
  const finders = isLarge
    ? [findMoreDates]
    : [findLaterLastStart, findMoreDates, findMoreCourts, findShorterMatches];
  return finders.flatMap((findRemedy) => findRemedy(tournament, testFit) ?? []);
}
