import { listOverflow } from './commands/remedies';
import type { Clash } from './timetable/clashes';
import { listOverdue } from './view/playDates';
import { isDisputed, isUnplaced } from './view/queries';
import type { FixtureView } from './view/types';

/** Fixtures that the organizer has to act on, all for the same reason. */
export interface Matter {
  kind: 'disputed' | 'clashes' | 'overflow' | 'postponed' | 'overdue';
  fixtures: FixtureView[];
}

/** The most urgent first. `clashes` is the result of `findClashes`. */
export function listMatters(
  fixtures: FixtureView[],
  { clashes, now }: { clashes: ReadonlyMap<string, Clash[]>; now: string },
): Matter[] {
  const matters: Matter[] = [
    { kind: 'disputed', fixtures: fixtures.filter((fixture) => isDisputed(fixture)) },
    { kind: 'clashes', fixtures: fixtures.filter(({ id }) => clashes.has(id)) },
    { kind: 'overflow', fixtures: listOverflow(fixtures) },
    {
      kind: 'postponed',
      fixtures: fixtures.filter((fixture) => isUnplaced(fixture) && fixture.isPinned),
    },
    { kind: 'overdue', fixtures: listOverdue(fixtures, now) },
  ];
  return matters.filter((matter) => matter.fixtures.length > 0);
}
