import { millisecondsInMinute } from 'date-fns/constants';
import type { Delay, PlayWindow } from '@/core/schemas/calendar';
import type { Court, Tournament } from '@/core/schemas/tournament';
import { addDaysToDate, getDayInZone, minutesAfter, toInstant } from '../clock';
import { sum } from '../lists';
import { listStages } from '../record';
import { isKnownTimeZone } from '../timeZone';
import { findFirstIndex } from './occupiedSlots';

const DEFAULT_FIRST_START = '09:00';
const DEFAULT_LAST_START = '20:00';

/** The latest last start that is chosen without asking the organizer. */
const LATEST_DEFAULT_START = '22:00';

/** The earliest and latest start of a match, in milliseconds since 1970, on the play date `date`. */
export interface StartRange {
  date: string;
  first: number;
  last: number;
}

type Calendar = Pick<Tournament, 'windows' | 'timeZone' | 'delays'>;
type WindowRange = StartRange & Pick<PlayWindow, 'courtIds'>;

export const createWindow = (date: string): PlayWindow => ({
  date,
  firstStart: DEFAULT_FIRST_START,
  lastStart: DEFAULT_LAST_START,
  courtIds: null,
});

/** Moves the last start too if `firstStart` passes it, since the window would otherwise run overnight. */
export function setFirstStart<W extends Pick<PlayWindow, 'firstStart' | 'lastStart'>>(
  window: W,
  firstStart: string,
): W {
  const passesLastStart = window.firstStart <= window.lastStart && window.lastStart < firstStart;
  if (!passesLastStart) return { ...window, firstStart };
  return {
    ...window,
    firstStart,
    lastStart: firstStart > LATEST_DEFAULT_START ? firstStart : LATEST_DEFAULT_START,
  };
}

export const sortWindows = (windows: PlayWindow[]) =>
  [...windows].sort(
    (a, b) => Date.parse(`${a.date}T${a.firstStart}Z`) - Date.parse(`${b.date}T${b.firstStart}Z`),
  );

/** The dates that have a play window, in order. */
export const listPlayDates = ({ windows }: Pick<Tournament, 'windows'>) =>
  [...new Set(windows.map(({ date }) => date))].sort();

function toWindowRange(
  { date, firstStart, lastStart, courtIds }: PlayWindow,
  timeZone: string,
): WindowRange {
  const lastDate = lastStart < firstStart ? addDaysToDate(date, 1) : date;
  const first = Date.parse(toInstant(date, firstStart, timeZone));
  const last =
    lastStart === firstStart ? first : Date.parse(toInstant(lastDate, lastStart, timeZone));
  return { date, first, last: Math.max(first, last), courtIds };
}

const windowRangeCache = new WeakMap<PlayWindow[], { timeZone: string; ranges: WindowRange[] }>();

/** Sorted by `first`. Cached, because a conversion between time zones is slow. */
function listWindowRanges({ windows, timeZone }: Calendar): WindowRange[] {
  const cached = windowRangeCache.get(windows);
  if (cached?.timeZone === timeZone) return cached.ranges;
  const ranges = windows
    .map((window) => toWindowRange(window, timeZone))
    .sort((a, b) => a.first - b.first);
  windowRangeCache.set(windows, { timeZone, ranges });
  return ranges;
}

/** Cuts a range of the delay's date at `delay.from`, and shifts the part that follows. */
function applyDelay(ranges: StartRange[], delay: Delay): StartRange[] {
  const [from, shift] = [Date.parse(delay.from), delay.minutes * millisecondsInMinute];
  return ranges.flatMap(({ date, first, last }) => {
    if (date !== delay.date || last < from) return { date, first, last };
    const before = { date, first, last: Math.min(from, from + shift) - 1 };
    const shifted = { date, first: Math.max(first, from) + shift, last: last + shift };
    return before.first <= before.last ? [before, shifted] : shifted;
  });
}

/** When matches can start on `court`, with the delays applied. The ranges are sorted and disjoint. */
export function listStartRanges(calendar: Calendar, court: Court): StartRange[] {
  const openRanges: StartRange[] = listWindowRanges(calendar).filter(
    ({ courtIds }) => courtIds?.includes(court.id) ?? true,
  );
  const delays = calendar.delays.filter((delay) => (delay.court ?? court.number) === court.number);
  return mergeStartRanges(delays.reduce(applyDelay, openRanges));
}

/** Sorts `ranges`, and joins those that overlap. */
export function mergeStartRanges(ranges: StartRange[]): StartRange[] {
  const merged: StartRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.first - b.first)) {
    const previous = merged.at(-1);
    if (previous && range.first <= previous.last)
      previous.last = Math.max(previous.last, range.last);
    else merged.push({ ...range });
  }
  return merged;
}

/** The date of the play window that `instant` belongs to, which is the day before if play runs past midnight. */
export function getPlayDate(calendar: Calendar, instant: string): string {
  const ranges = isKnownTimeZone(calendar.timeZone) ? listWindowRanges(calendar) : [];
  const start = Date.parse(instant);
  const range = ranges[findFirstIndex(ranges, ({ first }) => first > start) - 1];
  const delays = calendar.delays.filter(({ date, minutes }) => date === range?.date && minutes > 0);
  const delayMs = sum(delays.map(({ minutes }) => minutes * millisecondsInMinute));
  return range && start <= range.last + delayMs
    ? range.date
    : getDayInZone(instant, calendar.timeZone);
}

/** Midnight after the last play window, or after the last fixture if that ends later. */
export function getTournamentEnd(tournament: Tournament): string {
  const { timeZone, season, updatedAt } = tournament;
  const lastDays = listStages(tournament).flatMap(({ fixtures, matchMinutes }) => {
    const lastStart = fixtures.reduce(
      (latest, { time }) => (time && time > latest ? time : latest),
      '',
    );
    return lastStart ? getDayInZone(minutesAfter(lastStart, matchMinutes), timeZone) : [];
  });
  const lastDay = [...listPlayDates(tournament), ...lastDays, season?.lastDate ?? ''].sort().at(-1);
  return toInstant(
    addDaysToDate(lastDay || getDayInZone(updatedAt, timeZone), 1),
    '00:00',
    timeZone,
  );
}
