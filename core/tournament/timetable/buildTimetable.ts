import { millisecondsInMinute } from 'date-fns/constants';
import type { Tournament } from '@/core/schemas/tournament';
import { getOrCreate } from '../lists';
import { listFixtures, listOpenCourts, listStages } from '../record';
import { getSourceKey, listOutcomeKeys } from '../sources';
import { hasBegun, isInPlay, isUnplayed } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import { assignHomeHalls, keepGroupsOnCourts } from './courtChoices';
import { linkTasks } from './dependencies';
import { OccupiedSlots } from './occupiedSlots';
import { getDuration, getPeriod, getUnavailableSlots, listSlotHolders } from './periods';
import { assignTask } from './positions';
import type { CourtTimeline, Participant, Task, Timetable } from './types';
import { getPlayDate, listStartRanges, mergeStartRanges, type StartRange } from './windows';

const getCommonDivisor = (a: number, b: number): number =>
  b === 0 ? Math.abs(a) : getCommonDivisor(b, a % b);

const createCourtTimeline = (number: number, ranges: StartRange[]): CourtTimeline => ({
  number,
  ranges,
  occupied: new OccupiedSlots(),
  releasedAt: 0,
  firstFreeStart: 0,
});

/** Fixtures with a common side share its participant. */
function createParticipantLookup(tournament: Tournament) {
  const unavailableSlots = getUnavailableSlots(tournament);
  const participants = new Map<string, Participant>();
  const getParticipant = (key: string) =>
    getOrCreate(participants, key, () => ({
      occupied: new OccupiedSlots(),
      unavailable: unavailableSlots.get(key),
      releasedAt: 0,
      matchCounts: new Map(),
    }));
  return {
    /** The duty team of a live match is engaged too. */
    listForSides: (fixture: FixtureView) =>
      (fixture.duty && isInPlay(fixture) ? [...fixture.sides, fixture.duty] : fixture.sides)
        .filter(({ kind }) => kind !== 'undecided' && kind !== 'bye')
        .map((side) => getParticipant(getSourceKey(side))),
    /** Its winner and its loser, if they are sides of later fixtures. */
    listForOutcome: ({ id, leg }: FixtureView) =>
      leg ? [] : listOutcomeKeys(id).flatMap((key) => participants.get(key) ?? []),
  };
}

/**
 * A live match holds its court and teams for its full length from its actual start. That is ignored
 * if it started after its whole slot, since the schedule's times then do not follow the clock.
 */
function getReleaseTime(fixture: FixtureView): number {
  const actual = getPeriod(fixture, Date.parse(fixture.score?.startedAt ?? ''));
  return actual.start < getPeriod(fixture).end ? actual.end : 0;
}

/** The planning problem of `tournament`, with only its begun and hand-placed fixtures assigned. */
export function buildTimetable(tournament: Tournament, view: TournamentView): Timetable {
  const { planning, delays, divisions } = tournament;
  const courtsById = new Map(
    listOpenCourts(tournament).map((court) => [
      court.id,
      createCourtTimeline(court.number, listStartRanges(tournament, court)),
    ]),
  );
  const courts = [...courtsById.values()];
  const courtsByNumber = new Map(courts.map((court) => [court.number, court]));
  const getCourt = ({ court }: FixtureView) =>
    getOrCreate(courtsByNumber, court ?? 0, () => createCourtTimeline(court ?? 0, []));
  const divisionCourts = new Map(
    divisions.map(({ id, courtIds }) => [
      id,
      courtIds?.flatMap((courtId) => courtsById.get(courtId) ?? []),
    ]),
  );

  const participants = createParticipantLookup(tournament);
  const toTask = (fixture: FixtureView): Task => ({
    fixture,
    duration: getDuration(fixture),
    participants: participants.listForSides(fixture),
    incoming: [],
    outgoing: [],
    courts: divisionCourts.get(fixture.divisionId) ?? courts,
    notBefore: 0,
    storedPosition: fixture.time
      ? { start: Date.parse(fixture.time), court: getCourt(fixture) }
      : null,
    position: null,
    isFixed: fixture.isPinned || hasBegun(fixture),
  });
  const slotTakers = new Map(
    [...listSlotHolders(view.fixtures), ...view.fixtures.filter(isUnplayed)].map((fixture) => [
      fixture.id,
      fixture,
    ]),
  );
  const tasks = listFixtures(tournament)
    .map(({ id }) => slotTakers.get(id))
    .filter((fixture) => fixture !== undefined)
    .map(toTask);
  for (const task of tasks) task.participants.push(...participants.listForOutcome(task.fixture));

  for (const fixture of view.fixtures.filter(isInPlay)) {
    for (const held of [getCourt(fixture), ...participants.listForSides(fixture)]) {
      held.releasedAt = Math.max(held.releasedAt, getReleaseTime(fixture));
    }
  }

  const rest = planning.restMinutes * millisecondsInMinute;
  linkTasks(tasks, rest);
  if (planning.groupsKeepCourts) keepGroupsOnCourts(tasks);
  assignHomeHalls(tournament, tasks, courtsById);

  const matchMinutes = listStages(tournament).map((stage) => stage.matchMinutes);
  const courtDelayMinutes = delays
    .filter(({ court }) => court !== null)
    .map(({ minutes }) => minutes);
  const dates = new Map<number, string>();
  const timetable: Timetable = {
    tasks,
    courts,
    ranges: mergeStartRanges(courts.flatMap(({ ranges }) => ranges)),
    rest,
    tick: [...matchMinutes, ...courtDelayMinutes].reduce(getCommonDivisor) * millisecondsInMinute,
    shortestDuration: Math.min(...matchMinutes) * millisecondsInMinute,
    matchesPerDate: planning.matchesPerDate,
    getDate: (start) =>
      getOrCreate(dates, start, () => getPlayDate(tournament, new Date(start).toISOString())),
  };
  for (const task of tasks)
    if (task.isFixed && task.storedPosition) assignTask(timetable, task, task.storedPosition);
  return timetable;
}
