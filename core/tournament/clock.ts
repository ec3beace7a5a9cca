import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getOrCreate } from './lists';
import { resolveTimeZone } from './timeZone';

/** Throws a RangeError for an unknown `timeZone`, so callers check `isKnownTimeZone` first. */
function requireTimeZone(timeZone: string): string {
  const resolved = resolveTimeZone(timeZone);
  if (!resolved) throw new RangeError(`Unknown timeZone: ${timeZone}`);
  return resolved;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

const createFormatter = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone: requireTimeZone(timeZone),
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });

/**
 * `instant` as yyyy-MM-ddTHH:mm in `timeZone`. date-fns-tz formats through the device's zone, and is
 * an hour off for a time that the device's own clocks skip.
 */
function getLocalDateTime(instant: Date | string, timeZone: string): string {
  const text = getOrCreate(formatters, timeZone, () => createFormatter(timeZone)).format(
    new Date(instant),
  );
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** The time of day (HH:mm) of `instant` in `timeZone`. */
export const getClockTime = (instant: string, timeZone: string) =>
  getLocalDateTime(instant, timeZone).slice(-5);

/**
 * Converts `day` (yyyy-MM-dd) and `time` (HH:mm) in `timeZone` to an instant. A time that the clocks
 * skip moves forward with them: 02:23 becomes 03:23.
 */
export function toInstant(day: string, time: string, timeZone: string): string {
  const instant = fromZonedTime(`${day}T${time}`, requireTimeZone(timeZone));
  const skippedMs =
    Date.parse(`${day}T${time}Z`) - Date.parse(`${getLocalDateTime(instant, timeZone)}Z`);
  return new Date(instant.getTime() + Math.max(0, skippedMs)).toISOString();
}

/** The day (yyyy-MM-dd) of `instant` in `timeZone`, or in the device's if that is omitted or unknown. */
export function getDayInZone(instant: string, timeZone?: string): string {
  const resolved = timeZone && resolveTimeZone(timeZone);
  return resolved
    ? getLocalDateTime(instant, resolved).slice(0, 10)
    : lightFormat(instant, 'yyyy-MM-dd');
}

export const minutesAfter = (instant: string, minutes: number) =>
  addMinutes(instant, minutes).toISOString();

/** A bare date is read as UTC, where every day is equally long. */
export const addDaysToDate = (date: string, dayCount: number) =>
  minutesAfter(date, dayCount * minutesInDay).slice(0, 10);

export const countDaysBetween = (from: string, to: string) =>
  Math.floor((Date.parse(to) - Date.parse(from)) / millisecondsInDay);

/** Sunday is 0. */
export const getWeekday = (date: string) => new Date(date).getUTCDay();
