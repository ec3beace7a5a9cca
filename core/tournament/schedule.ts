import type { Fixture, Tournament } from '@/core/schemas/tournament';

export const fixturesOf = ({ schedule }: Tournament) => schedule?.fixtures ?? [];

export function withFixtures(tournament: Tournament, fixtures: Fixture[]): Tournament {
  const { schedule } = tournament;
  return { ...tournament, schedule: schedule && { ...schedule, fixtures } };
}

/** Applies the fields that `change` returns for each fixture. */
export const changeFixtures = (
  tournament: Tournament,
  change: (fixture: Fixture) => Partial<Fixture> | false | undefined,
) =>
  withFixtures(
    tournament,
    fixturesOf(tournament).map((fixture) => ({ ...fixture, ...change(fixture) })),
  );

type Slot = Pick<Fixture, 'time' | 'court'>;

/** Sorts fixtures without a time last. */
export function compareByTimeAndCourt(a: Slot, b: Slot): number {
  if (a.time === b.time) return (a.court ?? 0) - (b.court ?? 0);
  return !b.time || (a.time && a.time < b.time) ? -1 : 1;
}
