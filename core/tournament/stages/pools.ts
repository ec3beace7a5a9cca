import { getReachedPlaces, listTablePlaces } from '../standings/finalRanking';
import { tallyResults } from '../standings/tally';
import { addPlacement } from './knockout';
import { listGroupAdditions } from './lateEntries';
import { padDraw } from './seeding';
import { listResults, rankByMeasures } from './tables';
import type { StageModule } from './types';

export const POOL_SIZE = 4;

/** The place of a team that has not played: just above those that lost their first match. */
const UNPLAYED_PLACE = 3;

/** Modified pools. A pool of three is a pool of four whose fourth team is a bye. */
export const pools: StageModule = {
  contestKind: 'match',
  allowsDraws: false,
  usesRankingRule: false,
  pairing: 'drawn',
  minGroupSize: 3,
  draw: (builder, { entries }) =>
    entries.forEach((seeds, group) =>
      addPlacement(builder, padDraw(seeds), { group, round: 1 }, 1),
    ),
  listLateEntries: (stage, entry) => listGroupAdditions(stage, entry, POOL_SIZE),
  buildTable({ stage, teams, fixtures }) {
    const reached = getReachedPlaces(fixtures);
    const lines = rankByMeasures(
      tallyResults(teams, listResults(fixtures), stage.rankingRule.points),
      [({ team }) => -(reached.get(team.id) ?? UNPLAYED_PLACE), ({ losses }) => -losses],
    );
    return { kind: 'pool', columns: ['played', 'wins', 'losses'], lines, retired: [] };
  },
  listFinalPlaces: listTablePlaces,
  getRoundName: (_fixture, _stage, letter) => ({ kind: 'pool', letter }),
};
