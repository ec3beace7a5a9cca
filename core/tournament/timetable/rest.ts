import { groupBy } from '../lists';
import {
  canStartOnCourt,
  getEarliestStart,
  getLatestStart,
  restorePositions,
  tryMoves,
} from './positions';
import type { Participant, Position, Task, Timetable } from './types';

/** How many slots a task may move at a time, which keeps the rounds in order on the whole. */
const MAX_DISTANCE = 3;

/** These bound the work. A large timetable has spent most of its time on packing already. */
const LARGE_TASK_COUNT = 300;
const MAX_ATTEMPTS = 10_000;
const ATTEMPTS_PER_EXCHANGE = 5;

/** The placed tasks that share a start. */
interface Slot {
  start: number;
  tasks: Task[];
}

const countAdjacent = ({ occupied }: Participant, start: number, duration: number) =>
  Number(occupied.isTakenAt(start - 1)) + Number(occupied.isTakenAt(start + duration));

/** How often the teams of `task` also play directly before or after it. */
export const countBackToBack = ({ participants, position, duration }: Task) =>
  position
    ? participants.reduce(
        (count, participant) => count + countAdjacent(participant, position.start, duration),
        0,
      )
    : 0;

/** The back-to-back matches saved by moving `task` from `from` to `to`, in exchange for `other`. */
function getGain({ participants, duration }: Task, from: number, to: number, other?: Task): number {
  let gain = 0;
  for (const participant of participants) {
    if (other?.participants.includes(participant)) continue;
    if (participant.occupied.isTakenAt(to)) return -Infinity;
    const adjacentToItself = Number(Math.abs(to - from) === duration);
    gain +=
      countAdjacent(participant, from, duration) -
      (countAdjacent(participant, to, duration) - adjacentToItself);
  }
  return gain;
}

/** The moves that put `task` in `slot`: in exchange for `other`, or else on a free court. */
function listMoves(
  timetable: Timetable,
  task: Task,
  { start }: Slot,
  other?: Task,
): [Task, Position][] {
  if (other?.position && task.position)
    return [
      [task, other.position],
      [other, task.position],
    ];
  const court = task.courts.find((each) =>
    canStartOnCourt(timetable, task, { court: each, start }),
  );
  return court ? [[task, { court, start }]] : [];
}

function exchangeMembers(task: Task, from: Slot, to: Slot, other?: Task) {
  from.tasks.splice(from.tasks.indexOf(task), 1, ...(other ? [other] : []));
  to.tasks[other ? to.tasks.indexOf(other) : to.tasks.length] = task;
}

/** `tasks` are equally long, so no exchange makes the timetable end later. */
function spreadEqualTasks(timetable: Timetable, tasks: Task[]) {
  const slots = [...groupBy(tasks, ({ position }) => position?.start ?? 0)]
    .map(([start, members]) => ({ start, tasks: members }))
    .sort((a, b) => a.start - b.start);
  const slotIndexes = new Map<number | undefined, number>(
    slots.map(({ start }, index) => [start, index]),
  );
  const maxAttempts = tasks.length > LARGE_TASK_COUNT ? MAX_ATTEMPTS / 4 : MAX_ATTEMPTS;
  let attempts = 0;

  /** With `lookahead` above 0, it also keeps an exchange that gains nothing if the next one does. */
  function tryExchange(
    task: Task,
    [from, to]: [Slot, Slot],
    other: Task | undefined,
    lookahead: number,
  ) {
    attempts += 1;
    const gain =
      getGain(task, from.start, to.start, other) +
      (other ? getGain(other, to.start, from.start, task) : 0);
    if (gain < (lookahead > 0 ? 0 : 1)) return false;

    const moves = listMoves(timetable, task, to, other);
    const origins = moves.map(([moved]) => [moved, moved.position] as const);
    attempts += ATTEMPTS_PER_EXCHANGE;
    if (moves.length === 0 || !tryMoves(timetable, moves)) return false;
    exchangeMembers(task, from, to, other);
    if (gain > 0 || improveTask(other, lookahead - 1) || improveTask(task, lookahead - 1))
      return true;
    exchangeMembers(task, to, from, other);
    restorePositions(timetable, origins);
    return false;
  }

  function improveTask(task: Task | undefined, lookahead: number): boolean {
    const index = slotIndexes.get(task?.position?.start) ?? 0;
    const from = slots[index];
    if (!task || !from || attempts > maxAttempts || countBackToBack(task) === 0) return false;
    const [earliest, latest] = [getEarliestStart(task), getLatestStart(task)];
    return slots
      .slice(Math.max(0, index - MAX_DISTANCE), index + MAX_DISTANCE + 1)
      .filter((to) => to !== from && earliest <= to.start && to.start <= latest)
      .some((to) => {
        const others =
          to.tasks.length < timetable.courts.length ? [...to.tasks, undefined] : [...to.tasks];
        return others.some((other) => tryExchange(task, [from, to], other, lookahead));
      });
  }

  const orderedTasks = slots.flatMap((slot) => slot.tasks);
  for (let lookahead = 0; lookahead <= 1;) {
    const improved = orderedTasks.filter((task) => improveTask(task, lookahead));
    if (improved.length === 0) lookahead++;
  }
}

/** Exchanges placed `tasks` between nearby slots for as long as that saves a back-to-back match. */
export function spreadRest(timetable: Timetable, tasks: Task[]) {
  for (const equalTasks of groupBy(tasks, ({ duration }) => duration).values())
    spreadEqualTasks(timetable, equalTasks);
}
