import { millisecondsInMinute } from 'date-fns/constants';
import type { Entrant, Tournament } from '@/core/schemas/tournament';
import { addDaysToDate, toInstant } from '../clock';
import { listTeams } from '../record';
import { isKnownTimeZone } from '../timeZone';
import { hasBegun, isByDefault, isUnplayed } from '../view/queries';
import type { FixtureView } from '../view/types';
import { OccupiedSlots, type Period } from './occupiedSlots';
import { listPlayDates } from './windows';

export const getDuration = ({ minutes }: FixtureView) => minutes * millisecondsInMinute;

/** The period of `fixture` if it starts at `start`. Its bounds are NaN for a fixture without a time. */
export function getPeriod(fixture: FixtureView, start = Date.parse(fixture.time ?? '')): Period {
  return { start, end: start + getDuration(fixture) };
}

/** A fixture with its period, for code that would otherwise parse its time repeatedly. */
export type Booking = Period & { fixture: FixtureView };

export function toBooking(fixture: FixtureView): Booking {
  const { start, end } = getPeriod(fixture);
  return { fixture, start, end };
}

/** Whether the match ended, or is expected to end, before its scheduled start. */
export function isPlayedInAdvance(fixture: FixtureView): boolean {
  const { startedAt, endedAt } = fixture.score ?? {};
  const end = endedAt ? Date.parse(endedAt) : Date.parse(startedAt ?? '') + getDuration(fixture);
  return end <= getPeriod(fixture).start;
}

/**
 * The begun matches that take their scheduled slot. A default takes none, nor does a match that was
 * played in advance while an earlier fixture is unplayed. `fixtures` are sorted by time.
 */
export function listSlotHolders(fixtures: FixtureView[]): FixtureView[] {
  const nextStart = fixtures.find(isUnplayed)?.time;
  const isOutOfOrder = (fixture: FixtureView) =>
    fixture.time && nextStart && fixture.time > nextStart && isPlayedInAdvance(fixture);
  return fixtures.filter(
    (fixture) =>
      fixture.time && hasBegun(fixture) && !isByDefault(fixture) && !isOutOfOrder(fixture),
  );
}

function listUnavailablePeriods(tournament: Tournament, team: Entrant): Period[] {
  const toTimestamp = (date: string, time: string) =>
    Date.parse(toInstant(date, time, tournament.timeZone));
  return team.unavailable.flatMap(({ date: onlyDate, from, until }) =>
    (onlyDate ? [onlyDate] : listPlayDates(tournament))
      .map((date) => ({
        start: toTimestamp(date, from ?? '00:00'),
        end: until ? toTimestamp(date, until) : toTimestamp(addDaysToDate(date, 1), '00:00'),
      }))
      .filter(({ start, end }) => start < end),
  );
}

/** By team id, when each team that has a restriction is unavailable. */
export function getUnavailableSlots(tournament: Tournament): Map<string, OccupiedSlots> {
  const slotsByTeamId = new Map<string, OccupiedSlots>();
  if (!isKnownTimeZone(tournament.timeZone)) return slotsByTeamId;
  for (const team of listTeams(tournament).filter(({ unavailable }) => unavailable.length > 0)) {
    const slots = new OccupiedSlots();
    for (const period of listUnavailablePeriods(tournament, team)) slots.add(period);
    slotsByTeamId.set(team.id, slots);
  }
  return slotsByTeamId;
}
