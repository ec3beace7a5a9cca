import { groupBy } from '../lists';
import { createSeededRandom } from '../random';
import { getTableKey } from '../sources';
import type { Dependency, Task } from './types';

/** A round-robin task's distance from the end of its group. */
interface GroupProgress {
  roundsAfter: number;
  roundCount: number;
  /** The share of its group's tasks that are not before it. */
  remainingShare: number;
}

/** Gives the slots that must follow a task, beyond those of its dependents. */
type OwnUrgency = (progress: GroupProgress, task: Task) => number;

export const getBestPlace = ({ fixture }: Task) => fixture.places?.[0] ?? 0;

/** Whether a team of the task is unavailable at some time. */
export const isRestricted = ({ participants }: Task) =>
  participants.some(({ unavailable }) => unavailable);

function getGroupProgress(tasks: Task[]): Map<Task, GroupProgress> {
  const progress = new Map<Task, GroupProgress>();
  const unordered = tasks.filter(({ fixture, isInSequence }) => fixture.leg && !isInSequence);
  for (const members of groupBy(unordered, ({ fixture }) => getTableKey(fixture)).values()) {
    const rounds = members.map(({ fixture }) => fixture.round);
    const lastRound = rounds.at(-1) ?? 0;
    const roundCount = lastRound - (rounds[0] ?? 0) + 1;
    members.forEach((task, index) => {
      const roundsAfter = Math.max(0, lastRound - task.fixture.round);
      progress.set(task, { roundsAfter, roundCount, remainingShare: 1 - index / members.length });
    });
  }
  return progress;
}

/** The time that must follow each task's end. It is greater for a task than for its dependents. */
function measureUrgencies(
  tasks: Task[],
  progress: Map<Task, GroupProgress>,
  getOwnUrgency: OwnUrgency,
) {
  const tails = new Map<Dependency, number>();
  const urgencies = new Map<Task, number>();
  for (const task of [...tasks].reverse()) {
    const own = progress.get(task);
    const tail = task.outgoing.reduce(
      (longest, dependency) => Math.max(longest, tails.get(dependency) ?? 0),
      0,
    );
    const urgency = tail + (own ? getOwnUrgency(own, task) * task.duration : 0);
    urgencies.set(task, urgency);
    for (const dependency of task.incoming) {
      tails.set(
        dependency,
        Math.max(tails.get(dependency) ?? 0, urgency + task.duration + dependency.gap),
      );
    }
  }
  return urgencies;
}

/** Among equally urgent tasks, the match with the most at stake comes last. */
const sortByUrgency = (tasks: Task[], getUrgency: (task: Task) => number) =>
  tasks
    .map((task) => ({ task, urgency: getUrgency(task) }))
    .sort((a, b) => b.urgency - a.urgency || getBestPlace(b.task) - getBestPlace(a.task))
    .map(({ task }) => task);

/**
 * The orders in which to pack `tasks`, which are in dependency order. No one rule gives the fewest
 * slots every time, so `listOrders` has several, and `createRandomOrder` breaks ties in new ways.
 */
export function createOrders(tasks: Task[]) {
  const progress = getGroupProgress(tasks);
  const chains = measureUrgencies(tasks, progress, ({ roundsAfter }) => roundsAfter);
  const sortBy = (urgencies: Map<Task, number>) =>
    sortByUrgency(tasks, (task) => urgencies.get(task) ?? 0);
  const random = createSeededRandom(1);
  const shortestDuration = tasks.reduce(
    (shortest, { duration }) => Math.min(shortest, duration),
    Infinity,
  );
  const groupCount = new Set([...progress.keys()].map(({ fixture }) => getTableKey(fixture))).size;

  const orderBy = (getOwnUrgency: OwnUrgency) =>
    sortBy(measureUrgencies(tasks, progress, getOwnUrgency));
  const alternateGroups: OwnUrgency = (own) =>
    (tasks.length * (own.roundsAfter + 0.5 + own.roundCount)) / own.roundCount;
  const countPartRounds: OwnUrgency = (own) => own.remainingShare * own.roundCount;
  const putRestrictedFirst: OwnUrgency = (own, task) =>
    own.roundsAfter + (isRestricted(task) ? tasks.length : 0);

  function listPlainOrders(): Task[][] {
    if (groupCount === 0) return [sortBy(chains)];
    // The circle method's own order fills every slot.
    if (groupCount === 1 && progress.size === tasks.length) return [tasks];
    return [orderBy(alternateGroups), sortBy(chains), orderBy(countPartRounds)];
  }

  return {
    getLongestChainOrder: () => sortBy(chains),

    listOrders: () => [
      ...listPlainOrders(),
      ...(tasks.some(isRestricted) ? [orderBy(putRestrictedFirst)] : []),
    ],

    createRandomOrder: () =>
      sortByUrgency(tasks, (task) => {
        const chain = chains.get(task) ?? 0;
        return chain > 0 || progress.has(task) ? chain + random() * shortestDuration : 0;
      }),
  };
}

/**
 * Sorts `tasks`, which are in dependency order, by their stored starts, and keeps each after its
 * prerequisites. A task without a start follows the rest of its stage.
 */
export function sortByStoredStart(tasks: Task[]): Task[] {
  const lastStarts = new Map<string, number>();
  for (const { fixture, storedPosition } of tasks) {
    if (storedPosition)
      lastStarts.set(
        fixture.stageId,
        Math.max(lastStarts.get(fixture.stageId) ?? 0, storedPosition.start),
      );
  }
  const sortKeys = new Map<Task | Dependency, number>();
  const getSortKey = (item: Task | Dependency) => sortKeys.get(item) ?? 0;
  for (const task of tasks) {
    const { storedPosition, fixture, courts, incoming, outgoing } = task;
    const start =
      storedPosition?.start ?? lastStarts.get(fixture.stageId) ?? Number.MAX_SAFE_INTEGER - 1;
    // Of the tasks with one start, those that can keep their court come first.
    const ownKey = storedPosition && courts.includes(storedPosition.court) ? start : start + 1;
    const sortKey = Math.max(ownKey, ...incoming.map(getSortKey));
    for (const item of [task, ...outgoing]) sortKeys.set(item, Math.max(sortKey, getSortKey(item)));
  }
  return [...tasks].sort((a, b) => getSortKey(a) - getSortKey(b));
}
