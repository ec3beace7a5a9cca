import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime, toZonedTime } from 'date-fns-tz';
import type { Fixture, Tournament } from '@/core/schemas/tournament';
import { resolveTimeZone } from './timeZone';

/**
 * Converts `day` (yyyy-MM-dd) and `time` (HH:mm) in `timeZone` to an instant.
 * Throws a RangeError for an unknown `timeZone`, so callers check `isKnownTimeZone` first.
 */
export function toInstant(day: string, time: string, timeZone: string): string {
  const resolved = resolveTimeZone(timeZone);
  if (!resolved) throw new RangeError(`Unknown timeZone: ${timeZone}`);
  return fromZonedTime(`${day}T${time}`, resolved).toISOString();
}

/** The day (yyyy-MM-dd) of `instant` in `timeZone`, or in the device's if that is omitted or unknown. */
export function getDayInZone(instant: string, timeZone?: string): string {
  const resolved = timeZone && resolveTimeZone(timeZone);
  return lightFormat(resolved ? toZonedTime(instant, resolved) : instant, 'yyyy-MM-dd');
}

export const minutesAfter = (instant: string, minutes: number) =>
  addMinutes(instant, minutes).toISOString();

/** A bare date is read as UTC, where every day is equally long. */
const dayAfter = (day: string) => minutesAfter(day, minutesInDay).slice(0, 10);

/** The start of each slot, without end. Slots are real minutes apart, also when the clocks change. */
export function* slotTimes(tournament: Tournament): Generator<string, never> {
  const { startDate, startTime, lastStart, timeZone, matchMinutes } = tournament;
  const slotLength = matchMinutes * millisecondsInMinute;
  let time = 0;
  for (let day = startDate; ; day = dayAfter(day)) {
    // A last start that reads earlier than the first is after midnight.
    const closing = lastStart
      ? Date.parse(toInstant(lastStart < startTime ? dayAfter(day) : day, lastStart, timeZone))
      : Infinity;
    time = Math.max(time, Date.parse(toInstant(day, startTime, timeZone)));
    for (; time <= closing; time += slotLength) yield new Date(time).toISOString();
  }
}

/** The expected end of the last match, excluding a second final. `fixtures` are sorted by time. */
export function getFinishTime(
  { matchMinutes }: Tournament,
  fixtures: Pick<Fixture, 'stage' | 'time'>[],
): string | null {
  const lastStart = fixtures.findLast(({ stage, time }) => time && stage !== 'secondFinal')?.time;
  return lastStart ? minutesAfter(lastStart, matchMinutes) : null;
}

/** Whether `instant` falls on a day after `endDate`, or after `startDate` if `endDate` is null. */
export const isAfterLastDay = ({ startDate, endDate, timeZone }: Tournament, instant: string) =>
  getDayInZone(instant, timeZone) > (endDate ?? startDate);

/** Midnight after `endDate`, or after the last fixture if that is later. */
export function getTournamentEnd(tournament: Tournament): string {
  const { startDate, startTime, endDate, timeZone, matchMinutes, schedule } = tournament;
  const lastStart = (schedule?.fixtures ?? []).reduce(
    (latest, { time }) => (time && time > latest ? time : latest),
    toInstant(startDate, startTime, timeZone),
  );
  const lastDay = getDayInZone(minutesAfter(lastStart, matchMinutes), timeZone);
  return toInstant(dayAfter(endDate && endDate > lastDay ? endDate : lastDay), '00:00', timeZone);
}
