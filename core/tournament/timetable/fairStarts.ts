import { groupBy, sum } from '../lists';
import { createSeededRandom, shuffleItems } from '../random';
import { tryMoves } from './positions';
import type { Participant, Task, Timetable } from './types';

const MAX_PASSES = 40;

const getStart = ({ position }: Task) => position?.start ?? 0;

/**
 * Exchanges placed `tasks` within their dates until the teams share the early and late starts as
 * evenly as exchanges allow. A team's lateness is the sum of its starts, each relative to the mean
 * start of its date.
 */
export function shareStartsEvenly(timetable: Timetable, tasks: Task[]) {
  const dates = [...groupBy(tasks, (task) => timetable.getDate(getStart(task))).values()];
  const lateness = new Map<Participant, number>();
  const getLateness = (participant: Participant) => lateness.get(participant) ?? 0;
  function addLateness({ participants }: Task, amount: number) {
    for (const participant of participants)
      lateness.set(participant, getLateness(participant) + amount);
  }
  /** The change in the sum of squared latenesses if `task` starts `shift` later. */
  const getCost = ({ participants }: Task, shift: number) =>
    sum(participants.map((participant) => shift * (2 * getLateness(participant) + shift)));

  for (const dateTasks of dates) {
    const meanStart = Math.round(sum(dateTasks.map(getStart)) / dateTasks.length);
    for (const task of dateTasks) addLateness(task, getStart(task) - meanStart);
  }

  // An exchange of equal cost is made too, since it can open the way to a better one.
  function tryExchange(task: Task, other: Task): boolean {
    const shift = getStart(other) - getStart(task);
    if (!task.position || !other.position || shift <= 0) return false;
    if (getCost(task, shift) + getCost(other, -shift) > 0) return false;
    if (
      !tryMoves(timetable, [
        [task, other.position],
        [other, task.position],
      ])
    )
      return false;
    addLateness(task, shift);
    addLateness(other, -shift);
    return true;
  }

  const random = createSeededRandom(1);
  const exchangeOnDate = (dateTasks: Task[]) =>
    shuffleItems(dateTasks, random).filter((task) =>
      dateTasks.some((other) => tryExchange(task, other)),
    ).length;
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    if (sum(shuffleItems(dates, random).map(exchangeOnDate)) === 0) return;
  }
}
