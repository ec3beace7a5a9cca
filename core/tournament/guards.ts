import type { Tournament } from '@/core/schemas/tournament';
import { dependentsOf } from './dependencies';
import { hasBegun, isContest } from './queries';
import type { TournamentRefusal } from './refusal';
import { fixturesOf } from './schedule';
import type { FixtureView, TournamentView } from './types';

/** Null when the fixture can be started, or resumed. */
export function refusalToStart(fixture: FixtureView): TournamentRefusal | null {
  const { state, sides } = fixture;
  if (state === 'ready' || state === 'live') return null;
  if (state !== 'waiting') return { code: isContest(fixture) ? 'hasResult' : 'notPlayed' };
  const awaited = sides.find((side) => 'number' in side);
  return awaited ? { code: 'awaitsMatch', number: awaited.number } : { code: 'sidesUnknown' };
}

/** A result can be changed until a match that depends on it has begun. */
export function refusalToChange(
  tournament: Tournament,
  view: TournamentView,
  ...fixtureIds: string[]
): TournamentRefusal | null {
  const dependents = dependentsOf(fixturesOf(tournament), fixtureIds);
  const begun = view.fixtures.filter((fixture) => dependents.has(fixture.id) && hasBegun(fixture));
  // One that was played by the wrong teams does not rest on this result, and changing it may be the cure.
  const resting = begun.find(({ state }) => state !== 'wrongTeams');
  return resting ? { code: 'dependentBegun', number: resting.number ?? 0 } : null;
}

export function refusalIfBegun(fixtures: FixtureView[]): TournamentRefusal | null {
  const begun = fixtures.find(hasBegun);
  return begun ? { code: 'begun', number: begun.number ?? 0 } : null;
}
