import type { Court, Tournament } from '@/core/schemas/tournament';
import type { Slot } from '@/core/schemas/tournamentCommand';
import { listOpenCourts } from '../record';
import { getCourtStatus, isInPlay, isSettled, isUnplayed } from '../view/queries';
import type { FixtureView, TournamentView } from '../view/types';
import { buildTimetable } from './buildTimetable';
import { overlaps } from './occupiedSlots';
import { getPeriod } from './periods';
import { assignTask, canStartOnCourt, findStart, unassignTask } from './positions';

/** The other courts with nothing on at the time of `fixture`. None once it has begun. */
export function listFreeCourts(
  tournament: Tournament,
  view: TournamentView,
  fixture: FixtureView,
): Court[] {
  if (!isUnplayed(fixture) || !fixture.time) return [];
  // A match that overruns its slot holds its court against any fixture that is due.
  const isDue = fixture === getCourtStatus(view.fixtures, fixture.court ?? 0).next;
  const rivals = view.fixtures.filter(
    (other) =>
      !isSettled(other) &&
      (overlaps(getPeriod(fixture), getPeriod(other)) || (isDue && isInPlay(other))),
  );
  return listOpenCourts(tournament).filter(
    ({ number }) => !rivals.some(({ court }) => court === number),
  );
}

/**
 * The first `count` starts later than `after` at which both teams of `fixture` and a court are free,
 * within the play windows and the other planning rules.
 */
export function suggestSlots(
  tournament: Tournament,
  view: TournamentView,
  fixture: FixtureView,
  { after, count }: { after: string; count: number },
): Slot[] {
  const timetable = buildTimetable(tournament, view);
  const task = timetable.tasks.find((each) => each.fixture.id === fixture.id);
  if (!task) return [];
  unassignTask(timetable, task);
  for (const other of timetable.tasks) {
    if (other !== task && other.storedPosition && !other.position)
      assignTask(timetable, other, other.storedPosition);
  }

  const slots: Slot[] = [];
  let start = findStart(timetable, task, Date.parse(after) + 1);
  for (
    ;
    start < Infinity && slots.length < count;
    start = findStart(timetable, task, start + task.duration)
  ) {
    const free = task.courts.find((court) => canStartOnCourt(timetable, task, { court, start }));
    const court = tournament.courts.find(({ number }) => number === free?.number);
    if (court && start !== task.storedPosition?.start)
      slots.push({ courtId: court.id, time: new Date(start).toISOString() });
  }
  return slots;
}
