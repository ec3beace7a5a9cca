import { minutesInDay } from 'date-fns/constants';
import { MAX_WINDOWS, type PlayWindow, type Season } from '@/core/schemas/calendar';
import type { Tournament } from '@/core/schemas/tournament';
import { addDaysToDate, countDaysBetween, getDayInZone, getWeekday, minutesAfter } from '../clock';
import { range } from '../lists';
import { listStages } from '../record';
import { createWindow, listPlayDates } from '../timetable/windows';
import { editDraft } from './editDraft';

const DEFAULT_SEASON_DAYS = 16 * 7;
const EVENING_HOURS = { firstStart: '19:00', lastStart: '21:00' };

export type Hours = Pick<PlayWindow, 'firstStart' | 'lastStart'>;

const haveSameHours = (a: Hours, b: Hours) =>
  a.firstStart === b.firstStart && a.lastStart === b.lastStart;

export function getDateRange(tournament: Tournament): Pick<Season, 'firstDate' | 'lastDate'> {
  const { season, updatedAt, timeZone } = tournament;
  if (season) return { firstDate: season.firstDate, lastDate: season.lastDate };
  const dates = listPlayDates(tournament);
  const firstDate = dates[0] ?? getDayInZone(updatedAt, timeZone);
  return { firstDate, lastDate: dates.at(-1) ?? firstDate };
}

/** The hours of `windows` if each date has one window, with the same hours and every court. */
export function findDailyHours(windows: PlayWindow[]): Hours | undefined {
  const [first] = windows;
  const isUniform =
    first &&
    listPlayDates({ windows }).length === windows.length &&
    windows.every((window) => haveSameHours(window, first) && window.courtIds === null);
  return isUniform ? { firstStart: first.firstStart, lastStart: first.lastStart } : undefined;
}

/** Drops the windows after `lastDate`, or repeats the last day's windows up to it. */
function resizeWindows(windows: PlayWindow[], lastDate: string): PlayWindow[] {
  const kept = windows.filter(({ date }) => date <= lastDate);
  const lastKeptDate = kept.at(-1)?.date;
  if (!lastKeptDate) return windows;
  const lastDayWindows = kept.filter(({ date }) => date === lastKeptDate);
  const addedDayCount = Math.min(MAX_WINDOWS, countDaysBetween(lastKeptDate, lastDate));
  const added = range(addedDayCount).flatMap((offset) =>
    lastDayWindows.map((window) => ({ ...window, date: addDaysToDate(lastKeptDate, offset + 1) })),
  );
  return [...kept, ...added];
}

function setDateRange(draft: Tournament, firstDate: string, lastDate: string) {
  if (draft.season) {
    const season = { ...draft.season, firstDate, lastDate };
    return editDraft(draft, [{ type: 'setSeason', season }]);
  }
  const offset = countDaysBetween(getDateRange(draft).firstDate, firstDate);
  const shifted = draft.windows.map((window) => ({
    ...window,
    date: addDaysToDate(window.date, offset),
  }));
  return editDraft(draft, [{ type: 'setWindows', windows: resizeWindows(shifted, lastDate) }]);
}

/** The last date moves by as many days if `draft` lasts one day, or if `date` is after it. */
export function setFirstDate(draft: Tournament, date: string) {
  const { firstDate, lastDate } = getDateRange(draft);
  const keepsLastDate = firstDate < lastDate && date <= lastDate;
  const shiftedLastDate = addDaysToDate(lastDate, countDaysBetween(firstDate, date));
  return setDateRange(draft, date, keepsLastDate ? lastDate : shiftedLastDate);
}

export const setLastDate = (draft: Tournament, date: string) =>
  setDateRange(draft, getDateRange(draft).firstDate, date);

/** A weekly season that keeps the dates and the hours of `draft`, where they are not the defaults. */
export function createSeason(draft: Tournament): Season {
  const { firstDate, lastDate } = getDateRange(draft);
  const hours = findDailyHours(draft.windows);
  const spansWeeks = countDaysBetween(firstDate, lastDate) >= 7;
  return {
    ...(hours && !haveSameHours(hours, createWindow(firstDate)) ? hours : EVENING_HOURS),
    firstDate,
    lastDate: spansWeeks ? lastDate : addDaysToDate(firstDate, DEFAULT_SEASON_DAYS),
    weekdays: [getWeekday(firstDate)],
    skippedDates: [],
    usesHomeHalls: false,
  };
}

const toMinutes = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

const toClockTime = (minutes: number) => minutesAfter('2000-01-01', minutes).slice(11, 16);

/** `date` is null for a break on every date. */
type Break = { date: string | null; from: string; until: string };

/** The windows of `draft`, split or shortened so that a match of any stage ends before the break. */
export function insertBreak(draft: Tournament, { date, from, until }: Break): PlayWindow[] {
  const matchMinutes = Math.max(...listStages(draft).map((stage) => stage.matchMinutes));
  const [lastBefore, firstAfter] = [toMinutes(from) - matchMinutes, toMinutes(until)];
  return draft.windows.flatMap((window) => {
    if (date && window.date !== date) return window;
    const first = toMinutes(window.firstStart);
    const isOvernight = window.lastStart < window.firstStart;
    const last = toMinutes(window.lastStart) + (isOvernight ? minutesInDay : 0);
    if (last <= lastBefore || first >= firstAfter) return window;
    return [
      ...(first <= lastBefore ? [{ ...window, lastStart: toClockTime(lastBefore) }] : []),
      ...(firstAfter <= last ? [{ ...window, firstStart: until }] : []),
    ];
  });
}
