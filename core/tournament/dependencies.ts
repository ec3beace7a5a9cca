import type { Fixture } from '@/core/schemas/tournament';
import { addTo } from './lists';

/** Something that fixtures wait for: one fixture, a whole group, or a Swiss round. */
export type Milestone = string | number;

const swissRound = (round: number): Milestone => `round ${round}`;

export function awaitedBy({ stage, round, sides }: Fixture): Milestone[] {
  if (stage === 'swiss') return [swissRound(round - 1)];
  const awaited: Milestone[] = [];
  for (const side of sides) {
    if (side.kind === 'place') awaited.push(side.group);
    else if (side.kind === 'winner' || side.kind === 'loser') awaited.push(side.fixtureId);
  }
  return awaited;
}

export function milestonesOf({ id, stage, round, group }: Fixture): Milestone[] {
  if (stage === 'swiss') return [swissRound(round)];
  return group === undefined ? [id] : [id, group];
}

/** Each fixture after all that it waits for. Those in a circle, which only a merge can make, come last. */
export function inDependencyOrder(fixtures: Fixture[]): Fixture[] {
  const outstanding = new Map<Milestone, number>();
  for (const fixture of fixtures) awaitedBy(fixture).forEach((key) => outstanding.set(key, 0));
  if (outstanding.size === 0) return fixtures;

  const count = (key: Milestone, by: number) =>
    outstanding.set(key, (outstanding.get(key) ?? 0) + by).get(key);
  for (const fixture of fixtures) milestonesOf(fixture).forEach((key) => count(key, 1));

  const ordered = new Set<Fixture>();
  const parked = new Map<Milestone, Fixture[]>();
  const queue = [...fixtures];
  for (const fixture of queue) {
    const blocker = awaitedBy(fixture).find((key) => outstanding.get(key));
    if (blocker !== undefined) {
      addTo(parked, blocker, fixture);
      continue;
    }
    ordered.add(fixture);
    for (const key of milestonesOf(fixture)) {
      if (count(key, -1) === 0) queue.push(...(parked.get(key) ?? []));
    }
  }
  return [...ordered, ...fixtures.filter((fixture) => !ordered.has(fixture))];
}

/** The ids of every fixture that waits for one of `ids`, however indirectly. */
export function dependentsOf(fixtures: Fixture[], ids: string[]): Set<string> {
  const origins = fixtures.filter(({ id }) => ids.includes(id));
  const affected = new Set(origins.flatMap(milestonesOf));
  const dependents = new Set<string>();
  for (const fixture of inDependencyOrder(fixtures)) {
    if (!awaitedBy(fixture).some((key) => affected.has(key))) continue;
    dependents.add(fixture.id);
    milestonesOf(fixture).forEach((key) => affected.add(key));
  }
  return dependents;
}
