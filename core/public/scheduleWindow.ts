import { getDayInZone } from '@/core/tournament/clock';
import { findOpeningDate, groupByDate } from '@/core/tournament/view/playDates';
import { filterFixtures, isSettled, isUnplaced } from '@/core/tournament/view/queries';
import { listTeamSchedule } from '@/core/tournament/view/teamSchedule';
import type { PublicTournament, ScheduleRange, ScheduleWindow } from './types';

const PAGE_SIZE = 72;

/** The most fixtures that a page receives as a whole tournament, or as one window of a schedule. */
export const MAX_FIXTURE_COUNT = 8 * PAGE_SIZE;

function listDateSchedule({ fixtures, timeZone }: PublicTournament, earliestDate: string) {
  const groups = groupByDate(filterFixtures(fixtures), (time) => getDayInZone(time, timeZone));
  const dates = groups.flatMap((group) => group.date ?? []);
  const date = findOpeningDate(groups, earliestDate);
  const isLastDate = !date || date === dates[dates.length - 1];
  // Fixtures without a time follow every date if they are still to be played, else the last date.
  const listed = groups.flatMap((group) => {
    if (group.date) return group.date === date ? group.fixtures : [];
    return isLastDate ? group.fixtures : group.fixtures.filter(isUnplaced);
  });
  return { dates, date, listed };
}

/** Returns `range` of a list of fixtures: every date of the team `teamId`, or else one date. */
export function selectScheduleWindow(
  tournament: PublicTournament,
  teamId: string | undefined,
  range: ScheduleRange,
) {
  const { dates, date, listed } = teamId
    ? { dates: [], date: null, listed: listTeamSchedule(tournament.fixtures, teamId) }
    : listDateSchedule(tournament, range.date ?? '');
  const requestedStart = range.start ?? listed.findIndex((fixture) => !isSettled(fixture));
  const start = Math.max(0, Math.min(requestedStart, listed.length - PAGE_SIZE));
  const fixtures = listed.slice(start, start + (range.count ?? PAGE_SIZE));
  const end = start + fixtures.length;
  const schedule: ScheduleWindow = { dates, date, start, end, total: listed.length };
  return { schedule, fixtures };
}

/**
 * Returns the range that has one more page than `schedule` in `direction`. If that would exceed
 * `MAX_FIXTURE_COUNT`, the range is the new page alone and `isRestarted` is true.
 */
export function extendScheduleWindow(schedule: ScheduleWindow, direction: 'earlier' | 'later') {
  const isEarlier = direction === 'earlier';
  const start = isEarlier ? Math.max(0, schedule.start - PAGE_SIZE) : schedule.start;
  const count = (isEarlier ? schedule.end : schedule.end + PAGE_SIZE) - start;
  const date = schedule.date ?? undefined;
  const isRestarted = count > MAX_FIXTURE_COUNT;
  const range: ScheduleRange = isRestarted
    ? { date, start: isEarlier ? start : schedule.end }
    : { date, start, count };
  return { range, isRestarted };
}
