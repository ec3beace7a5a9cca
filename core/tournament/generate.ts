import { dequal } from 'dequal';
import { err, ok } from '@/core/result';
import {
  MAX_COURTS,
  MAX_FIXTURES,
  MAX_TEAMS,
  type Fixture,
  type Tournament,
} from '@/core/schemas/tournament';
import { createSheet, isBye, teamSource } from './draw/sheet';
import { FORMATS } from './formats';
import { fittedOptions } from './options';
import { hasBegun } from './queries';
import { type Decision, type TournamentRefusal } from './refusal';
import { timetable } from './timetable';
import { isKnownTimeZone } from './timeZone';
import type { TournamentView } from './types';

function findDrawRefusal(tournament: Tournament): TournamentRefusal | null {
  const { format, discipline, teams, courts, timeZone } = tournament;
  const { beachOnly, minTeams } = FORMATS[format];
  if (beachOnly && discipline !== 'beach') return { code: 'beachOnly' };
  if (teams.length < minTeams) return { code: 'tooFewTeams', count: minTeams };
  if (teams.length > MAX_TEAMS) return { code: 'tooManyTeams', count: MAX_TEAMS };
  if (courts.length > MAX_COURTS) return { code: 'tooManyCourts', count: MAX_COURTS };
  if (!isKnownTimeZone(timeZone)) return { code: 'unknownTimeZone' };
  return courts.length === 0 ? { code: 'noCourts' } : null;
}

/** The format's pairings, still without courts and times, or why it does not fit. */
export function pairingsOf(tournament: Tournament, scheduleId: string): Decision<Fixture[]> {
  const refusal = findDrawRefusal(tournament);
  if (refusal) return err(refusal);

  const sheet = createSheet(scheduleId);
  const seeds = tournament.teams.map(teamSource);
  FORMATS[tournament.format].draw?.(sheet, seeds, fittedOptions(tournament));
  const count = sheet.fixtures.filter(({ sides }) => !sides.some(isBye)).length;
  return count > MAX_FIXTURES
    ? err({ code: 'tooManyFixtures', count, limit: MAX_FIXTURES })
    : ok(sheet.fixtures);
}

/** `id` is random, and new for each schedule. */
export function generateSchedule(tournament: Tournament, id: string): Decision<Tournament> {
  if (tournament.schedule?.locked) return err({ code: 'locked' });
  const pairings = pairingsOf(tournament, id);
  if (!pairings.ok) return pairings;

  const { format } = tournament;
  const options = fittedOptions(tournament);
  const fixtures = timetable(tournament, pairings.value);
  return ok({ ...tournament, schedule: { id, locked: false, format, options, fixtures } });
}

/** The matches that a new schedule would take out of the tournament. */
export const discardedBy = (view: TournamentView) => view.fixtures.filter(hasBegun);

/** Whether the teams, their seeding, the format or its options have changed since the draw. */
export function isOutdated(tournament: Tournament): boolean {
  const { schedule, format } = tournament;
  if (!schedule) return false;
  const fresh = pairingsOf(tournament, schedule.id);
  if (!fresh.ok || schedule.format !== format) return true;
  if (!dequal(schedule.options, fittedOptions(tournament))) return true;
  if (!FORMATS[format].draw) return false;

  const stored = new Map(schedule.fixtures.map(({ id, sides }) => [id, sides]));
  // The other fixtures get their teams in the course of play.
  const seeded = fresh.value.filter(({ sides }) => sides.some(({ kind }) => kind === 'team'));
  return (
    fresh.value.length !== stored.size ||
    seeded.some(({ id, sides }) => !dequal(sides, stored.get(id)))
  );
}
