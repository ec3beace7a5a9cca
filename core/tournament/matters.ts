import { listOverflow } from './commands/remedies';
import type { Clash } from './timetable/clashes';
import { listOverdue } from './view/playDates';
import { isDisputed, isUnplaced } from './view/queries';
import type { FixtureView } from './view/types';

/** Fixtures that the organizer has to act on, all for the same reason. */
export interface Matter {
  kind: 'disputed' | 'disputedByTeam' | 'clashes' | 'overflow' | 'postponed' | 'overdue';
  fixtures: FixtureView[];
}

interface MatterSources {
  /** The result of `findClashes`. */
  clashes: ReadonlyMap<string, Clash[]>;
  /** The ids of the matches whose result a captain disputes. */
  disputedMatchIds?: ReadonlySet<string>;
  now: string;
}

/** The most urgent first. */
export function listMatters(
  fixtures: FixtureView[],
  { clashes, disputedMatchIds, now }: MatterSources,
): Matter[] {
  const matters: Matter[] = [
    { kind: 'disputed', fixtures: fixtures.filter((fixture) => isDisputed(fixture)) },
    {
      kind: 'disputedByTeam',
      fixtures: fixtures.filter(({ matchId }) => disputedMatchIds?.has(matchId)),
    },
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
