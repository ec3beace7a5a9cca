import { findFirstIndex } from './occupiedSlots';
import type { CourtTimeline, Dependency, Position, Task, Timetable } from './types';

export const getEnd = ({ position, duration }: Task) => (position?.start ?? Infinity) + duration;

const findRange = ({ ranges }: CourtTimeline | Timetable, start: number) =>
  ranges[findFirstIndex(ranges, ({ last }) => last >= start)];

export const isInWindow = ({ court, start }: Position) =>
  (findRange(court, start)?.first ?? Infinity) <= start;

/** The earliest start on `court`, not before `from`, that is free and lies in a play window. */
function findCourtStart(
  { tick }: Timetable,
  court: CourtTimeline,
  from: number,
  duration: number,
): number {
  let start = Math.max(from, court.firstFreeStart, court.releasedAt);
  for (let range = findRange(court, start); range; range = findRange(court, start)) {
    const aligned = range.first + Math.max(0, Math.ceil((start - range.first) / tick)) * tick;
    start = aligned > range.last ? range.last + 1 : court.occupied.findFreeStart(aligned, duration);
    if (start === aligned && aligned <= range.last) return start;
  }
  return Infinity;
}

/** The earliest start, not before `from`, at which every participant is rested and available. */
function findParticipantsStart(
  { rest }: Timetable,
  { participants, duration }: Task,
  from: number,
): number {
  let start = from;
  let previous = NaN;
  while (start !== previous) {
    previous = start;
    for (const { occupied, unavailable } of participants) {
      start = occupied.findFreeStart(start - rest, duration + 2 * rest) + rest;
      if (unavailable) start = unavailable.findFreeStart(start, duration);
    }
  }
  return start;
}

/** Under a limit of matches a date, a match that waits for a whole group or round takes a later date. */
function isDateAllowed({ matchesPerDate, getDate }: Timetable, task: Task, start: number): boolean {
  if (matchesPerDate === null) return true;
  const date = getDate(start);
  const isOnDate = ({ position }: Task) => position !== null && getDate(position.start) === date;
  return (
    task.participants.every(({ matchCounts }) => (matchCounts.get(date) ?? 0) < matchesPerDate) &&
    !task.incoming.some(
      ({ prerequisites }) => prerequisites.length > 1 && prerequisites.some(isOnDate),
    )
  );
}

const canParticipantsPlay = (timetable: Timetable, task: Task, start: number) =>
  findParticipantsStart(timetable, task, start) === start && isDateAllowed(timetable, task, start);

/** A prerequisite that is postponed to no date holds nothing up. One that did not fit does. */
const getReadyTime = ({ prerequisites, gap }: Dependency) =>
  prerequisites.reduce(
    (latest, task) =>
      task.isFixed && !task.position ? latest : Math.max(latest, getEnd(task) + gap),
    0,
  );

/** The earliest start that the prerequisites of `task` allow. Infinity while one has no position. */
export const getEarliestStart = ({ incoming }: Task) =>
  incoming.reduce((latest, dependency) => Math.max(latest, getReadyTime(dependency)), 0);

/** The latest start that the placed dependents of `task` allow. */
export function getLatestStart({ outgoing, duration }: Task): number {
  let latest = Infinity;
  for (const { dependents, gap } of outgoing) {
    for (const { position } of dependents)
      latest = Math.min(latest, (position?.start ?? Infinity) - gap - duration);
  }
  return latest;
}

/** Whether `task` clashes with nothing at `position`, and follows its prerequisites. */
export const isPositionFree = (timetable: Timetable, task: Task, { start, court }: Position) =>
  start >= getEarliestStart(task) &&
  task.courts.includes(court) &&
  court.occupied.isFree({ start, end: start + task.duration }) &&
  canParticipantsPlay(timetable, task, start);

/** The earliest start of `task`, not before `from`, that breaks no rule. Infinity if there is none. */
export function findStart(timetable: Timetable, task: Task, from: number): number {
  let start = Math.max(from, task.notBefore, getEarliestStart(task));
  for (const { releasedAt } of task.participants) start = Math.max(start, releasedAt);
  while (start < Infinity) {
    const participantsStart = findParticipantsStart(timetable, task, start);
    const lowerBound = Math.max(
      participantsStart,
      findRange(timetable, participantsStart)?.first ?? Infinity,
    );
    start = Infinity;
    for (const court of task.courts) {
      if (court.firstFreeStart >= start) continue;
      start = Math.min(start, findCourtStart(timetable, court, participantsStart, task.duration));
      if (start === lowerBound) break;
    }
    if (start === Infinity || canParticipantsPlay(timetable, task, start)) break;
    start += 1;
  }
  return start <= getLatestStart(task) ? start : Infinity;
}

export const canStartOnCourt = (timetable: Timetable, task: Task, { court, start }: Position) =>
  court.firstFreeStart <= start && findCourtStart(timetable, court, start, task.duration) === start;

function countMatch(
  { matchesPerDate, getDate }: Timetable,
  task: Task,
  start: number,
  change: number,
) {
  if (matchesPerDate === null) return;
  const date = getDate(start);
  for (const { matchCounts } of task.participants)
    matchCounts.set(date, (matchCounts.get(date) ?? 0) + change);
}

export function assignTask(timetable: Timetable, task: Task, position: Position) {
  const { start, court } = position;
  const period = { start, end: start + task.duration };
  task.position = position;
  court.occupied.add(period);
  for (const { occupied } of task.participants) occupied.add(period);
  court.firstFreeStart = findCourtStart(timetable, court, 0, timetable.shortestDuration);
  countMatch(timetable, task, start, 1);
}

export function unassignTask(timetable: Timetable, task: Task) {
  if (!task.position) return;
  const { start, court } = task.position;
  const period = { start, end: start + task.duration };
  task.position = null;
  court.occupied.remove(period);
  for (const { occupied } of task.participants) occupied.remove(period);
  court.firstFreeStart = Math.min(court.firstFreeStart, start - timetable.shortestDuration);
  countMatch(timetable, task, start, -1);
}

/** Moves each task of `moves` to its position if that breaks no rule, and otherwise moves none. */
export function tryMoves(timetable: Timetable, moves: [Task, Position][]): boolean {
  const origins = moves.map(([task]) => [task, task.position] as const);
  for (const [task] of moves) unassignTask(timetable, task);
  const isAllowed = moves.every(([task, position]) => {
    const fits =
      task.courts.includes(position.court) &&
      canStartOnCourt(timetable, task, position) &&
      findStart(timetable, task, position.start) === position.start;
    if (fits) assignTask(timetable, task, position);
    return fits;
  });
  if (!isAllowed) restorePositions(timetable, origins);
  return isAllowed;
}

export function restorePositions(
  timetable: Timetable,
  positions: (readonly [Task, Position | null])[],
) {
  for (const [task] of positions) unassignTask(timetable, task);
  for (const [task, position] of positions) if (position) assignTask(timetable, task, position);
}
