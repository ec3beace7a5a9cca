import { err, ok } from '@/core/result';
import { MAX_DELAYS } from '@/core/schemas/calendar';
import type { Fixture } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import type { Placement, Slot } from '@/core/schemas/tournamentCommand';
import {
  addDaysToDate,
  countDaysBetween,
  getClockTime,
  getDayInZone,
  minutesAfter,
  toInstant,
} from '../clock';
import { groupBy } from '../lists';
import { listFixtures, listOpenCourts, patchFixtures } from '../record';
import { assignDuties } from '../timetable/duty';
import { compactPlan } from '../timetable/plan';
import { getPlayDate } from '../timetable/windows';
import { isKnownTimeZone } from '../timeZone';
import type { TournamentResult } from '../violation';
import { applyPlan, repairTimetable } from './replan';
import type { CommandContext, CommandHandler, CommandResult } from './types';

export function toPlacementFields(
  tournament: Tournament,
  slot: Slot | null,
  isPinned: boolean,
): TournamentResult<Partial<Fixture>> {
  const court = listOpenCourts(tournament).find(({ id }) => id === slot?.courtId);
  if (slot && !court) return err({ code: 'courtClosed' });
  return ok({
    court: court?.number ?? null,
    time: slot?.time ?? null,
    isPinned: isPinned || undefined,
  });
}

/** No other fixture moves. A clash is allowed, since the next move may clear it: `findClashes` shows it. */
function applyPlacements(
  tournament: Tournament,
  placements: Placement[],
  { getSummary }: CommandContext,
): CommandResult {
  const fixturesById = new Map(listFixtures(tournament).map((fixture) => [fixture.id, fixture]));
  const changes = new Map<string, Partial<Fixture>>();
  for (const { fixtureId, slot, isPinned } of placements) {
    const fixture = fixturesById.get(fixtureId);
    if (!fixture) return err({ code: 'gone' });
    if (getSummary(fixture.matchId)) return err({ code: 'begun', number: fixture.number ?? 0 });
    const fields = toPlacementFields(tournament, slot, isPinned);
    if (!fields.ok) return fields;
    changes.set(fixtureId, fields.value);
  }
  return ok(assignDuties(patchFixtures(tournament, changes), getSummary));
}

/** By start, the fixtures of the play date `date` that have not begun, walkovers included. */
function groupOpenFixtures(tournament: Tournament, date: string, { getSummary }: CommandContext) {
  const open = listFixtures(tournament).filter(({ time, matchId }) => time && !getSummary(matchId));
  return [...groupBy(open, ({ time }) => time ?? '')].filter(
    ([time]) => getPlayDate(tournament, time) === date,
  );
}

export const placeFixtures: CommandHandler<'placeFixtures'> = (
  tournament,
  { placements },
  context,
) =>
  tournament.isLocked ? err({ code: 'locked' }) : applyPlacements(tournament, placements, context);

export const rescheduleFixture: CommandHandler<'rescheduleFixture'> = (
  tournament,
  { fixtureId, slot },
  context,
) => applyPlacements(tournament, [{ fixtureId, slot, isPinned: true }], context);

export const postponeDate: CommandHandler<'postponeDate'> = (
  tournament,
  { date, toDate },
  context,
) => {
  const { timeZone } = tournament;
  if (!isKnownTimeZone(timeZone)) return err({ code: 'unknownTimeZone' });
  const changes = new Map<string, Partial<Fixture>>();
  for (const [time, fixtures] of groupOpenFixtures(tournament, date, context)) {
    const day =
      toDate && addDaysToDate(getDayInZone(time, timeZone), countDaysBetween(date, toDate));
    const slot = day
      ? { time: toInstant(day, getClockTime(time, timeZone), timeZone) }
      : { time: null, court: null };
    for (const { id } of fixtures) changes.set(id, { ...slot, isPinned: true });
  }
  return repairTimetable(patchFixtures(tournament, changes), context);
};

/** Shifts the day's matches that have not begun, and records the delay so that later planning keeps it. */
export const runLate: CommandHandler<'runLate'> = (
  tournament,
  { date, minutes, from = '', courtId },
  context,
) => {
  const court = listOpenCourts(tournament).find(({ id }) => id === courtId)?.number ?? null;
  if (courtId && court === null) return err({ code: 'courtClosed' });

  const changes = new Map<string, Partial<Fixture>>();
  const shiftedStarts: string[] = [];
  for (const [time, fixtures] of groupOpenFixtures(tournament, date, context)) {
    const shifted = fixtures.filter(
      (fixture) => time >= from && (court === null || fixture.court === court),
    );
    if (shifted.length > 0) shiftedStarts.push(time);
    for (const { id } of shifted) changes.set(id, { time: minutesAfter(time, minutes) });
  }
  const [firstStart] = shiftedStarts.sort();
  if (!firstStart) return ok(tournament);
  const delays = [...tournament.delays, { date, from: firstStart, minutes, court }].slice(
    -MAX_DELAYS,
  );
  return repairTimetable({ ...patchFixtures(tournament, changes), delays }, context);
};

export const closeGaps: CommandHandler<'closeGaps'> = (tournament, _, context) =>
  tournament.isLocked
    ? err({ code: 'locked' })
    : applyPlan(tournament, context, (drawn) => compactPlan(drawn, context));

export const setDuty: CommandHandler<'setDuty'> = (
  tournament,
  { fixtureId, duty },
  { getSummary },
) => {
  if (!listFixtures(tournament).some(({ id }) => id === fixtureId)) return err({ code: 'gone' });
  const fields = {
    duty: typeof duty === 'string' ? undefined : duty,
    isDutyPinned: duty !== 'automatic' || undefined,
  };
  return ok(assignDuties(patchFixtures(tournament, new Map([[fixtureId, fields]])), getSummary));
};
