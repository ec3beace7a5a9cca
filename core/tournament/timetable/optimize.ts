import { groupBy, sum } from '../lists';
import { shareStartsEvenly } from './fairStarts';
import { createOrders, getBestPlace } from './orders';
import { packTasks, type PackRules } from './pack';
import { getEnd, restorePositions } from './positions';
import { countBackToBack, spreadRest } from './rest';
import type { Task, Timetable } from './types';

/** How many tasks may be packed in all to try other ways of breaking ties. */
const RETRY_BUDGET = 1500;
const MAX_RETRIES = 30;

/** The share of those retries that also look for fewer back-to-back matches, which costs more. */
const REST_RETRY_SHARE = 0.2;

/** The positions of `tasks`, and their costs in order of importance. */
export function takeSnapshot(tasks: Task[]) {
  const placed = tasks.filter(({ position }) => position);
  return {
    positions: tasks.map((task) => [task, task.position] as const),
    unplacedCount: tasks.length - placed.length,
    finish: placed.reduce((latest, task) => Math.max(latest, getEnd(task)), 0),
    backToBackCount: sum(placed.map(countBackToBack)),
  };
}

type Snapshot = ReturnType<typeof takeSnapshot>;

/** Negative if `a` places more tasks than `b`, or as many with an earlier finish. */
export const compareLengths = (a: Snapshot, b: Snapshot) =>
  a.unplacedCount - b.unplacedCount || a.finish - b.finish;

/** Whether equally long `tasks` take no more slots than their number and the courts require. */
function isFullyPacked({ courts, tick }: Timetable, tasks: Task[]): boolean {
  const starts = new Set(tasks.map(({ position }) => position?.start));
  const areEqual = tasks.every(({ duration, position }) => position && duration === tick);
  return areEqual && starts.size <= Math.ceil(tasks.length / courts.length);
}

/** Fills the courts of each slot in turn, so that the match with the most at stake gets the first. */
function sortCourts(timetable: Timetable, tasks: Task[]) {
  for (const [, slotTasks] of groupBy(
    tasks,
    ({ position, duration }) => `${position?.start}/${duration}`,
  )) {
    for (const peers of groupBy(slotTasks, ({ courts }) => courts).values()) {
      const start = peers[0]?.position?.start ?? 0;
      const byCourt = peers.sort(
        (a, b) => (a.position?.court.number ?? 0) - (b.position?.court.number ?? 0),
      );
      const order = [...byCourt].sort((a, b) => getBestPlace(a) - getBestPlace(b));
      const isSorted = order.every(
        ({ position, courts }, index) => position?.court === courts[index],
      );
      if (!isSorted) packTasks(timetable, order, { getFrom: () => start });
    }
  }
}

/**
 * Places `tasks` in the shortest timetable that it finds, and among those in the one with the fewest
 * back-to-back matches. With `skipsRefinement` it is quicker, and ends at the same time.
 */
export function optimizeTasks(
  timetable: Timetable,
  tasks: Task[],
  rules: PackRules,
  skipsRefinement = false,
) {
  const listPlaced = () => tasks.filter(({ position }) => position);
  const isOneMatchPerDate = timetable.matchesPerDate === 1;
  let best: Snapshot | undefined;
  let current: Snapshot | undefined;
  let isShortest = false;

  function tryOrder(order: Task[], { mustBeShorter = false } = {}) {
    packTasks(timetable, order, rules);
    current = takeSnapshot(tasks);
    const lengthOrder = best ? compareLengths(current, best) : -1;
    if (lengthOrder > 0 || (lengthOrder === 0 && mustBeShorter)) return;
    isShortest ||= isFullyPacked(timetable, tasks);
    if (!skipsRefinement && current.backToBackCount > 0) {
      spreadRest(timetable, listPlaced());
      current = takeSnapshot(tasks);
    }
    if (!best || lengthOrder < 0 || current.backToBackCount < best.backToBackCount) best = current;
  }

  const orders = createOrders(tasks);
  for (const order of orders.listOrders()) tryOrder(order);
  const retryCount = Math.min(MAX_RETRIES, Math.floor(RETRY_BUDGET / tasks.length));
  for (let retry = 0; retry < retryCount; retry++) {
    const seeksRest =
      !skipsRefinement && retry + 1 <= retryCount * REST_RETRY_SHARE && best?.backToBackCount !== 0;
    if (isShortest && !seeksRest) break;
    tryOrder(orders.createRandomOrder(), { mustBeShorter: !seeksRest });
  }
  if (best && best !== current) restorePositions(timetable, best.positions);

  if (skipsRefinement) return;
  if (isOneMatchPerDate)
    shareStartsEvenly(
      timetable,
      listPlaced().filter(({ fixture }) => fixture.leg),
    );
  sortCourts(timetable, listPlaced());
}
