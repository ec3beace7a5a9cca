import type { Fixture } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { getOrCreate } from '../lists';
import { mapFixtures, patchFixtures } from '../record';
import { hasBegun } from '../view/queries';
import { NO_SUMMARIES, resolveTournament } from '../view/resolve';
import type { SummaryLookup } from '../view/types';
import { buildTimetable } from './buildTimetable';
import { addDependency } from './dependencies';
import { compareLengths, optimizeTasks, takeSnapshot } from './optimize';
import { createOrders, isRestricted, sortByStoredStart } from './orders';
import { packTasks, type PackRules } from './pack';
import { assignTask, isInWindow, isPositionFree, restorePositions } from './positions';
import type { Task, Timetable } from './types';
import { listUsualOrders } from './usualOrders';

export interface PlanContext {
  /** The current time. */
  at: string;
  getSummary: SummaryLookup;
}

const listMovable = ({ tasks }: Timetable) => tasks.filter(({ isFixed }) => !isFixed);

function storePositions(tournament: Tournament, { tasks }: Timetable): Tournament {
  const changes = new Map<string, Partial<Fixture>>();
  const instants = new Map<number, string>();
  for (const { fixture, position, storedPosition } of tasks) {
    if (position?.start === storedPosition?.start && position?.court === storedPosition?.court)
      continue;
    const time =
      position &&
      getOrCreate(instants, position.start, () => new Date(position.start).toISOString());
    changes.set(fixture.id, { court: position?.court.number ?? null, time });
  }
  return patchFixtures(tournament, changes);
}

/** Chains the tasks of each group that has a single court in its usual order. Returns `tasks` reordered. */
function applyUsualOrders(tournament: Tournament, tasks: Task[]): Task[] {
  if (!tasks.some(({ courts }) => courts.length === 1) || tournament.season) return tasks;
  const indexes = new Map(tasks.map(({ fixture }, index) => [fixture.id, index]));
  const reordered = [...tasks];
  for (const order of listUsualOrders(tournament)) {
    const groupIndexes = order.flatMap(({ fixtureId }) => indexes.get(fixtureId) ?? []);
    const sequence = groupIndexes.flatMap((index) => tasks[index] ?? []);
    const canFollowOrder = (task: Task) => task.courts.length === 1 && !isRestricted(task);
    if (sequence.length < order.length || !sequence.every(canFollowOrder)) continue;

    groupIndexes.sort((a, b) => a - b);
    sequence.forEach((task, step) => {
      task.isInSequence = true;
      reordered[groupIndexes[step] ?? 0] = task;
      addDependency([task], sequence.slice(step + 1, step + 2), 0);
    });
  }
  return reordered;
}

/**
 * The earliest start of a fixture that is placed during play: the latest slot in use, or the current
 * time if that is later. The current time is ignored once the last play window is over.
 */
function getPlayTime({ tasks, courts }: Timetable, at: string): number {
  const now = Date.parse(at);
  const isOver = courts.every(({ ranges }) => (ranges.at(-1)?.last ?? 0) < now);
  return tasks
    .filter(({ fixture }) => hasBegun(fixture))
    .reduce((latest, { position }) => Math.max(latest, position?.start ?? 0), isOver ? 0 : now);
}

/** Plans every fixture that was not placed by hand. For a tournament in which no match has begun. */
export function planAfresh(tournament: Tournament, { skipsRefinement = false } = {}): Tournament {
  const cleared = mapFixtures(tournament, (fixture) =>
    fixture.isPinned || !fixture.time ? fixture : { ...fixture, court: null, time: null },
  );
  const timetable = buildTimetable(cleared, resolveTournament(cleared, NO_SUMMARIES));
  const tasks = applyUsualOrders(cleared, listMovable(timetable));
  optimizeTasks(timetable, tasks, { getFrom: () => 0 }, skipsRefinement);
  return storePositions(cleared, timetable);
}

const getStoredOrder = (tasks: Task[]) =>
  sortByStoredStart(createOrders(tasks).getLongestChainOrder());

/**
 * Places the fixtures that have no time, and postpones those that cannot stay. No start moves
 * earlier. A fixture outside the play windows stays there, unless `enforcesWindows` is set.
 */
export function repairPlan(
  tournament: Tournament,
  { at, getSummary }: PlanContext,
  { enforcesWindows = false } = {},
) {
  const view = resolveTournament(tournament, getSummary);
  const timetable = buildTimetable(tournament, view);
  const playTime = view.fixtures.some(hasBegun) ? getPlayTime(timetable, at) : 0;
  packTasks(timetable, getStoredOrder(listMovable(timetable)), {
    getFrom: ({ storedPosition }) => storedPosition?.start ?? playTime,
    canStay: (task, position) =>
      isPositionFree(timetable, task, position) && (!enforcesWindows || isInWindow(position)),
  });
  return storePositions(tournament, timetable);
}

/**
 * Moves the unplayed fixtures as early as they can go, but not into the past. They keep their order,
 * unless another order ends earlier. Fixtures that are already due stay where they are.
 */
export function compactPlan(tournament: Tournament, { at, getSummary }: PlanContext): Tournament {
  const timetable = buildTimetable(tournament, resolveTournament(tournament, getSummary));
  const now = Date.parse(at);
  const from = Math.max(now, getPlayTime(timetable, at));
  for (const task of listMovable(timetable)) {
    const { storedPosition } = task;
    const isDue = storedPosition && storedPosition.start < now;
    if (isDue && isPositionFree(timetable, task, storedPosition))
      assignTask(timetable, task, storedPosition);
  }

  const tasks = listMovable(timetable).filter(({ position }) => !position);
  const rules: PackRules = { getFrom: () => from };
  packTasks(timetable, getStoredOrder(tasks), {
    ...rules,
    canStay: (task, position) => isPositionFree(timetable, task, position),
  });
  const inStoredOrder = takeSnapshot(tasks);
  optimizeTasks(timetable, tasks, rules);
  if (compareLengths(inStoredOrder, takeSnapshot(tasks)) <= 0)
    restorePositions(timetable, inStoredOrder.positions);
  return storePositions(tournament, timetable);
}
