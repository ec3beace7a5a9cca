import { MAX_WINDOWS, type PlayWindow, type Season } from '@/core/schemas/calendar';
import type { Entrant } from '@/core/schemas/tournament';
import { addDaysToDate, countDaysBetween, getWeekday } from '../clock';
import { groupBy, range } from '../lists';
import { sortWindows } from './windows';

/** Every date of the season's range, skipped ones included. */
const listDatesInRange = ({ firstDate, lastDate }: Season) =>
  range(Math.max(0, Math.min(MAX_WINDOWS, countDaysBetween(firstDate, lastDate) + 1))).map(
    (offset) => addDaysToDate(firstDate, offset),
  );

/** The dates on which `season` plays unless they are skipped. */
export function listSeasonDates(season: Season, teams: Entrant[]): string[] {
  const weekdays = season.usesHomeHalls ? teams.map(({ home }) => home?.weekday) : season.weekdays;
  return listDatesInRange(season).filter((date) => weekdays.includes(getWeekday(date)));
}

/** One window for each evening at a shared venue, or one start a week in each team's hall. */
export function listSeasonWindows(season: Season, teams: Entrant[]): PlayWindow[] {
  const { firstStart, lastStart, skippedDates, usesHomeHalls } = season;
  const dates = listSeasonDates(season, teams).filter((date) => !skippedDates.includes(date));
  if (!usesHomeHalls) return dates.map((date) => ({ date, firstStart, lastStart, courtIds: null }));

  const homes = teams.flatMap(({ home }) => home ?? []);
  return sortWindows(
    dates.flatMap((date) =>
      homes
        .filter(({ weekday }) => weekday === getWeekday(date))
        .map(({ courtId, time }) => ({
          date,
          firstStart: time,
          lastStart: time,
          courtIds: [courtId],
        })),
    ),
  );
}

/** The first of `dates` in each week that has one. Weeks are counted from the season's first date. */
export const listWeekStarts = (season: Season, dates: string[]) =>
  [
    ...groupBy(dates, (date) => Math.floor(countDaysBetween(season.firstDate, date) / 7)).values(),
  ].flatMap((weekDates) => weekDates.slice(0, 1));
