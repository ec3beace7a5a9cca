import { canEndInDraw } from '@/core/match/draws';
import type { Stage } from '@/core/schemas/stage';
import { compareByMeasures } from '../standings/measures';
import { usesMeasure } from '../standings/presets';
import { rankTeams } from '../standings/rankTeams';
import type { MatchResult } from '../standings/tally';
import type { FixtureView, TableColumn, TableLine } from '../view/types';
import type { GroupResults } from './types';

/** A result counts for the teams that its match recorded, even if they are not the fixture's. */
export function listResults(fixtures: FixtureView[]): MatchResult[] {
  const results: MatchResult[] = [];
  for (const { state, score } of fixtures) {
    if (score && (state === 'finished' || (state === 'wrongTeams' && score.ranking)))
      results.push(score);
  }
  return results;
}

function listColumns({ rankingRule, matchFormat }: Stage, lines: TableLine[]): TableColumn[] {
  const hasDraws = canEndInDraw(matchFormat) || lines.some(({ draws }) => draws > 0);
  const hasSets =
    rankingRule.points.eachSet !== 0 || usesMeasure(rankingRule, 'setRatio', 'setDifference');
  const columns: (TableColumn | false)[] = [
    'played',
    'wins',
    hasDraws && 'draws',
    'losses',
    usesMeasure(rankingRule, 'matchPoints') && 'matchPoints',
    hasSets && 'sets',
    usesMeasure(rankingRule, 'pointRatio', 'pointDifference') && 'points',
  ];
  return columns.filter((column) => column !== false);
}

/** The lines and columns of a table that the stage's ranking rule decides. */
export function buildRankedTable(
  { stage, teams, fixtures }: GroupResults,
  byes: MatchResult[] = [],
) {
  const lines = rankTeams(teams, [...listResults(fixtures), ...byes], stage);
  return { lines, columns: listColumns(stage, lines) };
}

/** Orders `lines` by `measures`, higher first, and numbers their places. */
export const rankByMeasures = (lines: TableLine[], measures: ((line: TableLine) => number)[]) =>
  [...lines]
    .sort(compareByMeasures(measures))
    .map((line, index) => ({ ...line, place: index + 1 }));
