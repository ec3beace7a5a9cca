import { MAX_HEAT_TEAMS } from '@/core/schemas/setup';
import { listTablePlaces } from '../standings/finalRanking';
import { tallyResults } from '../standings/tally';
import type { TableLine } from '../view/types';
import { getPosition } from './fixtureBuilder';
import { listGroupAdditions } from './lateEntries';
import { rankByMeasures } from './tables';
import type { GroupResults, StageModule } from './types';

export const DEFAULT_HEAT_TARGET = 15;

/** Orders the pairs by the heat's own ranking once it has one, and by points until then. */
function rankPairs({ stage, teams, fixtures: [heat] }: GroupResults): TableLine[] {
  const score = heat?.state === 'void' ? null : heat?.score;
  const totals = score?.sets[0] ?? [];
  const getScoreIndex = ({ team }: TableLine) =>
    score?.teams.findIndex(({ id }) => id === team.id) ?? -1;
  const lines = tallyResults(teams, [], stage.rankingRule.points).map((line) => ({
    ...line,
    pointsWon: totals[getScoreIndex(line)] ?? 0,
    // The point ratio then compares pairs of different heats by their share of the winner's total.
    pointsLost: Math.max(0, ...totals),
  }));
  const lastToFirst = [...(score?.ranking ?? [])].reverse();
  return rankByMeasures(lines, [
    (line) => lastToFirst.indexOf(getScoreIndex(line)),
    ({ pointsWon }) => pointsWon,
  ]);
}

/** Side-out heats: one fixture for each group, with all its pairs as sides. */
export const heats: StageModule = {
  contestKind: 'heat',
  allowsDraws: false,
  usesRankingRule: false,
  pairing: 'drawn',
  minGroupSize: 3,
  draw(builder, { entries }) {
    entries.forEach((sides, group) => {
      const heading = { group, round: 1 };
      builder.addFixture({ ...heading, position: getPosition(heading, 0), sides });
    });
  },
  listLateEntries: (stage, entry) => listGroupAdditions(stage, entry, MAX_HEAT_TEAMS),
  buildTable: (group) => ({
    kind: 'heat',
    columns: ['points'],
    lines: rankPairs(group),
    retired: [],
  }),
  listFinalPlaces: listTablePlaces,
  getRoundName: (_fixture, _stage, letter) => ({ kind: 'heat', letter }),
};
