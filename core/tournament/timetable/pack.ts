import { assignTask, canStartOnCourt, findStart, unassignTask } from './positions';
import type { Position, Task, Timetable } from './types';

export interface PackRules {
  /** The earliest start to which `task` may be moved. */
  getFrom(task: Task): number;
  /** Whether `task` may keep its stored position, if no earlier one is found. */
  canStay?(task: Task, storedPosition: Position): boolean;
}

const getPositionKey = ({ court, start }: Position) => `${court.number}/${start}`;

/** Gives each task of `order` in turn the earliest position that `rules` allow, if there is one. */
export function packTasks(timetable: Timetable, order: Task[], { getFrom, canStay }: PackRules) {
  for (const task of order) unassignTask(timetable, task);
  const storedKeys = new Set(
    order
      .map(({ storedPosition }) => storedPosition)
      .filter((position) => position !== null)
      .map(getPositionKey),
  );

  /** Prefers a court from which no later task would have to move, and then the task's own court. */
  function choosePosition(task: Task, start: number): Position | undefined {
    const ownCourt = task.storedPosition?.court;
    const courts =
      ownCourt && task.courts.includes(ownCourt) ? [ownCourt, ...task.courts] : task.courts;
    let fallback: Position | undefined;
    for (const court of courts) {
      const position = { court, start };
      if (!canStartOnCourt(timetable, task, position)) continue;
      if (storedKeys.size === 0 || !storedKeys.has(getPositionKey(position))) return position;
      fallback ??= position;
    }
    return fallback;
  }

  for (const task of order) {
    const { storedPosition } = task;
    if (storedPosition) storedKeys.delete(getPositionKey(storedPosition));
    const keptPosition = storedPosition && canStay?.(task, storedPosition) ? storedPosition : null;
    const [from, keptStart] = [getFrom(task), keptPosition?.start ?? Infinity];
    const start = from < keptStart ? findStart(timetable, task, from) : Infinity;
    const position = start < keptStart ? choosePosition(task, start) : keptPosition;
    if (position) assignTask(timetable, task, position);
  }
}
