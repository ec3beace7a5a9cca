import type { Fixture, Source } from '@/core/schemas/tournament';
import { nthFixtureId } from '../ids';
import { inTwos } from '../lists';

export const BYE: Source = { kind: 'bye' };

export const isBye = (side: { kind: string }) => side.kind === 'bye';

export const teamSource = ({ id }: { id: string }): Source => ({ kind: 'team', teamId: id });

export type Heading = Pick<Fixture, 'stage' | 'round' | 'group' | 'places'>;

/** What a format writes its pairings on. It gives them their ids; the timetable does the rest. */
export function createSheet(scheduleId: string) {
  const fixtures: Fixture[] = [];

  function add(heading: Heading, sides: Source[]): { winner: Source; loser: Source } {
    if (sides.every(isBye)) return { winner: BYE, loser: BYE };
    const id = nthFixtureId(scheduleId, fixtures.length);
    fixtures.push({ id, sides, court: null, time: null, ...heading });
    return {
      winner: { kind: 'winner', fixtureId: id },
      loser: sides.some(isBye) ? BYE : { kind: 'loser', fixtureId: id },
    };
  }

  /** Neighbours in `field` meet. */
  function addRound(heading: Heading, field: Source[]) {
    const outcomes = inTwos(field).map((sides) => add(heading, sides));
    return {
      winners: outcomes.map(({ winner }) => winner),
      losers: outcomes.map(({ loser }) => loser),
    };
  }

  return { fixtures, add, addRound };
}

export type Sheet = ReturnType<typeof createSheet>;
