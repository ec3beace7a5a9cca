import type { Source } from '@/core/schemas/fixture';
import type { Tournament } from '@/core/schemas/tournament';
import { getFixtureKey } from '../ids';
import { listStages } from '../record';
import { BYE } from '../sources';

/** By group size, the seeds of each match's two teams and of its duty team. */
const USUAL_ORDERS: Record<number, string> = {
  3: '132 231 123',
  4: '132 241 143 231 342 124',
  5: '253 142 351 245 134 451 234 152 345 123',
};

export interface UsualMatch {
  fixtureId: string;
  duty: Source;
}

/** For each single round-robin of three to five teams, its usual order of play on one court. */
export const listUsualOrders = (tournament: Tournament): UsualMatch[][] =>
  listStages(tournament).flatMap((stage) =>
    stage.entries.flatMap((entries, group) => {
      const matches = USUAL_ORDERS[entries.length]?.split(' ');
      const fixtures = matches ? stage.fixtures.filter((fixture) => fixture.group === group) : [];
      const idsByKey = new Map(fixtures.map((fixture) => [getFixtureKey(fixture), fixture.id]));
      const order = (matches ?? []).flatMap((seeds) => {
        const [first = BYE, second = BYE, duty = BYE] = [...seeds].map(
          (seed) => entries[Number(seed) - 1],
        );
        const fixtureId = idsByKey.get(getFixtureKey({ sides: [first, second], leg: 1 }));
        return fixtureId ? { fixtureId, duty } : [];
      });
      return order.length > 0 && order.length === fixtures.length ? [order] : [];
    }),
  );
