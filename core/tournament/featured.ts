import type { Tournament } from '@/core/schemas/tournament';
import { countDaysBetween, getDayInZone } from './clock';
import { listFixtures } from './record';
import { getPlayDate, listPlayDates } from './timetable/windows';

/** The number of days from `now` to the nearest date of play, past or future. */
function countDaysToPlay(tournament: Tournament, now: string): number {
  const { timeZone } = tournament;
  const pinnedDates = listFixtures(tournament).flatMap(({ isPinned, time }) =>
    isPinned && time ? getDayInZone(time, timeZone) : [],
  );
  const today = getPlayDate(tournament, now);
  const distances = [...listPlayDates(tournament), ...pinnedDates].map((date) =>
    Math.abs(countDaysBetween(today, date)),
  );
  return Math.min(Number.MAX_SAFE_INTEGER, ...distances);
}

/** Every tournament that plays today, then those that play nearest to today, up to `minCount`. */
export const listFeaturedTournaments = (tournaments: Tournament[], now: string, minCount: number) =>
  tournaments
    .map((tournament) => ({ tournament, dayCount: countDaysToPlay(tournament, now) }))
    .sort((a, b) => a.dayCount - b.dayCount)
    .filter(({ dayCount }, index) => dayCount === 0 || index < minCount)
    .map(({ tournament }) => tournament);
