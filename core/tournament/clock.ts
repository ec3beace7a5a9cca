import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { Tournament } from '@/core/schemas/tournament';

/** The instant at which the clocks of `timeZone` show this day (yyyy-MM-dd) and time (HH:mm). */
export const instantAt = (day: string, time: string, timeZone: string) =>
  fromZonedTime(`${day}T${time}`, timeZone).toISOString();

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
      ? Date.parse(instantAt(lastStart < startTime ? dayAfter(day) : day, lastStart, timeZone))
      : Infinity;
    time = Math.max(time, Date.parse(instantAt(day, startTime, timeZone)));
    for (; time <= closing; time += slotLength) yield new Date(time).toISOString();
  }
}

/** Midnight after its end date, or after its last fixture if that is later. */
export function tournamentEndsAt(tournament: Tournament): string {
  const { startDate, startTime, endDate, timeZone, matchMinutes, schedule } = tournament;
  const lastStart = (schedule?.fixtures ?? []).reduce(
    (latest, { time }) => (time && time > latest ? time : latest),
    instantAt(startDate, startTime, timeZone),
  );
  const lastDay = formatInTimeZone(minutesAfter(lastStart, matchMinutes), timeZone, 'yyyy-MM-dd');
  return instantAt(dayAfter(endDate && endDate > lastDay ? endDate : lastDay), '00:00', timeZone);
}
