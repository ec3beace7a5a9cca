import { getOrCreate } from '../lists';
import { getTableKey } from '../sources';
import { getAwaitedKey } from '../view/guards';
import type { FixtureView } from '../view/types';
import type { Dependency, Task } from './types';

const getRoundKey = (stageId: string, round: number) => `${stageId}/round/${round}`;

/** The keys of the fixtures, tables, stages and rounds that `fixture` still waits for. */
export function listAwaitedKeys({ sides, stageId, round }: FixtureView): string[] {
  const keys = sides.map((side) =>
    side.kind === 'undecided' ? getRoundKey(stageId, round - 1) : getAwaitedKey(side),
  );
  return keys.filter(
    (key, index): key is string => key !== undefined && keys.indexOf(key) === index,
  );
}

/** The keys of all that is incomplete until `fixture` is over. */
export const listOwnKeys = (fixture: FixtureView) => [
  fixture.id,
  fixture.stageId,
  getTableKey(fixture),
  getRoundKey(fixture.stageId, fixture.round),
];

export function addDependency(prerequisites: Task[], dependents: Task[], gap: number) {
  const dependency = { prerequisites, dependents, gap };
  for (const task of prerequisites) task.outgoing.push(dependency);
  for (const task of dependents) task.incoming.push(dependency);
}

/** Makes each of `tasks` wait for those whose results give its sides, and then for `rest`. */
export function linkTasks(tasks: Task[], rest: number) {
  const links = new Map<string, Omit<Dependency, 'gap'>>();
  for (const task of tasks) {
    for (const key of listAwaitedKeys(task.fixture)) {
      getOrCreate(links, key, () => ({ prerequisites: [], dependents: [] })).dependents.push(task);
    }
  }
  for (const task of links.size > 0 ? tasks : []) {
    for (const key of listOwnKeys(task.fixture)) links.get(key)?.prerequisites.push(task);
  }
  for (const { prerequisites, dependents } of links.values())
    addDependency(prerequisites, dependents, rest);
}
