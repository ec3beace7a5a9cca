import { err, ok } from '@/core/result';
import type { Fixture, Tournament } from '@/core/schemas/tournament';
import { isPlayedInAdvance } from './clashes';
import { isBye } from './draw/sheet';
import { FORMATS } from './formats';
import { UNPAIRED } from './formats/swiss';
import { indexInDraw } from './ids';
import { hasBegun, isUnplayed } from './queries';
import { type Decision } from './refusal';
import { compareByTimeAndCourt, fixturesOf, withFixtures } from './schedule';
import { timetable } from './timetable';
import { isKnownTimeZone } from './timeZone';
import type { FixtureView, TournamentView } from './types';

/** A Swiss bye caused by a withdrawal. Pairing its round again can turn it back into a match. */
const isReversibleBye = ({ stage, sides, time }: Fixture) =>
  stage === 'swiss' && time !== null && sides.some(isBye);

/** Excludes the matches that have begun, and the reversible byes of their rounds. */
function listMovableFixtures(tournament: Tournament, view: TournamentView): Fixture[] {
  const begun = view.fixtures.filter(hasBegun);
  const begunIds = new Set(begun.map(({ id }) => id));
  const begunRounds = new Set(begun.map(({ round }) => round));
  return fixturesOf(tournament).filter((fixture) =>
    isReversibleBye(fixture) ? !begunRounds.has(fixture.round) : !begunIds.has(fixture.id),
  );
}

/**
 * The latest scheduled time of a match that has begun. A match played in advance is ignored while
 * an earlier fixture is unplayed, because the slots before it have not elapsed.
 */
function findLastUsedSlot({ matchMinutes }: Tournament, { fixtures }: TournamentView) {
  const nextStart = fixtures.find(isUnplayed)?.time;
  const followsUnplayed = ({ time }: FixtureView) => Boolean(time && nextStart && time > nextStart);
  const isOutOfOrder = (fixture: FixtureView) =>
    followsUnplayed(fixture) && isPlayedInAdvance(fixture, matchMinutes);
  return fixtures.findLast((fixture) => hasBegun(fixture) && !isOutOfOrder(fixture))?.time ?? '';
}

/** The timetable packs best in draw order, which generated fixture ids encode. */
function sortByDrawOrder({ schedule }: Tournament, fixtures: Fixture[]): Fixture[] {
  if (!schedule || !FORMATS[schedule.format].draw) return fixtures;
  const getIndex = ({ id }: Fixture) => indexInDraw(schedule.id, id);
  return [...fixtures].sort((a, b) => getIndex(a) - getIndex(b));
}

/** Assigns slots later than `after`. A reversible bye is scheduled as an unpaired match. */
function assignSlots(tournament: Tournament, fixtures: Fixture[], after: string): Fixture[] {
  const byeSides = new Map(fixtures.filter(isReversibleBye).map(({ id, sides }) => [id, sides]));
  const pairings = sortByDrawOrder(tournament, fixtures).map((fixture) =>
    byeSides.has(fixture.id) ? { ...fixture, sides: [UNPAIRED, UNPAIRED] } : fixture,
  );
  return timetable(tournament, pairings, { after }).map((fixture) => ({
    ...fixture,
    sides: byeSides.get(fixture.id) ?? fixture.sides,
  }));
}

/** Reschedules the fixtures that have not begun on the current courts and times. */
export function retimeSchedule(tournament: Tournament, view: TournamentView): Decision<Tournament> {
  if (tournament.schedule?.locked) return err({ code: 'locked' });
  if (tournament.courts.length === 0) return err({ code: 'noCourts' });
  if (!isKnownTimeZone(tournament.timeZone)) return err({ code: 'unknownTimeZone' });

  const movable = new Set(listMovableFixtures(tournament, view));
  const unmoved = fixturesOf(tournament).filter((fixture) => !movable.has(fixture));
  const moved = assignSlots(tournament, [...movable], findLastUsedSlot(tournament, view));
  // A fixture's index in the record determines its match number.
  return ok(withFixtures(tournament, [...unmoved, ...moved].sort(compareByTimeAndCourt)));
}

/** Allows `tournament` without a retime, unless a fixture that has not begun is on a removed court. */
export function keepSchedule(tournament: Tournament, view: TournamentView): Decision<Tournament> {
  const courtIds = new Set(tournament.courts.map(({ id }) => id));
  const fixtureOnRemovedCourt = listMovableFixtures(tournament, view).find(
    ({ court }) => court !== null && !courtIds.has(court),
  );
  if (!fixtureOnRemovedCourt) return ok(tournament);
  const number = view.fixtures.find(({ id }) => id === fixtureOnRemovedCourt.id)?.number ?? 0;
  return err({ code: 'courtRemoved', number });
}
