import type { Source } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { listStages } from '../record';
import { getTableKey } from '../sources';
import type { TournamentViolation } from '../violation';
import { hasBegun, isContest } from './queries';
import type { FixtureView, SideView, TournamentView } from './types';

/** The key of the fixture, table or stage that must be complete before `source` is known. */
export function getAwaitedKey(source: Source | SideView): string | undefined {
  if (source.kind === 'place') return getTableKey(source);
  if (source.kind === 'best') return source.stageId;
  return 'fixtureId' in source ? source.fixtureId : undefined;
}

/** The ids of the fixtures whose sides follow from the result of `fixtureId`, however indirectly. */
export function findDependentIds(
  tournament: Pick<Tournament, 'divisions'>,
  fixtureId: string,
): Set<string> {
  const affectedKeys = new Set<string | undefined>();
  const dependentIds = new Set<string>();
  for (const { id: stageId, fixtures } of listStages(tournament)) {
    for (const { id, group, sides, acceptedTeamIds } of fixtures) {
      const isDependent =
        !acceptedTeamIds && sides.some((side) => affectedKeys.has(getAwaitedKey(side)));
      if (isDependent) dependentIds.add(id);
      if (isDependent || id === fixtureId)
        affectedKeys.add(id).add(stageId).add(getTableKey({ stageId, group }));
    }
  }
  return dependentIds;
}

/** Null when `fixture` can be started, or resumed. */
export function checkStart(fixture: FixtureView): TournamentViolation | null {
  const { state, sides } = fixture;
  if (state === 'ready' || state === 'live') return null;
  if (state !== 'waiting') return { code: isContest(fixture) ? 'hasResult' : 'notPlayed' };
  const awaited = sides.find((side) => 'number' in side);
  return awaited ? { code: 'awaitsMatch', number: awaited.number } : { code: 'sidesUnknown' };
}

/**
 * A result can be changed until its match is closed, or a match that takes a side from it has begun.
 * A Swiss pairing names its teams, so it locks no earlier result.
 */
export function checkResultChange(
  tournament: Pick<Tournament, 'divisions'>,
  view: TournamentView,
  fixtureId: string,
): TournamentViolation | null {
  const own = view.fixtures.find(({ id }) => id === fixtureId);
  // Accepting the teams that a match recorded changes nothing that was signed.
  if (own?.score?.isClosed && own.state !== 'wrongTeams')
    return { code: 'signedAndClosed', number: own.number ?? 0 };

  const dependentIds = findDependentIds(tournament, fixtureId);
  // A match between the wrong teams does not rest on this result, and the change may mend it.
  const dependent = view.fixtures.find(
    (fixture) =>
      dependentIds.has(fixture.id) && hasBegun(fixture) && fixture.state !== 'wrongTeams',
  );
  return dependent ? { code: 'dependentBegun', number: dependent.number ?? 0 } : null;
}

export function checkNotBegun(fixtures: FixtureView[]): TournamentViolation | null {
  const begun = fixtures.find(hasBegun);
  return begun ? { code: 'begun', number: begun.number ?? 0 } : null;
}
