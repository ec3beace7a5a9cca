import type { RankingRule } from '@/core/schemas/rankingRule';
import type { FixtureScore, MatchVerdict, TableLine, Tally, TeamView } from '../view/types';

/** A finished match. A Swiss bye is one with a single team and no sets. */
export type MatchResult = Pick<
  FixtureScore,
  'teams' | 'sets' | 'setsWon' | 'setsToWin' | 'fixedSets' | 'ranking' | 'ending'
>;

type TablePoints = RankingRule['points'];

export function getVerdict({ ending, ranking }: MatchResult, teamIndex: number): MatchVerdict {
  if (ending === 'draw') return 'draw';
  return ranking?.[0] === teamIndex ? 'win' : 'loss';
}

const hadDecidingSet = ({ setsWon, setsToWin, fixedSets }: MatchResult) =>
  !fixedSets && setsToWin > 1 && Math.min(...setsWon) === setsToWin - 1;

function getResultKind(result: MatchResult, verdict: MatchVerdict): keyof TablePoints {
  if (verdict === 'draw') return 'draw';
  if (verdict === 'win') return hadDecidingSet(result) ? 'decidingSetWin' : 'win';
  const { ending } = result;
  if (ending === 'default' || ending === 'doubleDefault' || ending === 'withdrawal')
    return 'default';
  return hadDecidingSet(result) ? 'decidingSetLoss' : 'loss';
}

/** A bye earns the table points of a win without a lost set, and no sets or rally points. */
function addBye(tally: Tally, { setsToWin, fixedSets }: MatchResult, points: TablePoints) {
  tally.wins += 1;
  tally.matchPoints += points.win + points.eachSet * (fixedSets ?? setsToWin);
}

function addResult(tally: Tally, result: MatchResult, teamIndex: number, points: TablePoints) {
  const verdict = getVerdict(result, teamIndex);
  const setsWon = result.setsWon[teamIndex] ?? 0;
  tally.played += 1;
  tally.wins += Number(verdict === 'win');
  tally.draws += Number(verdict === 'draw');
  tally.losses += Number(verdict === 'loss');
  tally.matchPoints += points[getResultKind(result, verdict)] + points.eachSet * setsWon;
  tally.setsWon += setsWon;
  tally.setsLost += result.setsWon[1 - teamIndex] ?? 0;
  for (const set of result.sets) {
    tally.pointsWon += set[teamIndex] ?? 0;
    tally.pointsLost += set[1 - teamIndex] ?? 0;
  }
}

/** A line for each of `teams`, in their order and with no place yet. */
export function tallyResults(
  teams: TeamView[],
  results: MatchResult[],
  points: TablePoints,
): TableLine[] {
  const lines = teams.map((team) => ({
    team,
    place: 0,
    aheadBy: null,
    isAmongTied: false,
    played: 0,
    wins: 0,
    draws: 0,
    losses: 0,
    matchPoints: 0,
    setsWon: 0,
    setsLost: 0,
    pointsWon: 0,
    pointsLost: 0,
  }));
  const linesByTeamId = new Map(lines.map((line) => [line.team.id, line]));
  for (const result of results) {
    result.teams.forEach(({ id }, teamIndex) => {
      const line = linesByTeamId.get(id);
      if (!line) return;
      if (result.teams.length === 1) addBye(line, result, points);
      else addResult(line, result, teamIndex, points);
    });
  }
  return lines;
}
