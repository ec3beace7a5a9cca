import { listBracketPlaces, listTablePlaces } from '../standings/finalRanking';
import { listGroupAdditions } from './lateEntries';
import { buildRankedTable } from './tables';
import type { StageModule } from './types';

/** Fixtures made by hand, which a draw leaves as they are. Its final counts for no table. */
export const custom: StageModule = {
  contestKind: 'match',
  allowsDraws: false,
  usesRankingRule: true,
  pairing: 'byHand',
  draw: (builder, { fixtures }) => fixtures.forEach(builder.addFixture),
  listLateEntries: (stage, entry) => listGroupAdditions(stage, entry),
  buildTable: (group) => ({ kind: 'custom', retired: [], ...buildRankedTable(group) }),
  listFinalPlaces: (results) => [...listBracketPlaces(results), ...listTablePlaces(results)],
  getRoundName: ({ section, round }) => (section ? { kind: 'final' } : { kind: 'round', round }),

  /** The final, and every fixture that passes its winner to another or takes one. */
  listBracketFixtures({ fixtures }) {
    const linkedIds = new Set(
      fixtures.flatMap(({ id, sides }) =>
        sides.flatMap((side) => (side.kind === 'winner' ? [id, side.fixtureId] : [])),
      ),
    );
    return fixtures.filter(({ id, section }) => section || linkedIds.has(id));
  },
};
