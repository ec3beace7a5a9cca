import type { Fixture, Source } from '@/core/schemas/fixture';
import { inTwos } from '../lists';
import { BYE, isBye } from '../sources';

export type Heading = Pick<Fixture, 'round' | 'group' | 'section' | 'places'>;

/** The part of a fixture that its stage's draw decides. */
export type Pairing = Heading & Pick<Fixture, 'leg' | 'position' | 'sides'>;

/** The `position` of the fixture at `index` in a round. A knockout's round is named by its places. */
export const getPosition = ({ group, section, places, round }: Heading, index: number) =>
  [group, section, places && !section ? places.join('-') : round, index].join('/');

/** Collects a stage's fixtures. `toFixture` gives each pairing its ids, number, court and time. */
export function createFixtureBuilder(toFixture: (pairing: Pairing) => Fixture) {
  const fixtures: Fixture[] = [];

  function addFixture(pairing: Pairing): { winner: Source; loser: Source } {
    if (pairing.sides.every(isBye)) return { winner: BYE, loser: BYE };
    const fixture = toFixture(pairing);
    fixtures.push(fixture);
    return {
      winner: { kind: 'winner', fixtureId: fixture.id },
      loser: pairing.sides.some(isBye) ? BYE : { kind: 'loser', fixtureId: fixture.id },
    };
  }

  /** Adds a fixture for each two consecutive elements of `sources`. */
  function addRound(heading: Heading, sources: Source[]) {
    const outcomes = inTwos(sources).map((sides, index) =>
      addFixture({ position: getPosition(heading, index), sides, ...heading }),
    );
    return {
      winners: outcomes.map(({ winner }) => winner),
      losers: outcomes.map(({ loser }) => loser),
    };
  }

  return { fixtures, addFixture, addRound };
}

export type FixtureBuilder = ReturnType<typeof createFixtureBuilder>;
